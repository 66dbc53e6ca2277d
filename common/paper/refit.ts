'worklet';

import { distance, type Point } from '../geometry';
import type { PageKind } from './edges';
import {
  fitLine,
  intersectLines,
  lineThrough,
  offsetPoint,
  signedDistance,
  type Line,
} from './line';
import { median, pickBest, spaceEvenly } from './lists';
import { getLongEdge, type Pixels } from './pixels';
import { findPaperEdge } from './probe';
import { listSides, type Quad } from './quad';

const PROBES_PER_SIDE = 24;
/** A share of the picture's long edge. */
const INLIER_DISTANCE = 0.003;
/** Pairs of points that are this many probes apart propose a line. */
const PAIR_GAPS = [5, 12];
const MIN_INLIERS_PER_SIDE = 7;
/** A point this many times farther from the line than the median is left out of the fit. */
const OUTLIER_FACTOR = 3;

/** An outline, and the share of it along which the paper was seen to end in a straight line. */
export type Fit = { quad: Quad; straightness: number };

/** The largest set of the points that lie on one line, which leaves out a hand or a pencil. */
export function findInliers(points: Point[], tolerance: number): Point[] {
  let most: Point[] = [];
  for (const gap of PAIR_GAPS) {
    for (let i = 0; i + gap < points.length; i++) {
      const line = lineThrough(points[i], points[i + gap]);
      const near = points.filter(point => Math.abs(signedDistance(line, point)) <= tolerance);
      if (near.length >= most.length) most = near;
    }
  }
  return most;
}

function findStraightEdge(rough: Line, length: number, reach: number, pixels: Pixels): Point[] {
  const points = spaceEvenly(PROBES_PER_SIDE, length).flatMap(ahead => {
    const offset = findPaperEdge(pixels, rough, ahead, reach);
    return offset === undefined ? [] : offsetPoint(rough, ahead, offset);
  });
  return findInliers(points, INLIER_DISTANCE * getLongEdge(pixels));
}

function fitWithoutOutliers(points: Point[], rough: Line): Line {
  const line = fitLine(points, rough);
  const measureResidual = (point: Point) => Math.abs(signedDistance(line, point));
  const maxResidual = median(points.map(measureResidual)) * OUTLIER_FACTOR;
  const close = points.filter(point => measureResidual(point) <= maxResidual);
  return fitLine(close, line);
}

export const intersectSides = ([top, right, bottom, left]: Line[]): Quad => [
  intersectLines(left, top),
  intersectLines(top, right),
  intersectLines(right, bottom),
  intersectLines(bottom, left),
];

/**
 * Moves each side of a rough outline on to the paper's edge in the full picture. Gives nothing
 * when there is too little straight edge within `reach`, a share of the picture's long edge.
 */
export function refit(rough: Quad, pixels: Pixels, kind: PageKind, reach: number): Fit | undefined {
  const reachPx = Math.ceil(reach * getLongEdge(pixels));
  const sides: Line[] = [];
  let straightness = 0;
  for (const { from, to } of listSides(rough)) {
    const line = lineThrough(from, to);
    // Crayon is full of steps in colour, so a coloured page is probed from the desk inwards too.
    const directions = kind === 'white' ? [line] : [line, lineThrough(to, from)];
    const edges = directions.map(probed =>
      findStraightEdge(probed, distance(from, to), reachPx, pixels),
    );
    const inliers = pickBest(edges, points => points.length);
    if (inliers.length < MIN_INLIERS_PER_SIDE) return undefined;
    sides.push(fitWithoutOutliers(inliers, line));
    straightness += inliers.length / (4 * PROBES_PER_SIDE);
  }
  return { quad: intersectSides(sides), straightness };
}
