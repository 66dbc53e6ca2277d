import { useEffect, useEffectEvent } from 'react';
import type { ScreenCoach } from './useCoach';

/** Says something once, when the screen first shows. */
export function useSayOnArrival(coach: ScreenCoach, text: string | undefined) {
  const say = useEffectEvent(() => text && coach.say(text));
  useEffect(() => void say(), []);
}
