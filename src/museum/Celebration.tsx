import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { layout } from '../../components/layout';
import { Mascot } from '../../components/Mascot';
import { Toast } from '../../components/Toast';
import { CRAYONS } from '../../constants/theme';
import { useTimedValue } from '../../hooks/useTimedValue';
import { useServices } from '../../hooks/useServices';

const FALL_MS = 2800;
/** In heights of the screen. */
const FALL = { distance: 1.7, startAbove: 0.05, spread: 0.5 };
const SWAY = { times: 1.5, points: 18 };
const MOST_SPIN_DEGREES = 900;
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
  const { t } = useTranslation();
  const [isCheering] = useTimedValue(FALL_MS, true);
  const fallen = useSharedValue(0);
  useEffect(() => {
    phone.hapticTick();
    fallen.set(withTiming(1, { duration: FALL_MS, easing: Easing.linear }));
  }, [fallen, phone]);

  if (!isCheering) return null;
  return (
    <View style={[layout.overlay, { direction: 'ltr', overflow: 'hidden' }]}>
      {CONFETTI.map((piece, index) => (
        <ConfettiPiece key={index} {...piece} fallen={fallen} />
      ))}
      <View style={styles.cheer}>
        <Mascot size={96} mood="cheering" />
        <Toast text={t('museum.hung')} />
      </View>
    </View>
  );
}

function ConfettiPiece({
  colour,
  across,
  lead,
  spin,
  fallen,
}: (typeof CONFETTI)[number] & { fallen: SharedValue<number> }) {
  const { width, height } = useWindowDimensions();
  const falling = useAnimatedStyle(() => ({
    transform: [
      {
        translateX:
          across * width + Math.sin(2 * Math.PI * (fallen.get() * SWAY.times + lead)) * SWAY.points,
      },
      {
        translateY: height * (fallen.get() * FALL.distance - FALL.startAbove - lead * FALL.spread),
      },
      { rotate: `${spin * fallen.get() * MOST_SPIN_DEGREES}deg` },
    ],
  }));
  return <Animated.View style={[styles.piece, { backgroundColor: colour }, falling]} />;
}

const styles = StyleSheet.create({
  cheer: { alignItems: 'center', marginTop: 'auto', marginBottom: 64 },
  piece: { position: 'absolute', width: 9, height: 15, borderRadius: 2 },
});
