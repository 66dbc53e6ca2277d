import {
  distance,
  getDirection,
  interpolatePoint,
  type Point,
} from '../../../../../common/geometry';
import { flattenPath } from '../../../sketchbook/format/readSketch';
import { densify } from '../../../sketchbook/strokes/regions';
import { stepFrom, type Polyline } from '../../raster/lines';
import { CHIN, EYES, FACE_SIDES, FOREHEAD } from './landmarks';

/** In face heights. It is half of what a face shows from the front, so the head is turned by 60°. */
const MIN_EYE_SPAN = 0.22;

/** A person's face in the view. Its height runs from the middle of the forehead to the chin. */
export type Face = { landmarks: Point[]; height: number; tilt: number };

export function measureFace(landmarks: Point[]): Face {
  const height = distance(landmarks[FOREHEAD], landmarks[CHIN]);
  const tilt = getDirection(landmarks[FOREHEAD], landmarks[CHIN]) - Math.PI / 2;
  return { landmarks, height, tilt };
}

/** A portrait draws both eyes and both sides of the jaw, which in profile would lie on each other. */
export function isInProfile(landmarks: Point[]) {
  const [left, right] = EYES.map(eye => landmarks[eye.irisCentre]);
  return distance(left, right) < MIN_EYE_SPAN * measureFace(landmarks).height;
}

/**
 * A point's place on the upright head, in face heights. `x` is 0 half way between the face's
 * sides. `y` is 0 at the middle of the forehead and 1 at the chin.
 */
export function locateOnHead(point: Point, { landmarks, height, tilt }: Face): Point {
  const [left, right] = FACE_SIDES.map(index => landmarks[index]);
  const middle = interpolatePoint(left, right, 0.5);
  const forehead = landmarks[FOREHEAD];
  const across = (point.x - middle.x) * Math.cos(tilt) + (point.y - middle.y) * Math.sin(tilt);
  const down = (point.y - forehead.y) * Math.cos(tilt) - (point.x - forehead.x) * Math.sin(tilt);
  return { x: across / height, y: down / height };
}

/** The reverse of `locateOnHead`. */
export function placeOnHead({ x, y }: Point, face: Face): Point {
  const { landmarks, height, tilt } = face;
  const forehead = landmarks[FOREHEAD];
  const beside = stepFrom(forehead, tilt, (x - locateOnHead(forehead, face).x) * height);
  return stepFrom(beside, tilt + Math.PI / 2, y * height);
}

export const pickLandmarks = ({ landmarks }: Face, indices: number[]) =>
  indices.map(index => landmarks[index]);

/** A quadratic B-spline, which passes through its two ends and near the points between. */
export function drawSpline([start, ...others]: Point[]): Polyline {
  const controls = others.slice(0, -1);
  const curves = controls.map((control, index) => {
    const next = others[index + 1];
    const end = index === controls.length - 1 ? next : interpolatePoint(control, next, 0.5);
    return `Q${control.x} ${control.y} ${end.x} ${end.y}`;
  });
  return densify(flattenPath(`M${start.x} ${start.y} ${curves.join(' ')}`)[0], 1);
}

export const drawAlong = (face: Face, indices: number[]) =>
  drawSpline(pickLandmarks(face, indices));
