import { compact } from 'es-toolkit';
import type { Level } from '../../../../../common/levels';
import { loadAccessory } from '../../library/props';
import type { Subject } from '../../library/subjects';
import { keepShapes } from '../geometry/crop';
import type { Action, Figure } from '../idea';
import { isPartOf } from '../parts';
import { readTraits } from '../traits';
import { dressFigure } from './accessories';
import { enlargeHead } from './baby';
import { isVehicle, takesLoad } from './carrying';
import { addStickArms, turnHandForwards } from './hands';
import { getRecipe } from './recipes';

/** The subject's drawing without what is in the way of its twists, and with what they need. */
export function prepareBody(drawing: Subject, asked: Figure, level: Level): Subject {
  const bare = removeSpareParts(drawing, asked);
  const aged = asked.size === 'baby' ? enlargeHead(bare) : bare;
  const getsArms = needsArms(asked) && !takesLoad(aged);
  const lacking = compact([
    (getsArms || needsFace(asked)) && 'face',
    getRecipe(asked.action).isOnFoot && canGrowLegs(aged) && 'legs',
  ]);
  const alive = dressFigure(aged, lacking, level).figure;
  const whole = getsArms ? addStickArms(alive, level) : alive;
  return usesHands(asked.action) ? turnHandForwards(whole) : whole;
}

function usesHands(action?: Action) {
  const { needs, withHands } = getRecipe(action);
  return needs === 'hands' || withHands !== undefined;
}

/** A pizza can only be happy, sing or eat once it has a face. */
function needsFace({ mood, eyeCount, item, action }: Figure) {
  const isUsingItem = item !== undefined && item.use !== 'hold';
  return Boolean(mood ?? eyeCount) || isUsingItem || getRecipe(action).needs === 'face';
}

function needsArms({ action, item, accessories }: Figure) {
  const recipe = getRecipe(action);
  const holdsAccessory = accessories.some(id => loadAccessory(id).wornOn === 'hand');
  return recipe.needs === 'hands' || holdsAccessory || (item !== undefined && !recipe.item);
}

/** A car races on its wheels, and a ball bounces by itself. */
const canGrowLegs = (thing: Subject) =>
  'face' in thing.anchors &&
  thing.lives === 'land' &&
  !isVehicle(thing) &&
  readTraits(thing.id).play !== 'ball';

/** A parrot takes no branch aboard a ship, and Grandma puts down her cup to hold a cake. */
function removeSpareParts(figure: Subject, asked: Figure): Subject {
  const { relation, action, accessories, item } = asked;
  const { surroundings, holding } = readTraits(figure.id);
  const isElsewhere = relation || getRecipe(action).moves || accessories.includes('mermaidTail');
  const spare = [
    ...(isElsewhere ? surroundings : []),
    ...(item || usesHands(action) ? holding : []),
  ];
  if (spare.length === 0) return figure;
  return keepShapes(
    figure,
    figure.shapes.filter(shape => !isPartOf(shape, spare)),
  );
}
