import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { type Fill, type Stroke } from '../../common/guide';
import { Picture } from '../../components/strokes/Picture';

const COLOURING_MS = 2400;

type Props = { strokes: Stroke[]; fills: Fill[]; size: number };

/** The finished lines, with their colours sweeping in from the top. */
export function ColouringPicture({ strokes, fills, size }: Props) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: COLOURING_MS })), [progress]);
  const revealed = useAnimatedStyle(() => ({ height: size * progress.get() }));
  return (
    <View>
      <Picture strokes={strokes} size={size} />
      <Animated.View testID="colouring" style={[styles.colours, revealed]}>
        <Picture strokes={strokes} fills={fills} size={size} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ colours: { position: 'absolute', overflow: 'hidden' } });
