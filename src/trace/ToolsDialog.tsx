import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Crop from 'lucide-react-native/icons/crop';
import Expand from 'lucide-react-native/icons/expand';
import Focus from 'lucide-react-native/icons/focus';
import Gauge from 'lucide-react-native/icons/gauge';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Move from 'lucide-react-native/icons/move';
import Pencil from 'lucide-react-native/icons/pencil';
import Scan from 'lucide-react-native/icons/scan';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Dialog } from '../../components/Dialog';
import { layout } from '../../components/layout';
import { SwitchRow } from '../../components/SwitchRow';
import { LineColours } from './LineColours';
import { ToolTile } from './ToolTile';
import type { Trace } from './useTrace';

/** It offers only what can be done just now, so that it all fits a small phone without scrolling. */
export function ToolsDialog({ trace }: { trace: Trace }) {
  const { t } = useTranslation();
  const { hasSteps, overlay, store, camera, paper, setDialog } = trace;
  return (
    <Dialog title={t('trace.tools')} onClose={() => setDialog(undefined)}>
      <ToolTiles trace={trace} />
      <View>
        {overlay.locked && (
          <SwitchRow
            label={t('trace.follow')}
            isOn={overlay.followsPaper}
            onChange={followsPaper => store.setOptions({ followsPaper })}
          />
        )}
        {!overlay.locked && camera.hasUltraWide && (
          <SwitchRow
            label={t('trace.wideLens')}
            isOn={overlay.lens === 'ultraWide'}
            onChange={isWide => paper.changeLens(isWide ? 'ultraWide' : 'main')}
          />
        )}
        {hasSteps && (
          <>
            <SwitchRow
              label={t('trace.showDrawn')}
              isOn={overlay.showsDrawnLines}
              onChange={showsDrawnLines => store.setOptions({ showsDrawnLines })}
            />
            <LineColours
              chosen={overlay.lineColour}
              onChoose={lineColour => store.setOptions({ lineColour })}
            />
          </>
        )}
      </View>
    </Dialog>
  );
}

function ToolTiles({ trace }: { trace: Trace }) {
  const { t } = useTranslation();
  const { drawing, overlay, camera, paper, corners, setDialog } = trace;
  const whileLocked = [
    { icon: Scan, label: t('trace.lineUp'), act: paper.lineUp },
    { icon: Focus, label: t('trace.refocus'), act: camera.holdFocus },
  ];
  const whilePlacing = [
    { icon: Move, label: t('trace.fineTune'), act: () => trace.setIsAdjusting(true) },
    { icon: Scan, label: t('trace.fit'), act: paper.fit },
    { icon: Expand, label: t('trace.fill'), act: paper.fill },
  ];
  const withSteps = [
    { icon: Gauge, label: t('session.lines'), act: () => setDialog('cues') },
    {
      icon: KeyboardIcon,
      label: t('trace.typeQuestion'),
      disabled: !drawing.coach.isAvailable,
      act: () => drawing.questions.setIsTyping(true),
    },
    { icon: Pencil, label: t('trace.paperInstead'), act: () => drawing.switchTo('paper') },
  ];
  const tools = [
    ...(overlay.locked ? whileLocked : whilePlacing),
    { icon: Crop, label: t('trace.corners'), act: corners.start },
    { icon: CircleQuestionMark, label: t('trace.help'), act: () => setDialog('help') },
    ...(trace.hasSteps ? withSteps : []),
  ];

  return (
    <View style={layout.wrap}>
      {tools.map(({ act, ...tool }) => (
        <ToolTile
          key={tool.label}
          {...tool}
          onPress={() => {
            setDialog(undefined);
            void act();
          }}
        />
      ))}
    </View>
  );
}
