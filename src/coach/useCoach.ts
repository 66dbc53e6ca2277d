import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import type { FailureReply } from '../../common/api';
import type { Language } from '../../common/languages';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOnScreenInactive } from '../../hooks/useOnScreenInactive';
import { useProfile } from '../../hooks/useProfile';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { CoachError } from '../../services/CoachError';
import { useMinutesLeft } from '../minutes/useMinutesLeft';
import { Coach, type SendRequest } from './Coach';
import { useSharedCoach } from './CoachProvider';

export type ScreenCoach = ReturnType<typeof useCoach>;
type SpeechOptions = { language?: Language; costsNoMinutes?: boolean };

const LEVEL_EASE_MS = 90;

/** A coach for one screen. A turn that fails or is interrupted gives nothing, and never rejects. */
export function useCoach(sessionId?: string) {
  const { backend, logError } = useServices();
  const { audio, meter } = useSharedCoach();
  const navigation = useNavigation();
  const profile = useProfile();
  const save = useSave();
  const [coach] = useState(
    () => new Coach(audio, backend, ms => void save(() => meter.count(ms, sessionId))),
  );
  const state = useSyncExternalStore(coach.subscribe, coach.getState);
  const [error, setError] = useState<CoachError>();
  const isVoiceDown = useRef(false);
  const voiceLevel = useSharedValue(0);
  const isOnline = useIsOnline();
  const hasMinutes = useMinutesLeft() > 0;
  const isAvailable = isOnline && hasMinutes;

  useOnScreenInactive(coach.stop);
  useEffect(() => navigation.addListener('blur', () => setError(undefined)), [navigation]);

  const toSpeechRequest = (text: string, language = profile.language) => ({
    text,
    language,
    rate: profile.voiceRate,
  });

  /** Gives true once all is said. A voice that keeps failing is reported only the first time. */
  async function say(text: string, { language, costsNoMinutes }: SpeechOptions = {}) {
    coach.stop();
    if (!isAvailable) return false;
    try {
      const isSaid = await coach.say(toSpeechRequest(text, language), { costsNoMinutes });
      if (isSaid && isVoiceDown.current) {
        isVoiceDown.current = false;
        setError(shown => (shown?.refusal ? shown : undefined));
      }
      return isSaid ?? false;
    } catch (caught) {
      logError('speaking', caught);
      if (!isVoiceDown.current) setError(shown => shown ?? CoachError.from(caught));
      isVoiceDown.current = true;
      return false;
    }
  }

  /** For those who cannot read. */
  function readOut({ message, suggestions = [] }: FailureReply) {
    void say([message, ...suggestions.map(idea => `${idea}?`)].join(' '), { costsNoMinutes: true });
  }

  function showError(caught: unknown) {
    const coachError = CoachError.from(caught);
    setError(coachError);
    if (coachError.refusal) readOut(coachError.refusal);
    else logError('asking the coach', coachError);
    return undefined;
  }

  /** The last notice stays meanwhile, since hiding it would move the button that is being held. */
  async function listen() {
    if (!isAvailable) return undefined;
    const showLevel = (level: number) =>
      voiceLevel.set(withTiming(level, { duration: LEVEL_EASE_MS }));
    return coach.listen(profile.language, showLevel).catch(showError);
  }

  async function request<Reply>(
    send: SendRequest<Reply>,
    costsNoMinutes?: (reply: Reply) => boolean,
  ) {
    if (!isAvailable) return undefined;
    setError(undefined);
    return coach.request(send, costsNoMinutes).catch(showError);
  }

  function prefetchSpeech(text: string, language?: Language) {
    if (isAvailable) void audio.fetchSpeech(toSpeechRequest(text, language));
  }

  return {
    state,
    error,
    voiceLevel,
    isOnline,
    hasMinutes,
    isAvailable,
    say,
    listen,
    request,
    prefetchSpeech,
    stop: coach.stop,
    finishListening: coach.finishListening,
    finishListeningAtSilence: coach.finishListeningAtSilence,
    clearError: () => setError(undefined),
  };
}
