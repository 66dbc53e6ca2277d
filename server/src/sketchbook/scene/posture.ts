import { interpolatePoint, getCentre, clamp, type Point } from '../../../../common/geometry';
import { densify } from '../strokes/regions';
import type { Subject } from '../library/subjects';
import { getBottom, measureFeet, hasPart, isPartOf } from './moves';

/** How much of a rider, from the neck down, hangs below the seat. */
const HANGS = { upright: 0.5, onAllFours: 0.32, sitting: 0.16 };
/** A thing overlaps what it rests on by this much, so that no gap shows on a curved seat. */
const SETTLES_BY = 30;

const CLOTHES = ['shoes', 'trousers', 'dress', 'coat', 'shirt'];
const staysStraight = isPartOf([
  'arms',
  'hands',
  'bag',
  'hair',
  'tail',
  'wings',
  'sword',
  'shield',
  'stick',
  'broom',
  'umbrella',
  'wand',
]);
/** As shares of the leg's length: where the knee is, and how far sitting moves it. */
const KNEE = { at: 0.5, forward: 0.42, up: 0.12 };
const BEND_GAP = 14;

/** A rider ready for a seat, and the point of it that rests there. */
export type Posed = { figure: Subject; restsOn: Point };

export function standing(figure: Subject): Posed {
  const feet = measureFeet(figure);
  return { figure, restsOn: { x: getCentre(feet).x, y: getBottom(feet) - SETTLES_BY } };
}

/** The seat meets a creature's hips or tummy, so that its legs hang down over the carrier. */
export function sitting(figure: Subject): Posed {
  if (!figure.anchors.neck) return standing(figure);
  const [neck, feet] = [interpolatePoint(...figure.anchors.neck, 0.5), measureFeet(figure)];
  const posture = postureOf(figure);
  const legLength = HANGS[posture] * (getBottom(feet) - neck.y);
  const hips = getBottom(feet) - legLength;
  return posture === 'upright'
    ? { figure: withBentKnees(figure, hips, legLength), restsOn: { x: neck.x, y: hips } }
    : { figure, restsOn: { x: getCentre(feet).x, y: hips } };
}

function postureOf(figure: Subject): keyof typeof HANGS {
  if (figure.anchors.seat) return 'onAllFours';
  const hasLimbs = hasPart(figure, 'arms') && hasPart(figure, 'legs');
  return hasLimbs || hasPart(figure, ...CLOTHES) ? 'upright' : 'sitting';
}

/** Swings the thighs towards the carrier's front, and lets the shins hang from them. */
function withBentKnees(figure: Subject, hips: number, legLength: number): Subject {
  const bend = ({ x, y }: Point) => {
    const downThigh = clamp((y - hips) / (legLength * KNEE.at), 0, 1);
    const swing = (legLength * (1 - Math.cos(downThigh * Math.PI))) / 2;
    return { x: x - swing * KNEE.forward, y: y - swing * KNEE.up };
  };
  const shapes = figure.shapes.map(shape =>
    staysStraight(shape) || shape.points.every(({ y }) => y <= hips)
      ? shape
      : { ...shape, points: densify(shape.points, BEND_GAP).map(bend) },
  );
  return { ...figure, shapes };
}
