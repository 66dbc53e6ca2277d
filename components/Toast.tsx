import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../hooks/useTheme';
import { FadeInView } from './FadeInView';
import { Text } from './Text';

/** A passing line that needs no answer. */
export function Toast({ text }: { text: string }) {
  const theme = useTheme();
  useAnnouncement(text);
  return (
    <FadeInView role="alert" style={[styles.toast, { backgroundColor: theme.text }]}>
      <Text variant="caption" colour={theme.page} centred>
        {text}
      </Text>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'center',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
});
