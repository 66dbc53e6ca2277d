import { range } from 'es-toolkit';
import {
  colourDistance,
  getWhiteness,
  medianColour,
  type Colour,
} from '../../../../common/paper/colour';
import { measureShare, quantile } from '../../../../common/statistics';
import type { Plane } from '../raster/plane';
import { getColour, type Channels } from './channels';

// The numbers were chosen on generated coloured pages.

/** A prime, so that the samples follow no column. */
const SAMPLE_STRIDE = 53;
/** A page is mostly bare when this share of it is within so many levels of one colour. */
const MOSTLY_BARE = { share: 0.6, levels: 60 };
/** The strip round the page that is the last to be coloured in, and the share of it that stays bare. */
const RIM = { widthPx: 12, bareShare: 0.8 };
const WHITEST_QUANTILE = 0.98;

/** The colour of the paper itself: that of most of the page, or else what shows between the marks. */
export function measurePaperColour(page: Channels, depth: Plane): Colour {
  const samples = range(0, depth.data.length, SAMPLE_STRIDE).filter(pixel => depth.data[pixel] > 0);
  const colours = samples.map(pixel => getColour(page, pixel));
  const usual = medianColour(colours);
  const isUsual = (pixel: number) =>
    colourDistance(getColour(page, pixel), usual) <= MOSTLY_BARE.levels;
  const rim = samples.filter(pixel => depth.data[pixel] <= RIM.widthPx);
  if (
    measureShare(samples, isUsual) >= MOSTLY_BARE.share &&
    measureShare(rim, isUsual) >= RIM.bareShare
  ) {
    return usual;
  }
  const minWhiteness = quantile(colours.map(getWhiteness), WHITEST_QUANTILE);
  return medianColour(colours.filter(colour => getWhiteness(colour) >= minWhiteness));
}
