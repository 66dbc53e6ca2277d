import type { Level } from '../../../../../common/levels';
import type { AnchorName } from '../../format/sketch';
import { loadAccessory } from '../../library/props';
import type { Subject } from '../../library/subjects';
import { keepShapes } from '../geometry/crop';
import type { Action, Figure } from '../idea';
import { isPartOf } from '../parts';
import { readTraits } from '../traits';
import { addAccessories, listWearable } from './accessories';
import { enlargeHead } from './baby';
import { takesLoad } from './carrying';
import { addStickArms, turnHandForwards } from './hands';
import { getRecipe } from './recipes';

const WORN_BY_A_FACE: AnchorName[] = ['eyes', 'neck'];

/** The subject's drawing without what is in the way of its twists, and with what they need. */
export function prepareBody(drawing: Subject, asked: Figure, level: Level): Subject {
  const bare = removeSpareParts(drawing, asked);
  const aged = asked.size === 'baby' ? enlargeHead(bare) : bare;
  const getsHands = needsHands(asked) && !takesLoad(aged);
  const lacking = getsHands || needsFace(asked) ? ['face'] : [];
  const alive = addAccessories(aged, listWearable(aged, lacking), level);
  const armed = getsHands ? addStickArms(alive, level) : alive;
  return usesHands(asked.action) ? turnHandForwards(armed) : armed;
}

function usesHands(action?: Action) {
  const { needs, withHands } = getRecipe(action);
  return needs === 'hands' || withHands !== undefined;
}

const needsHands = ({ action, item }: Figure) =>
  getRecipe(action).needs === 'hands' || (item !== undefined && !getRecipe(action).item);

/** A pizza can only be happy, sing, eat or wear glasses once it has a face. */
function needsFace({ mood, eyeCount, item, action, accessories }: Figure) {
  if (accessories.some(id => WORN_BY_A_FACE.includes(loadAccessory(id).wornOn))) return true;
  const isUsingItem = item !== undefined && item.use !== 'hold';
  return (
    mood !== undefined ||
    eyeCount !== undefined ||
    isUsingItem ||
    getRecipe(action).needs === 'face'
  );
}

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
