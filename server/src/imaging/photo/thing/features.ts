import { uniqWith } from 'es-toolkit';
import { distance, measureBounds, type Point } from '../../../../../common/geometry';
import type { Shape } from '../../../sketchbook/format/sketch';
import type { Region } from '../../../sketchbook/strokes/regions';
import { gaussianBlur } from '../../raster/filters';
import type { Polyline } from '../../raster/lines';
import { sampleBilinear } from '../../raster/plane';
import { isFurry, type CloseUp } from '../closeUp';
import type { Detail } from '../detail';
import type { Identity } from '../identifySubject';
import { measureFitError } from '../lines/ellipses';
import { VIEW } from '../view';
import { drawAnimalEyes } from './animalEyes';
import { drawMuzzle, drawWhiskers } from './animalMuzzle';
import { findAnimalFace, isPartOfFace, type AnimalFace } from './findAnimalFace';
import { areOverlapping, drawSpot, findDarkSpots, type Spot } from './spots';

/** A thing's face and its other dark spots. */
export type Features = {
  face: Shape[];
  spots: Polyline[];
  isOnFace: Region;
  /** How much other lines matter at a place, where 1 is usual. */
  getWeight: (point: Point) => number;
};

/** Low on a subject, a dark patch is more often a shadow, so it must be clearer. */
const MIN_SPOT_SCORE = { atTop: 0.16, atBottom: 0.45, besideFace: 0.55 };
const MAX_FIT_ERROR_PX = 1.3;
const MIN_GAP_TO_EDGE_PX = 6;
/** Two eyes and a nose count against a level's spots. */
const SPOTS_IN_FACE = 3;
const NOISE_SIGMA_PX = 1.2;
/** A mouth or a tongue is worth drawing though it is short. Lines round the eyes age a face. */
const LINE_WEIGHT = { nearMouth: 1.8, nearEye: 0.5 };
const NEAR_EYE_IN_SPANS = 0.7;
/** With no face found, any spot may be an eye or a nose in profile, with a mouth this near. */
const NEAR_SPOT_PX = 45;
/** A spot under the eyes that is this wide is an open mouth, and no nose. */
const GRIN = { minWidthInSpans: 0.5, minAspectRatio: 1.45 };

export function findFeatures(closeUp: CloseUp, identity: Identity, detail: Detail): Features {
  const darkSpots = findDarkSpots(closeUp);
  const clearSpots = uniqWith(
    darkSpots.filter(spot => isClearSpot(spot, closeUp)),
    areOverlapping,
  );
  const mayBeAnimal = identity.kind === 'animal' || identity.kind === 'unknown';
  const face = mayBeAnimal ? findAnimalFace(closeUp, darkSpots) : undefined;
  if (!face) {
    return {
      face: [],
      spots: clearSpots.slice(0, detail.maxSpots).map(drawSpot),
      isOnFace: () => false,
      getWeight: point => weighNearSpots(point, clearSpots),
    };
  }

  // The third spot may be a doll's nose or an open mouth. Those are drawn as they are.
  const hasMuzzle = isFurry(closeUp) && !isGrin(face);
  const lightness = gaussianBlur(closeUp.lab.lightness, NOISE_SIGMA_PX);
  const otherSpots = clearSpots
    .filter(spot => spot.score >= MIN_SPOT_SCORE.besideFace && !isPartOfFace(spot, face))
    .slice(0, detail.maxSpots - SPOTS_IN_FACE);
  // A toy's eyes are beads, at every level.
  const isLive = hasMuzzle && identity.subject !== 'teddyBear';
  const faceLevel = isLive ? detail.level : 'kid';
  return {
    face: [
      ...drawAnimalEyes(face, lightness, faceLevel),
      ...(hasMuzzle ? drawMuzzle(face, lightness, closeUp.mask, faceLevel) : []),
      ...(identity.subject === 'cat' ? drawWhiskers(face) : []),
    ],
    spots: (hasMuzzle ? otherSpots : [face.nose, ...otherSpots]).map(drawSpot),
    isOnFace: point => distance(point, face.bridge) < face.span,
    getWeight: point => weighOnFace(point, face),
  };
}

/** On the edge, a dark patch is the background showing, unless it is an animal's nose in profile. */
function isClearSpot(spot: Spot, closeUp: CloseUp) {
  const { atTop, atBottom } = MIN_SPOT_SCORE;
  const minScore = atTop + (atBottom - atTop) * (spot.centre.y / VIEW.height);
  const isNeat = measureFitError(spot, spot.edge) <= MAX_FIT_ERROR_PX;
  const isInside = sampleBilinear(closeUp.depth, spot.centre) > spot.radius + MIN_GAP_TO_EDGE_PX;
  return spot.score >= minScore && isNeat && (isInside || isFurry(closeUp));
}

function isGrin({ nose, span }: AnimalFace) {
  const { width, height } = measureBounds(nose.edge);
  return width > GRIN.minWidthInSpans * span && width > GRIN.minAspectRatio * height;
}

function weighNearSpots(point: Point, spots: Spot[]) {
  const isNear = spots.some(spot => distance(spot.centre, point) < NEAR_SPOT_PX);
  return isNear ? LINE_WEIGHT.nearMouth : 1;
}

function weighOnFace(point: Point, { eyes, nose, span }: AnimalFace) {
  const isNearMouth = point.y > nose.centre.y && distance(point, nose.centre) < span;
  if (isNearMouth) return LINE_WEIGHT.nearMouth;
  const isNearEye = eyes.some(eye => distance(point, eye.centre) < NEAR_EYE_IN_SPANS * span);
  return isNearEye ? LINE_WEIGHT.nearEye : 1;
}
