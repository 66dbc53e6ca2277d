import { maxBy } from 'es-toolkit';
import { clamp, getCentre, measureBounds } from '../../../../../../common/geometry';
import { measureExtent } from '../../../format/sketch';
import type { Subject } from '../../../library/subjects';
import { cropSketch, FAR } from '../../geometry/crop';
import { getBottom, getBottomCentre, getRight, isOutline } from '../../geometry/measure';
import { placeSketch } from '../../geometry/transform';
import { findPartShapes, isPartOf, PART_GROUPS } from '../../parts';
import type { SceneFigure } from '../../sceneFigure';
import { joinInFront } from './guests';

/** A lower opening lets nobody through who is big enough to draw. */
const LOWEST_DOORWAY = 170;
/** A guest is this many times as tall as the opening, since it is nearer, within these scales. */
const GUEST = { heightShare: 1.05, leastScale: 0.38, largestScale: 0.85 };
/** This share of a long guest is still inside, behind the far edge of the opening. */
const SHARE_INSIDE = 0.08;
/** An upright guest stands this share of the way across the opening. */
const DOORSTEP_SHARE = 0.2;
/** How much lower on the page than the sill a guest's feet are. */
const STEP_DOWN = 45;
/** One who leaps through a hole is this share of that size, and this share of the way across it. */
const IN_HOLE = { sizeShare: 0.9, across: 0.3 };

/** The outline of the host's largest door, hole or arch. */
export function findDoorway(host: Subject) {
  const openings = findPartShapes(host, PART_GROUPS.doorways).filter(isOutline);
  const tallEnough = openings.filter(
    ({ points }) => measureBounds(points).height >= LOWEST_DOORWAY,
  );
  return maxBy(tallEnough, ({ points }) => measureBounds(points).width);
}

/** The host with one guest on its way out: its front is clear, and its back is still inside. */
export function putInDoorway(guests: SceneFigure[], host: SceneFigure) {
  const doorway = findDoorway(host);
  if (!doorway || guests.length > 1) return undefined;
  const [opening, extent] = [measureBounds(doorway.points), measureExtent(guests[0])];
  const toFit = (opening.height * GUEST.heightShare) / extent.height;
  const scale = clamp(toFit, GUEST.leastScale, GUEST.largestScale);
  if (isPartOf(doorway, ['hole'])) {
    const middle = { x: opening.x + opening.width * IN_HOLE.across, y: getCentre(opening).y };
    return joinInFront(host, [
      placeSketch(guests[0], getCentre(extent), middle, scale * IN_HOLE.sizeShare),
    ]);
  }

  const sill = { x: getRight(opening), y: getBottom(opening) + STEP_DOWN };
  // Someone upright has stepped right out, and leaves the doorway in view.
  if (extent.height > extent.width) {
    const doorstep = { ...sill, x: opening.x + opening.width * DOORSTEP_SHARE };
    return joinInFront(host, [placeSketch(guests[0], getBottomCentre(extent), doorstep, scale)]);
  }

  const heel = { x: getRight(extent) - extent.width * SHARE_INSIDE, y: getBottom(extent) };
  const placed = placeSketch(guests[0], heel, sill, scale);
  const outside = [
    { x: getCentre(opening).x - FAR, y: opening.y - FAR },
    { x: getCentre(opening).x - FAR, y: sill.y + FAR },
  ];
  return joinInFront(host, [cropSketch(placed, [...doorway.points, ...outside])]);
}
