import { clamp, type Box, type Size } from '../../../../common/geometry';
import { linearStep, quantile, quantiles } from '../../../../common/statistics';
import { createRegion, type Region } from '../../sketchbook/strokes/regions';
import { cropPlane, distanceTransform, gaussianBlur, medianBlur } from '../raster/filters';
import type { Polyline } from '../raster/lines';
import { createPlane, sampleWithin, threshold, type Plane } from '../raster/plane';
import { fillPolygons, findContours } from './lines/contours';
import { LIKELIHOOD } from './silhouette';
import { MAX_LEVEL, VIEW, viewToPhoto, type LabImage } from './view';

/** The cut-out's edge is blurred by the first where the model is sure, and by the second where not. */
const EDGE_SIGMA_PX = { sure: 1.6, unsure: 9 };
/** Between these levels of doubt, from 0 to 1, the one blur gives way to the other. */
const DOUBT = { low: 0.36, high: 0.52 };
/** A hole is a gap, as inside a handle, if it is this big and this share of it is surely background. */
const GAP = { minAreaPx: 250, minBackgroundShare: 0.4 };
/** Grain is what a median of the first radius removes. Texture is its median over the second. */
const TEXTURE_PX = { grainRadius: 3, sigma: 1, poolingRadius: 12 };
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

/** `likelihood` is the cut-out, at the photo's size. It gives nothing when that marks nothing in the frame. */
export function createCloseUp(photo: LabImage, likelihood: Plane, frame: Box): CloseUp | undefined {
  const crop = (plane: Plane) => cropPlane(plane, frame, VIEW);
  const rings = findRings(blurUnsureEdges(crop(clearBorder(likelihood))));
  if (rings.length === 0) return undefined;

  const mask = fillPolygons(rings, VIEW);
  const lightness = stretchContrast(crop(photo.lightness), mask);
  const texture = measureTexture(lightness);
  return {
    frame,
    lab: { lightness, hues: photo.hues.map(crop) },
    texture,
    furriness: linearStep(quantile(sampleWithin(texture, mask), FUR.quantile), FUR.texture),
    rings,
    mask,
    depth: distanceTransform(mask),
    isInPhoto: createPhotoRegion(likelihood, frame),
  };
}

/** Cropping repeats the border, which would otherwise stretch a subject that touches it. */
function clearBorder({ data, width, height }: Plane): Plane {
  const cleared = data.slice();
  cleared.fill(0, 0, width);
  cleared.fill(0, (height - 1) * width);
  for (let row = 0; row < height; row++) {
    cleared[row * width] = 0;
    cleared[(row + 1) * width - 1] = 0;
  }
  return { data: cleared, width, height };
}

/** Blurs the edge only where the model is unsure, as on whiskers, so that ears stay pointed. */
function blurUnsureEdges(likelihood: Plane) {
  const sharp = gaussianBlur(likelihood, EDGE_SIGMA_PX.sure).data;
  const soft = gaussianBlur(likelihood, EDGE_SIGMA_PX.unsure).data;
  // Doubt is 1 at a likelihood of one half, and 0 at either end.
  const doubt = createPlane(
    VIEW,
    pixel => 4 * likelihood.data[pixel] * (1 - likelihood.data[pixel]),
  );
  const doubtAround = gaussianBlur(doubt, EDGE_SIGMA_PX.unsure).data;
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
function measureTexture(lightness: Plane) {
  const smooth = medianBlur(lightness, TEXTURE_PX.grainRadius).data;
  const grain = createPlane(lightness, pixel => Math.abs(lightness.data[pixel] - smooth[pixel]));
  return medianBlur(gaussianBlur(grain, TEXTURE_PX.sigma), TEXTURE_PX.poolingRadius);
}

function createPhotoRegion(photo: Size, frame: Box): Region {
  const isClearOfBorder = (share: number) => share > BORDER_SHARE && share < 1 - BORDER_SHARE;
  return point => {
    const { x, y } = viewToPhoto(point, frame);
    return isClearOfBorder(x / photo.width) && isClearOfBorder(y / photo.height);
  };
}
