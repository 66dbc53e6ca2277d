import { gaussianBlur } from './filters';
import { stepFrom } from './lines';
import { createPlane, indexToPoint, sampleBilinear, type Plane } from './plane';

/** At each pixel, how strongly a line shows there, and the direction straight across it. */
export type Field = { strength: Plane; across: Plane };

/** Directions are pooled over this radius, so that tangled fur cancels out. */
const POOLING = 1.8;
/** Turns the slope of a blurred edge back into about the height of its step. */
const SLOPE_TO_STEP = 2.5;
const CREASE_BLUR = 1.8;
const CREASE_REACH = 5;

/** Where one colour meets another, by Di Zenzo's structure tensor. */
export function detectEdges(channels: Plane[], mask: Plane, blur: number): Field {
  const { width } = mask;
  const [xx, xy, yy] = [0, 1, 2].map(() => createPlane(mask, () => 0));
  for (const { data } of channels.map(channel => gaussianBlur(channel, blur))) {
    for (let pixel = width; pixel < data.length - width; pixel++) {
      const dx = data[pixel + 1] - data[pixel - 1];
      const dy = data[pixel + width] - data[pixel - width];
      xx.data[pixel] += dx * dx;
      xy.data[pixel] += dx * dy;
      yy.data[pixel] += dy * dy;
    }
  }
  const cos = gaussianBlur(
    createPlane(mask, pixel => xx.data[pixel] - yy.data[pixel]),
    POOLING,
  ).data;
  const sin = gaussianBlur(
    createPlane(mask, pixel => 2 * xy.data[pixel]),
    POOLING,
  ).data;
  return {
    strength: within(mask, pixel => SLOPE_TO_STEP * Math.sqrt(Math.hypot(cos[pixel], sin[pixel]))),
    across: within(mask, pixel => Math.atan2(sin[pixel], cos[pixel]) / 2),
  };
}

/** The middles of thin dark lines, such as a mouth or a seam: darker than both their sides. */
export function detectValleys(lightness: Plane, mask: Plane): Field {
  const { data, width } = gaussianBlur(lightness, CREASE_BLUR);
  const across = within(mask, pixel => {
    const [above, below] = [pixel - width, pixel + width];
    const bendX = data[pixel - 1] + data[pixel + 1];
    const bendY = data[above] + data[below];
    const twist = (data[above - 1] + data[below + 1] - data[above + 1] - data[below - 1]) / 2;
    return Math.atan2(twist, bendX - bendY) / 2;
  });
  const sharp = gaussianBlur(lightness, 1);
  const strength = within(mask, pixel => {
    const point = indexToPoint(mask, pixel);
    const oneSide = sampleBilinear(sharp, stepFrom(point, across.data[pixel], CREASE_REACH));
    const otherSide = sampleBilinear(sharp, stepFrom(point, across.data[pixel], -CREASE_REACH));
    const lopsidedness = Math.abs(oneSide - otherSide) / 4;
    return Math.max(0, Math.min(oneSide, otherSide) - lopsidedness - sharp.data[pixel]);
  });
  return { strength: gaussianBlur(strength, 0.8), across };
}

const within = (mask: Plane, valueOf: (pixel: number) => number) =>
  createPlane(mask, pixel => (mask.data[pixel] > 0 ? valueOf(pixel) : 0));
