import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Size } from '../common/geometry';
import { SPACE } from '../constants/theme';
import { useIsScreenVisible } from '../hooks/useIsScreenVisible';
import { useServices } from '../hooks/useServices';
import { CAMERA_FRAME, type CameraControls, type LensName } from '../services/camera';
import { Button } from './Button';
import { AspectFitBox } from './AspectFitBox';
import { layout } from './layout';
import { Text } from './Text';

const START_WITHIN_MS = 5000;
const TRIES = 2;

type Props = {
  lens?: LensName;
  torch?: boolean;
  /** Gets the controls each time that the camera starts, and nothing when it stops. */
  onControls(controls: CameraControls | undefined): void;
  /** Drawn over the picture, in a box of exactly its size. */
  children(frame: Size): ReactNode;
};

/** The camera's whole frame. It runs only while its screen is in front, and starts afresh on return. */
export function LiveCamera({ lens = 'main', torch = false, onControls, children }: Props) {
  const { t } = useTranslation();
  const isInFront = useIsScreenVisible();
  const [failures, setFailures] = useState(0);
  useEffect(() => setFailures(0), [isInFront, lens]);

  if (failures >= TRIES) {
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
  return (
    <AspectFitBox shape={CAMERA_FRAME}>
      {frame => (
        <>
          {isInFront && (
            <CameraRun
              key={`${lens} ${failures}`}
              lens={lens}
              torch={torch}
              onControls={onControls}
              onFailure={() => setFailures(failures + 1)}
            />
          )}
          {children(frame)}
        </>
      )}
    </AspectFitBox>
  );
}

type RunProps = Required<Omit<Props, 'children'>> & { onFailure(): void };

function CameraRun({ lens, torch, onControls, onFailure }: RunProps) {
  const { camera } = useServices();
  const controls = useRef<CameraControls>(null);
  const [isReady, setIsReady] = useState(false);
  const giveUp = useEffectEvent(onFailure);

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
        onReady={() => setIsReady(true)}
        onError={onFailure}
      />
      {!isReady && <ActivityIndicator />}
    </View>
  );
}

const styles = StyleSheet.create({ failed: { gap: SPACE.l, padding: SPACE.xl } });
