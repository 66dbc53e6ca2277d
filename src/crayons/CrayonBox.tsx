import Eraser from 'lucide-react-native/icons/eraser';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FadeInView } from '../../components/FadeInView';
import { Touchable } from '../../components/Touchable';
import {
  CRAYONS,
  FRAMES,
  PAPER,
  RADIUS,
  SPACE,
  TOUCH,
  type CrayonName,
} from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

type Props = { chosen: CrayonName; onChoose(crayon: CrayonName): void; onClear(): void };

export function CrayonBox({ chosen, onChoose, onClear }: Props) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <FadeInView style={[styles.tray, { marginBottom: bottom + SPACE.s }]}>
      <Button
        shape="pill"
        kind="chosen"
        icon={Eraser}
        label={t('crayons.clear')}
        onPress={onClear}
      />
      <Card role="radiogroup" style={[styles.box, { backgroundColor: theme.control }]}>
        {(Object.keys(CRAYONS) as CrayonName[]).map(name => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={name === chosen}
            label={t(`crayons.${name}`)}
            onPress={() => onChoose(name)}
          >
            <Crayon colour={CRAYONS[name]} isRaised={name === chosen} />
          </Touchable>
        ))}
      </Card>
    </FadeInView>
  );
}

function Crayon({ colour, isRaised }: { colour: string; isRaised: boolean }) {
  return (
    <View style={styles.crayon}>
      <Svg width={TOUCH.least} height={84} viewBox="0 0 48 84">
        <G transform={`translate(10 ${isRaised ? 6 : 26})`}>
          <Path
            d="M11 2 Q14 -1 17 2 L24 22 H26 Q28 22 28 25 V90 H0 V25 Q0 22 2 22 H4 Z"
            fill={colour}
          />
          <Rect y={29} width={28} height={61} fill={PAPER.white} fillOpacity={0.3} />
          <Path
            d="M0 37 q3.5 -4 7 0 t7 0 t7 0 t7 0"
            fill="none"
            stroke={PAPER.ink}
            strokeOpacity={0.6}
            strokeWidth={3}
          />
          <Ellipse cx={14} cy={63} rx={7} ry={16} fill={PAPER.ink} fillOpacity={0.55} />
          <Path
            d="M17 2 L24 22 H26 Q28 22 28 25 V90 H22 V24 Z"
            fill={PAPER.ink}
            fillOpacity={0.12}
          />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { alignSelf: 'center', alignItems: 'flex-end', gap: SPACE.s, pointerEvents: 'box-none' },
  box: {
    flexDirection: 'row',
    padding: 0,
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
    boxShadow: FRAMES.shadow,
  },
  crayon: { pointerEvents: 'none' },
});
