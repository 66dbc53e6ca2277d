import Flashlight from 'lucide-react-native/icons/flashlight';
import Scan from 'lucide-react-native/icons/scan';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { SPACE } from '../../constants/theme';
import { useContentSize } from '../../hooks/useContentSize';
import { SourcePhoto } from '../session/SourcePhoto';
import type { Trace } from './useTrace';

/** On a short screen the camera leaves room at its side, so there the buttons keep off the paper. */
export function StageButtons({ trace: { drawing, overlay, camera, paper } }: { trace: Trace }) {
  const { t } = useTranslation();
  const { isShort } = useContentSize();
  const shape = isShort ? 'round' : 'pill';
  // A first fit would move a locked guide. Lining up again only puts it back.
  const canFind = overlay.sheet !== null || !overlay.locked;

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.buttons, isShort ? styles.atSide : styles.atFoot]}
    >
      <SourcePhoto guide={drawing.guide} />
      {canFind && (
        <Button
          shape={shape}
          kind="neutral"
          icon={Scan}
          label={t(overlay.sheet ? 'trace.lineUp' : 'trace.fit')}
          disabled={!camera.controls}
          isBusy={paper.isFinding}
          onPress={paper.find}
          style={styles.fit}
        />
      )}
      {camera.hasTorch && (
        <Button
          role="switch"
          aria-checked={camera.torch}
          shape={shape}
          kind={camera.torch ? 'chosen' : 'neutral'}
          icon={Flashlight}
          label={t('trace.light')}
          onPress={camera.toggleTorch}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: 'flex-end', gap: SPACE.s, padding: SPACE.xs, pointerEvents: 'box-none' },
  atFoot: { flexDirection: 'row', justifyContent: 'center' },
  atSide: { justifyContent: 'flex-end' },
  fit: { flexShrink: 1 },
});
