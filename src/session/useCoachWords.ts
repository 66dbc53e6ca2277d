import { useTranslation } from 'react-i18next';
import type { Drawing } from './useDrawing';

/** What the coach is saying apart from the step: that it listens or thinks, or its latest answer. */
export function useCoachWords({ coach: { state }, questions: { latest } }: Drawing) {
  const { t } = useTranslation();
  if (state === 'listening' || state === 'thinking')
    return { text: t(`coach.${state}`), question: undefined };
  return latest && { text: latest.answer, question: latest.question };
}
