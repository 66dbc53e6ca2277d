import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { useLearnerLevel } from '../../hooks/useLearnerLevel';
import { useOnScreenInactive } from '../../hooks/useOnScreenInactive';
import { useProfile } from '../../hooks/useProfile';
import type { GuideRecord } from '../../services/storage/guides';
import type { ScreenCoach } from '../coach/useCoach';
import { CuePlayer } from './CuePlayer';
import { buildTimeline } from './timeline';

type Options = {
  guide: GuideRecord;
  coach: ScreenCoach;
  firstStep: number;
  onStepChange(stepIndex: number): void;
};

/** Connects a `CuePlayer` to the coach's voice and the pencil. `playback` is where it has got to. */
export function useCuePlayer({ guide, coach, firstStep, onStepChange }: Options) {
  const { t } = useTranslation();
  const { pace, keepsGoing } = useProfile();
  const level = useLearnerLevel(guide.level);
  const pencil = useSharedValue(0);
  const closingText = t(guide.fills?.length ? 'session.colourItIn' : 'session.allDrawn');

  const outputs = {
    speak: useLatestCallback((text: string) => coach.say(text, { language: guide.language })),
    prefetchSpeech: useLatestCallback((text: string) => coach.prefetchSpeech(text, guide.language)),
    stopSpeaking: coach.stop,
    onStepChange: useLatestCallback(onStepChange),
    onGuideDone: useLatestCallback(() => coach.say(closingText)),
    getPreferences: useLatestCallback(() => ({ level, pace, keepsGoing })),
    movePencil(from: number, to: number, duration: number) {
      pencil.set(from);
      pencil.set(withTiming(to, { duration, easing: Easing.linear }));
    },
  };
  const [timeline] = useState(() => buildTimeline(guide.steps));
  const [player] = useState(() => new CuePlayer(timeline.steps, firstStep, outputs));
  const state = useSyncExternalStore(player.subscribe, player.getState);
  useOnScreenInactive(player.pause);

  const step = timeline.steps.at(state.stepIndex);
  const isLastStep = state.stepIndex >= timeline.steps.length - 1;
  const playback = {
    ...state,
    step,
    isLastStep,
    pencil,
    closingText,
    cue: step?.cues[state.cueIndex],
    lines: timeline.lines,
    isGuideDone: isLastStep && state.phase === 'done',
  };
  return { player, playback };
}

/** Plays for as long as the calling view is on top and ready, so that nothing is spent unseen. */
export function useAutoPlay(player: CuePlayer, isReady = true) {
  useFocusEffect(
    useCallback(() => {
      if (!isReady) return;
      player.start();
      return player.pause;
    }, [player, isReady]),
  );
}
