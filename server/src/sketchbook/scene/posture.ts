import { getCentre, clamp, type Point } from '../../../../common/geometry';
import { densify } from '../strokes/regions';
import type { Subject } from '../library/subjects';
import { getBottom, getMidpoint, measureFeet } from './measure';
import { hasPart, isPartOf, PART_GROUPS } from './parts';

/** How much of a rider, from the neck down, hangs below the seat. */
const HANGS = { upright: 0.5, onAllFours: 0.32, sitting: 0.16 };
/** A thing overlaps what it rests on by this much, so that no gap shows on a curved seat. */
const SETTLES_BY = 30;

/** As shares of the leg's length: where the knee is, and how far sitting moves it. */
const KNEE = { at: 0.5, forward: 0.42, up: 0.12 };
const BEND_GAP = 14;

/** A rider ready for a seat, and the point of it that rests there. */
export type Posed = { figure: Subject; restsOn: Point };

export function poseStanding(figure: Subject): Posed {
  const feet = measureFeet(figure);
  return { figure, restsOn: { x: getCentre(feet).x, y: getBottom(feet) - SETTLES_BY } };
}

/** The seat meets a creature's hips or tummy, so that its legs hang down over the carrier. */
export function poseSitting(figure: Subject): Posed {
  if (!figure.anchors.neck) return poseStanding(figure);
  const [neck, feet] = [getMidpoint(figure.anchors.neck), measureFeet(figure)];
  const posture = getPosture(figure);
  const legLength = HANGS[posture] * (getBottom(feet) - neck.y);
  const hips = getBottom(feet) - legLength;
  return posture === 'upright'
    ? { figure: bendKnees(figure, hips, legLength), restsOn: { x: neck.x, y: hips } }
    : { figure, restsOn: { x: getCentre(feet).x, y: hips } };
}

function getPosture(figure: Subject): keyof typeof HANGS {
  if (figure.anchors.seat) return 'onAllFours';
  const hasLimbs = hasPart(figure, ['arms']) && hasPart(figure, ['legs']);
  return hasLimbs || hasPart(figure, PART_GROUPS.clothes) ? 'upright' : 'sitting';
}

/** Swings the thighs towards the carrier's front, and lets the shins hang from them. */
function bendKnees(figure: Subject, hips: number, legLength: number): Subject {
  const bend = ({ x, y }: Point) => {
    const downThigh = clamp((y - hips) / (legLength * KNEE.at), 0, 1);
    const swing = (legLength * (1 - Math.cos(downThigh * Math.PI))) / 2;
    return { x: x - swing * KNEE.forward, y: y - swing * KNEE.up };
  };
  const shapes = figure.shapes.map(shape =>
    isPartOf(shape, PART_GROUPS.hangingFromUpperBody) || shape.points.every(({ y }) => y <= hips)
      ? shape
      : { ...shape, points: densify(shape.points, BEND_GAP).map(bend) },
  );
  return { ...figure, shapes };
}
