import type { Language } from '../../../../common/languages';
import { orderHeadFirst } from '../words/grammar';
import { getClause } from './clauses';
import { isRelative } from './kinds';
import {
  is,
  isDrawable,
  isFigure,
  isLink,
  isSubject,
  isUnknown,
  type IdeaMention,
} from './mentions';
import { isObject, type NounGroup } from './nounGroups';

/** The subject that the idea is about: the cat, in "a cat on a horse" and in "on a horse, a cat". */
export function findMainSubject(mentions: IdeaMention[], groups: NounGroup[]) {
  const subjects = mentions.filter(
    mention => is('subject')(mention) || (isSubject(mention) && !is('setting')(mention)),
  );
  const unlinked = subjects.filter(subject => !isObject(subject, groups) && !is('gift')(subject));
  const last = unlinked.findLast(isFigure);
  if (last && followsChatter(last, mentions)) return last;
  // A lake is the main subject only when nothing else is.
  return (
    unlinked.find(isFigure) ??
    unlinked.find(subject => !is('setting')(subject)) ??
    subjects.find(isFigure) ??
    subjects.at(0) ??
    mentions.find(isSubject)
  );
}

/** "Ten minutes until the bus, so quick, a fish" chatters first, then names its subject alone. */
function followsChatter(figure: IdeaMention, mentions: IdeaMention[]) {
  const clause = getClause(figure, mentions);
  // With no "a" or "the" before it, it may be a name: "my dog, Biscuit".
  const standsAlone =
    clause[0] !== figure && clause.every(each => each === figure || isSmallWord(each));
  const earlier = mentions.slice(0, mentions.indexOf(clause[0]));
  const isList = earlier.slice(earlier.findIndex(isFigure)).some(isLink);
  const isChatter = earlier.some(word => isUnknown(word) || is('undrawnDetail')(word));
  return standsAlone && !isRelative(figure) && !isList && isChatter;
}

const isSmallWord = (mention: IdeaMention) =>
  !isDrawable(mention) && !isUnknown(mention) && !isLink(mention) && !is('and')(mention);

/**
 * "A zorblat on a skateboard" is about the zorblat, so a lone skateboard would be a wrong picture.
 * It serves for "a stapler on a skateboard", where the note can ask the learner to add the stapler.
 */
export function belongsToUnknown(main: IdeaMention, mentions: IdeaMention[], language: Language) {
  const ordered = orderHeadFirst(mentions, language);
  const before = ordered.slice(0, ordered.indexOf(main));
  const link = before.findLastIndex(isLink);
  if (link < 1 || !getClause(main, mentions).includes(before[link])) return false;
  // The asking starts afresh in "stuck in traffic so give me a frog".
  if (before.slice(link + 1).some(is('wants'))) return false;
  const leadingClause = getClause(before[link - 1], mentions);
  const lacking = before
    .slice(0, link)
    .filter(mention => isUnknown(mention) && leadingClause.includes(mention));
  // With a stand-in for the skateboard as well, nothing that was asked for would be left.
  const canDrawTheRest = lacking.every(is('undrawable')) && is('subject')(main);
  return lacking.length > 0 && !canDrawTheRest;
}
