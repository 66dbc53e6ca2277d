import { clamp } from '../../../../common/geometry';
import {
  getBrightness,
  medianColour,
  tintDistance,
  getWhiteness,
  type Colour,
} from '../../../../common/paper/colour';
import { gaussianBlur, morphClose, dilate, morphOpen, resizePlane } from '../raster/filters';
import { threshold, createPlane, type Plane } from '../raster/plane';
import { quantiles } from '../../../../common/statistics';
import { colourOf, whitenessIn, type Channels } from './channels';
import {
  comesFromOutside,
  maskOf,
  maskWhere,
  patchesOf,
  pixelsOf,
  touchesBorder,
  without,
} from './masks';

/** Nearly the whitest pixels show the paper's colour. The very whitest may be glare. */
const PAPER_QUANTILES = [0.85, 0.95];
/** How far paper's tint may stray in full light, and how much further in the deepest shadow. */
const TINT = { lit: 0.07, shaded: 0.3 };
/** A fall in whiteness from one pixel to the next that is too steep for a change of light. */
const CLIFF = { levels: 3, share: 0.04 };
const DEEPEST_SHADOW = 0.35;
const PENUMBRA = 5;
const SMUDGE = { radius: 50, lightest: 0.88, fringe: 6 };
/** Graphite is this many times grainier than the photo's own noise, within limits. */
const GRAIN = { least: 1.2, most: 4, timesNoise: 2.5, narrowest: 8 };
const NOISE = { sampleGap: 17, quantile: 0.25 };

/** The colour that bare paper has where it is best lit. */
export function paperColourOf(surface: Channels): Colour {
  const whiteness = whitenessIn(surface);
  const [low, high] = quantiles(whiteness.data, ...PAPER_QUANTILES);
  const lit = maskWhere(
    whiteness,
    pixel => whiteness.data[pixel] >= low && whiteness.data[pixel] <= high,
  );
  return medianColour(pixelsOf(lit).map(pixel => colourOf(surface, pixel)));
}

/**
 * Where a page's surface (the page without its lines) is paper, in light or in shadow. Crayon is
 * told by its tint, shading by its grain, and a smooth fill by its sharp edge.
 */
export function barePaperOf(surface: Channels, page: Channels, paper: Colour): Plane {
  const whiteness = whitenessIn(surface);
  const tinted = maskWhere(whiteness, pixel => !hasTintOf(paper, colourOf(surface, pixel)));
  const grainy = resizePlane(grainyAreasOf(whitenessIn(page)), whiteness);
  const covered = dilate(
    maskOf(whiteness, [pixelsOf(tinted), pixelsOf(grainy), ...smudgesOn(whiteness)]),
    1,
  );

  const patches = patchesOf(without(gentleSlopesOf(whiteness), covered));
  const lightOn = (patch: number[]) => patch.reduce((sum, pixel) => sum + whiteness.data[pixel], 0);
  const mostLight = Math.max(...patches.map(lightOn));
  const isShadow = (patch: number[]) =>
    comesFromOutside(whiteness, patch) &&
    lightOn(patch) / patch.length >= getWhiteness(paper) * DEEPEST_SHADOW;
  const bare = patches.filter(patch => lightOn(patch) === mostLight || isShadow(patch));
  return without(morphClose(maskOf(whiteness, bare), PENUMBRA), covered);
}

function hasTintOf(paper: Colour, colour: Colour) {
  const shade = Math.max(0, 1 - getBrightness(colour) / getBrightness(paper));
  return tintDistance(colour, paper) <= TINT.lit + TINT.shaded * shade;
}

/** Dark pools with lighter paper all round. A shadow, however soft, comes in from the edge. */
function smudgesOn(whiteness: Plane) {
  const around = morphClose(whiteness, SMUDGE.radius).data;
  const pools = maskWhere(
    whiteness,
    pixel => whiteness.data[pixel] < around[pixel] * SMUDGE.lightest,
  );
  const inner = dilate(pools, SMUDGE.fringe);
  const darkestOf = (pixels: number[]) =>
    pixels.reduce((darkest, pixel) => Math.min(darkest, whiteness.data[pixel]), Infinity);
  return patchesOf(dilate(inner, 1)).filter(patch => {
    const shore = patch.filter(pixel => inner.data[pixel] === 0);
    return (
      !touchesBorder(whiteness, patch) && darkestOf(patch) < darkestOf(shore) * SMUDGE.lightest
    );
  });
}

function gentleSlopesOf(whiteness: Plane) {
  const highest = dilate(whiteness, 1).data;
  return maskWhere(
    whiteness,
    pixel => highest[pixel] - whiteness.data[pixel] <= CLIFF.levels + CLIFF.share * highest[pixel],
  );
}

function grainyAreasOf(whiteness: Plane) {
  const smooth = gaussianBlur(whiteness, 1.5).data;
  const grain = gaussianBlur(
    createPlane(whiteness, pixel => Math.abs(whiteness.data[pixel] - smooth[pixel])),
    1.5,
  );
  const [noise] = quantiles(
    grain.data.filter((_, pixel) => pixel % NOISE.sampleGap === 0),
    NOISE.quantile,
  );
  return morphOpen(
    threshold(grain, clamp(noise * GRAIN.timesNoise, GRAIN.least, GRAIN.most)),
    GRAIN.narrowest,
  );
}
