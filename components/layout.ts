import { StyleSheet } from 'react-native';
import { SPACE, WIDEST_COLUMN } from '../constants/theme';

/** The few arrangements that most screens are made of. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  /** Shares a row's room by the length of its words. */
  share: { flexGrow: 1, flexShrink: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  /** Side by side, all as tall as the tallest. */
  columns: { flexDirection: 'row', gap: SPACE.m },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  stack: { gap: SPACE.m },
  column: {
    width: '100%',
    maxWidth: WIDEST_COLUMN,
    alignSelf: 'center',
    paddingHorizontal: SPACE.l,
  },
  /** Covers its parent and lets touches through. */
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
