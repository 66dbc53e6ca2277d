import { morphClose, cropPlane, dilate, morphOpen } from '../raster/filters';
import { threshold, createPlane, type Plane } from '../raster/plane';
import type { RgbImage } from '../raster/readImage';
import { channelsOf, whitenessIn, type Channels } from './channels';
import { comesFromOutside, coverOf, depthOf, maskOf, maskWhere, patchesOf, without } from './masks';
import { rulingIn } from './ruling';

/** Lengths in the measuring are in pixels at this size: about two a millimetre on A4. */
const MEASURING_EDGE = 640;
export const FAINTEST_MARK = 0.06;
const FAINTEST_RULE = 0.025;
/** A mark has a crisp edge somewhere. A crease or the last of a shadow has none. */
const CRISP = 0.07;
const SPECK = 12;
const LEAST_DRAWING = 100;
/** Slivers of desk show along a curled side, and holes are punched there. */
const MARGIN = 12;
const OUTER_BAND = 40;
const THIN_RADIUS = 2;
const SOLID_RADIUS = 8;
/** On a whole sheet, anything larger than a hand is paint that runs to the edge. */
const LARGEST_HAND = 0.15;
const MOST_HIDDEN = 0.4;

/** What the learner put on the page. */
export type Marks = {
  channels: Channels;
  /** From 0 on bare paper to 1. */
  darkness: Plane;
  mask: Plane;
  pixels: number[];
};

/** The marks on a scan, without ruling, specks, hands and desk. Nothing when there are none. */
export async function marksOn(scan: RgbImage, isSheet: boolean): Promise<Marks | undefined> {
  const channels = await channelsOf(scan, MEASURING_EDGE);
  const whiteness = whitenessIn(channels);
  const darkness = createPlane(whiteness, pixel => 1 - whiteness.data[pixel] / 255);
  const dark = threshold(darkness, FAINTEST_MARK);
  const intruders = intrudersIn(dark, isSheet);
  if (!isSheet && coversTheMiddle(intruders)) return undefined;

  const isAtPageEdge = (pixel: number) =>
    depthOf(dark, pixel) < OUTER_BAND || intruders.data[pixel] > 0;
  const ruling = rulingIn(thinLinesOf(darkness), isAtPageEdge);
  const patches = patchesOf(without(without(dark, intruders), ruling))
    .map(patch => patch.filter(pixel => depthOf(dark, pixel) >= MARGIN))
    .filter(patch => patch.length >= SPECK)
    .filter(patch => !patch.every(isAtPageEdge))
    .filter(patch => patch.some(pixel => isCrispAt(darkness, pixel)));
  const pixels = patches.flat();
  if (pixels.length < LEAST_DRAWING) return undefined;
  return { channels, darkness, mask: maskOf(dark, patches), pixels };
}

const isCrispAt = ({ data, width }: Plane, pixel: number) =>
  [-2, 2, -2 * width, 2 * width].some(step => data[pixel] - data[pixel + step] >= CRISP);

/** Solid things that reach in from outside the page: a hand, or the desk round the paper. */
function intrudersIn(dark: Plane, isSheet: boolean) {
  const largest = isSheet ? LARGEST_HAND * dark.data.length : Infinity;
  const intruders = patchesOf(morphOpen(morphClose(dark, 1), SOLID_RADIUS)).filter(
    patch => patch.length <= largest && comesFromOutside(dark, patch),
  );
  return dilate(maskOf(dark, intruders), 2 * SOLID_RADIUS);
}

/** People aim at their page, so a photo with something else in the middle is not of one. */
function coversTheMiddle(mask: Plane) {
  const { width, height } = mask;
  const size = { width: width >> 1, height: height >> 1 };
  return coverOf(cropPlane(mask, { x: width >> 2, y: height >> 2, ...size }, size)) > MOST_HIDDEN;
}

function thinLinesOf(darkness: Plane) {
  const broad = morphOpen(darkness, THIN_RADIUS).data;
  return maskWhere(darkness, pixel => darkness.data[pixel] - broad[pixel] >= FAINTEST_RULE);
}
