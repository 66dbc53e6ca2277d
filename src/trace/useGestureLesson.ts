import { useEffect, useState } from 'react';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';

export const GESTURE_MS = 2400;
const LOCK_TIP_MS = 8000;

export type Gesture = 'drag' | 'pinch' | 'turn';
const NEXT_STAGE = { drag: 'pinch', pinch: 'turn', turn: 'lock', lock: undefined } as const;

/** The first time, shows each gesture and then points to Lock. Locking then ends it for good. */
export function useGestureLesson(isOnView: boolean) {
  const { hasSeenTraceGestures } = useProfile();
  const updateProfile = useUpdateProfile();
  const [reached, setReached] = useState<Gesture | 'lock' | undefined>('drag');
  const stage = isOnView && !hasSeenTraceGestures ? reached : undefined;

  useEffect(() => {
    if (!stage) return;
    const lastsMs = stage === 'lock' ? LOCK_TIP_MS : GESTURE_MS;
    const timer = setTimeout(() => setReached(NEXT_STAGE[stage]), lastsMs);
    return () => clearTimeout(timer);
  }, [stage]);

  return {
    gesture: stage === 'lock' ? undefined : stage,
    pointsToLock: stage === 'lock',
    finish() {
      const hasBegun = stage !== undefined || reached !== 'drag';
      if (hasBegun && !hasSeenTraceGestures) void updateProfile({ hasSeenTraceGestures: true });
    },
  };
}
