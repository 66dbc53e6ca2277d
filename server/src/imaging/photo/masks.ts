import type { Region } from '../../sketchbook/strokes/regions';
import { gaussianBlur } from '../raster/filters';
import { createPlane, pointToIndex, threshold, type Plane } from '../raster/plane';

export const uniteMasks = (one: Plane, other: Plane) =>
  createPlane(one, pixel => Math.max(one.data[pixel], other.data[pixel]));

export const subtractMask = (mask: Plane, removed: Plane) =>
  createPlane(mask, pixel => mask.data[pixel] * (1 - removed.data[pixel]));

/** Rounds off a mask's corners, and drops whatever is much thinner than the blur. */
export const smoothMask = (mask: Plane, sigmaPx: number) =>
  threshold(gaussianBlur(mask, sigmaPx), 0.5);

export const maskToRegion =
  (mask: Plane): Region =>
  point =>
    mask.data[pointToIndex(mask, point)] > 0;
