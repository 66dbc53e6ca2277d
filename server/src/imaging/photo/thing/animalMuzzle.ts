import { maxBy, range } from 'es-toolkit';
import { clamp, type Point } from '../../../../../common/geometry';
import { isChildLevel, type Level } from '../../../../../common/levels';
import type { Shape } from '../../../sketchbook/format/sketch';
import { clipToRegion, densify } from '../../../sketchbook/strokes/regions';
import { stepFrom, type Polyline } from '../../raster/lines';
import type { Plane } from '../../raster/plane';
import { drawEllipse, getEllipsePoint, type Ellipse } from '../lines/ellipses';
import { maskToRegion } from '../masks';
import { createDot, createLine, placePath, STROKE_WIDTH } from '../shapes';
import type { AnimalFace } from './findAnimalFace';
import { measureLineContrast } from './lineContrast';

// A span is the distance between the eyes.

const NOSE = {
  minRadiusInSpans: 0.12,
  maxRadiusInSpans: 0.3,
  widthFactor: 1.25,
  heightFactor: 0.9,
};
/** A rounded triangle of half-width 1 at the origin. */
const NOSE_PATH =
  'M0 -0.7 C-0.7 -0.7 -1 -0.55 -1 -0.2 C-1 0.2 -0.4 0.55 0 0.72 C0.4 0.55 1 0.2 1 -0.2 C1 -0.55 0.7 -0.7 0 -0.7 Z';
/** In spans from the middle of the nose. They are mirrored for the left side. */
const WHISKER_PATHS = ['M0.4 0.05 Q0.8 -0.05 1.2 0', 'M0.4 0.16 Q0.8 0.16 1.15 0.3'];
/** Every combination of these is tried as the upper lip. All are in spans. */
const LIP_SEARCH = {
  drops: [0.02, 0.05, 0.08, 0.12, 0.16, 0.2, 0.25, 0.3],
  widths: [0.3, 0.4, 0.5],
  sags: [0, 0.05, 0.1, 0.15],
};
/** Each half of the lip bows down by this share of its width. The power moves its lowest point inwards. */
const LIP_CURVE = { points: 12, bowShare: 0.3, power: 0.8 };
/** A lip is this many levels darker than the fur this far above it. Its first points lie too near the nose to tell. */
const LIP_CONTRAST = { minLevels: 7, aboveInSpans: 0.1, skippedPoints: 3 };

const STEP = 'animalFace';

/** The nose, and the upper lip where the photo bears one out. */
export function drawMuzzle(face: AnimalFace, lightness: Plane, mask: Plane, level: Level): Shape[] {
  const nose = fitNose(face);
  const lips = fitLips(face, getEllipsePoint(nose, face.tilt + Math.PI / 2), lightness)
    .flatMap(line => clipToRegion(densify(line, 1), maskToRegion(mask)))
    .map(line => createLine(line, { part: 'mouth', step: STEP }));
  return [createDot(drawNose(nose, level), { part: 'nose', step: STEP }), ...lips];
}

/** Whiskers are too fine to trace, so these are added to what the detector calls a cat. */
export const drawWhiskers = ({ nose, span, tilt }: AnimalFace): Shape[] =>
  [true, false]
    .flatMap(isMirrored =>
      WHISKER_PATHS.map(path =>
        placePath(path, { origin: nose.centre, scale: span, tilt, isMirrored }),
      ),
    )
    .map(line =>
      createLine(line, { part: 'whiskers', step: STEP, level: 'kid', width: STROKE_WIDTH.fine }),
    );

function fitNose({ nose, span, tilt }: AnimalFace): Ellipse {
  const radius = clamp(nose.radius, NOSE.minRadiusInSpans * span, NOSE.maxRadiusInSpans * span);
  // Of a pale nose only the dark underside is found, so it grows upwards.
  const centre = stepFrom(nose.centre, tilt - Math.PI / 2, Math.max(0, radius - nose.radius));
  return { centre, radii: [radius * NOSE.widthFactor, radius * NOSE.heightFactor], angle: tilt };
}

function drawNose(nose: Ellipse, level: Level) {
  if (isChildLevel(level)) return drawEllipse(nose);
  const [halfWidth] = nose.radii;
  return placePath(NOSE_PATH, { origin: nose.centre, scale: halfWidth, tilt: nose.angle });
}

const stepDown = (point: Point, spans: number, { span, tilt }: AnimalFace) =>
  stepFrom(point, tilt + Math.PI / 2, spans * span);

/** An animal's upper lip: down from the nose, then a curve to each side. */
function fitLips(face: AnimalFace, noseBottom: Point, lightness: Plane): Polyline[] {
  const { drops, widths, sags } = LIP_SEARCH;
  const shapes = drops.flatMap(drop =>
    widths.flatMap(width => sags.map(sag => ({ drop, width, sag }))),
  );
  const stepUp = (point: Point) => stepDown(point, -LIP_CONTRAST.aboveInSpans, face);

  const fits = shapes.map(({ drop, width, sag }) => {
    const middle = stepDown(noseBottom, drop, face);
    const left = drawHalfLip(middle, -width, sag, face);
    const right = drawHalfLip(middle, width, sag, face);
    const probes = [left, right].flatMap(half => half.slice(LIP_CONTRAST.skippedPoints));
    return {
      lines: [[noseBottom, ...left], right],
      contrast: measureLineContrast(probes, stepUp, lightness),
    };
  });
  const best = maxBy(fits, fit => fit.contrast);
  return best && best.contrast >= LIP_CONTRAST.minLevels ? best.lines : [];
}

/** `width` and `sag` say, in spans, how far to the side and how far down it ends. */
function drawHalfLip(middle: Point, width: number, sag: number, face: AnimalFace) {
  return range(LIP_CURVE.points + 1).map(index => {
    const share = index / LIP_CURVE.points;
    const bow = LIP_CURVE.bowShare * Math.abs(width) * Math.sin(Math.PI * share ** LIP_CURVE.power);
    const beside = stepFrom(middle, face.tilt, width * face.span * share);
    return stepDown(beside, sag * share + bow, face);
  });
}
