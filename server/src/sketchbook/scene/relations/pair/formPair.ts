import type { Level } from '../../../../../../common/levels';
import type { Setting } from '../../../library/props';
import { getBottom, measureGroup } from '../../geometry/measure';
import { createGroup, type Group } from '../../group';
import { hasPart, PART_GROUPS } from '../../parts';
import type { SceneFigure } from '../../sceneFigure';
import type { Recipe, Role } from '../relationTable';
import { addLine, addPiece } from './pairPieces';
import { poseSides } from './poseSides';
import { bringTogether, removeCrowdedMarks, type Sides } from './spacing';
import { TOUCHES } from './touches';

type PairOptions = { level: Level; setting?: Setting };

/** The guests on the left and the hosts on the right. Nothing if the recipe would not show. */
export function formPair(
  guests: SceneFigure[],
  hosts: SceneFigure[],
  recipe: Recipe,
  { level, setting }: PairOptions,
): Group | undefined {
  const { pair, line, piece } = recipe;
  if (!pair || !canPlay(guests, recipe.guest) || !canPlay(hosts, recipe.host)) return undefined;

  const posed = poseSides({ guests, hosts }, { ...recipe, pair }, setting);
  const together = pair.arms
    ? TOUCHES[pair.arms](posed, pair.gap, level)
    : bringTogether(posed, pair.gap);
  if (!together) return undefined;

  const sides = removeCrowdedMarks(together);
  let group = createGroup(listFromBack(sides));
  group = { ...group, inFront: { ...group.inFront, shapes: together.armsInFront ?? [] } };
  if (piece) group = addPiece(group, sides, piece, level);
  return line ? addLine(group, sides, line, level) : group;
}

const canPlay = (figures: SceneFigure[], { needsFace }: Role) =>
  figures.length > 0 && (!needsFace || figures.every(one => hasPart(one, PART_GROUPS.eyes)));

function listFromBack({ guests, hosts, isGuestInFront }: Sides) {
  const sortByFeet = (figures: SceneFigure[]) =>
    figures.toSorted((a, b) => getBottom(measureGroup([a])) - getBottom(measureGroup([b])));
  return (isGuestInFront ? [hosts, guests] : [guests, hosts]).flatMap(sortByFeet);
}
