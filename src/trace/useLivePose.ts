import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import type { Point } from '../../common/geometry';
import { useServices } from '../../hooks/useServices';
import type { Placement, Plane, Pose } from '../../services/storage/overlays';
import { interpolateQuad } from './glide';
import { applyGesture, measureGrip, snapUpright } from './placement';
import { getPlane } from './pose';

const GLIDE_MS = 250;

/** The fingers that hold the guide, and the point that they last turned it about. */
type Grip = { fingers: Point[]; pivot?: Point };

function useGlidingPlane(plane: Plane, glides: boolean) {
  const ends = useSharedValue({ from: plane.corners, to: plane });
  const progress = useSharedValue(1);
  const shown = useDerivedValue(() => {
    const { from, to } = ends.get();
    return { ...to, corners: interpolateQuad(from, to.corners, progress.get()) };
  });

  const show = useEffectEvent((to: Plane) => {
    ends.set({ from: glides ? shown.get().corners : to.corners, to });
    if (!glides) return;
    progress.set(0);
    progress.set(withTiming(1, { duration: GLIDE_MS }));
  });
  useEffect(() => show(plane), [plane]);
  return shown;
}

type Options = {
  glides: boolean;
  canPlace: boolean;
  onPlace(placement: Placement): void;
};

/**
 * The pose as the UI thread draws it. Fingers move this copy, so that React renders nothing until
 * they lift. Then `onPlace` hands the result to the pose's owner.
 */
export function useLivePose(pose: Pose, { glides, canPlace, onPlace }: Options) {
  const { phone } = useServices();
  const plane = useGlidingPlane(getPlane(pose), glides);
  const placement = useSharedValue(pose.placement);
  const grip = useSharedValue<Grip>({ fingers: [] });
  const handedIn = useRef<Placement>(undefined);

  useEffect(() => {
    // A finger that is down when placing stops never reports its lift.
    if (!canPlace) grip.set({ fingers: [] });
    // By the time that a gesture's own result comes back, the next gesture may have begun.
    if (pose.placement !== handedIn.current) placement.set(pose.placement);
    handedIn.current = undefined;
  }, [canPlace, grip, placement, pose.placement]);

  const finishPlacing = useLatestCallback((placed: Placement, hasSnapped: boolean) => {
    if (hasSnapped) phone.hapticTick();
    handedIn.current = placed;
    if (canPlace) onPlace(placed);
  });

  const placeGesture = useMemo(
    () => ({
      onTouchesChange: (fingers: Point[]) => {
        'worklet';
        const { pivot } = grip.get();
        if (fingers.length > 0) return grip.set({ fingers, pivot });
        grip.set({ fingers });
        const snapped = pivot && snapUpright(placement.get(), pivot);
        if (snapped) placement.set(snapped);
        scheduleOnRN(finishPlacing, placement.get(), snapped !== undefined);
      },
      // Each move starts from the last, so that at a limit the first move back already counts.
      onMove: (fingers: Point[]) => {
        'worklet';
        const before = grip.get();
        if (before.fingers.length === 0) return;
        placement.set(applyGesture(placement.get(), before.fingers, fingers, plane.get()));
        const pivot = fingers.length > 1 ? measureGrip(fingers, plane.get()).middle : before.pivot;
        grip.set({ fingers, pivot });
      },
    }),
    [finishPlacing, grip, placement, plane],
  );

  return { placement, plane, placeGesture };
}
