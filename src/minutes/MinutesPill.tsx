import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { RADIUS, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { useMinutesLeft } from './useMinutesLeft';

/** The balance. It is not a button, so it never leads a child to the store. */
export function MinutesPill({ isBare }: { isBare?: boolean }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const count = useMinutesLeft();
  return (
    <View
      accessible
      role="status"
      aria-label={t('minutes.left', { count })}
      style={[styles.balance, !isBare && [styles.pill, { backgroundColor: theme.control }]]}
    >
      <Icon icon={Clock} size={15} />
      <Text variant="caption">{t('minutes.short', { minutes: count })}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  balance: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  pill: { height: 36, paddingHorizontal: 10, borderRadius: RADIUS.pill },
});
