import Mic from 'lucide-react-native/icons/mic';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getAllStrokes } from '../../common/guide';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { PaperCard } from '../../components/PaperCard';
import { Picture } from '../../components/strokes/Picture';
import { Text } from '../../components/Text';
import { CRAYONS, FRAMES, PAPER, RADIUS, SPACE } from '../../constants/theme';
import { useContentSize } from '../../hooks/useContentSize';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import { Moulding } from '../artwork/Moulding';
import { LESSONS, loadLessonGuide } from '../inspiration/lessons';

const EXAMPLE_LESSON = 'ladybird';
const EXAMPLE_STEP = 1;

/** What Linnet does, in three pictures of one lesson: the idea, a step, and the drawing in its frame. */
export function Welcome() {
  const { t } = useTranslation();
  const { bundled } = useServices();
  const language = useLanguage();
  const size = useContentSize().isShort ? 64 : 112;
  const [[guide]] = useState(() =>
    LESSONS.filter(({ id }) => id === EXAMPLE_LESSON).map(lesson =>
      loadLessonGuide(lesson, language, bundled),
    ),
  );
  const { strokes, newStrokeFrom } = guide.steps[EXAMPLE_STEP];
  const square = { width: size, height: size };

  const stages = {
    say: (
      <View style={[layout.centred, square, styles.talk]}>
        <Icon icon={Mic} size={size / 2.5} colour={PAPER.white} />
      </View>
    ),
    draw: (
      <PaperCard style={square}>
        <Picture strokes={strokes} newStrokeFrom={newStrokeFrom} size={size} />
      </PaperCard>
    ),
    hang: (
      <View style={[layout.centred, square, styles.framed]}>
        <Picture strokes={getAllStrokes(guide)} fills={guide.fills} size={size * 0.8} />
        <Moulding tones={FRAMES.frame_gold} size={square} thickness={size * 0.08} isBeaded />
      </View>
    ),
  };

  return (['say', 'draw', 'hang'] as const).map(stage => (
    <Card key={stage} style={[layout.row, { gap: SPACE.l }]}>
      {stages[stage]}
      <Text variant="label" style={layout.fill}>
        {t(`setup.welcome.${stage}`)}
      </Text>
    </Card>
  ));
}

const styles = StyleSheet.create({
  talk: { borderRadius: RADIUS.pill, backgroundColor: CRAYONS.blue },
  framed: { backgroundColor: PAPER.white },
});
