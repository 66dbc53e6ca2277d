import { maxBy, range } from 'es-toolkit';
import {
  distance,
  getDirection,
  interpolatePoint,
  type Point,
} from '../../../../../common/geometry';
import { correlation } from '../../../../../common/statistics';
import { gaussianBlur } from '../../raster/filters';
import { angleDifference, stepFrom } from '../../raster/lines';
import { sampleBilinear, type Plane } from '../../raster/plane';
import { isFurry, type CloseUp } from '../closeUp';
import { VIEW } from '../view';
import { areOverlapping, findColouredSpots, type Spot } from './spots';

/** Two like spots with a third below them. No model that we can ship finds an animal's features. */
export type AnimalFace = {
  eyes: [left: Spot, right: Spot];
  nose: Spot;
  /** The middle, length and direction of the line from one eye to the other. */
  bridge: Point;
  span: number;
  tilt: number;
};

const SPOTS_TRIED = { eyes: 14, noses: 30 };
/** A face drawn on a teapot is worse than one missed on a doll. */
const MIN_SCORE = { furry: 0.06, smooth: 0.15 };
/** A usual face. A span is the distance between the eyes. */
const USUAL = {
  spanInEyeWidths: 4,
  noseRadiusInSpans: 0.08,
  noseDropInSpans: 0.64,
  eyeDepthInSpans: 0.3,
};
/** How far a face may be from the usual before its score falls. Ratios are given as logarithms. */
const TOLERANCE = {
  tiltRadians: 0.6,
  noseSkewRadians: 0.6,
  eyeSizeLog: 0.9,
  spanLog: 1,
  noseDropLog: 0.8,
  shareDownView: 0.6,
};
/** A score is a product, so each factor's weight is the power that it is raised to. */
const POWER = { eachEye: 0.38, nose: 0.24, noseSize: 0.5, prominence: 0.7, eyeDepth: 2 };
/** The higher it is, the flatter a score stays within its tolerance, and the faster it falls beyond. */
const FALL_OFF_POWER = 4;
/** Eyes gain no more from being over this many times as clear as any other spot. */
const MAX_PROMINENCE = 1.2;
const SYMMETRY = {
  sigmaPx: 2,
  /** Where the halves are compared: in shares of the way from the eyes to the nose, and in spans sideways. */
  rows: range(18).map(row => -0.4 + 0.1 * row),
  columns: range(14).map(column => 0.1 + 0.05 * column),
  /** Added to their correlation, so that a turned head keeps a little credit. */
  allowance: 0.2,
};

/** Eyes in fur are no darker than its shadows. Only their arrangement tells them apart. */
export function findAnimalFace(closeUp: CloseUp, darkSpots: Spot[]): AnimalFace | undefined {
  const lightness = gaussianBlur(closeUp.lab.lightness, SYMMETRY.sigmaPx);
  const kindsOfEye = isFurry(closeUp) ? [darkSpots, findColouredSpots(closeUp)] : [darkSpots];
  const noses = darkSpots.slice(0, SPOTS_TRIED.noses);
  const minScore = isFurry(closeUp) ? MIN_SCORE.furry : MIN_SCORE.smooth;

  const scoreFace = (face: AnimalFace, rivals: Spot[]) =>
    scoreSpots(face) *
    scoreSymmetry(face, lightness) *
    scoreProminence(face, rivals) *
    scoreEyeDepth(face, closeUp);
  const scored = kindsOfEye.flatMap(spots =>
    listPossibleFaces(spots.slice(0, SPOTS_TRIED.eyes), noses)
      // Symmetry is slow to measure, so hopeless faces are dropped first.
      .filter(face => scoreSpots(face) >= minScore)
      .map(face => ({ face, score: scoreFace(face, spots) })),
  );
  const best = maxBy(scored, ({ score }) => score);
  return best && best.score >= minScore ? best.face : undefined;
}

function listPossibleFaces(eyes: Spot[], noses: Spot[]) {
  const faces: AnimalFace[] = [];
  for (const left of eyes) {
    for (const right of eyes.filter(eye => eye.centre.x > left.centre.x)) {
      const bridge = interpolatePoint(left.centre, right.centre, 0.5);
      const span = distance(left.centre, right.centre);
      const tilt = getDirection(left.centre, right.centre);
      for (const nose of noses) {
        if (areOverlapping(nose, left) || areOverlapping(nose, right)) continue;
        faces.push({ eyes: [left, right], nose, bridge, span, tilt });
      }
    }
  }
  return faces;
}

export const isPartOfFace = (spot: Spot, { eyes, nose }: AnimalFace) =>
  [...eyes, nose].some(part => areOverlapping(part, spot));

/** One at no difference, falling away past the tolerance. */
const scoreCloseness = (difference: number, tolerance: number) =>
  Math.exp(-((difference / tolerance) ** FALL_OFF_POWER));

const scoreSpots = (face: AnimalFace) => scoreEyes(face) * scoreNose(face);

function scoreEyes({ eyes: [left, right], bridge, span, tilt }: AnimalFace) {
  const spanInEyeWidths = span / (left.radius + right.radius);
  const clear = (left.score * right.score) ** POWER.eachEye;
  const level = scoreCloseness(tilt, TOLERANCE.tiltRadians);
  const matched = scoreCloseness(Math.log(left.radius / right.radius), TOLERANCE.eyeSizeLog);
  const spaced = scoreCloseness(
    Math.log(spanInEyeWidths / USUAL.spanInEyeWidths),
    TOLERANCE.spanLog,
  );
  const highUp = scoreCloseness(bridge.y / VIEW.height, TOLERANCE.shareDownView);
  return clear * level * matched * spaced * highUp;
}

function scoreNose({ nose, bridge, span, tilt }: AnimalFace) {
  const skew = angleDifference(tilt + Math.PI / 2, getDirection(bridge, nose.centre));
  const dropInSpans = distance(bridge, nose.centre) / span;
  const clear = nose.score ** POWER.nose;
  const centred = scoreCloseness(skew, TOLERANCE.noseSkewRadians);
  const placed = scoreCloseness(
    Math.log(dropInSpans / USUAL.noseDropInSpans),
    TOLERANCE.noseDropLog,
  );
  const bigEnough = Math.min(1, nose.radius / span / USUAL.noseRadiusInSpans) ** POWER.noseSize;
  return clear * centred * placed * bigEnough;
}

/** How well the two halves of the face mirror each other. */
function scoreSymmetry({ nose, bridge, span, tilt }: AnimalFace, lightness: Plane) {
  const centreLine = SYMMETRY.rows.map(share => interpolatePoint(bridge, nose.centre, share));
  const sampleHalf = (direction: number) =>
    centreLine.flatMap(point =>
      SYMMETRY.columns.map(spans =>
        sampleBilinear(lightness, stepFrom(point, direction, spans * span)),
      ),
    );
  return Math.max(
    0,
    correlation(sampleHalf(tilt + Math.PI), sampleHalf(tilt)) + SYMMETRY.allowance,
  );
}

/** Among many like spots, such as berries, some three always make a face. Real eyes stand out. */
function scoreProminence(face: AnimalFace, spots: Spot[]) {
  const [left, right] = face.eyes;
  const rival = spots.find(spot => !isPartOfFace(spot, face));
  const prominence = rival ? Math.sqrt(left.score * right.score) / rival.score : MAX_PROMINENCE;
  return Math.min(MAX_PROMINENCE, prominence) ** POWER.prominence;
}

/** Eyes lie well inside the outline. */
function scoreEyeDepth({ eyes, span }: AnimalFace, { depth }: CloseUp) {
  const shallowest = Math.min(...eyes.map(eye => sampleBilinear(depth, eye.centre)));
  return Math.min(1, shallowest / span / USUAL.eyeDepthInSpans) ** POWER.eyeDepth;
}
