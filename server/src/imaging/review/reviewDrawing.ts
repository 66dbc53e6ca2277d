import type { ReviewRequest } from '../../../../common/api';
import { scalePoint } from '../../../../common/geometry';
import { convexHull } from '../raster/lines';
import type { RgbImage } from '../raster/readImage';
import { compareWithGuide } from './compareWithGuide';
import { composeFeedback } from './composeFeedback';
import { findColours, findFigureColour } from './findColours';
import type { Marks } from './findMarks';
import { listPoints } from './guideParts';
import { pickTitle } from './guideWords';
import { matchGuide, type Match } from './matchGuide';
import { measureStyle } from './measureStyle';
import { scanDrawing } from './scanDrawing';

export type Review = { feedback: string; scan: RgbImage; guideTransform?: number[] };

/** Scans the drawing in a photo and says what was measured in it. Nothing when there is none. */
export async function reviewDrawing(
  photo: RgbImage,
  request: Omit<ReviewRequest, 'imageBase64'>,
): Promise<Review | undefined> {
  const scan = await scanDrawing(photo, request.outline);
  if (!scan) return undefined;

  const { guide } = request;
  const { image, marks } = scan;
  const style = measureStyle(marks, scan.crop !== undefined);
  const usedColours = findColours(marks);
  const colours = usedColours.map(({ name }) => name);
  const match = guide && matchGuide(marks, guide, style.isColouredIn);
  if (!match) return { feedback: composeFeedback({ ...style, colours }, request), scan: image };

  const { goodParts, difference, isHatched } = compareWithGuide(match);
  const findings = {
    ...style,
    isShaded: style.isShaded || isHatched,
    colours,
    title: match.isComplete ? pickTitle(guide.title) : undefined,
    figureColour: findFigureColour(usedColours, outlineSubject(match, marks), marks),
    goodParts,
    difference,
  };
  const toScanPixels = image.width / match.drawn.size.width;
  return {
    feedback: composeFeedback(findings, request),
    scan: image,
    guideTransform: match.matrix.map(entry => entry * toScanPixels),
  };
}

/** The convex hull of everything but the scenery, in the marks' pixels. */
function outlineSubject({ guide, drawn }: Match, marks: Marks) {
  const subject = guide.parts.filter(part => part.belongsTo !== 'scenery');
  const toMarkPixels = marks.all.width / drawn.size.width;
  return convexHull(listPoints(subject)).map(point => scalePoint(point, toMarkPixels));
}
