import { sum } from 'es-toolkit';
import type { Point } from '../../../../common/geometry';
import { clipToRegion, type Region } from '../../sketchbook/strokes/regions';
import type { Candidate } from './candidateLines';
import type { Detail } from './detail';
import { Footprint } from './Footprint';
import { measureWobble, type Polyline } from '../raster/lines';
import { linearStep } from '../../../../common/statistics';

/** Lines closer than this would run together under a crayon. */
export const ELBOW_ROOM = 7;
const CLARITY = { low: 1.6, high: 6.5 };
const SHORTEST = 16;
const WORTHLESS = 6;
/** A subject with fewer lines changes as if it had this many, so that a new attempt shows. */
const FEW_LINES = 4;

type Room = { isFree: Region; weightAt: (point: Point) => number };

/** The few lines most worth drawing, best first. None doubles another or leaves the free room. */
export function chooseLines(candidates: Candidate[], room: Room, detail: Detail): Polyline[] {
  const taken = new Footprint();
  const freePartsOf = ({ line, clarity }: Candidate) =>
    clipToRegion(line, point => room.isFree(point) && !taken.covers(point))
      .filter(part => part.length >= SHORTEST)
      .map(part => ({ line: part, clarity, worth: worthOf(part, clarity, room) }))
      .filter(({ worth }) => worth >= WORTHLESS);

  let rest = candidates.flatMap(freePartsOf);
  const ranked: typeof rest = [];
  while (rest.length > 0) {
    const [best, ...others] = rest.sort((a, b) => b.worth - a.worth);
    ranked.push(best);
    taken.add(best.line, ELBOW_ROOM);
    rest = others.flatMap(other =>
      other.line.some(point => taken.covers(point)) ? freePartsOf(other) : other,
    );
  }
  const usual = ranked.filter(({ worth }) => worth >= detail.leastWorth).slice(0, detail.mostLines);
  const change = Math.round(Math.max(usual.length, FEW_LINES) * (detail.amount - 1));
  return ranked.slice(0, Math.max(0, usual.length + change)).map(({ line }) => line);
}

/** Long, clear and steady lines are worth most. A squiggle is worth next to nothing. */
function worthOf(line: Polyline, clarity: number, { weightAt }: Room) {
  const sureness = linearStep(clarity, CLARITY) * Math.sqrt(Math.max(1, clarity / CLARITY.high));
  const steadiness = 1 / (1 + measureWobble(line) ** 3);
  return sum(line.map(weightAt)) * sureness * steadiness;
}
