import { getDirection, interpolatePoint, distance } from '../../../../common/geometry';
import { gaussianBlur } from '../raster/filters';
import { stepFrom, angleDifference } from '../raster/lines';
import { sampleBilinear, type Plane } from '../raster/plane';
import { colouredSpotsOf, overlap, type Spot } from './spots';
import { correlation } from '../../../../common/statistics';
import { isFurry, type Subject } from './subject';
import { VIEW } from './view';

/** Two like spots with a third below them. It is a guess, so no instruction calls it a face. */
export type Face = {
  eyes: [left: Spot, right: Spot];
  nose: Spot;
  /** The length and direction of the line from one eye to the other. */
  span: number;
  tilt: number;
};

const SPOTS_TRIED = { eyes: 14, noses: 30 };
/** A face drawn on a teapot is worse than one missed on a doll. */
const LEAST_LIKENESS = { furry: 0.06, smooth: 0.15 };
const USUAL = {
  spanInEyeWidths: 4,
  noseInSpans: 0.08,
  noseDropInSpans: 0.64,
  eyeDepthInSpans: 0.3,
};
const MIRROR_GRID = { rows: 18, columns: 14 };

/** Eyes in fur are no darker than its shadows. Only their arrangement tells them apart. */
export function faceOn(subject: Subject, darkSpots: Spot[]): Face | undefined {
  const lightness = gaussianBlur(subject.colours[0], 2);
  const kindsOfEye = isFurry(subject) ? [darkSpots, colouredSpotsOf(subject)] : [darkSpots];
  const least = isFurry(subject) ? LEAST_LIKENESS.furry : LEAST_LIKENESS.smooth;

  return kindsOfEye
    .flatMap(spots =>
      facesOf(spots.slice(0, SPOTS_TRIED.eyes), darkSpots.slice(0, SPOTS_TRIED.noses))
        .filter(face => layoutOf(face) >= least)
        .map(face => ({
          face,
          likeness:
            layoutOf(face) *
            symmetryOf(face, lightness) *
            prominenceOf(face, spots) *
            roomFor(face, subject),
        })),
    )
    .sort((a, b) => b.likeness - a.likeness)
    .find(({ likeness }) => likeness >= least)?.face;
}

const facesOf = (eyes: Spot[], noses: Spot[]) =>
  eyes.flatMap(left =>
    eyes
      .filter(right => right.centre.x > left.centre.x)
      .flatMap(right =>
        noses
          .filter(nose => !overlap(nose, left) && !overlap(nose, right))
          .map(nose => faceOf(left, right, nose)),
      ),
  );

const faceOf = (left: Spot, right: Spot, nose: Spot): Face => ({
  eyes: [left, right],
  nose,
  span: distance(left.centre, right.centre),
  tilt: getDirection(left.centre, right.centre),
});

/** One at no difference, falling away past the allowance. */
const near = (difference: number, allowance: number) => Math.exp(-((difference / allowance) ** 4));

function layoutOf({ eyes: [left, right], nose, span, tilt }: Face) {
  const brow = interpolatePoint(left.centre, right.centre, 0.5);
  const clear = (left.score * right.score) ** 0.38 * nose.score ** 0.24;
  const level = near(tilt, 0.6);
  const matched = near(Math.log(left.radius / right.radius), 0.9);
  const spaced = near(Math.log(span / (left.radius + right.radius) / USUAL.spanInEyeWidths), 1);
  const centred = near(angleDifference(tilt + Math.PI / 2, getDirection(brow, nose.centre)), 0.6);
  const dropped = near(Math.log(distance(brow, nose.centre) / span / USUAL.noseDropInSpans), 0.8);
  const sizeable = Math.min(1, nose.radius / span / USUAL.noseInSpans) ** 0.25;
  const highUp = near(brow.y / VIEW.height, 0.6);
  return clear * level * matched * spaced * centred * dropped * sizeable * highUp;
}

/** How well the two halves mirror each other. A turned head keeps a little credit. */
function symmetryOf({ eyes, nose, span, tilt }: Face, lightness: Plane) {
  const { rows, columns } = MIRROR_GRID;
  const brow = interpolatePoint(eyes[0].centre, eyes[1].centre, 0.5);
  const halfOn = (side: number) =>
    Array.from({ length: rows * columns }, (_, i) => {
      const [down, out] = [-0.4 + 0.1 * (i % rows), 0.1 + 0.05 * Math.floor(i / rows)];
      return sampleBilinear(
        lightness,
        stepFrom(interpolatePoint(brow, nose.centre, down), tilt, side * out * span),
      );
    });
  return Math.max(0, correlation(halfOn(-1), halfOn(1)) + 0.2);
}

/** Among many like spots, such as berries, some three always make a face. Real eyes stand out. */
function prominenceOf({ eyes, nose }: Face, spots: Spot[]) {
  const rival = spots.find(spot => ![...eyes, nose].some(part => overlap(part, spot)));
  return Math.min(1.2, Math.sqrt(eyes[0].score * eyes[1].score) / (rival?.score ?? 0)) ** 0.7;
}

function roomFor({ eyes, span }: Face, { depth }: Subject) {
  const shallowest = Math.min(...eyes.map(eye => sampleBilinear(depth, eye.centre)));
  return Math.min(1, shallowest / span / USUAL.eyeDepthInSpans) ** 2;
}
