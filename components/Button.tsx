import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SPACE, TOUCH, type Theme } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const getButtonColours = (theme: Theme) => ({
  primary: { fill: theme.accent, edge: theme.accent, ink: theme.onAccent },
  secondary: { fill: theme.card, edge: theme.border, ink: theme.accentText },
  neutral: { fill: theme.control, edge: theme.border, ink: theme.text },
  soft: { fill: theme.accentSoft, edge: theme.accentSoft, ink: theme.accentText },
  chosen: { fill: theme.text, edge: theme.text, ink: theme.page },
  danger: { fill: theme.danger, edge: theme.danger, ink: theme.onAccent },
  quiet: { fill: 'transparent', edge: 'transparent', ink: theme.accentText },
});

const ONE_LINE = { numberOfLines: 1, adjustsFontSizeToFit: true };

export type ButtonProps = Omit<TouchableProps, 'children'> & {
  icon?: LucideIcon;
  kind?: keyof ReturnType<typeof getButtonColours>;
  /** A `tile` has its icon above its label. A `round` button shows only its icon. */
  shape?: 'bar' | 'pill' | 'tile' | 'round';
  isBusy?: boolean;
};

export function Button({
  icon,
  kind = 'primary',
  shape = 'bar',
  isBusy,
  style,
  ...props
}: ButtonProps) {
  const { fill, edge, ink } = getButtonColours(useTheme())[kind];
  return (
    <Touchable
      aria-busy={isBusy}
      {...props}
      style={[styles.button, styles[shape], { backgroundColor: fill, borderColor: edge }, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={ink} />
      ) : (
        icon && <Icon icon={icon} colour={ink} size={shape === 'pill' ? 18 : 22} />
      )}
      {shape !== 'round' && (
        <Text
          variant={shape === 'bar' ? 'label' : 'caption'}
          colour={ink}
          centred
          style={layout.shrink}
          {...(shape === 'tile' && ONE_LINE)}
        >
          {props.label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    borderWidth: 1,
    maxWidth: '100%',
  },
  bar: {
    minHeight: TOUCH.drawing,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
  },
  pill: {
    minHeight: TOUCH.least,
    borderRadius: RADIUS.sheet,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
  },
  tile: {
    flexDirection: 'column',
    gap: 2,
    minHeight: TOUCH.drawing + SPACE.xs,
    minWidth: TOUCH.drawing,
    borderRadius: RADIUS.card,
    padding: 2,
  },
  round: { width: TOUCH.least, height: TOUCH.least, borderRadius: RADIUS.pill },
});
