import { getCentre, getDirection, interpolatePoint } from '../../../../../../common/geometry';
import type { Level } from '../../../../../../common/levels';
import { measureExtent, type Anchor } from '../../../format/sketch';
import { isCreature, isInGroup } from '../../../library/subjectGroups';
import { subjects, type Subject } from '../../../library/subjects';
import { findEdge, getMidpoint, getSide } from '../../geometry/measure';
import { placeSketch, rotateSketch, scaleSketch, toRadians } from '../../geometry/transform';
import type { Item } from '../../idea';
import { hasPart } from '../../parts';
import { readTraits } from '../../traits';
import { getFaceCentre, type Face } from '../face/findFace';
import { addBeside, addInFront, loadPiece, TOWARDS } from '../pieces';
import { takeBite } from './bite';
import { carriesOnBack, carry, loadOnto } from './carrying';
import { cradle, sitOnHand } from './cradling';
import { holdAgainstChest, holdOrSetDown, setDownAhead } from './holding';
import { scaleToHold } from './itemSize';
import { addPileAhead, carrySeveral } from './several';

/** A plaything of this `data-size` or more, such as a piano, stays on the ground. */
const TOO_BIG_TO_LIFT = 3;
const SCALE_ON_GROUND = 0.75;
/** Food comes at a mouth from ahead and below, at this angle, and meets it this far along. */
const BITE = { side: { degrees: -20, along: 0.4 }, front: { degrees: -50, along: 0.4 } };
/** An open mouth seen from the front hangs about this far below the line of its corners. */
const FRONT_MOUTH_DEPTH = 22;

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
    use === 'eat'
      ? eat(figure, small, { face, level })
      : play(figure, thing, small, { face, level });
  return busy && addPileAhead(busy, small, count - 1);
}

/** A kitten is carried against the chest, but a snail sits on the hand. */
function carryOne(figure: Subject, thing: Subject) {
  if (carriesOnBack(figure, thing)) return loadOnto(figure, thing);
  if (!isCreature(thing.id) || thing.lives !== 'land') return carry(figure, thing);
  const cradled = subjects.getGroup(thing.id) === 'small' ? undefined : cradle(figure, thing);
  return cradled ?? sitOnHand(figure, thing) ?? carry(figure, thing);
}

/** Someone with hands holds the food, with a bite out of it. An animal has it in its mouth. */
function eat(eater: Subject, food: Subject, { face, level }: ItemContext) {
  const isEdible = !isCreature(food.id) || isInGroup('edibleCreatures', food.id);
  if (!face.mouth || !isEdible) return undefined;
  const { hand } = eater.anchors;
  const usesHand = hand && face.view === 'front' && hasPart(eater, ['arms']);
  const eating = usesHand
    ? holdOrSetDown(eater, takeBite(food, getSide(getMidpoint(hand), eater)))
    : addInFront(eater, moveToMouth(food, face.mouth, face.view));
  const served = eating.shapes.filter(shape => !eater.shapes.includes(shape));
  const middle = getCentre(measureExtent({ shapes: served }));
  const directions = [TOWARDS.aheadAndDown, TOWARDS.behindAndDown];
  return addBeside(eating, loadPiece('crumbs', level), middle, directions);
}

/** Food with a `grip`, such as a carrot, turns so that its other end is eaten first. */
function moveToMouth(food: Subject, mouth: Anchor, view: Face['view']): Subject {
  const radians = toRadians(BITE[view].degrees);
  const middle = getCentre(measureExtent(food));
  const { grip } = food.anchors;
  const turn = grip ? radians - getDirection(getMidpoint(grip), middle) : 0;
  const turned = rotateSketch(food, middle, turn);
  const tip = findEdge(turned, { x: Math.cos(radians), y: Math.sin(radians) });
  const { x, y } = interpolatePoint(...mouth, BITE[view].along);
  return placeSketch(turned, tip, { x, y: view === 'front' ? y + FRONT_MOUTH_DEPTH : y });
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
