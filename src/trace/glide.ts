'worklet';

import { interpolatePoint } from '../../common/geometry';
import { mapQuad, measureTurn, type Quad } from '../../common/paper/quad';
import { rotateAbout } from './placement';

const findMiddle = (quad: Quad) => interpolatePoint(quad[0], quad[2], 0.5);

const rotateQuad = (quad: Quad, angle: number) =>
  mapQuad(quad, corner => rotateAbout(corner, findMiddle(quad), angle));

/** A quad part of the way to another. It turns, since sliding each corner would collapse it. */
export function interpolateQuad(from: Quad, to: Quad, share: number): Quad {
  const turn = measureTurn(from, to);
  const start = rotateQuad(from, turn * share);
  const end = rotateQuad(to, turn * (share - 1));
  const [a, b, c, d] = start.map((corner, i) => interpolatePoint(corner, end[i], share));
  return [a, b, c, d];
}
