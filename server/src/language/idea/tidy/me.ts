import type { Language } from '../../../../../common/languages';
import { ME } from '../../../sketchbook/scene/idea';
import { getGrammar, listWordForms, orderHeadFirst } from '../../words/grammar';
import { getClause } from '../clauses';
import { isPartOfAnyCreature, isRelative } from '../kinds';
import {
  is,
  isLink,
  isNoun,
  isSubject,
  isTwist,
  isUnknown,
  keepMeanings,
  markAs,
  type IdeaMention,
  type Meaning,
} from '../mentions';
import { findGroup, isObject, splitNounGroups, type NounGroup } from '../nounGroups';

/** "Me, please" asks for a picture. "Can I please draw now" does not. */
const MOST_WORDS_AFTER_LONE_ME = 1;

const CHILD: Meaning = { kind: 'subject', id: ME.subject };

/** "Me" is drawn in "me and my dog", and only asks in "draw me a dog". */
export function resolveMe(mentions: IdeaMention[], language: Language): IdeaMention[] {
  if (!mentions.some(is('me'))) return mentions;
  const groups = splitNounGroups(mentions, language);
  const me = mentions
    .filter(is('me'))
    .findLast(word =>
      isSpeaker(word)
        ? tellsOwnDoing(word, mentions)
        : isAlone(word, mentions) ||
          isDoingSomething(word, mentions) ||
          opensFamilyList(word, mentions) ||
          isJoined(word, groups) ||
          isJoinedByAffix(word, mentions, language),
    );
  if (!me) return mentions;
  return mentions.with(mentions.indexOf(me), markAs(me, CHILD, ...me.meanings));
}

/** "A bee on my nose" and "Dad holding my hand" need me in the picture. */
export function resolveMyParts(mentions: IdeaMention[], language: Language): IdeaMention[] {
  const at = mentions.findIndex(
    (word, index) => is('my')(word) && isPartOfAnyCreature(mentions.at(index + 1)),
  );
  const figures = mentions.slice(0, at).filter(isSubject);
  if (at < 0 || figures.length === 0 || figures.some(is('me'))) return mentions;
  if (!isObject(mentions[at + 1], splitNounGroups(mentions, language))) return mentions;

  const me = markAs(mentions[at], CHILD, { kind: 'me', id: 'me' });
  return mentions.toSpliced(at, 2, me, keepMeanings(mentions[at + 1], 'part'));
}

const asksForSomething = (mention: IdeaMention) =>
  isNoun(mention) || isUnknown(mention) || is('surprise')(mention);

function isAlone(me: IdeaMention, mentions: IdeaMention[]) {
  if (mentions.some(asksForSomething)) return false;
  const later = mentions.slice(mentions.indexOf(me) + 1);
  if (later.some(word => isTwist(word) || is('undrawnDetail')(word))) return true;
  return later.length <= MOST_WORDS_AFTER_LONE_ME && later.every(is('fillers'));
}

/** "Me polishing a car". */
function isDoingSomething(me: IdeaMention, mentions: IdeaMention[]) {
  const next = mentions.at(mentions.indexOf(me) + 1);
  return is('action', 'undrawnDetail')(next) && !is('wants', 'fillers')(next);
}

/** "I am" is mostly chatter, so it is listed as an aside too. */
const isSpeaker = is('asides');

/** "I am riding a horse", but not "I am riding home, so draw a horse". */
function tellsOwnDoing(me: IdeaMention, mentions: IdeaMention[]) {
  const others = mentions.filter(word => word !== me);
  const next = mentions.at(mentions.indexOf(me) + 1);
  const isOneClause = getClause(me, mentions).length === mentions.length;
  return (
    isOneClause && is('action', 'relation', 'use')(next) && !others.some(is('wants', 'correction'))
  );
}

/** "Me, Mummy and Grandma". */
function opensFamilyList(me: IdeaMention, mentions: IdeaMention[]) {
  const next = mentions.slice(1).find(word => !is('my')(word));
  return me === mentions[0] && next !== undefined && isRelative(next) && mentions.some(is('and'));
}

/** Arabic and Turkish glue their "and" or "with" onto whoever is beside me. */
function isJoinedByAffix(me: IdeaMention, mentions: IdeaMention[], language: Language) {
  const { prefixes, mainSubjectComesLast } = getGrammar(language);
  const ordered = orderHeadFirst(mentions, language);
  const companion = ordered.at(ordered.indexOf(me) + 1);
  const gluesLinks = prefixes !== '' || mainSubjectComesLast;
  if (!gluesLinks || !companion || !isSubject(companion)) return false;
  // A listed stem matches its word whole, and so hides the affix.
  const hidesAffix = companion.words.some(word => listWordForms(word, language).length > 1);
  return companion.hasAffix || (isRelative(companion) && hidesAffix);
}

/** It has a noun group to itself, which an "and", a link or a place ties to the rest. */
function isJoined(me: IdeaMention, groups: NounGroup[]) {
  const group = findGroup(me, groups);
  if (!group || group.mentions.some(word => asksForSomething(word) && !is('setting')(word)))
    return false;
  // "I would like" is no picture of me.
  if (group.mentions.slice(group.mentions.indexOf(me)).some(is('wants'))) return false;

  const nextOpening = groups.at(groups.indexOf(group) + 1)?.mentions.slice(0, 1) ?? [];
  return [...group.mentions, ...nextOpening].some(
    word => isLink(word) || is('and', 'setting')(word),
  );
}
