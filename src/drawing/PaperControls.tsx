import Gauge from 'lucide-react-native/icons/gauge';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { SPACE, TOUCH } from '../../constants/theme';
import { useContentSize } from '../../hooks/useContentSize';
import { CueListDialog } from '../session/CueListDialog';
import { NextStepButton, PreviousStepButton } from '../session/StepButtons';
import type { Drawing } from '../session/useDrawing';

/** Back, Ask and Next, with the pace and typing beside them. A short screen has them all in one row. */
export function PaperControls({ drawing }: { drawing: Drawing }) {
  const { t } = useTranslation();
  const { isNarrow, isShort } = useContentSize();
  const [isListOpen, setIsListOpen] = useState(false);
  const { coach, questions } = drawing;
  const hasLargeText = useWindowDimensions().fontScale > 1;
  const shape = isNarrow || isShort || hasLargeText ? 'tile' : 'bar';

  const paceButton = (
    <Button
      shape="round"
      kind="quiet"
      icon={Gauge}
      label={t('session.lines')}
      onPress={() => setIsListOpen(true)}
    />
  );
  const typeButton = (
    <Button
      shape="round"
      kind="quiet"
      icon={KeyboardIcon}
      label={t('session.type')}
      disabled={!coach.isAvailable}
      onPress={() => questions.setIsTyping(true)}
    />
  );

  return (
    <View style={[layout.column, isShort && styles.tight]}>
      <View style={[styles.row, styles.buttons, isShort && styles.tightButtons]}>
        <PreviousStepButton drawing={drawing} shape={shape} kind="secondary" style={styles.step} />
        {isShort && paceButton}
        <Button
          shape="round"
          kind={questions.talk.isListening ? 'primary' : 'chosen'}
          icon={Mic}
          label={t('session.holdToAsk')}
          {...questions.talk.byHolding}
          style={isShort ? styles.smallMicrophone : styles.microphone}
        />
        {isShort && typeButton}
        <NextStepButton
          drawing={drawing}
          shape={shape}
          style={[styles.step, shape === 'bar' && styles.iconLast]}
        />
      </View>
      {!isShort && (
        <View style={styles.row}>
          {paceButton}
          <Text variant="caption" hint centred aria-hidden style={layout.fill}>
            {t('session.holdToAsk')}
          </Text>
          {typeButton}
        </View>
      )}
      {isListOpen && <CueListDialog drawing={drawing} onClose={() => setIsListOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  buttons: { gap: SPACE.s, paddingTop: SPACE.s },
  tight: { paddingBottom: SPACE.s },
  tightButtons: { gap: 0 },
  step: { flex: 1, paddingHorizontal: SPACE.xs },
  iconLast: { flexDirection: 'row-reverse' },
  microphone: { width: 72, height: 72 },
  smallMicrophone: { width: TOUCH.drawing, height: TOUCH.drawing },
});
