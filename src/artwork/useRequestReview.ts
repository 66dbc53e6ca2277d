import { type Box, type Size } from '../../common/geometry';
import { fitOutline } from '../../components/Viewfinder';
import { useStorage } from '../../hooks/useDbQuery';
import { useLanguage } from '../../hooks/useLanguage';
import { useLearnerLevel } from '../../hooks/useLearnerLevel';
import { useServices } from '../../hooks/useServices';
import type { Photo } from '../../services/photo';
import { type Review, listArtworks } from '../../services/storage/artworks';
import { type GuideRecord, toGuide } from '../../services/storage/guides';
import type { ScreenCoach } from '../coach/useCoach';

export const PAPER_SHAPE = { width: 210, height: 297 };

/** The coach's words, with a review when it saw a drawing. */
export type Verdict = { feedback: string; review?: Review };

/** Where the viewfinder's outline lay, in shares of the photo. */
function locateOutline(photo: Size): Box {
  const isSideways = photo.width > photo.height;
  const shape = isSideways ? { width: PAPER_SHAPE.height, height: PAPER_SHAPE.width } : PAPER_SHAPE;
  const outline = fitOutline(shape, photo);
  const [width, height] = [outline.width / photo.width, outline.height / photo.height];
  return { x: (1 - width) / 2, y: (1 - height) / 2, width, height };
}

/** Gives a function that shows a photo to the coach. That gives nothing when the coach could not look. */
export function useRequestReview(coach: ScreenCoach, guide: GuideRecord | undefined) {
  const { photos } = useServices();
  const { db } = useStorage();
  const language = useLanguage();
  const level = useLearnerLevel(guide?.level);

  return (photo: Photo) =>
    coach.request(async (backend, signal): Promise<Verdict> => {
      const request = {
        imageBase64: photo.base64,
        level,
        language,
        guide: guide && guide.steps.length > 0 ? toGuide(guide) : undefined,
        outline: locateOutline(photo),
        lastFeedback: listArtworks(db, 1).at(0)?.feedback || undefined,
      };
      const { feedback, scanBase64, guideTransform } = await backend.review(request, signal);
      if (!scanBase64) return { feedback };
      const scan = { ...(await photos.fromJpeg(scanBase64)), guideTransform };
      return { feedback, review: { feedback, language, scan } };
    });
}
