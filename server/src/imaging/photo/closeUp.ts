import { clamp, type Box, type Size } from '../../../../common/geometry';
import { linearStep, quantile, quantiles } from '../../../../common/statistics';
import { createRegion, type Region } from '../../sketchbook/strokes/regions';
import { distanceTransform, filterAtHalfSize, gaussianBlur, medianBlur } from '../raster/filters';
import type { Polyline } from '../raster/lines';
import { createPlane, sampleWithin, threshold, type Plane } from '../raster/plane';
import { fillPolygons, findContours } from './lines/contours';
import { LIKELIHOOD } from './silhouette';
import { MAX_LEVEL, VIEW, viewToPhoto, type Crop, type LabImage } from './view';

/** The cut-out's edge is blurred by the first where the model is sure, and by the second where not. */
const EDGE_SIGMA_PX = { sure: 1.6, unsure: 9 };
/** Between these levels of doubt, from 0 to 1, the one blur gives way to the other. */
const DOUBT = { low: 0.36, high: 0.52 };
/** A hole is a gap, as inside a handle, if it is this big and this share of it is surely background. */
const GAP = { minAreaPx: 250, minBackgroundShare: 0.4 };
/** Grain is what a median of this radius removes. */
export const GRAIN_RADIUS_PX = 3;
/** Texture is the grain after this blur and a median of this radius. */
const TEXTURE_PX = { sigma: 1, poolingRadius: 12 };
/** Furriness is judged on the smoothest quarter of a subject, between these levels of texture. */
const FUR = { quantile: 0.25, texture: { low: 0.9, high: 2.8 } };
const MIN_FURRINESS = 0.4;
/** The tones between these quantiles are spread over this range of levels, by no more than this gain. */
const STRETCH = {
  darkest: 0.002,
  lightest: 0.99,
  middleLevel: 125,
  rangeLevels: 240,
  maxGain: 2.5,
};
/** How near the photo's border, as a share of its side, the model's mask fades out. */
const BORDER_SHARE = 0.012;

/** The subject, as the view shows it. */
export type CloseUp = {
  frame: Box;
  lab: LabImage;
  /** The lightness after a median of `GRAIN_RADIUS_PX`. */
  withoutGrain: Plane;
  /** How rough the surface is at each pixel, in levels of lightness. */
  texture: Plane;
  /** From 0 for plastic or china to 1 for a thick coat. */
  furriness: number;
  /** The ring round it, then those round any gaps that the background shows through. */
  rings: Polyline[];
  mask: Plane;
  /** How far inside the mask each pixel lies. */
  depth: Plane;
  isInPhoto: Region;
};

export const isFurry = ({ furriness }: CloseUp) => furriness > MIN_FURRINESS;

/** `likelihood` is the cut-out in the view. It gives nothing when that marks nothing. */
export function createCloseUp({ lab, frame, photo }: Crop, likelihood: Plane): CloseUp | undefined {
  const rings = findRings(blurUnsureEdges(likelihood));
  if (rings.length === 0) return undefined;

  const mask = fillPolygons(rings, VIEW);
  const lightness = stretchContrast(lab.lightness, mask);
  const withoutGrain = medianBlur(lightness, GRAIN_RADIUS_PX);
  const texture = measureTexture(lightness, withoutGrain);
  return {
    frame,
    lab: { lightness, hues: lab.hues },
    withoutGrain,
    texture,
    furriness: linearStep(quantile(sampleWithin(texture, mask), FUR.quantile), FUR.texture),
    rings,
    mask,
    depth: distanceTransform(mask),
    isInPhoto: createPhotoRegion(photo, frame),
  };
}

/** Blurs the edge only where the model is unsure, as on whiskers, so that ears stay pointed. */
function blurUnsureEdges(likelihood: Plane) {
  const sharp = gaussianBlur(likelihood, EDGE_SIGMA_PX.sure).data;
  const soft = filterAtHalfSize(gaussianBlur, likelihood, EDGE_SIGMA_PX.unsure).data;
  // Doubt is 1 at a likelihood of one half, and 0 at either end.
  const doubt = createPlane(
    VIEW,
    pixel => 4 * likelihood.data[pixel] * (1 - likelihood.data[pixel]),
  );
  const doubtAround = filterAtHalfSize(gaussianBlur, doubt, EDGE_SIGMA_PX.unsure).data;
  return createPlane(VIEW, pixel => {
    const softness = linearStep(doubtAround[pixel], DOUBT);
    return sharp[pixel] + (soft[pixel] - sharp[pixel]) * softness;
  });
}

function findRings(likelihood: Plane): Polyline[] {
  const [outer, ...others] = findContours(threshold(likelihood, LIKELIHOOD.likely), GAP.minAreaPx);
  if (!outer) return [];
  const isInside = createRegion(outer.points);
  function showsBackground(ring: Polyline) {
    const likelihoods = sampleWithin(likelihood, fillPolygons([ring], VIEW));
    return quantile(likelihoods, GAP.minBackgroundShare) < LIKELIHOOD.possible;
  }
  const gaps = others.filter(
    ({ isHole, points }) => isHole && isInside(points[0]) && showsBackground(points),
  );
  return [outer, ...gaps].map(contour => contour.points);
}

/** Spreads the subject's tones over the whole range, so that a dim photo traces like a bright one. */
function stretchContrast(lightness: Plane, mask: Plane) {
  const [darkest, lightest] = quantiles(
    sampleWithin(lightness, mask),
    STRETCH.darkest,
    STRETCH.lightest,
  );
  const gain = Math.min(STRETCH.maxGain, STRETCH.rangeLevels / (lightest - darkest));
  const middle = (darkest + lightest) / 2;
  return createPlane(VIEW, pixel =>
    clamp(STRETCH.middleLevel + (lightness.data[pixel] - middle) * gain, 0, MAX_LEVEL),
  );
}

/** The median keeps a lone line from counting as texture itself. */
function measureTexture(lightness: Plane, withoutGrain: Plane) {
  const grain = createPlane(VIEW, pixel =>
    Math.abs(lightness.data[pixel] - withoutGrain.data[pixel]),
  );
  return filterAtHalfSize(
    medianBlur,
    gaussianBlur(grain, TEXTURE_PX.sigma),
    TEXTURE_PX.poolingRadius,
  );
}

function createPhotoRegion(photo: Size, frame: Box): Region {
  const isClearOfBorder = (share: number) => share > BORDER_SHARE && share < 1 - BORDER_SHARE;
  return point => {
    const { x, y } = viewToPhoto(point, frame);
    return isClearOfBorder(x / photo.width) && isClearOfBorder(y / photo.height);
  };
}
