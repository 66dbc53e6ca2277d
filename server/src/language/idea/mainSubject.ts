import type { Language } from '../../../../common/languages';
import { getGrammar, orderHeadFirst } from '../words/grammar';
import { getClause } from './clauses';
import { isRelative } from './relatives';
import { is, isDrawable, isFigure, isSubject, isUnknown, type IdeaMention } from './vocabulary';

/** The horse in "a cat on a horse". */
export function findCarrier(mentions: IdeaMention[], language: Language) {
  const ordered = orderHeadFirst(mentions, language);
  return ordered
    .flatMap((mention, at) =>
      is('on')(mention)
        ? (ordered.slice(at + 1).find(next => isDrawable(next) || is('and', 'with')(next)) ?? [])
        : [],
    )
    .find(isSubject);
}

export function findMainSubject(
  mentions: IdeaMention[],
  carrier: IdeaMention | undefined,
  language: Language,
) {
  const subjects = mentions.filter(
    mention => is('subject')(mention) || (isSubject(mention) && !is('setting')(mention)),
  );
  // A lake, or a hat that does not lead, is the main subject only when nothing else is.
  const figures = subjects.filter(
    mention => mention !== carrier && (isFigure(mention) || leads(mention, mentions, language)),
  );
  if (figures.length < 2)
    return (
      figures[0] ??
      subjects.find(mention => mention !== carrier) ??
      carrier ??
      mentions.find(isSubject)
    );

  const [first, last] = [figures[0], figures[figures.length - 1]];
  if (followsChatter(last, mentions)) return last;
  const isLinked = mentions.slice(mentions.indexOf(first), mentions.indexOf(last)).some(is('with'));
  return getGrammar(language).mainSubjectComesLast && isLinked ? last : first;
}

/** The crown in "a crown with jewels". */
function leads(subject: IdeaMention, mentions: IdeaMention[], language: Language) {
  const [first, second] = orderHeadFirst(mentions, language).filter(
    mention => isSubject(mention) || is('with')(mention),
  );
  return first === subject && is('accessory')(subject) && is('with')(second);
}

/** "Ten minutes until the bus, so quick, a fish" chatters first, then names its subject alone. */
function followsChatter(figure: IdeaMention, mentions: IdeaMention[]) {
  const clause = getClause(figure, mentions);
  // With no "a" or "the" before it, it may be a name: "my dog, Biscuit".
  const standsAlone =
    clause[0] !== figure && clause.every(each => each === figure || isSmallWord(each));
  const earlier = mentions.slice(0, mentions.indexOf(clause[0]));
  const isList = earlier.slice(earlier.findIndex(isFigure)).some(is('on', 'with'));
  return standsAlone && !isRelative(figure) && !isList && earlier.some(isUnknown);
}

const isSmallWord = (mention: IdeaMention) =>
  !isDrawable(mention) && !isUnknown(mention) && !is('and', 'on', 'with')(mention);

/** "A wombat on a skateboard" is about the wombat, so a lone skateboard would be a wrong picture. */
export function belongsToUnknown(main: IdeaMention, mentions: IdeaMention[], language: Language) {
  const ordered = orderHeadFirst(mentions, language);
  const before = ordered.slice(0, ordered.indexOf(main));
  const link = before.findLastIndex(is('on', 'with'));
  if (link < 1 || !getClause(main, mentions).includes(before[link])) return false;
  // The asking starts afresh in "stuck in traffic so give me a frog".
  if (before.slice(link + 1).some(is('wants'))) return false;
  const leadingClause = getClause(before[link - 1], mentions);
  return before
    .slice(0, link)
    .some(mention => isUnknown(mention) && leadingClause.includes(mention));
}
