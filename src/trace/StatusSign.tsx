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
import { useContentSize } from '../../hooks/useContentSize';
import type { Trace } from './useTrace';

const SIGNS = {
  starting: { words: 'searching', icon: ScanSearch, colour: THEMES.dark.hint },
  following: { words: 'following', icon: Check, colour: THEMES.dark.success },
  lost: { words: 'searching', icon: ScanSearch, colour: CRAYONS.yellow },
  off: { words: 'off', icon: Pin, colour: THEMES.dark.hint },
  hidden: { words: 'hidden', icon: EyeOff, colour: CRAYONS.yellow },
} as const;

/** Says that the guide is hidden, or whether a locked one is following the paper. */
export function StatusSign({ trace }: { trace: Trace }) {
  const { t } = useTranslation();
  const { isShort } = useContentSize();
  const { overlay, magnifier, isHidden, followStatus } = trace;
  if (!overlay.locked && !isHidden) return null;

  const { words, icon, colour } = SIGNS[isHidden ? 'hidden' : followStatus];
  const text = t(`trace.status.${words}`);
  // On a small screen the words would cover magnified lines.
  const isIconOnly = isShort && magnifier.factor > 1 && words === 'following';
  return (
    <View accessible role="status" aria-label={text} style={styles.sign}>
      <Icon icon={icon} colour={colour} size={16} />
      {!isIconOnly && (
        <Text variant="caption" style={layout.shrink}>
          {text}
        </Text>
      )}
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
