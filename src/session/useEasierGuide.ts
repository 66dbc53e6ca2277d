import { LEVELS } from '../../common/levels';
import { useLanguage } from '../../hooks/useLanguage';
import type { GuideRecord } from '../../services/storage/guides';
import type { Mode } from '../../services/storage/sessions';
import { requestGuide } from '../coach/requestGuide';
import type { ScreenCoach } from '../coach/useCoach';
import { useStartDrawing } from './useStartDrawing';

/** Gives a function that starts the same idea a level lower. Nothing for a lesson, a photo or Toddler. */
export function useEasierGuide({ prompt, level }: GuideRecord, mode: Mode, coach: ScreenCoach) {
  const language = useLanguage();
  const startDrawing = useStartDrawing('replace');
  if (!prompt || level === 'toddler') return undefined;

  return async () => {
    const easier = LEVELS[LEVELS.indexOf(level) - 1];
    const draft = await coach.request(requestGuide({ prompt, level: easier, language }));
    if (draft) await startDrawing(draft.guide, mode);
  };
}
