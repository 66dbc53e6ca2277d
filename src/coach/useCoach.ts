import { useEffect, useState, useSyncExternalStore } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import type { Language } from '../../common/languages';
import { useAppState, useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useProfile } from '../../hooks/useProfile';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import type { Backend } from '../../services/backend';
import { CoachError } from '../../services/CoachError';
import { useMinutesLeft } from '../minutes/useMinutesLeft';
import { Coach } from './Coach';
import { useSharedCoach } from './CoachProvider';

export type ScreenCoach = ReturnType<typeof useCoach>;

const LEVEL_EASE_MS = 90;

/** A coach for one screen. It falls silent when the screen is left or the app is interrupted. */
export function useCoach(sessionId?: string) {
  const { backend } = useServices();
  const { audio, meter } = useSharedCoach();
  const profile = useProfile();
  const save = useSave();
  const [coach] = useState(
    () => new Coach(audio, backend, ms => void save(() => meter.count(ms, sessionId))),
  );
  const state = useSyncExternalStore(coach.subscribe, coach.state);
  const [error, setError] = useState<{ problem: CoachError; retry?: () => void }>();
  const voiceLevel = useSharedValue(0);

  const isInFront = useIsScreenVisible();
  const isScreenActive = useAppState() !== 'inactive' && isInFront;
  useEffect(() => (isScreenActive ? coach.stop : undefined), [coach, isScreenActive]);
  useEffect(() => () => setError(undefined), [isInFront]);

  const isOnline = useIsOnline();
  const hasMinutes = useMinutesLeft() > 0;
  const isAvailable = isOnline && hasMinutes;
  const toSpeechRequest = (text: string, language = profile.language) => ({
    text,
    language,
    rate: profile.voiceRate,
  });

  async function attempt<Result>(
    turn: () => Promise<Result | undefined>,
    onDone?: (result: Result) => void,
    { isListening = false } = {},
  ) {
    if (!isAvailable) return;
    // A notice that went now would move the button that is being held.
    if (!isListening) setError(undefined);
    try {
      const result = await turn();
      if (result !== undefined) onDone?.(result);
    } catch (error) {
      const problem = CoachError.from(error);
      const retry = () => void attempt(turn, onDone);
      setError({ problem, retry: isListening || problem.refusal ? undefined : retry });
      // A refusal is read out for those who cannot read. If that fails too, it is still on screen.
      if (problem.refusal)
        coach.say(toSpeechRequest(problem.refusal), { isFree: true }).catch(() => {});
    }
  }

  return {
    state,
    error,
    voiceLevel,
    isOnline,
    hasMinutes,
    isAvailable,
    isScreenActive,
    stop: coach.stop,
    clearError: () => setError(undefined),
    finishListening: coach.finishListening,
    listen(onHeard: (text: string) => void) {
      const showLevel = (level: number) =>
        voiceLevel.set(withTiming(level, { duration: LEVEL_EASE_MS }));
      void attempt(() => coach.listen(profile.language, showLevel), onHeard, { isListening: true });
    },
    request<Reply>(
      send: (backend: Backend, signal: AbortSignal) => Promise<Reply>,
      onReply: (reply: Reply) => void,
    ) {
      void attempt(() => coach.request(send), onReply);
    },
    say(text: string, language?: Language) {
      coach.stop();
      void attempt(() => coach.say(toSpeechRequest(text, language)));
    },
    prepare(text: string, language?: Language) {
      if (isAvailable) void audio.fetchSpeech(toSpeechRequest(text, language));
    },
  };
}
