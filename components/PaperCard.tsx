import { StyleSheet, type ViewProps } from 'react-native';
import { PAPER } from '../constants/theme';
import { Card } from './Card';
import { layout } from './layout';

/** A white card for a drawing, in light and dark alike. */
export function PaperCard({ style, ...props }: ViewProps) {
  return <Card {...props} style={[layout.centred, styles.paper, style]} />;
}

const styles = StyleSheet.create({
  paper: { backgroundColor: PAPER.white, padding: 0, overflow: 'hidden' },
});
