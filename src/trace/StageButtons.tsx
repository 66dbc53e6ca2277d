import Expand from 'lucide-react-native/icons/expand';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Scan from 'lucide-react-native/icons/scan';
import Undo2 from 'lucide-react-native/icons/undo-2';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { SPACE, TOUCH } from '../../constants/theme';
import { useContentSize } from '../../hooks/useContentSize';
import { MAX_MAGNIFICATION } from './magnifier';
import { getFittedCorners } from './pose';
import type { Trace } from './useTrace';

/** On a short screen the camera leaves room at its side, so there the buttons keep off the paper. */
export function StageButtons({ trace }: { trace: Trace }) {
  const { t } = useTranslation();
  const { isShort } = useContentSize();
  const { overlay, store, camera, canUndo } = trace;
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.buttons, isShort ? styles.atSide : styles.atFoot]}
    >
      {canUndo && (
        <Button
          isRepeatable
          shape="round"
          kind="neutral"
          icon={Undo2}
          label={t('common.undo')}
          onPress={store.undo}
          style={!isShort && styles.apart}
        />
      )}
      <PaperButton trace={trace} />
      {overlay.locked && <MagnifyButton trace={trace} />}
      {camera.hasTorch && (
        <Button
          role="switch"
          aria-checked={camera.torch}
          shape="round"
          kind={camera.torch ? 'chosen' : 'neutral'}
          icon={Flashlight}
          label={t('trace.light')}
          onPress={camera.toggleTorch}
        />
      )}
    </View>
  );
}

/** The one thing that is worth doing with the paper just now, if any. */
function choosePaperAction({ overlay, followStatus }: Trace) {
  if (!overlay.locked) return getFittedCorners(overlay) ? 'fill' : 'fit';
  return followStatus === 'lost' || followStatus === 'off' ? 'lineUp' : undefined;
}

function PaperButton({ trace }: { trace: Trace }) {
  const { t } = useTranslation();
  const { isShort } = useContentSize();
  const action = choosePaperAction(trace);
  if (!action) return null;
  return (
    <Button
      shape={isShort ? 'round' : 'pill'}
      kind="neutral"
      icon={action === 'fill' ? Expand : Scan}
      label={t(`trace.${action}`)}
      disabled={!trace.camera.controls}
      isBusy={trace.paper.isFinding}
      onPress={trace.paper[action]}
      style={layout.shrink}
    />
  );
}

function MagnifyButton({ trace: { magnifier } }: { trace: Trace }) {
  const { t } = useTranslation();
  const { isShort } = useContentSize();
  const { factor } = magnifier;
  const label = t('trace.magnification', { factor });
  return (
    <Button
      isRepeatable
      shape={isShort ? 'tile' : 'pill'}
      kind={factor > 1 ? 'chosen' : 'neutral'}
      icon={factor === MAX_MAGNIFICATION ? ZoomOut : ZoomIn}
      label={label}
      accessibilityLabel={`${t('trace.magnify')}, ${label}`}
      onPress={magnifier.stepUp}
      style={isShort && styles.narrow}
    />
  );
}

const styles = StyleSheet.create({
  buttons: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: SPACE.s,
    pointerEvents: 'box-none',
  },
  atFoot: { flexDirection: 'row', padding: SPACE.m },
  atSide: { padding: SPACE.xs },
  apart: { marginEnd: 'auto' },
  narrow: { minWidth: TOUCH.least, borderRadius: TOUCH.least / 2 },
});
