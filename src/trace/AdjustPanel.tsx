import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import MoveDown from 'lucide-react-native/icons/move-down';
import MoveLeft from 'lucide-react-native/icons/move-left';
import MoveRight from 'lucide-react-native/icons/move-right';
import MoveUp from 'lucide-react-native/icons/move-up';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCcw from 'lucide-react-native/icons/refresh-ccw';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { RADIUS } from '../../constants/theme';
import { ADJUSTMENTS } from './adjustments';
import { FIRST_POSE, getPlane } from './pose';
import type { Trace } from './useTrace';

const NUDGES = [
  { name: 'left', icon: MoveLeft },
  { name: 'up', icon: MoveUp },
  { name: 'down', icon: MoveDown },
  { name: 'right', icon: MoveRight },
  { name: 'smaller', icon: Minus },
  { name: 'bigger', icon: Plus },
  { name: 'turnLeft', icon: RotateCcw },
  { name: 'turnRight', icon: RotateCw },
] as const;
const REPEAT_MS = 60;

type Name = keyof typeof ADJUSTMENTS;

/** Nudge, size, turn and mirror, under a camera that stays in full view. A held button repeats. */
export function AdjustPanel({ trace: { store, setIsAdjusting } }: { trace: Trace }) {
  const { t } = useTranslation();
  const repeatTimer = useRef<ReturnType<typeof setInterval>>(undefined);
  const stopRepeating = () => clearInterval(repeatTimer.current);
  useEffect(() => stopRepeating, []);

  function adjust(name: Name) {
    const { overlay } = store.getState();
    return { placement: ADJUSTMENTS[name](overlay.placement, getPlane(overlay)) };
  }

  function startRepeating(name: Name) {
    stopRepeating();
    store.place(adjust(name));
    repeatTimer.current = setInterval(() => store.continuePlacing(adjust(name)), REPEAT_MS);
  }

  const tile = { shape: 'tile', kind: 'neutral', style: layout.fill } as const;
  return (
    <View style={styles.spaced}>
      <View style={[layout.wrap, styles.spaced, { direction: 'ltr' }]}>
        {NUDGES.map(({ name, icon }) => (
          <Button
            key={name}
            isRepeatable
            shape="round"
            kind="neutral"
            icon={icon}
            label={t(`trace.adjust.${name}`)}
            onPress={() => store.place(adjust(name))}
            onLongPress={() => startRepeating(name)}
            onPressOut={stopRepeating}
            style={styles.nudge}
          />
        ))}
      </View>
      <View style={[layout.columns, styles.spaced]}>
        <Button
          {...tile}
          icon={ArrowLeftRight}
          label={t('trace.mirror')}
          onPress={() => store.place(adjust('mirror'))}
        />
        <Button
          {...tile}
          icon={RefreshCcw}
          label={t('trace.reset')}
          onPress={() => store.place(FIRST_POSE)}
        />
        <Button
          {...tile}
          kind="primary"
          icon={Check}
          label={t('common.done')}
          onPress={() => setIsAdjusting(false)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: 6 },
  nudge: { flexBasis: '21%', flexGrow: 1, borderRadius: RADIUS.card },
});
