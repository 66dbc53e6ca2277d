import Svg, { G, Path, Rect } from 'react-native-svg';
import { PaperCard } from '../../components/PaperCard';
import { CRAYONS, FRAMES, PAPER } from '../../constants/theme';
import { useContentSize } from '../../hooks/useContentSize';

const BOOKS = [
  { x: 38, colour: CRAYONS.purple },
  { x: 46, colour: CRAYONS.orange },
  { x: 36, colour: CRAYONS.green },
  { x: 44, colour: CRAYONS.pink },
  { x: 40, colour: CRAYONS.blue },
];

/** A phone on a stack of books, looking down at a taped sheet. */
export function SetUpPicture() {
  const { isShort } = useContentSize();
  return (
    <PaperCard aria-hidden style={{ backgroundColor: PAPER.tints[0] }}>
      <Svg width="100%" height={isShort ? 130 : 190} viewBox="0 0 320 180">
        <Rect x={-200} y={108} width={720} height={80} fill={FRAMES.frame_wood[1]} />
        <Path d="M160 118 H262 L288 166 H146 Z" fill={PAPER.white} />
        <Path
          d="M152 123 l16 -8 M254 115 l17 8 M140 159 l16 11 M276 170 l16 -11"
          stroke={CRAYONS.yellow}
          strokeWidth={7}
        />
        <Path d="M196 38 L146 166 H288 L262 118 Z" fill={CRAYONS.blue} fillOpacity={0.12} />
        <Path
          d="M214 158 C170 142 190 120 212 135 C230 120 256 142 214 158 Z"
          fill="none"
          stroke={CRAYONS.blue}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {BOOKS.map(({ x, colour }, level) => (
          <G key={colour} transform={`translate(${x} ${124 - level * 22})`}>
            <Rect width={100} height={22} rx={4} fill={colour} />
            <Rect x={12} y={5} width={88} height={12} fill={FRAMES.mat} />
          </G>
        ))}
        <Rect x={188} y={33} width={16} height={7} rx={2} fill={PAPER.earlierInk} />
        <Rect x={62} y={25} width={150} height={11} rx={5} fill={PAPER.ink} />
      </Svg>
    </PaperCard>
  );
}
