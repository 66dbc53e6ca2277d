import type { Language } from '../../../../../common/languages';
import { isCreature } from '../../../sketchbook/library/subjectGroups';
import { getGrammar, orderHeadFirst } from '../../words/grammar';
import { findSubjectEntry, namesOneOf } from '../kinds';
import {
  dropMeanings,
  getId,
  getSubjectId,
  is,
  isFigure,
  isLink,
  isOnlyPart,
  isPossessive,
  isSubject,
  markAs,
  markAsFiller,
  markAsUndrawnLink,
  type IdeaMention,
} from '../mentions';
import { findGroup, findObjectLink, isObject, splitNounGroups } from '../nounGroups';
import { KINDS } from '../tables';

const isWorn = namesOneOf('worn');
const canBePart = (mention: IdeaMention) => namesOneOf('bodyParts')(mention) || isWorn(mention);

/** No eye stands beside "a cat with big eyes", and no dress beside "a fox in a dress". */
export function resolveOwnParts(mentions: IdeaMention[], language: Language): IdeaMention[] {
  if (!mentions.some(canBePart)) return mentions;
  const groups = splitNounGroups(mentions, language);
  // The hand in "a hand holding a rose" is no part of the rose.
  const hasWhole = mentions.some(
    mention => isFigure(mention) && !canBePart(mention) && !isObject(mention, groups),
  );
  const isPlainList = mentions.some(is('and')) && !mentions.some(isLink);
  if (!hasWhole || isPlainList) return mentions;

  return mentions.map(mention => {
    const subject = getSubjectId(mention);
    if (!subject || !canBePart(mention)) return mention;
    // A leaf that is eaten or sat on is a thing of its own.
    const link = findGroup(mention, groups)?.links.find(is('relation', 'use', 'beside'));
    const isOwn = isWorn(mention)
      ? getId(link, 'relation') === 'in'
      : is('its')(mentions[mentions.indexOf(mention) - 1]);
    if (link && isObject(mention, groups) && !isOwn) return mention;
    const { meanings } = dropMeanings(mention, 'subject', 'near');
    return markAs(mention, ...meanings, { kind: 'omitted', id: subject });
  });
}

/** The lion is drawn in "biting a lion's tail", but not as the one that is eaten. */
export function resolveOthersParts(mentions: IdeaMention[], language: Language): IdeaMention[] {
  const owner = mentions.find(word => isCreature(getSubjectId(word)) && isOwner(word, mentions));
  const group = owner && findGroup(owner, splitNounGroups(mentions, language));
  const part = group?.nouns.find(noun => is('part')(noun) && !isSubject(noun));
  const verb = group && findObjectLink(group);
  if (!part || !verb || !is('use')(verb)) return mentions;
  // A verb that is also a relation shows it well enough: "licking my face" is a kiss.
  const shown = is('relation')(verb) ? verb : markAsUndrawnLink(verb);
  return mentions.filter(word => word !== part).map(word => (word === verb ? shown : word));
}

const isOwner = (noun: IdeaMention, mentions: IdeaMention[]) =>
  is('me')(noun) || isPossessive(mentions.at(mentions.indexOf(noun) + 1));

/** The carrot of "a snowman with a carrot nose" only says what the nose is like. */
export function resolveMaterials(mentions: IdeaMention[], language: Language): IdeaMention[] {
  if (!mentions.some(isOnlyPart)) return mentions;
  const groups = splitNounGroups(mentions, language);
  const whole = orderHeadFirst(mentions, language).find(isFigure);
  return mentions.map((mention, at) => {
    const subject = getSubjectId(mention);
    const group = findGroup(mention, groups);
    if (!subject || !whole || !group || !isFigure(mention) || mention === whole) return mention;
    // There is no cat in "a dog with a cat's tail".
    if (isOwner(mention, mentions) && !is('with')(group.links.at(0))) return mention;

    const headSide = getGrammar(language).compoundHeadComesLast
      ? mentions.slice(at)
      : mentions.slice(0, at);
    const describesPart = group.nouns.some(noun => isOnlyPart(noun) && headSide.includes(noun));
    if (!describesPart) return mention;
    const isDrawn = findSubjectEntry(KINDS.madeWith, whole)?.includes(subject);
    return isDrawn ? markAsFiller(mention) : markAs(mention, { kind: 'omitted', id: subject });
  });
}
