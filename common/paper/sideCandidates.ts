'worklet';

import { clamp, type Size } from '../geometry';
import type { Edge } from './edges';
import { MIN_EDGES_ON_LINE, type EdgeLine } from './houghLines';
import { distanceAlong, dotProduct, lineThrough, reverseLine, type Line } from './line';
import { listSides, rectangle } from './quad';

/** A side that is darker than the desk is the rarer reading of an edge. */
const REVERSED_WEIGHT = 0.7;
/** The small image cannot show a side that hugs the frame, so each pixel there is given these. */
const FRAME_BORDER = { coverage: 0.5, weight: 0.3 };

/** A line that a side of the sheet may run along, and the evidence between two places on it. */
export type SideCandidate = {
  line: Line;
  /** The length over which there is an edge. */
  measureCoverage: (from: number, to: number) => number;
  /** That length, with each pixel counted by its edge's weight. */
  measureWeight: (from: number, to: number) => number;
};

const keepEdgesWithSheetOnRight = (line: Line, edges: Edge[]): EdgeLine => ({
  line,
  edges: edges.filter(edge => edge.isReversible || dotProduct(edge, line) > 0),
});

function createCandidate({ line, edges }: EdgeLine, reach: number): SideCandidate {
  const weights = new Float32Array(2 * reach + 1);
  for (const edge of edges) {
    const weight = dotProduct(edge, line) > 0 ? edge.weight : edge.weight * REVERSED_WEIGHT;
    // On a slanting line the pixels are more than 1 apart, so each covers two places.
    const place = Math.floor(distanceAlong(line, edge)) + reach;
    weights[place] = Math.max(weights[place], weight);
    weights[place + 1] = Math.max(weights[place + 1], weight);
  }

  const coverageSoFar = new Float32Array(weights.length);
  const weightSoFar = new Float32Array(weights.length);
  for (let i = 1; i <= 2 * reach; i++) {
    coverageSoFar[i] = coverageSoFar[i - 1] + (weights[i] > 0 ? 1 : 0);
    weightSoFar[i] = weightSoFar[i - 1] + weights[i];
  }
  const toIndex = (place: number) => clamp(Math.round(place) + reach, 0, 2 * reach);
  return {
    line,
    measureCoverage: (from, to) => coverageSoFar[toIndex(to)] - coverageSoFar[toIndex(from)],
    measureWeight: (from, to) => weightSoFar[toIndex(to)] - weightSoFar[toIndex(from)],
  };
}

const listFrameBorders = ({ width, height }: Size): SideCandidate[] =>
  listSides(rectangle(width, height)).map(side => ({
    line: lineThrough(side.from, side.to),
    measureCoverage: (from, to) => (to - from) * FRAME_BORDER.coverage,
    measureWeight: (from, to) => (to - from) * FRAME_BORDER.weight,
  }));

/** Each line, read with the sheet on either side of it, and the frame's own four borders. */
export function listSideCandidates(lines: EdgeLine[], size: Size): SideCandidate[] {
  const reach = Math.ceil(Math.hypot(size.width, size.height));
  const candidates = lines
    .flatMap(({ line, edges }) => [
      keepEdgesWithSheetOnRight(line, edges),
      keepEdgesWithSheetOnRight(reverseLine(line), edges),
    ])
    .filter(({ edges }) => edges.length >= MIN_EDGES_ON_LINE)
    .map(line => createCandidate(line, reach));
  return [...candidates, ...listFrameBorders(size)];
}
