import { Circle, G, Path } from 'react-native-svg';
import { CRAYONS, MASCOT, PAPER } from '../constants/theme';
import type { Mood } from './Mascot';

const PUPILS: Partial<Record<Mood, { cx: number; cy: number }>> = {
  listening: { cx: 65, cy: 42 },
  thinking: { cx: 68, cy: 38.5 },
};
const WING = {
  folded: 'M22 54 C34 46 50 52 50 62 C46 74 28 72 22 54Z',
  raised: 'M10 26 C30 26 50 44 47 60 C30 66 12 48 10 26Z',
};
const LINE = { strokeLinecap: 'round', fill: 'none' } as const;

/** The bird's shapes, on a canvas of 100 by 100. */
export function MascotArt({ mood }: { mood: Mood }) {
  const isBeakOpen = mood === 'speaking' || mood === 'cheering';
  return (
    <>
      <Path d="M24 62 L3 50 L9 72 Z" fill={MASCOT.wing} />
      <Path
        d="M50 22 C46 12 40 10 36 11 M54 22 C54 12 51 7 47 5"
        stroke={MASCOT.breast}
        strokeWidth={4.5}
        {...LINE}
      />
      <Circle cx={50} cy={54} r={34} fill={MASCOT.body} />
      <Path d="M83.4 60 A34 34 0 0 1 48 88 C46 70 62 56 83.4 60Z" fill={MASCOT.breast} />
      <Path d={mood === 'cheering' ? WING.raised : WING.folded} fill={MASCOT.wing} />
      {isBeakOpen ? (
        <Path d="M79 37 L99 38 L84 46 L97 55 L82 55 Z" fill={MASCOT.beak} />
      ) : (
        <ClosedBeak />
      )}
      <Circle cx={66} cy={41} r={mood === 'listening' ? 8.5 : 7} fill={PAPER.white} />
      <Circle cx={67.5} cy={41} {...PUPILS[mood]} r={3.8} fill={PAPER.ink} />
      {mood === 'listening' && (
        <Path
          d="M24 20 Q15 25 13 35 M18 11 Q5 18 3 32"
          stroke={CRAYONS.green}
          strokeWidth={4}
          {...LINE}
        />
      )}
      {mood === 'thinking' && (
        <G fill={CRAYONS.purple}>
          <Circle cx={75} cy={21} r={2.5} />
          <Circle cx={82} cy={15} r={3.5} />
          <Circle cx={92} cy={8} r={5} />
        </G>
      )}
    </>
  );
}

export function ClosedBeak() {
  return <Path d="M80 38 L99 46 L82 54 Z" fill={MASCOT.beak} />;
}

export function ClosedEye() {
  return (
    <>
      <Circle cx={66} cy={41} r={9} fill={MASCOT.body} />
      <Path d="M60 41 Q66 46 72 41" stroke={MASCOT.wing} strokeWidth={2.5} {...LINE} />
    </>
  );
}
