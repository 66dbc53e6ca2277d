import { getBrightness, tintDistance, type Colour } from '../../../../common/paper/colour';
import type { Quad } from '../../../../common/paper/quad';
import { distanceTransform, medianBlur } from '../raster/filters';
import {
  createPlane,
  measureMaskArea,
  multiplyPlanes,
  threshold,
  type Plane,
} from '../raster/plane';
import type { RgbImage } from '../raster/readImage';
import { extractBrightness, getColour, splitChannels, type Channels } from './channels';
import { isColoured } from './colours';
import {
  createMask,
  fillConvexPolygon,
  findRegions,
  measureCoverage,
  paintMask,
  type Region,
} from './masks';
import { countEdgePixels, maskObjects } from './objects';
import { measurePaperColour } from './paperColour';
import { resizeQuad, scaleAboutCentre } from './quads';
import { maskRuling } from './ruling';

// The numbers were chosen on generated pages, and checked on photos of real drawings.

/** About 1.7 pixels a millimetre on A4. */
const WORKING_EDGE_PX = 512;
/** Slivers of desk show along a curled side, so only this much of the sheet is measured. */
const MEASURED_SCALE = 0.96;
/** A line is compared with the median of a square of this radius round it. */
const BACKGROUND_RADIUS_PX = 5;
/** Contrasts, from 0 to 1. */
const MIN_CONTRAST = { rule: 0.025, line: 0.04, fill: 0.07 };
/** A mark has a step of this contrast somewhere. A crease or a shadow is softer. */
const CRISP_EDGE = { contrast: 0.045, widthPx: 2 };
/** How far crayon's tint is from the paper's, from 0 to 1. */
const MIN_TINT_DISTANCE = 0.12;
const MIN_MARK_PIXELS = 10;
const MIN_DRAWING_PIXELS = 80;
/** Punched holes and the ends of printed rules lie this near the edge of the measured area. */
const MARGIN_PX = 22;

/** On a page with more colour than this share, long straight lines are the streaks in crayon. */
const MAX_COLOUR_ON_RULED_PAGE = 0.12;

/** What the learner put on the page. All the planes have one size. */
export type Marks = {
  channels: Channels;
  paper: Colour;
  /** How far each pixel is inside the measured part of the sheet, and 0 outside it. */
  depth: Plane;
  /** The brightness that the page would have without its lines. */
  background: Plane;
  /** On a line, how far it stands out from the background, from 0 to 1. Elsewhere 0. */
  lineContrast: Plane;
  /** Masks of every mark, and of those that have a colour. */
  all: Plane;
  coloured: Plane;
};

/** The marks on a sheet, without ruling, specks, hands and crayons. Nothing when there are none. */
export async function findMarks(scan: RgbImage, sheet: Quad): Promise<Marks | undefined> {
  const channels = await splitChannels(scan, WORKING_EDGE_PX);
  const brightness = extractBrightness(channels);
  const measured = scaleAboutCentre(resizeQuad(sheet, scan, brightness), MEASURED_SCALE);
  const depth = distanceTransform(fillConvexPolygon(brightness, measured));
  const paper = measurePaperColour(channels, depth);

  const coloured = maskColour(channels, paper, depth);
  // A median keeps the edge of a shadow or a fill where it is, so only thin things stand out from it.
  const background = medianBlur(brightness, BACKGROUND_RADIUS_PX);
  const contrast = createPlane(depth, pixel =>
    depth.data[pixel] > 0 ? Math.abs(background.data[pixel] - brightness.data[pixel]) / 255 : 0,
  );
  const lines = threshold(contrast, MIN_CONTRAST.line);
  const fills = maskDarkFills(brightness, paper, depth);

  const objects = maskObjects(coloured, depth);
  const isInMargin = (pixel: number) => depth.data[pixel] < MARGIN_PX || objects.data[pixel] > 0;
  const couldBeRuled = measureCoverage(coloured) <= MAX_COLOUR_ON_RULED_PAGE;
  const ruling = couldBeRuled
    ? maskRuling(threshold(contrast, MIN_CONTRAST.rule), isInMargin)
    : paintMask(depth, []);

  const candidates = createMask(depth, pixel => {
    const isMarked = lines.data[pixel] + coloured.data[pixel] + fills.data[pixel] > 0;
    return isMarked && objects.data[pixel] === 0 && ruling.data[pixel] === 0;
  });
  const regions = findRegions(candidates)
    .filter(region => region.length >= MIN_MARK_PIXELS && !region.every(isInMargin))
    .filter(region => hasCrispEdge(region, channels));
  const all = paintMask(depth, regions);
  if (measureMaskArea(all) < MIN_DRAWING_PIXELS) return undefined;

  const lineContrast = multiplyPlanes(multiplyPlanes(all, lines), contrast);
  return {
    channels,
    paper,
    depth,
    background,
    lineContrast,
    all,
    coloured: multiplyPlanes(all, coloured),
  };
}

const maskColour = (channels: Channels, paper: Colour, depth: Plane) =>
  createMask(depth, pixel => {
    const colour = getColour(channels, pixel);
    return (
      depth.data[pixel] > 0 &&
      isColoured(colour) &&
      tintDistance(colour, paper) >= MIN_TINT_DISTANCE
    );
  });

/** Dark areas with paper all round them. One that comes in from the edge may be a shadow. */
function maskDarkFills(brightness: Plane, paper: Colour, depth: Plane) {
  const maxLevel = getBrightness(paper) - MIN_CONTRAST.fill * 255;
  const dark = createMask(
    depth,
    pixel => depth.data[pixel] > 0 && brightness.data[pixel] <= maxLevel,
  );
  const enclosed = findRegions(dark).filter(region => countEdgePixels(region, depth) === 0);
  return paintMask(depth, enclosed);
}

function hasCrispEdge(region: Region, channels: Channels) {
  const across = CRISP_EDGE.widthPx;
  const down = across * channels[0].width;
  const isStep = ({ data }: Plane, pixel: number) =>
    [-across, across, -down, down].some(
      offset => Math.abs(data[pixel] - data[pixel + offset]) >= CRISP_EDGE.contrast * 255,
    );
  return region.some(pixel => channels.some(channel => isStep(channel, pixel)));
}
