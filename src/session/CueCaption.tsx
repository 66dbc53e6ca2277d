import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Language } from '../../common/languages';
import { layout } from '../../components/layout';
import { Mascot } from '../../components/Mascot';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACE, TOUCH } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useContentSize } from '../../hooks/useContentSize';
import { CueDots } from './CueDots';
import { CueListDialog } from './CueListDialog';
import { PauseButton } from './PauseButton';
import type { Drawing } from './useDrawing';

type Props = {
  drawing: Drawing;
  /** Leaves out the line above the words, and the dots. */ isCompact?: boolean;
};
type Caption = { text: string; above?: string; language?: Language };

/** Past this many characters, the words are set smaller so that they fit without scrolling. */
const LONG_TEXT = { wide: 62, narrow: 40 };

/** What the coach is saying, between the bird, which says it again, and the pause button. */
export function CueCaption({ drawing, isCompact }: Props) {
  const { t } = useTranslation();
  const { isNarrow } = useContentSize();
  const [isListOpen, setIsListOpen] = useState(false);
  const { coach, playback, questions, actions } = drawing;
  const { text, above, language } = useCaption(drawing);
  const isLong = text.length > LONG_TEXT[isNarrow ? 'narrow' : 'wide'];
  useAnnouncement(coach.isAvailable ? undefined : text);

  return (
    <View style={styles.row}>
      <Touchable
        label={t('coach.sayAgain')}
        onPress={actions.repeat}
        style={[layout.centred, styles.mascot]}
      >
        <Mascot size={isCompact || isNarrow ? 40 : 48} mood={coach.state} />
      </Touchable>
      <ScrollView
        key={text}
        persistentScrollbar
        style={styles.scroll}
        contentContainerStyle={styles.words}
      >
        <Touchable
          label={text}
          accessibilityHint={t('session.lines')}
          onPress={() => setIsListOpen(true)}
        >
          {above && !isCompact && !isLong && (
            <Text variant="small" hint numberOfLines={1} language={language}>
              {above}
            </Text>
          )}
          <Text variant={isLong ? 'caption' : 'label'} language={language}>
            {text}
          </Text>
          {!isCompact && !questions.answer && <CueDots playback={playback} />}
        </Touchable>
      </ScrollView>
      <PauseButton drawing={drawing} />
      {isListOpen && <CueListDialog drawing={drawing} onClose={() => setIsListOpen(false)} />}
    </View>
  );
}

function useCaption({ guide, coach, playback, questions: { answer } }: Drawing): Caption {
  const { t } = useTranslation();
  const { step, cue, phase } = playback;
  const { language } = guide;
  if (coach.state === 'listening' || coach.state === 'thinking')
    return { text: t(`coach.${coach.state}`) };
  if (answer) return { text: answer.reply, above: t('common.quoted', { words: answer.question }) };
  if (playback.isGuideDone) return { text: playback.closingText };
  if (!step || !cue) return { text: guide.title, language };
  if (phase === 'cue') return { text: cue.text, above: step.introduction, language };
  return { text: step.introduction ?? cue.text, language };
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  mascot: { width: TOUCH.least, height: TOUCH.least },
  scroll: { alignSelf: 'stretch' },
  words: { flexGrow: 1, justifyContent: 'center' },
});
