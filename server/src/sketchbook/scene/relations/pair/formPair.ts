import { compact, sortBy } from 'es-toolkit';
import { distance } from '../../../../../../common/geometry';
import { measureExtent } from '../../../format/sketch';
import { getBottom } from '../../geometry/measure';
import { joinSketches, type Group } from '../../group';
import { hasPart, PART_GROUPS } from '../../parts';
import type { SceneFigure } from '../../sceneFigure';
import type { RelationRecipe, Behaviour } from '../relationTable';
import { findSpot } from '../spots';
import { drawLines, makeRoomForLine } from './pairLines';
import { placeSharedPiece, putPieceInHand } from './pairPieces';
import { posePair, type PairOptions } from './posePair';
import { bringTogether, removeCrowdedMarks, type Pair } from './spacing';
import { TOUCHES } from './touches';

/** Two mouths that are further apart than this do not look as if they meet, even cheek to cheek. */
const FURTHEST_FACES = 400;

/** The guests on the left and the hosts on the right. Nothing if the recipe would not show. */
export function formPair(
  guests: SceneFigure[],
  hosts: SceneFigure[],
  recipe: RelationRecipe,
  options: PairOptions,
): Group | undefined {
  const { level } = options;
  const { pair: layout, line, piece } = recipe;
  if (!layout || !canBehave(guests, recipe.guest) || !canBehave(hosts, recipe.host))
    return undefined;

  const posed = posePair({ guests, hosts }, { ...recipe, layout }, options);
  const apart = piece?.at === 'hand' ? putPieceInHand(posed, piece, level) : posed;
  const move = layout.arms ? TOUCHES[layout.arms] : bringTogether;
  const together = move(apart, layout.gap, level);
  const pair = together && line ? makeRoomForLine(together, line) : together;
  const lines = pair && line ? drawLines(pair, line, level) : [];
  if (!pair || !lines || (layout.facesMeet && !doFacesMeet(pair))) return undefined;

  const shared = compact([piece && placeSharedPiece(pair, piece, level)]);
  const [behind, over] = piece?.at === 'between' ? [shared, []] : [[], shared];
  const arms = { shapes: pair.armsInFront ?? [], steps: [], anchors: {} };
  return {
    behind: joinSketches(behind),
    figures: removeCrowdedMarks(listFromBack(pair), [...lines, ...shared]),
    inFront: joinSketches([arms, ...lines, ...over]),
  };
}

const canBehave = (figures: SceneFigure[], { needsFace }: Behaviour) =>
  figures.length > 0 && (!needsFace || figures.every(one => hasPart(one, PART_GROUPS.eyes)));

function doFacesMeet({ guests, hosts }: Pair) {
  const [left, right] = [guests[0], hosts[0]].map(one =>
    findSpot(one, ['mouth', 'eye', 'edge'], -1),
  );
  return left && right && distance(left, right) <= FURTHEST_FACES;
}

const listFromBack = ({ guests, hosts, isGuestInFront }: Pair) =>
  (isGuestInFront ? [hosts, guests] : [guests, hosts]).flatMap(figures =>
    sortBy(figures, [figure => getBottom(measureExtent(figure))]),
  );
