import { clipToRegion } from '../../sketchbook/strokes/regions';
import { crestsOf } from './crests';
import { detectValleys, detectEdges, type Field } from '../raster/fields';
import { medianBlur } from '../raster/filters';
import { joined } from './joining';
import { offsetLine, type Polyline } from '../raster/lines';
import { meanAlong, createPlane, sampleBilinear, sampleWithin, type Plane } from '../raster/plane';
import { splitAtBends } from './smoothing';
import { quantiles, linearStep } from '../../../../common/statistics';
import type { Subject } from './subject';
import type { Colours } from './view';

/** A line that the photo shows. Its clarity is its contrast over that of the texture round it. */
export type Candidate = { line: Polyline; clarity: number };

/** Light and shade change lightness, while a new part changes hue, so hue counts for more. */
const HUE_WEIGHT = 2.6;
const BRUSH = { fine: 3, broad: 7 };
/** `least` keeps faint lines on a perfectly smooth surface from counting as clear. */
const NOISE = { least: 5, ofTexture: 0.8, ofTufts: 0.6 };
/** The depth of a subject's thickest part. */
const BULK = { low: 45, high: 80 };
const CREASE_WEIGHT = 1.7;
const FRAGMENT = { leastDepth: 5, leastLength: 10, leastClarity: 2 };
/** A less clear line that bends sharply has probably strayed on to something else. */
const BEYOND_DOUBT = 7;
const SIDE_REACH = 9;
const CARRYING_ON = { widestGap: 14, sharpestBend: 0.8 };

/** Every edge and crease inside the subject, with broken ones mended. */
export function candidateLinesOf({
  colours,
  mask,
  depth,
  texture,
  furriness,
}: Subject): Candidate[] {
  // Fur needs a broad brush, but that would wipe out the parts of a slim subject.
  const broadness = furriness * linearStep(quantiles(sampleWithin(depth, mask), 1)[0], BULK);
  const flat = flattened(colours, broadness);
  const edges = detectEdges(flat, mask, 1.4 + 0.8 * broadness);
  const creases = detectValleys(colours[0], mask);

  const [clutter] = quantiles(sampleWithin(edges.strength, mask), 0.5);
  const noiseAlong = (line: Polyline) =>
    NOISE.least +
    Math.max(NOISE.ofTexture * meanAlong(texture, line), NOISE.ofTufts * broadness * clutter);

  function candidatesIn(field: Field, contrastOf: (line: Polyline) => number) {
    const clarityOf = (line: Polyline) => contrastOf(line) / noiseAlong(line);
    const fragments = crestsOf(field)
      .flatMap(line =>
        clipToRegion(line, point => sampleBilinear(depth, point) > FRAGMENT.leastDepth),
      )
      .flatMap(line => (clarityOf(line) > BEYOND_DOUBT ? [line] : splitAtBends(line)))
      .filter(
        line => line.length >= FRAGMENT.leastLength && clarityOf(line) > FRAGMENT.leastClarity,
      );
    return joined(fragments, CARRYING_ON).map(line => ({ line, clarity: clarityOf(line) }));
  }
  return [
    ...candidatesIn(edges, line =>
      Math.sqrt(meanAlong(edges.strength, line) * stepAcross(flat, line)),
    ),
    ...candidatesIn(creases, line => CREASE_WEIGHT * meanAlong(creases.strength, line)),
  ];
}

/** Fur varies mostly in lightness, so only lightness is flattened broadly. */
function flattened([lightness, ...hues]: Colours, broadness: number) {
  const flatHues = hues
    .map(hue => medianBlur(hue, BRUSH.fine))
    .map(hue => createPlane(hue, pixel => hue.data[pixel] * HUE_WEIGHT));
  const brush = Math.round(BRUSH.fine + (BRUSH.broad - BRUSH.fine) * broadness);
  return [medianBlur(lightness, brush), ...flatHues];
}

/** The difference in colour between a line's two sides. It is small for a strand or a glint. */
function stepAcross(channels: Plane[], line: Polyline) {
  const [oneSide, otherSide] = [offsetLine(line, -SIDE_REACH), offsetLine(line, SIDE_REACH)];
  return Math.hypot(
    ...channels.map(plane => meanAlong(plane, oneSide) - meanAlong(plane, otherSide)),
  );
}
