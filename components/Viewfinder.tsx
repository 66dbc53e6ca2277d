import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Size } from '../common/geometry';
import { PAPER, RADIUS, SPACE } from '../constants/theme';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useReportError } from '../hooks/useReportError';
import type { CameraControls } from '../services/camera';
import type { Photo } from '../services/photo';
import { Button } from './Button';
import { CameraScreen } from './CameraScreen';
import { fitInside } from './AspectFitBox';
import { Header } from './Header';
import { layout } from './layout';
import { LiveCamera } from './LiveCamera';
import { Footer } from './Screen';
import { Text } from './Text';
import { Touchable } from './Touchable';

const OUTLINE_SHARE = 0.86;
const SHUTTER = 76;

type Props = {
  title: string;
  hint: string;
  /** The shape to line the subject up with. */
  outline: Size;
  /** A second action, beside the shutter. */
  aside: { label: string; onPress(): void };
  /** Shown on the other side of the shutter. */
  leading?: ReactNode;
  onPhoto(photo: Photo): void;
};

/** The size at which an outline of this shape shows in the middle of a frame. */
export const fitOutline = (shape: Size, { width, height }: Size) =>
  fitInside({ width: width * OUTLINE_SHARE, height: height * OUTLINE_SHARE }, shape);

/** A whole screen for taking one photo. */
export function Viewfinder({ title, hint, outline, aside, leading, onPhoto }: Props) {
  const { t } = useTranslation();
  const reportError = useReportError();
  const [controls, setControls] = useState<CameraControls>();
  const [shoot, isShooting] = useAsyncAction(async () =>
    controls
      ?.takePhoto()
      .then(onPhoto, error => reportError('taking a photo', 'photoFailed', error)),
  );

  return (
    <CameraScreen>
      <Header title={title} />
      <LiveCamera onControls={setControls}>
        {frame => (
          <View style={[layout.overlay, layout.centred]}>
            <View style={[styles.outline, fitOutline(outline, frame)]} />
          </View>
        )}
      </LiveCamera>
      <Footer>
        <Text variant="label" centred>
          {hint}
        </Text>
        <View style={layout.row}>
          <View style={[layout.fill, layout.centred]}>{leading}</View>
          <Touchable
            label={t('camera.shutter')}
            disabled={!controls || isShooting}
            onPress={shoot}
            style={styles.shutter}
          >
            <View style={styles.shutterFace} />
          </Touchable>
          <Button shape="pill" kind="quiet" {...aside} style={styles.aside} />
        </View>
      </Footer>
    </CameraScreen>
  );
}

const styles = StyleSheet.create({
  outline: {
    borderWidth: 3,
    borderStyle: 'dashed',
    borderColor: PAPER.white,
    borderRadius: RADIUS.inner,
  },
  aside: { flex: 1, paddingHorizontal: 0, borderWidth: 0 },
  shutter: {
    width: SHUTTER,
    height: SHUTTER,
    padding: SPACE.xs,
    borderWidth: 4,
    borderColor: PAPER.white,
    borderRadius: RADIUS.pill,
  },
  shutterFace: { flex: 1, backgroundColor: PAPER.white, borderRadius: RADIUS.pill },
});
