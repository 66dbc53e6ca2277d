import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clamp, distance, type Point, type Size } from '../../common/geometry';
import type { Quad } from '../../common/paper/quad';
import { MultiTouchArea } from '../../components/MultiTouchArea';
import { CAMERA_FRAME } from '../../services/camera';
import { SheetOutline } from './SheetOutline';

/** Moves the corner nearest to where the finger landed, so that the finger need not cover it. */
function withCornerDragged(corners: Quad, from: Point, to: Point): Quad {
  'worklet';
  const distances = corners.map(corner => distance(corner, from));
  const nearest = distances.indexOf(Math.min(...distances));
  const dragged: Quad = [...corners];
  dragged[nearest] = {
    x: clamp(corners[nearest].x + to.x - from.x, 0, CAMERA_FRAME.width),
    y: clamp(corners[nearest].y + to.y - from.y, 0, CAMERA_FRAME.height),
  };
  return dragged;
}

export function CornerHandles({
  corners,
  frame,
  onChange,
}: {
  corners: Quad;
  frame: Size;
  onChange(corners: Quad): void;
}) {
  const { t } = useTranslation();
  const current = useSharedValue(corners);
  const start = useSharedValue({ corners, finger: corners[0] });

  const gesture = useMemo(
    () => ({
      onTouchesChange: (fingers: Point[]) => {
        'worklet';
        if (fingers.length > 0) start.set({ corners: current.get(), finger: fingers[0] });
      },
      onMove: (fingers: Point[]) => {
        'worklet';
        current.set(withCornerDragged(start.get().corners, start.get().finger, fingers[0]));
        scheduleOnRN(onChange, current.get());
      },
    }),
    [current, onChange, start],
  );

  return (
    <>
      <SheetOutline corners={corners} frame={frame} hasHandles />
      <MultiTouchArea testID="corners" label={t('trace.corners')} unit={frame.width} {...gesture} />
    </>
  );
}
