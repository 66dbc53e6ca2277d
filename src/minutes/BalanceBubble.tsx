import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { Mascot } from '../../components/Mascot';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/theme';
import { useMinutesLeft } from './useMinutesLeft';

const MASCOT_SIZE = 78;

/** The bird says what is left, and what minutes are for. */
export function BalanceBubble() {
  const { t } = useTranslation();
  const count = useMinutesLeft();
  return (
    <View style={layout.row}>
      <Mascot size={MASCOT_SIZE} blinks />
      <Card style={[layout.fill, styles.bubble]}>
        <Text variant="heading">{t('minutes.left', { count })}</Text>
        <Text variant="small" hint>
          {t('store.explanation')}
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { borderBottomStartRadius: SPACE.xs },
});
