import { getCentre, type Point } from '../../../../../common/geometry';
import { measureExtent } from '../../format/sketch';
import type { Subject } from '../../library/subjects';
import { densify } from '../../strokes/regions';
import { getBottom, measureFeet } from '../geometry/measure';
import { isPartOf, PART_GROUPS } from '../parts';

/** The legs are taken to be this share of a figure's height. */
const LEG_SHARE = 0.26;
/** A foot swings out by this share of the leg's length. */
const SWING = 0.55;
/** Lines within about this distance of the middle swing less, so that nothing tears there. */
const BLEND_WIDTH = 30;
/** Near enough together for a bent line to look smooth. */
const SAMPLE_GAP = 14;

/** Swings a standing figure's legs apart, for one that has no running pose. */
export function spreadLegs(figure: Subject): Subject {
  const extent = measureExtent(figure);
  const hips = getBottom(extent) - extent.height * LEG_SHARE;
  const middle = getCentre(measureFeet(figure)).x;
  const swing = ({ x, y }: Point) => ({
    x: x + Math.tanh((x - middle) / BLEND_WIDTH) * Math.max(y - hips, 0) * SWING,
    y,
  });
  const shapes = figure.shapes.map(shape =>
    shape.subject !== figure.id || isPartOf(shape, PART_GROUPS.hangingFromUpperBody)
      ? shape
      : { ...shape, points: densify(shape.points, SAMPLE_GAP).map(swing) },
  );
  return { ...figure, shapes };
}
