import { meanBy, sortBy } from 'es-toolkit';
import { clamp, measureBounds, type Box, type Point } from '../../../../../common/geometry';
import type { Level } from '../../../../../common/levels';
import type { Setting } from '../../library/props';
import { getBottom, getRight, measureFit, measureGroup, ORIGIN } from '../geometry/measure';
import { mirrorSketch, placeSketch, scaleSketch } from '../geometry/transform';
import type { SceneFigure } from '../sceneFigure';
import { canMirror } from '../traits';
import { getAlignmentPoint, HIGHEST_FEET_Y, type FigureArea } from './figureArea';
import { measureFootprint, packFigures, type Footprint, type Rises, type Row } from './packing';
import { getSupport } from './support';

/** Beside a house, a mouse must still be big enough to draw. */
const LEAST_SCALE = 0.42;
const LEAST_RISE = 0.04;
/** The layouts that are tried. */
const RISES: Rises[] = [LEAST_RISE, 0.16, 0.3, 0.45, 0.7].flatMap(back =>
  [0.45, 0.75, 1.05].map(air => ({ back, air })),
);
/** Figures on one level look together, so a back row a whole height up must gain this share in size. */
const COST_OF_RISE = { forTwo: 0.7, forMore: 0.35 };
/** A group that fills less than `enough` of the height looks like a strip, which costs this much. */
const FILLED_HEIGHT = { enough: 0.7, worth: 0.3 };

type Surroundings = { area: FigureArea; level: Level; setting?: Setting };

/** Lays the figures out as one group that fills the area. They come back from back to front. */
export function arrangeFigures(figures: SceneFigure[], surroundings: Surroundings): SceneFigure[] {
  const { area } = surroundings;
  const group = figures.length === 1 ? figures : formGroup(figures, surroundings);
  const extent = measureGroup(group);
  const [from, to] = [getAlignmentPoint(extent, area), getAlignmentPoint(area, area)];
  return group.map(figure => placeSketch(figure, from, to, Math.min(1, measureFit(extent, area))));
}

function formGroup(figures: SceneFigure[], { area, level, setting }: Surroundings) {
  const sized = faceInwards(scaleBySize(figures));
  const rows = chooseRows(sized, setting);
  // A toddler's shapes are not all filled, and a boat's waves would run over its neighbour.
  const canOverlap = (figure: SceneFigure) =>
    level !== 'toddler' && getSupport(figure, setting) === 'ground' && canMirror(figure);
  const footprints = sized.map((one, index) => measureFootprint(one, rows[index], canOverlap(one)));

  const costOfRise = sized.length === 2 ? COST_OF_RISE.forTwo : COST_OF_RISE.forMore;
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
  const placed = sized.map((figure, index) => placeSketch(figure, ORIGIN, shifts[index]));
  return [
    ...placed.filter((_, index) => rows[index] !== 'front'),
    ...placed.filter((_, index) => rows[index] === 'front'),
  ];
}

function scaleBySize(figures: SceneFigure[]) {
  const largestSize = Math.max(...figures.map(figure => figure.size));
  const scales = figures.map(
    ({ size, sizeFactor }) => clamp(size / largestSize, LEAST_SCALE, 1) * sizeFactor,
  );
  return figures.map((figure, index) => scaleSketch(figure, scales[index] / Math.max(...scales)));
}

/** Side views face left, so the figures on the left turn round to face the others. */
const faceInwards = (figures: SceneFigure[]) =>
  figures.map((figure, index) =>
    index < Math.floor(figures.length / 2) && canMirror(figure) ? mirrorSketch(figure) : figure,
  );

/** Fliers go above those who stand. The rest take turns at the front, the shorter ones first. */
function chooseRows(figures: SceneFigure[], setting?: Setting): Row[] {
  // With no water drawn, fish swim above each other as fliers do.
  const isShoal = !setting && figures.every(figure => figure.lives === 'water');
  const standing = figures.filter(figure => !isShoal && getSupport(figure, setting) !== 'nothing');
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
