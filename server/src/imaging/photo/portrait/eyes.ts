import { range, zip } from 'es-toolkit';
import { getCentre, interpolatePoint, measureBounds } from '../../../../../common/geometry';
import { isChildLevel, type Level } from '../../../../../common/levels';
import type { Shape } from '../../../sketchbook/format/sketch';
import { createRegion } from '../../../sketchbook/strokes/regions';
import { type Polyline } from '../../raster/lines';
import { drawCircle } from '../lines/ellipses';
import { clipRing } from '../lines/traceOutline';
import { createDot, createLine, STROKE_WIDTH, type Traits } from '../shapes';
import { drawAlong, drawSpline, locateOnHead, pickLandmarks, placeOnHead, type Face } from './face';
import { EYES, type EyeLandmarks } from './landmarks';

/** In face heights. An iris is much the same size on everyone. */
const RADIUS = { iris: 0.037, pupil: 0.022, kidIris: 0.032, toddlerEye: 0.04 };
/** A crayon would fill a true eye, so a child's is drawn this many times as tall, and at least so many face heights. */
const KID_EYE = { stretch: 1.25, minHeight: 0.07 };

const EYE: Traits = { part: 'eyes', step: 'eyes', facts: { count: 2 } };
const INSIDE_EYE: Traits = { ...EYE, label: 'inside' };
const BROW: Traits = { part: 'eyebrows', step: 'eyes', facts: { count: 2 } };
const CREASE: Traits = { part: 'eyelids', step: 'eyes', width: STROKE_WIDTH.fine, level: 'adult' };
/** Each brow is filled with so many hairs, which lean outwards by this share of its length. */
const BROW_HAIRS = { count: 9, leanShare: 0.14 };

/** Dots for a toddler, and outlines with a dark iris for a kid. Teen and Adult get the true lids. */
export function drawEyes(face: Face, level: Level): Shape[] {
  if (level === 'toddler')
    return EYES.map(eye => createDot(drawOnIris(face, eye, RADIUS.toddlerEye), EYE));
  if (level === 'kid') return drawKidEyes(face);
  return [
    ...EYES.flatMap(eye => drawVisibleIris(face, eye)).map(arc => createLine(arc, INSIDE_EYE)),
    ...EYES.map(eye => createDot(drawOnIris(face, eye, RADIUS.pupil), INSIDE_EYE)),
    ...EYES.map(eye => createLine(drawLids(face, eye), { ...EYE, width: STROKE_WIDTH.outline })),
    ...EYES.map(eye => createLine(drawAlong(face, eye.crease), CREASE)),
  ];
}

/** One line each for a child. Teen and Adult outline each brow and fill it with hairs. */
export function drawBrows(face: Face, level: Level): Shape[] {
  if (isChildLevel(level)) {
    return EYES.map(eye =>
      createLine(drawBrowMiddle(face, eye), { ...BROW, width: STROKE_WIDTH.outline }),
    );
  }
  return [
    ...EYES.map(eye => createLine(drawAlong(face, eye.browTop), BROW)),
    ...EYES.flatMap(eye => drawBrowHairs(face, eye)).map(hair =>
      createLine(hair, { ...BROW, role: 'shade', step: 'shade', width: STROKE_WIDTH.fine }),
    ),
  ];
}

const drawOnIris = (face: Face, eye: EyeLandmarks, radius: number) =>
  drawCircle(face.landmarks[eye.irisCentre], radius * face.height);

const drawLids = (face: Face, eye: EyeLandmarks) => [
  ...drawAlong(face, eye.upperLid),
  ...drawAlong(face, eye.lowerLid).slice(1),
];

const drawVisibleIris = (face: Face, eye: EyeLandmarks) =>
  clipRing(drawOnIris(face, eye, RADIUS.iris), createRegion(drawLids(face, eye)));

const drawKidEyes = (face: Face) => [
  ...EYES.map(eye => createDot(drawOnIris(face, eye, RADIUS.kidIris), INSIDE_EYE)),
  ...EYES.map(eye => createLine(openWider(drawLids(face, eye), face), EYE)),
];

function openWider(lids: Polyline, face: Face) {
  const upright = lids.map(point => locateOnHead(point, face));
  const box = measureBounds(upright);
  const middleY = getCentre(box).y;
  const stretch = Math.max(KID_EYE.stretch, KID_EYE.minHeight / box.height);
  return upright.map(({ x, y }) => placeOnHead({ x, y: middleY + (y - middleY) * stretch }, face));
}

function drawBrowMiddle(face: Face, { browTop, browBottom }: EyeLandmarks) {
  const pairs = zip(pickLandmarks(face, browTop), pickLandmarks(face, browBottom));
  return drawSpline(pairs.map(([top, bottom]) => interpolatePoint(top, bottom, 0.5)));
}

/** Both edges of a brow run from its outer end to its inner one. */
function drawBrowHairs(face: Face, { browTop, browBottom }: EyeLandmarks): Polyline[] {
  const top = drawAlong(face, browTop);
  const bottom = drawAlong(face, browBottom);
  const getPointAt = (line: Polyline, share: number) =>
    line[Math.round(Math.max(0, share) * (line.length - 1))];
  return range(1, BROW_HAIRS.count + 1).map(hair => {
    const share = hair / BROW_HAIRS.count;
    return [getPointAt(bottom, share), getPointAt(top, share - BROW_HAIRS.leanShare)];
  });
}
