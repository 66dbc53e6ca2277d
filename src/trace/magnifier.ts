'worklet';

import { clamp, type Point } from '../../common/geometry';
import type { Homography } from '../../common/paper/homography';
import { CAMERA_FRAME } from '../../services/camera';
import { FRAME_CENTRE } from './placement';

export const MAX_MAGNIFICATION = 4;
/** A line's start stays within this share of the way from the view's middle to its edge. */
const START_WITHIN_SHARE = 0.6;

/** How many times the frame is enlarged, and which point of it shows in the middle. */
export type Zoom = Point & { factor: number };

/** Keeps the enlarged frame over the whole view. */
export function clampZoom({ x, y, factor }: Zoom): Zoom {
  const halfWidth = FRAME_CENTRE.x / factor;
  const halfHeight = FRAME_CENTRE.y / factor;
  return {
    x: clamp(x, halfWidth, CAMERA_FRAME.width - halfWidth),
    y: clamp(y, halfHeight, CAMERA_FRAME.height - halfHeight),
    factor,
  };
}

/** Centres on the lines being drawn. When they do not fit, it keeps their start in view. */
export function aimZoom(factor: number, centre: Point, start: Point): Zoom {
  const reachX = (FRAME_CENTRE.x / factor) * START_WITHIN_SHARE;
  const reachY = (FRAME_CENTRE.y / factor) * START_WITHIN_SHARE;
  return clampZoom({
    x: clamp(centre.x, start.x - reachX, start.x + reachX),
    y: clamp(centre.y, start.y - reachY, start.y + reachY),
    factor,
  });
}

/** The map from the frame to a view of it that is `viewWidth` wide. */
export function mapFrameToView({ x, y, factor }: Zoom, viewWidth: number): Homography {
  const scale = factor * viewWidth;
  const left = FRAME_CENTRE.x * viewWidth - x * scale;
  const top = FRAME_CENTRE.y * viewWidth - y * scale;
  return [scale, 0, left, 0, scale, top, 0, 0, 1];
}
