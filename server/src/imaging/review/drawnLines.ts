import type { Size } from '../../../../common/geometry';
import { quantile } from '../../../../common/statistics';
import { detectEdges } from '../raster/fields';
import { resizePlane } from '../raster/filters';
import { createPlane, indexToPoint, type Plane } from '../raster/plane';
import { buildChamferDistance, type ChamferDistance, type LinePoint } from './chamfer';
import { extractWhiteness } from './channels';
import type { Marks } from './findMarks';
import { listPixels } from './masks';

// The numbers were chosen on generated copies of guides, plain and coloured in.

/** Matching needs only this share of the marks' size: about one pixel a millimetre. */
const MATCHING_SCALE = 0.6;
const EDGE_BLUR_PX = 0.7;
/** An edge counts when it has this share of the strength of the clear ones, at this quantile. */
const CLEAR_EDGES = { quantile: 0.75, minShare: 0.25 };
/** An outline has this share of the contrast of the strongest. The streaks in crayon have less. */
const STRONG_LINES = { quantile: 0.97, minShare: 0.35 };

export type DrawnLines = { size: Size; points: LinePoint[]; measureDistance: ChamferDistance };

/** Every line, and the outline of every filled area. */
export const traceAllEdges = ({ channels, all }: Marks) =>
  traceEdges(extractWhiteness(channels), all);

/** The outlines alone, for a drawing whose colouring has many edges of its own. */
export function traceOutlines({ lineContrast }: Marks) {
  const contrasts = lineContrast.data;
  const strongest = quantile(
    contrasts.filter(contrast => contrast > 0),
    STRONG_LINES.quantile,
  );
  const outlines = createPlane(lineContrast, pixel =>
    contrasts[pixel] >= strongest * STRONG_LINES.minShare ? contrasts[pixel] : 0,
  );
  return traceEdges(outlines, outlines);
}

function traceEdges(picture: Plane, mask: Plane): DrawnLines {
  const size = {
    width: Math.round(mask.width * MATCHING_SCALE),
    height: Math.round(mask.height * MATCHING_SCALE),
  };
  const marked = resizePlane(mask, size);
  const { strength, across } = detectEdges([resizePlane(picture, size)], marked, EDGE_BLUR_PX);
  const pixels = listPixels(marked);
  const clear = quantile(
    pixels.map(pixel => strength.data[pixel]),
    CLEAR_EDGES.quantile,
  );
  const points = pixels
    .filter(pixel => strength.data[pixel] >= clear * CLEAR_EDGES.minShare)
    .map(pixel => {
      const { x, y } = indexToPoint(size, pixel);
      return { x, y, angle: across.data[pixel] + Math.PI / 2 };
    });
  return { size, points, measureDistance: buildChamferDistance(points, size) };
}
