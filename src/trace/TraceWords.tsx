import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '../../components/layout';
import { Mascot } from '../../components/Mascot';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACE, TOUCH } from '../../constants/theme';
import { useContentSize } from '../../hooks/useContentSize';
import { useCoachWords } from '../session/useCoachWords';
import type { Drawing } from '../session/useDrawing';

/** The step's instruction, or the coach's latest answer until a tap on the mascot replays the step. */
export function TraceWords({ drawing }: { drawing: Drawing }) {
  const { t } = useTranslation();
  const { guide, step, coach, showing } = drawing;
  const words = useCoachWords(drawing);
  const variant = useContentSize().isNarrow ? 'small' : 'body';
  return (
    <View style={[layout.fill, styles.row]}>
      <Touchable
        label={t('session.showAgain')}
        onPress={drawing.repeat}
        style={[layout.centred, styles.mascot]}
      >
        <Mascot size={38} mood={coach.state} />
      </Touchable>
      <ScrollView
        key={`${showing} ${words?.text}`}
        persistentScrollbar
        contentContainerStyle={styles.words}
      >
        {words?.question && (
          <Text variant="small" hint>
            {t('common.quoted', { words: words.question })}
          </Text>
        )}

        <Text variant={variant} language={words ? undefined : guide.language}>
          {words?.text ?? step.instruction}
        </Text>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.xs },
  mascot: { width: TOUCH.least },
  words: { flexGrow: 1, justifyContent: 'center' },
});
