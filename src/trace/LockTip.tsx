import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FadeInView } from '../../components/FadeInView';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { CRAYONS, PAPER, RADIUS, SPACE } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';

/** A bubble over the row above Lock. The button draws the bubble's pointer. */
export function LockTip() {
  const { t } = useTranslation();
  const text = t('trace.gestures.lock');
  useAnnouncement(text);
  return (
    <FadeInView style={[layout.overlay, layout.centred, styles.tip]}>
      <Text variant="caption" colour={PAPER.ink} centred>
        {text}
      </Text>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  tip: {
    bottom: SPACE.s,
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.inner,
    backgroundColor: CRAYONS.yellow,
  },
});
