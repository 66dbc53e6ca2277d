import { distance, getDirection, interpolatePoint } from '../../../../../common/geometry';
import { findMedian } from '../../../../../common/statistics';
import type { Shape } from '../../../sketchbook/format/sketch';
import { gaussianBlur } from '../../raster/filters';
import { offsetLine, type Polyline } from '../../raster/lines';
import { meanAlong, sampleBilinear, type Plane } from '../../raster/plane';
import { createLine, placePath } from '../shapes';
import { drawAlong, pickLandmarks, type Face } from './face';
import { BARE_SKIN, EYES, NOSE } from './landmarks';

const NOISE_SIGMA_PX = 1;
/** The bridge is sought on lines down the nose, this far from its middle. */
const PROBE_OFFSETS_PX = [-6, -3, 0, 3, 6];
/** At its edge, lightness changes by this share of the skin's within this distance. A bare nose reached 0.1. */
const BRIDGE_EDGE = { minShare: 0.15, widthPx: 3 };
/** The eyes are 1 apart, with the origin between them. The lens is mirrored for the left eye. */
const PATHS = {
  lens: 'M0.5 -0.2 C0.2 -0.2 0.12 -0.16 0.12 0 C0.12 0.25 0.25 0.38 0.52 0.38 C0.85 0.38 0.95 0.25 0.95 0 C0.95 -0.16 0.85 -0.2 0.5 -0.2 Z',
  bridge: 'M-0.12 -0.02 Q0 -0.1 0.12 -0.02',
};

/** Frames are too thin to trace, so anyone who wears glasses gets the same plain pair. */
export function drawGlasses(face: Face, lightness: Plane): Shape[] {
  if (!wearsGlasses(face, gaussianBlur(lightness, NOISE_SIGMA_PX))) return [];
  const [left, right] = EYES.map(eye => face.landmarks[eye.irisCentre]);
  const place = {
    origin: interpolatePoint(left, right, 0.5),
    scale: distance(left, right),
    tilt: getDirection(left, right),
  };
  const lines = [
    placePath(PATHS.lens, { ...place, isMirrored: true }),
    placePath(PATHS.lens, place),
    placePath(PATHS.bridge, place),
  ];
  return lines.map(line => createLine(line, { part: 'glasses', step: 'eyes' }));
}

/** A sharp edge across the top of the nose can only be the bridge of a pair of glasses. */
function wearsGlasses(face: Face, lightness: Plane) {
  const ridge = drawAlong(face, NOSE.ridge);
  const steps = PROBE_OFFSETS_PX.map(offset =>
    measureSharpestStep(offsetLine(ridge, offset), lightness),
  );
  return (
    findMedian(steps) >= BRIDGE_EDGE.minShare * meanAlong(lightness, pickLandmarks(face, BARE_SKIN))
  );
}

function measureSharpestStep(line: Polyline, lightness: Plane) {
  const levels = line.map(point => sampleBilinear(lightness, point));
  const steps = levels
    .slice(BRIDGE_EDGE.widthPx)
    .map((level, earlier) => Math.abs(level - levels[earlier]));
  return Math.max(...steps);
}
