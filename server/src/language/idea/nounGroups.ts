import { partition } from 'es-toolkit';
import type { Language } from '../../../../common/languages';
import { getGrammar, orderHeadFirst } from '../words/grammar';
import { splitBefore, splitClauses } from './clauses';
import { is, isLink, isNoun, isSubject, isThing, isUnknown, type IdeaMention } from './mentions';

/** "A sad cat on a big bed and a dog" has three: "a sad cat", "on a big bed", "and a dog". */
export type NounGroup = {
  /** Links first, whatever the language's own order. */
  mentions: IdeaMention[];
  nouns: IdeaMention[];
  /** The one nearest to the noun comes first. */
  links: IdeaMention[];
  /** The noun that the links lead to. */
  object?: IdeaMention;
};

/** All that was said of an idea. `mentions` are in the order in which they were said. */
export type Sentence = { mentions: IdeaMention[]; groups: NounGroup[]; language: Language };

/** The noun groups of an idea, in the order in which English would say them. */
export function splitNounGroups(mentions: IdeaMention[], language: Language): NounGroup[] {
  return orderHeadFirst(splitClauses(mentions), language).flatMap(clause => {
    const ordered = orderHeadFirst(clause, language);
    const startsGroup = (mention: IdeaMention, group: IdeaMention[]) =>
      is('and')(mention) ||
      (isLink(mention) && group.some(isContent) && !isClosingVerb(mention, ordered, language));
    return splitBefore(ordered, startsGroup).map(group => describeGroup(group, language));
  });
}

export const findGroup = (mention: IdeaMention, groups: NounGroup[]) =>
  groups.find(group => group.mentions.includes(mention));

export const isObject = (mention: IdeaMention, groups: NounGroup[]) =>
  groups.some(group => group.object === mention);

/** The link that the object belongs to: nothing is eaten in "eating next to a tree". */
export const findObjectLink = ({ links, object }: NounGroup) =>
  object && links.find(is('relation', 'use', 'beside'));

/** Subjects come before their details, and an actor before what it rides or holds. */
export function orderForReading({ nouns }: NounGroup, language: Language) {
  const [subjects, details] = partition(nouns, noun => isSubject(noun));
  return [...orderHeadFirst(subjects, language), ...details];
}

const isContent = (mention: IdeaMention) =>
  isNoun(mention) || isUnknown(mention) || is('me', 'soundsLike')(mention);

/** German may end on its verb: "eine Katze, die einen Fisch frisst". */
function isClosingVerb(link: IdeaMention, clause: IdeaMention[], language: Language) {
  if (!getGrammar(language).verbMayComeLast) return false;
  const next = clause
    .slice(clause.indexOf(link) + 1)
    .find(mention => isContent(mention) || is('and')(mention));
  return !next || is('and')(next);
}

function describeGroup(mentions: IdeaMention[], language: Language): NounGroup {
  const nouns = mentions.filter(isNoun);
  const links = mentions.filter(mention => isLink(mention) && !isNoun(mention));
  if (links.length === 0 || nouns.length === 0) return { mentions, nouns, links };

  const linksFollow = mentions.indexOf(links[0]) > mentions.indexOf(nouns[0]);
  const candidates = nouns.filter(noun => !is('gift')(noun));
  const object = linksFollow ? candidates.at(-1) : findObject(candidates, mentions, language);
  return { mentions, nouns, links: links.toReversed(), object };
}

/** In English a detail may come before the object: "on a winged horse", "on a snowy fence". */
function findObject(nouns: IdeaMention[], mentions: IdeaMention[], language: Language) {
  // Such a language's mentions have been reversed, so its last noun is now the first.
  if (getGrammar(language).mainSubjectComesLast) return nouns[0];
  const describesNext = (noun: IdeaMention) => isThing(mentions[mentions.indexOf(noun) + 1]);
  const canBeObject = (noun: IdeaMention) =>
    isSubject(noun) || ((isThing(noun) || is('setting')(noun)) && !describesNext(noun));
  return nouns.find(canBeObject) ?? nouns[0];
}
