import { useId, type ReactNode } from 'react';
import { type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable as NativeTouchable } from 'react-native-gesture-handler';
import { readMonotonicMs } from '../services/clock';
import { DoubleTapGuard } from './DoubleTapGuard';

const OPACITY = { pressed: 0.7, disabled: 0.4 };
const doubleTaps = new DoubleTapGuard();

type PressEvent = { absoluteX: number; absoluteY: number };

export type TouchableProps = AccessibilityProps & {
  /** What a screen reader calls it. */
  label: string;
  disabled?: boolean;
  /** Every tap counts, however quick. For a button that stays in place, such as a nudge. */
  isRepeatable?: boolean;
  /** False keeps a hold going when the finger slides off. */
  cancelOnLeave?: boolean;
  delayLongPress?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  onPress?(): void;
  onPressIn?(): void;
  onPressOut?(): void;
  onLongPress?(): void;
};

/**
 * The base of all that can be tapped. It is gesture-handler's button, because on Android React
 * Native's own hears nothing while a palm or another finger rests on the glass.
 */
export function Touchable({ label, isRepeatable, onPress, onPressIn, ...props }: TouchableProps) {
  const buttonId = useId();
  const toTap = (event: PressEvent) => ({
    buttonId,
    x: event.absoluteX,
    y: event.absoluteY,
    atMs: readMonotonicMs(),
  });

  function pressIn(event: PressEvent) {
    if (isRepeatable || !doubleTaps.isRepeat(toTap(event))) onPressIn?.();
  }

  function press(event: PressEvent) {
    if (doubleTaps.accept(toTap(event)) || isRepeatable) onPress?.();
  }

  return (
    <NativeTouchable
      accessible
      role="button"
      aria-disabled={props.disabled}
      // Only `View` turns `aria-*` props into native ones, and this button is no `View`.
      accessibilityLabel={label}
      accessibilityState={{
        disabled: props.disabled,
        busy: props['aria-busy'],
        checked: props['aria-checked'],
        selected: props['aria-selected'],
      }}
      defaultOpacity={props.disabled ? OPACITY.disabled : 1}
      activeOpacity={OPACITY.pressed}
      onPressIn={pressIn}
      onPress={press}
      {...props}
    />
  );
}

/** What TalkBack's double tap does on a button that is otherwise held. VoiceOver can hold one. */
export const makeActivateProps = (act: () => void) => ({
  accessibilityActions: [{ name: 'activate' }],
  onAccessibilityAction: act,
});
