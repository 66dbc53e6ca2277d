import { uniq, uniqBy } from 'es-toolkit';
import type { Level } from '../../../../../../common/levels';
import { FITS, loadAccessory, type Accessory } from '../../../library/props';
import type { Subject } from '../../../library/subjects';
import { hasPart, PART_GROUPS } from '../../parts';
import { applyColours, findMainHue } from '../colours';
import { findFace } from '../face/findFace';
import { getBodyView } from './body';
import { putOnClothes } from './clothes';
import { putOnFeet } from './footwear';
import { holdAccessory } from './held';
import { addArms, addLegs } from './limbs';
import { addFace, replaceLowerBody } from './mixing';
import { addPattern, scatterSpots } from './pattern';
import { putOnAnchor, putOnFront, putRoundHead, putRoundWaist } from './worn';

/** Each gives the wearer with the accessory on, or nothing if its drawing has no place for it. */
const FITTERS: Record<
  Accessory['fit'],
  (wearer: Subject, accessory: Accessory) => Subject | undefined
> = {
  face: addFace,
  scattered: scatterSpots,
  pattern: addPattern,
  sides: addArms,
  underneath: addLegs,
  clothes: putOnClothes,
  lowerBody: replaceLowerBody,
  feet: putOnFeet,
  front: putOnFront,
  waist: putRoundWaist,
  head: putRoundHead,
  anchor: putOnAnchor,
  held: holdAccessory,
};

const WORN_ON_HEAD = ['hat', 'hair', 'ears', 'face', 'eyes', 'forehead', 'lip', 'mouth', 'chin'];
const WORN_BELOW_WAIST = ['waist', 'legs', 'feet'];

const PARTS_BY_ACCESSORY: Partial<Record<string, string[]>> = PART_GROUPS.sameAsAccessory;

/** A king has his crown already, and a bird its wings. */
const isBuiltIn = (id: string, subject: Subject) =>
  hasPart(subject, PARTS_BY_ACCESSORY[id] ?? [id]);

function isRuledOut(id: string, subject: Subject) {
  const { notFor, suitsThings } = loadAccessory(id);
  const isThing = subject.anchors.face !== undefined;
  return notFor.includes(subject.id) || (isThing && !suitsThings);
}

export const isWornOnHead = (id: string) => WORN_ON_HEAD.includes(loadAccessory(id).wornOn);

/** Boots and a skirt are out of sight behind a rim or under water. */
export const isWornLow = (id: string) => WORN_BELOW_WAIST.includes(loadAccessory(id).wornOn);

/** A flower in a paw may be out of sight behind a rim or under water. A balloon never is. */
export function isHeldLow(id: string) {
  const { wornOn, overhead } = loadAccessory(id);
  return wornOn === 'hand' && overhead === undefined;
}

/** `worn` is those of `ids` that the figure shows: any that it had, and one more to a place. */
export function dressFigure(subject: Subject, ids: string[], level: Level) {
  const suitable = uniq(ids).filter(id => !isRuledOut(id, subject));
  const shown = suitable.filter(id => isBuiltIn(id, subject));
  const lacking = uniqBy(
    suitable.filter(id => !shown.includes(id)),
    id => loadAccessory(id).wornOn,
  );

  let figure = subject;
  for (const id of lacking.toSorted((a, b) => getTurn(a) - getTurn(b))) {
    const dressed = putOn(figure, id, level);
    if (dressed) shown.push(id);
    figure = dressed ?? figure;
  }
  return { figure, worn: suitable.filter(id => shown.includes(id)) };
}

const getTurn = (id: string) => FITS.indexOf(loadAccessory(id).fit);

function putOn(subject: Subject, file: string, level: Level): Subject | undefined {
  const wearer = dressFigure(subject, loadAccessory(file).needs, level).figure;
  // A dog stands sideways but looks at us, so its glasses and its cape differ in view.
  const view = isWornOnHead(file) ? findFace(wearer)?.view : getBodyView(wearer);
  const accessory = contrastWithWearer(loadAccessory(file, level, view), wearer);
  return accessory.otherFiles.reduce(
    (dressed, other) => dressed && putOn(dressed, other, level),
    FITTERS[accessory.fit](wearer, accessory),
  );
}

/** A yellow coat would be lost on a duck. */
function contrastWithWearer(accessory: Accessory, wearer: Subject) {
  const { spareColour } = accessory;
  if (!spareColour || findMainHue(accessory) !== findMainHue(wearer)) return accessory;
  return applyColours(accessory, [{ name: spareColour }]);
}
