import { measureBounds, distance, type Point } from '../../../../common/geometry';
import { clipToRegion } from '../../sketchbook/strokes/regions';
import type { Detail } from './detail';
import { strayFrom } from './ellipses';
import { faceOn, type Face } from './face';
import { irisesOf, lipsOf, noseOf, pupilsOf } from './faceMarks';
import { gaussianBlur } from '../raster/filters';
import type { Polyline } from '../raster/lines';
import { sampleBilinear } from '../raster/plane';
import { darkSpotsOf, overlap, ringOfSpot, withoutClashes, type Spot } from './spots';
import { isFurry, type Subject } from './subject';
import { VIEW } from './view';

/** The small marks that bring a drawing to life. */
export type Features = {
  spots: Polyline[];
  lines: Polyline[];
  /** How much other lines matter at a place, where 1 is usual. */
  weightAt: (point: Point) => number;
};

/** Low on a subject, a dark patch is more often a shadow, so it must be clearer. */
const LEAST_SCORE = { atTop: 0.16, atBottom: 0.45, besideFace: 0.55 };
const MOST_STRAY = 1.3;
const CLEAR_OF_EDGE = 6;
const NEAR_SPOT = 45;
const WEIGHT = { muzzle: 1.8, brow: 0.5 };
const GRIN_STRETCH = 1.45;

export function featuresOf(subject: Subject, { mostSpots }: Detail): Features {
  const found = darkSpotsOf(subject);
  const clear = withoutClashes(
    found.filter(spot => standsAlone(spot, subject)),
    overlap,
  );
  const face = faceOn(subject, found);
  const features = face ? featuresOfFace(face, clear, subject) : featuresOfSpots(clear);
  return { ...features, spots: features.spots.slice(0, mostSpots) };
}

/** On the edge, a dark patch is the background showing, unless it is an animal's nose in profile. */
function standsAlone(spot: Spot, subject: Subject) {
  const { atTop, atBottom } = LEAST_SCORE;
  const isInside = sampleBilinear(subject.depth, spot.centre) > spot.radius + CLEAR_OF_EDGE;
  return (
    spot.score >= atTop + ((atBottom - atTop) * spot.centre.y) / VIEW.height &&
    strayFrom(spot, spot.edge) <= MOST_STRAY &&
    (isInside || isFurry(subject))
  );
}

function featuresOfSpots(spots: Spot[]): Features {
  const isNearSpot = (point: Point) => spots.some(spot => distance(spot.centre, point) < NEAR_SPOT);
  return {
    spots: spots.map(ringOfSpot),
    lines: [],
    weightAt: point => (isNearSpot(point) ? WEIGHT.muzzle : 1),
  };
}

function featuresOfFace(face: Face, clear: Spot[], subject: Subject): Features {
  const others = clear
    .filter(spot => spot.score >= LEAST_SCORE.besideFace)
    .filter(spot => ![...face.eyes, face.nose].some(part => overlap(part, spot)));
  // The third spot may be a doll's nose or an open mouth. Those are drawn as they are.
  const hasMuzzle = isFurry(subject) && !isGrin(face);
  const nose = hasMuzzle ? noseOf(face) : ringOfSpot(face.nose);
  const lightness = gaussianBlur(subject.colours[0], 1.2);
  const lines = [...irisesOf(face, lightness), ...(hasMuzzle ? lipsOf(face, lightness) : [])];
  return {
    spots: [...pupilsOf(face), nose, ...others.map(ringOfSpot)],
    lines: lines.flatMap(line =>
      clipToRegion(line, point => sampleBilinear(subject.depth, point) > 0),
    ),
    weightAt: point => weightOnFace(face, point),
  };
}

function isGrin({ nose, span }: Face) {
  const { width, height } = measureBounds(nose.edge);
  return width > span / 2 && width > GRIN_STRETCH * height;
}

/** A mouth or a tongue is worth drawing though it is short. Lines round the eyes age a face. */
function weightOnFace({ eyes, nose, span }: Face, point: Point) {
  if (point.y > nose.centre.y && distance(point, nose.centre) < span) return WEIGHT.muzzle;
  return eyes.some(eye => distance(point, eye.centre) < 0.7 * span) ? WEIGHT.brow : 1;
}
