import { findKey, sumBy } from 'es-toolkit';
import { getCentre, measureBounds, type Box, measureLength } from '../../../../common/geometry';
import { nameOtherPart } from '../strokes/cutPieces';
import { isClosed } from '../strokes/lineTraits';
import { getFigureKey, type Label } from './cuePlan';
import type { PencilLine } from './planLines';

const PLACES = {
  quarter: 1 / 4,
  third: 1 / 3,
  half: 1 / 2,
  twoThirds: 2 / 3,
  threeQuarters: 3 / 4,
};
const SIZES = { third: 1 / 3, half: 1 / 2, same: 1, oneAndAHalf: 1.5, twice: 2 };
const PROPORTIONS = { oneAndAHalf: 1.5, twice: 2, thrice: 3 };
/** How far a measure may be from the fraction that is said, as a share of that fraction. */
const TOLERANCE = 0.08;
/** In canvas units. Between the two, a pair is neither clearly level nor clearly not. */
const PAIR_OFFSET = { level: 8, clear: 20 };

/** A circle goes 0.79 of the way round its box. A lone arch, which bounds nothing, goes 0.52. */
const MIN_RULER_SHARE_OF_PERIMETER = 0.58;

type Ruler = { name: 'head' | 'body' | 'first'; box: Box };

/** A measured fact that places a cue's lines against what is already drawn, if a simple one is true. */
export function findCheck(
  group: PencilLine[],
  label: Label,
  lines: PencilLine[],
): string | undefined {
  if (label === 'inside' || label === 'onward' || label === 'more' || label === 'next')
    return undefined;
  const [first] = group;
  const earlier = lines.slice(0, lines.indexOf(first)).filter(line => !line.isInside);
  const isUnfinished = lines.some(
    line => line.shape === first.shape && line.part === first.part && !group.includes(line),
  );
  if (isUnfinished || earlier.length === 0) {
    const whole = lines.filter(line => line.shape === first.shape);
    const isRing = isClosed(whole.flatMap(line => line.points));
    return isRing ? checkProportions(measureLines(whole)) : undefined;
  }

  const box = measureLines(group);
  if (label === 'other')
    return checkPair(box, measureLines(earlier.filter(line => line.part === first.part)));

  const rulers = listRulers(first, earlier);
  const around = rulers.find(ruler => contains(ruler.box, box));
  const place = around && checkPlace(box, around);
  if (place || group.length > 1) return place;
  return rulers.map(ruler => checkSize(box, ruler)).find(Boolean);
}

export function checkProportions({ width, height }: Box) {
  if (isAbout(width / height, 1)) return 'own_even';
  const times = nameFraction(PROPORTIONS, Math.max(width / height, height / width));
  return times && `own_${width > height ? 'wide' : 'tall'}_${times}`;
}

/** The finished shapes of the same figure that a learner can measure against. */
function listRulers({ shape }: PencilLine, earlier: PencilLine[]): Ruler[] {
  const finished = earlier.filter(
    line => line.shape !== shape && getFigureKey(line.shape) === getFigureKey(shape),
  );
  const named = (['head', 'body'] as const).flatMap(name => {
    const lines = finished.filter(line => line.part === nameOtherPart(shape, name));
    return canBeRuler(lines) && lines[0].part !== shape.part
      ? [{ name, box: measureLines(lines) }]
      : [];
  });
  const firstShape = finished.filter(line => line.shape === earlier[0].shape);
  if (named.length > 0 || !canBeRuler(firstShape)) return named;
  return [{ name: 'first', box: measureLines(firstShape) }];
}

function canBeRuler(lines: PencilLine[]) {
  if (lines.length === 0) return false;
  const { width, height } = measureLines(lines);
  const length = sumBy(lines, line => measureLength(line.points));
  return length >= 2 * (width + height) * MIN_RULER_SHARE_OF_PERIMETER;
}

function checkPair(box: Box, first: Box) {
  const drop = getCentre(box).y - getCentre(first).y;
  if (Math.abs(drop) < PAIR_OFFSET.level) return 'pair_level';
  if (Math.abs(drop) < PAIR_OFFSET.clear) return undefined;
  return drop > 0 ? 'pair_lower' : 'pair_higher';
}

function checkPlace(box: Box, ruler: Ruler) {
  if (box.height > ruler.box.height / 2) return undefined;
  const place = nameFraction(PLACES, (getCentre(box).y - ruler.box.y) / ruler.box.height);
  return place && `${ruler.name}_down_${place}`;
}

function checkSize(box: Box, ruler: Ruler) {
  const side = box.width > box.height ? 'width' : 'height';
  const size = nameFraction(SIZES, box[side] / ruler.box[side]);
  return size && `${ruler.name}_${side}_${size}`;
}

const isAbout = (value: number, target: number) => Math.abs(value / target - 1) <= TOLERANCE;

const nameFraction = (fractions: Record<string, number>, value: number) =>
  findKey(fractions, fraction => isAbout(value, fraction));

const measureLines = (lines: PencilLine[]) => measureBounds(lines.flatMap(line => line.points));

const contains = (outer: Box, inner: Box) =>
  inner.x >= outer.x &&
  inner.y >= outer.y &&
  inner.x + inner.width <= outer.x + outer.width &&
  inner.y + inner.height <= outer.y + outer.height;
