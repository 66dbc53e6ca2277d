import { minBy } from 'es-toolkit';
import {
  clamp,
  distance,
  interpolatePoint,
  measureLength,
  type Point,
} from '../../../../common/geometry';
import { isMovement } from './movements';
import type { Piece } from './sketch';

const ENTRY = /^(?:(-?\d+),(-?\d+) )?(?:(\w+) )?(\w+)$/;

/**
 * Reads `data-move` into the pieces of each of an element's lines. It holds one movement for
 * every line (`pointUp`), or a list of places where pieces start (`319,405 curveDown; 739,692 tail point`).
 */
export function readPieces(attribute: string, lines: Point[][]): Piece[][] {
  const pieces = lines.map((): Piece[] => []);
  const entries = attribute.split(';').map(entry => entry.trim());

  for (const entry of entries.filter(Boolean)) {
    const [, x, y, partName, movement = ''] = ENTRY.exec(entry) ?? [];
    if (!isMovement(movement)) throw new Error(`"${entry}" in data-move names no movement`);

    const start = x && findNearestPlace({ x: Number(x), y: Number(y) }, lines);
    if (start) pieces[start.lineIndex].push({ from: start.share, movement, partName });
    else for (const list of pieces) list.push({ from: 0, movement, partName });
  }
  return pieces;
}

function findNearestPlace(point: Point, lines: Point[][]) {
  const places = lines.flatMap((line, lineIndex) =>
    projectOnEachSegment(point, line).map(({ share, gap }) => ({ lineIndex, share, gap })),
  );
  // Nothing starts at the end of a line, though another line may start at the same spot.
  return minBy(
    places.filter(place => place.share < 1),
    place => place.gap,
  );
}

/** For each segment, how far along the line its nearest place to the point is, and how near. */
function projectOnEachSegment(point: Point, line: Point[]) {
  const length = measureLength(line);
  const places: { share: number; gap: number }[] = [];
  let along = 0;
  for (let index = 1; index < line.length; index++) {
    const start = line[index - 1];
    const nearest = projectOnSegment(point, start, line[index]);
    places.push({
      share: (along + distance(start, nearest)) / length,
      gap: distance(point, nearest),
    });
    along += distance(start, line[index]);
  }
  return places;
}

function projectOnSegment(point: Point, start: Point, end: Point) {
  const squaredLength = distance(start, end) ** 2;
  if (squaredLength === 0) return start;
  const dot = (point.x - start.x) * (end.x - start.x) + (point.y - start.y) * (end.y - start.y);
  return interpolatePoint(start, end, clamp(dot / squaredLength, 0, 1));
}
