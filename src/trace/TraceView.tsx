import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { CameraGate } from '../../components/CameraGate';
import { CameraScreen } from '../../components/CameraScreen';
import { CueListDialog } from '../session/CueListDialog';
import { useAutoPlay } from '../session/useCuePlayer';
import type { Drawing } from '../session/useDrawing';
import { HelpDialog } from './HelpDialog';
import { Stage } from './Stage';
import { ToolsDialog } from './ToolsDialog';
import { TraceHeader } from './TraceHeader';
import { TracePanel } from './TracePanel';
import { useTrace } from './useTrace';

export function TraceView({ drawing }: { drawing: Drawing }) {
  const { t } = useTranslation();
  const onPaper = (
    <Button
      kind="secondary"
      icon={Pencil}
      label={t('trace.paperInstead')}
      onPress={() => drawing.switchTo('paper')}
    />
  );
  return (
    <CameraGate why={t('trace.whyCamera')} otherWay={onPaper}>
      <Tracing drawing={drawing} />
    </CameraGate>
  );
}

function Tracing({ drawing }: { drawing: Drawing }) {
  const trace = useTrace(drawing);
  useAutoPlay(drawing.player, trace.dialog !== 'help');
  // The slider writes here as it moves, so that the guide fades without a render.
  const opacity = useSharedValue(trace.overlay.opacity);
  return (
    <CameraScreen>
      <TraceHeader trace={trace} />
      <Stage trace={trace} opacity={opacity} />
      <TracePanel trace={trace} opacity={opacity} />
      {trace.dialog === 'tools' && <ToolsDialog trace={trace} />}
      {trace.dialog === 'help' && <HelpDialog trace={trace} />}
      {trace.dialog === 'cues' && (
        <CueListDialog drawing={drawing} onClose={() => trace.setDialog(undefined)} />
      )}
    </CameraScreen>
  );
}
