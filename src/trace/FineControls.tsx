import Minus from 'lucide-react-native/icons/minus';
import MoveDown from 'lucide-react-native/icons/move-down';
import MoveLeft from 'lucide-react-native/icons/move-left';
import MoveRight from 'lucide-react-native/icons/move-right';
import MoveUp from 'lucide-react-native/icons/move-up';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { RADIUS } from '../../constants/theme';
import { ADJUSTMENTS, type Adjustment } from './adjustments';

const ICONS = {
  left: MoveLeft,
  up: MoveUp,
  down: MoveDown,
  right: MoveRight,
  smaller: Minus,
  bigger: Plus,
  turnLeft: RotateCcw,
  turnRight: RotateCw,
};
type Name = keyof typeof ICONS;

const REPEAT_MS = 60;

/** Nudge, size and turn. A held button repeats. */
export function FineControls({ onAdjust }: { onAdjust(adjustment: Adjustment): void }) {
  const { t } = useTranslation();
  const [held, setHeld] = useState<Name>();

  const repeat = useEffectEvent((name: Name) => onAdjust(ADJUSTMENTS[name]));
  useEffect(() => {
    if (!held) return;
    const timer = setInterval(() => repeat(held), REPEAT_MS);
    return () => clearInterval(timer);
  }, [held]);

  return (
    <View style={[layout.wrap, { direction: 'ltr' }]}>
      {(Object.keys(ICONS) as Name[]).map(name => (
        <Button
          key={name}
          shape="round"
          kind="neutral"
          icon={ICONS[name]}
          label={t(`trace.adjust.${name}`)}
          onPress={() => onAdjust(ADJUSTMENTS[name])}
          onLongPress={() => setHeld(name)}
          onPressOut={() => setHeld(undefined)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexBasis: '21%', flexGrow: 1, borderRadius: RADIUS.card },
});
