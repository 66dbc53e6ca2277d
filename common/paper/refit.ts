import { distance, type Point } from '../geometry';
import { signedDistance, intersectLines, fitLine, lineThrough, type Line } from './line';
import type { Pixels } from './pixels';
import { paperEndAcross } from './probe';
import type { Quad } from './quad';
import { medianOf } from '../statistics';

const PROBES = 24;
// Distances are shares of the picture's long edge.
const REACH = 0.02;
const ON_LINE = 0.003;
/** Pairs of probes this far apart propose a line. */
const PAIR_GAPS = [5, 12];
const LEAST_POINTS = 7;
const LEAST_STRAIGHTNESS = 0.5;
/** A point this many times farther from the line than most is left out of the fit. */
const OUTLIER = 3;

/** An outline, and the share of it along which the paper was seen to end in a straight line. */
export type Fit = { quad: Quad; straightness: number };

/**
 * Moves each side of a rough outline on to the paper's edge in the full picture. Gives nothing
 * when there is too little straight edge near it.
 */
export function refit(rough: Quad, pixels: Pixels): Fit | undefined {
  const sides: Line[] = [];
  let straightness = 0;
  for (const [i, from] of rough.entries()) {
    const to = rough[(i + 1) % 4];
    const points = straightEdgeNear(from, to, pixels);
    if (points.length < LEAST_POINTS) return undefined;
    sides.push(fitWithoutOutliers(points, lineThrough(from, to)));
    straightness += points.length / (4 * PROBES);
  }
  if (straightness < LEAST_STRAIGHTNESS) return undefined;
  const corner = (i: number) => intersectLines(sides[(i + 3) % 4], sides[i]);
  return { quad: [corner(0), corner(1), corner(2), corner(3)], straightness };
}

function straightEdgeNear(from: Point, to: Point, pixels: Pixels): Point[] {
  const longEdge = Math.max(pixels.width, pixels.height);
  const rough = lineThrough(from, to);
  const spacing = distance(from, to) / PROBES;
  const ends = Array.from({ length: PROBES }, (_, i) =>
    paperEndAcross(pixels, rough, (i + 0.5) * spacing, Math.ceil(REACH * longEdge)),
  ).filter(point => point !== undefined);
  return mostInLine(ends, ON_LINE * longEdge);
}

function fitWithoutOutliers(points: Point[], rough: Line): Line {
  const line = fitLine(points, rough);
  const miss = (point: Point) => Math.abs(signedDistance(line, point));
  const farthest = medianOf(points.map(miss)) * OUTLIER;
  const close = points.filter(point => miss(point) <= farthest);
  return fitLine(close, line);
}

/** The largest set of the points that lie on one line, which leaves out a hand or a pencil. */
function mostInLine(points: Point[], slack: number): Point[] {
  let most: Point[] = [];
  for (const gap of PAIR_GAPS) {
    for (let i = 0; i + gap < points.length; i++) {
      const line = lineThrough(points[i], points[i + gap]);
      const near = points.filter(point => Math.abs(signedDistance(line, point)) <= slack);
      if (near.length >= most.length) most = near;
    }
  }
  return most;
}
