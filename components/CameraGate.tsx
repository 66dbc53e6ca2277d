import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../hooks/usePermission';
import { useServices } from '../hooks/useServices';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Header } from './Header';
import { Body, Footer, Screen } from './Screen';

type Props = {
  /** What the camera is needed for here. */
  why: string;
  /** A way on for someone who has no camera. */
  otherWay: ReactNode;
  children: ReactNode;
};

/** Shows its children once the camera may be used, and until then explains why not. */
export function CameraGate({ why, otherWay, children }: Props) {
  const { t } = useTranslation();
  const { camera, permissions } = useServices();
  const status = usePermission('camera');
  const isAbsent = camera.useLenses()?.length === 0;

  // The screen asks once as it opens. After a dismissed prompt, only the button asks again.
  useEffect(() => {
    if (permissions.getStatus('camera') === 'unasked') void permissions.request('camera');
  }, [permissions]);

  if (status === 'granted' && !isAbsent) return children;
  return (
    <Screen>
      <Header />
      <Body>
        <EmptyState
          icon={CameraOff}
          title={t(isAbsent ? 'camera.absent' : 'camera.off')}
          text={why}
        />
      </Body>
      <Footer>
        {status === 'unasked' ? (
          <Button
            icon={Camera}
            label={t('camera.allow')}
            onPress={() => permissions.request('camera')}
          />
        ) : (
          <Button
            icon={Settings}
            label={t('common.openSettings')}
            onPress={permissions.openSystemSettings}
          />
        )}
        {otherWay}
      </Footer>
    </Screen>
  );
}
