import Aperture from 'lucide-react-native/icons/aperture';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Crop from 'lucide-react-native/icons/crop';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Focus from 'lucide-react-native/icons/focus';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Dialog } from '../../components/Dialog';
import { Button, type ButtonProps } from '../../components/Button';
import { layout } from '../../components/layout';
import { ADJUSTMENTS, type Adjustment } from './adjustments';
import { FineControls } from './FineControls';
import { LineColours } from './LineColours';
import { FIRST_PLACEMENT } from './placement';
import type { Trace } from './useTrace';

export function ToolsDialog({
  trace: { drawing, overlay, camera, paper, setOpenSheet },
}: {
  trace: Trace;
}) {
  const { t } = useTranslation();
  const { locked, pose } = overlay;
  const isWide = overlay.lens === 'ultraWide';

  const adjust = (adjustment: Adjustment) =>
    overlay.change({ placement: adjustment(pose.get().placement, pose.get().surface) });
  const closeAnd = (act?: () => void) => () => {
    setOpenSheet(undefined);
    act?.();
  };

  return (
    <Dialog title={t('trace.tools')} isClear onClose={closeAnd()}>
      {!locked && <FineControls onAdjust={adjust} />}
      <View style={layout.wrap}>
        {!locked && (
          <>
            <Tool
              icon={Undo2}
              label={t('trace.reset')}
              onPress={() => overlay.change({ sheet: null, placement: FIRST_PLACEMENT })}
            />
            <Tool
              icon={ArrowLeftRight}
              label={t('trace.mirror')}
              onPress={() => adjust(ADJUSTMENTS.mirror)}
            />
          </>
        )}
        {(!locked || overlay.sheet) && (
          <Tool icon={Crop} label={t('trace.corners')} onPress={closeAnd(paper.showHandles)} />
        )}
        {locked && (
          <Tool icon={Focus} label={t('trace.refocus')} onPress={closeAnd(camera.refocus)} />
        )}
        <LineColours
          chosen={overlay.lineColour}
          onChoose={lineColour => overlay.change({ lineColour })}
        />
        <Tool
          icon={CircleQuestionMark}
          label={t('trace.help')}
          onPress={() => setOpenSheet('help')}
        />
        {!locked && camera.hasUltraWide && (
          <Tool
            role="switch"
            aria-checked={isWide}
            kind={isWide ? 'chosen' : 'neutral'}
            icon={Aperture}
            label={t('trace.wideLens')}
            onPress={() => overlay.change({ lens: isWide ? 'main' : 'ultraWide' })}
          />
        )}
        <Tool
          icon={Pencil}
          label={t('trace.paperInstead')}
          onPress={closeAnd(() => drawing.switchTo('paper'))}
        />

        <Tool
          icon={KeyboardIcon}
          label={t('trace.typeQuestion')}
          disabled={!drawing.coach.isAvailable}
          onPress={closeAnd(() => drawing.questions.setIsTyping(true))}
        />
      </View>
    </Dialog>
  );
}

function Tool(props: ButtonProps) {
  return <Button shape="pill" kind="neutral" style={layout.share} {...props} />;
}
