import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import type { Point, Size } from '../../common/geometry';
import type { Quad } from '../../common/paper/quad';
import { MultiTouchArea } from '../../components/MultiTouchArea';
import { dragNearestCorner } from './handles';
import { SheetOutline } from './SheetOutline';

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
  const reportChange = useLatestCallback(onChange);

  const gesture = useMemo(
    () => ({
      onTouchesChange: (fingers: Point[]) => {
        'worklet';
        if (fingers.length > 0) start.set({ corners: current.get(), finger: fingers[0] });
      },
      onMove: (fingers: Point[]) => {
        'worklet';
        current.set(dragNearestCorner(start.get().corners, start.get().finger, fingers[0]));
        scheduleOnRN(reportChange, current.get());
      },
    }),
    [current, reportChange, start],
  );

  return (
    <>
      <SheetOutline corners={corners} frame={frame} hasHandles />
      <MultiTouchArea testID="corners" label={t('trace.corners')} unit={frame.width} {...gesture} />
    </>
  );
}
