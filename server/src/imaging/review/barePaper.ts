import { maxBy } from 'es-toolkit';
import {
  getBrightness,
  medianColour,
  tintDistance,
  type Colour,
} from '../../../../common/paper/colour';
import { quantile } from '../../../../common/statistics';
import { dilate, morphClose } from '../raster/filters';
import { createPlane, type Plane } from '../raster/plane';
import {
  extractBrightness,
  extractWhiteness,
  getColour,
  mapChannels,
  type Channels,
} from './channels';
import { createMask, findRegions, listPixels, paintMask } from './masks';

// The numbers were chosen on generated coloured pages, and checked on photos of real drawings.

/** Half the width of the broadest line, at about one pixel a millimetre. */
const LINE_RADIUS_PX = 2;
/** The pixels above this quantile of lightness show the paper, if only between crayon strokes. */
const PAPER_QUANTILE = 0.98;
/** How far paper's tint strays in a shadow, from 0 to 1. */
const MAX_TINT_DISTANCE = 0.12;
/** Light changes by less than this share over this distance. The edge of a fill is steeper. */
const MAX_LIGHT_SLOPE = { share: 0.05, overPx: 2 };
/** Somewhere, paper has this share of the lightest colour's brightness. A grey fill never does. */
const MIN_LIT_SHARE = 0.95;
const DIMMEST_WHITE_LEVEL = 70;
/** Blue over red, of white paper under the warmest lamp and in the coolest daylight. */
const LAMP_BLUE_RATIO = { min: 0.45, max: 1.2 };
/** Under any lamp, green over red is near this power of blue over red. Dyed paper is further off. */
const LAMP_GREEN = { exponent: 0.42, tolerance: 0.07 };

export type BarePaper = {
  colour: Colour;
  /** The largest stretch of paper that no fill or hard shadow interrupts. */
  mask: Plane;
  /** The picture's brightness with its lines closed over. */
  brightness: Plane;
};

export function findBarePaper(picture: Channels): BarePaper {
  const colour = measureLightestColour(picture);
  const surface = mapChannels(picture, channel => morphClose(channel, LINE_RADIUS_PX));
  const whiteness = extractWhiteness(surface);
  const whitestNeighbour = dilate(whiteness, MAX_LIGHT_SLOPE.overPx).data;
  const paperLike = createMask(
    whiteness,
    pixel =>
      whiteness.data[pixel] >= whitestNeighbour[pixel] * (1 - MAX_LIGHT_SLOPE.share) &&
      tintDistance(getColour(surface, pixel), colour) <= MAX_TINT_DISTANCE,
  );
  const brightness = extractBrightness(surface);
  const minLitLevel = getBrightness(colour) * MIN_LIT_SHARE;
  const lit = findRegions(paperLike).filter(region =>
    region.some(pixel => brightness.data[pixel] >= minLitLevel),
  );
  const largest = maxBy(lit, region => region.length);
  return { colour, mask: paintMask(whiteness, largest ? [largest] : []), brightness };
}

/** Crayon and paint only take light away, so bare paper is the lightest thing on a page. */
function measureLightestColour(picture: Channels) {
  const [red, green, blue] = picture;
  const lightness = createPlane(
    red,
    pixel => red.data[pixel] + green.data[pixel] + blue.data[pixel],
  );
  const minLightness = quantile(lightness.data, PAPER_QUANTILE);
  const lightest = listPixels(createMask(red, pixel => lightness.data[pixel] >= minLightness));
  return medianColour(lightest.map(pixel => getColour(picture, pixel)));
}

/** Whether white paper could have this colour under some lamp or daylight. */
export function isWhiteUnderLamp(colour: Colour) {
  const [red, green, blue] = colour;
  const blueRatio = blue / red;
  return (
    getBrightness(colour) >= DIMMEST_WHITE_LEVEL &&
    blueRatio >= LAMP_BLUE_RATIO.min &&
    blueRatio <= LAMP_BLUE_RATIO.max &&
    Math.abs(green / red - blueRatio ** LAMP_GREEN.exponent) <= LAMP_GREEN.tolerance
  );
}
