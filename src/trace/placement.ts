import {
  getDirection,
  interpolatePoint,
  clamp,
  distance,
  scalePoint,
  type Point,
  type Size,
} from '../../common/geometry';
import { CANVAS } from '../../common/guide';
import { homographyBetween, invert, project, type Homography } from '../../common/paper/homography';
import { mapQuad, rectangle } from '../../common/paper/quad';
import { CAMERA_FRAME } from '../../services/camera';
import type { Placement, Sheet } from '../../services/storage/overlays';

// These run on the UI thread, where a worklet sees only what is defined above it.

/** The plane that the guide lies in: a sheet of paper, or else the camera frame itself. */
export type Surface = Size & { toFrame: Homography };

export const SCALE = { min: 0.2, max: 2.5 };

export const FIRST_PLACEMENT: Placement = {
  x: CAMERA_FRAME.width / 2,
  y: CAMERA_FRAME.height / 2,
  scale: 0.75,
  rotation: 0,
  mirrored: false,
};

/** Fingers nearer than this are one touch, and say nothing about size or turn. */
const LEAST_SPREAD = 1e-4;

export function createSurface(sheet: Sheet | null): Surface {
  const { width, height } = sheet ?? CAMERA_FRAME;
  const flat = rectangle(width, height);
  return { width, height, toFrame: homographyBetween(flat, sheet?.corners ?? flat) };
}

/** Keeps the guide's centre on the surface, so that it cannot be lost. */
export function withinLimits(placement: Placement, surface: Surface): Placement {
  'worklet';
  return {
    ...placement,
    x: clamp(placement.x, 0, surface.width),
    y: clamp(placement.y, 0, surface.height),
    scale: clamp(placement.scale, SCALE.min, SCALE.max),
  };
}

/** `origin`, plus `offset` turned by `angle` and stretched by `factor`. */
function reach(origin: Point, offset: Point, angle: number, factor: number): Point {
  'worklet';
  const cos = Math.cos(angle) * factor;
  const sin = Math.sin(angle) * factor;
  return {
    x: origin.x + offset.x * cos - offset.y * sin,
    y: origin.y + offset.x * sin + offset.y * cos,
  };
}

/** The first two fingers on the surface, as their midpoint, spread and direction. */
function measureTouches(fingers: Point[], surface: Surface) {
  'worklet';
  const toSurface = invert(surface.toFrame);
  const first = project(toSurface, fingers[0]);
  const second = project(toSurface, fingers[1] ?? fingers[0]);
  return {
    middle: interpolatePoint(first, second, 0.5),
    spread: distance(first, second),
    angle: getDirection(first, second),
  };
}

/**
 * Drag, pinch and turn as one gesture: the placement that keeps under the fingers whatever was
 * under them at the start. Fingers are in the camera frame's units.
 */
export function applyGesture(
  start: Placement,
  from: Point[],
  to: Point[],
  surface: Surface,
): Placement {
  'worklet';
  const before = measureTouches(from, surface);
  const now = measureTouches(to, surface);
  const isPinch = before.spread > LEAST_SPREAD && now.spread > LEAST_SPREAD;
  const turn = isPinch ? now.angle - before.angle : 0;
  const scale = isPinch
    ? clamp((start.scale * now.spread) / before.spread, SCALE.min, SCALE.max)
    : start.scale;

  const offset = { x: start.x - before.middle.x, y: start.y - before.middle.y };
  const centre = reach(now.middle, offset, turn, scale / start.scale);
  return withinLimits({ ...start, ...centre, scale, rotation: start.rotation + turn }, surface);
}

/** The map from the guide's canvas to a view of the camera frame that is `viewWidth` wide. */
export function createViewTransform(
  placement: Placement,
  surface: Surface,
  viewWidth: number,
): Homography {
  'worklet';
  // A patch at the centre fixes the whole map, and always lies in front of the lens.
  const patch = rectangle(CANVAS / 20, CANVAS / 20);
  const onCanvas = mapQuad(patch, ({ x, y }) => ({ x: CANVAS / 2 + x, y: CANVAS / 2 + y }));
  const inView = mapQuad(patch, ({ x, y }) => {
    const offset = { x: placement.mirrored ? -x : x, y };
    const inFrame = project(
      surface.toFrame,
      reach(placement, offset, placement.rotation, placement.scale / CANVAS),
    );
    return scalePoint(inFrame, viewWidth);
  });
  return homographyBetween(onCanvas, inView);
}
