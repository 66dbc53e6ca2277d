import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { CRAYONS, PAPER, RADIUS } from '../../constants/theme';
import type { ProductId } from '../../services/billing';

/** In points. The pictures are drawn on a square of the same size. */
const SIZE = 64;
const [BLUE_TINT, YELLOW_TINT, GREEN_TINT, PINK_TINT] = PAPER.tints;

const PICTURES: Record<ProductId, { tint: string; drawing: ReactNode }> = {
  weekly: { tint: BLUE_TINT, drawing: <WeekCalendar /> },
  lite: { tint: GREEN_TINT, drawing: <CrayonPot /> },
  pack30: { tint: YELLOW_TINT, drawing: <CrayonWithLine /> },
  pack120: { tint: PINK_TINT, drawing: <CrayonPacket /> },
};

export function ProductPicture({ id }: { id: ProductId }) {
  const { tint, drawing } = PICTURES[id];
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Svg width={SIZE} height={SIZE}>
        <Rect width={SIZE} height={SIZE} rx={RADIUS.inner} fill={tint} />
        <G stroke={PAPER.ink} strokeWidth={1.8} strokeLinecap="round" strokeLinejoin="round">
          {drawing}
        </G>
      </Svg>
    </View>
  );
}

/** An upright crayon with its tip at the origin. */
function Crayon({ colour, transform }: { colour: string; transform: string }) {
  return (
    <G transform={transform}>
      <Path d="M-1 0 H1 L4 8 V34 H-4 V8 Z" fill={colour} />
      <Rect x={-4} y={11} width={8} height={4} fill={PAPER.white} />
    </G>
  );
}

function WeekCalendar() {
  return (
    <>
      <Rect x={10} y={14} width={44} height={39} rx={6} fill={PAPER.white} />
      <Path d="M10 26 V20 Q10 14 16 14 H48 Q54 14 54 20 V26 Z" fill={CRAYONS.pink} />
      <Path d="M22 10 V18 M42 10 V18" strokeWidth={3} />
      <G stroke="none">
        <Circle cx={18.5} cy={35} r={3.2} fill={CRAYONS.blue} />
        <Circle cx={27.5} cy={35} r={3.2} fill={CRAYONS.purple} />
        <Circle cx={36.5} cy={35} r={3.2} fill={CRAYONS.pink} />
        <Circle cx={45.5} cy={35} r={3.2} fill={CRAYONS.orange} />
        <Circle cx={18.5} cy={44} r={3.2} fill={CRAYONS.yellow} />
        <Circle cx={27.5} cy={44} r={3.2} fill={CRAYONS.green} />
        <Circle cx={36.5} cy={44} r={3.2} fill={CRAYONS.blue} />
      </G>
    </>
  );
}

function CrayonPot() {
  return (
    <>
      <Crayon colour={CRAYONS.purple} transform="translate(13 14) rotate(-26)" />
      <Crayon colour={CRAYONS.green} transform="translate(51 14) rotate(26)" />
      <Crayon colour={CRAYONS.pink} transform="translate(22 9) rotate(-12)" />
      <Crayon colour={CRAYONS.yellow} transform="translate(42 9) rotate(12)" />
      <Crayon colour={CRAYONS.orange} transform="translate(32 7)" />
      <Path d="M16 32 H48 L45 53 Q44.5 57 40 57 H24 Q19.5 57 19 53 Z" fill={CRAYONS.blue} />
      <Path d="M23 45 Q26 40 29 45 T35 45 T41 45" stroke={PAPER.white} fill="none" />
    </>
  );
}

function CrayonWithLine() {
  return (
    <>
      <Path
        d="M22 42 C8 46 12 56 24 52 S34 48 38 52 S48 54 53 49"
        stroke={CRAYONS.orange}
        strokeWidth={3}
        fill="none"
      />
      <Crayon colour={CRAYONS.orange} transform="translate(23 41) rotate(-138) scale(1.1)" />
    </>
  );
}

function CrayonPacket() {
  return (
    <>
      <Crayon colour={CRAYONS.blue} transform="translate(20 12)" />
      <Crayon colour={CRAYONS.green} transform="translate(28 8)" />
      <Crayon colour={CRAYONS.orange} transform="translate(36 11)" />
      <Crayon colour={CRAYONS.purple} transform="translate(44 9)" />
      <Path
        d="M13 30 H22 Q32 40 42 30 H51 V53 Q51 56 48 56 H16 Q13 56 13 53 Z"
        fill={CRAYONS.yellow}
      />
      <Path d="M20 48 L26 43 L32 48 L38 43 L44 48" fill="none" />
    </>
  );
}
