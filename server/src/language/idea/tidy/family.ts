import { uniqBy } from 'es-toolkit';
import type { Language } from '../../../../../common/languages';
import { isCreature, isInGroup } from '../../../sketchbook/library/subjectGroups';
import { MAX_KINDS } from '../../../sketchbook/scene/idea';
import { isCount } from '../counts';
import { findSubjectEntry, isRelative, namesOneOf } from '../kinds';
import {
  addMeaning,
  getId,
  getSubjectId,
  is,
  isFigure,
  isNoun,
  isSubject,
  isThing,
  isUnknown,
  markAs,
  markAsFiller,
  type IdeaMention,
  type Meaning,
} from '../mentions';
import { findGroup, splitNounGroups } from '../nounGroups';
import { KINDS } from '../tables';

const BABY_SIZE: Meaning = { kind: 'size', id: 'baby' };
const PARENT: Meaning = { kind: 'parent', id: 'parent' };

const hasBabySize = (mention?: IdeaMention) => getId(mention, 'size') === BABY_SIZE.id;
const isOnlyBabySize = (mention?: IdeaMention) => hasBabySize(mention) && !isSubject(mention);
const isAnimal = namesOneOf('animals');
const isBaby = (mention: IdeaMention) => getSubjectId(mention) === 'baby';

/** In "a baby elephant" and "bebé de elefante", the baby is only the elephant's size. */
export function resolveBabies(mentions: IdeaMention[], language: Language): IdeaMention[] {
  if (!mentions.some(isBaby)) return mentions;
  const groups = splitNounGroups(mentions, language);
  return mentions.map((mention, at) => {
    const group = findGroup(mention, groups);
    if (!group || !isBaby(mention)) return mention;
    const describesAnother = group.nouns.some(noun => {
      const position = mentions.indexOf(noun);
      // An affix on the first of the two may be the "and" or "with" that sets it apart.
      if (isBaby(noun) || mentions[Math.min(at, position)].hasAffix) return false;
      const isNeighbour = Math.abs(position - at) === 1;
      return isNeighbour ? isThing(noun) : isAnimal(noun) && !group.object;
    });
    return describesAnother ? markAs(mention, BABY_SIZE) : mention;
  });
}

/** The second cat of "a big cat and a little one" is named only by its size. */
export function fillInSecondSize(mentions: IdeaMention[], language: Language): IdeaMention[] {
  if (!mentions.some(is('and'))) return mentions;
  const sized = splitNounGroups(mentions, language).filter(group =>
    group.mentions.some(is('size')),
  );
  const named = sized.find(group => group.nouns.some(isFigure));
  const subject = getSubjectId(named?.nouns.find(isFigure));
  const unnamed = sized.find(
    group => !group.mentions.some(word => isNoun(word) || isUnknown(word)),
  );
  const size = unnamed?.mentions.find(is('size'));
  if (!named || !subject || !size) return mentions;
  if (getId(size, 'size') === getId(named.mentions.find(is('size')), 'size')) return mentions;
  return mentions.with(
    mentions.indexOf(size),
    markAs(size, ...size.meanings, { kind: 'subject', id: subject }),
  );
}

/** In "a whale and her baby" and "a lion and his cub", the young one is the same animal. */
export function resolveOffspring(mentions: IdeaMention[]): IdeaMention[] {
  return mentions.map((mention, at) => {
    const subject = getSubjectId(findAnimalBefore(at, mentions));
    const before = mentions.slice(0, at).findLast(word => !isCount(word));
    if (!subject || !is('its')(before)) return mention;
    const isYoung = isBaby(mention) || (isOnlyBabySize(mention) && !isSubject(mentions[at + 1]));
    return isYoung ? markAs(mention, { kind: 'subject', id: subject }, BABY_SIZE) : mention;
  });
}

/** The friends of "a unicorn and her friends" are unicorns. "Her friend the owl" is only an owl. */
export function resolvePeers(mentions: IdeaMention[], language: Language): IdeaMention[] {
  return mentions.map((peer, at) => {
    if (!is('peers')(peer)) return peer;
    const group = findGroup(peer, splitNounGroups(mentions, language));
    // "A penguin family" needs no "its".
    const isFamily = getSubjectId(peer) === 'family';
    if (!group?.mentions.some(is('its')) && !(isFamily && isSubject(mentions[at - 1]))) return peer;
    if (isSubject(mentions.slice(at + 1).find(word => !is('fillers')(word))))
      return markAsFiller(peer);

    const earlier = mentions.slice(0, at).flatMap(word => getSubjectId(word) ?? []);
    const subject = earlier.findLast(id => isCreature(id)) ?? earlier.at(-1);
    if (!subject || isInGroup('people', subject)) return peer;
    const same = markAs(peer, { kind: 'subject', id: subject });
    return is('dual')(peer) || isFamily ? addMeaning(same, 'dual') : same;
  });
}

/** A baby animal's mum is that animal. "My mum" is always a person. */
export function resolveAnimalParents(mentions: IdeaMention[]): IdeaMention[] {
  const resolved = [...mentions];
  for (const [at, parent] of mentions.entries()) {
    // The animal comes later in "mummy and baby bear", and after Turkish "with its mum", one word.
    const sharesNoun = is('and')(mentions[at + 1]) && isOnlyBabySize(mentions.at(at + 2));
    const mayComeFirst = sharesNoun || parent.hasAffix || is('its')(parent);
    const young = findAnimalBefore(mayComeFirst ? mentions.length : at, mentions);
    const subject = getSubjectId(young);
    if (!young || !subject || !is('parent')(parent) || [mentions[at - 1], parent].some(is('my')))
      continue;

    const grownForm = findSubjectEntry(KINDS.parents, young);
    const isItsOwn = is('its')(mentions[at - 1]) || is('its')(parent);
    if (!isItsOwn && !grownForm && !mentions.some(hasBabySize)) continue;

    resolved[at] = markAs(parent, { kind: 'subject', id: grownForm ?? subject }, PARENT);
    if (!grownForm) resolved[mentions.indexOf(young)] = markAs(young, ...young.meanings, BABY_SIZE);
  }
  return resolved;
}

/** The last subject before a position, parents aside, if it is an animal. */
function findAnimalBefore(at: number, mentions: IdeaMention[]) {
  const last = mentions.slice(0, at).findLast(word => isSubject(word) && !is('parent')(word));
  return last && isAnimal(last) ? last : undefined;
}

/** The family drawing stands in for more kinds of people than a scene can hold. */
export function groupFamily(mentions: IdeaMention[]): IdeaMention[] {
  const relatives = mentions.filter(isRelative);
  const people = uniqBy(relatives, relative => getId(relative, 'me', 'subject', 'near'));
  if (people.length <= MAX_KINDS) return mentions;
  const [first, ...others] = relatives;
  return mentions
    .filter(mention => !others.includes(mention))
    .map(mention =>
      mention === first ? markAs(mention, { kind: 'near', id: 'family' }) : mention,
    );
}
