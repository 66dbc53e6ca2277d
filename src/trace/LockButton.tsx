import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { makeActivateProps } from '../../components/Touchable';
import { useServices } from '../../hooks/useServices';
import type { Trace } from './useTrace';

const UNLOCK_HOLD_MS = 600;

/** Locks with a tap. Unlocking takes a hold, so that a stray touch cannot do it. */
export function LockButton({ trace: { overlay, paper, showHint } }: { trace: Trace }) {
  const { t } = useTranslation();
  const { phone } = useServices();
  const { locked } = overlay;

  function toggle() {
    phone.hapticTick();
    overlay.change({ locked: !locked });
    showHint(locked ? undefined : 'holdToUnlock');
  }

  return (
    <Button
      shape="tile"
      disabled={paper.isFinding}
      kind={locked ? 'chosen' : 'neutral'}
      icon={locked ? Lock : LockOpen}
      label={t(locked ? 'trace.unlock' : 'trace.lock')}
      onPress={locked ? () => showHint('holdToUnlock') : toggle}
      // Set when unlocked too, or lifting the finger that unlocked would count as a tap.
      onLongPress={toggle}
      delayLongPress={UNLOCK_HOLD_MS}
      {...makeActivateProps(toggle)}
      style={layout.share}
    />
  );
}
