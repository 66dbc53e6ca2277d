import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { SPACE, TOUCH } from '../../constants/theme';
import { useContentSize } from '../../hooks/useContentSize';
import { useTalk } from '../coach/useTalk';
import { NextStepButton, PreviousStepButton } from '../session/StepButtons';
import type { Drawing } from '../session/useDrawing';

export function PaperControls({ drawing }: { drawing: Drawing }) {
  const { t } = useTranslation();
  const { coach, questions } = drawing;
  const { isListening, byHolding } = useTalk(coach, questions.ask);
  const hasLargeText = useWindowDimensions().fontScale > 1;
  const shape = useContentSize().isNarrow || hasLargeText ? 'tile' : 'bar';

  return (
    <View style={layout.column}>
      <View style={[layout.row, styles.buttons]}>
        <PreviousStepButton drawing={drawing} shape={shape} kind="secondary" style={styles.step} />
        <Button
          shape="round"
          kind={isListening ? 'primary' : 'chosen'}
          icon={Mic}
          label={t('session.holdToAsk')}
          {...byHolding}
          style={styles.microphone}
        />
        <NextStepButton
          drawing={drawing}
          shape={shape}
          style={[styles.step, shape === 'bar' && styles.onward]}
        />
      </View>
      <View style={styles.ways}>
        <View style={{ width: TOUCH.least }} />
        <Text variant="caption" hint centred aria-hidden style={layout.fill}>
          {t('session.holdToAsk')}
        </Text>
        <Button
          shape="round"
          kind="quiet"
          icon={KeyboardIcon}
          label={t('session.type')}
          disabled={!coach.isAvailable}
          onPress={() => questions.setIsTyping(true)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACE.s, paddingTop: SPACE.xs },
  step: { flex: 1, paddingHorizontal: SPACE.xs },
  onward: { flexDirection: 'row-reverse' },
  microphone: { width: 72, height: 72 },
  ways: { flexDirection: 'row', alignItems: 'center' },
});
