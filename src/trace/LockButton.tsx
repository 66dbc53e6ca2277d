import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { makeActivateProps } from '../../components/Touchable';
import { CRAYONS } from '../../constants/theme';
import type { Trace } from './useTrace';

const UNLOCK_HOLD_MS = 600;
const POINTER_POINTS = 14;

/** Locks with a tap. Unlocking takes a hold, so that a stray touch cannot do it. */
export function LockButton({ trace }: { trace: Trace }) {
  const { t } = useTranslation();
  const { locked } = trace.overlay;
  const { pointsToLock } = trace.lesson;
  const toggle = locked ? trace.unlock : trace.lock;
  return (
    <View style={layout.share}>
      <Button
        shape="tile"
        kind={locked ? 'chosen' : 'neutral'}
        icon={locked ? Lock : LockOpen}
        label={t(locked ? 'trace.unlock' : 'trace.lock')}
        onPress={locked ? () => trace.showHint('holdToUnlock') : trace.lock}
        // Set when unlocked too, or lifting the finger that unlocked would count as a tap.
        onLongPress={toggle}
        delayLongPress={UNLOCK_HOLD_MS}
        {...makeActivateProps(toggle)}
        style={pointsToLock && styles.pointedTo}
      />
      {pointsToLock && <View style={styles.pointer} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pointedTo: { borderWidth: 2, borderColor: CRAYONS.yellow },
  pointer: {
    position: 'absolute',
    top: -POINTER_POINTS - 2,
    alignSelf: 'center',
    width: POINTER_POINTS,
    height: POINTER_POINTS,
    backgroundColor: CRAYONS.yellow,
    transform: [{ rotate: '45deg' }],
    pointerEvents: 'none',
  },
});
