import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { IconBadge } from '../../components/IconBadge';
import { CardButton } from '../../components/Card';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/theme';
import { useContentSize } from '../../hooks/useContentSize';

type Props = ComponentProps<typeof IconBadge> & { title: string; hint: string; onPress(): void };

export function EntryTile({ title, hint, onPress, ...badge }: Props) {
  const { isNarrow } = useContentSize();
  return (
    <CardButton label={title} onPress={onPress} style={layout.fill}>
      <IconBadge {...badge} />
      <Text variant={isNarrow ? 'caption' : 'label'} style={styles.title}>
        {title}
      </Text>
      <Text variant="small" hint maxFontSizeMultiplier={1.3}>
        {hint}
      </Text>
    </CardButton>
  );
}

const styles = StyleSheet.create({ title: { marginTop: SPACE.s } });
