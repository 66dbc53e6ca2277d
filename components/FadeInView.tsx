import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { ENTRANCE_MS, SPACE } from '../constants/theme';

/** Fades and rises into place. Like every animation here, it is skipped under reduced motion. */
export function FadeInView({ style, ...props }: ViewProps) {
  const shown = useSharedValue(0);
  useEffect(
    () => shown.set(withTiming(1, { duration: ENTRANCE_MS, easing: Easing.out(Easing.cubic) })),
    [shown],
  );
  const rising = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * SPACE.xl }],
  }));
  return <Animated.View {...props} style={[style, rising]} />;
}
