import type { Box } from '../../../../common/geometry';
import type { Quad } from '../../../../common/paper/quad';
import type { RgbImage } from '../raster/readImage';
import { correctLighting } from './correctLighting';
import { cropPage } from './cropPage';
import { deepenLines } from './deepenLines';
import { findMarks, type Marks } from './findMarks';
import { guessSheet } from './guessSheet';

/** Where the app's outline lies on a 3:4 photo, in shares of its sides. */
const USUAL_OUTLINE: Box = { x: 0.095, y: 0.07, width: 0.81, height: 0.86 };

export type Scan = {
  image: RgbImage;
  marks: Marks;
  /** The corners in the photo that the image was cropped to, if it was. */
  crop?: Quad;
};

/** The photo made ready to hang, and the marks on it. Nothing when it shows no drawing. */
export async function scanDrawing(
  photo: RgbImage,
  outline = USUAL_OUTLINE,
): Promise<Scan | undefined> {
  const page = await cropPage(photo, outline);
  const image = await correctLighting(page.image);
  const sheet = page.sheet ?? (await guessSheet(image, outline));
  const marks = sheet && (await findMarks(image, sheet));
  return marks && { image: deepenLines(image, marks), marks, crop: page.crop };
}
