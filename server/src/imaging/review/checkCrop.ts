import { mean, meanBy, sumBy } from 'es-toolkit';
import {
  colourDistance,
  getBrightness,
  getWhiteness,
  medianColour,
  tintDistance,
  type Colour,
} from '../../../../common/paper/colour';
import { homographyBetween, project } from '../../../../common/paper/homography';
import { listCornerOrders, listSides, rectangle, type Quad } from '../../../../common/paper/quad';
import { measureSheetAspect } from '../../../../common/paper/sheetAspect';
import { measureShare, quantile } from '../../../../common/statistics';
import { dilate } from '../raster/filters';
import { pointToIndex, sampleWithin, type Plane } from '../raster/plane';
import { extractWhiteness, getColour, type Channels } from './channels';
import { fillConvexPolygon } from './masks';
import { sampleSegment, scaleAboutCentre } from './quads';

// The numbers were chosen on generated coloured pages, and checked on photos of paper on wood.

/** Long side over short side. US Letter is 1.29 and A4 is 1.41. */
const PAPER_ASPECT = { min: 1.24, max: 1.52 };
/** Factors that put a quad's sides two or three millimetres off the edge of an A4 page. */
const JUST_OUTSIDE = 1.02;
const JUST_INSIDE = 0.98;
/** The rest of a side may have a thumb or a crayon beside it. */
const MIN_DESK_SHARE = 0.7;
/** How far glare and shade move a desk's tint from one side of the page to another, from 0 to 1. */
const MAX_DESK_TINT_DISTANCE = 0.22;
/** With less difference, in levels summed over the channels, a side may be only a drawn line. */
const MIN_EDGE_LEVELS = 30;
/** Wood grain and glare change less than this on average, between places so far apart. */
const PATTERN = { stepPx: 25, minLevels: 50 };
/** The patches beyond a corner, in shares of the page's sides, and the least step between them. */
const RUN_ON = {
  across: [0.01, 0.02, 0.03, 0.04, 0.05, 0.06],
  beyond: [0.01, 0.015, 0.02, 0.025, 0.03],
  minLevels: 22,
};
/** White paper is at least this pale, and has this share of the whiteness of the page's whitest. */
const WHITE_PAPER = { minPaleness: 0.75, minWhitenessShare: 0.9, quantile: 0.9 };
/** A rim is marked when this share of it is so many levels from its usual colour. */
const MARKED_RIM = { share: 0.12, levels: 70 };
/** The step between neighbouring pixels that the faintest pencil line makes. */
const FAINTEST_STEP_LEVELS = 8;

/** Whether a quad is a whole sheet with the same desk beyond each of its sides. */
export function isWholeSheet(quad: Quad, photo: Channels, foreground: Plane) {
  const sampleSides = (scale: number) =>
    listSides(scaleAboutCentre(quad, scale)).map(side =>
      sampleSegment(side).map(point => pointToIndex(foreground, point)),
    );
  const outside = sampleSides(JUST_OUTSIDE);
  const outerColours = outside.map(pixels => averageColour(photo, pixels));
  const innerColours = sampleSides(JUST_INSIDE).map(pixels => averageColour(photo, pixels));
  const desk = medianColour(outerColours);
  const isDesk = (pixel: number) => foreground.data[pixel] === 0;

  return (
    hasPaperAspect(measureSheetAspect(quad, foreground)) &&
    outside.every(pixels => measureShare(pixels, isDesk) >= MIN_DESK_SHARE) &&
    !isPatterned(outside.flat(), photo) &&
    outerColours.every(colour => tintDistance(colour, desk) <= MAX_DESK_TINT_DISTANCE) &&
    outerColours.every((colour, i) => colourDistance(colour, innerColours[i]) >= MIN_EDGE_LEVELS) &&
    !listCornerOrders(quad).some(turned => runsOnPastTop(turned, photo)) &&
    !couldBeMorePaper(desk, quad, photo)
  );
}

/** Whether colouring runs up to a quad's sides, in which case they may be the crayon's ragged edge. */
export function isColouredToEdge(quad: Quad, photo: Channels) {
  const rim = listSides(scaleAboutCentre(quad, JUST_INSIDE))
    .flatMap(sampleSegment)
    .map(point => getColour(photo, pointToIndex(photo[0], point)));
  const usual = medianColour(rim);
  const isMarked = (colour: Colour) => colourDistance(colour, usual) >= MARKED_RIM.levels;
  return measureShare(rim, isMarked) >= MARKED_RIM.share;
}

/** Whether nothing at all shows outside a quad: no line, no edge and no grain. */
export function isBlankOutside(quad: Quad, photo: Channels) {
  const whiteness = extractWhiteness(photo);
  const inside = fillConvexPolygon(whiteness, scaleAboutCentre(quad, JUST_OUTSIDE));
  const nearQuad = dilate(inside, 2).data;
  const whitestNeighbour = dilate(whiteness, 1).data;
  return whiteness.data.every(
    (level, pixel) => nearQuad[pixel] > 0 || whitestNeighbour[pixel] - level < FAINTEST_STEP_LEVELS,
  );
}

function hasPaperAspect(aspect: number) {
  const longOverShort = Math.max(aspect, 1 / aspect);
  return longOverShort >= PAPER_ASPECT.min && longOverShort <= PAPER_ASPECT.max;
}

/** A striped or checked cloth has so many colours that a band of crayon can pass for part of it. */
function isPatterned(path: number[], photo: Channels) {
  const colours = path.map(pixel => getColour(photo, pixel));
  const changes = colours
    .slice(PATTERN.stepPx)
    .map((colour, i) => colourDistance(colour, colours[i]));
  return mean(changes) >= PATTERN.minLevels;
}

/** Paint in nearly the desk's colour still shows the page's two sides running on past the corners. */
function runsOnPastTop(quad: Quad, photo: Channels) {
  const toPhoto = homographyBetween(rectangle(1, 1), quad);
  function averagePatch(corner: number, direction: number) {
    const points = RUN_ON.across.flatMap(across =>
      RUN_ON.beyond.map(beyond => project(toPhoto, { x: corner + direction * across, y: -beyond })),
    );
    return averageColour(
      photo,
      points.map(point => pointToIndex(photo[0], point)),
    );
  }
  const [leftDesk, leftBand] = [averagePatch(0, -1), averagePatch(0, 1)];
  const [rightBand, rightDesk] = [averagePatch(1, -1), averagePatch(1, 1)];
  // Only a step that is the same at both corners counts, since wood grain makes steps of its own.
  const sharedStep = sumBy([0, 1, 2], channel => {
    const left = leftBand[channel] - leftDesk[channel];
    const right = rightBand[channel] - rightDesk[channel];
    return left * right > 0 ? Math.min(Math.abs(left), Math.abs(right)) : 0;
  });
  return sharedStep >= RUN_ON.minLevels;
}

/** A page that fills the frame passes for the desk round a box that was drawn on it. */
function couldBeMorePaper(desk: Colour, quad: Quad, photo: Channels) {
  const isPale = getWhiteness(desk) >= getBrightness(desk) * WHITE_PAPER.minPaleness;
  return (
    isPale && getWhiteness(desk) >= measureWhitest(quad, photo) * WHITE_PAPER.minWhitenessShare
  );
}

/** Whether a quad holds paper about as white as anything round it, and so is no coloured-in box. */
export function holdsWhitePaper(quad: Quad, photo: Channels) {
  const whitestOfAll = quantile(extractWhiteness(photo).data, WHITE_PAPER.quantile);
  return measureWhitest(quad, photo) >= whitestOfAll * WHITE_PAPER.minWhitenessShare;
}

function measureWhitest(quad: Quad, photo: Channels) {
  const whiteness = extractWhiteness(photo);
  const inside = sampleWithin(whiteness, fillConvexPolygon(whiteness, quad));
  return quantile(inside, WHITE_PAPER.quantile);
}

function averageColour(photo: Channels, pixels: number[]): Colour {
  const [red, green, blue] = photo.map(({ data }) => meanBy(pixels, pixel => data[pixel]));
  return [red, green, blue];
}
