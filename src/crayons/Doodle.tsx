import { memo, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { interpolatePoint, type Point } from '../../common/geometry';
import { layout } from '../../components/layout';
import { getStrokeStyle } from '../../components/strokes/strokeStyle';
import { MultiTouchArea } from '../../components/MultiTouchArea';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const WAX_WIDTH = 9;
const NO_LINE = 'M0 0';

type Mark = { d: string; colour: string };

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
  const line = useSharedValue({ d: NO_LINE, tip: { x: 0, y: 0 }, isDown: false });

  const gesture = useMemo(
    () => ({
      onTouchesChange: ([finger]: Point[]) => {
        'worklet';
        if (line.get().isDown) scheduleOnRN(onLift, line.get().d);
        // The lifted line stays until the next begins, so that it cannot blink before React has it.
        if (!finger) line.set({ ...line.get(), isDown: false });
        // The tiny first step is what makes a tap leave a dot.
        else line.set({ d: `M${finger.x} ${finger.y}l0.1 0`, tip: finger, isDown: true });
      },
      onMove: ([finger]: Point[]) => {
        'worklet';
        // Curving through the midpoints smooths the corners between touch samples.
        const { d, tip } = line.get();
        const middle = interpolatePoint(tip, finger, 0.5);
        const curve = [tip.x, tip.y, middle.x, middle.y].map(number => number.toFixed(1)).join(' ');
        line.set({ d: `${d}Q${curve}`, tip: finger, isDown: true });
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
