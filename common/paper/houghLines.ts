'worklet';

import type { Size } from '../geometry';
import type { Edge } from './edges';
import { dotProduct, fitLine, offsetPoint, reverseLine, type Line } from './line';

/** A full turn is split into this many headings, of two degrees each. */
const HEADINGS = 180;
/** An edge's own heading is rough, so it votes for this many headings to either side. */
const VOTE_SPREAD_HEADINGS = 3;
/** An edge lies on a line when it is within both of these. */
const ON_LINE_HEADINGS = 11;
const ON_LINE_PX = 1.7;
const MIN_VOTES = 4;
export const MIN_EDGES_ON_LINE = 12;
const MAX_PEAKS = 160;
const MAX_LINES = 32;
/** Stripes and wood grain all run one way, and must leave room for the sheet's other sides. */
const MAX_PARALLEL_LINES = 5;
const PARALLEL_COSINE = Math.cos(Math.PI / 18);

const ANGLES = Array.from({ length: HEADINGS }, (_, i) => (i * 2 * Math.PI) / HEADINGS);
const COSINES = ANGLES.map(Math.cos);
const SINES = ANGLES.map(Math.sin);

/** A line with the edges that lie on it, whichever of their sides is the lighter. */
export type EdgeLine = { line: Line; edges: Edge[] };

const getHeading = ({ dx, dy }: Line) =>
  (Math.round((Math.atan2(dy, dx) * HEADINGS) / (2 * Math.PI)) + HEADINGS) % HEADINGS;

function collectEdges(line: Line, byHeading: Edge[][]) {
  const heading = getHeading(line) + HEADINGS;
  const { dx, dy } = line;
  const offset = line.y * dx - line.x * dy;
  const near: Edge[] = [];
  for (let turn = -ON_LINE_HEADINGS; turn <= ON_LINE_HEADINGS; turn++) {
    const edges = byHeading[(heading + turn) % HEADINGS];
    for (let i = 0; i < edges.length; i++) {
      const edge = edges[i];
      const gap = edge.y * dx - edge.x * dy - offset;
      if (gap >= -ON_LINE_PX && gap <= ON_LINE_PX) near.push(edge);
    }
  }
  return near;
}

/** The weight of edges on every line, by its heading and its distance from the picture's centre. */
function accumulateVotes(byHeading: Edge[][], { width, height }: Size) {
  const radius = Math.ceil(Math.hypot(width, height) / 2);
  const votes = COSINES.map((dx, heading) => {
    const row = new Float32Array(2 * radius + 1);
    const dy = SINES[heading];
    const origin = radius - (height * dx - width * dy) / 2;
    for (let turn = -VOTE_SPREAD_HEADINGS; turn <= VOTE_SPREAD_HEADINGS; turn++) {
      for (const edge of byHeading[(heading + turn + HEADINGS) % HEADINGS]) {
        row[Math.round(origin + edge.y * dx - edge.x * dy)] += edge.weight;
      }
    }
    return row;
  });
  return { votes, radius };
}

/** The lines that won more votes than their neighbours, strongest first. */
function findPeaks(byHeading: Edge[][], size: Size): Line[] {
  const { votes, radius } = accumulateVotes(byHeading, size);
  const peaks: { heading: number; offset: number; count: number }[] = [];
  votes.forEach((row, heading) => {
    const before = votes[(heading + HEADINGS - 1) % HEADINGS];
    const after = votes[(heading + 1) % HEADINGS];
    for (let i = 1; i < 2 * radius; i++) {
      const count = row[i];
      if (count >= MIN_VOTES && count >= Math.max(row[i - 1], row[i + 1], before[i], after[i])) {
        peaks.push({ heading, offset: i - radius, count });
      }
    }
  });
  return peaks
    .sort((a, b) => b.count - a.count)
    .slice(0, MAX_PEAKS)
    .map(({ heading, offset }) => {
      const dx = COSINES[heading];
      const dy = SINES[heading];
      const { x, y } = offsetPoint({ x: size.width / 2, y: size.height / 2, dx, dy }, 0, offset);
      return { x, y, dx, dy };
    });
}

/** The straight lines that most edges lie on, strongest first. */
export function findHoughLines(edges: Edge[], size: Size): EdgeLine[] {
  const byHeading = COSINES.map((): Edge[] => []);
  for (const edge of edges) byHeading[getHeading(edge)].push(edge);

  const found: EdgeLine[] = [];
  const taken = new Set<Edge>();
  for (const peak of findPeaks(byHeading, size)) {
    const parallels = found.filter(({ line }) => dotProduct(line, peak) > PARALLEL_COSINE);
    if (parallels.length >= MAX_PARALLEL_LINES) continue;
    const unclaimed = collectEdges(peak, byHeading).filter(edge => !taken.has(edge));
    if (unclaimed.length < MIN_EDGES_ON_LINE) continue;

    const line = fitLine(unclaimed, peak);
    const own = collectEdges(line, byHeading);
    own.forEach(edge => taken.add(edge));
    found.push({ line, edges: own.concat(collectEdges(reverseLine(line), byHeading)) });
    if (found.length === MAX_LINES) break;
  }
  return found;
}
