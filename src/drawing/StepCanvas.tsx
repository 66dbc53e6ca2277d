import Scan from 'lucide-react-native/icons/scan';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getAllStrokes } from '../../common/guide';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { PaperCard } from '../../components/PaperCard';
import { SPACE } from '../../constants/theme';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { SourcePhoto } from '../session/SourcePhoto';
import type { Drawing } from '../session/useDrawing';
import { ColouringPicture } from './ColouringPicture';
import { OverviewMap } from './OverviewMap';
import { WHOLE_PAGE, chooseViewport } from './viewport';
import { ZoomedStep } from './ZoomedStep';

/** The card with the picture so far, the finished picture in one corner and the way into AR in the other. */
export function StepCanvas({ drawing }: { drawing: Drawing }) {
  const { t } = useTranslation();
  const [size, onLayout] = useLayoutSize();
  const { guide, playback, questions } = drawing;
  const { step, cueIndex, phase } = playback;
  const isCloseUp = phase === 'cue' && !questions.answer?.parts;
  const viewport = useMemo(
    () => (step && isCloseUp ? chooseViewport(step, cueIndex) : WHOLE_PAGE),
    [step, cueIndex, isCloseUp],
  );
  const fills = playback.isGuideDone && !questions.answer ? guide.fills : undefined;

  return (
    <PaperCard testID="fitted" onLayout={onLayout} style={styles.canvas}>
      {size && (
        <View
          accessible
          role="img"
          aria-label={guide.title}
          style={[layout.overlay, layout.centred]}
        >
          {fills ? (
            <ColouringPicture
              strokes={getAllStrokes(guide)}
              fills={fills}
              size={Math.min(size.width, size.height)}
            />
          ) : (
            <ZoomedStep drawing={drawing} viewport={viewport} size={size} />
          )}
        </View>
      )}
      {!fills && (
        <View style={[StyleSheet.absoluteFill, styles.corners]}>
          <View style={styles.pictures}>
            <OverviewMap guide={guide} viewport={viewport === WHOLE_PAGE ? undefined : viewport} />
            <SourcePhoto guide={guide} />
          </View>
          <Button
            shape="pill"
            kind="neutral"
            icon={Scan}
            label={t('guide.arTrace')}
            onPress={() => drawing.switchTo('ar')}
            style={styles.trace}
          />
        </View>
      )}
    </PaperCard>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, minHeight: 170 },
  corners: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACE.s,
    padding: SPACE.s,
    pointerEvents: 'box-none',
  },
  pictures: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.s },
  trace: { flexShrink: 1, paddingHorizontal: SPACE.m },
});
