import { getCentre, type Box, type Size } from '../../../../common/geometry';
import { gaussianBlur, morphClose, dilate, morphOpen } from '../raster/filters';
import { threshold, indexToPoint } from '../raster/plane';
import { quantiles } from '../../../../common/statistics';
import { colourOf } from './channels';
import { coloursOf, isColoured, type ColourName } from './colours';
import type { Marks } from './marks';
import { coverOf, maskOf } from './masks';

const BROADEST_LINE_RADIUS = 9;
/** With a smaller share of its marks in lines, a picture is mostly colouring or tone. */
const LEAST_LINES = 0.5;
const LINE_MIDDLE = 0.9;
const DARKNESS = { light: 0.3, bold: 0.6 };
/** An area is filled when marks cover this much of it, over a square of this radius. */
const FILLED = { density: 0.7, blur: 3, radius: 7, leastCover: 0.01 };
/** A lighter grey may be what is left of a deep shadow. */
const LIGHTEST_TONE = 0.2;
const SPAN = { small: 0.4, full: 0.65 };
const OFF_CENTRE = 0.08;
const LEAST_IN_A_QUARTER = 0.08;
const STRAY_MARKS = 0.005;

/** What was measured. A finding that is not clear either way is left out. */
export type Observations = {
  colours: ColourName[];
  lines?: 'bold' | 'light';
  placing?: 'full' | 'small' | 'centred';
  isColouredIn: boolean;
  isShaded: boolean;
};

export function observe(marks: Marks, isSheet: boolean): Observations {
  const hasColour = (pixel: number) => isColoured(colourOf(marks.channels, pixel));
  const tone = gaussianBlur(marks.darkness, FILLED.blur).data;
  const hasTone = (pixel: number) => tone[pixel] >= LIGHTEST_TONE && !hasColour(pixel);
  return {
    colours: coloursOf(marks),
    lines: linesOf(marks),
    // Without the sheet's edges, nothing is known of the page round the drawing.
    placing: isSheet ? placingOf(marks) : undefined,
    isColouredIn: fillsAnArea(marks.mask, marks.pixels.filter(hasColour)),
    isShaded: fillsAnArea(marks.mask, marks.pixels.filter(hasTone)),
  };
}

/** The box round some pixels, leaving out a few strays. */
function extentOf(size: Size, pixels: number[]): Box {
  const points = pixels.map(pixel => indexToPoint(size, pixel));
  const spanOf = (values: number[]) => quantiles(values, STRAY_MARKS, 1 - STRAY_MARKS);
  const [left, right] = spanOf(points.map(point => point.x));
  const [top, bottom] = spanOf(points.map(point => point.y));
  return { x: left, y: top, width: right - left, height: bottom - top };
}

function linesOf({ darkness, mask, pixels }: Marks): Observations['lines'] {
  const areas = morphOpen(morphClose(mask, 1), BROADEST_LINE_RADIUS).data;
  const lines = pixels.filter(pixel => areas[pixel] === 0);
  if (lines.length < pixels.length * LEAST_LINES) return undefined;

  const darkest = dilate(darkness, 1).data;
  const middles = lines.filter(pixel => darkness.data[pixel] >= darkest[pixel] * LINE_MIDDLE);
  const [usual] = quantiles(
    middles.map(pixel => darkness.data[pixel]),
    0.5,
  );
  if (usual >= DARKNESS.bold) return 'bold';
  return usual <= DARKNESS.light ? 'light' : undefined;
}

function placingOf({ mask, pixels }: Marks): Observations['placing'] {
  const box = extentOf(mask, pixels);
  const spans = [box.width / mask.width, box.height / mask.height];
  if (Math.max(...spans) <= SPAN.small) return 'small';
  if (!usesEveryQuarter(mask, pixels)) return undefined;
  if (Math.min(...spans) >= SPAN.full) return 'full';
  const { x, y } = getCentre(box);
  const offCentre = Math.hypot(x / mask.width - 0.5, y / mask.height - 0.5);
  return offCentre <= OFF_CENTRE ? 'centred' : undefined;
}

/** Two doodles in opposite corners have a large box, but leave two quarters of the page empty. */
function usesEveryQuarter(size: Size, pixels: number[]) {
  const counts = [0, 0, 0, 0];
  for (const pixel of pixels) {
    const { x, y } = indexToPoint(size, pixel);
    counts[(x < size.width / 2 ? 0 : 1) + (y < size.height / 2 ? 0 : 2)]++;
  }
  return Math.min(...counts) >= pixels.length * LEAST_IN_A_QUARTER;
}

function fillsAnArea(size: Size, pixels: number[]) {
  if (pixels.length < size.width * size.height * FILLED.leastCover) return false;
  const dense = threshold(gaussianBlur(maskOf(size, [pixels]), FILLED.blur), FILLED.density);
  return coverOf(morphOpen(dense, FILLED.radius)) >= FILLED.leastCover;
}
