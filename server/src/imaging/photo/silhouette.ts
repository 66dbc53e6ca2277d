import type { Size } from '../../../../common/geometry';
import { contoursOf } from './contours';
import { resizePlane } from '../raster/filters';
import type { Polyline } from '../raster/lines';
import { measureMaskArea, threshold, type Plane } from '../raster/plane';

const LIKELIHOOD = { possible: 0.1, likely: 0.4, sure: 0.9 };
const LEAST_SHARE_OF_PHOTO = 0.01;
/** On a landscape or a texture the model hedges: little of what it marks is marked surely. */
const LEAST_SURE_SHARE = 0.45;

/** Where the subject is, in the photo's own pixels. */
export type Silhouette = { edge: Polyline; likelihood: Plane };

export const likelyPartOf = (likelihood: Plane) => threshold(likelihood, LIKELIHOOD.likely);

/** The largest thing that the cut-out marks, unless it is tiny or the model is unsure. */
export function silhouetteIn(cut: Plane, photo: Size): Silhouette | undefined {
  const areaAbove = (least: number) => measureMaskArea(threshold(cut, least));
  if (areaAbove(LIKELIHOOD.sure) < LEAST_SURE_SHARE * areaAbove(LIKELIHOOD.possible)) {
    return undefined;
  }
  const likelihood = resizePlane(cut, photo);
  const leastArea = LEAST_SHARE_OF_PHOTO * photo.width * photo.height;
  const edge = contoursOf(likelyPartOf(likelihood), leastArea).at(0)?.points;
  return edge && { edge, likelihood };
}
