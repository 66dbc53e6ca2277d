import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Card } from './Card';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Menu({ children }: { children: ReactNode }) {
  return <Card style={styles.menu}>{children}</Card>;
}

type RowProps = {
  icon: LucideIcon;
  label: string;
  detail?: string;
  colour?: string;
  onPress(): void;
};

export function MenuRow({ icon, label, detail, colour, onPress }: RowProps) {
  const theme = useTheme();
  return (
    <Touchable
      label={detail ? `${label}, ${detail}` : label}
      onPress={onPress}
      style={[layout.row, styles.row]}
    >
      <Icon icon={icon} colour={colour ?? theme.accentText} />
      <View style={layout.fill}>
        <Text variant="label" colour={colour}>
          {label}
        </Text>
        {detail && (
          <Text variant="small" hint>
            {detail}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} size={18} colour={theme.hint} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  menu: { paddingVertical: SPACE.xs },
  row: { minHeight: TOUCH.least + SPACE.xs, paddingVertical: SPACE.s },
});
