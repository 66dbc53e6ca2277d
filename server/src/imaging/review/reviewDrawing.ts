import type { ReviewRequest } from '../../../../common/api';
import type { RgbImage } from '../raster/readImage';
import { feedbackOn } from './feedback';
import { finish } from './finish';
import { pageIn } from './flatten';
import { marksOn } from './marks';
import { matchGuide } from './matchGuide';
import { observe } from './observe';
import { whiten } from './whiten';

export type Review = { feedback: string; scan: RgbImage };

/** Scans the drawing in a photo and says what was measured in it. Nothing when there is none. */
export async function reviewDrawing(
  image: RgbImage,
  { level, language, guide }: Pick<ReviewRequest, 'level' | 'language' | 'guide'>,
): Promise<Review | undefined> {
  const page = pageIn(image);
  const scan = await whiten(page);
  const marks = scan && (await marksOn(scan, page.isSheet));
  if (!scan || !marks) return undefined;

  const seen = observe(marks, page.isSheet);
  const match = guide && matchGuide(marks, guide);
  const findings = { ...seen, ...match, isShaded: seen.isShaded || match?.isHatched === true };
  return { feedback: feedbackOn(findings, level, language), scan: finish(scan, marks) };
}
