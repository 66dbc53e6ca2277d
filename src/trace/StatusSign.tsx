import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pin from 'lucide-react-native/icons/pin';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { CRAYONS, RADIUS, SPACE, THEMES } from '../../constants/theme';
import type { Trace } from './useTrace';

const ICONS = {
  following: { icon: Check, colour: THEMES.dark.success },
  searching: { icon: ScanSearch, colour: CRAYONS.yellow },
  off: { icon: Pin, colour: THEMES.dark.hint },
  hidden: { icon: EyeOff, colour: CRAYONS.yellow },
};

/** Says that the guide is hidden, or whether a locked one is following the paper. */
export function StatusSign({ trace: { overlay, isHidden, followStatus } }: { trace: Trace }) {
  const { t } = useTranslation();
  if (!overlay.locked && !isHidden) return null;
  const status = isHidden ? 'hidden' : followStatus;
  return (
    <View role="status" style={styles.sign}>
      <Icon {...ICONS[status]} size={16} />
      <Text variant="caption" style={layout.shrink}>
        {t(`trace.status.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sign: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: SPACE.xs,
    paddingVertical: 6,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.card,
    backgroundColor: THEMES.dark.control,
    pointerEvents: 'none',
  },
});
