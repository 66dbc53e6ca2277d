'worklet';

import { multiply, type Homography } from '../../common/paper/homography';

/** The eye's distance from a tilted view, in that view's points. */
export const PERSPECTIVE = 1000;
/** A view that is tilted further than this is edge-on, and cannot be stretched back. */
const MAX_TILT_SINE = 0.99;

/**
 * A homography as five simple transforms about a view's centre, from the innermost outwards. Angles
 * are in radians. Android cannot give one view a general matrix, but it can nest these.
 */
export type NestedTransforms = {
  innerTurn: number;
  tilt: number;
  middleTurn: number;
  stretch: { x: number; y: number };
  outerTurn: number;
  shift: { x: number; y: number };
};

/** The singular value decomposition of a 2×2 matrix: a turn, a stretch and another turn. */
function decomposeLinear(a: number, b: number, c: number, d: number) {
  const turning = { size: Math.hypot(a + d, c - b) / 2, angle: Math.atan2(c - b, a + d) };
  const mirroring = { size: Math.hypot(a - d, c + b) / 2, angle: Math.atan2(c + b, a - d) };
  return {
    middleTurn: (turning.angle - mirroring.angle) / 2,
    stretch: { x: turning.size + mirroring.size, y: turning.size - mirroring.size },
    outerTurn: (turning.angle + mirroring.angle) / 2,
  };
}

/** `map` takes points that are measured from the view's centre. */
export function decomposeHomography(map: Homography): NestedTransforms {
  const shift = { x: map[2] / map[8], y: map[5] / map[8] };
  const slope = { x: map[6] / map[8], y: map[7] / map[8] };

  // The view is first turned so that it recedes straight upwards, and then tilted back.
  const innerTurn = -Math.PI / 2 - Math.atan2(slope.y, slope.x);
  const tilt = Math.asin(Math.min(MAX_TILT_SINE, Math.hypot(slope.x, slope.y) * PERSPECTIVE));

  // What is left, once the shift, that turn and the tilt's foreshortening are undone, is linear.
  const cos = Math.cos(innerTurn);
  const sin = Math.sin(innerTurn);
  const unshift: Homography = [1, 0, -shift.x, 0, 1, -shift.y, 0, 0, 1];
  const unturn: Homography = [cos, sin / Math.cos(tilt), 0, -sin, cos / Math.cos(tilt), 0, 0, 0, 1];
  const [a, b, , c, d] = multiply(unshift, multiply(map, unturn)).map(value => value / map[8]);
  return { innerTurn, tilt, ...decomposeLinear(a, b, c, d), shift };
}
