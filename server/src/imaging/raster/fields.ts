import { gaussianBlur } from './filters';
import { stepFrom } from './lines';
import { createPlane, indexToPoint, sampleBilinear, type Plane } from './plane';

/** At each pixel, how strongly a line shows there, and the direction straight across it. */
export type Field = { strength: Plane; across: Plane };

// The numbers were chosen by eye on photos of pets and toys.

/** Directions are averaged by a blur of this sigma, so that tangled fur cancels out. */
const POOLING_SIGMA_PX = 1.8;
/** Turns the slope of a blurred edge back into about the height of its step. */
const SLOPE_TO_STEP = 2.5;
/** The blurs before a valley's direction and its depth are measured, and the one after. */
const VALLEY_SIGMA_PX = { direction: 1.8, depth: 1, result: 0.8 };
/** A valley is compared with what lies this far to each side. */
const VALLEY_REACH_PX = 5;
/** This share of the difference between the two sides is taken off, since unequal sides mean an edge. */
const ASYMMETRY_PENALTY = 0.25;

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
  // The cosine and sine of twice the gradient's angle, so that opposite slopes add up.
  const cos = gaussianBlur(
    createPlane(mask, pixel => xx.data[pixel] - yy.data[pixel]),
    POOLING_SIGMA_PX,
  ).data;
  const sin = gaussianBlur(
    createPlane(mask, pixel => 2 * xy.data[pixel]),
    POOLING_SIGMA_PX,
  ).data;
  return {
    strength: createMaskedPlane(
      mask,
      pixel => SLOPE_TO_STEP * Math.sqrt(Math.hypot(cos[pixel], sin[pixel])),
    ),
    across: createMaskedPlane(mask, pixel => Math.atan2(sin[pixel], cos[pixel]) / 2),
  };
}

/** The middles of thin dark lines, such as a mouth or a seam: darker than both their sides. */
export function detectValleys(lightness: Plane, mask: Plane): Field {
  const { data, width } = gaussianBlur(lightness, VALLEY_SIGMA_PX.direction);
  // The direction of the greatest curvature, from the Hessian.
  const across = createMaskedPlane(mask, pixel => {
    const [above, below] = [pixel - width, pixel + width];
    const bendX = data[pixel - 1] + data[pixel + 1];
    const bendY = data[above] + data[below];
    const twist = (data[above - 1] + data[below + 1] - data[above + 1] - data[below - 1]) / 2;
    return Math.atan2(twist, bendX - bendY) / 2;
  });
  const detail = gaussianBlur(lightness, VALLEY_SIGMA_PX.depth);
  const strength = createMaskedPlane(mask, pixel => {
    const point = indexToPoint(mask, pixel);
    const oneSide = sampleBilinear(detail, stepFrom(point, across.data[pixel], VALLEY_REACH_PX));
    const otherSide = sampleBilinear(detail, stepFrom(point, across.data[pixel], -VALLEY_REACH_PX));
    const penalty = Math.abs(oneSide - otherSide) * ASYMMETRY_PENALTY;
    return Math.max(0, Math.min(oneSide, otherSide) - penalty - detail.data[pixel]);
  });
  return { strength: gaussianBlur(strength, VALLEY_SIGMA_PX.result), across };
}

const createMaskedPlane = (mask: Plane, getValue: (pixel: number) => number) =>
  createPlane(mask, pixel => (mask.data[pixel] > 0 ? getValue(pixel) : 0));
