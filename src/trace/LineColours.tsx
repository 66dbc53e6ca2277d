import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { PAPER, RADIUS, TOUCH, TRACE_LINES } from '../../constants/theme';

const COLOURS = ['blue', 'pink', 'green'] as const;
type LineColour = (typeof COLOURS)[number];

export function LineColours({
  chosen,
  onChoose,
}: {
  chosen: LineColour;
  onChoose(colour: LineColour): void;
}) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={[layout.row, styles.row]}>
      <Text variant="label" style={layout.fill}>
        {t('trace.lineColour')}
      </Text>
      {COLOURS.map(colour => (
        <Touchable
          key={colour}
          role="radio"
          aria-checked={colour === chosen}
          label={`${t('trace.lineColour')}: ${t(`crayons.${colour}`)}`}
          onPress={() => onChoose(colour)}
          style={[layout.centred, styles.target]}
        >
          <View style={[layout.centred, styles.swatch, { backgroundColor: TRACE_LINES[colour] }]}>
            {colour === chosen && <Icon icon={Check} colour={PAPER.white} />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0 },
  target: { width: TOUCH.least, height: TOUCH.least },
  swatch: { width: 38, height: 38, borderRadius: RADIUS.pill },
});
