import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Size } from '../common/geometry';
import { layout } from './layout';

type Props = { shape: Size; style?: StyleProp<ViewStyle>; children(size: Size): ReactNode };

export function fitInside(room: Size, shape: Size): Size {
  const scale = Math.min(room.width / shape.width, room.height / shape.height);
  return { width: shape.width * scale, height: shape.height * scale };
}

/** The largest box of a given shape that fits in the room left. It is never mirrored by Arabic. */
export function AspectFitBox({ shape, style, children }: Props) {
  const [room, setRoom] = useState<Size>();
  const size = room && fitInside(room, shape);
  return (
    <View
      testID="fitted"
      style={[layout.fill, layout.centred, style]}
      // A screen under another one can measure as nothing.
      onLayout={({ nativeEvent }) => nativeEvent.layout.height > 0 && setRoom(nativeEvent.layout)}
    >
      {size && (
        <View style={{ ...size, position: 'absolute', direction: 'ltr' }}>{children(size)}</View>
      )}
    </View>
  );
}
