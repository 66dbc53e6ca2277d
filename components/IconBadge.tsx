import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { CRAYONS, RADIUS, type CrayonName, TOUCH } from '../constants/theme';
import { Icon } from './Icon';
import { layout } from './layout';

const TINT_ALPHA = '24';

/** An icon on a square of its own colour's tint. */
export function IconBadge({ icon, crayon }: { icon: LucideIcon; crayon: CrayonName }) {
  return (
    <View style={[layout.centred, styles.badge, { backgroundColor: CRAYONS[crayon] + TINT_ALPHA }]}>
      <Icon icon={icon} colour={CRAYONS[crayon]} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: TOUCH.drawing, height: TOUCH.drawing, borderRadius: RADIUS.pill },
});
