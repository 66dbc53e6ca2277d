import sharp from 'sharp';
import type { Point, Size } from '../../../common/geometry';
import { homographyBetween, project } from '../../../common/paper/homography';
import { measureQuadArea, rectangle, type Quad } from '../../../common/paper/quad';
import { rotatePoint } from './camera';
import { createChance, times } from './chance';

const SENSOR_NOISE_LEVELS = 4;
const LENS_BLUR_PX = 0.7;

/**
 * A filled shape on the desk, or a line if it has a width. Lengths are in millimetres, from the
 * sheet's top left corner.
 */
export type Mark = {
  points: Point[];
  colour: string;
  width?: number;
  opacity?: number;
  blur?: number;
};

/** Where in the frame the camera sees the sheet's corners. */
export type View = { sheet: Size; frame: Size; corners: Quad };

export const hsl = (hue: number, saturation: number, lightness: number) =>
  `hsl(${Math.round(hue)},${Math.round(saturation)}%,${Math.round(lightness)}%)`;

export const placePoints = (points: Point[], centre: Point, angle = 0) =>
  points
    .map(point => rotatePoint(point, angle))
    .map(({ x, y }) => ({ x: centre.x + x, y: centre.y + y }));

export function box(centre: Point, width: number, height: number, angle = 0) {
  const centred = placePoints(rectangle(width, height), { x: -width / 2, y: -height / 2 });
  return placePoints(centred, centre, angle);
}

export function oval(centre: Point, width: number, height = width, angle = 0) {
  const circle = times(33, i => rotatePoint({ x: 0.5, y: 0 }, (i * Math.PI) / 16));
  const stretched = circle.map(({ x, y }) => ({ x: x * width, y: y * height }));
  return placePoints(stretched, centre, angle);
}

/** The marks as a phone's camera gives them: in perspective, soft, noisy and through JPEG. */
export async function photograph(marks: Mark[], view: View) {
  const scene = sharp(Buffer.from(buildSvg(marks, view))).flatten({ background: 'grey' });
  const clean = await scene.blur(LENS_BLUR_PX).raw().toBuffer();
  const raw = { ...view.frame, channels: 3 } as const;
  const jpeg = await sharp(addNoise(clean), { raw }).jpeg({ quality: 85 }).toBuffer();
  return { ...raw, data: await sharp(jpeg).raw().toBuffer() };
}

function addNoise(clean: Uint8Array) {
  const chance = createChance(1);
  // A prime length, so that the grain does not repeat from row to row.
  const grain = times(10_007, () => chance.within(SENSOR_NOISE_LEVELS));
  return new Uint8ClampedArray(clean).map((value, i) => value + grain[i % grain.length]);
}

function buildSvg(marks: Mark[], { sheet, frame, corners }: View) {
  const toFrame = homographyBetween(rectangle(sheet.width, sheet.height), corners);
  const pixelsPerMm = Math.sqrt(measureQuadArea(corners) / (sheet.width * sheet.height));
  const isBeforeCamera = ({ x, y }: Point) => toFrame[6] * x + toFrame[7] * y + toFrame[8] > 0.1;

  const shapes = marks.map(({ points, colour, width, opacity = 1, blur }, id) => {
    const seen = points.filter(isBeforeCamera).map(point => project(toFrame, point));
    const paint = width
      ? `fill="none" stroke="${colour}" stroke-opacity="${opacity}" stroke-width="${width * pixelsPerMm}"`
      : `fill="${colour}" fill-opacity="${opacity}"`;
    const pairs = seen.map(({ x, y }) => `${x.toFixed(2)},${y.toFixed(2)}`);
    const shape = `<polyline points="${pairs.join(' ')}" ${paint}/>`;
    if (!blur) return shape;
    return `<filter id="blur${id}" x="-1" y="-1" width="3" height="3">
      <feGaussianBlur stdDeviation="${blur * pixelsPerMm}"/></filter>
      <g filter="url(#blur${id})">${shape}</g>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${frame.width}" height="${frame.height}"
    stroke-linecap="round" stroke-linejoin="round" color-interpolation-filters="sRGB">${shapes.join('')}</svg>`;
}
