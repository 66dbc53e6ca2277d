import type { Size } from '../../../../common/geometry';
import { resizePlane } from '../raster/filters';
import type { Polyline } from '../raster/lines';
import { measureMaskArea, threshold, type Plane } from '../raster/plane';
import { findContours } from './lines/contours';

/** The cut-out's likelihoods, from 0 to 1, that a pixel shows the subject. */
export const LIKELIHOOD = { possible: 0.1, likely: 0.4, sure: 0.9 };
const MIN_SHARE_OF_PHOTO = 0.01;
/** On a landscape or a texture the model hedges: little of what it marks is marked surely. */
const MIN_SURE_SHARE = 0.45;

/** Where the subject is, in the photo's own pixels. */
export type Silhouette = { edge: Polyline; likelihood: Plane };

/** The largest thing that the cut-out marks, unless it is tiny or the model is unsure. */
export function findSilhouette(cut: Plane, photo: Size): Silhouette | undefined {
  const sureArea = measureMaskArea(threshold(cut, LIKELIHOOD.sure));
  const possibleArea = measureMaskArea(threshold(cut, LIKELIHOOD.possible));
  if (sureArea < MIN_SURE_SHARE * possibleArea) return undefined;

  const likelihood = resizePlane(cut, photo);
  const minArea = MIN_SHARE_OF_PHOTO * photo.width * photo.height;
  const largest = findContours(threshold(likelihood, LIKELIHOOD.likely), minArea).at(0);
  return largest && { edge: largest.points, likelihood };
}
