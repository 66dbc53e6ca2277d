import { measureBounds, getCentre, type Point, type Size } from '../../../common/geometry';
import { measureQuadArea, mapQuad, rectangle, type Quad } from '../../../common/paper/quad';
import type { Chance } from './chance';

const MAX_TILT_RADIANS = (35 * Math.PI) / 180;
/** From a wide main lens to a cropped one, as shares of the diagonal. */
const FOCAL_LENGTH = { low: 0.53, high: 0.8 };
const MARGIN_PX = 3;
/** A large sheet fits only when it lies nearly straight, so each try is a little straighter. */
const EASING = 0.99;

type Pose = { turn: number; tilt: number; lean: number; shift: Point; focalLength: number };

export const rotatePoint = ({ x, y }: Point, angle: number): Point => ({
  x: x * Math.cos(angle) - y * Math.sin(angle),
  y: x * Math.sin(angle) + y * Math.cos(angle),
});

/** Where a camera held at random sees an upright sheet's corners, all of them in the frame. */
export function pickRandomView(chance: Chance, sheet: Size, frame: Size, fill: number): Quad {
  const straight = frame.width > frame.height ? Math.PI / 2 : 0;
  for (let freedom = 1; ; freedom *= EASING) {
    const quad = approachUntilFilled(fill, sheet, frame, {
      turn: straight + chance.within(Math.PI) * freedom,
      tilt: chance.between(0, MAX_TILT_RADIANS) * freedom,
      lean: chance.within(Math.PI),
      shift: { x: chance.within(60) * freedom, y: chance.within(60) * freedom },
      focalLength: chance.between(FOCAL_LENGTH.low, FOCAL_LENGTH.high),
    });
    const { x, y, width, height } = measureBounds(quad);
    if (Math.min(x, y, frame.width - x - width, frame.height - y - height) >= MARGIN_PX)
      return quad;
  }
}

/** Moves the camera nearer until the sheet fills its share of the frame. */
function approachUntilFilled(fill: number, sheet: Size, frame: Size, pose: Pose): Quad {
  let range = 1000;
  for (let round = 0; round < 6; round++) {
    const area = measureQuadArea(projectSheet(range, sheet, frame, pose));
    range *= Math.sqrt(area / (fill * frame.width * frame.height));
  }
  return projectSheet(range, sheet, frame, pose);
}

function projectSheet(range: number, sheet: Size, frame: Size, pose: Pose): Quad {
  const aim = getCentre({ ...pose.shift, ...sheet });
  const focalLength = pose.focalLength * Math.hypot(frame.width, frame.height);
  return mapQuad(rectangle(sheet.width, sheet.height), corner => {
    const { x, y } = rotatePoint(
      { x: corner.x - aim.x, y: corner.y - aim.y },
      pose.turn - pose.lean,
    );
    const scale = focalLength / (range + y * Math.sin(pose.tilt));
    const seen = rotatePoint({ x: x * scale, y: y * Math.cos(pose.tilt) * scale }, pose.lean);
    return { x: frame.width / 2 + seen.x, y: frame.height / 2 + seen.y };
  });
}
