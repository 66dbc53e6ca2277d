import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { scalePoint, type Size } from '../../common/geometry';
import type { Quad } from '../../common/paper/quad';
import { toPath } from '../../common/path';
import { layout } from '../../components/layout';
import { CRAYONS, PAPER } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { locateHandle } from './handles';
import { canBeSheet } from './pose';

const HANDLE_RADIUS = 20;

export function SheetOutline({
  corners,
  frame,
  hasHandles,
}: {
  corners: Quad;
  frame: Size;
  hasHandles?: boolean;
}) {
  const theme = useTheme();
  const colour = canBeSheet(corners) ? CRAYONS.green : theme.danger;
  const points = corners.map(corner => scalePoint(corner, frame.width));
  const handles = corners.map(corner => scalePoint(locateHandle(corner), frame.width));
  return (
    <View style={layout.overlay}>
      <Svg {...frame}>
        <Path
          testID="sheet outline"
          d={`${toPath(points)}Z`}
          fill="none"
          stroke={colour}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        {hasHandles &&
          handles.map(({ x, y }, corner) => (
            <Circle
              key={corner}
              cx={x}
              cy={y}
              r={HANDLE_RADIUS}
              fill={colour}
              fillOpacity={0.35}
              stroke={PAPER.white}
              strokeWidth={3}
            />
          ))}
      </Svg>
    </View>
  );
}
