import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { layout } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { StepProgress } from '../../components/StepProgress';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/theme';
import { useContentSize } from '../../hooks/useContentSize';
import { MinutesPill } from '../minutes/MinutesPill';
import { CueCaption } from '../session/CueCaption';
import { DrawingNotice } from '../session/DrawingNotice';
import { useAutoPlay } from '../session/useCuePlayer';
import type { Drawing } from '../session/useDrawing';
import { PaperControls } from './PaperControls';
import { StepCanvas } from './StepCanvas';

/** The caption keeps at least this height, so that the picture does not resize from cue to cue. */
const CAPTION_HEIGHT = { short: 78, tall: 104 };

export function PaperView({ drawing }: { drawing: Drawing }) {
  const { guide, player, playback } = drawing;
  const { isNarrow, isShort } = useContentSize();
  useAutoPlay(player);

  return (
    <Screen>
      <Header
        title={
          <Text variant={isNarrow ? 'caption' : 'heading'} role="heading">
            {drawing.stepLabel}
          </Text>
        }
      >
        <MinutesPill isBare={isNarrow} />
      </Header>
      <View style={[layout.column, styles.body]}>
        <StepProgress step={playback.stepIndex} steps={guide.steps.length} />
        <StepCanvas drawing={drawing} />
        <DrawingNotice drawing={drawing} />
        <Card style={[styles.caption, { minHeight: CAPTION_HEIGHT[isShort ? 'short' : 'tall'] }]}>
          <CueCaption drawing={drawing} isCompact={isShort} />
        </Card>
      </View>
      <PaperControls drawing={drawing} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACE.s },
  caption: { flexShrink: 1, padding: SPACE.s },
});
