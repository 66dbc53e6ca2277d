import { getCentre, type Box, type Point, type Size } from '../../../../common/geometry';
import type { LinePoint } from './chamfer';

const MAX_MOVES_PER_STEP = 12;

/** Where a box of points is laid: its centre, its size, and its rotation in radians. */
export type Pose = Point & Size & { rotation: number };

/** An affine map, in the order of SVG's `matrix(a b c d e f)`. */
export type Matrix = [number, number, number, number, number, number];

/** Staying put, and a step to each side and each corner. */
export const NINE_OFFSETS = [0, -1, 1].flatMap(y => [0, -1, 1].map(x => ({ x, y })));

export const measureDiagonal = ({ width, height }: Size) => Math.hypot(width, height);

/** The pose that leaves a box where it is. */
export function createPose(box: Box): Pose {
  const { x, y } = getCentre(box);
  return { x, y, width: box.width, height: box.height, rotation: 0 };
}

export function computeMatrix(box: Box, pose: Pose): Matrix {
  const [cos, sin] = [Math.cos(pose.rotation), Math.sin(pose.rotation)];
  const [scaleX, scaleY] = [pose.width / box.width, pose.height / box.height];
  const [a, b, c, d] = [cos * scaleX, sin * scaleX, -sin * scaleY, cos * scaleY];
  const { x, y } = getCentre(box);
  return [a, b, c, d, pose.x - a * x - c * y, pose.y - b * x - d * y];
}

export function transformPoints(points: LinePoint[], [a, b, c, d, e, f]: Matrix): LinePoint[] {
  const rotation = Math.atan2(b, a);
  return points.map(({ x, y, angle }) => ({
    x: a * x + c * y + e,
    y: b * x + d * y + f,
    angle: angle + rotation,
  }));
}

/** Hill climbing: takes the best small move again and again. Each step is a share of the size. */
export function refinePose(start: Pose, steps: number[], measureCost: (pose: Pose) => number) {
  let best = { pose: start, cost: measureCost(start) };
  for (const step of steps) {
    for (let move = 0; move < MAX_MOVES_PER_STEP; move++) {
      const from = best.pose;
      for (const pose of [...listMoves(from, step), ...listMoves(from, -step)]) {
        const cost = measureCost(pose);
        if (cost < best.cost) best = { pose, cost };
      }
      if (best.pose === from) break;
    }
  }
  return best;
}

const listMoves = (pose: Pose, step: number): Pose[] => [
  { ...pose, x: pose.x + pose.width * step },
  { ...pose, y: pose.y + pose.height * step },
  { ...pose, width: pose.width * (1 + step) },
  { ...pose, height: pose.height * (1 + step) },
  { ...pose, rotation: pose.rotation + step },
];
