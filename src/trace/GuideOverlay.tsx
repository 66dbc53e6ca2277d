import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Svg, { G } from 'react-native-svg';
import type { Size } from '../../common/geometry';
import { MultiTouchArea } from '../../components/MultiTouchArea';
import { layout } from '../../components/layout';
import type { GuideLine } from '../../components/strokes/lines';
import { TRACE_LINES } from '../../constants/theme';
import { StepLines } from '../session/StepLines';
import { createViewTransform } from './placement';
import { usePlacingGesture } from './usePlacingGesture';
import type { Trace } from './useTrace';

/** In points, at every scale: a line must stay thin enough to see the pencil under it. */
const LINE_WIDTHS = { construction: 1.25, line: 2.25, shade: 1 };
const FAINT = { earlier: 0.45, later: 0.3 };

const getWidth = (line: GuideLine) => LINE_WIDTHS[line.role];

/** The guide over the camera. The `Svg` stays still and its points move, which keeps lines sharp. */
export function GuideOverlay({ trace, frame }: { trace: Trace; frame: Size }) {
  const { overlay, isHidden, openSheet } = trace;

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

  const look = { getWidth, colour: TRACE_LINES[overlay.lineColour] };

  return (
    <>
      <Animated.View testID="guide" style={[layout.overlay, seeThrough]}>
        <Svg {...frame}>
          <StepLines
            drawing={trace.drawing}
            view={view}
            earlier={{ ...look, opacity: FAINT.earlier }}
            drawn={look}
            current={look}
            upcoming={{ ...look, opacity: FAINT.later }}
          />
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
