import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { RADIUS, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/** One of three in a row. Unlike a button's tile, its label may wrap. */
export function ToolTile({ icon, ...props }: TouchableProps & { icon: LucideIcon }) {
  const theme = useTheme();
  return (
    <Touchable
      {...props}
      style={[layout.centred, styles.tile, { backgroundColor: theme.accentSoft }]}
    >
      <Icon icon={icon} colour={theme.accentText} />
      <Text variant="caption" centred>
        {props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: 62,
    gap: 2,
    padding: SPACE.xs,
    borderRadius: RADIUS.card,
  },
});
