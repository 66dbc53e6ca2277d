import { Image, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { CANVAS } from '../../common/guide';
import { homographyBetween, multiply, type Homography } from '../../common/paper/homography';
import { mapQuad, rectangle, type Quad } from '../../common/paper/quad';
import { decomposeHomography, PERSPECTIVE } from './nestedTransforms';

/** The photo is laid out in a square of this many points, before it is transformed. */
const SIDE = 1000;
const ABOUT_CENTRE = mapQuad(rectangle(SIDE, SIDE), ({ x, y }) => ({
  x: x - SIDE / 2,
  y: y - SIDE / 2,
}));

type Props = {
  uri: string;
  /** Where the photo lies on the guide's canvas. Without them it is centred there, whole. */
  corners?: Quad;
  view: DerivedValue<Homography>;
};

/** A photo in the guide's own placement and perspective. */
export function PhotoOverlay({ uri, corners, view }: Props) {
  const toCanvas = homographyBetween(ABOUT_CENTRE, corners ?? rectangle(CANVAS, CANVAS));
  const parts = useDerivedValue(() => decomposeHomography(multiply(view.get(), toCanvas)));

  const outer = useAnimatedStyle(() => ({
    transform: [
      { translateX: parts.get().shift.x - SIDE / 2 },
      { translateY: parts.get().shift.y - SIDE / 2 },
      { rotate: `${parts.get().outerTurn}rad` },
    ],
  }));
  const stretched = useAnimatedStyle(() => ({
    transform: [{ scaleX: parts.get().stretch.x }, { scaleY: parts.get().stretch.y }],
  }));
  const middle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${parts.get().middleTurn}rad` }],
  }));
  const tilted = useAnimatedStyle(() => ({
    transform: [{ perspective: PERSPECTIVE }, { rotateX: `${parts.get().tilt}rad` }],
  }));
  const inner = useAnimatedStyle(() => ({
    transform: [{ rotate: `${parts.get().innerTurn}rad` }],
  }));

  return (
    <Animated.View style={[styles.square, outer]}>
      <Animated.View style={[styles.square, stretched]}>
        <Animated.View style={[styles.square, middle]}>
          <Animated.View style={[styles.square, tilted]}>
            <Animated.View style={[styles.square, inner]}>
              <Image
                testID="traced photo"
                source={{ uri }}
                resizeMode={corners ? 'stretch' : 'contain'}
                style={styles.square}
              />
            </Animated.View>
          </Animated.View>
        </Animated.View>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  square: { position: 'absolute', top: 0, left: 0, width: SIDE, height: SIDE },
});
