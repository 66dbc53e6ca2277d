import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Svg, { G } from 'react-native-svg';
import type { Size } from '../../common/geometry';
import { getAllStrokes, getNewStrokes } from '../../common/guide';
import { MultiTouchArea } from '../../components/MultiTouchArea';
import { layout } from '../../components/layout';
import { FinishedLines, SelfDrawingLines } from '../../components/strokes/MovingLines';
import type { StrokeGroup } from '../../components/strokes/strokeGroups';
import { TRACE_LINES } from '../../constants/theme';
import { createViewTransform } from './placement';
import { usePlacingGesture } from './usePlacingGesture';
import type { Trace } from './useTrace';

/** In points, at every scale: a line must stay thin enough to see the pencil under it. */
const LINE_WIDTHS = { construction: 1.25, line: 2.25, shade: 1 };
const FAINT = { earlier: 0.45, later: 0.3 };

const getWidth = (pen: StrokeGroup) => LINE_WIDTHS[pen.role];

/** The guide over the camera. The `Svg` stays still and its points move, which keeps lines sharp. */
export function GuideOverlay({ trace, frame }: { trace: Trace; frame: Size }) {
  const { overlay, isHidden, openSheet } = trace;
  const { guide, step, showing } = trace.drawing;
  const { t } = useTranslation();
  const { pose, liveOpacity } = overlay;
  const { width } = frame;
  // A guide that is hidden, or under a sheet, must not be moved by mistake.
  const canMove = !overlay.locked && !isHidden && !openSheet;
  const gesture = usePlacingGesture(overlay);
  const view = useDerivedValue(() =>
    createViewTransform(pose.get().placement, pose.get().surface, width),
  );
  const seeThrough = useAnimatedStyle(() => ({ opacity: isHidden ? 0 : liveOpacity.get() }));

  const { earlier, fresh, later } = useMemo(
    () => ({
      earlier: step.strokes.slice(0, step.newStrokeFrom),
      fresh: getNewStrokes(step),
      later: getAllStrokes(guide).slice(step.strokes.length),
    }),
    [guide, step],
  );
  const look = { view, getWidth, colour: TRACE_LINES[overlay.lineColour] };

  return (
    <>
      <Animated.View testID="guide" style={[layout.overlay, seeThrough]}>
        <Svg {...frame}>
          <G key={showing}>
            {!overlay.locked && <FinishedLines strokes={later} strength={FAINT.later} {...look} />}
            <FinishedLines strokes={earlier} strength={FAINT.earlier} {...look} />
            <SelfDrawingLines strokes={fresh} {...look} />
          </G>
        </Svg>
      </Animated.View>
      <MultiTouchArea
        testID="overlay"
        label={t('trace.overlay')}
        enabled={canMove}
        unit={width}
        {...gesture}
      />
    </>
  );
}
