import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { layout } from '../../components/layout';
import type { Zoom } from './magnifier';
import { FRAME_CENTRE } from './placement';

type Props = { zoom: SharedValue<Zoom>; width: number; children: ReactNode };

/** Enlarges the preview and not the lens's view, so that the frames still show the whole sheet. */
export function MagnifiedPicture({ zoom, width, children }: Props) {
  const enlarged = useAnimatedStyle(() => {
    const { x, y, factor } = zoom.get();
    return {
      transform: [
        { translateX: (FRAME_CENTRE.x - x) * factor * width },
        { translateY: (FRAME_CENTRE.y - y) * factor * width },
        { scale: factor },
      ],
    };
  });
  return (
    <View style={[layout.overlay, { overflow: 'hidden' }]}>
      <Animated.View style={[layout.overlay, enlarged]}>{children}</Animated.View>
    </View>
  );
}
