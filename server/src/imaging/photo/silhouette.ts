import type { Box, Point, Size } from '../../../../common/geometry';
import { cropPlane } from '../raster/filters';
import type { Polyline } from '../raster/lines';
import { measureMaskArea, threshold, type Plane } from '../raster/plane';
import { findContours } from './lines/contours';
import { VIEW } from './view';

/** The cut-out's likelihoods, from 0 to 1, that a pixel shows the subject. */
export const LIKELIHOOD = { possible: 0.1, likely: 0.4, sure: 0.9 };
const MIN_SHARE_OF_PHOTO = 0.01;
/** On a landscape or a texture the model hedges: little of what it marks is marked surely. */
const MIN_SURE_SHARE = 0.35;

/** The ring round the largest thing that the cut-out marks, unless it is tiny or the model is unsure. */
export function findSilhouette(cut: Plane, photo: Size): Polyline | undefined {
  const sureArea = measureMaskArea(threshold(cut, LIKELIHOOD.sure));
  const possibleArea = measureMaskArea(threshold(cut, LIKELIHOOD.possible));
  if (sureArea < MIN_SURE_SHARE * possibleArea) return undefined;
  return listCutOutRings(cut, photo).at(0);
}

/** The rings round whatever the cut-out marks, largest first, in the photo's own pixels. */
export function listCutOutRings(cut: Plane, photo: Size): Polyline[] {
  const cellToPhoto = ({ x, y }: Point) => ({
    x: ((x + 0.5) / cut.width) * photo.width,
    y: ((y + 0.5) / cut.height) * photo.height,
  });
  const minArea = MIN_SHARE_OF_PHOTO * cut.width * cut.height;
  return findContours(threshold(cut, LIKELIHOOD.likely), minArea).map(({ points }) =>
    points.map(cellToPhoto),
  );
}

/** The cut-out's likelihoods in the view of a frame. */
export function cropCutOut(cut: Plane, photo: Size, frame: Box): Plane {
  const cellsPerPxAcross = cut.width / photo.width;
  const cellsPerPxDown = cut.height / photo.height;
  // A cell's value belongs to its middle, hence the halves.
  const box = {
    x: frame.x * cellsPerPxAcross - 0.5,
    y: frame.y * cellsPerPxDown - 0.5,
    width: frame.width * cellsPerPxAcross,
    height: frame.height * cellsPerPxDown,
  };
  return cropPlane(clearBorder(cut), box, VIEW);
}

/** Cropping repeats the border, which would otherwise stretch a subject that touches it. */
function clearBorder({ data, width, height }: Plane): Plane {
  const cleared = data.slice();
  cleared.fill(0, 0, width);
  cleared.fill(0, (height - 1) * width);
  for (let row = 0; row < height; row++) {
    cleared[row * width] = 0;
    cleared[(row + 1) * width - 1] = 0;
  }
  return { data: cleared, width, height };
}
