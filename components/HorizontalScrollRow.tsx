import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { SPACE } from '../constants/theme';

/** A row that runs out to the screen's edges, and scrolls when it is longer. */
export function HorizontalScrollRow(props: ScrollViewProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.row}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.l },
  row: { flexGrow: 1, gap: SPACE.s, paddingHorizontal: SPACE.l },
});
