import { useEffect, useEffectEvent, useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLearnerLevel } from '../../hooks/useLearnerLevel';
import { useProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { Photo } from '../../services/photo';
import type { GuideRecord } from '../../services/storage/guides';
import type { ScreenCoach } from '../coach/useCoach';

/** Shows the photo to the coach. Until a scan comes back, the picture is the photo itself. */
export function useReview(photo: Photo, guide: GuideRecord, coach: ScreenCoach) {
  const { photos } = useServices();
  const { language } = useProfile();
  const level = useLearnerLevel(guide.level);
  const toast = useToast();
  const [picture, setPicture] = useState(photo);
  const [verdict, setVerdict] = useState<{ feedback: string; seesDrawing: boolean }>();

  const review = useEffectEvent(() => {
    if (verdict || !coach.isScreenActive) return;
    const request = {
      imageBase64: picture.base64,
      level,
      language,
      guide: { title: guide.title, steps: guide.steps },
    };
    coach.request(
      async (backend, signal) => {
        const { feedback, scanBase64 } = await backend.review(request, signal);
        return { feedback, scan: scanBase64 ? await photos.fromJpeg(scanBase64) : undefined };
      },
      ({ feedback, scan }) => {
        if (scan) setPicture(scan);
        setVerdict({ feedback, seesDrawing: scan !== undefined });
        coach.say(feedback);
      },
    );
  });
  // Also when the network, the minutes or the user come back.
  useEffect(() => review(), [coach.isAvailable, coach.isScreenActive]);

  const [turn] = useAsyncAction(() =>
    photos.turnClockwise(picture).then(setPicture, () => toast('photoFailed')),
  );
  return { picture, verdict, turn };
}
