import { gaussianBlur } from './filters';
import { createBlankPlane, indexToPoint, sampleBilinear, type Plane } from './plane';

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
  const gradients = sumGradients(channels.map(channel => gaussianBlur(channel, blur)));
  const cos = gaussianBlur(gradients.cos, POOLING_SIGMA_PX).data;
  const sin = gaussianBlur(gradients.sin, POOLING_SIGMA_PX).data;

  const [strength, across] = [createBlankPlane(mask), createBlankPlane(mask)];
  for (let pixel = 0; pixel < mask.data.length; pixel++) {
    if (mask.data[pixel] === 0) continue;
    const squaredSlope = Math.sqrt(cos[pixel] * cos[pixel] + sin[pixel] * sin[pixel]);
    strength.data[pixel] = SLOPE_TO_STEP * Math.sqrt(squaredSlope);
    across.data[pixel] = Math.atan2(sin[pixel], cos[pixel]) / 2;
  }
  return { strength, across };
}

/** The squared slope times the cosine and sine of twice its angle, so that opposite slopes add up. */
function sumGradients(channels: Plane[]) {
  const [cos, sin] = [createBlankPlane(channels[0]), createBlankPlane(channels[0])];
  for (const { data, width } of channels) {
    for (let pixel = width; pixel < data.length - width; pixel++) {
      const dx = data[pixel + 1] - data[pixel - 1];
      const dy = data[pixel + width] - data[pixel - width];
      cos.data[pixel] += dx * dx - dy * dy;
      sin.data[pixel] += 2 * dx * dy;
    }
  }
  return { cos, sin };
}

/** The middles of thin dark lines, such as a mouth or a seam: darker than both their sides. */
export function detectValleys(lightness: Plane, mask: Plane): Field {
  const across = findCurvatureDirections(gaussianBlur(lightness, VALLEY_SIGMA_PX.direction), mask);
  const detail = gaussianBlur(lightness, VALLEY_SIGMA_PX.depth);

  const strength = createBlankPlane(mask);
  for (let pixel = 0; pixel < mask.data.length; pixel++) {
    if (mask.data[pixel] === 0) continue;
    const { oneSide, otherSide } = sampleSides(detail, pixel, across.data[pixel], VALLEY_REACH_PX);
    const penalty = Math.abs(oneSide - otherSide) * ASYMMETRY_PENALTY;
    strength.data[pixel] = Math.max(0, Math.min(oneSide, otherSide) - penalty - detail.data[pixel]);
  }
  return { strength: gaussianBlur(strength, VALLEY_SIGMA_PX.result), across };
}

/** The direction of the greatest curvature at each pixel of the mask, from the Hessian. */
function findCurvatureDirections({ data, width }: Plane, mask: Plane) {
  const directions = createBlankPlane(mask);
  for (let pixel = width + 1; pixel < data.length - width - 1; pixel++) {
    if (mask.data[pixel] === 0) continue;
    const above = pixel - width;
    const below = pixel + width;
    const bendX = data[pixel - 1] + data[pixel + 1];
    const bendY = data[above] + data[below];
    const twist = (data[above - 1] + data[below + 1] - data[above + 1] - data[below - 1]) / 2;
    directions.data[pixel] = Math.atan2(twist, bendX - bendY) / 2;
  }
  return directions;
}

/** The values that lie `reach` away from a pixel, in a direction and in the opposite one. */
export function sampleSides(plane: Plane, pixel: number, direction: number, reach: number) {
  const { x, y } = indexToPoint(plane, pixel);
  const dx = Math.cos(direction) * reach;
  const dy = Math.sin(direction) * reach;
  return {
    oneSide: sampleBilinear(plane, { x: x + dx, y: y + dy }),
    otherSide: sampleBilinear(plane, { x: x - dx, y: y - dy }),
  };
}
