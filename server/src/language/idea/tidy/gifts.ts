import { minBy } from 'es-toolkit';
import type { Language } from '../../../../../common/languages';
import { loadSubject } from '../../../sketchbook/library/subjects';
import { getGrammar } from '../../words/grammar';
import { isCreature } from '../kinds';
import { addMeaning, getRelation, getSubjectId, isSubject, type IdeaMention } from '../mentions';
import { findObjectLink, splitNounGroups } from '../nounGroups';
import { KINDS } from '../tables';

/** "Giving a dog a bone" and "feeding a worm to a chick" have a gift as well as an object. */
export function markGifts(mentions: IdeaMention[], language: Language): IdeaMention[] {
  if (!mentions.some(takesGift)) return mentions;
  const gifts = splitNounGroups(mentions, language)
    .filter(group => takesGift(findObjectLink(group)))
    .map(group => findGift(group.nouns.filter(isSubject), language));
  return mentions.map(word => (gifts.includes(word) ? addMeaning(word, 'gift') : word));
}

const takesGift = (link?: IdeaMention) =>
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
