import {
  getCentre,
  distance,
  measureLength,
  type Box,
  type Point,
} from '../../../../common/geometry';
import { areaOf, encloses, largest, piecesOf, type Part } from './parts';
import { shapeOf } from './shapeOf';

const RATIOS = {
  tiny: 1 / 8,
  quarter: 1 / 4,
  third: 1 / 3,
  half: 1 / 2,
  threeQuarters: 3 / 4,
  same: 1,
  oneAndAHalf: 1.5,
  twice: 2,
  threeTimes: 3,
  manyTimes: 4.5,
};
const USUAL_YARDSTICKS = ['head', 'body', 'mainShape'];
const PAIRS = ['ears', 'horns', 'antlers', 'feelers', 'arms'];
/** The widest gap between a whole shape's ends, as a share of its length. */
const CLOSED = 0.06;
const TOUCHING = 30;

/** How a part's longer side compares with the same side of a part that is easy to see. */
export function sizeOf(part: Part, others: Part[]) {
  const yardstick =
    USUAL_YARDSTICKS.flatMap(key => others.filter(other => other.key === key)).at(0) ??
    others.at(0);
  if (!yardstick) return undefined;

  const { box } = largest(piecesOf(part)) ?? part;
  const side = box.height >= box.width ? 'height' : 'width';
  const measured = (box[side] + 1) / (yardstick.box[side] + 1);
  const errorOf = (ratio: number) => Math.abs(Math.log(measured / ratio));
  const [[ratio]] = Object.entries(RATIOS).sort(([, a], [, b]) => errorOf(a) - errorOf(b));
  return { side, ratio, yardstick };
}

/** Where a part sits, from a part that is on the paper by then. */
export function placeOf(part: Part, others: Part[]) {
  const earlier = others.filter(
    other =>
      other.steps[0] < part.steps[0] ||
      (other.steps[0] === part.steps[0] && areaOf(other.box) > areaOf(part.box)),
  );
  const holder = earlier.findLast(other =>
    piecesOf(other).some(piece => encloses(piece.box, part.box)),
  );
  if (holder) return { place: 'inside', landmark: holder };

  const landmark = largest(earlier.filter(other => touches(part, other))) ?? largest(earlier);
  if (!landmark) return undefined;
  if (encloses(part.box, landmark.box)) return { place: 'around', landmark };

  const sides = new Set(piecesOf(part).map(piece => sideOf(getCentre(piece.box), landmark.box)));
  const isOnBothSides = sides.size === 2 && sides.has('left') && sides.has('right');
  return {
    place: isOnBothSides ? 'bothSides' : sideOf(getCentre(part.box), landmark.box),
    landmark,
  };
}

/** Nothing where strokes are no guide to it: near legs, for one, are part of the body's outline. */
export function countOf(part: Part) {
  const pieces = piecesOf(part);
  const areWhole = pieces.every(
    ({ line }) =>
      shapeOf(line) === 'dot' ||
      distance(line[0], line[line.length - 1]) < measureLength(line) * CLOSED,
  );
  const isPair = PAIRS.includes(part.name) && pieces.length === 2;
  return part.name !== 'legs' && (areWhole || isPair) ? pieces.length : undefined;
}

/** The side of its own first shape at which the pencil goes down. */
export function startOf(part: Part) {
  const [{ line, box }] = piecesOf(part);
  return sideOf(line[0], box);
}

export function sideOf(point: Point, box: Box) {
  const across = (point.x - getCentre(box).x) / (box.width + 1);
  const down = (point.y - getCentre(box).y) / (box.height + 1);
  if (Math.abs(across) > Math.abs(down)) return across < 0 ? 'left' : 'right';
  return down < 0 ? 'top' : 'bottom';
}

/** A part that is tucked behind another ends on that one's outline. */
function touches(part: Part, other: Part) {
  const ends = part.lines.flatMap(line => [line[0], line[line.length - 1]]);
  return other.lines.some(line =>
    line.some(point => ends.some(end => distance(point, end) < TOUCHING)),
  );
}
