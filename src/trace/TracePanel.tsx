import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Slider } from '../../components/Slider';
import { SPACE } from '../../constants/theme';
import { CueCaption } from '../session/CueCaption';
import { NextStepButton, PreviousStepButton } from '../session/StepButtons';
import type { Drawing } from '../session/useDrawing';
import { CornerPanel } from './CornerPanel';
import { LockButton } from './LockButton';
import { OPACITY } from './useOverlay';
import type { Trace } from './useTrace';

/** The panel's height never changes, or the camera above it would resize from step to step. */
export function TracePanel({ trace }: { trace: Trace }) {
  const { drawing, paper } = trace;
  return (
    <View style={[layout.column, styles.panel]}>
      {paper.handles ? (
        <CornerPanel corners={paper.handles} paper={paper} />
      ) : (
        <>
          <CueCaption isCompact drawing={drawing} />
          <OpacityRow trace={trace} />
          <View style={styles.buttons}>
            <PreviousStepButton
              drawing={drawing}
              shape="tile"
              kind="neutral"
              style={layout.share}
            />
            <LockButton trace={trace} />
            <AskButton drawing={drawing} />
            <NextStepButton drawing={drawing} shape="tile" style={styles.next} />
          </View>
        </>
      )}
    </View>
  );
}

function OpacityRow({ trace: { overlay, isHidden, setIsHidden } }: { trace: Trace }) {
  const { t } = useTranslation();
  return (
    <View style={[layout.row, { gap: SPACE.xs }]}>
      <Button
        shape="round"
        kind={isHidden ? 'chosen' : 'quiet'}
        icon={isHidden ? EyeOff : Eye}
        label={t(isHidden ? 'trace.show' : 'trace.hide')}
        onPress={() => setIsHidden(!isHidden)}
      />
      <Slider
        label={t('trace.opacity')}
        range={OPACITY}
        step={0.05}
        initialValue={overlay.opacity}
        onSlide={opacity => overlay.liveOpacity.set(opacity)}
        onRelease={opacity => overlay.change({ opacity })}
      />
    </View>
  );
}

/** Tapped to start and tapped to stop, since holding a button shakes the phone. */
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
  panel: { height: 192, paddingTop: SPACE.xs, paddingBottom: SPACE.s },
  buttons: { flexDirection: 'row', gap: 6 },
  next: { flexGrow: 2.5, flexShrink: 1 },
});
