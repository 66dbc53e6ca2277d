import {
  getBrightness,
  couldBePaper,
  getWhiteness,
  type Colour,
} from '../../../../common/paper/colour';
import { medianOf } from '../../../../common/statistics';
import { gaussianBlur, morphClose, resizePlane } from '../raster/filters';
import { createPlane, type Plane } from '../raster/plane';
import type { RgbImage } from '../raster/readImage';
import { barePaperOf, paperColourOf } from './barePaper';
import { channelsOf, mapChannels, whitenessIn, type Channels } from './channels';
import type { Page } from './flatten';
import { coverOf, pixelsOf } from './masks';

const WORKING_EDGE = 640;
/** Half the width of the broadest line, at half the working size. */
const LINE_RADIUS = 3;
/** With less bare paper than this, the light on a sheet cannot be told from its paint. */
const LEAST_BARE_SHEET = 0.02;
/** A frame with no sheet in it shows paper only if this much of it is bare. */
const LEAST_BARE_FRAME = 0.25;
const MOTTLING = { blur: 4, ifWhite: 0.012, ifTinted: 0.004 };
const PALEST_WOOD = 0.8;
/** Whatever is this light beside the paper round it becomes pure white, grain and all. */
const WHITE_POINT = 0.96;

/** The page as if scanned: evenly lit, on white. Nothing when the photo shows no paper. */
export async function whiten({ photo, isSheet }: Page): Promise<RgbImage | undefined> {
  const page = await channelsOf(photo, WORKING_EDGE);
  const surface = mapChannels(page, channel => morphClose(halved(channel), LINE_RADIUS));
  const paper = paperColourOf(surface);
  const bare = barePaperOf(surface, page, paper);
  const bareShare = couldBePaper(paper) ? coverOf(bare) : 0;
  if (!isSheet && (bareShare < LEAST_BARE_FRAME || isMottled(whitenessIn(surface), bare, paper)))
    return undefined;
  if (bareShare < LEAST_BARE_SHEET) return photo;
  return dividedBy(
    photo,
    mapChannels(surface, channel => filledIn(channel, bare)),
  );
}

/** Light changes smoothly over paper. Pale wood and stone change from place to place. */
function isMottled(surface: Plane, bare: Plane, colour: Colour) {
  const smooth = gaussianBlur(surface, MOTTLING.blur).data;
  const mottling = pixelsOf(bare).map(pixel => Math.abs(surface.data[pixel] / smooth[pixel] - 1));
  const isTinted = getWhiteness(colour) < getBrightness(colour) * PALEST_WOOD;
  return medianOf(mottling) > (isTinted ? MOTTLING.ifTinted : MOTTLING.ifWhite);
}

const halved = (plane: Plane) =>
  resizePlane(plane, { width: Math.ceil(plane.width / 2), height: Math.ceil(plane.height / 2) });

/** Keeps the known values, and carries them smoothly across the rest from ever smaller copies. */
function filledIn(values: Plane, known: Plane): Plane {
  if (values.data.length === 1) return values;
  const sums = halved(createPlane(values, pixel => values.data[pixel] * known.data[pixel]));
  const weights = halved(known);
  const means = createPlane(sums, pixel => sums.data[pixel] / (weights.data[pixel] || 1));
  // One known pixel of the four is enough to know a pixel of the smaller copy.
  const knownMeans = createPlane(weights, pixel => Math.min(1, 4 * weights.data[pixel]));
  const guess = resizePlane(gaussianBlur(filledIn(means, knownMeans), 0.7), values).data;
  return createPlane(
    values,
    pixel => guess[pixel] + (values.data[pixel] - guess[pixel]) * known.data[pixel],
  );
}

function dividedBy(photo: RgbImage, blankPage: Channels): RgbImage {
  const data = new Uint8Array(photo.data.length);
  blankPage.forEach((channel, index) => {
    const blank = resizePlane(channel, photo).data;
    for (let pixel = 0, i = index; pixel < blank.length; pixel++, i += 3) {
      data[i] = 255 * Math.min(1, photo.data[i] / (blank[pixel] * WHITE_POINT));
    }
  });
  return { ...photo, data };
}
