import { useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '../../common/geometry';
import { FIRST_PLACEMENT, applyGesture } from './placement';
import type { LiveOverlay } from './useOverlay';

/** Moves the overlay. Each finger that lands or lifts makes a new start, so nothing jumps. */
export function usePlacingGesture({ pose, remember }: LiveOverlay) {
  const start = useSharedValue({ placement: FIRST_PLACEMENT, fingers: [] as Point[] });

  return useMemo(
    () => ({
      onTouchesChange: (fingers: Point[]) => {
        'worklet';
        const { placement } = pose.get();
        start.set({ placement, fingers });
        if (fingers.length === 0) scheduleOnRN(remember, { placement });
      },
      onMove: (fingers: Point[]) => {
        'worklet';
        const { surface } = pose.get();
        pose.set({
          surface,
          placement: applyGesture(start.get().placement, start.get().fingers, fingers, surface),
        });
      },
    }),
    [pose, remember, start],
  );
}
