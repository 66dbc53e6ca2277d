import { maxBy, minBy, sortBy } from 'es-toolkit';
import { getCentre } from '../../../../common/geometry';
import { CANVAS } from '../../../../common/guide';
import { translate } from '../text/texts';
import {
  findSide,
  liesInside,
  liesTowards,
  measureBox,
  measurePlace,
  measureSize,
  surrounds,
  touches,
} from './measure';
import { isSameFigure, type Part, type Picture } from './picture';

export const PAGE = { x: 0, y: 0, width: CANVAS, height: CANVAS };

/** The parts that anyone can find, best first. */
const USUAL_LANDMARKS = ['head', 'face', 'body', 'mainShape', 'walls'];

const SIZE_RATIOS = [
  ['tiny', 1 / 8],
  ['quarter', 1 / 4],
  ['third', 1 / 3],
  ['half', 1 / 2],
  ['threeQuarters', 3 / 4],
  ['same', 1],
  ['oneAndAHalf', 1.5],
  ['twice', 2],
  ['threeTimes', 3],
  ['manyTimes', 4.5],
] as const;
const PAGE_SHARES = [
  ['small', 0.25],
  ['half', 0.5],
  ['whole', 0.85],
] as const;

/** Compares the part's longer side with the same side of a part that is easy to find. */
export function describeSize(part: Part, picture: Picture) {
  const size = measureSize(part);
  const others = listLandmarks(part, picture);
  const yardstick = findUsualLandmark(others) ?? maxBy(others, measureArea);
  if (!yardstick?.label) {
    const share = findNearest(PAGE_SHARES, size.length / CANVAS);
    return translate(picture.language, `coach:size.${share}`);
  }

  const side = size.height >= size.width ? 'height' : 'width';
  const ratio = findNearest(SIZE_RATIOS, size[side] / measureSize(yardstick)[side]);
  return translate(picture.language, `coach:size.${side}.${ratio}`, { other: yardstick.label });
}

export function describePlace(
  part: Part,
  picture: Picture,
  landmark = pickLandmark(part, picture),
) {
  if (landmark?.label) {
    const measured = measurePlace(part, landmark);
    if (!measured) return translate(picture.language, 'coach:litUp');
    const place = simplifySide(measured, picture);
    return translate(picture.language, `coach:where.${place}`, { other: landmark.label });
  }
  const centre = getCentre(measureBox(part));
  const side = findSide(centre, PAGE);
  const place = liesTowards(side, centre, PAGE) ? simplifySide(side, picture) : 'middle';
  return translate(picture.language, `coach:page.${place}`);
}

export function describeStart(part: Part, picture: Picture) {
  const side = findSide(part.lines[0][0], measureBox(part));
  return translate(picture.language, `coach:start.${simplifySide(side, picture)}`);
}

/** A part that is on the paper by then: the one that this part lies on, goes round, or joins. */
export function pickLandmark(part: Part, picture: Picture) {
  const drawnBefore = picture.parts.slice(0, picture.parts.indexOf(part));
  const earlier = listLandmarks(part, picture).filter(other => drawnBefore.includes(other));

  const holders = earlier.filter(other => liesInside(part, other));
  if (holders.length > 0) return findUsualLandmark(holders) ?? minBy(holders, measureArea);
  const surrounded = findUsualLandmark(earlier.filter(other => surrounds(part, other)));
  if (surrounded) return surrounded;
  const joined = earlier.filter(other => touches(part, other) || touches(other, part));
  return maxBy(joined.length > 0 ? joined : earlier, measureArea);
}

/** A whole figure is placed on the page instead, and so is scenery. */
function listLandmarks(part: Part, { parts, figures }: Picture) {
  const isScenery = figures.length > 0 && !part.subject;
  if (isScenery || figures.includes(part)) return [];
  return parts.filter(
    other => other !== part && other.label && other.lines.length > 0 && isSameFigure(other, part),
  );
}

const measureArea = (part: Part) => measureSize(part).area;

const findUsualLandmark = (parts: Part[]) =>
  USUAL_LANDMARKS.flatMap(name => parts.filter(part => part.name === name)).at(0);

/** Toddlers do not know left from right yet. */
const simplifySide = <Place extends string>(place: Place, { level }: Picture) =>
  level === 'toddler' && (place === 'left' || place === 'right') ? 'side' : place;

function findNearest<Name>(ratios: readonly (readonly [Name, number])[], measured: number) {
  const [[name]] = sortBy(ratios, [([, ratio]) => Math.abs(Math.log(measured / ratio))]);
  return name;
}
