import { measureExtent } from '../../../format/sketch';
import { loadSubject } from '../../../library/subjects';
import { chooseRecipe } from '../../figure/action/actions';
import { isHeldLow, isWornLow, isWornOnHead } from '../../figure/outfit/accessories';
import { showsAboveWaist, type ActionRecipe } from '../../figure/recipes';
import { getMidpoint } from '../../geometry/measure';
import type { Action, Figure } from '../../idea';
import type { Place } from '../relationTable';

/** A window shows a head, and a hand that is raised beside it. */
const ACTIONS_IN_A_WINDOW: Action[] = ['wave'];
/** A hand that is no further than this share of its owner's height down can show above a rim. */
const LOWEST_HAND_SHARE = 0.72;

/** The guest without the twists that its place would hide. */
export function keepVisibleTwists(guest: Figure, place?: Place): Figure {
  if (place === 'window') {
    const accessories = guest.accessories.filter(isWornOnHead);
    const action = ACTIONS_IN_A_WINDOW.find(one => one === guest.action && guest.count === 1);
    return { ...guest, accessories, action, item: undefined };
  }
  if (place === 'rim') {
    const showsHand = hasRaisedHand(guest.subject);
    const accessories = guest.accessories.filter(
      id => !isWornLow(id) && (showsHand || !isHeldLow(id)),
    );
    const recipe = chooseRecipe(loadSubject(guest.subject), guest.action);
    const showsAction =
      showsAboveWaist(recipe) ||
      (!guest.item && isShownByMarks(recipe)) ||
      (showsHand && isDoneInHand(recipe));
    const action = showsAction ? guest.action : undefined;
    const showsItem = guest.item?.use === 'eat' || (guest.item?.use === 'hold' && showsHand);
    return { ...guest, accessories, action, item: showsItem ? guest.item : undefined };
  }
  return guest;
}

/** One who lay down in a bed or a boat would be out of sight, so only its arms may be posed. */
export function keepVisiblePose(pose: string | undefined, { action }: Figure, place?: Place) {
  const isHalfHidden = place === 'window' || place === 'rim';
  return !isHalfHidden || pose === 'hold' || pose === action ? pose : undefined;
}

/** Splashing or cheering puts marks all round a figure that stays upright. */
function isShownByMarks({ lean, needs, pieces = {} }: ActionRecipe) {
  return !lean && needs !== 'pose' && Object.values(pieces).some(position => position.around);
}

/** Reading or drinking needs only what is held. */
function isDoneInHand({ moves, needs, pieces = {} }: ActionRecipe) {
  const own = Object.values(pieces).filter(position => !position.isShared);
  const isHeld =
    own.length > 0 &&
    own.every(({ at, stretch }) => ['held', 'chest', 'hand'].includes(at) && !stretch);
  return isHeld && !moves && needs !== 'pose';
}

function hasRaisedHand(id: string) {
  const subject = loadSubject(id);
  const [{ y, height }, { hand }] = [measureExtent(subject), subject.anchors];
  return hand !== undefined && getMidpoint(hand).y <= y + height * LOWEST_HAND_SHARE;
}
