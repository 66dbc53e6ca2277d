import { useTimedValue } from '../../hooks/useTimedValue';
import type english from '../../i18n/en/app.json';

type Hint = keyof typeof english.trace.hints;
export type ShowHint = (hint?: Hint) => void;

const HINT_MS = 4000;

/** A passing line over the camera. Google Play asks that children's AR opens on one about safety. */
export const useHints = () => useTimedValue<Hint>(HINT_MS, 'safety');
