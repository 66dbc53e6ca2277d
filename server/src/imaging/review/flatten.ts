import { interpolatePoint, getCentre, measureBounds, type Size } from '../../../../common/geometry';
import { LIMITS } from '../../../../common/api';
import {
  couldBePaper,
  medianColour,
  getWhiteness,
  type Colour,
} from '../../../../common/paper/colour';
import { findSheet } from '../../../../common/paper/findSheet';
import { homographyBetween } from '../../../../common/paper/homography';
import type { Pixels } from '../../../../common/paper/pixels';
import { samplePixel } from '../../../../common/paper/probe';
import { mapQuad, rectangle, type Quad } from '../../../../common/paper/quad';
import { measureSheetAspect } from '../../../../common/paper/sheetAspect';
import { densify } from '../../sketchbook/strokes/regions';
import { cv, withMats } from '../raster/openCv';
import type { RgbImage } from '../raster/readImage';

/** Paper is never quite flat, so the crop stays a little inside the outline. */
const TRIM = 0.98;
const JUST_INSIDE = 0.95;
const JUST_OUTSIDE = 1.05;
const SAMPLE_GAP = 10;
/** How white paper stays at the frame's dim edge, and the whitest that a coloured area is. */
const VIGNETTE = 0.8;
const PALEST_COLOURING = 0.88;

/** `isSheet` is false when the page's own edges were not seen, and the photo stands for it. */
export type Page = { photo: RgbImage; isSheet: boolean };

/** The sheet as seen from straight above, or else the whole frame. */
export function pageIn(image: RgbImage): Page {
  const pixels: Pixels = { ...image, channels: 3 };
  const sheet = findSheet(pixels);
  if (!sheet || isPartOfDrawing(sheet, pixels)) return { photo: image, isSheet: false };
  const size = sizeFor(measureSheetAspect(sheet, image));
  return { photo: straighten(image, scaled(sheet, TRIM), size), isSheet: true };
}

/** A coloured-in box, or a white window in a coloured wall, still has paper all round it. */
function isPartOfDrawing(quad: Quad, pixels: Pixels) {
  const inside = colourAlong(scaled(quad, JUST_INSIDE), pixels);
  const around = colourAlong(scaled(quad, JUST_OUTSIDE), pixels);
  const far = colourAlong(rectangle(pixels.width, pixels.height), pixels);
  const isOnPaper = couldBePaper(far) && getWhiteness(far) >= getWhiteness(inside) * VIGNETTE;
  return isOnPaper && (isColouring(inside, around) || isColouring(around, far));
}

const isColouring = (colour: Colour, paper: Colour) =>
  getWhiteness(colour) < getWhiteness(paper) * PALEST_COLOURING;

const colourAlong = (quad: Quad, pixels: Pixels) =>
  medianColour(densify([...quad, quad[0]], SAMPLE_GAP).map(point => samplePixel(pixels, point)));

const scaled = (quad: Quad, scale: number) =>
  mapQuad(quad, corner => interpolatePoint(getCentre(measureBounds(quad)), corner, scale));

const sizeFor = (aspect: number): Size => ({
  width: Math.round(LIMITS.photoEdge * Math.min(1, aspect)),
  height: Math.round(LIMITS.photoEdge / Math.max(1, aspect)),
});

function straighten(image: RgbImage, quad: Quad, { width, height }: Size): RgbImage {
  return withMats(own => {
    const photo = own(cv.matFromArray(image.height, image.width, cv.CV_8UC3, image.data));
    const toFlat = homographyBetween(quad, rectangle(width, height));
    const map = own(cv.matFromArray(3, 3, cv.CV_64F, toFlat));
    const flat = own(new cv.Mat());
    const size = new cv.Size(width, height);
    cv.warpPerspective(photo, flat, map, size, cv.INTER_LINEAR, cv.BORDER_REPLICATE);
    return { data: flat.data.slice(), width, height };
  });
}
