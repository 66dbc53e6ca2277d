import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStack } from '../../navigation/routes';
import type { Mode } from '../../services/storage/sessions';
import { useCoach } from '../coach/useCoach';
import { useCuePlayer } from './useCuePlayer';
import { useEasierGuide } from './useEasierGuide';
import { usePace } from './usePace';
import { useQuestions } from './useQuestions';
import { useSession } from './useSession';

export type Drawing = ReturnType<typeof useDrawing>;

/** One drawing session, as its paper view and its AR view both see it. */
export function useDrawing(sessionId: string) {
  const { t } = useTranslation();
  const navigation = useStack();
  const { session, guide, change } = useSession(sessionId);
  const coach = useCoach(sessionId);
  const pace = usePace();
  const startEasierGuide = useEasierGuide(guide, session.mode, coach);
  const { player, playback } = useCuePlayer({
    guide,
    coach,
    firstStep: session.currentStep,
    onStepChange: currentStep => change({ currentStep }),
  });
  const { stepIndex, cueIndex, phase, isLastStep } = playback;

  const stepLabel = playback.step
    ? t('session.stepOf', { step: stepIndex + 1, steps: guide.steps.length })
    : guide.title;
  useAnnouncement(stepLabel);

  function next() {
    if (isLastStep) navigation.navigate('Review', { sessionId });
    else player.playStep(stepIndex + 1);
  }

  async function replayMoreSlowly() {
    await pace.slower();
    player.playStep(stepIndex);
  }

  const actions = {
    next,
    back: () => player.playStep(Math.max(0, stepIndex - 1)),
    repeat: () => (phase === 'cue' ? player.playCue(cueIndex) : player.playStep(stepIndex)),
    pause: player.pause,
    resume: phase === 'done' && !isLastStep ? next : player.resume,
    slower: pace.slower,
    faster: pace.faster,
    restart: () => player.playStep(0),
    easier: startEasierGuide ?? replayMoreSlowly,
  };
  const questions = useQuestions({ sessionId, guide, coach, player, actions });

  return {
    session,
    guide,
    coach,
    player,
    playback,
    stepLabel,
    questions,
    actions,
    switchTo: (mode: Mode) => change({ mode }),
  };
}
