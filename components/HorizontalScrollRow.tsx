import {
  ScrollView,
  StyleSheet,
  type ScrollViewProps,
  type FlatListProps,
  FlatList,
} from 'react-native';
import { SPACE } from '../constants/theme';

/** A row that runs out to the screen's edges, and scrolls when it is longer. */
export function HorizontalScrollRow(props: ScrollViewProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
      {...props}
    />
  );
}

/** The same for a long row, of which only the items near the screen are mounted. */
export function HorizontalList<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      maxToRenderPerBatch={4}
      windowSize={3}
      style={styles.scroller}
      contentContainerStyle={styles.row}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.l },
  row: { flexGrow: 1, gap: SPACE.s, paddingHorizontal: SPACE.l },
});
