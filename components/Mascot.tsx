import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { layout } from './layout';
import { ClosedBeak, ClosedEye, MascotArt } from './MascotArt';

/** Each mood has its own face as well as its own movement, for those who turn motion off. */
const MOODS = {
  idle: { tiltDegrees: 0, hop: 0, beatMs: 0 },
  listening: { tiltDegrees: 9, hop: 0, beatMs: 900 },
  thinking: { tiltDegrees: -9, hop: 0, beatMs: 700 },
  speaking: { tiltDegrees: -4, hop: 0, beatMs: 190 },
  cheering: { tiltDegrees: -10, hop: 0.14, beatMs: 280 },
};
const BLINK = { everyMs: 3800, lidMs: 90 };

export type Mood = keyof typeof MOODS;
type Props = { size: number; mood?: Mood; blinks?: boolean };

export function Mascot({ size, mood = 'idle', blinks = false }: Props) {
  const { tiltDegrees, hop, beatMs } = MOODS[mood];
  const beat = useSharedValue(0);
  const lid = useSharedValue(0);

  useEffect(() => {
    beat.set(0);
    if (beatMs > 0) beat.set(withRepeat(withTiming(1, { duration: beatMs }), -1, true));
  }, [beatMs, beat]);

  useEffect(() => {
    const moveLid = (to: number) => withTiming(to, { duration: BLINK.lidMs });
    lid.set(
      blinks ? withRepeat(withDelay(BLINK.everyMs, withSequence(moveLid(1), moveLid(0))), -1) : 0,
    );
  }, [blinks, lid]);

  const body = useAnimatedStyle(() => ({
    transform: [
      { translateY: -hop * size * beat.get() },
      { rotate: `${tiltDegrees * beat.get()}deg` },
    ],
  }));
  const closedBeak = useAnimatedStyle(() => ({ opacity: Math.round(beat.get()) }));
  const closedEye = useAnimatedStyle(() => ({ opacity: Math.round(lid.get()) }));
  const canvas = { width: size, height: size, viewBox: '0 0 100 100' };

  // The beak and the lid are layers that come and go, since Android redraws an animated `Svg` whole.
  return (
    <Animated.View aria-hidden testID={`mascot ${mood}`} style={[{ pointerEvents: 'none' }, body]}>
      <Svg {...canvas}>
        <MascotArt mood={mood} />
      </Svg>
      {mood === 'speaking' && (
        <Animated.View style={[layout.overlay, closedBeak]}>
          <Svg {...canvas}>
            <ClosedBeak />
          </Svg>
        </Animated.View>
      )}
      {blinks && (
        <Animated.View style={[layout.overlay, closedEye]}>
          <Svg {...canvas}>
            <ClosedEye />
          </Svg>
        </Animated.View>
      )}
    </Animated.View>
  );
}
