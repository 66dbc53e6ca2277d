import { useEffect, useMemo, useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { getCentre, type Point } from '../../common/geometry';
import { CANVAS } from '../../common/guide';
import { project } from '../../common/paper/homography';
import type { Touch } from '../../components/MultiTouchArea';
import type { Pose } from '../../services/storage/overlays';
import type { TimelineCue } from '../session/timeline';
import { aimZoom, clampZoom, MAX_MAGNIFICATION } from './magnifier';
import { mapCanvasToFrame } from './placement';
import { getPlane } from './pose';

const ZOOM_MS = 500;
const CANVAS_CENTRE = { x: CANVAS / 2, y: CANVAS / 2 };

function aimAtCue(factor: number, pose: Pose, cue: TimelineCue | undefined) {
  const toFrame = mapCanvasToFrame(pose.placement, getPlane(pose));
  const centre = cue ? getCentre(cue.bounds) : CANVAS_CENTRE;
  const start = cue?.lines[0].points[0] ?? centre;
  return aimZoom(factor, project(toFrame, centre), project(toFrame, start));
}

/** Enlarges the camera and the guide together, on the cue at hand. A finger can look around. */
export function useMagnifier(isAllowed: boolean, pose: Pose, cue: TimelineCue | undefined) {
  const [chosen, setChosen] = useState(1);
  const { x, y, factor } = aimAtCue(isAllowed ? chosen : 1, pose, cue);
  const zoom = useSharedValue({ x, y, factor });
  const lastTouch = useSharedValue<Point | undefined>(undefined);

  useEffect(() => {
    zoom.set(withTiming({ x, y, factor }, { duration: ZOOM_MS }));
  }, [zoom, x, y, factor]);

  const panGesture = useMemo(
    () => ({
      onTouchesChange: (touches: Touch[]) => {
        'worklet';
        lastTouch.set(touches.at(0));
      },
      onMove: ([touch]: Touch[]) => {
        'worklet';
        const from = lastTouch.get() ?? touch;
        lastTouch.set(touch);
        if (!touch.hasMoved) return;
        const before = zoom.get();
        const across = (touch.x - from.x) / before.factor;
        const down = (touch.y - from.y) / before.factor;
        zoom.set(clampZoom({ x: before.x - across, y: before.y - down, factor }));
      },
    }),
    [factor, lastTouch, zoom],
  );

  return {
    factor,
    zoom,
    panGesture,
    stepUp: () => setChosen((chosen % MAX_MAGNIFICATION) + 1),
    reset: () => setChosen(1),
  };
}
