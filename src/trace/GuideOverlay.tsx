import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Svg, { G } from 'react-native-svg';
import type { Size } from '../../common/geometry';
import { finishedPictureOf, newStrokesOf } from '../../common/guide';
import { layout } from '../../components/layout';
import { FinishedLines, SelfDrawingLines } from '../../components/strokes/MovingLines';
import type { Pen } from '../../components/strokes/pens';
import { TRACE_LINES } from '../../constants/theme';
import type { Drawing } from '../session/useDrawing';
import { viewOf } from './placement';
import type { LiveOverlay } from './useOverlay';
import { usePlacingGesture } from './usePlacingGesture';

/** In points, at every scale: a line must stay thin enough to see the pencil under it. */
const LINE_WIDTHS = { construction: 1.25, line: 2.25, shade: 1 };
const FAINT = { earlier: 0.45, later: 0.3 };

const widthOf = (pen: Pen) => LINE_WIDTHS[pen.role];

type Props = { drawing: Drawing; overlay: LiveOverlay; frame: Size; isHidden: boolean };

/** The guide over the camera. The `Svg` stays still and its points move, which keeps lines sharp. */
export function GuideOverlay({
  drawing: { guide, step, showing },
  overlay,
  frame,
  isHidden,
}: Props) {
  const { t } = useTranslation();
  const { pose, liveOpacity } = overlay;
  const { width } = frame;
  // A guide that cannot be seen must not be moved by mistake.
  const gesture = usePlacingGesture({ ...overlay, locked: overlay.locked || isHidden }, width);
  const view = useDerivedValue(() => viewOf(pose.get().placement, pose.get().surface, width));
  const seeThrough = useAnimatedStyle(() => ({ opacity: isHidden ? 0 : liveOpacity.get() }));

  const { earlier, fresh, later } = useMemo(
    () => ({
      earlier: step.strokes.slice(0, step.newStrokeFrom),
      fresh: newStrokesOf(step),
      later: finishedPictureOf(guide).slice(step.strokes.length),
    }),
    [guide, step],
  );
  const look = { view, widthOf, colour: TRACE_LINES[overlay.lineColour] };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('trace.overlay')}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View testID="guide" style={[layout.veil, seeThrough]}>
          <Svg {...frame}>
            <G key={showing}>
              {!overlay.locked && (
                <FinishedLines strokes={later} strength={FAINT.later} {...look} />
              )}
              <FinishedLines strokes={earlier} strength={FAINT.earlier} {...look} />
              <SelfDrawingLines strokes={fresh} {...look} />
            </G>
          </Svg>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
