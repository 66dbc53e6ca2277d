import { usePreventRemove } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scan from 'lucide-react-native/icons/scan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CameraGate } from '../../components/CameraGate';
import { Header } from '../../components/Header';
import { layout } from '../../components/layout';
import { PermissionNotice } from '../../components/PermissionNotice';
import { Body, Footer, Screen } from '../../components/Screen';
import { Viewfinder } from '../../components/Viewfinder';
import { SPACE } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePermission } from '../../hooks/usePermission';
import { useProfile } from '../../hooks/useProfile';
import { useReportError } from '../../hooks/useReportError';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import type { Photo } from '../../services/photo';
import { createGuideRecord } from '../../services/storage/guides';
import { CoachNotice } from '../coach/CoachNotice';
import { PromptBird } from '../coach/PromptBird';
import { requestGuide } from '../coach/requestGuide';
import { useCoach } from '../coach/useCoach';
import { useStartDrawing } from '../session/useStartDrawing';
import { PhotoHint } from './PhotoHint';
import { ShownPhoto } from './ShownPhoto';

/** Takes or picks a photo for a guide. The photo stays until it is replaced, and can always be traced as it is. */
export function PhotoSourceScreen({ navigation }: ScreenProps<'PhotoSource'>) {
  const { t } = useTranslation();
  const { photos } = useServices();
  const { level, language } = useProfile();
  const coach = useCoach();
  const reportError = useReportError();
  const startDrawing = useStartDrawing();
  const isCameraDenied = usePermission('camera') === 'denied';
  const [isAiming, setIsAiming] = useState(false);
  const [photo, setPhoto] = useState<Photo>();
  usePreventRemove(isAiming, () => setIsAiming(false));
  const isLooking = coach.state === 'thinking';

  async function showCoach(shown: Photo | undefined) {
    if (!shown) return;
    setIsAiming(false);
    setPhoto(shown);
    const draft = await coach.request(requestGuide({ photo: shown, level, language }));
    if (draft) navigation.replace('GuidePreview', draft);
  }

  function traceAsItIs() {
    const guide = createGuideRecord(
      { title: t('photo.yours'), steps: [] },
      { source: 'photo', level, language },
    );
    void startDrawing(guide, 'ar', photo);
  }

  const [pick] = useAsyncAction(async () => {
    const picked = await photos
      .pickFromLibrary()
      .catch(error => reportError('picking a photo', 'pickFailed', error));
    if (picked) void showCoach(picked);
  });

  if (isAiming) {
    const cancel = { label: t('common.cancel'), onPress: () => setIsAiming(false) };
    return (
      <CameraGate why={t('photo.whyCamera')} otherWay={<Button kind="secondary" {...cancel} />}>
        <Viewfinder
          title={t('photo.title')}
          hint={t('photo.hint')}
          outline={{ width: 1, height: 1 }}
          aside={cancel}
          onPhoto={showCoach}
        />
      </CameraGate>
    );
  }

  return (
    <Screen>
      <Header title={t('photo.title')}>
        <PromptBird coach={coach} prompt={t('prompts.photo')} />
      </Header>
      <Body>
        <CoachNotice coach={coach} during="idea" />
        {!isLooking && <PermissionNotice name="camera" />}
        {photo ? <ShownPhoto photo={photo} isLooking={isLooking} /> : <PhotoHint />}
      </Body>
      <Footer>
        {isLooking && <Button kind="secondary" label={t('common.cancel')} onPress={coach.stop} />}
        {!isLooking && photo && (
          <View style={styles.pair}>
            <Button
              icon={Scan}
              label={t('photo.traceAsItIs')}
              disabled={isCameraDenied}
              onPress={traceAsItIs}
              style={layout.share}
            />
            {!coach.error?.refusal && (
              <Button
                kind="secondary"
                icon={RefreshCw}
                label={t('common.tryAgain')}
                disabled={!coach.isAvailable}
                onPress={() => showCoach(photo)}
                style={layout.share}
              />
            )}
          </View>
        )}
        {!isLooking && (
          <View style={styles.pair}>
            <Button
              kind={photo ? 'secondary' : 'primary'}
              icon={Camera}
              label={t('photo.take')}
              disabled={isCameraDenied}
              onPress={() => setIsAiming(true)}
              style={layout.share}
            />
            <Button
              kind="secondary"
              icon={Images}
              label={t('photo.choose')}
              onPress={pick}
              style={layout.share}
            />
          </View>
        )}
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', gap: SPACE.s } });
