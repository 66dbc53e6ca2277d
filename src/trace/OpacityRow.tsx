import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Slider } from '../../components/Slider';
import { SPACE } from '../../constants/theme';
import { LockTip } from './LockTip';
import type { Trace } from './useTrace';

const OPACITY = { min: 0.1, max: 0.9 };
const OPACITY_STEP = 0.05;

export function OpacityRow({ trace, opacity }: { trace: Trace; opacity: SharedValue<number> }) {
  const { t } = useTranslation();
  const { overlay, store, isHidden, setIsHidden, lesson } = trace;
  return (
    <View style={[layout.row, { gap: SPACE.xs }]}>
      <Button
        isRepeatable
        shape="round"
        kind={isHidden ? 'chosen' : 'quiet'}
        icon={isHidden ? EyeOff : Eye}
        label={t(isHidden ? 'trace.show' : 'trace.hide')}
        onPress={() => setIsHidden(!isHidden)}
      />
      <Slider
        label={t('trace.opacity')}
        range={OPACITY}
        step={OPACITY_STEP}
        initialValue={overlay.opacity}
        onSlide={value => opacity.set(value)}
        onRelease={value => store.setOptions({ opacity: value })}
      />
      {lesson.pointsToLock && <LockTip />}
    </View>
  );
}
