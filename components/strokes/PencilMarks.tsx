import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';
import { project, type Homography } from '../../common/paper/homography';
import { CRAYONS, PAPER } from '../../constants/theme';
import { EMPTY_PATH, locatePencil, type GuideLine } from './lines';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Each piece's outline is relative to the pencil's tip, in points. */
const PENCIL_PIECES = [
  { colour: PAPER.pencilWood, outline: 'l3 -16 11 8z' },
  { colour: PAPER.newInk, outline: 'l1.2 -6.4 4.4 3.2z' },
  { colour: CRAYONS.yellow, outline: 'm3 -16l22 -30 11 8 -22 30z' },
  { colour: CRAYONS.pink, outline: 'm25 -46l4.5 -6q1.5 -2 3.5 -0.5l7 5q2 1.5 0.5 3.5l-4.5 6z' },
];

type Props = { lines: GuideLine[]; view: DerivedValue<Homography>; pencil: DerivedValue<number> };

/** Marks where the line being drawn starts, or once all are drawn, where the first one does. */
export function StartRing({ lines, view, pencil }: Props) {
  const centre = useAnimatedProps(() => {
    const start = locatePencil(lines, pencil.get())?.start ?? lines[0].points[0];
    const { x, y } = project(view.get(), start);
    return { cx: x, cy: y };
  });
  return (
    <AnimatedCircle
      testID="start ring"
      animatedProps={centre}
      r={9}
      fill="none"
      stroke={PAPER.startRing}
      strokeWidth={2.5}
    />
  );
}

/** A pencil whose tip draws the lines. It goes once they are drawn, so that it hides nothing. */
export function Pencil(props: Props) {
  return PENCIL_PIECES.map(piece => <PencilPiece key={piece.colour} {...piece} {...props} />);
}

function PencilPiece({
  lines,
  view,
  pencil,
  colour,
  outline,
}: Props & (typeof PENCIL_PIECES)[number]) {
  const path = useAnimatedProps(() => {
    const position = locatePencil(lines, pencil.get());
    if (!position) return { d: EMPTY_PATH };
    const { x, y } = project(view.get(), position.tip);
    return { d: `M${x.toFixed(1)} ${y.toFixed(1)}${outline}` };
  });
  return <AnimatedPath animatedProps={path} fill={colour} />;
}
