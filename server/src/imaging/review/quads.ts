import {
  distance,
  getCentre,
  interpolatePoint,
  measureBounds,
  scalePoint,
  type Point,
  type Size,
} from '../../../../common/geometry';
import { mapQuad, type Quad } from '../../../../common/paper/quad';

export type Segment = { from: Point; to: Point };

/** A point for every pixel of the segment's length. */
export function sampleSegment({ from, to }: Segment): Point[] {
  const count = Math.ceil(distance(from, to));
  return Array.from({ length: count }, (_, i) => interpolatePoint(from, to, i / count));
}

/** Grows or shrinks a quad about its own centre. */
export function scaleAboutCentre(quad: Quad, factor: number) {
  const centre = getCentre(measureBounds(quad));
  return mapQuad(quad, corner => interpolatePoint(centre, corner, factor));
}

/** The same corners on a larger or smaller copy of their picture. */
export const resizeQuad = (quad: Quad, from: Size, to: Size) =>
  mapQuad(quad, corner => scalePoint(corner, to.width / from.width));
