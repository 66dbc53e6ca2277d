import type { Level } from '../../../../../../common/levels';
import { measureExtent } from '../../../format/sketch';
import type { Setting } from '../../../library/props';
import { isAmong } from '../../../library/subjectGroups';
import type { Subject } from '../../../library/subjects';
import type { Action, Figure } from '../../idea';
import { hasPart, PART_GROUPS } from '../../parts';
import { listOwnPieces, listPosesShown, livesInAir } from '../../traits';
import { getActionRecipe, getFloorChanges, type ActionRecipe, type Position } from '../recipes';
import { BODY_CHANGES, tiltFigure } from './bodyChanges';
import { hasHands } from './hands';
import { putInAir, putInWater } from './travel';

const IN_HAND: Position['at'][] = ['held', 'hand', 'eachHand'];

/** What is left to do of an action's recipe. `isPosed` if the drawing has the right body already. */
export type ActionPlan = ActionRecipe & { isPosed: boolean };

export type Rest = 'seat' | 'rim';

type Circumstances = {
  variant?: string;
  setting?: Setting;
  sharesPieces?: boolean;
  restsOn?: Rest;
};

/** Fits the recipe to a drawing, and leaves out of it whatever the drawing shows by itself. */
export function planAction(
  drawing: Subject,
  asked: Figure,
  { variant, setting, sharesPieces, restsOn }: Circumstances,
): ActionPlan {
  const { action, item } = asked;
  const recipe = { ...chooseRecipe(drawing, action), ...getFloorChanges(asked, setting) };
  const shown = listPosesShown(drawing.id, variant);
  const shows = (poses: string[]) => poses.some(pose => shown.includes(pose));
  const isOwnPose = action !== undefined && shows([action]);
  const isPosed = isOwnPose || shows(recipe.sameAs);
  const ownPieces = listOwnPieces(drawing.id, variant);
  const holdsItem = (file: string) =>
    item && recipe.item && 'inside' in recipe.item && recipe.item.inside === file;
  const lacking = Object.entries(recipe.pieces ?? {}).filter(([file, { isShared }]) => {
    const isThereAlready = ownPieces.includes(file) || (isShared && sharesPieces);
    return holdsItem(file) || !isThereAlready;
  });
  return {
    ...recipe,
    isPosed,
    body: isPosed || shows(recipe.startsFrom) ? undefined : recipe.body,
    lean: isPosed ? undefined : recipe.lean,
    face: isOwnPose ? undefined : recipe.face,
    mouth: isOwnPose ? undefined : recipe.mouth,
    pieces: restsOn
      ? liftOffGround(Object.fromEntries(lacking), restsOn)
      : Object.fromEntries(lacking),
  };
}

/** Nobody takes a mat or a puddle onto a host, and splashes must show above a rim. */
function liftOffGround(positions: Record<string, Position>, restsOn: Rest) {
  const lifted: Record<string, Position> = {};
  for (const [file, position] of Object.entries(positions)) {
    const { at, around, stretch } = position;
    if (at !== 'ground' || (restsOn === 'seat' && !stretch)) lifted[file] = position;
    else if (around) lifted[file] = { ...position, at: 'face' };
  }
  return lifted;
}

export function chooseRecipe(drawing: Subject, action?: Action): ActionRecipe {
  const usual = getActionRecipe(action);
  if (!usual.withHands) return usual;
  // The drawing of a whole family has no one hand, but nor does it eat from a dog's bowl.
  const isPerson = hasPart(drawing, PART_GROUPS.clothes);
  // A crab has claws, but the lean that lays a person down would stand it on end.
  const isLikePerson = hasHands(drawing) && (!usual.withHands.lean || isUpright(drawing));
  return isPerson || isLikePerson ? { ...usual, ...usual.withHands } : usual;
}

function isUpright(drawing: Subject) {
  const { width, height } = measureExtent(drawing);
  return height > width;
}

export const fillsHand = (recipe: ActionRecipe) =>
  Object.values(recipe.pieces ?? {}).some(({ at, towards }) => IN_HAND.includes(at) && !towards);

/** Bends the figure as its action needs. Nothing if its drawing cannot show the action. */
export function changeBody(figure: Subject, { only, needs, isPosed, body = 'still' }: ActionPlan) {
  if (figure.lives === 'alone' || (only && !isAmong(only, figure.id))) return undefined;
  return needs === 'pose' && !isPosed ? undefined : BODY_CHANGES[body](figure);
}

/** Leans the figure, or puts it in the air or the water. Nothing if it cannot be there. */
export function moveFigure(
  figure: Subject,
  plan: ActionPlan,
  level: Level,
  setting?: Setting,
): Subject | undefined {
  if (plan.through === 'air') return putInAir(figure, plan.isPosed, level);
  const leaning = plan.lean ? tiltFigure(figure, plan.lean) : figure;
  if (plan.through === 'water') return putInWater(leaning, level, setting);
  if (plan.isAloft && figure.lives === 'land') return { ...leaning, lives: 'air' };
  return livesInAir(figure) && needsGround(plan) ? { ...leaning, lives: 'land' } : leaning;
}

/** A witch comes down to her cauldron, or it would hang in the air with her. */
const needsGround = (recipe: ActionRecipe) =>
  Object.values(recipe.pieces ?? {}).some(
    ({ at, towards, stretch }) =>
      stretch === 'ground' || (at === 'ground' && !towards?.includes('below')),
  );
