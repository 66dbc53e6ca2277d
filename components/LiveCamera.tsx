import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Size } from '../common/geometry';
import type { LensName } from '../common/paper/sheetAspect';
import { SPACE } from '../constants/theme';
import { useIsScreenVisible } from '../hooks/useIsScreenVisible';
import { useServices } from '../hooks/useServices';
import { CAMERA_FRAME, type CameraControls, type CameraViewProps } from '../services/camera';
import { AspectFitBox } from './AspectFitBox';
import { Button } from './Button';
import { layout } from './layout';
import { Text } from './Text';

const START_WITHIN_MS = 5000;
const MAX_TRIES = 2;

type Props = {
  lens?: LensName;
  torch?: boolean;
  wantsFrames?: boolean;
  /** Gets the controls each time that the camera starts, and nothing when it stops. */
  onControls(controls: CameraControls | undefined): void;
  /** Lets the caller enlarge the camera's picture. */
  wrapPicture?(picture: ReactNode, frame: Size): ReactNode;
  /** Drawn over the picture, in a box of exactly its size. */
  children(frame: Size): ReactNode;
};

/** The camera's whole frame. It runs only while its screen is in front, and starts afresh on return. */
export function LiveCamera(props: Props) {
  const isVisible = useIsScreenVisible();
  return (
    <AspectFitBox shape={CAMERA_FRAME}>
      {frame => isVisible && <RetryingCamera {...props} frame={frame} />}
    </AspectFitBox>
  );
}

function RetryingCamera(props: Props & { frame: Size }) {
  const { lens = 'main', torch = false, wantsFrames = false, frame } = props;
  const { t } = useTranslation();
  const { logError } = useServices();
  const [failures, setFailures] = useState(0);

  if (failures >= MAX_TRIES) {
    return (
      <View style={[layout.fill, layout.centred, styles.failed]}>
        <Text centred role="alert">
          {t('camera.didNotStart')}
        </Text>
        <Button
          shape="pill"
          icon={RefreshCw}
          label={t('common.tryAgain')}
          onPress={() => setFailures(0)}
        />
      </View>
    );
  }

  const picture = (
    <CameraRun
      key={`${lens} ${failures}`}
      lens={lens}
      torch={torch}
      // Some cameras cannot give frames and stills together, so a second try goes without frames.
      hasFrames={wantsFrames && failures === 0}
      onControls={props.onControls}
      onError={error => {
        logError('running the camera', error);
        setFailures(failures + 1);
      }}
    />
  );
  return (
    <>
      {props.wrapPicture?.(picture, frame) ?? picture}
      {props.children(frame)}
    </>
  );
}

type RunProps = Omit<CameraViewProps, 'ref' | 'onReady'> & Pick<Props, 'onControls'>;

function CameraRun({ lens, torch, hasFrames, onControls, onError }: RunProps) {
  const { camera } = useServices();
  const controls = useRef<CameraControls>(null);
  const [isReady, setIsReady] = useState(false);
  const giveUp = useEffectEvent(() => onError(new Error('It did not start in time')));

  useEffect(() => {
    if (isReady) {
      onControls(controls.current ?? undefined);
      return () => onControls(undefined);
    }
    const timer = setTimeout(() => giveUp(), START_WITHIN_MS);
    return () => clearTimeout(timer);
  }, [isReady, onControls]);

  return (
    <View style={[layout.overlay, layout.centred]}>
      <camera.View
        ref={controls}
        lens={lens}
        // A torch that is lit before the camera runs goes out again.
        torch={torch && isReady}
        hasFrames={hasFrames}
        onReady={() => setIsReady(true)}
        onError={onError}
      />
      {!isReady && <ActivityIndicator />}
    </View>
  );
}

const styles = StyleSheet.create({ failed: { gap: SPACE.l, padding: SPACE.xl } });
