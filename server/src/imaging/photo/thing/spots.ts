import { orderBy, uniqWith } from 'es-toolkit';
import { distance, getDirection, interpolatePoint } from '../../../../../common/geometry';
import { quantile } from '../../../../../common/statistics';
import { densify } from '../../../sketchbook/strokes/regions';
import {
  gaussianBlur,
  medianBlur,
  morphOpen,
  resizePlane,
  scaleValues,
} from '../../raster/filters';
import { convexHull, stepFrom, type Polyline } from '../../raster/lines';
import {
  createPlane,
  meanAlong,
  multiplyPlanes,
  sampleBilinear,
  type Plane,
} from '../../raster/plane';
import type { CloseUp } from '../closeUp';
import { findContoursAbove, type Contour } from '../lines/contours';
import { drawEllipse, fitEllipse, measureFitError, type Ellipse } from '../lines/ellipses';
import { smoothLine } from '../lines/smoothing';
import { MAX_LEVEL } from '../view';

/** A small, roundish patch that stands out from all round it, as an eye or a button does. */
export type Spot = Ellipse & {
  edge: Polyline;
  radius: number;
  /** About 0.7 for a black dot on a plain surface, and under 0.2 for a shadow in fur. */
  score: number;
};

/** Patches are cut out at each of these levels of 255, since one of them will fit a spot best. */
const DARKNESS_THRESHOLDS = [240, 230, 220, 207, 193, 177, 160, 140, 120, 95];
const HUE_THRESHOLDS = [200, 160, 130];
const RADIUS_PX = { min: 2.8, max: 42, maxLongAxis: 95 };
const MIN_SCORE = 0.04;
/** Spots whose edges are this near count as overlapping. */
const TOUCHING_GAP_PX = 3;
/** Overlapping patches are one spot, unless one has this many times the other's radius. */
const NESTED_RADIUS_RATIO = 1.74;
/** A glint in an eye is removed by an opening of this radius, between two blurs. */
const GLINT_PX = { sigmaBefore: 0.8, radius: 2, sigmaAfter: 1 };
/** The hue round a pixel is the median over this radius of a small copy, which is much quicker. */
const SURROUNDING_HUE = { size: { width: 125, height: 125 }, radiusPx: 4 };
/** Brings a difference in hue into the range of darkness, so that both are scored alike. */
const HUE_CONTRAST = { baseLevel: 80, gain: 10, sigmaPx: 2 };
/** A spot's own level is sampled at these shares of the way to its edge. */
const CORE_SHARES = [0.3, 0.8];
/** It is compared with this quantile of a ring that lies this far outside it. */
const HALO = { gapPx: 4.5, gapInRadii: 0.15, quantile: 0.72 };
/** In levels of 255. Added to the light round a spot, it keeps noise in black fur from looking clear. */
const CONTRAST_DAMPING = 55;
/** A longer spot is marked down, by this power of how much longer it is. */
const ROUNDNESS = { maxAspectRatio: 1.8, power: 1.5 };
/** The share of its score that a spot loses for straying one radius from an ellipse. */
const PENALTY_PER_FIT_ERROR = 2.2;
/** A bigger spot than usual scores more, by this power and up to this factor. */
const SIZE_BONUS = { usualRadiusPx: 7, power: 0.35, max: 1.3 };
/** A smaller spot is drawn as its ellipse, and a bigger one follows its own edge this closely. */
const DRAWN_SPOT_PX = { maxEllipseRadius: 10, tolerance: 2 };

export function findDarkSpots({ lab, mask }: CloseUp) {
  const opened = morphOpen(gaussianBlur(lab.lightness, GLINT_PX.sigmaBefore), GLINT_PX.radius);
  const lightness = gaussianBlur(opened, GLINT_PX.sigmaAfter);
  const darkness = scaleValues(lightness, -1, MAX_LEVEL);
  return findSpots(darkness, DARKNESS_THRESHOLDS, mask);
}

/** Spots of another hue than their surroundings, such as a grey cat's yellow eyes. */
export function findColouredSpots({ lab, mask }: CloseUp) {
  const [greenToRed, blueToYellow] = lab.hues.map(subtractSurroundings);
  const contrast = createPlane(mask, pixel => {
    const difference = Math.hypot(greenToRed.data[pixel], blueToYellow.data[pixel]);
    return Math.min(MAX_LEVEL, HUE_CONTRAST.baseLevel + HUE_CONTRAST.gain * difference);
  });
  return findSpots(gaussianBlur(contrast, HUE_CONTRAST.sigmaPx), HUE_THRESHOLDS, mask);
}

function subtractSurroundings(hue: Plane) {
  const small = medianBlur(resizePlane(hue, SURROUNDING_HUE.size), SURROUNDING_HUE.radiusPx);
  const surroundings = resizePlane(small, hue);
  return createPlane(hue, pixel => hue.data[pixel] - surroundings.data[pixel]);
}

export const areOverlapping = (a: Spot, b: Spot) =>
  distance(a.centre, b.centre) < a.radius + b.radius + TOUCHING_GAP_PX;

const areSameSpot = (a: Spot, b: Spot) =>
  areOverlapping(a, b) && Math.max(a.radius / b.radius, b.radius / a.radius) < NESTED_RADIUS_RATIO;

/** A spot is coloured in by a spiral, which needs a shape with no dents. */
export function drawSpot(spot: Spot) {
  if (spot.radius < DRAWN_SPOT_PX.maxEllipseRadius) return drawEllipse(spot);
  return smoothLine(densify(convexHull(spot.edge), 1), DRAWN_SPOT_PX.tolerance);
}

/** Best first. One may lie inside another, as an eye does in a patch of dark fur. */
function findSpots(plane: Plane, thresholds: number[], mask: Plane): Spot[] {
  const areas = { min: Math.PI * RADIUS_PX.min ** 2, max: Math.PI * RADIUS_PX.max ** 2 };
  const spots = findContoursAbove(multiplyPlanes(plane, mask), thresholds, areas)
    .filter(({ isHole }) => !isHole)
    .map(patch => measureSpot(patch, plane, mask))
    .filter(spot => spot.score > MIN_SCORE && Math.max(...spot.radii) <= RADIUS_PX.maxLongAxis);
  return uniqWith(orderBy(spots, ['score'], ['desc']), areSameSpot);
}

function measureSpot({ points, area }: Contour, darkness: Plane, mask: Plane): Spot {
  const patch = { ...fitEllipse(points), edge: points, radius: Math.sqrt(area / Math.PI) };
  return { ...patch, score: scoreContrast(patch, darkness, mask) * scoreShape(patch) };
}

function scoreContrast(
  { centre, edge, radius }: Omit<Spot, 'score'>,
  darkness: Plane,
  mask: Plane,
) {
  const core = edge.flatMap(point =>
    CORE_SHARES.map(share => interpolatePoint(centre, point, share)),
  );
  const haloGap = HALO.gapPx + HALO.gapInRadii * radius;
  const haloLevels = edge
    .map(point => stepFrom(point, getDirection(centre, point), haloGap))
    .filter(point => sampleBilinear(mask, point) === 1)
    .map(point => sampleBilinear(darkness, point));
  const around = quantile(haloLevels, HALO.quantile);

  // Relative to the light round it, so that an eye in dark fur is not marked down.
  const contrast = (meanAlong(darkness, core) - around) / (MAX_LEVEL - around + CONTRAST_DAMPING);
  const enclosedShare = haloLevels.length / edge.length;
  return contrast * Math.sqrt(enclosedShare);
}

function scoreShape(patch: Omit<Spot, 'score'>) {
  const { radii, radius, edge } = patch;
  const aspectRatio = Math.max(...radii) / Math.min(...radii);
  const roundness = Math.min(1, ROUNDNESS.maxAspectRatio / aspectRatio) ** ROUNDNESS.power;
  const neatness = Math.max(0, 1 - (PENALTY_PER_FIT_ERROR * measureFitError(patch, edge)) / radius);
  const size = Math.min(SIZE_BONUS.max, (radius / SIZE_BONUS.usualRadiusPx) ** SIZE_BONUS.power);
  return roundness * neatness * size;
}
