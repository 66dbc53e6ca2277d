import { distance, type Point } from '../../../../common/geometry';
import type { Field } from '../raster/fields';
import { Footprint } from './Footprint';
import { getLastPoint, stepFrom, angleDifference, type Polyline } from '../raster/lines';
import { pointToIndex, indexToPoint, sampleBilinear } from '../raster/plane';

const WEAKEST_START = 14;
const WEAKEST_CREST = 7;
/** A line ends where it fades to this share of its strength so far. */
const FADED = 0.3;
const SHARPEST_TURN = 0.6;
const SIDESTEPS = [0, -0.25, 0.25, -0.5, 0.5];
const SHORTEST_RING = 20;
const MOST_STEPS = 2000;
const CREST_RADIUS = 2;
const TRAIL_LAG = 6;

/** The lines along which a field is strongest. Each ends at a corner or at a stronger line. */
export function crestsOf(field: Field): Polyline[] {
  const walked = new Footprint();
  const crests: Polyline[] = [];
  for (const pixel of startsIn(field)) {
    const start = indexToPoint(field.strength, pixel);
    if (walked.covers(start)) continue;
    const heading = field.across.data[pixel] + Math.PI / 2;
    const onwards = walk(field, walked, start, heading);
    const back =
      getLastPoint(onwards) === start ? [] : walk(field, walked, start, heading + Math.PI);
    const crest = [...back.reverse(), start, ...onwards];
    walked.add(crest, CREST_RADIUS);
    crests.push(crest);
  }
  return crests;
}

/** The pixels on a crest, strongest first. */
function startsIn({ strength, across }: Field) {
  const starts: number[] = [];
  strength.data.forEach((value, pixel) => {
    if (value < WEAKEST_START) return;
    const sides = [-1, 1].map(side =>
      stepFrom(indexToPoint(strength, pixel), across.data[pixel], side),
    );
    if (sides.every(side => sampleBilinear(strength, side) <= value)) starts.push(pixel);
  });
  return starts.sort((a, b) => strength.data[b] - strength.data[a]);
}

function walk({ strength, across }: Field, walked: Footprint, start: Point, heading: number) {
  const line: Polyline = [];
  let usual = sampleBilinear(strength, start);
  while (line.length < MOST_STEPS) {
    const ahead = stepFrom(line.at(-1) ?? start, heading, 1);
    const next = SIDESTEPS.map(aside => stepFrom(ahead, heading + Math.PI / 2, aside)).reduce(
      (best, point) =>
        sampleBilinear(strength, point) > sampleBilinear(strength, best) ? point : best,
    );
    if (line.length > SHORTEST_RING && distance(next, start) < 2) return [...line, start];

    // A crest runs both ways, so angles are compared doubled.
    const along = across.data[pointToIndex(across, next)] + Math.PI / 2;
    const turn = angleDifference(2 * heading, 2 * along) / 2;
    const here = sampleBilinear(strength, next);
    const hasFaded = here < Math.max(WEAKEST_CREST, FADED * usual);
    if (hasFaded || Math.abs(turn) > SHARPEST_TURN || walked.covers(next)) break;

    line.push(next);
    // The trail is marked a little way behind, so that a walk stops when it crosses itself.
    if (line.length > 2 * TRAIL_LAG) walked.add([line[line.length - TRAIL_LAG]], CREST_RADIUS);
    heading += turn;
    usual += (here - usual) / 20;
  }
  return line;
}
