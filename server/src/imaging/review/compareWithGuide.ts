import { maxBy, partition, sumBy } from 'es-toolkit';
import { measureBounds } from '../../../../common/geometry';
import { measureShare } from '../../../../common/statistics';
import { buildChamferDistance } from './chamfer';
import { comparePart, type Change } from './comparePart';
import type { DrawnLines } from './drawnLines';
import { listPoints, type GuidePart } from './guideParts';
import { canNamePart } from './guideWords';
import type { Match } from './matchGuide';
import { measureDiagonal, NINE_OFFSETS } from './pose';

// Distances are shares of the drawing's diagonal. The numbers were chosen on generated copies of
// guides with one part moved, resized or left out.

const ON_LINE = 0.011;
/** A learner may put a whole part a little off its place. */
const PART_SHIFT = 0.012;
const MIN_SHARE_OF_PART = 0.85;
/** A part with this share of its points this near differs by no more than any hand's wobble. */
const WOBBLE = { distance: 0.022, minShare: 0.75 };
const MIN_SHARE_OF_HATCHING = 0.5;
/** A point further off than this adds no more to its part's error. */
const MAX_ERROR = 0.05;
/** A part is big when its diagonal is this share of its figure's. */
const BIG_SHARE_OF_FIGURE = 0.45;
/** A slanting photo stretches a drawing a little, so less may not be the learner's doing. */
const CLEAR_STRETCH = 1.15;

export type Difference =
  | { kind: 'none' | 'wider' | 'taller' | 'unnamed' }
  | { kind: 'part'; name: string; change: Change };

export type Comparison = {
  /** The subject's parts that follow the guide, the longest first. */
  goodParts: { name: string; isBig: boolean }[];
  difference: Difference;
  /** Whether the guide's hatching was drawn, which may be too sparse to measure as tone. */
  isHatched: boolean;
};

export function compareWithGuide(match: Match): Comparison {
  const { guide, drawn, diagonal } = match;
  const [good, differing] = partition(guide.parts, part => followsGuide(part, match));
  // Of two figures, one may have a good tail and the other a poor one.
  const differingNames = differing.map(({ name }) => name);
  const hatchedShare = measureShare(
    guide.hatching,
    point => drawn.measureDistance(point) <= ON_LINE * diagonal,
  );
  return {
    goodParts: good
      .filter(
        part =>
          canNamePart(part) && part.belongsTo !== 'scenery' && !differingNames.includes(part.name),
      )
      .sort((a, b) => b.points.length - a.points.length)
      .map(part => ({ name: part.name, isBig: isBig(part, guide.parts) })),
    difference: findDifference(match, good, differing),
    isHatched: hatchedShare >= MIN_SHARE_OF_HATCHING,
  };
}

function followsGuide({ points }: GuidePart, { drawn, diagonal }: Match) {
  const shift = PART_SHIFT * diagonal;
  return NINE_OFFSETS.some(offset => {
    const gaps = points.map(({ x, y, angle }) =>
      drawn.measureDistance({ x: x + offset.x * shift, y: y + offset.y * shift, angle }),
    );
    return measureShare(gaps, gap => gap <= ON_LINE * diagonal) >= MIN_SHARE_OF_PART;
  });
}

function isBig(part: GuidePart, parts: GuidePart[]) {
  const figure = parts.filter(
    other => other.figure === part.figure && other.belongsTo === part.belongsTo,
  );
  const measureSize = (chosen: GuidePart[]) => measureDiagonal(measureBounds(listPoints(chosen)));
  return measureSize([part]) >= measureSize(figure) * BIG_SHARE_OF_FIGURE;
}

function findDifference(match: Match, good: GuidePart[], differing: GuidePart[]): Difference {
  const { drawn, diagonal, stretch } = match;
  const measureError = ({ points }: GuidePart) =>
    sumBy(points, point => Math.min(MAX_ERROR, drawn.measureDistance(point) / diagonal) ** 2);
  const worst = maxBy(differing, measureError);
  const change = worst && comparePart(worst.points, findSpareLines(match, good), diagonal);
  const isOnlyWobble = change === 'shape' && differing.every(part => staysClose(part, match));
  const differs = worst && change && !isOnlyWobble;
  if (differs && canNamePart(worst)) return { kind: 'part', name: worst.name, change };
  if (stretch >= CLEAR_STRETCH) return { kind: 'wider' };
  if (stretch <= 1 / CLEAR_STRETCH) return { kind: 'taller' };
  return { kind: differs ? 'unnamed' : 'none' };
}

function staysClose({ points }: GuidePart, { drawn, diagonal }: Match) {
  const close = measureShare(
    points,
    point => drawn.measureDistance(point) <= WOBBLE.distance * diagonal,
  );
  return close >= WOBBLE.minShare;
}

/** The drawn lines that neither the good parts nor the guide's hatching and construction account for. */
function findSpareLines({ guide, drawn, diagonal }: Match, good: GuidePart[]): DrawnLines {
  const known = [...listPoints(good), ...guide.hatching, ...guide.construction];
  const measureToKnown = buildChamferDistance(known, drawn.size);
  const points = drawn.points.filter(point => measureToKnown(point) > ON_LINE * diagonal);
  return { size: drawn.size, points, measureDistance: buildChamferDistance(points, drawn.size) };
}
