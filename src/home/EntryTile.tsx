import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { CardButton } from '../../components/Card';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/theme';
import { useColumn } from '../../hooks/useColumn';

type Props = ComponentProps<typeof Badge> & { title: string; hint: string; onPress(): void };

export function EntryTile({ title, hint, onPress, ...badge }: Props) {
  const { isNarrow } = useColumn();
  return (
    <CardButton label={title} onPress={onPress} style={layout.fill}>
      <Badge {...badge} />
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
