import { EndType, FillRule, inflatePathsD, intersectD, JoinType } from 'clipper2-ts';
import { measureLength, type Point } from '../../../../../../common/geometry';
import type { Shape } from '../../../format/sketch';
import { clipToRegion, createRegion, densify, type Region } from '../../../strokes/regions';
import { isClosed } from '../../geometry/measure';

/** A cut line stops no further than this from the edge, so its round end still meets it. */
const SAMPLE_GAP = 4;
/** A stripe shorter than this only grazes a corner. */
const SHORTEST_LINE = 40;

const closeRing = (ring: Point[]) => [...ring, ring[0]].map(({ x, y }) => ({ x, y }));

export const intersectOutlines = (first: Point[], second: Point[]) =>
  intersectD([first], [second], FillRule.NonZero).map(closeRing);

export const growOutline = (outline: Point[], by: number) =>
  inflatePathsD([outline], by, JoinType.Miter, EndType.Polygon).map(closeRing);

/** Cuts a design to an outline. Patches and lines stop at its edge; a spot fits whole or goes. */
export function cutDesign(
  design: Shape[],
  outline: Point[],
  isHidden: Region = () => false,
): Shape[] {
  const isInside = createRegion(outline);
  return design.flatMap(shape => {
    if (shape.width === 0) {
      return intersectOutlines(shape.points, outline).map(points => ({ ...shape, points }));
    }
    if (isClosed(shape)) return shape.points.every(isInside) ? shape : [];
    return clipToRegion(
      densify(shape.points, SAMPLE_GAP),
      point => isInside(point) && !isHidden(point),
    )
      .filter(points => measureLength(points) >= SHORTEST_LINE)
      .map(points => ({ ...shape, points }));
  });
}
