import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dialog } from '../../components/Dialog';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { CRAYONS, PAPER, RADIUS } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { useUpdateProfile } from '../../hooks/useProfile';
import { SetUpPicture } from './SetUpPicture';
import type { Trace } from './useTrace';

const TIPS = ['tape', 'books', 'raise', 'watch'] as const;

export function HelpDialog({ trace }: { trace: Trace }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const updateProfile = useUpdateProfile();

  function close() {
    void updateProfile({ hasSeenTraceHelp: true });
    trace.setDialog(undefined);
    // This dialog covered the safety hint when the screen opened.
    trace.showHint('safety');
  }

  return (
    <Dialog
      title={t('trace.setUp.title')}
      onClose={close}
      actions={<Button label={t('trace.setUp.ready')} onPress={close} />}
    >
      <SetUpPicture />
      {TIPS.map((tip, index) => (
        <View key={tip} style={layout.row}>
          <View style={[layout.centred, styles.number]}>
            <Text variant="caption" colour={PAPER.white}>
              {(index + 1).toLocaleString(language)}
            </Text>
          </View>
          <Text style={layout.fill}>{t(`trace.setUp.${tip}`)}</Text>
        </View>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  number: { width: 26, height: 26, borderRadius: RADIUS.pill, backgroundColor: CRAYONS.blue },
});
