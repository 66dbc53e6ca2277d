import { getCentre, type Point } from '../../../../../common/geometry';
import { flattenPath } from '../../format/readSketch';
import { measureExtent, type Shape, type Sketch } from '../../format/sketch';
import { toPathData } from '../../format/svgShapes';
import { getBottom } from '../geometry/measure';
import { traceOutlineBelow, traceSilhouette } from '../geometry/silhouette';

// The few shapes of a scene that come from no file.

const LINE_WIDTH = 7;
const WAVE = { length: 110, depth: 26 };
const POND_DEPTH = 110;
const SUNK_SHARE_OF_HEIGHT = 0.025;
const LEGS_SHARE_OF_HEIGHT = 0.3;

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

/** Spares the learner the scraps of horizon that would show between legs or wheels. */
export function createMaskBetweenLegs(figure: Sketch): Shape {
  const extent = measureExtent(figure);
  const hips = getBottom(extent) - extent.height * LEGS_SHARE_OF_HEIGHT;
  return createMask(traceOutlineBelow(hips, traceSilhouette(figure.shapes)), figure.steps[0]);
}

/** A row of waves that laps over the bottom of a figure, so that it sits in the water. */
export function createWavesUnder(figure: Sketch, isOnDryLand: boolean): Shape[] {
  const extent = measureExtent(figure);
  const count = Math.ceil(extent.width / WAVE.length);
  const length = (extent.width + WAVE.depth) / count;
  const left = getCentre(extent).x - (count * length) / 2;
  const crests = getBottom(extent) - WAVE.depth - extent.height * SUNK_SHARE_OF_HEIGHT;
  const row = `M${left} ${crests}${` q${length / 2} ${WAVE.depth * 2} ${length} 0`.repeat(count)}`;
  const pond = `A${(count * length) / 2} ${POND_DEPTH} 0 0 1 ${left} ${crests}`;
  const strip = `V${getBottom(extent) + 1} H${left}`;
  const troughs = (isOnDryLand ? [strip, pond] : [strip]).map((underside): Shape => {
    const [water] = flattenPath(`${row} ${underside} Z`);
    return { ...createMask(water, 'waves'), colour: 'water' };
  });
  return [...troughs, createLine(flattenPath(row)[0], 'waves', 'waves')];
}
