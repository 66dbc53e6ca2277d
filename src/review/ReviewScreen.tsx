import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CameraGate } from '../../components/CameraGate';
import { Viewfinder } from '../../components/Viewfinder';
import { useStorage } from '../../hooks/useDbQuery';
import type { ScreenProps } from '../../navigation/routes';
import { readGuide } from '../../services/storage/guides';
import { readSession } from '../../services/storage/sessions';
import { PAPER_SHAPE } from '../artwork/useRequestReview';
import { PromptBird } from '../coach/PromptBird';
import { useCoach } from '../coach/useCoach';
import { useEndSession } from '../session/useEndSession';
import { ArtworkEditor } from './ArtworkEditor';
import { useReview } from './useReview';

/** The session stays unfinished until its drawing is hung, so a killed app offers it again. */
export function ReviewScreen({
  navigation,
  route: {
    params: { sessionId },
  },
}: ScreenProps<'Review'>) {
  const { t } = useTranslation();
  const { db } = useStorage();
  const endSession = useEndSession();
  const [session] = useState(() => (sessionId ? readSession(db, sessionId) : undefined));
  const [guide] = useState(() => session && readGuide(db, session.guideId));
  const coach = useCoach(sessionId);
  const review = useReview(coach, guide);

  if (review.photo)
    return (
      <ArtworkEditor
        photo={review.photo}
        review={review}
        coach={coach}
        session={session}
        guide={guide}
      />
    );

  function leaveWithoutPhoto() {
    if (!session) return navigation.goBack();
    void endSession(session.id, 'finished');
    navigation.popTo('Home');
  }

  return (
    <CameraGate
      why={t('review.whyCamera')}
      otherWay={
        session && (
          <Button kind="secondary" label={t('review.withoutPhoto')} onPress={leaveWithoutPhoto} />
        )
      }
    >
      <Viewfinder
        title={t('review.title')}
        hint={t('review.hint')}
        outline={PAPER_SHAPE}
        leading={<PromptBird coach={coach} prompt={t('prompts.capture')} />}
        aside={{ label: t(session ? 'review.skip' : 'common.cancel'), onPress: leaveWithoutPhoto }}
        onPhoto={review.showCoach}
      />
    </CameraGate>
  );
}
