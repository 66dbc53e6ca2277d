import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { PAPER, RADIUS, TOUCH, TRACE_LINES } from '../../constants/theme';

type LineColour = keyof typeof TRACE_LINES;

export function LineColours({
  chosen,
  onChoose,
}: {
  chosen: LineColour;
  onChoose(colour: LineColour): void;
}) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={layout.wrap}>
      {(Object.keys(TRACE_LINES) as LineColour[]).map(colour => (
        <Touchable
          key={colour}
          role="radio"
          aria-checked={colour === chosen}
          label={`${t('trace.lineColour')}: ${t(`crayons.${colour}`)}`}
          onPress={() => onChoose(colour)}
          style={[layout.centred, styles.swatch, { backgroundColor: TRACE_LINES[colour] }]}
        >
          {colour === chosen && <Icon icon={Check} colour={PAPER.white} />}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { width: TOUCH.least, height: TOUCH.least, borderRadius: RADIUS.pill },
});
