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
import type { Plane } from '../raster/plane';
import type { RgbImage } from '../raster/readImage';

/**
 * Tracing works on a square view that the subject fills, so that lengths in pixels mean the
 * same for every photo. The square of the photo that it shows is its frame.
 */
export const VIEW = { width: 500, height: 500 };
/** The subject's longer side takes up this share of the view. */
const FILLED_SHARE = 0.86;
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

/** What the view shows of a frame of the photo. */
export type Crop = { lab: LabImage; frame: Box; photo: Size };

/** Where the frame overhangs the photo, the photo's edge repeats. */
export function cropPhoto(photo: RgbImage, frame: Box): Crop {
  const zoom = VIEW.width / frame.width;
  // Warping alone would alias, so a big photo is first shrunk by averaging.
  const shrink = Math.min(1, zoom);
  const enlarge = zoom / shrink;
  // A shift by whole pixels adds no blur.
  const toView = [enlarge, 0, -Math.round(frame.x * zoom), 0, enlarge, -Math.round(frame.y * zoom)];

  const [lightness, ...hues] = withMats(own => {
    const pixels = own(cv.matFromArray(photo.height, photo.width, cv.CV_8UC3, photo.data));
    const matrix = own(cv.matFromArray(2, 3, cv.CV_64F, toView));
    const channels = own(new cv.MatVector());
    cv.resize(pixels, pixels, new cv.Size(0, 0), shrink, shrink, cv.INTER_AREA);
    cv.warpAffine(pixels, pixels, matrix, VIEW, cv.INTER_LINEAR, cv.BORDER_REPLICATE);
    cv.cvtColor(pixels, pixels, cv.COLOR_RGB2Lab);
    cv.split(pixels, channels);
    return [0, 1, 2].map(index => ({
      ...VIEW,
      data: new Float32Array(own(channels.get(index)).data),
    }));
  });
  return { lab: { lightness, hues }, frame, photo };
}
