import { getCentre, type Box, type Point } from '../../../../../common/geometry';
import { CANVAS } from '../../../../../common/guide';
import { flattenPath } from '../../format/readSketch';
import { measureExtent, type Shape, type Sketch } from '../../format/sketch';
import { toPathData } from '../../format/svgShapes';
import type { Subject } from '../../library/subjects';
import { getBottom } from '../geometry/measure';
import { traceOutlineBelow, traceSilhouette } from '../geometry/silhouette';
import { getSupport } from './support';

// The few shapes of a scene that come from no file.

const LINE_WIDTH = 7;
const WAVE = { length: 110, depth: 26 };
const POND_DEPTH = 110;
const SUNK_SHARE_OF_HEIGHT = 0.025;
const LEGS_SHARE_OF_HEIGHT = 0.3;
/** Feet that differ by less than this in height look level. */
const LEAST_DEPTH = 45;
/** How far the ground reaches past the feet and stays from the page's sides, and how it curves up. */
const GROUND = { behindFeet: 45, beforeFeet: 50, margin: 25, bulge: 70 };

const FRAMES = {
  square: toPathData('rect', { x: '60', y: '60', width: '880', height: '880', rx: '30' }),
  round: toPathData('circle', { cx: '500', cy: '500', r: '465' }),
};
export type Frame = keyof typeof FRAMES;

const createLine = (points: Point[], step: string, part: string): Shape => ({
  points,
  step,
  part,
  width: LINE_WIDTH,
  fill: 'none',
  role: 'line',
});

const createMask = (points: Point[], step: string): Shape => ({
  points,
  step,
  width: 0,
  fill: 'white',
  role: 'line',
});

export const createFrame = (frame: Frame) =>
  createLine(flattenPath(FRAMES[frame])[0], 'pictureFrame', 'outline');

/** On a bare page, one who stands further back would seem to float without ground under them all. */
export function createGround(figures: Subject[]): Shape[] {
  const standing = figures.filter(figure => getSupport(figure) === 'ground');
  const feet = standing.map(figure => getBottom(measureExtent(figure)));
  const [furthest, nearest] = [Math.min(...feet), Math.max(...feet)];
  if (nearest - furthest < LEAST_DEPTH) return [];

  const [left, right] = [GROUND.margin, CANVAS - GROUND.margin];
  const horizon = furthest - GROUND.behindFeet;
  const line = `M${left} ${horizon} Q${CANVAS / 2} ${horizon - GROUND.bulge} ${right} ${horizon}`;
  const front = nearest + GROUND.beforeFeet;
  const nearEdge = `Q${right} ${front} ${CANVAS / 2} ${front} Q${left} ${front} ${left} ${nearest}`;
  const [patch] = flattenPath(`${line} V${nearest} ${nearEdge} Z`);
  return [
    { ...createMask(patch, 'ground'), fill: 'none', colour: 'grass' },
    createLine(flattenPath(line)[0], 'ground', 'ground'),
    ...standing.map(createMaskBetweenLegs),
  ];
}

/** Spares the learner the scraps of horizon that would show between legs or wheels. */
export function createMaskBetweenLegs(figure: Sketch): Shape {
  const extent = measureExtent(figure);
  const hips = getBottom(extent) - extent.height * LEGS_SHARE_OF_HEIGHT;
  return createMask(traceOutlineBelow(hips, traceSilhouette(figure.shapes)), figure.steps[0]);
}

/** A row of waves that laps over the bottom of a figure, so that it sits in the water. */
export function createWavesUnder(figure: Sketch, isOnDryLand: boolean): Shape[] {
  const extent = measureExtent(figure);
  const { shapes } = createWater(extent, 1);
  if (!isOnDryLand) return shapes;
  const { row, left, crests, width } = traceWaves(extent);
  const pond = `${row} A${width / 2} ${POND_DEPTH} 0 0 1 ${left} ${crests} Z`;
  return [createPatchOfWater(pond), ...shapes];
}

/** Waves along the bottom of a box, and the water under them to `depth` below it. */
export function createWater(box: Box, depth: number): Sketch {
  const { row, left } = traceWaves(box);
  const water = createPatchOfWater(`${row} V${getBottom(box) + depth} H${left} Z`);
  const line = createLine(flattenPath(row)[0], 'waves', 'waves');
  return { shapes: [water, line], steps: ['waves'], anchors: {} };
}

function traceWaves(box: Box) {
  const count = Math.ceil(box.width / WAVE.length);
  const width = box.width + WAVE.depth;
  const left = getCentre(box).x - width / 2;
  const crests = getBottom(box) - WAVE.depth - box.height * SUNK_SHARE_OF_HEIGHT;
  const wave = ` q${width / count / 2} ${WAVE.depth * 2} ${width / count} 0`;
  return { row: `M${left} ${crests}${wave.repeat(count)}`, left, crests, width };
}

const createPatchOfWater = (path: string): Shape => ({
  ...createMask(flattenPath(path)[0], 'waves'),
  colour: 'water',
});
