import { clamp, type Size } from '../geometry';
import type { Edge } from './edges';
import type { EdgeLine } from './houghLines';
import { dotProduct, distanceAlong, lineThrough, reverseLine, type Line } from './line';
import { rectangle } from './quad';

/** A side that is darker than the desk is the rarer reading of an edge. */
const REVERSED_WEIGHT = 0.7;
const LEAST_EDGES = 12;
/** The small copy cannot see a side that hugs the frame, so it gets the benefit of the doubt. */
const FRAME = { seen: 0.5, weight: 0.3 };

/** A line that a side of the sheet may run along, and the evidence between two places on it. */
export type Track = {
  line: Line;
  /** The length over which there is an edge. */
  seen: (from: number, to: number) => number;
  /** That length, with each pixel counted by its edge's weight. */
  weight: (from: number, to: number) => number;
};

/** Each line, read with the sheet on either side of it, and the frame's own four borders. */
export function tracksOf(lines: EdgeLine[], size: Size): Track[] {
  const reach = Math.ceil(Math.hypot(size.width, size.height));
  const tracks = lines
    .flatMap(({ line, edges }) =>
      [line, reverseLine(line)].map(way => withSheetOnRight(way, edges)),
    )
    .filter(({ edges }) => edges.length >= LEAST_EDGES)
    .map(line => trackAlong(line, reach));
  return [...tracks, ...frameTracks(size)];
}

const withSheetOnRight = (line: Line, edges: Edge[]): EdgeLine => ({
  line,
  edges: edges.filter(edge => edge.isReversible || dotProduct(edge, line) > 0),
});

function trackAlong({ line, edges }: EdgeLine, reach: number): Track {
  const weights = new Float32Array(2 * reach + 1);
  for (const edge of edges) {
    const weight = dotProduct(edge, line) > 0 ? edge.weight : edge.weight * REVERSED_WEIGHT;
    // On a slanting line the pixels are more than 1 apart, so each covers two places.
    const place = Math.floor(distanceAlong(line, edge)) + reach;
    weights[place] = Math.max(weights[place], weight);
    weights[place + 1] = Math.max(weights[place + 1], weight);
  }

  const seenSoFar = new Float32Array(weights.length);
  const weightSoFar = new Float32Array(weights.length);
  for (let i = 1; i <= 2 * reach; i++) {
    seenSoFar[i] = seenSoFar[i - 1] + (weights[i] > 0 ? 1 : 0);
    weightSoFar[i] = weightSoFar[i - 1] + weights[i];
  }
  const index = (place: number) => clamp(Math.round(place) + reach, 0, 2 * reach);
  return {
    line,
    seen: (from, to) => seenSoFar[index(to)] - seenSoFar[index(from)],
    weight: (from, to) => weightSoFar[index(to)] - weightSoFar[index(from)],
  };
}

function frameTracks({ width, height }: Size): Track[] {
  const corners = rectangle(width, height);
  return corners.map((corner, i) => ({
    line: lineThrough(corner, corners[(i + 1) % 4]),
    seen: (from, to) => (to - from) * FRAME.seen,
    weight: (from, to) => (to - from) * FRAME.weight,
  }));
}
