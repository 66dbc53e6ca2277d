import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../hooks/useTheme';
import { Button } from './Button';
import { FadeInView } from './FadeInView';
import { layout } from './layout';
import { Text } from './Text';

/** A passing line that needs no answer. */
export function Toast({ text, onUndo }: { text: string; onUndo?(): void }) {
  const { t } = useTranslation();
  const theme = useTheme();
  useAnnouncement(text);
  return (
    <FadeInView
      role="alert"
      style={[
        styles.toast,
        { backgroundColor: theme.text, pointerEvents: onUndo ? 'auto' : 'none' },
      ]}
    >
      <Text variant="caption" colour={theme.page} centred style={layout.shrink}>
        {text}
      </Text>
      {onUndo && (
        <Button
          shape="pill"
          kind="secondary"
          icon={Undo2}
          label={t('common.undo')}
          onPress={onUndo}
        />
      )}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'center',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    maxWidth: '100%',
  },
});
