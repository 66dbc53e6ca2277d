import { getCentre } from '../../../../../../common/geometry';
import type { Level } from '../../../../../../common/levels';
import { measureExtent } from '../../../format/sketch';
import { isCreature } from '../../../library/subjectGroups';
import { subjects, type Subject } from '../../../library/subjects';
import { scaleSketch } from '../../geometry/transform';
import type { Item } from '../../idea';
import { readTraits } from '../../traits';
import { getFaceCentre, type Face } from '../face/findFace';
import { addBeside, loadPiece, TOWARDS } from '../pieces';
import { carriesOnBack, carry, loadOnto } from './carrying';
import { cradle, sitOnHand } from './cradling';
import { eat } from './eating';
import { holdAgainstChest, holdOrSetDown, setDownAhead } from './holding';
import { scaleToHold } from './itemSize';
import { addPileAhead, carrySeveral } from './several';

/** A plaything of this `data-size` or more, such as a piano, stays on the ground. */
const TOO_BIG_TO_LIFT = 3;
const SCALE_ON_GROUND = 0.75;

type ItemContext = { face: Face; level: Level };

/** The figure holding, eating or playing with another subject. Nothing if it has no way to. */
export function addItem(
  figure: Subject,
  thing: Subject,
  { use, count = 1 }: Item,
  { face, level, isHandFull }: { face?: Face; level: Level; isHandFull: boolean },
) {
  const small = scaleToHold(thing, figure);
  if (use === 'hold' && isHandFull) return addPileAhead(figure, small, count);
  if (use === 'hold')
    return count === 1 ? carryOne(figure, small) : carrySeveral(figure, small, count);
  if (!face) return undefined;
  const busy =
    use === 'eat' ? eat(figure, small, face, level) : play(figure, thing, small, { face, level });
  return busy && addPileAhead(busy, small, count - 1);
}

/** A kitten is carried against the chest, but a snail sits on the hand. */
function carryOne(figure: Subject, thing: Subject) {
  if (carriesOnBack(figure, thing)) return loadOnto(figure, thing);
  if (!isCreature(thing.id) || thing.lives !== 'land') return carry(figure, thing);
  const cradled = subjects.getGroup(thing.id) === 'small' ? undefined : cradle(figure, thing);
  return cradled ?? sitOnHand(figure, thing) ?? carry(figure, thing);
}

function play(player: Subject, fullSized: Subject, small: Subject, { face, level }: ItemContext) {
  const kind = readTraits(small.id).play;
  if (kind === 'ball') {
    const middle = getCentre(measureExtent(small));
    const bouncing = addBeside(small, loadPiece('ballLines', level), middle, [TOWARDS.below]);
    return setDownAhead(player, bouncing);
  }
  if (kind === 'toy') {
    return small.size < TOO_BIG_TO_LIFT
      ? holdOrSetDown(player, small)
      : setDownAhead(player, small);
  }
  const musician =
    small.size < TOO_BIG_TO_LIFT
      ? holdAgainstChest(player, small)
      : setDownAhead(player, scaleSketch(fullSized, SCALE_ON_GROUND));
  const directions = [TOWARDS.aheadAndUp, TOWARDS.behindAndUp];
  return addBeside(musician, loadPiece('notes', level), getFaceCentre(face), directions);
}
