import { maxBy } from 'es-toolkit';
import { distance, type Point } from '../../../../../common/geometry';
import { sampleSides, type Field } from '../../raster/fields';
import { angleDifference, getLastPoint, stepFrom, type Polyline } from '../../raster/lines';
import { indexToPoint, pointToIndex, sampleBilinear } from '../../raster/plane';
import { OccupancyGrid } from './OccupancyGrid';

/** In levels of contrast, out of 255. */
const MIN_STRENGTH = { toStart: 14, toContinue: 7 };
/** A ridge ends where it fades to this share of its running average. */
const FADED_SHARE = 0.3;
const RUNNING_AVERAGE_PX = 20;
const MAX_TURN_RADIANS = 0.6;
/** Each step of one pixel may slip sideways by one of these, to stay on top of the ridge. */
const SIDESTEPS_PX = [0, -0.25, 0.25, -0.5, 0.5];
/** A ridge that comes back this near to its start, after this length, is a ring. */
const RING_PX = { maxGap: 2, minLength: 20 };
const MAX_LENGTH_PX = 2000;
const RIDGE_RADIUS_PX = 2;
/** A ridge is marked as visited this far behind its tip, so that it stops where it crosses itself. */
const MARKING_LAG_PX = 6;

/** The lines along which a field is strongest. Each ends at a corner or at a stronger line. */
export function traceRidges(field: Field): Polyline[] {
  const visited = new OccupancyGrid();
  const ridges: Polyline[] = [];
  for (const pixel of findRidgePixels(field)) {
    const start = indexToPoint(field.strength, pixel);
    if (visited.covers(start)) continue;
    const heading = field.across.data[pixel] + Math.PI / 2;
    const forwards = followRidge(field, visited, start, heading);
    const isClosed = getLastPoint(forwards) === start;
    const backwards = isClosed ? [] : followRidge(field, visited, start, heading + Math.PI);
    const ridge = [...backwards.reverse(), start, ...forwards];
    visited.add(ridge, RIDGE_RADIUS_PX);
    ridges.push(ridge);
  }
  return ridges;
}

/** Non-maximum suppression: the pixels that are stronger than both their sides, strongest first. */
function findRidgePixels({ strength, across }: Field) {
  const pixels: number[] = [];
  for (let pixel = 0; pixel < strength.data.length; pixel++) {
    const value = strength.data[pixel];
    if (value < MIN_STRENGTH.toStart) continue;
    const { oneSide, otherSide } = sampleSides(strength, pixel, across.data[pixel], 1);
    if (value >= oneSide && value >= otherSide) pixels.push(pixel);
  }
  return pixels.sort((a, b) => strength.data[b] - strength.data[a]);
}

function followRidge(
  { strength, across }: Field,
  visited: OccupancyGrid,
  start: Point,
  startHeading: number,
) {
  const line: Polyline = [];
  let heading = startHeading;
  let average = sampleBilinear(strength, start);

  while (line.length < MAX_LENGTH_PX) {
    const ahead = stepFrom(line.at(-1) ?? start, heading, 1);
    const choices = SIDESTEPS_PX.map(aside => stepFrom(ahead, heading + Math.PI / 2, aside));
    const next = maxBy(choices, point => sampleBilinear(strength, point)) ?? ahead;
    const closesRing = line.length > RING_PX.minLength && distance(next, start) < RING_PX.maxGap;
    if (closesRing) return [...line, start];

    // A ridge runs both ways, so angles are compared doubled.
    const along = across.data[pointToIndex(across, next)] + Math.PI / 2;
    const turn = angleDifference(2 * heading, 2 * along) / 2;
    const value = sampleBilinear(strength, next);
    const hasFaded = value < Math.max(MIN_STRENGTH.toContinue, FADED_SHARE * average);
    if (hasFaded || Math.abs(turn) > MAX_TURN_RADIANS || visited.covers(next)) break;

    line.push(next);
    // The first points stay unmarked, so that a ring can close on them.
    if (line.length > 2 * MARKING_LAG_PX) {
      visited.add([line[line.length - MARKING_LAG_PX]], RIDGE_RADIUS_PX);
    }
    heading += turn;
    average += (value - average) / RUNNING_AVERAGE_PX;
  }
  return line;
}
