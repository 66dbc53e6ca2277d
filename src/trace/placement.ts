'worklet';

import { clamp, distance, getDirection, interpolatePoint, type Point } from '../../common/geometry';
import { CANVAS } from '../../common/guide';
import {
  homographyBetween,
  invert,
  multiply,
  project,
  type Homography,
} from '../../common/paper/homography';
import { rectangle } from '../../common/paper/quad';
import { CAMERA_FRAME } from '../../services/camera';
import type { Placement, Plane } from '../../services/storage/overlays';

// This file runs on the UI thread, where a worklet sees only what is defined above it.

export const SCALE = { min: 0.2, max: 2.5 };
export const FRAME_CENTRE = { x: CAMERA_FRAME.width / 2, y: CAMERA_FRAME.height / 2 };
export const FRAME_PLANE: Plane = {
  ...CAMERA_FRAME,
  isFrame: true,
  corners: rectangle(CAMERA_FRAME.width, CAMERA_FRAME.height),
};
export const FIRST_PLACEMENT: Placement = {
  ...FRAME_CENTRE,
  scale: 0.7,
  rotation: 0,
  mirrored: false,
};

/** In the plane's units. Fingers nearer than this say nothing about size or turn. */
const MIN_SPREAD = 1e-4;
const QUARTER_TURN = Math.PI / 2;
const SNAP_RADIANS = (4 * Math.PI) / 180;

export const mapPlaneToFrame = ({ width, height, corners }: Plane) =>
  homographyBetween(rectangle(width, height), corners);

/** The point, turned by `angle` about a pivot and moved `factor` times as far from it. */
export function rotateAbout(point: Point, pivot: Point, angle: number, factor = 1): Point {
  const cos = Math.cos(angle) * factor;
  const sin = Math.sin(angle) * factor;
  const x = point.x - pivot.x;
  const y = point.y - pivot.y;
  return { x: pivot.x + x * cos - y * sin, y: pivot.y + x * sin + y * cos };
}

export const clampToFrame = ({ x, y }: Point, margin = 0): Point => ({
  x: clamp(x, margin, CAMERA_FRAME.width - margin),
  y: clamp(y, margin, CAMERA_FRAME.height - margin),
});

/**
 * The guide cannot be lost. Its centre may go anywhere in the frame, and beyond that for as far as
 * it takes to bring the guide's corner to the middle.
 */
export function keepInReach(placement: Placement, plane: Plane): Placement {
  const toFrame = mapPlaneToFrame(plane);
  const toPlane = invert(toFrame);
  const middle = project(toPlane, FRAME_CENTRE);
  const reach = placement.scale * Math.SQRT1_2;
  const inFrame = project(toPlane, clampToFrame(project(toFrame, placement)));
  const share = Math.min(1, reach / distance(middle, placement));
  const inReach = interpolatePoint(middle, placement, share);
  const isFrameNearer = distance(inFrame, placement) < distance(inReach, placement);
  return { ...placement, ...(isFrameNearer ? inFrame : inReach) };
}

/** A change of plane can leave a scale past a limit, and then it may stay there. */
export const resizeWithinLimits = (scale: number, factor: number) =>
  clamp(scale * factor, Math.min(scale, SCALE.min), Math.max(scale, SCALE.max));

/** The first two fingers in the plane, as their midpoint, spread and direction. */
export function measureGrip(fingers: Point[], plane: Plane) {
  const toPlane = invert(mapPlaneToFrame(plane));
  const first = project(toPlane, fingers[0]);
  const second = project(toPlane, fingers[1] ?? fingers[0]);
  return {
    middle: interpolatePoint(first, second, 0.5),
    spread: distance(first, second),
    angle: getDirection(first, second),
  };
}

/**
 * Drag, pinch and turn as one gesture: the placement that keeps under the fingers whatever was
 * under them before. Fingers are in the camera frame's units.
 */
export function applyGesture(start: Placement, from: Point[], to: Point[], plane: Plane) {
  const before = measureGrip(from, plane);
  const now = measureGrip(to, plane);
  const isPinch = before.spread > MIN_SPREAD && now.spread > MIN_SPREAD;
  const turn = isPinch ? now.angle - before.angle : 0;
  const scale = resizeWithinLimits(start.scale, isPinch ? now.spread / before.spread : 1);

  const turned = rotateAbout(start, before.middle, turn, scale / start.scale);
  const x = turned.x + now.middle.x - before.middle.x;
  const y = turned.y + now.middle.y - before.middle.y;
  return keepInReach({ ...start, x, y, scale, rotation: start.rotation + turn }, plane);
}

/** A guide that is nearly upright, or nearly on its side, made exactly so. Otherwise nothing. */
export function snapUpright(placement: Placement, pivot: Point): Placement | undefined {
  const rotation = Math.round(placement.rotation / QUARTER_TURN) * QUARTER_TURN;
  const turn = rotation - placement.rotation;
  if (Math.abs(turn) > SNAP_RADIANS) return undefined;
  return { ...placement, ...rotateAbout(placement, pivot, turn), rotation };
}

export function mapCanvasToFrame(placement: Placement, plane: Plane): Homography {
  const { x, y, scale, rotation, mirrored } = placement;
  const cos = (Math.cos(rotation) * scale) / CANVAS;
  const sin = (Math.sin(rotation) * scale) / CANVAS;
  const flip = mirrored ? -1 : 1;
  const centre: Homography = [flip, 0, (-flip * CANVAS) / 2, 0, 1, -CANVAS / 2, 0, 0, 1];
  const place: Homography = [cos, -sin, x, sin, cos, y, 0, 0, 1];
  return multiply(mapPlaneToFrame(plane), multiply(place, centre));
}
