import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../hooks/useTheme';
import { Button } from './Button';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

export type NoticeAction = { label: string; onPress(): void };

type Props = { icon: LucideIcon; text: string; actions?: NoticeAction[] };

/** Says what is in the way, and offers what can be done about it. */
export function Notice({ icon, text, actions = [] }: Props) {
  const theme = useTheme();
  useAnnouncement(text);
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: theme.notice }]}>
      <View style={layout.row}>
        <Icon icon={icon} />
        <Text variant="small" style={layout.fill}>
          {text}
        </Text>
      </View>
      {actions.length > 0 && (
        <View style={layout.wrap}>
          {actions.map(action => (
            <Button
              key={action.label}
              shape="pill"
              kind="secondary"
              {...action}
              style={styles.action}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACE.s, padding: SPACE.m, borderRadius: RADIUS.card },
  action: { flexGrow: 1 },
});
