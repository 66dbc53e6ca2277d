import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  /** What a screen reader calls it. */
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of all that can be tapped: it has a role and a name, and shows that it is pressed. */
export function Touchable({ label, style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

/** For a button that is held, which a screen reader cannot do: what its double tap does instead. */
export const makeActivateProps = (act: () => void) =>
  Platform.OS === 'ios'
    ? { onAccessibilityTap: act }
    : { accessibilityActions: [{ name: 'activate' }], onAccessibilityAction: act };

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
