import { useMemo } from 'react';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { distance } from '../../common/geometry';
import { CANVAS } from '../../common/guide';
import { project, type Homography } from '../../common/paper/homography';
import { buildPath, type GuideLine } from '../../components/strokes/lines';
import { keepHatching } from './hatching';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** In canvas units. It is wider than the gap between hatching lines, so that they merge. */
const BRUSH_WIDTH = 18;
const WASH_OPACITY = 0.22;

type Props = { lines: GuideLine[]; view: DerivedValue<Homography>; colour: string };

/** An even wash over the area that the hatching among these lines covers. */
export function HatchedArea({ lines, view, colour }: Props) {
  const hatching = useMemo(() => keepHatching(lines), [lines]);
  const wash = useAnimatedProps(() => {
    const centre = project(view.get(), { x: CANVAS / 2, y: CANVAS / 2 });
    const beside = project(view.get(), { x: CANVAS / 2 + BRUSH_WIDTH, y: CANVAS / 2 });
    return { d: buildPath(hatching, Infinity, view.get()), strokeWidth: distance(centre, beside) };
  });
  return (
    <AnimatedPath
      testID="hatched area"
      animatedProps={wash}
      fill="none"
      stroke={colour}
      strokeOpacity={WASH_OPACITY}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
