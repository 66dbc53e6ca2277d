import { clamp, getCentre, type Point } from '../../../../../../common/geometry';
import type { Shape } from '../../../format/sketch';
import { getBottom, getMidpoint, measureFeet } from '../../geometry/measure';
import { bendShape } from '../../geometry/transform';
import { hasPart, isPartOf, PART_GROUPS } from '../../parts';
import type { SceneFigure } from '../../sceneFigure';

/** How much of a rider, from the neck down, hangs below the seat. */
const SHARE_BELOW_SEAT = { upright: 0.5, onAllFours: 0.32, sitting: 0.16 };
/** A thing overlaps what it rests on by this much, so that no gap shows on a curved seat. */
const SETTLES_BY = 30;

/** As shares of the leg's length: where the knee is, and how far sitting moves it. */
const KNEE = { at: 0.5, forward: 0.42, up: 0.12 };

/** A rider ready for a seat, and the point of it that rests there. */
export type Posed = { figure: SceneFigure; restsOn: Point };

export function poseStanding(figure: SceneFigure): Posed {
  const feet = measureFeet(figure);
  return { figure, restsOn: { x: getCentre(feet).x, y: getBottom(feet) - SETTLES_BY } };
}

/** The seat meets a creature's hips or tummy, so that its legs hang down over the host. */
export function poseSitting(figure: SceneFigure): Posed {
  if (figure.keepsPose || !figure.anchors.neck) return poseStanding(figure);
  const [neck, feet] = [getMidpoint(figure.anchors.neck), measureFeet(figure)];
  const { rest } = figure.anchors;
  if (rest) return { figure, restsOn: { x: neck.x, y: getMidpoint(rest).y } };
  const posture = getPosture(figure);
  const legLength = SHARE_BELOW_SEAT[posture] * (getBottom(feet) - neck.y);
  const hips = getBottom(feet) - legLength;
  return posture === 'upright'
    ? { figure: bendKnees(figure, hips, legLength), restsOn: { x: neck.x, y: hips } }
    : { figure, restsOn: { x: getCentre(feet).x, y: hips } };
}

function getPosture(figure: SceneFigure): keyof typeof SHARE_BELOW_SEAT {
  if (figure.anchors.seat) return 'onAllFours';
  const hasLimbs = hasPart(figure, ['arms']) && hasPart(figure, ['legs']);
  return hasLimbs || hasPart(figure, PART_GROUPS.clothes) ? 'upright' : 'sitting';
}

/** Swings the thighs towards the host's front, and lets the shins hang from them. */
function bendKnees(figure: SceneFigure, hips: number, legLength: number): SceneFigure {
  const bend = ({ x, y }: Point) => {
    const downThigh = clamp((y - hips) / (legLength * KNEE.at), 0, 1);
    const swing = (legLength * (1 - Math.cos(downThigh * Math.PI))) / 2;
    return { x: x - swing * KNEE.forward, y: y - swing * KNEE.up };
  };
  const staysStraight = (shape: Shape) =>
    shape.subject !== figure.id ||
    isPartOf(shape, PART_GROUPS.hangingFromUpperBody) ||
    shape.points.every(({ y }) => y <= hips);
  const shapes = figure.shapes.map(shape =>
    staysStraight(shape) ? shape : bendShape(shape, bend),
  );
  return { ...figure, shapes };
}
