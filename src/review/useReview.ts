import { useRef, useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useReportError } from '../../hooks/useReportError';
import { useServices } from '../../hooks/useServices';
import type { Photo } from '../../services/photo';
import type { Scan } from '../../services/storage/artworks';
import type { GuideRecord } from '../../services/storage/guides';
import { type Verdict, useRequestReview } from '../artwork/useRequestReview';
import type { ScreenCoach } from '../coach/useCoach';

export type ReviewState = ReturnType<typeof useReview>;

/** Where the guide lies once a scan of this height has been turned clockwise. */
const rotateTransform = ([a, b, c, d, e, f]: number[], height: number) => [
  -b,
  a,
  -d,
  c,
  height - f,
  e,
];

/** The photo of a finished drawing, and what the coach makes of it. */
export function useReview(coach: ScreenCoach, guide: GuideRecord | undefined) {
  const { photos } = useServices();
  const reportError = useReportError();
  const requestReview = useRequestReview(coach, guide);
  const [photo, setPhoto] = useState<Photo>();
  const [verdict, setVerdict] = useState<Verdict>();
  const pendingVerdict = useRef<Promise<Verdict | undefined>>(undefined);

  async function showCoach(taken: Photo) {
    setPhoto(taken);
    pendingVerdict.current = requestReview(taken);
    const given = await pendingVerdict.current;
    if (!given) return;
    setVerdict(given);
    void coach.say(given.feedback);
  }

  function discard() {
    coach.stop();
    setPhoto(undefined);
    setVerdict(undefined);
  }

  async function rotateScan(scan: Scan): Promise<Scan> {
    const guideTransform = scan.guideTransform && rotateTransform(scan.guideTransform, scan.height);
    return { ...(await photos.turnClockwise(scan)), guideTransform };
  }

  const [rotate, isRotating] = useAsyncAction(async (shown: Photo) => {
    try {
      const rotated = await photos.turnClockwise(shown);
      if (verdict?.review)
        setVerdict({
          ...verdict,
          review: { ...verdict.review, scan: await rotateScan(verdict.review.scan) },
        });
      setPhoto(rotated);
    } catch (error) {
      reportError('rotating a photo', 'photoFailed', error);
    }
  });

  return {
    photo,
    verdict,
    showCoach,
    discard,
    rotate,
    isRotating,
    waitForVerdict: async () => verdict ?? pendingVerdict.current,
  };
}
