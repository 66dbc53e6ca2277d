import { getCentre, clamp, type Box, type Point } from '../../../../common/geometry';
import { CANVAS } from '../../../../common/guide';
import { cv, withMats } from '../raster/openCv';
import type { RgbImage } from '../raster/readImage';
import { createPlane, type Plane } from '../raster/plane';

/**
 * Tracing works on a square view that the subject fills, so that lengths in pixels mean the
 * same for every photo.
 */
export const VIEW = { width: 500, height: 500 };
const FILLED_SHARE = 0.86;

/** The square of the photo that the view shows, given the box round the subject. */
export function frameAround(subject: Box): Box {
  const side = Math.max(subject.width, subject.height) / FILLED_SHARE;
  const { x, y } = getCentre(subject);
  return { x: x - side / 2, y: y - side / 2, width: side, height: side };
}

/** Takes a point of the photo to where a frame shows it. */
export const inView =
  (frame: Box) =>
  (point: Point): Point => ({
    x: ((point.x - frame.x) / frame.width) * VIEW.width,
    y: ((point.y - frame.y) / frame.height) * VIEW.height,
  });

/** Takes a point of the view back to the photo. */
export const inPhoto =
  (frame: Box) =>
  (point: Point): Point => ({
    x: frame.x + (point.x / VIEW.width) * frame.width,
    y: frame.y + (point.y / VIEW.height) * frame.height,
  });

const CANVAS_SCALE = CANVAS / VIEW.width;

export const onCanvas = ({ x, y }: Point): Point => ({
  x: clamp(x * CANVAS_SCALE, 0, CANVAS),
  y: clamp(y * CANVAS_SCALE, 0, CANVAS),
});

export const fromCanvas = ({ x, y }: Point): Point => ({
  x: x / CANVAS_SCALE,
  y: y / CANVAS_SCALE,
});

/** CIELAB, each channel from 0 to 255. Distances in it match how different colours look. */
export type Colours = [lightness: Plane, greenToRed: Plane, blueToYellow: Plane];

export function coloursOf(image: RgbImage): Colours {
  const lab = withMats(own => {
    const pixels = own(cv.matFromArray(image.height, image.width, cv.CV_8UC3, image.data));
    cv.cvtColor(pixels, pixels, cv.COLOR_RGB2Lab);
    return pixels.data.slice();
  });
  const channel = (offset: number) => createPlane(image, pixel => lab[pixel * 3 + offset]);
  return [channel(0), channel(1), channel(2)];
}
