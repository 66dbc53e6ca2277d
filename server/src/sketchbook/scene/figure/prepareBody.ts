import { compact } from 'es-toolkit';
import type { Level } from '../../../../../common/levels';
import { loadAccessory } from '../../library/props';
import { isInGroup } from '../../library/subjectGroups';
import type { Subject } from '../../library/subjects';
import { removeParts } from '../geometry/crop';
import type { Action, Figure } from '../idea';
import { readTraits } from '../traits';
import { fillsHand } from './action/actions';
import { raiseForeleg } from './action/foreleg';
import { addStickArms, turnHandForwards } from './action/hands';
import { enlargeHead } from './face/baby';
import { takesLoad } from './item/carrying';
import { findRaisedHand } from './item/holding';
import { dressFigure } from './outfit/accessories';
import { getActionRecipe } from './recipes';

/** The subject's drawing without what is in the way of its twists, and with what they need. */
export function prepareBody(drawing: Subject, asked: Figure, level: Level): Subject {
  const bare = removeParts(drawing, listPartsInTheWay(asked));
  const aged = asked.size === 'baby' ? enlargeHead(bare) : bare;
  const getsArms = needsArms(asked) && !takesLoad(aged);
  const lacking = compact([
    (getsArms || needsFace(asked)) && 'face',
    getActionRecipe(asked.action).isOnFoot && canGrowLegs(aged) && 'legs',
  ]);
  const alive = dressFigure(aged, lacking, level).figure;
  const armed = getsArms ? addStickArms(alive, level) : alive;
  const whole = needsPaw(armed, asked) ? raiseForeleg(armed, level) : armed;
  return usesHands(asked.action) ? turnHandForwards(whole) : whole;
}

function usesHands(action?: Action) {
  const { needs, withHands } = getActionRecipe(action);
  return needs === 'hands' || withHands !== undefined;
}

/** A pizza can only be happy, sing or eat once it has a face. */
function needsFace({ mood, eyeCount, item, action }: Figure) {
  const isUsingItem = item !== undefined && item.use !== 'hold';
  const { needs } = getActionRecipe(action);
  return Boolean(mood ?? eyeCount) || isUsingItem || needs === 'face' || needs === 'mouth';
}

function needsArms({ action, item, accessories }: Figure) {
  const recipe = getActionRecipe(action);
  const holdsAccessory = accessories.some(id => loadAccessory(id).wornOn === 'hand');
  return recipe.needs === 'hands' || holdsAccessory || (item !== undefined && !recipe.item);
}

/** A car races on its wheels, and a ball bounces by itself. */
const canGrowLegs = (thing: Subject) =>
  'face' in thing.anchors &&
  thing.lives === 'land' &&
  !isInGroup('vehicles', thing.id) &&
  readTraits(thing.id).play !== 'ball';

/** A parrot takes no branch aboard a ship, and Grandma puts down her cup to hold a cake. */
function listPartsInTheWay({ subject, relation, action, accessories, item }: Figure) {
  const { surroundings, holding } = readTraits(subject);
  const isElsewhere =
    relation || getActionRecipe(action).moves || accessories.includes('mermaidTail');
  return [...(isElsewhere ? surroundings : []), ...(item || usesHands(action) ? holding : [])];
}

/** A mouth will do to carry something, but not to work with a tool. */
function needsPaw(figure: Subject, { action, item }: Figure) {
  if (action) return fillsHand(getActionRecipe(action));
  return item?.use === 'hold' && !findRaisedHand(figure);
}
