import {
  clamp,
  getCentre,
  scalePoint,
  type Box,
  type Point,
  type Size,
} from '../../../../common/geometry';
import { CANVAS } from '../../../../common/guide';
import { cv, withMats } from '../raster/openCv';
import { createPlane, type Plane } from '../raster/plane';
import type { RgbImage } from '../raster/readImage';

/**
 * Tracing works on a square view that the subject fills, so that lengths in pixels mean the
 * same for every photo. The square of the photo that it shows is its frame.
 */
export const VIEW = { width: 500, height: 500 };
/** The subject's longer side takes up this share of the view. */
export const FILLED_SHARE = 0.86;
const CANVAS_UNITS_PER_PX = CANVAS / VIEW.width;

export function frameSubject(subject: Box): Box {
  const side = Math.max(subject.width, subject.height) / FILLED_SHARE;
  const { x, y } = getCentre(subject);
  return { x: x - side / 2, y: y - side / 2, width: side, height: side };
}

export const photoToView = (point: Point, frame: Box): Point => ({
  x: ((point.x - frame.x) / frame.width) * VIEW.width,
  y: ((point.y - frame.y) / frame.height) * VIEW.height,
});

export const viewToPhoto = (point: Point, frame: Box): Point => ({
  x: frame.x + (point.x / VIEW.width) * frame.width,
  y: frame.y + (point.y / VIEW.height) * frame.height,
});

export const viewToCanvas = (point: Point) => scalePoint(point, CANVAS_UNITS_PER_PX);

export const canvasToView = (point: Point) => scalePoint(point, 1 / CANVAS_UNITS_PER_PX);

export const clampToCanvas = ({ x, y }: Point): Point => ({
  x: clamp(x, 0, CANVAS),
  y: clamp(y, 0, CANVAS),
});

/** Clockwise from the top left. */
export const listCorners = ({ width, height }: Size): Point[] => [
  { x: 0, y: 0 },
  { x: width, y: 0 },
  { x: width, y: height },
  { x: 0, y: height },
];

export const MAX_LEVEL = 255;

/** CIELAB, each channel in levels from 0 to 255. Its hues run from green to red and from blue to yellow. */
export type LabImage = { lightness: Plane; hues: Plane[] };

export function convertToLab(image: RgbImage): LabImage {
  const lab = withMats(own => {
    const pixels = own(cv.matFromArray(image.height, image.width, cv.CV_8UC3, image.data));
    cv.cvtColor(pixels, pixels, cv.COLOR_RGB2Lab);
    return pixels.data.slice();
  });
  const [lightness, ...hues] = [0, 1, 2].map(channel =>
    createPlane(image, pixel => lab[pixel * 3 + channel]),
  );
  return { lightness, hues };
}
