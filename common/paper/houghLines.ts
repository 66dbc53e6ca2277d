import type { Size } from '../geometry';
import type { Edge } from './edges';
import { dotProduct, fitLine, offsetPoint, reverseLine, type Line } from './line';

const HEADINGS = 180;
/** An edge's own heading is rough, so it votes for this many headings to either side. */
const VOTE_SPREAD = 3;
/** An edge lies on a line when it is within this many headings and pixels of it. */
const HEADING_SLACK = 11;
const PIXEL_SLACK = 1.7;
const LEAST_VOTES = 4;
const LEAST_EDGES = 12;
const MOST_PEAKS = 160;
const MOST_LINES = 32;
/** Stripes and wood grain all run one way, and must leave room for the sheet's other sides. */
const MOST_PARALLELS = 5;
const PARALLEL = Math.cos(Math.PI / 18);

const ANGLES = Array.from({ length: HEADINGS }, (_, i) => (i * 2 * Math.PI) / HEADINGS);
const COSINES = ANGLES.map(Math.cos);
const SINES = ANGLES.map(Math.sin);

/** A line with the edges that lie on it, whichever of their sides is the lighter. */
export type EdgeLine = { line: Line; edges: Edge[] };

/** The straight lines that most edges lie on, strongest first. */
export function houghLines(edges: Edge[], size: Size): EdgeLine[] {
  const byHeading = ANGLES.map((): Edge[] => []);
  for (const edge of edges) byHeading[headingOf(edge)].push(edge);

  const found: EdgeLine[] = [];
  const taken = new Set<Edge>();
  for (const peak of peaksOf(byHeading, size)) {
    const parallels = found.filter(({ line }) => dotProduct(line, peak) > PARALLEL);
    if (parallels.length >= MOST_PARALLELS) continue;
    const fresh = edgesOn(peak, byHeading).filter(edge => !taken.has(edge));
    if (fresh.length < LEAST_EDGES) continue;

    const line = fitLine(fresh, peak);
    const own = edgesOn(line, byHeading);
    own.forEach(edge => taken.add(edge));
    found.push({ line, edges: own.concat(edgesOn(reverseLine(line), byHeading)) });
    if (found.length === MOST_LINES) break;
  }
  return found;
}

const headingOf = ({ dx, dy }: Line) =>
  (Math.round((Math.atan2(dy, dx) * HEADINGS) / (2 * Math.PI)) + HEADINGS) % HEADINGS;

function edgesOn(line: Line, byHeading: Edge[][]) {
  const heading = headingOf(line) + HEADINGS;
  const { dx, dy } = line;
  const offset = line.y * dx - line.x * dy;
  const near: Edge[] = [];
  for (let turn = -HEADING_SLACK; turn <= HEADING_SLACK; turn++) {
    const edges = byHeading[(heading + turn) % HEADINGS];
    for (let i = 0; i < edges.length; i++) {
      const edge = edges[i];
      const gap = edge.y * dx - edge.x * dy - offset;
      if (gap >= -PIXEL_SLACK && gap <= PIXEL_SLACK) near.push(edge);
    }
  }
  return near;
}

/** The lines that won more votes than their neighbours. */
function peaksOf(byHeading: Edge[][], size: Size): Line[] {
  const { votes, reach } = voteOn(byHeading, size);
  const peaks: { heading: number; offset: number; count: number }[] = [];
  votes.forEach((row, heading) => {
    const before = votes[(heading + HEADINGS - 1) % HEADINGS];
    const after = votes[(heading + 1) % HEADINGS];
    for (let i = 1; i < 2 * reach; i++) {
      const count = row[i];
      if (count >= LEAST_VOTES && count >= Math.max(row[i - 1], row[i + 1], before[i], after[i])) {
        peaks.push({ heading, offset: i - reach, count });
      }
    }
  });
  return peaks
    .sort((a, b) => b.count - a.count)
    .slice(0, MOST_PEAKS)
    .map(({ heading, offset }) => {
      const dx = COSINES[heading];
      const dy = SINES[heading];
      const { x, y } = offsetPoint({ x: size.width / 2, y: size.height / 2, dx, dy }, 0, offset);
      return { x, y, dx, dy };
    });
}

/** The weight of edges on every line, by its heading and its distance from the picture's centre. */
function voteOn(byHeading: Edge[][], { width, height }: Size) {
  const reach = Math.ceil(Math.hypot(width, height) / 2);
  const votes = ANGLES.map((_, heading) => {
    const row = new Float32Array(2 * reach + 1);
    const dx = COSINES[heading];
    const dy = SINES[heading];
    const origin = reach - (height * dx - width * dy) / 2;
    for (let turn = -VOTE_SPREAD; turn <= VOTE_SPREAD; turn++) {
      for (const edge of byHeading[(heading + turn + HEADINGS) % HEADINGS]) {
        row[Math.round(origin + edge.y * dx - edge.x * dy)] += edge.weight;
      }
    }
    return row;
  });
  return { votes, reach };
}
