import { intersection } from 'es-toolkit';
import type { Level } from '../../../../../common/levels';
import { loadSubject } from '../../library/subjects';
import { addStickArms } from '../figure/action/hands';
import { removeParts } from '../geometry/crop';
import type { Figure } from '../idea';
import { hasPart, PART_GROUPS } from '../parts';
import type { SceneFigure } from '../sceneFigure';
import { readTraits } from '../traits';
import { limitAccessories } from '../trimIdea';
import type { Behaviour } from './relationTable';

/** The figure with the action, mood and outfit of its behaviour, wherever it was asked for none. */
export function addBehaviourTwists(figure: Figure, behaviour: Behaviour, level: Level): Figure {
  const subject = loadSubject(figure.subject);
  const hasFace = hasPart(subject, PART_GROUPS.eyes);
  const isAlive = hasFace || behaviour.needsFace;
  // A volcano does not run after those who flee from it.
  const canMove = isAlive || subject.lives !== 'land' || hasPart(subject, ['wheels']);
  const isBarred =
    figure.mood === 'asleep' || readTraits(subject.id).never.some(id => id === behaviour.action);
  const isDressed = figure.accessories.length > 0 || hasPart(subject, PART_GROUPS.clothes);
  const outfit = isDressed ? figure.accessories : behaviour.accessories;
  const face = behaviour.needsFace && !hasFace && !outfit.includes('face') ? ['face'] : [];
  return {
    ...figure,
    action: figure.action ?? (canMove && !isBarred ? behaviour.action : undefined),
    mood: figure.mood ?? (isAlive ? behaviour.mood : undefined),
    accessories: [...face, ...limitAccessories(outfit, level)],
  };
}

/** What a behaviour added is part of its relation, so titles need not name it. */
export const removeBehaviourTwists = (drawn: Figure, asked: Figure): Figure => ({
  ...drawn,
  action: asked.action && drawn.action,
  mood: asked.mood && drawn.mood,
  accessories: intersection(drawn.accessories, asked.accessories),
});

/**
 * A koala leaves its tree to join a pair, a farmer puts down his fork to feed the hens, and the
 * sun gets arms to hold hands with.
 */
export function prepareForRelation(
  figure: SceneFigure,
  behaviour: Behaviour,
  level: Level,
): SceneFigure {
  const { surroundings, holding } = readTraits(figure.id);
  const free = removeParts(figure, [...surroundings, ...(behaviour.isEmptyHanded ? holding : [])]);
  const getsArms = behaviour.needsArms && !hasPart(free, PART_GROUPS.limbs);
  return getsArms ? { ...free, ...addStickArms(free, level) } : free;
}
