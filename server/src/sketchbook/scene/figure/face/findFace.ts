import { maxBy, minBy, sortBy } from 'es-toolkit';
import {
  distance,
  getCentre,
  getDirection,
  getLongerSide,
  interpolatePoint,
  measureBounds,
  type Point,
} from '../../../../../../common/geometry';
import type { Anchor, Shape } from '../../../format/sketch';
import type { Subject } from '../../../library/subjects';
import { getMidpoint, isClosed, isOutline } from '../../geometry/measure';
import { findPartCentre, findPartShapes, PART_GROUPS } from '../../parts';

/** The open part of jaws is this share of the way from their tip to their corner. */
const ALONG_JAWS = 0.25;

/** `eyeball` is the outline of an eye that has a white. A plain dot has none. */
export type Eye = { centre: Point; radius: number; eyeball?: Shape };

export type Face = {
  view: 'front' | 'side';
  /** From left to right. */
  eyes: Eye[];
  /** How far the head leans, in radians. */
  tilt: number;
  /** From corner to corner, or in a side view from the lips to the corner. */
  mouth?: Anchor;
  /** False for a beak or open jaws, which food can go to but a mood must leave alone. */
  canRedrawMouth: boolean;
};

/** Works out a figure's face from its parts. A thing has none, and nor has a crowd. */
export function findFace(figure: Subject): Face | undefined {
  const eyes = findEyes(figure);
  if (figure.lives === 'alone' || eyes.length === 0 || eyes.length > 2) return undefined;

  const { anchors } = figure;
  const ownEyeLine: Anchor | undefined = eyes[1] && [eyes[0].centre, eyes[1].centre];
  const eyeLine = anchors.eyes ?? ownEyeLine;
  const jaws = anchors.mouth ? undefined : (anchors.jaws ?? measureAcross(figure, 'beak'));
  const mouth = jaws ?? anchors.mouth ?? measureAcross(figure, 'mouth');
  return {
    view: eyeLine ? 'front' : 'side',
    eyes,
    tilt: eyeLine ? measureTilt(eyeLine, mouth) : 0,
    mouth,
    canRedrawMouth: mouth !== undefined && !jaws,
  };
}

/** A face whose mouth is above the line of its eyes is upside down. */
function measureTilt(eyeLine: Anchor, mouth?: Anchor) {
  const tilt = getDirection(...eyeLine);
  const isUpsideDown = mouth && Math.sin(getDirection(eyeLine[0], getMidpoint(mouth)) - tilt) < 0;
  return isUpsideDown ? tilt + Math.PI : tilt;
}

/** Where things go into a figure's mouth and come out of it, whatever expression it has been given. */
export function findMouthCentre(figure: Subject): Point | undefined {
  const { jaws, mouth } = figure.anchors;
  if (jaws && !mouth) return interpolatePoint(...jaws, ALONG_JAWS);
  return findPartCentre(figure, ['mouth', 'beak']) ?? (mouth && getMidpoint(mouth));
}

export const getFaceCentre = ({ eyes }: Face) =>
  getCentre(measureBounds(eyes.map(eye => eye.centre)));

/** Each closed shape that is not inside a bigger one is an eye. Eyes that are shut are lines. */
function findEyes(figure: Subject): Eye[] {
  const shapes = findPartShapes(figure, PART_GROUPS.eyes).filter(isOutline);
  const candidates = (shapes.some(isClosed) ? shapes.filter(isClosed) : shapes).map(measureEye);
  const isWithin = (small: Eye, big: Eye) =>
    small.radius < big.radius && distance(small.centre, big.centre) < big.radius;
  const eyes = candidates.filter(eye => !candidates.some(other => isWithin(eye, other)));
  return sortBy(eyes, [eye => eye.centre.x]);
}

function measureEye(shape: Shape): Eye {
  const box = measureBounds(shape.points);
  const hasWhite = isClosed(shape) && shape.fill !== 'black';
  return {
    centre: getCentre(box),
    radius: getLongerSide(box) / 2,
    eyeball: hasWhite ? shape : undefined,
  };
}

/** The line from a part's leftmost point to its rightmost. */
function measureAcross(figure: Subject, part: string): Anchor | undefined {
  const points = findPartShapes(figure, [part]).flatMap(shape => shape.points);
  const [left, right] = [minBy(points, ({ x }) => x), maxBy(points, ({ x }) => x)];
  return left && right && [left, right];
}
