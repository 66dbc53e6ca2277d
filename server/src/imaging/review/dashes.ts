import { interpolatePoint, distance, type Point, type Size } from '../../../../common/geometry';
import { detectEdges } from '../raster/fields';
import { distanceTransform, resizePlane } from '../raster/filters';
import { threshold, pointToIndex, createPlane, indexToPoint } from '../raster/plane';
import { quantiles } from '../../../../common/statistics';
import type { Marks } from './marks';
import { pixelsOf } from './masks';

const DIRECTIONS = 8;
/** A line counts when it shows at least this share as clearly as the drawing's clear ones. */
const FAINTEST_SHARE = 0.25;
const CLEAR_QUANTILE = 0.75;

/** A short piece of a line: where it is, and the way it runs in radians. */
export type Dash = Point & { angle: number };

/** How far a dash is from the nearest one of a picture that runs the same way. */
export type Gauge = (dash: Dash) => number;

const dashAt = ({ x, y }: Point, angle: number): Dash => ({ x, y, angle });

/** The drawing's lines and the outlines of its filled areas, at half the measuring size. */
export function dashesOfDrawing({ darkness, mask }: Marks) {
  const size = { width: mask.width >> 1, height: mask.height >> 1 };
  const marked = threshold(resizePlane(mask, size), 0);
  const { strength, across } = detectEdges([resizePlane(darkness, size)], marked, 0.7);
  const pixels = pixelsOf(marked);
  const [clear] = quantiles(
    pixels.map(pixel => strength.data[pixel]),
    CLEAR_QUANTILE,
  );
  const dashes = pixels
    .filter(pixel => strength.data[pixel] >= clear * FAINTEST_SHARE)
    .map(pixel => dashAt(indexToPoint(size, pixel), across.data[pixel] + Math.PI / 2));
  return { size, dashes };
}

/** A dash every `gap` along a line. */
export function dashesAlong(line: Point[], gap: number): Dash[] {
  const dashes: Dash[] = [];
  let ahead = gap / 2;
  for (let i = 1; i < line.length; i++) {
    const [from, to] = [line[i - 1], line[i]];
    const length = distance(from, to);
    const angle = Math.atan2(to.y - from.y, to.x - from.x);
    for (; ahead < length; ahead += gap)
      dashes.push(dashAt(interpolatePoint(from, to, ahead / length), angle));
    ahead -= length;
  }
  return dashes;
}

/** At most `count` of the dashes, evenly picked. */
export function thinned(dashes: Dash[], count: number) {
  const gap = Math.ceil(dashes.length / count);
  return dashes.filter((_, i) => i % gap === 0);
}

export function gaugeOf(dashes: Dash[], size: Size): Gauge {
  const empty = Array.from({ length: DIRECTIONS }, () => createPlane(size, () => 1));
  for (const dash of dashes) {
    // Each dash stands for the directions on both sides of its own, which forgives a slight slant.
    const below = Math.floor(directionOf(dash));
    empty[below % DIRECTIONS].data[pointToIndex(size, dash)] = 0;
    empty[(below + 1) % DIRECTIONS].data[pointToIndex(size, dash)] = 0;
  }
  const distances = empty.map(mask => distanceTransform(mask).data);
  return dash => distances[Math.round(directionOf(dash)) % DIRECTIONS][pointToIndex(size, dash)];
}

/** From 0 up to `DIRECTIONS`. A line runs the same way from either end. */
function directionOf({ angle }: Dash) {
  const halfTurns = angle / Math.PI;
  return (halfTurns - Math.floor(halfTurns)) * DIRECTIONS;
}
