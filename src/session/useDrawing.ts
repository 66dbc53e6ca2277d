import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStack } from '../../navigation/routes';
import type { Mode } from '../../services/storage/sessions';
import { useCoach } from '../coach/useCoach';
import { useQuestions } from './useQuestions';
import { useSession } from './useSession';

export type Drawing = ReturnType<typeof useDrawing>;

/** One drawing session, as its paper view and its AR view both see it. */
export function useDrawing(sessionId: string) {
  const { t } = useTranslation();
  const navigation = useStack();
  const { session, guide, change } = useSession(sessionId);
  const coach = useCoach(sessionId);
  const [replays, setReplays] = useState(0);

  const index = session.currentStep;
  const step = guide.steps[index];
  const isLast = index === guide.steps.length - 1;
  const stepLabel = t('session.stepOf', { step: index + 1, steps: guide.steps.length });
  /** Changes whenever the step is to be shown and spoken afresh. */
  const showing = `${index} ${replays}`;

  const speakStep = useEffectEvent(() => {
    coach.say(step.instruction, guide.language);
    if (!isLast) coach.prepare(guide.steps[index + 1].instruction, guide.language);
  });
  useEffect(() => speakStep(), [showing]);
  useAnnouncement(coach.isAvailable ? stepLabel : `${stepLabel}. ${step.instruction}`);

  const moves = {
    next: () =>
      isLast ? navigation.navigate('Review', { sessionId }) : change({ currentStep: index + 1 }),
    back: () => (index === 0 ? setReplays(count => count + 1) : change({ currentStep: index - 1 })),
    repeat: () => setReplays(count => count + 1),
  };
  const questions = useQuestions({ session, guide, coach, moves, showing });

  return {
    session,
    guide,
    coach,
    index,
    step,
    isLast,
    stepLabel,
    showing,
    questions,
    ...moves,
    switchTo: (mode: Mode) => change({ mode }),
  };
}
