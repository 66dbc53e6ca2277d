import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../hooks/useTheme';
import { Button } from './Button';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

export type NoticeAction = { label: string; onPress(): void };
type Props = { icon: LucideIcon; text: string; actions?: NoticeAction[] };

/** Gives any notice inside it a close button, which calls this. */
export const CloseNoticeContext = createContext<(() => void) | undefined>(undefined);

/** Says what is in the way, and offers what can be done about it. Short of room, its words scroll. */
export function Notice({ icon, text, actions = [] }: Props) {
  const { t } = useTranslation();
  const theme = useTheme();
  const close = useContext(CloseNoticeContext);
  useAnnouncement(text);
  return (
    <View
      role="alert"
      style={[styles.notice, close && styles.closable, { backgroundColor: theme.notice }]}
    >
      <ScrollView contentContainerStyle={layout.row}>
        {!close && <Icon icon={icon} />}
        <Text variant="small" style={layout.fill}>
          {text}
        </Text>
        {close && (
          <Button
            shape="round"
            kind="quiet"
            icon={X}
            label={t('common.close')}
            onPress={close}
            style={styles.close}
          />
        )}
      </ScrollView>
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
  closable: { flexShrink: 1, gap: SPACE.xs, paddingVertical: SPACE.xs },
  close: { marginStart: -SPACE.m },
  action: { flexGrow: 1 },
});
