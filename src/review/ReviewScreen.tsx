import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CameraGate } from '../../components/CameraGate';
import { Viewfinder } from '../../components/Viewfinder';
import type { ScreenProps } from '../../navigation/routes';
import type { Photo } from '../../services/photo';
import { useSession } from '../session/useSession';
import { ArtworkEditor } from './ArtworkEditor';

const SHEET_OF_PAPER = { width: 210, height: 297 };

/** The session stays unfinished until its drawing is hung, so a killed app offers it again. */
export function ReviewScreen({ navigation, route }: ScreenProps<'Review'>) {
  const { t } = useTranslation();
  const { session, guide, change } = useSession(route.params.sessionId);
  const [photo, setPhoto] = useState<Photo>();

  function finishWithoutPhoto() {
    change({ state: 'finished' });
    navigation.popTo('Home');
  }

  if (photo)
    return (
      <ArtworkEditor
        session={session}
        guide={guide}
        photo={photo}
        onRetake={() => setPhoto(undefined)}
      />
    );
  return (
    <CameraGate
      why={t('review.whyCamera')}
      otherWay={
        <Button kind="secondary" label={t('review.withoutPhoto')} onPress={finishWithoutPhoto} />
      }
    >
      <Viewfinder
        title={t('review.title')}
        hint={t('review.hint')}
        outline={SHEET_OF_PAPER}
        aside={{ label: t('review.skip'), onPress: finishWithoutPhoto }}
        onPhoto={setPhoto}
      />
    </CameraGate>
  );
}
