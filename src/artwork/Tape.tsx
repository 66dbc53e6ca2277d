import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { FRAMES } from '../../constants/theme';

const TORN_STRIP =
  'M2 0 H58 L60 3 L57 7 L60 10 L57 14 L59 17 L58 20 H1 L3 16 L0 13 L3 9 L0 6 L2 3 Z';

/** A torn strip of tape across a top corner. */
export function Tape({ corner, length }: { corner: 'left' | 'right'; length: number }) {
  const rotate = corner === 'left' ? '-38deg' : '35deg';
  return (
    <View
      style={{
        position: 'absolute',
        top: -length * 0.04,
        [corner]: -length * 0.3,
        transform: [{ rotate }],
      }}
    >
      <Svg width={length} height={length / 3} viewBox="0 0 60 20">
        <Path d={TORN_STRIP} fill={FRAMES.tape} />
      </Svg>
    </View>
  );
}
