import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { CRAYONS, PAPER } from '../../constants/theme';
import { useContentSize } from '../../hooks/useContentSize';
import { useTheme } from '../../hooks/useTheme';

const DUCK = {
  body: 'M40 62 C24 52 28 24 50 24 C70 24 74 46 65 59 C78 65 90 62 100 52 C108 82 90 100 62 100 C30 100 24 76 40 62Z',
  beak: 'M31 40 C24 42 18 41 14 40 C15 51 24 54 33 52Z',
  wing: 'M54 74 C56 90 80 90 86 72',
};

/** A photo of a toy duck beside its drawing, and words on what works well. */
export function PhotoHint() {
  const { t } = useTranslation();
  const theme = useTheme();
  const { width } = useContentSize();
  return (
    <View style={[layout.share, layout.centred, layout.stack]}>
      <Svg
        aria-hidden
        width={width}
        height={width / 2}
        viewBox="0 0 300 150"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <G transform="translate(4 20) rotate(-5)">
          <Rect width={120} height={120} rx={14} fill={CRAYONS.blue} />
          <Path d={DUCK.beak} fill={CRAYONS.orange} />
          <Path d={DUCK.body} fill={CRAYONS.yellow} />
          <Path d={DUCK.wing} stroke={CRAYONS.orange} strokeWidth={3} />
          <Circle cx={45} cy={40} r={3} fill={PAPER.ink} />
        </G>
        <Path d="M139 76 H160 M153 68 L161 76 L153 84" stroke={theme.hint} strokeWidth={3} />
        <G transform="translate(177 10) rotate(4)" stroke={PAPER.ink} strokeWidth={2.5}>
          <Rect
            width={120}
            height={120}
            rx={14}
            fill={PAPER.white}
            stroke={theme.border}
            strokeWidth={1}
          />
          <Path d={DUCK.beak} />
          <Path d={DUCK.body} fill={PAPER.white} />
          <Path d={DUCK.wing} />
          <Circle cx={45} cy={40} r={1.5} fill={PAPER.ink} />
        </G>
      </Svg>
      <Text variant="title" role="heading" centred>
        {t('photo.hint')}
      </Text>
      <Text hint centred>
        {t('photo.hintText')}
      </Text>
    </View>
  );
}
