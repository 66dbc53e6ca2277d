import { maxBy } from 'es-toolkit';
import { getCentre, measureBounds } from '../../../../../../common/geometry';
import { measureExtent } from '../../../format/sketch';
import type { Subject } from '../../../library/subjects';
import { cropSketch } from '../../geometry/crop';
import { getBottom, getRight, isOutline } from '../../geometry/measure';
import { placeSketch } from '../../geometry/transform';
import { findPartShapes, PART_GROUPS } from '../../parts';
import type { SceneFigure } from '../../sceneFigure';
import { joinInFront, LEAST_SCALE } from './guests';

/** A lower opening lets nobody through who is big enough to draw. */
const LOWEST_DOORWAY = 170;
/** A guest's height beside the opening's. It is nearer, so it may be the taller. */
const HEIGHT_SHARE = 1.05;
const LARGEST_SCALE = 0.85;
/** This share of a guest's length is still inside, behind the far edge of the opening. */
const SHARE_INSIDE = 0.14;
/** How much lower on the page than the sill a guest's feet are. */
const STEP_DOWN = 35;
/** Further than any guest reaches. */
const FAR = 2000;

/** The outline of the host's largest door, hole or arch. */
export function findDoorway(host: Subject) {
  const openings = findPartShapes(host, PART_GROUPS.doorways).filter(isOutline);
  const tallEnough = openings.filter(({ points }) => measureBounds(points).height >= LOWEST_DOORWAY);
  return maxBy(tallEnough, ({ points }) => measureBounds(points).width);
}

/** The host with one guest on its way out: its front is clear, and its back is still inside. */
export function putInDoorway(guests: SceneFigure[], host: SceneFigure) {
  const doorway = findDoorway(host);
  if (!doorway || guests.length > 1) return undefined;
  const [opening, extent] = [measureBounds(doorway.points), measureExtent(guests[0])];
  const scale = Math.min(LARGEST_SCALE, (opening.height * HEIGHT_SHARE) / extent.height);
  if (scale < LEAST_SCALE) return undefined;

  const heel = { x: getRight(extent) - extent.width * SHARE_INSIDE, y: getBottom(extent) };
  const sill = { x: getRight(opening), y: getBottom(opening) + STEP_DOWN };
  const placed = placeSketch(guests[0], heel, { ...sill, x: sill.x - opening.width * 0.1 }, scale);
  const outside = [
    { x: getCentre(opening).x - FAR, y: opening.y - FAR },
    { x: getCentre(opening).x - FAR, y: sill.y + FAR },
  ];
  return joinInFront(host, [cropSketch(placed, [...doorway.points, ...outside])]);
}
