import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { layout } from '../../components/layout';
import { CRAYONS } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

const FALL_MS = 2800;
const COLOURS = Object.values(CRAYONS);
const CONFETTI = Array.from({ length: 36 }, (_, index) => ({
  colour: COLOURS[index % COLOURS.length],
  across: Math.random(),
  lead: Math.random(),
  spin: Math.random() * 2 - 1,
}));

/** Confetti, once, for a drawing that has just been hung. */
export function Celebration() {
  const { phone } = useServices();
  const toast = useToast();
  const fallen = useSharedValue(0);
  useEffect(() => {
    phone.hapticTick();
    toast('hung');
    fallen.set(withTiming(1, { duration: FALL_MS, easing: Easing.linear }));
  }, [fallen, phone, toast]);

  return (
    <View style={[layout.veil, { direction: 'ltr', overflow: 'hidden' }]}>
      {CONFETTI.map((scrap, index) => (
        <Scrap key={index} {...scrap} fallen={fallen} />
      ))}
    </View>
  );
}

function Scrap({
  colour,
  across,
  lead,
  spin,
  fallen,
}: (typeof CONFETTI)[number] & { fallen: SharedValue<number> }) {
  const { width, height } = useWindowDimensions();
  const falling = useAnimatedStyle(() => ({
    transform: [
      { translateX: across * width + Math.sin(fallen.get() * 9 + lead * 6) * 18 },
      { translateY: height * (fallen.get() * 1.7 - 0.05 - lead * 0.5) },
      { rotate: `${spin * fallen.get() * 900}deg` },
    ],
  }));
  return <Animated.View style={[styles.scrap, { backgroundColor: colour }, falling]} />;
}

const styles = StyleSheet.create({
  scrap: { position: 'absolute', width: 9, height: 15, borderRadius: 2 },
});
