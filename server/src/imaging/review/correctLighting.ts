import { chunk, unzip } from 'es-toolkit';
import { getBrightness, type Colour } from '../../../../common/paper/colour';
import { quantile } from '../../../../common/statistics';
import { gaussianBlur, resizePlane } from '../raster/filters';
import { createPlane, indexToPoint, multiplyPlanes, type Plane } from '../raster/plane';
import type { RgbImage } from '../raster/readImage';
import { findBarePaper, isWhiteUnderLamp, type BarePaper } from './barePaper';
import { splitChannels, type Channels } from './channels';

// The numbers were chosen on generated coloured pages, and checked on photos of real drawings.

const WORKING_EDGE_PX = 256;
/** The light is worked out on a grid with one cell for this many pixels each way. */
const CELL_PX = 4;
/** Blurs in cells. The wide one follows only a lamp's falloff, and the narrow one a shadow too. */
const BLUR_SIGMA = { wide: 9, narrow: 1.2 };
/** Where less than this share of the surroundings is bare paper, the coarser estimate takes over. */
const FALLBACK_WEIGHT = 0.02;
/** Just short of white, so that the faintest mark is not clipped away with the paper. */
const PAPER_LEVEL = 251;
const MAX_GAIN = { whitePaper: 3, colouredPaper: 1.15 };
/** A cast up to this ratio between channels is removed whole. A stronger one may be paint. */
const MILD_CAST = 1.2;
const STRONG_CAST_SHARE_REMOVED = 0.7;
/** The lightest marks, such as chalk, are found at this quantile and may reach this level. */
const HIGHLIGHTS = { quantile: 0.998, maxLevel: 268 };

/**
 * Evens out the light and the lamp's colour. Every pixel is only multiplied by a smooth, bounded
 * gain, so a mark keeps its contrast with the paper beside it.
 */
export async function correctLighting(image: RgbImage): Promise<RgbImage> {
  const small = await splitChannels(image, WORKING_EDGE_PX);
  const paper = findBarePaper(small);
  const isWhite = isWhiteUnderLamp(paper.colour);
  const balance = isWhite ? computeWhiteBalance(paper.colour) : [1, 1, 1];
  const maxGain = isWhite ? MAX_GAIN.whitePaper : MAX_GAIN.colouredPaper;

  const light = resizePlane(estimateLight(paper), paper.mask);
  const gain = createPlane(light, pixel => Math.min(maxGain, PAPER_LEVEL / light.data[pixel]));
  const exposure = Math.min(1, HIGHLIGHTS.maxLevel / measureHighlights(small, gain, balance));
  return applyGain(
    image,
    gain,
    balance.map(factor => factor * exposure),
  );
}

function computeWhiteBalance(paper: Colour) {
  return paper.map(level => {
    const cast = getBrightness(paper) / level;
    return cast <= MILD_CAST ? cast : MILD_CAST * (cast / MILD_CAST) ** STRONG_CAST_SHARE_REMOVED;
  });
}

/** How bright blank paper would be in each cell of the grid. */
function estimateLight({ colour, mask, brightness }: BarePaper): Plane {
  const grid = { width: Math.ceil(mask.width / CELL_PX), height: Math.ceil(mask.height / CELL_PX) };
  const onPaper = multiplyPlanes(mask, brightness);

  // A normalised convolution: a blur that counts bare paper alone.
  function blurPaper(sigma: number, fallback: Plane) {
    const sums = gaussianBlur(resizePlane(onPaper, grid), sigma).data;
    const weights = gaussianBlur(resizePlane(mask, grid), sigma).data;
    return createPlane(
      grid,
      cell =>
        (sums[cell] + fallback.data[cell] * FALLBACK_WEIGHT) / (weights[cell] + FALLBACK_WEIGHT),
    );
  }
  const even = createPlane(grid, () => getBrightness(colour));
  const wide = blurPaper(BLUR_SIGMA.wide, even);
  const narrow = blurPaper(BLUR_SIGMA.narrow, wide);
  const unshaded = fillValleys(wide);
  // A soft dark patch may be a shadow or smudged pencil, so it is lightened only half way.
  return createPlane(grid, cell =>
    Math.max(narrow.data[cell], Math.sqrt(narrow.data[cell] * unshaded.data[cell])),
  );
}

/** Raises each cell to the level that it has on both sides, since a lamp's light has no dip in it. */
function fillValleys(light: Plane) {
  const rows = chunk([...light.data], light.width);
  const columns = unzip(rows);
  const findRim = (levels: number[], index: number) =>
    Math.min(Math.max(...levels.slice(0, index + 1)), Math.max(...levels.slice(index)));
  return createPlane(light, cell => {
    const { x, y } = indexToPoint(light, cell);
    return Math.max(findRim(rows[y], x), findRim(columns[x], y));
  });
}

/** The level that the lightest marks would reach under this gain. */
function measureHighlights([red, green, blue]: Channels, gain: Plane, balance: number[]) {
  const levels = gain.data.map(
    (factor, pixel) =>
      factor *
      Math.max(
        red.data[pixel] * balance[0],
        green.data[pixel] * balance[1],
        blue.data[pixel] * balance[2],
      ),
  );
  return quantile(levels, HIGHLIGHTS.quantile);
}

function applyGain(image: RgbImage, gain: Plane, channelGains: number[]): RgbImage {
  const gains = resizePlane(gain, image).data;
  const levels = new Uint8ClampedArray(image.data.length);
  for (let pixel = 0; pixel < gains.length; pixel++) {
    for (let channel = 0; channel < 3; channel++) {
      const i = pixel * 3 + channel;
      levels[i] = image.data[i] * gains[pixel] * channelGains[channel];
    }
  }
  return { data: new Uint8Array(levels.buffer), width: image.width, height: image.height };
}
