import { minBy } from 'es-toolkit';
import { isInBox, measureBounds } from '../../../../../../common/geometry';
import type { Level } from '../../../../../../common/levels';
import type { Shape } from '../../../format/sketch';
import type { Subject } from '../../../library/subjects';
import { removeShapes } from '../../geometry/crop';
import { findShapeCentre, getMidpoint, growBox } from '../../geometry/measure';
import { findPartShapes, hasPart, isPartOf, PART_GROUPS } from '../../parts';
import { addArm } from '../addArm';
import { findPointInReach, swingArm } from '../arms';
import { createLevelAnchor } from '../outfit/anchors';
import { isBodyShape } from '../outfit/layers';
import { hasHands, hasLongJaws } from './hands';

const RAISED_LEG_IN_DEGREES = 8;
const PAW_WIDTH = 60;
/** A hoof or a toe lies within this distance of its leg. */
const HOOF_MARGIN = 12;

/** An animal on four legs lifts the far front one to hold something. Others stay as they are. */
export function raiseForeleg(animal: Subject, level: Level): Subject {
  const leg = findFarForeleg(animal);
  if (!leg) return animal;
  const box = growBox(measureBounds(leg.points), HOOF_MARGIN);
  const isOnLeg = (shape: Shape) =>
    isPartOf(shape, [...PART_GROUPS.legs, 'toes', 'claws']) &&
    shape.points.every(point => isInBox(point, box));

  const { figure, arm } = addArm(removeShapes(animal, isOnLeg), -1, level);
  if (!arm) return animal;
  const paw = findPointInReach(arm, -1, RAISED_LEG_IN_DEGREES);
  const anchors = { ...figure.anchors, hand: createLevelAnchor(paw, PAW_WIDTH) };
  return { ...swingArm(figure, arm, paw), anchors };
}

/** One that is seen from the side, or has long jaws, holds things in its mouth or trunk. */
function findFarForeleg(animal: Subject) {
  const { seat, eyes } = animal.anchors;
  if (!seat || !eyes || hasHands(animal)) return undefined;
  if (hasLongJaws(animal) || hasPart(animal, ['trunk', 'beak'])) return undefined;
  const legs = findPartShapes(animal, ['legs']).filter(isBodyShape);
  const foremost = minBy(legs, leg => findShapeCentre(leg).x);
  return foremost && findShapeCentre(foremost).x < getMidpoint(seat).x ? foremost : undefined;
}
