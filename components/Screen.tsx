import { useId, type ReactNode, type RefAttributes } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { SPACE } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { layout } from './layout';

const GRADIENT_HEIGHT = 440;

type Props = {
  children?: ReactNode;
  /** A flat colour in place of the gradient. */
  background?: string;
  /** Makes room for the keyboard. A screen under a dialog's field should hold still. */
  hasField?: boolean;
};

/** A screen's frame, clear of the status bar and the home bar. */
export function Screen({ children, background, hasField = false }: Props) {
  const theme = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      style={[layout.fill, { backgroundColor: background ?? theme.page, paddingBottom: bottom }]}
    >
      {!background && <BackgroundGradient />}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={hasField}
        style={[layout.fill, { paddingTop: top }]}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** The part of a screen that scrolls. */
export function Body({
  contentContainerStyle,
  ...props
}: ScrollViewProps & RefAttributes<ScrollView>) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[layout.column, styles.body, contentContainerStyle]}
    />
  );
}

/** A screen's main actions, which stay under the thumb. */
export function Footer({ children }: { children: ReactNode }) {
  return <View style={[layout.column, styles.footer]}>{children}</View>;
}

function BackgroundGradient() {
  const { accent } = useTheme();
  const id = useId();
  return (
    <View style={layout.overlay}>
      <Svg width="100%" height={GRADIENT_HEIGHT}>
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={accent} stopOpacity={0.13} />
            <Stop offset="1" stopColor={accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: SPACE.m, paddingTop: SPACE.xs, paddingBottom: SPACE.m },
  footer: { gap: SPACE.s, paddingTop: SPACE.s, paddingBottom: SPACE.m },
});
