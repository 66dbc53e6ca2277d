import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { layout } from '../../components/layout';
import { Toast } from '../../components/Toast';
import { CRAYONS, PAPER, RADIUS, SPACE } from '../../constants/theme';
import { GESTURE_MS, type Gesture } from './useGestureLesson';

const FINGERTIP_POINTS = 40;
/** The dashed box's side, as a share of the frame's width. */
const BOX_SHARE = 0.4;
const MOVES: Record<Gesture, { slidePoints: number; growth: number; degrees: number }> = {
  drag: { slidePoints: 44, growth: 0, degrees: 0 },
  pinch: { slidePoints: 0, growth: 0.3, degrees: 0 },
  turn: { slidePoints: 0, growth: 0, degrees: 25 },
};

/** Fingertips on the guide, which move a dashed box there and back as the user's own would. */
export function GestureLesson({ gesture, width }: { gesture: Gesture; width: number }) {
  const { t } = useTranslation();
  const { slidePoints, growth, degrees } = MOVES[gesture];
  const side = width * BOX_SHARE;
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: GESTURE_MS / 2 }), 2, true));
  }, [progress]);

  const moved = useAnimatedStyle(() => ({
    transform: [
      { translateX: slidePoints * progress.get() },
      { scale: 1 + growth * progress.get() },
      { rotate: `${degrees * progress.get()}deg` },
    ],
  }));

  return (
    <View style={[layout.overlay, layout.centred]}>
      <Animated.View style={[layout.centred, styles.box, { width: side, height: side }, moved]}>
        {gesture === 'drag' ? (
          <View style={styles.fingertip} />
        ) : (
          <>
            <View style={[styles.fingertip, styles.topRight]} />
            <View style={[styles.fingertip, styles.bottomLeft]} />
          </>
        )}
      </Animated.View>
      <View style={styles.words}>
        <Toast text={t(`trace.gestures.${gesture}`)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: PAPER.ink,
    borderRadius: RADIUS.inner,
  },
  fingertip: {
    width: FINGERTIP_POINTS,
    height: FINGERTIP_POINTS,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: PAPER.white,
    backgroundColor: CRAYONS.orange,
  },
  topRight: { position: 'absolute', top: -FINGERTIP_POINTS / 2, right: -FINGERTIP_POINTS / 2 },
  bottomLeft: { position: 'absolute', bottom: -FINGERTIP_POINTS / 2, left: -FINGERTIP_POINTS / 2 },
  words: { position: 'absolute', top: '75%', left: SPACE.xl, right: SPACE.xl },
});
