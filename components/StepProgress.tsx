import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

/** One bar a step. `step` counts from 0. The words beside it speak for it. */
export function StepProgress({ step, steps }: { step: number; steps: number }) {
  const theme = useTheme();
  const reached = theme.isDark ? theme.accentText : theme.accent;
  return (
    <View aria-hidden style={styles.bars}>
      {[...Array(steps).keys()].map(bar => (
        <View
          key={bar}
          style={[styles.bar, { backgroundColor: bar <= step ? reached : theme.track }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', gap: SPACE.xs, paddingVertical: SPACE.xs },
  bar: { flex: 1, height: 6, borderRadius: RADIUS.pill },
});
