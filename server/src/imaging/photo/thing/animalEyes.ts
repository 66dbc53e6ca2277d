import { meanBy, orderBy } from 'es-toolkit';
import { clamp, interpolatePoint, measureBounds, type Point } from '../../../../../common/geometry';
import { isChildLevel, type Level } from '../../../../../common/levels';
import type { Shape } from '../../../sketchbook/format/sketch';
import type { Plane } from '../../raster/plane';
import { drawEllipse, type Ellipse } from '../lines/ellipses';
import { createDot, createLine, placePath, type Traits } from '../shapes';
import type { AnimalFace } from './findAnimalFace';
import { measureLineContrast } from './lineContrast';
import type { Spot } from './spots';

// Tracing an eye's few pixels gives a grimace, so tidy shapes are fitted to them instead.
// A span is the distance between the eyes, and an aspect is a width over a height.

const PUPIL = { minRadiusInSpans: 0.1, maxRadiusInSpans: 0.17, minAspect: 0.5, maxAspect: 0.88 };
/** Every combination of these is tried as the dark rim of a pale eye. */
const RIM_SEARCH = {
  radiiInSpans: [0.17, 0.19, 0.21, 0.24, 0.27, 0.31],
  aspects: [0.75, 0.9, 1.05],
  shiftsInSpans: [-0.04, -0.02, 0, 0.02, 0.04],
};
const MIN_RIM_IN_PUPIL_RADII = 1.8;
/** A rim is this many levels darker than what lies this share of the way to its centre. */
const RIM_CONTRAST = { minLevels: 24, inwardShare: 0.25 };
/** The radius of the dark eye that Teen and Adult draw between its lids. */
const DARK_EYE_IN_SPANS = { min: 0.11, max: 0.16 };

/** An eye of radius 1 at the origin, with its outer corner towards positive x. */
const EYE_PATHS = {
  lids: 'M-1.6 0.6 C-1.3 -1.3 0.9 -1.5 1.7 0 C1.1 1.3 -0.6 1.2 -1.6 0.6 Z',
  paleLids: 'M-1.25 0.6 C-1.1 -1 0.6 -1.2 1.3 -0.3 C1 1 -0.3 1.1 -1.25 0.6 Z',
  iris: 'M0 -0.85 A0.85 0.85 0 0 0 0 0.85 A0.85 0.85 0 0 0 0 -0.85 Z',
  slit: 'M0 -0.6 A0.3 0.6 0 0 0 0 0.6 A0.3 0.6 0 0 0 0 -0.6 Z',
};

const EYES: Traits = { part: 'eyes', step: 'animalFace', facts: { count: 2 } };

/** A child gets dots, ringed if the eyes are pale. Teen and Adult get lids round an iris or a pupil. */
export function drawAnimalEyes(face: AnimalFace, lightness: Plane, level: Level): Shape[] {
  const rims = findRims(face, lightness);
  if (!isChildLevel(level)) return rims ? drawPaleEyes(face, rims) : drawDarkEyes(face);
  if (!rims) return drawPupils(face).map(pupil => createDot(pupil, EYES));
  return [
    ...drawPupils(face).map(pupil => createDot(pupil, { ...EYES, label: 'inside' })),
    ...rims.map(rim => createLine(drawEllipse(rim), EYES)),
  ];
}

/** Both get the same size and shape, since a small difference looks like a mistake. */
function drawPupils({ eyes, span, tilt }: AnimalFace) {
  const meanRadius = meanBy(eyes, eye => eye.radius);
  const boxes = eyes.map(eye => measureBounds(eye.edge));
  const meanAspect = meanBy(boxes, box => box.width / box.height);
  const radius = clamp(meanRadius, PUPIL.minRadiusInSpans * span, PUPIL.maxRadiusInSpans * span);
  const aspect = clamp(meanAspect, PUPIL.minAspect, PUPIL.maxAspect);
  return eyes.map(({ centre }) =>
    drawEllipse({ centre, radii: [radius * aspect, radius], angle: tilt }),
  );
}

function drawDarkEyes({ eyes, span, tilt }: AnimalFace) {
  const meanRadius = meanBy(eyes, eye => eye.radius);
  const scale = clamp(meanRadius, DARK_EYE_IN_SPANS.min * span, DARK_EYE_IN_SPANS.max * span);
  return drawPair(eyes, { lids: EYE_PATHS.lids, middle: EYE_PATHS.iris, scale, tilt });
}

function drawPaleEyes({ tilt }: AnimalFace, rims: Ellipse[]) {
  const scale = meanBy(rims, rim => Math.min(...rim.radii));
  return drawPair(rims, { lids: EYE_PATHS.paleLids, middle: EYE_PATHS.slit, scale, tilt });
}

type EyeDesign = { lids: string; middle: string; scale: number; tilt: number };

function drawPair([left, right]: Ellipse[], { lids, middle, scale, tilt }: EyeDesign) {
  const places = [
    { origin: left.centre, scale, tilt, isMirrored: true },
    { origin: right.centre, scale, tilt },
  ];
  return [
    ...places.map(place => createDot(placePath(middle, place), { ...EYES, label: 'inside' })),
    ...places.map(place => createLine(placePath(lids, place), EYES)),
  ];
}

/** The dark rims of pale eyes, such as a cat's. Dark eyes have none. */
function findRims(face: AnimalFace, lightness: Plane): Ellipse[] | undefined {
  const clearest = face.eyes.map(eye => {
    const fits = listPossibleRims(eye, face).map(rim => ({
      rim,
      contrast: measureRimContrast(rim, lightness),
    }));
    return orderBy(fits, ['contrast'], ['desc'])[0];
  });
  const areClear = meanBy(clearest, fit => fit.contrast) >= RIM_CONTRAST.minLevels;
  return areClear ? clearest.map(fit => fit.rim) : undefined;
}

function listPossibleRims(pupil: Spot, { span, tilt }: AnimalFace): Ellipse[] {
  const { radiiInSpans, aspects, shiftsInSpans } = RIM_SEARCH;
  const centres = shiftsInSpans.flatMap(x =>
    shiftsInSpans.map(y => ({ x: pupil.centre.x + x * span, y: pupil.centre.y + y * span })),
  );
  const sizes = radiiInSpans
    .map(spans => Math.max(spans * span, MIN_RIM_IN_PUPIL_RADII * pupil.radius))
    .flatMap(radius => aspects.map((aspect): Ellipse['radii'] => [radius * aspect, radius]));
  return centres.flatMap(centre => sizes.map(radii => ({ centre, radii, angle: tilt })));
}

function measureRimContrast(rim: Ellipse, lightness: Plane) {
  const stepInwards = (point: Point) =>
    interpolatePoint(point, rim.centre, RIM_CONTRAST.inwardShare);
  return measureLineContrast(drawEllipse(rim), stepInwards, lightness);
}
