import { StyleSheet } from 'react-native';
import type { Step } from '../../common/guide';
import { PaperCard } from '../../components/PaperCard';
import { HorizontalScrollRow } from '../../components/HorizontalScrollRow';
import { Picture } from '../../components/strokes/Picture';
import { Text } from '../../components/Text';
import { PAPER, RADIUS } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';

export function StepThumbnails({ steps }: { steps: Step[] }) {
  const language = useLanguage();
  return (
    <HorizontalScrollRow>
      {steps.map(({ instruction, strokes, newStrokeFrom }, index) => (
        <PaperCard key={index} accessible role="img" aria-label={instruction} style={styles.step}>
          <Picture strokes={strokes} newStrokeFrom={newStrokeFrom} size={62} />
          <Text variant="caption" colour={PAPER.earlierInk} style={styles.number}>
            {(index + 1).toLocaleString(language)}
          </Text>
        </PaperCard>
      ))}
    </HorizontalScrollRow>
  );
}

const styles = StyleSheet.create({
  step: { width: 78, height: 80, paddingTop: 8, borderRadius: RADIUS.inner },
  number: { position: 'absolute', top: 1, right: 6 },
});
