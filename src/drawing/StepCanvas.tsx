import Scan from 'lucide-react-native/icons/scan';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { CANVAS, getNewStrokes } from '../../common/guide';
import type { Homography } from '../../common/paper/homography';
import { Button } from '../../components/Button';
import { AspectFitBox } from '../../components/AspectFitBox';
import { layout } from '../../components/layout';
import { PaperCard } from '../../components/PaperCard';
import { FinishedLines, SelfDrawingLines } from '../../components/strokes/MovingLines';
import type { StrokeGroup } from '../../components/strokes/strokeGroups';
import { Touchable } from '../../components/Touchable';
import { PAPER, SPACE } from '../../constants/theme';
import { SourcePhoto } from '../session/SourcePhoto';
import type { Drawing } from '../session/useDrawing';

const SQUARE = { width: 1, height: 1 };

/** The picture so far, with this step's strokes drawing themselves. A tap plays them again. */
export function StepCanvas({ drawing }: { drawing: Drawing }) {
  const { t } = useTranslation();
  return (
    <PaperCard style={styles.canvas}>
      <Touchable
        label={t('session.showAgain')}
        onPress={drawing.repeat}
        style={StyleSheet.absoluteFill}
      >
        <AspectFitBox shape={SQUARE}>
          {({ width }) => <StepLines drawing={drawing} size={width} />}
        </AspectFitBox>
      </Touchable>
      <View style={[StyleSheet.absoluteFill, styles.corners]}>
        <Button
          shape="round"
          kind="neutral"
          icon={Scan}
          label={t('guide.arTrace')}
          onPress={() => drawing.switchTo('ar')}
        />
        <SourcePhoto guide={drawing.guide} />
      </View>
    </PaperCard>
  );
}

function StepLines({ drawing: { step, showing }, size }: { drawing: Drawing; size: number }) {
  const scale = size / CANVAS;
  const view = useDerivedValue<Homography>(() => [scale, 0, 0, 0, scale, 0, 0, 0, 1]);
  const [earlier, fresh] = useMemo(
    () => [step.strokes.slice(0, step.newStrokeFrom), getNewStrokes(step)],
    [step],
  );
  const getWidth = (pen: StrokeGroup) => Math.max(0.9, pen.width * scale);
  return (
    <View style={layout.overlay}>
      <Svg key={showing} width={size} height={size}>
        <FinishedLines
          strokes={earlier}
          view={view}
          colour={PAPER.earlierInk}
          getWidth={getWidth}
        />
        <SelfDrawingLines strokes={fresh} view={view} colour={PAPER.newInk} getWidth={getWidth} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flexGrow: 1, minHeight: 180 },
  corners: {
    flexDirection: 'row-reverse',
    justifyContent: 'space-between',
    padding: SPACE.s,
    pointerEvents: 'box-none',
  },
});
