import { type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Size } from '../common/geometry';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { layout } from './layout';

type Props = { shape: Size; style?: StyleProp<ViewStyle>; children(size: Size): ReactNode };

export function fitInside(room: Size, shape: Size): Size {
  const scale = Math.min(room.width / shape.width, room.height / shape.height);
  return { width: shape.width * scale, height: shape.height * scale };
}

/** The largest box of a given shape that fits in the room left. It is never mirrored by Arabic. */
export function AspectFitBox({ shape, style, children }: Props) {
  const [room, onLayout] = useLayoutSize();
  const size = room && fitInside(room, shape);
  return (
    <View testID="fitted" style={[layout.fill, layout.centred, style]} onLayout={onLayout}>
      {size && (
        <View style={{ ...size, position: 'absolute', direction: 'ltr' }}>{children(size)}</View>
      )}
    </View>
  );
}
