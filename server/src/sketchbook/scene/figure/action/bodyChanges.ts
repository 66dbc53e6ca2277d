import { getCentre, type Point } from '../../../../../../common/geometry';
import { measureExtent, moveSketch, type Shape } from '../../../format/sketch';
import type { Subject } from '../../../library/subjects';
import { getBottom, measureFeet } from '../../geometry/measure';
import { bendShape, removeCastShadow, rotateSketch, toRadians } from '../../geometry/transform';
import { hasPart, isPartOf, PART_GROUPS } from '../../parts';
import { hasHands, raiseArm, raiseArms, reachOverHead, waveArm } from './hands';

/** The legs are taken to be this share of a figure's height. */
const LEG_SHARE = 0.26;
/** A foot swings out by this share of the leg's length. */
const SWING = { running: 0.55, walking: 0.3 };
/** Bent legs keep this share of their height. */
const BENT_LEGS = { crouching: 0.62, lying: 0.3 };
const FORWARD_LEAN_IN_DEGREES = -10;
/** Lines within about this distance of the middle swing less, so that nothing tears there. */
const BLEND_WIDTH = 30;
/** A melting figure keeps this share of its height, and its base spreads by this share. */
const SLUMP = { height: 0.8, spread: 0.4 };

const NOT_LEGS = [...PART_GROUPS.hangingFromUpperBody, ...PART_GROUPS.heldThings];

/** Ways to bend a subject's usual drawing. Each gives nothing if the drawing does not allow it. */
export const BODY_CHANGES = {
  still: figure => figure,
  step,
  stride,
  crouch,
  foldLegs,
  slump,
  raiseArm,
  raiseArms,
  reachOverHead,
  waveArm,
} satisfies Record<string, (figure: Subject) => Subject | undefined>;

/** Turns a figure clockwise, so that one facing left lifts its front. */
export const tiltFigure = (figure: Subject, degrees: number) =>
  rotateSketch(removeCastShadow(figure), getCentre(measureExtent(figure)), toRadians(degrees));

const hasLegs = (figure: Subject) => figure.lives === 'land' && hasPart(figure, PART_GROUPS.legs);

/** A floating astronaut's legs are apart already, and a long dress hides a princess's. */
function step(figure: Subject) {
  if (hasLegs(figure)) return spreadLegs(figure, SWING.walking);
  return hasHands(figure) && hasPart(figure, ['legs', 'dress']) ? figure : undefined;
}

/** A car or a fish needs only the lines behind it to look fast. */
function stride(figure: Subject) {
  if (!hasLegs(figure)) return figure;
  return tiltFigure(spreadLegs(figure, SWING.running), FORWARD_LEAN_IN_DEGREES);
}

function crouch(figure: Subject) {
  if (!hasLegs(figure)) return undefined;
  const low = bendLegs(spreadLegs(figure, SWING.walking), BENT_LEGS.crouching);
  return tiltFigure(low, FORWARD_LEAN_IN_DEGREES / 2);
}

function foldLegs(figure: Subject) {
  return hasLegs(figure) ? bendLegs(spreadLegs(figure, SWING.running), BENT_LEGS.lying) : figure;
}

function spreadLegs(figure: Subject, swing: number) {
  const hips = findHipsY(figure);
  const middle = getCentre(measureFeet(figure)).x;
  const move = ({ x, y }: Point) => ({
    x: x + Math.tanh((x - middle) / BLEND_WIDTH) * Math.max(y - hips, 0) * swing,
    y,
  });
  return bend(figure, move, shape => isPartOf(shape, NOT_LEGS));
}

function bendLegs(figure: Subject, share: number) {
  const hips = findHipsY(figure);
  return bend(figure, ({ x, y }) => ({ x, y: y > hips ? hips + (y - hips) * share : y }));
}

function slump(figure: Subject) {
  const extent = measureExtent(figure);
  const middle = getCentre(extent).x;
  return bend(figure, ({ x, y }) => {
    const shareDown = (y - extent.y) / extent.height;
    return { x: x + (x - middle) * SLUMP.spread * shareDown ** 3, y: y * SLUMP.height };
  });
}

function findHipsY(figure: Subject) {
  const extent = measureExtent(figure);
  return getBottom(extent) - extent.height * LEG_SHARE;
}

function bend(figure: Subject, move: (point: Point) => Point, stays?: (shape: Shape) => boolean) {
  const shapes = figure.shapes.map(shape => (stays?.(shape) ? shape : bendShape(shape, move)));
  return { ...moveSketch(figure, move), shapes };
}
