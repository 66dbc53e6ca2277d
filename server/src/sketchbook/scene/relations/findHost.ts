import type { Figure } from '../idea';
import { isPairRelation } from './relationTable';

/** Whether a figure has ground, water or air of its own, rather than a place on a host. */
export const standsByItself = ({ relation }: Figure) => !relation || isPairRelation(relation);

/**
 * The index of the figure that a guest's relation is to, or -1. That is the next one with no
 * relation, but one of a pair may have guests too: a knight (on), a horse (chase), a dragon.
 */
export function findHost(figures: Figure[], guestIndex: number) {
  const { relation } = figures[guestIndex];
  if (!relation) return -1;
  const canHost = isPairRelation(relation) ? (figure: Figure) => !figure.relation : standsByItself;
  return figures.findIndex((figure, index) => index > guestIndex && canHost(figure));
}
