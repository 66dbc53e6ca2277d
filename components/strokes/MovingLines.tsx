import { useEffect, useMemo } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';
import { clamp } from '../../common/geometry';
import type { Stroke } from '../../common/guide';
import { project, type Homography } from '../../common/paper/homography';
import { PAPER } from '../../constants/theme';
import { getStrokeStyle } from './strokeStyle';
import { pathAt, groupStrokes, startAt, type StrokeGroup } from './strokeGroups';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const MS_PER_UNIT = 1.7;
const DRAWING_MS = { least: 1200, most: 6000 };
const DOT_RADIUS = 7;

type Look = {
  /** From the guide's canvas to the `Svg`'s points. Changing it renders nothing in React. */
  view: DerivedValue<Homography>;
  colour: string;
  /** From 0, unseen, to 1. */
  strength?: number;
  getWidth(pen: StrokeGroup): number;
};
type Props = Look & { strokes: readonly Stroke[] };

/** Whole strokes that follow a view. */
export function FinishedLines({ strokes, ...look }: Props) {
  const pens = useMemo(() => groupStrokes(strokes), [strokes]);
  return pens.map(pen => <PenPath key={pen.key} pen={pen} {...look} />);
}

/** Strokes that draw themselves, one after another, each from a start dot. A new `key` replays them. */
export function SelfDrawingLines({ strokes, ...look }: Props) {
  const { view } = look;
  const pens = useMemo(() => groupStrokes(strokes), [strokes]);
  const lines = useMemo(() => pens.flatMap(pen => pen.lines).sort((a, b) => a.to - b.to), [pens]);
  const starts = useMemo(() => lines.map(({ to, points }) => ({ to, point: points[0] })), [lines]);
  const length = lines.reduce((sum, line) => sum + line.length, 0);

  const progress = useSharedValue(0);
  useEffect(() => {
    const duration = clamp(length * MS_PER_UNIT, DRAWING_MS.least, DRAWING_MS.most);
    progress.set(withTiming(1, { duration, easing: Easing.linear }));
  }, [length, progress]);

  const dot = useAnimatedProps(() => {
    const { x, y } = project(view.get(), startAt(progress.get(), starts));
    return { cx: x, cy: y };
  });

  return (
    <>
      {pens.map(pen => (
        <PenPath key={pen.key} pen={pen} progress={progress} {...look} />
      ))}
      <AnimatedCircle
        testID="start dot"
        animatedProps={dot}
        r={DOT_RADIUS}
        fill={PAPER.startDot}
        stroke={PAPER.white}
        strokeWidth={2}
      />
    </>
  );
}

function PenPath({
  pen,
  progress,
  view,
  colour,
  strength,
  getWidth,
}: Look & { pen: StrokeGroup; progress?: DerivedValue<number> }) {
  const { lines } = pen;
  const path = useAnimatedProps(() => ({
    d: pathAt(progress ? progress.get() : 1, lines, view.get()),
  }));
  return (
    <AnimatedPath
      testID={progress ? 'new lines' : 'finished lines'}
      animatedProps={path}
      {...getStrokeStyle(pen.role, colour, getWidth(pen), strength)}
    />
  );
}
