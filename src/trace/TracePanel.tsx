import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { SPACE } from '../../constants/theme';
import { CueCaption } from '../session/CueCaption';
import { NextStepButton, PreviousStepButton } from '../session/StepButtons';
import type { Drawing } from '../session/useDrawing';
import { AdjustPanel } from './AdjustPanel';
import { CornerPanel } from './CornerPanel';
import { LockButton } from './LockButton';
import { OpacityRow } from './OpacityRow';
import { useCaptionHeight } from './useCaptionHeight';
import type { Trace } from './useTrace';

/** The slider, the buttons and the padding. */
const CONTROLS_HEIGHT = 120;

type Props = { trace: Trace; opacity: SharedValue<number> };

/** Its height is the same for the whole guide, or the camera above it would resize as words change. */
export function TracePanel(props: Props) {
  const minHeight = CONTROLS_HEIGHT + useCaptionHeight(props.trace.drawing);
  return (
    <View style={[layout.column, styles.panel, { minHeight }]}>
      <PanelContent {...props} />
    </View>
  );
}

function PanelContent({ trace, opacity }: Props) {
  const { drawing, hasSteps, corners } = trace;
  if (corners.handles) return <CornerPanel trace={trace} handles={corners.handles} />;
  if (trace.isAdjusting) return <AdjustPanel trace={trace} />;

  return (
    <>
      {hasSteps && <CueCaption isCompact drawing={drawing} />}
      <OpacityRow trace={trace} opacity={opacity} />
      <View style={styles.buttons}>
        {hasSteps && (
          <PreviousStepButton drawing={drawing} shape="tile" kind="neutral" style={layout.share} />
        )}
        <LockButton trace={trace} />
        {hasSteps && <AskButton drawing={drawing} />}
        <NextStepButton drawing={drawing} shape="tile" style={styles.next} />
      </View>
    </>
  );
}

/** One tap, since holding a button shakes the phone. It stops by itself when the speaker does. */
function AskButton({ drawing }: { drawing: Drawing }) {
  const { t } = useTranslation();
  const { isListening, byTapping } = drawing.questions.talk;
  return (
    <Button
      shape="tile"
      kind={isListening ? 'danger' : 'neutral'}
      icon={isListening ? Square : Mic}
      label={t(isListening ? 'trace.stop' : 'trace.ask')}
      {...byTapping}
      style={layout.share}
    />
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, justifyContent: 'flex-end', paddingTop: SPACE.xs, paddingBottom: SPACE.s },
  buttons: { flexDirection: 'row', gap: 6 },
  next: { flexGrow: 2.5, flexShrink: 1 },
});
