import type { Box } from '../../../../common/geometry';
import { colourDistance, getBrightness } from '../../../../common/paper/colour';
import { listSides, mapQuad, rectangle, type Quad } from '../../../../common/paper/quad';
import { measureShare } from '../../../../common/statistics';
import { medianBlur } from '../raster/filters';
import { pointToIndex } from '../raster/plane';
import type { RgbImage } from '../raster/readImage';
import { findBarePaper, isWhiteUnderLamp } from './barePaper';
import {
  extractBrightness,
  extractWhiteness,
  getColour,
  mapChannels,
  splitChannels,
  type Channels,
} from './channels';
import { maskForeground } from './desk';
import { createMask, fillConvexPolygon, listPixels, measureCoverage } from './masks';
import { sampleSegment, scaleAboutCentre } from './quads';

// The numbers were chosen to tell pages, real and generated, from photos of pets, toys and floors.

const WORKING_EDGE_PX = 320;
/** People aim at their page, so this much of the frame's width and height is judged. */
const MIDDLE_SCALE = 0.6;
/** A pixel is flat when its colour changes by less than this share over a step, lines aside. */
const FLAT = { lineRadiusPx: 3, stepPx: 3, maxChange: 0.085, noiseLevels: 5 };
/** Paper and crayon are flat. Real things are shaded, and score about 0.3. */
const MIN_FLAT_SHARE = { withWhitePaper: 0.5, withOwnColours: 0.7, alone: 0.88 };
const MIN_WHITE_PAPER_SHARE = 0.18;
/** Unmarked paper has this share of the brightness of the lightest place. Speckled stone has less. */
const UNMARKED_BRIGHTNESS = 0.85;
/** A bare desk or cloth has the same colours in the middle as at the border. */
const MIN_FOREGROUND_SHARE = 0.15;
/** Paper fills the frame when this share of the border is at least this white. */
const PAPER_BORDER = { share: 0.75, minLevel: 215 };
/** The page may fall short of the outline, so only this much of it is taken for paper. */
const SURE_SCALE_OF_OUTLINE = 0.85;

/** Where to measure in a scan that shows no sheet's edges. Nothing when it is not of a page. */
export async function guessSheet(scan: RgbImage, outline: Box): Promise<Quad | undefined> {
  const small = await splitChannels(scan, WORKING_EDGE_PX);
  if (!looksLikePage(small)) return undefined;
  if (hasPaperBorder(small)) return rectangle(scan.width, scan.height);
  const corners = mapQuad(rectangle(outline.width, outline.height), ({ x, y }) => ({
    x: (outline.x + x) * scan.width,
    y: (outline.y + y) * scan.height,
  }));
  return scaleAboutCentre(corners, SURE_SCALE_OF_OUTLINE);
}

function looksLikePage(picture: Channels) {
  const [size] = picture;
  const frame = rectangle(size.width, size.height);
  const middle = listPixels(fillConvexPolygon(size, scaleAboutCentre(frame, MIDDLE_SCALE)));
  const flatShare = measureFlatShare(picture, middle);
  if (flatShare >= MIN_FLAT_SHARE.alone) return true;
  if (showsWhitePaper(picture)) return flatShare >= MIN_FLAT_SHARE.withWhitePaper;

  const foreground = maskForeground(picture).data;
  const foregroundShare = measureShare(middle, pixel => foreground[pixel] > 0);
  return flatShare >= MIN_FLAT_SHARE.withOwnColours && foregroundShare >= MIN_FOREGROUND_SHARE;
}

function measureFlatShare(picture: Channels, pixels: number[]) {
  const smooth = mapChannels(picture, channel => medianBlur(channel, FLAT.lineRadiusPx));
  const offsets = [FLAT.stepPx, FLAT.stepPx * smooth[0].width];
  return measureShare(pixels, pixel => {
    const colour = getColour(smooth, pixel);
    const maxLevels = Math.max(FLAT.noiseLevels, getBrightness(colour) * FLAT.maxChange);
    return offsets.every(
      offset => colourDistance(colour, getColour(smooth, pixel + offset)) <= maxLevels,
    );
  });
}

function showsWhitePaper(picture: Channels) {
  const paper = findBarePaper(picture);
  const brightness = extractBrightness(picture).data;
  const minLevel = getBrightness(paper.colour) * UNMARKED_BRIGHTNESS;
  const unmarked = createMask(
    paper.mask,
    pixel => paper.mask.data[pixel] > 0 && brightness[pixel] >= minLevel,
  );
  return isWhiteUnderLamp(paper.colour) && measureCoverage(unmarked) >= MIN_WHITE_PAPER_SHARE;
}

function hasPaperBorder(picture: Channels) {
  const whiteness = extractWhiteness(picture);
  const border = listSides(rectangle(whiteness.width, whiteness.height)).flatMap(sampleSegment);
  const levels = border.map(point => whiteness.data[pointToIndex(whiteness, point)]);
  return measureShare(levels, level => level >= PAPER_BORDER.minLevel) >= PAPER_BORDER.share;
}
