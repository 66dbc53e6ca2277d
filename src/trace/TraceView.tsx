import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CameraGate } from '../../components/CameraGate';
import { CameraScreen } from '../../components/CameraScreen';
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
  useAutoPlay(drawing.player, trace.openSheet !== 'help');
  return (
    <CameraScreen>
      <TraceHeader trace={trace} />
      <Stage trace={trace} />
      <TracePanel trace={trace} />
      {trace.openSheet === 'tools' && <ToolsDialog trace={trace} />}
      {trace.openSheet === 'help' && <HelpDialog trace={trace} />}
    </CameraScreen>
  );
}
