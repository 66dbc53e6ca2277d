import Scan from 'lucide-react-native/icons/scan';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { CANVAS, newStrokesOf } from '../../common/guide';
import type { Homography } from '../../common/paper/homography';
import { Button } from '../../components/Button';
import { Fitted } from '../../components/Fitted';
import { layout } from '../../components/layout';
import { Paper } from '../../components/Paper';
import { FinishedLines, SelfDrawingLines } from '../../components/strokes/MovingLines';
import type { Pen } from '../../components/strokes/pens';
import { Touchable } from '../../components/Touchable';
import { PAPER, SPACE } from '../../constants/theme';
import { SourcePhoto } from './SourcePhoto';
import type { Drawing } from './useDrawing';

const SQUARE = { width: 1, height: 1 };

/** The picture so far, with this step's strokes drawing themselves. A tap plays them again. */
export function StepCanvas({ drawing }: { drawing: Drawing }) {
  const { t } = useTranslation();
  return (
    <Paper style={styles.canvas}>
      <Touchable
        label={t('session.showAgain')}
        onPress={drawing.repeat}
        style={StyleSheet.absoluteFill}
      >
        <Fitted shape={SQUARE}>
          {({ width }) => <StepLines drawing={drawing} size={width} />}
        </Fitted>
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
    </Paper>
  );
}

function StepLines({ drawing: { step, showing }, size }: { drawing: Drawing; size: number }) {
  const scale = size / CANVAS;
  const view = useDerivedValue<Homography>(() => [scale, 0, 0, 0, scale, 0, 0, 0, 1]);
  const [earlier, fresh] = useMemo(
    () => [step.strokes.slice(0, step.newStrokeFrom), newStrokesOf(step)],
    [step],
  );
  const widthOf = (pen: Pen) => Math.max(0.9, pen.width * scale);
  return (
    <View style={layout.veil}>
      <Svg key={showing} width={size} height={size}>
        <FinishedLines strokes={earlier} view={view} colour={PAPER.earlierInk} widthOf={widthOf} />
        <SelfDrawingLines strokes={fresh} view={view} colour={PAPER.newInk} widthOf={widthOf} />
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
