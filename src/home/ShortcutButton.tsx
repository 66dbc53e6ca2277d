import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { IconBadge } from '../../components/IconBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACE } from '../../constants/theme';

type Props = ComponentProps<typeof IconBadge> & {
  label: string;
  disabled?: boolean;
  onPress(): void;
};

/** A tinted icon over its label, for the ways of giving an idea other than Talk. */
export function ShortcutButton({ icon, crayon, ...button }: Props) {
  return (
    <Touchable {...button} style={styles.button}>
      <IconBadge icon={icon} crayon={crayon} />
      <Text variant="caption" centred>
        {button.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, alignItems: 'center', gap: SPACE.xs } });
