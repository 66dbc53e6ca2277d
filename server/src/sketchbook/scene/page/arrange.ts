import { difference, meanBy, sortBy } from 'es-toolkit';
import { measureBounds, type Box, type Point } from '../../../../../common/geometry';
import type { Level } from '../../../../../common/levels';
import type { Setting } from '../../library/props';
import {
  getBottom,
  getRight,
  listShapes,
  measureFit,
  measureGroup,
  ORIGIN,
} from '../geometry/measure';
import { mirrorSketch, placeSketch, scaleSketch } from '../geometry/transform';
import { joinGroups, listSketches, moveGroup, type Group } from '../group';
import { hasPart } from '../parts';
import type { SceneFigure } from '../sceneFigure';
import { canMirror } from '../traits';
import { getAlignmentPoint, HIGHEST_FEET_Y, type FigureArea } from './figureArea';
import { measureFootprint, packFigures, type Footprint, type Rises, type Row } from './packing';
import { chooseScales } from './scales';
import { getSupport, listUnsupported } from './support';

/** Beside a house, a mouse must still be big enough to draw. */
const LEAST_SCALE = 0.42;
const LEAST_RISE = 0.04;
/** The layouts that are tried. */
const RISES: Rises[] = [LEAST_RISE, 0.16, 0.3, 0.45, 0.7, 0.9].flatMap(back =>
  [0.45, 0.75, 1.05].map(air => ({ back, air })),
);
/** Figures on one level look together, so a back row a whole height up must gain this share in size. */
const COST_OF_RISE = { forTwo: 0.7, forThree: 0.6, forMore: 0.2 };
/** A group that fills less than `enough` of the height looks like a strip, which costs this much. */
const FILLED_HEIGHT = { enough: 0.7, worth: 0.3 };

type LayoutOptions = { area: FigureArea; level: Level; setting?: Setting };

/** Lays the groups out as one that fills the area. */
export function arrangeGroups(groups: Group[], options: LayoutOptions): Group {
  const { area } = options;
  const whole = groups.length === 1 ? groups[0] : joinGroups(packGroups(groups, options));
  const extent = measureGroup(listSketches(whole));
  const [from, to] = [getAlignmentPoint(extent, area), getAlignmentPoint(area, area)];
  const scale = Math.min(1, measureFit(extent, area));
  return moveGroup(whole, sketch => placeSketch(sketch, from, to, scale));
}

/** A group is laid out as if it were its lowest figure, with all the group's shapes. */
function mergeGroup(group: Group): SceneFigure {
  const [lowest] = sortBy(group.figures, [figure => -getBottom(measureGroup([figure]))]);
  const size = Math.max(...group.figures.map(figure => figure.size));
  return { ...lowest, size, shapes: listShapes(listSketches(group)) };
}

/** The groups side by side, from back to front. */
function packGroups(unsized: Group[], { area, level, setting }: LayoutOptions) {
  const groups = faceInwards(scaleBySize(unsized));
  const sized = groups.map(mergeGroup);
  const rows = chooseRows(sized, setting);
  // A toddler's shapes are not all filled, a boat's waves would run over its neighbour, and a
  // sword would seem to stab it.
  const canOverlap = (figure: SceneFigure) =>
    level !== 'toddler' &&
    getSupport(figure, setting) === 'ground' &&
    canMirror(figure) &&
    !hasPart(figure, ['sword']);
  const footprints = sized.map((one, index) => measureFootprint(one, rows[index], canOverlap(one)));

  const costOfRise = getCostOfRise(sized.length);
  // An island or a cloud has no depth for a back row to stand in, and nor has a toddler's picture.
  const hasFooting =
    setting?.footingStep && sized.some(one => getSupport(one, setting) === 'ground');
  const isFlat = hasFooting || level === 'toddler';
  const layouts = RISES.filter(({ back }) => !isFlat || back === LEAST_RISE).map(rises => {
    const shifts = packFigures(footprints, rises);
    const extent = measureLayout(footprints, shifts);
    const scale = Math.min(1, measureFit(extent, area));
    const filledHeight = Math.min((extent.height * scale) / area.height, FILLED_HEIGHT.enough);
    const worth = scale * (1 + filledHeight * FILLED_HEIGHT.worth - rises.back ** 2 * costOfRise);
    const isOnGround = footprints.every((footprint, index) => {
      const feetY = getBottom(area) + (getBottom(footprint.box) + shifts[index].y) * scale;
      return !setting || getSupport(sized[index], setting) === 'nothing' || feetY >= HIGHEST_FEET_Y;
    });
    return { shifts, cost: isOnGround ? -worth : rises.back };
  });

  const [{ shifts }] = sortBy(layouts, ['cost']);
  const placed = groups.map((group, index) =>
    moveGroup(group, sketch => placeSketch(sketch, ORIGIN, shifts[index])),
  );
  return [
    ...placed.filter((_, index) => rows[index] !== 'front'),
    ...placed.filter((_, index) => rows[index] === 'front'),
  ];
}

function getCostOfRise(count: number) {
  if (count === 2) return COST_OF_RISE.forTwo;
  return count === 3 ? COST_OF_RISE.forThree : COST_OF_RISE.forMore;
}

function scaleBySize(groups: Group[]) {
  const scales = chooseScales(groups.map(mergeGroup), LEAST_SCALE);
  return groups.map((group, index) =>
    moveGroup(group, sketch => scaleSketch(sketch, scales[index])),
  );
}

/** Side views face left, so the figures on the left turn round to face the others. */
const faceInwards = (groups: Group[]) =>
  groups.map((group, index) => {
    const turns = index < Math.floor(groups.length / 2) && group.figures.every(canMirror);
    return turns ? moveGroup(group, mirrorSketch) : group;
  });

/** Fliers go above those who stand. The rest take turns at the front, the shorter ones first. */
function chooseRows(figures: SceneFigure[], setting?: Setting): Row[] {
  const standing = difference(figures, listUnsupported(figures, setting));
  const inTurn = standing.length > 0 ? standing : figures;
  const [even, odd] = [0, 1].map(turn => inTurn.filter((_, index) => index % 2 === turn));
  const measureHeight = (some: SceneFigure[]) => meanBy(some, one => measureGroup([one]).height);
  const front = Math.round(measureHeight(odd)) < Math.round(measureHeight(even)) ? odd : even;
  return figures.map(figure => {
    if (front.includes(figure)) return 'front';
    return standing.includes(figure) ? 'back' : 'air';
  });
}

function measureLayout(footprints: Footprint[], shifts: Point[]): Box {
  const corners = footprints.flatMap(({ box }, index) => [
    { x: box.x + shifts[index].x, y: box.y + shifts[index].y },
    { x: getRight(box) + shifts[index].x, y: getBottom(box) + shifts[index].y },
  ]);
  return measureBounds(corners);
}
