import { countBy } from 'es-toolkit';
import { getCentre, type Box, type Point } from '../../../../common/geometry';
import { findMedian, quantiles } from '../../../../common/statistics';
import { dilate, morphOpen, resizePlane } from '../raster/filters';
import { createPlane, indexToPoint, threshold, type Plane } from '../raster/plane';
import type { Marks } from './findMarks';
import { createMask, listPixels, measureCoverage } from './masks';

// Lengths are at 1.7 pixels a millimetre. The numbers were chosen on generated pages, and checked
// on photos of real drawings.

const BROADEST_LINE_RADIUS_PX = 7;
/** With a smaller share of its marks in lines, a picture is mostly colouring or tone. */
const MIN_SHARE_OF_LINES = 0.5;
/** The middle of a line has this share of the contrast of its strongest neighbour. */
const LINE_MIDDLE_SHARE = 0.9;
/** Contrasts with the paper, from 0 to 1. A grey lighter than `tone` may be the last of a shadow. */
const CONTRAST = { light: 0.25, bold: 0.6, tone: 0.15 };
/** An area is filled where marks cover this share of each cell, in a block three cells wide. */
const FILLED = { cellPx: 4, minDensity: 0.7, minShareOfPage: 0.01 };
/** Shares of the page's width and height. */
const SPAN = { small: 0.4, full: 0.65 };
const MAX_OFF_CENTRE = 0.08;
/** Shares of the marks. */
const MIN_SHARE_IN_EACH_QUARTER = 0.08;
const STRAY_SHARE = 0.005;

/** How the drawing was made. A finding that is not clear either way is left out. */
export type Style = {
  lines?: 'bold' | 'light';
  placing?: 'full' | 'small' | 'centred';
  isColouredIn: boolean;
  isShaded: boolean;
};

export function measureStyle(marks: Marks, isWholePage: boolean): Style {
  const contrast = measureContrast(marks);
  const tone = createMask(
    contrast,
    pixel => marks.coloured.data[pixel] === 0 && contrast.data[pixel] >= CONTRAST.tone,
  );
  return {
    lines: classifyLines(marks.all, contrast),
    placing: isWholePage ? classifyPlacing(marks.all) : undefined,
    isColouredIn: fillsAnArea(marks.coloured),
    isShaded: fillsAnArea(tone),
  };
}

/** How far each mark is from the paper, in the channel where they differ most. */
function measureContrast({ channels: [red, green, blue], paper, all }: Marks) {
  return createPlane(all, pixel => {
    if (all.data[pixel] === 0) return 0;
    const levels = Math.max(
      Math.abs(red.data[pixel] - paper[0]),
      Math.abs(green.data[pixel] - paper[1]),
      Math.abs(blue.data[pixel] - paper[2]),
    );
    return levels / 255;
  });
}

function classifyLines(marks: Plane, contrast: Plane): Style['lines'] {
  const areas = morphOpen(marks, BROADEST_LINE_RADIUS_PX).data;
  const pixels = listPixels(marks);
  const lines = pixels.filter(pixel => areas[pixel] === 0);
  if (lines.length < pixels.length * MIN_SHARE_OF_LINES) return undefined;

  const strongest = dilate(contrast, 1).data;
  const middles = lines.filter(
    pixel => contrast.data[pixel] >= strongest[pixel] * LINE_MIDDLE_SHARE,
  );
  const usual = findMedian(middles.map(pixel => contrast.data[pixel]));
  if (usual >= CONTRAST.bold) return 'bold';
  return usual <= CONTRAST.light ? 'light' : undefined;
}

function classifyPlacing(marks: Plane): Style['placing'] {
  // In shares of the page's sides, from its centre.
  const points = listPixels(marks).map(pixel => {
    const { x, y } = indexToPoint(marks, pixel);
    return { x: x / marks.width - 0.5, y: y / marks.height - 0.5 };
  });
  const box = measureBoundsWithoutStrays(points);
  if (Math.max(box.width, box.height) <= SPAN.small) return 'small';
  if (!usesEveryQuarter(points)) return undefined;
  if (Math.min(box.width, box.height) >= SPAN.full) return 'full';
  const { x, y } = getCentre(box);
  return Math.hypot(x, y) <= MAX_OFF_CENTRE ? 'centred' : undefined;
}

function measureBoundsWithoutStrays(points: Point[]): Box {
  const measureRange = (values: number[]) => quantiles(values, STRAY_SHARE, 1 - STRAY_SHARE);
  const [left, right] = measureRange(points.map(point => point.x));
  const [top, bottom] = measureRange(points.map(point => point.y));
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Two doodles in opposite corners have a large box, but leave two quarters of the page empty. */
function usesEveryQuarter(points: Point[]) {
  const findQuarter = ({ x, y }: Point) => (x < 0 ? 0 : 1) + (y < 0 ? 0 : 2);
  const counts = Object.values(countBy(points, findQuarter));
  return counts.length === 4 && Math.min(...counts) >= points.length * MIN_SHARE_IN_EACH_QUARTER;
}

function fillsAnArea(mask: Plane) {
  const density = resizePlane(mask, {
    width: Math.ceil(mask.width / FILLED.cellPx),
    height: Math.ceil(mask.height / FILLED.cellPx),
  });
  const filled = morphOpen(threshold(density, FILLED.minDensity), 1);
  return measureCoverage(filled) >= FILLED.minShareOfPage;
}
