import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import type { Size } from '../../common/geometry';
import { layout } from '../../components/layout';
import { PAPER } from '../../constants/theme';

type Props = { tones: string[]; size: Size; thickness: number; isBeaded: boolean };

/** Four mitred lengths of moulding, lit from the top left, with wood grain or a row of beads. */
export function Moulding({ tones, size: { width, height }, thickness, isBeaded }: Props) {
  const profile = useId();
  const sides = [
    { length: width, transform: 'rotate(0)', shadow: 0 },
    { length: height, transform: `translate(${width} 0) rotate(90)`, shadow: 0.14 },
    { length: width, transform: `translate(${width} ${height}) rotate(180)`, shadow: 0.22 },
    { length: height, transform: `translate(0 ${height}) rotate(270)`, shadow: 0.06 },
  ];
  const getInsetRect = (depth: number) => {
    const inset = thickness * depth;
    return {
      x: inset,
      y: inset,
      width: width - 2 * inset,
      height: height - 2 * inset,
      fill: 'none',
    };
  };

  return (
    <View style={layout.overlay}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={profile} x1="0" y1="0" x2="0" y2="1">
            {tones.map((tone, index) => (
              <Stop key={index} offset={index / (tones.length - 1)} stopColor={tone} />
            ))}
          </LinearGradient>
        </Defs>
        {sides.map(({ length, transform, shadow }) => {
          const mitred = `M0 0 H${length} L${length - thickness} ${thickness} H${thickness} Z`;
          return (
            <G key={transform} transform={transform}>
              <Path d={mitred} fill={`url(#${profile})`} />
              <Path d={mitred} fill={PAPER.ink} fillOpacity={shadow} />
            </G>
          );
        })}
        {isBeaded ? (
          <Rect
            {...getInsetRect(0.6)}
            stroke={tones[1]}
            strokeWidth={thickness * 0.2}
            strokeLinecap="round"
            strokeDasharray={[0.1, thickness * 0.32]}
          />
        ) : (
          [0.3, 0.48, 0.7].map(depth => (
            <Rect
              key={depth}
              {...getInsetRect(depth)}
              stroke={tones[0]}
              strokeOpacity={0.4}
              strokeWidth={thickness * 0.05}
              strokeDasharray={[thickness * 9 * depth, thickness, thickness * 2, thickness * depth]}
            />
          ))
        )}
      </Svg>
    </View>
  );
}
