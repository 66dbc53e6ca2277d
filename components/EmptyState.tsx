import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Card } from './Card';
import { Icon } from './Icon';
import { layout } from './layout';
import { Mascot } from './Mascot';
import { Text } from './Text';

type Props = { icon: LucideIcon; title: string; text: string; children?: ReactNode };

/** The mascot, thinking of what is missing, over words that say what to do next. */
export function EmptyState({ icon, title, text, children }: Props) {
  const theme = useTheme();
  return (
    <View style={styles.state}>
      <View style={[styles.picture, { direction: 'ltr' }]}>
        <Mascot size={104} />
        <Card style={[layout.centred, styles.thought]}>
          <Icon icon={icon} size={30} colour={theme.accentText} />
        </Card>
      </View>
      <Text variant="title" role="heading" centred>
        {title}
      </Text>
      <Text hint centred>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: SPACE.m, paddingHorizontal: SPACE.s },
  picture: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'flex-end',
    gap: SPACE.xs,
  },
  thought: {
    width: 64,
    height: 64,
    marginBottom: 56,
    borderRadius: RADIUS.sheet,
    borderBottomLeftRadius: SPACE.xs,
  },
});
