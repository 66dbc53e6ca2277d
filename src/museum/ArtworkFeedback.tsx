import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useReportError } from '../../hooks/useReportError';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { type Artwork, addReview } from '../../services/storage/artworks';
import type { GuideRecord } from '../../services/storage/guides';
import { useRequestReview } from '../artwork/useRequestReview';
import { CoachBubble } from '../coach/CoachBubble';
import { CoachNotice } from '../coach/CoachNotice';
import { useCoach } from '../coach/useCoach';

type Props = { artwork: Artwork; guide?: GuideRecord };

/** What the coach said of an artwork, to hear again. If it never saw this one, the way to show it. */
export function ArtworkFeedback({ artwork, guide }: Props) {
  const { t } = useTranslation();
  const { files } = useServices();
  const save = useSave();
  const reportError = useReportError();
  const coach = useCoach();
  const requestReview = useRequestReview(coach, guide);
  const [noDrawingText, setNoDrawingText] = useState<string>();
  const language = artwork.feedbackLanguage ?? undefined;

  const [askCoach, isAsking] = useAsyncAction(async () => {
    const base64 = await files
      .read(artwork.imagePath, 'base64')
      .catch(error => reportError('reading an artwork', 'pickFailed', error));
    if (!base64) return;
    const verdict = await requestReview({ base64, width: artwork.width, height: artwork.height });
    if (!verdict) return;
    const { review, feedback } = verdict;
    if (review) await save(db => addReview(db, files, artwork.id, review));
    else setNoDrawingText(feedback);
    void coach.say(feedback);
  });

  if (artwork.feedback) {
    const replay = () => coach.say(artwork.feedback, { language });
    return (
      <CoachBubble
        mood={coach.state}
        text={artwork.feedback}
        language={language}
        onReplay={coach.isAvailable ? replay : undefined}
      />
    );
  }
  if (noDrawingText) return <CoachBubble mood={coach.state} text={noDrawingText} />;
  return (
    <>
      <CoachNotice coach={coach} during="idea" guideLevel={guide?.level} />
      <Button
        shape="pill"
        kind="secondary"
        icon={MessageCircle}
        label={t('museum.askCoach')}
        disabled={!coach.isAvailable}
        isBusy={isAsking}
        onPress={askCoach}
      />
    </>
  );
}
