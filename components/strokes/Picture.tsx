import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { CANVAS, type Stroke, type Fill } from '../../common/guide';
import { PAPER } from '../../constants/theme';
import { getStrokeStyle } from './strokeStyle';

/** In points. Thinner lines vanish from a thumbnail. */
const THINNEST = { construction: 0.5, line: 0.8, shade: 0.3 };

type Props = {
  strokes: readonly Stroke[];
  fills?: readonly Fill[];
  size: number;
  /** Greys the strokes before this one, and colours the rest as new. */
  newStrokeFrom?: number;
};

/** A still picture of strokes. */
export const Picture = memo(function Picture({ strokes, fills, size, newStrokeFrom }: Props) {
  const getColour = (index: number) => {
    if (newStrokeFrom === undefined) return PAPER.ink;
    return index < newStrokeFrom ? PAPER.earlierInk : PAPER.newInk;
  };

  // Hundreds of hatch lines make a handful of native views when those that look alike are joined.
  const paths = new Map<string, { d: string; style: ReturnType<typeof getStrokeStyle> }>();
  strokes.forEach(({ d, width, role = 'line' }, index) => {
    const key = `${role} ${width} ${getColour(index)}`;
    const style = getStrokeStyle(
      role,
      getColour(index),
      Math.max(width, (THINNEST[role] * CANVAS) / size),
    );
    paths.set(key, { style, d: (paths.get(key)?.d ?? '') + d });
  });

  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Svg width={size} height={size} viewBox={`0 0 ${CANVAS} ${CANVAS}`}>
        {fills?.map(({ d, colour }, index) => (
          <Path key={index} testID="fill" d={d} fill={colour} />
        ))}
        {[...paths].map(([key, { d, style }]) => (
          <Path key={key} d={d} {...style} />
        ))}
      </Svg>
    </View>
  );
});
