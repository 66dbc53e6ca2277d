import { usePreventRemove } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CameraGate } from '../../components/CameraGate';
import { Header } from '../../components/Header';
import { PermissionNotice } from '../../components/PermissionNotice';
import { Body, Footer, Screen } from '../../components/Screen';
import { Viewfinder } from '../../components/Viewfinder';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePermission } from '../../hooks/usePermission';
import { useProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/routes';
import type { Photo } from '../../services/photo';
import { CoachNotice } from '../coach/CoachNotice';
import { useCoach } from '../coach/useCoach';
import { requestGuide } from '../guide/requestGuide';
import { PhotoHint } from './PhotoHint';
import { ShownPhoto } from './ShownPhoto';

export function PhotoSourceScreen({ navigation }: ScreenProps<'PhotoSource'>) {
  const { t } = useTranslation();
  const { photos } = useServices();
  const { level, language } = useProfile();
  const coach = useCoach();
  const toast = useToast();
  const isCameraDenied = usePermission('camera') === 'denied';
  const [isAiming, setIsAiming] = useState(false);
  const [shown, setShown] = useState<Photo>();
  usePreventRemove(isAiming, () => setIsAiming(false));
  const isLooking = coach.state === 'thinking';

  function show(photo: Photo | undefined) {
    if (!photo) return;
    setIsAiming(false);
    setShown(photo);
    coach.request(requestGuide({ photo, level, language }), take =>
      navigation.replace('GuidePreview', take),
    );
  }
  const [pick] = useAsyncAction(() =>
    photos.pickFromLibrary().then(show, () => toast('pickFailed')),
  );

  if (isAiming) {
    const cancel = { label: t('common.cancel'), onPress: () => setIsAiming(false) };
    return (
      <CameraGate why={t('photo.whyCamera')} otherWay={<Button kind="secondary" {...cancel} />}>
        <Viewfinder
          title={t('photo.title')}
          hint={t('photo.hint')}
          outline={{ width: 1, height: 1 }}
          aside={cancel}
          onPhoto={show}
        />
      </CameraGate>
    );
  }
  return (
    <Screen>
      <Header title={t('photo.title')} />
      <Body>
        <CoachNotice coach={coach} during="idea" />
        {!isLooking && <PermissionNotice name="camera" />}
        {shown && (isLooking || coach.error) ? (
          <ShownPhoto photo={shown} isLooking={isLooking} />
        ) : (
          <PhotoHint />
        )}
      </Body>
      <Footer>
        {isLooking ? (
          <Button kind="secondary" label={t('common.cancel')} onPress={coach.stop} />
        ) : (
          <>
            <Button
              icon={Camera}
              label={t('photo.take')}
              disabled={isCameraDenied || !coach.isAvailable}
              onPress={() => setIsAiming(true)}
            />
            <Button
              kind="secondary"
              icon={Images}
              label={t('photo.choose')}
              disabled={!coach.isAvailable}
              onPress={pick}
            />
          </>
        )}
      </Footer>
    </Screen>
  );
}
