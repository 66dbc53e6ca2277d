import { quantile } from '../../../../common/statistics';
import { dilate, resizePlane } from '../raster/filters';
import { multiplyPlanes, threshold } from '../raster/plane';
import type { RgbImage } from '../raster/readImage';
import type { Marks } from './findMarks';

// The numbers were chosen by eye on photos of faint pencil.

/** Lines are deepened until the clear ones, at this quantile, have this contrast. */
const CLEAR_LINES = { quantile: 0.97, contrast: 0.33 };
/** At most this many times a line's own contrast is added to it. */
const MAX_BOOST = 3.5;

/** Darkens faint lines and nothing else, so that shadows and the paper's grain stay pale. */
export function deepenLines(scan: RgbImage, { lineContrast, background }: Marks): RgbImage {
  const contrasts = lineContrast.data.filter(contrast => contrast > 0);
  if (contrasts.length === 0) return scan;
  const clear = quantile(contrasts, CLEAR_LINES.quantile);
  if (clear >= CLEAR_LINES.contrast) return scan;

  const boost = Math.min(MAX_BOOST, CLEAR_LINES.contrast / clear - 1);
  const nearLines = dilate(threshold(lineContrast, 0), 1);
  // Away from the lines this is 0, which no pixel is darker than.
  const besideLines = resizePlane(multiplyPlanes(background, nearLines), scan).data;
  const levels = new Uint8ClampedArray(scan.data);
  for (let pixel = 0; pixel < besideLines.length; pixel++) {
    const start = pixel * 3;
    const darkness =
      besideLines[pixel] - Math.max(levels[start], levels[start + 1], levels[start + 2]);
    if (darkness <= 0) continue;
    for (let channel = 0; channel < 3; channel++) levels[start + channel] -= boost * darkness;
  }
  return { data: new Uint8Array(levels.buffer), width: scan.width, height: scan.height };
}
