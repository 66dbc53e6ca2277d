import type { Point } from '../../../../common/geometry';
import { contoursOf, maskInside } from './contours';
import { gaussianBlur, medianBlur } from '../raster/filters';
import { pointToIndex, createPlane, sampleWithin, type Plane } from '../raster/plane';
import { quantiles } from '../../../../common/statistics';
import { fromCanvas } from './view';

/** A shadow is among the darkest `share` of the subject, and this much darker than its light. */
const SHADOWS = [
  { tone: 1.2, share: 0.12, leastDrop: 60 },
  { tone: 0.9, share: 0.3, leastDrop: 30 },
];
const LIT_SHARE = 0.75;
const SQUINT_RADIUS = 7;
const SMALLEST_PATCH = 500;

/** The photo's broad shadows, as the tone that hatching reads at each point of the canvas. */
export function shadowsIn(lightness: Plane, mask: Plane): (point: Point) => number {
  const squinted = gaussianBlur(medianBlur(lightness, SQUINT_RADIUS), 2);
  const values = sampleWithin(squinted, mask);
  const patches = SHADOWS.map(({ tone, share, leastDrop }) => {
    const [dark, lit] = quantiles(values, share, LIT_SHARE);
    const limit = Math.min(dark + 1, lit - leastDrop);
    const shadow = createPlane(mask, pixel =>
      squinted.data[pixel] <= limit ? mask.data[pixel] : 0,
    );
    const rings = contoursOf(shadow, SMALLEST_PATCH).map(contour => contour.points);
    return { tone, inside: maskInside(rings, mask).data };
  });
  return point =>
    patches.find(({ inside }) => inside[pointToIndex(mask, fromCanvas(point))] > 0)?.tone ?? 0;
}
