import { measureBounds, clamp, type Box, type Size } from '../../../../common/geometry';
import { createRegion, type Region } from '../../sketchbook/strokes/regions';
import { contoursOf, maskInside } from './contours';
import { gaussianBlur, cropPlane, distanceTransform, medianBlur } from '../raster/filters';
import type { Polyline } from '../raster/lines';
import { createPlane, sampleWithin, type Plane } from '../raster/plane';
import { likelyPartOf, type Silhouette } from './silhouette';
import { quantiles, linearStep } from '../../../../common/statistics';
import { frameAround, inPhoto, VIEW, type Colours } from './view';

const WAVERING_BLUR = 9;
const DOUBT = { low: 0.36, high: 0.52 };
const SMALLEST_GAP = 250;
/** The model must be this sure that a hole is background, as inside a handle, and not a marking. */
const GAP_LIKELIHOOD = 0.1;
const TEXTURE_RADIUS = 12;
/** The texture of a subject's smoothest quarter. */
const FUR_TEXTURE = { low: 0.9, high: 2.8 };
const MOST_CONTRAST_GAIN = 2.5;
/** How near the photo's border, as a share of its side, the model's mask fades out. */
const BORDER = 0.012;

/** The subject, close up in the view. */
export type Subject = {
  colours: Colours;
  /** How rough the surface is at each pixel. */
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

export const isFurry = ({ furriness }: Subject) => furriness > 0.4;

export function closeUpOf(colours: Colours, silhouette: Silhouette): Subject | undefined {
  const frame = frameAround(measureBounds(silhouette.edge));
  const rings = ringsOf(calmed(cropPlane(withEmptyBorder(silhouette.likelihood), frame, VIEW)));
  if (rings.length === 0) return undefined;

  const mask = maskInside(rings, VIEW);
  const [lightness, greenToRed, blueToYellow] = colours.map(plane => cropPlane(plane, frame, VIEW));
  const exposed = wellExposed(lightness, mask);
  const texture = textureOf(exposed);
  return {
    colours: [exposed, greenToRed, blueToYellow],
    texture,
    furriness: linearStep(quantiles(sampleWithin(texture, mask), 0.25)[0], FUR_TEXTURE),
    rings,
    mask,
    depth: distanceTransform(mask),
    isInPhoto: regionOfPhoto(silhouette.likelihood, frame),
  };
}

/** Cropping repeats the border, which would otherwise stretch a subject that touches it. */
function withEmptyBorder({ data, width, height }: Plane): Plane {
  const inner = data.slice().fill(0, 0, width).fill(0, -width);
  for (let row = 1; row < height; row++) inner.fill(0, row * width - 1, row * width + 1);
  return { data: inner, width, height };
}

/** Blurs the edge only where the model wavers, as on whiskers, so that ears stay pointed. */
function calmed(likelihood: Plane) {
  const [sharp, soft] = [
    gaussianBlur(likelihood, 1.6).data,
    gaussianBlur(likelihood, WAVERING_BLUR).data,
  ];
  const doubt = createPlane(
    VIEW,
    pixel => 4 * likelihood.data[pixel] * (1 - likelihood.data[pixel]),
  );
  const doubtAround = gaussianBlur(doubt, WAVERING_BLUR).data;
  return createPlane(VIEW, pixel => {
    const softness = linearStep(doubtAround[pixel], DOUBT);
    return sharp[pixel] + (soft[pixel] - sharp[pixel]) * softness;
  });
}

function ringsOf(likelihood: Plane): Polyline[] {
  const [outer, ...others] = contoursOf(likelyPartOf(likelihood), SMALLEST_GAP);
  if (!outer) return [];
  const isInside = createRegion(outer.points);
  const isBackground = (ring: Polyline) =>
    quantiles(sampleWithin(likelihood, maskInside([ring], VIEW)), 0.4)[0] < GAP_LIKELIHOOD;
  const gaps = others.filter(
    ({ isHole, points }) => isHole && isInside(points[0]) && isBackground(points),
  );
  return [outer, ...gaps].map(contour => contour.points);
}

/** Spreads the subject's tones over the whole range, so that a dim photo traces like a bright one. */
function wellExposed(lightness: Plane, mask: Plane) {
  const [darkest, lightest] = quantiles(sampleWithin(lightness, mask), 0.002, 0.99);
  const gain = Math.min(MOST_CONTRAST_GAIN, 240 / (lightest - darkest));
  const middle = (darkest + lightest) / 2;
  return createPlane(VIEW, pixel => clamp(125 + (lightness.data[pixel] - middle) * gain, 0, 255));
}

/** The median keeps a lone line from counting as texture itself. */
function textureOf(lightness: Plane) {
  const smooth = medianBlur(lightness, 3).data;
  const grain = createPlane(lightness, pixel => Math.abs(lightness.data[pixel] - smooth[pixel]));
  return medianBlur(gaussianBlur(grain, 1), TEXTURE_RADIUS);
}

function regionOfPhoto(photo: Size, frame: Box): Region {
  const isWithin = (share: number) => share > BORDER && share < 1 - BORDER;
  return point => {
    const { x, y } = inPhoto(frame)(point);
    return isWithin(x / photo.width) && isWithin(y / photo.height);
  };
}
