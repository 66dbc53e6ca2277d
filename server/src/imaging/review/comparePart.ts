import { maxBy, meanBy, minBy, range, sortBy } from 'es-toolkit';
import { measureBounds, type Box, isInBox } from '../../../../common/geometry';
import { measureShare } from '../../../../common/statistics';
import { pointToIndex } from '../raster/plane';
import { subsample, type LinePoint } from './chamfer';
import type { DrawnLines } from './drawnLines';
import { computeMatrix, createPose, refinePose, transformPoints, type Pose } from './pose';

// Distances are shares of the whole drawing's diagonal. The numbers were chosen on generated copies
// of guides with one part moved, resized or left out.

const SAMPLE_POINTS = 40;
/** The part is looked for on a grid of this spacing, so many places each way, at each of the sizes. */
const SEARCH_GRID = { spacing: 0.02, places: 4, scales: [0.65, 1, 1.45] };
const REFINED_STARTS = 4;
const REFINING_STEPS = [0.1, 0.04, 0.015];
const LIKELY_POSE = { maxRotationRadians: 0.2, maxScale: 1.9 };
/** A point further off than this is unmatched, and pulls on the fit no more. */
const MAX_PULL = 0.02;
/** The part is found when this share of its points lie within this distance of a drawn line. */
const FOUND = { share: 0.75, distance: 0.005 };
/** The smallest changes that anyone would notice. */
const NOTICEABLE = { shift: 0.025, scale: 1.2 };
/** The size of a part thinner than this, such as the height of a smile, cannot be measured. */
const MIN_MEASURABLE_SIDE = 0.04;
/** A part is missing when there are fewer spare pixels of line round it than this share of its length. */
const MISSING = { reach: 0.04, shareOfLength: 0.35 };

export type Change =
  | 'missing'
  | 'bigger'
  | 'smaller'
  | 'wider'
  | 'narrower'
  | 'taller'
  | 'shorter'
  | 'higher'
  | 'lower'
  | 'left'
  | 'right'
  | 'shape';

/**
 * How a part differs, given that it is not where the guide has it. `spare` holds the drawn lines
 * that no other part accounts for.
 */
export function comparePart(part: LinePoint[], spare: DrawnLines, diagonal: number): Change {
  // The padding gives a straight line a box with an area.
  const box = padBox(measureBounds(part), 1);
  const surroundings = padBox(box, MISSING.reach * diagonal);
  const found = findPart(part, box, spare, diagonal);
  if (found) return describeChange(createPose(box), found, diagonal);

  const nearby = spare.points.filter(point => isInBox(point, surroundings));
  const lengthPx = new Set(part.map(point => pointToIndex(spare.size, point))).size;
  return nearby.length < lengthPx * MISSING.shareOfLength ? 'missing' : 'shape';
}

function findPart(points: LinePoint[], box: Box, spare: DrawnLines, diagonal: number) {
  const sample = subsample(points, SAMPLE_POINTS);
  const measureDistances = (pose: Pose) =>
    transformPoints(sample, computeMatrix(box, pose)).map(
      point => spare.measureDistance(point) / diagonal,
    );
  const isLikely = ({ width, height, rotation }: Pose) =>
    Math.abs(rotation) <= LIKELY_POSE.maxRotationRadians &&
    [width / box.width, height / box.height].every(
      scale => Math.max(scale, 1 / scale) <= LIKELY_POSE.maxScale,
    );
  const measureCost = (pose: Pose) =>
    isLikely(pose) ? meanBy(measureDistances(pose), gap => Math.min(gap, MAX_PULL)) : Infinity;

  const starts = listStartingPoses(box, diagonal).map(pose => ({ pose, cost: measureCost(pose) }));
  const fits = sortBy(starts, ['cost'])
    .slice(0, REFINED_STARTS)
    .map(({ pose }) => refinePose(pose, REFINING_STEPS, measureCost))
    .filter(
      ({ pose }) =>
        measureShare(measureDistances(pose), gap => gap <= FOUND.distance) >= FOUND.share,
    );
  return minBy(fits, ({ cost }) => cost)?.pose;
}

function listStartingPoses(box: Box, diagonal: number): Pose[] {
  const { places, spacing, scales } = SEARCH_GRID;
  const shifts = range(-places, places + 1).map(place => place * spacing * diagonal);
  const { x, y, width, height } = createPose(box);
  return shifts.flatMap(down =>
    shifts.flatMap(across =>
      scales.map(scale => ({
        x: x + across,
        y: y + down,
        width: width * scale,
        height: height * scale,
        rotation: 0,
      })),
    ),
  );
}

/** The largest change, with each counted in multiples of the smallest that is noticeable. */
function describeChange(guide: Pose, drawn: Pose, diagonal: number): Change {
  function measureGrowth(side: 'width' | 'height') {
    if (Math.max(guide[side], drawn[side]) < MIN_MEASURABLE_SIDE * diagonal) return 0;
    return Math.log(drawn[side] / guide[side]) / Math.log(NOTICEABLE.scale);
  }
  const [wider, taller] = [measureGrowth('width'), measureGrowth('height')];
  if (wider >= 1 && taller >= 1) return 'bigger';
  if (wider <= -1 && taller <= -1) return 'smaller';

  const right = (drawn.x - guide.x) / (NOTICEABLE.shift * diagonal);
  const lower = (drawn.y - guide.y) / (NOTICEABLE.shift * diagonal);
  const changes: { change: Change; amount: number }[] = [
    { change: wider > 0 ? 'wider' : 'narrower', amount: Math.abs(wider) },
    { change: taller > 0 ? 'taller' : 'shorter', amount: Math.abs(taller) },
    { change: right > 0 ? 'right' : 'left', amount: Math.abs(right) },
    { change: lower > 0 ? 'lower' : 'higher', amount: Math.abs(lower) },
  ];
  const noticeable = changes.filter(({ amount }) => amount >= 1);
  return maxBy(noticeable, ({ amount }) => amount)?.change ?? 'shape';
}

const padBox = ({ x, y, width, height }: Box, margin: number): Box => ({
  x: x - margin,
  y: y - margin,
  width: width + 2 * margin,
  height: height + 2 * margin,
});
