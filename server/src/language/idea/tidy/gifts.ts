import { minBy } from 'es-toolkit';
import type { Language } from '../../../../../common/languages';
import { isCreature } from '../../../sketchbook/library/subjectGroups';
import { loadSubject } from '../../../sketchbook/library/subjects';
import { isPairRelation } from '../../../sketchbook/scene/relations/relationTable';
import { getGrammar } from '../../words/grammar';
import {
  addMeaning,
  getRelation,
  getSubjectId,
  isIndefinite,
  isLink,
  isSubject,
  type IdeaMention,
} from '../mentions';
import { findObjectLink, splitNounGroups } from '../nounGroups';
import { KINDS } from '../tables';

/** "Giving a dog a hug" is hugging a dog. */
export function resolveGivenHugs(mentions: IdeaMention[]): IdeaMention[] {
  const giving = mentions.find(takesGift);
  if (!giving) return mentions;
  const hug = mentions.slice(mentions.indexOf(giving) + 1).find(isLink);
  const isGiven = hug && isPairRelation(getRelation(hug)) && isIndefinite(hug, mentions);
  if (!isGiven) return mentions;
  return mentions.filter(word => word !== hug).map(word => (word === giving ? hug : word));
}

/** "Giving a dog a bone" and "feeding a worm to a chick" have a gift as well as an object. */
export function markGifts(mentions: IdeaMention[], language: Language): IdeaMention[] {
  if (!mentions.some(takesGift)) return mentions;
  const gifts = splitNounGroups(mentions, language)
    .filter(group => takesGift(findObjectLink(group)))
    .map(group => findGift(group.nouns.filter(isSubject), language));
  return mentions.map(word => (gifts.includes(word) ? addMeaning(word, 'gift') : word));
}

export const takesGift = (link?: IdeaMention) =>
  KINDS.relations.withGifts.some(id => id === getRelation(link));

function findGift(nouns: IdeaMention[], language: Language) {
  if (nouns.length < 2) return undefined;
  const thing = nouns.find(noun => !isCreature(getSubjectId(noun)));
  // Where the verb comes last, one of two creatures in its group is the giver.
  if (thing || getGrammar(language).mainSubjectComesLast) return thing;
  return minBy(nouns, getSize);
}

function getSize(noun: IdeaMention) {
  const subject = getSubjectId(noun);
  return subject ? loadSubject(subject).size : Infinity;
}
