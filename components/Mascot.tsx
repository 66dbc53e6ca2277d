import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { CRAYONS, MASCOT, PAPER } from '../constants/theme';

/** Each mood has its own face as well as its own sway, for those who turn motion off. */
const MOODS = {
  idle: { degrees: 0, beatMs: 0, pupil: { cx: 67.5, cy: 41 } },
  listening: { degrees: 9, beatMs: 900, pupil: { cx: 65, cy: 42 } },
  thinking: { degrees: -9, beatMs: 700, pupil: { cx: 68, cy: 38.5 } },
  speaking: { degrees: -5, beatMs: 220, pupil: { cx: 67.5, cy: 41 } },
};

type Props = { size: number; mood?: keyof typeof MOODS };

export function Mascot({ size, mood = 'idle' }: Props) {
  const { degrees, beatMs, pupil } = MOODS[mood];
  const tilt = useSharedValue(0);
  useEffect(() => {
    tilt.set(0);
    if (beatMs > 0) tilt.set(withRepeat(withTiming(degrees, { duration: beatMs }), -1, true));
  }, [beatMs, degrees, tilt]);
  const sway = useAnimatedStyle(() => ({ transform: [{ rotate: `${tilt.get()}deg` }] }));

  return (
    <Animated.View aria-hidden testID={`mascot ${mood}`} style={[{ pointerEvents: 'none' }, sway]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d="M24 62 L3 50 L9 72 Z" fill={MASCOT.wing} />
        <Path
          d="M50 22 C46 12 40 10 36 11 M54 22 C54 12 51 7 47 5"
          stroke={MASCOT.breast}
          strokeWidth={4.5}
          strokeLinecap="round"
          fill="none"
        />
        <Circle cx={50} cy={54} r={34} fill={MASCOT.body} />
        <Path d="M83.4 60 A34 34 0 0 1 48 88 C46 70 62 56 83.4 60Z" fill={MASCOT.breast} />
        <Path d="M22 54 C34 46 50 52 50 62 C46 74 28 72 22 54Z" fill={MASCOT.wing} />
        <Path
          d={
            mood === 'speaking' ? 'M79 37 L99 38 L84 46 L97 55 L82 55 Z' : 'M80 38 L99 46 L82 54 Z'
          }
          fill={MASCOT.beak}
        />
        <Circle cx={66} cy={41} r={mood === 'listening' ? 8.5 : 7} fill={PAPER.white} />
        <Circle {...pupil} r={3.8} fill={PAPER.ink} />
        {mood === 'listening' && (
          <Path
            d="M24 20 Q15 25 13 35 M18 11 Q5 18 3 32"
            stroke={CRAYONS.green}
            strokeWidth={4}
            strokeLinecap="round"
            fill="none"
          />
        )}
        {mood === 'thinking' && (
          <G fill={CRAYONS.purple}>
            <Circle cx={75} cy={21} r={2.5} />
            <Circle cx={82} cy={15} r={3.5} />
            <Circle cx={92} cy={8} r={5} />
          </G>
        )}
      </Svg>
    </Animated.View>
  );
}
