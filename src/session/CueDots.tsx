import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { Drawing } from './useDrawing';

/** One dot for each of the step's cues. The one at hand is longer. */
export function CueDots({ playback: { step, cueIndex, phase } }: Pick<Drawing, 'playback'>) {
  const theme = useTheme();
  if (!step || step.cues.length < 2) return null;
  return (
    <View aria-hidden style={styles.dots}>
      {step.cues.map((_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === cueIndex && phase === 'cue' && styles.current,
            { backgroundColor: index <= cueIndex ? theme.accentText : theme.track },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: 3, paddingTop: 6, overflow: 'hidden' },
  dot: { flexShrink: 1, width: 7, height: 7, borderRadius: RADIUS.pill },
  current: { flexShrink: 0, width: 20 },
});
