import { memo, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { interpolatePoint, type Point } from '../../common/geometry';
import { layout } from '../../components/layout';
import { getStrokeStyle } from '../../components/strokes/strokeStyle';
import { MultiTouchArea, type Touch } from '../../components/MultiTouchArea';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const WAX_WIDTH = 9;
const NO_LINE = 'M0 0';

type Mark = { d: string; colour: string };
/** `tip` is the touch that is drawing it, until that lifts. */
type GrowingLine = { d: string; tip?: Touch };

function startLine(tip: Touch): GrowingLine {
  'worklet';
  // The tiny first step is what makes a tap leave a dot.
  return { d: `M${tip.x} ${tip.y}l0.1 0`, tip };
}

function extendLine(d: string, from: Point, tip: Touch): GrowingLine {
  'worklet';
  // Curving through the midpoints smooths the corners between touch samples.
  const middle = interpolatePoint(from, tip, 0.5);
  const curve = [from.x, from.y, middle.x, middle.y].map(number => number.toFixed(1)).join(' ');
  return { d: `${d}Q${curve}`, tip };
}

/** The line under the finger grows on the UI thread. React hears of it only when the finger lifts. */
export function Doodle({ colour }: { colour: string }) {
  const [marks, setMarks] = useState<Mark[]>([]);
  const keep = useCallback((d: string) => setMarks(kept => [...kept, { d, colour }]), [colour]);
  return (
    <>
      <View style={layout.overlay}>
        <Svg width="100%" height="100%">
          {marks.map((mark, index) => (
            <KeptMark key={index} {...mark} />
          ))}
        </Svg>
      </View>
      <GrowingMark key={colour} colour={colour} onLift={keep} />
    </>
  );
}

const KeptMark = memo(function KeptMark({ d, colour }: Mark) {
  return <Path testID="crayon mark" d={d} {...getStrokeStyle('line', colour, WAX_WIDTH)} />;
});

function GrowingMark({ colour, onLift }: { colour: string; onLift(d: string): void }) {
  const { t } = useTranslation();
  const line = useSharedValue<GrowingLine>({ d: NO_LINE });

  const gesture = useMemo(
    () => ({
      onTouchesChange: (touches: Touch[]) => {
        'worklet';
        const { d, tip } = line.get();
        if (touches.some(touch => touch.id === tip?.id)) return;
        // A still touch that gives way to another is a resting palm, and leaves no dot.
        if (tip && (tip.hasMoved || touches.length === 0)) scheduleOnRN(onLift, d);
        // The lifted line stays until the next begins, so that it cannot blink before React has it.
        line.set(touches.length === 0 ? { d } : startLine(touches[0]));
      },
      onMove: (touches: Touch[]) => {
        'worklet';
        const { d, tip } = line.get();
        const own = touches.find(touch => touch.id === tip?.id);
        const moving = touches.find(touch => touch.hasMoved);
        if (!tip || !own) return;
        line.set(moving && !own.hasMoved ? startLine(moving) : extendLine(d, tip, own));
      },
    }),
    [line, onLift],
  );
  const path = useAnimatedProps(() => ({ d: line.get().d }));

  return (
    <>
      <View style={layout.overlay}>
        <Svg width="100%" height="100%">
          <AnimatedPath animatedProps={path} {...getStrokeStyle('line', colour, WAX_WIDTH)} />
        </Svg>
      </View>
      <MultiTouchArea testID="doodle" label={t('crayons.title')} {...gesture} />
    </>
  );
}
