'worklet';

import type { Size } from '../geometry';
import { pickBest } from './lists';
import {
  listCornerOrders,
  measureCornerShift,
  measureQuadArea,
  measureTurn,
  type Quad,
} from './quad';
import { measureSheetAspect, type LensName } from './sheetAspect';

/** One sheet's aspect measures the same within this factor, however it lies. */
const SAME_ASPECT_FACTOR = 1.06;
/** Halving the phone's height, as one does for the wide lens, changes the area by less. */
const SAME_AREA_FACTOR = 5;
/** A weaker match between two views of the drawing may be chance. */
const MIN_INK_MATCH = 0.5;
/** So a half turn must match the drawing better than no turn does, by twice this. */
const SMALL_TURN_BONUS = 0.1;
/** In frame widths. Two searches of a sheet that has not moved differ by less. */
const MIN_MOVE = 0.0015;

const isWithinFactor = (a: number, b: number, factor: number) => Math.max(a / b, b / a) <= factor;

/**
 * Puts a found outline's corners in the order of the sheet that last lay at `last`, or gives nothing
 * if it cannot be that sheet. The drawing on it decides which way up it is. Where that cannot, the
 * sheet is taken to have turned as little as it could.
 */
export function matchSheet(
  found: Quad,
  last: Quad,
  camera: { frame: Size; lens: LensName },
  matchInk?: (corners: Quad) => number,
): Quad | undefined {
  if (!isWithinFactor(measureQuadArea(found), measureQuadArea(last), SAME_AREA_FACTOR)) {
    return undefined;
  }
  const measureAspect = (corners: Quad) => measureSheetAspect(corners, camera.frame, camera.lens);
  const aspect = measureAspect(last);
  const orders = listCornerOrders(found).filter(corners =>
    isWithinFactor(measureAspect(corners), aspect, SAME_ASPECT_FACTOR),
  );
  if (orders.length === 0) return undefined;

  const best = pickBest(orders, corners => {
    const inkMatch = matchInk?.(corners) ?? 0;
    const inkScore = inkMatch >= MIN_INK_MATCH ? inkMatch : 0;
    return inkScore + SMALL_TURN_BONUS * Math.cos(measureTurn(last, corners));
  });
  return measureCornerShift(best, last) < MIN_MOVE ? last : best;
}
