import { compact } from 'es-toolkit';
import { distance, type Point } from '../../../../../../common/geometry';
import type { Level } from '../../../../../../common/levels';
import { densify } from '../../../strokes/regions';
import { isNear } from '../../geometry/silhouette';
import type { SceneFigure } from '../../sceneFigure';
import type { LineRecipe } from '../relationTable';
import { findSpot } from '../spots';
import { stretchLine } from '../stretchLine';
import { shiftHosts, traceBodies, type Pair } from './spacing';

/** A shorter line would not be noticed. */
const SHORTEST_LINE = 90;
/** How finely the open stretch between two figures is measured. */
const SAMPLE_GAP = 15;

type Ends = [from: Point, to: Point];

/** Moves the hosts away until a line that lies in the gap has the length that it asks for. */
export function makeRoomForLine(pair: Pair, recipe: LineRecipe): Pair {
  if (!recipe.lengthInGap) return pair;
  const ends = findEnds(pair, pair.hosts[0], recipe);
  return shiftHosts(pair, Math.max(0, recipe.lengthInGap - (ends ? distance(...ends) : 0)));
}

/** A rope goes to every host, and a line in the gap only to the nearest. Nothing if one has no room. */
export function drawLines(pair: Pair, recipe: LineRecipe, level: Level) {
  const hosts = recipe.lengthInGap ? pair.hosts.slice(0, 1) : pair.hosts;
  const lines = compact(hosts.map(host => findEnds(pair, host, recipe)))
    .filter(ends => distance(...ends) >= SHORTEST_LINE)
    .map(ends => stretchLine(recipe.file, ...ends, level));
  return lines.length === hosts.length ? lines : undefined;
}

function findEnds({ guests }: Pair, host: SceneFigure, recipe: LineRecipe): Ends | undefined {
  const [start, end] = [findSpot(guests[0], recipe.from, 1), findSpot(host, recipe.to, -1)];
  if (!start || !end) return undefined;
  if (!recipe.lengthInGap) return [start, end];

  const [left, right] = [guests, [host]].map(traceBodies);
  const points = densify([start, end], SAMPLE_GAP);
  const first = points.findLastIndex(point => isNear(point, left)) + 1;
  const last = points.findIndex(point => isNear(point, right)) - 1;
  return first < last ? [points[first], points[last]] : undefined;
}
