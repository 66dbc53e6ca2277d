import { groupBy } from 'es-toolkit';
import { useMemo } from 'react';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import type { Homography } from '../../common/paper/homography';
import { buildPath, type GuideLine } from './lines';
import { getStrokeStyle } from './strokeStyle';

const AnimatedPath = Animated.createAnimatedComponent(Path);

export type LineStyle = {
  colour: string;
  opacity?: number;
  getWidth(line: GuideLine): number;
  /** Chooses which of the lines are drawn at all. */
  pickLines?(lines: GuideLine[]): GuideLine[];
};

type Props = LineStyle & {
  testID?: string;
  lines: GuideLine[];
  /** From the guide's canvas to the `Svg`'s points. Changing it renders nothing in React. */
  view: DerivedValue<Homography>;
  /** How far the pencil has travelled. Without it, the lines show whole. */
  pencil?: DerivedValue<number>;
};

/** Lines that follow a view. Those that look alike share one native path. */
export function ProjectedLines({ lines, pickLines, ...props }: Props) {
  const groups = useMemo(
    () =>
      Object.entries(groupBy(pickLines?.(lines) ?? lines, ({ role, width }) => `${role} ${width}`)),
    [lines, pickLines],
  );
  return groups.map(([key, group]) => <LineGroup key={key} lines={group} {...props} />);
}

function LineGroup({ testID, lines, view, pencil, colour, opacity, getWidth }: Props) {
  const path = useAnimatedProps(() => ({
    d: buildPath(lines, pencil ? pencil.get() : Infinity, view.get()),
  }));
  const style = getStrokeStyle(lines[0].role, colour, getWidth(lines[0]), opacity);
  return <AnimatedPath testID={testID} animatedProps={path} {...style} />;
}
