import type { Language } from '../../../../common/languages';
import { orderHeadFirst } from '../words/grammar';
import { isUnknownWord } from '../words/phraseMatcher';
import { listIntroduced } from './clauses';
import { resolveCompounds, dropOwners } from './compounds';
import { isOneOf } from './kinds';
import { groupFamily, dropOnlookers } from './relatives';
import { applyCorrections, dropRestated, dropNegated } from './corrections';
import { findMisspeltSubject } from './typos';
import {
  markAsFiller,
  getIdeaMatcher,
  is,
  isFigure,
  isThing,
  markAs,
  type IdeaMention,
} from './vocabulary';

/** What a speaker meant to mention, with the slips and second thoughts of real speech taken out. */
export function readMentions(text: string, language: Language): IdeaMention[] {
  const heard = getIdeaMatcher(language)(text);
  const tidyings = [
    correctTwoWordTypos,
    correctTypos,
    resolveCompounds,
    dropOwners,
    applyCorrections,
    dropNegated,
    dropRestated,
    dropOnlookers,
    dropWhereabouts,
    dropOwnParts,
    groupFamily,
  ];
  return tidyings.reduce((mentions, tidy) => tidy(mentions, language), heard);
}

/** A "guinnea pig" is no pig. */
function correctTwoWordTypos(mentions: IdeaMention[], language: Language): IdeaMention[] {
  for (let at = 0; at < mentions.length - 1; at++) {
    const pair = mentions.slice(at, at + 2);
    if (!pair.some(isUnknownWord) || !pair.some(isThing)) continue;
    const words = pair.flatMap(mention => mention.words);
    const id = findMisspeltSubject(words.map(word => word.plain).join(''), language);
    if (id) return mentions.toSpliced(at, 2, markAs('subject', id, { ...pair[0], words }));
  }
  return mentions;
}

function correctTypos(mentions: IdeaMention[], language: Language): IdeaMention[] {
  // After a clear subject, an unknown word is more likely a word we lack than a slip.
  return mentions.map((mention, at) => {
    const id =
      isUnknownWord(mention) &&
      !mentions.slice(0, at).some(isFigure) &&
      findMisspeltSubject(mention.words[0].plain, language);
    return id ? markAs('subject', id, mention) : mention;
  });
}

const isWhereabouts = isOneOf(['school', 'house', 'book', 'car']);

/** "At school we learnt about penguins" only says where the idea came from. */
function dropWhereabouts(mentions: IdeaMention[], language: Language): IdeaMention[] {
  const first = mentions.find(isFigure);
  if (!first || !isWhereabouts(first)) return mentions;
  const isPlace = mentions.slice(0, mentions.indexOf(first)).some(is('with'));
  return isPlace && listIntroduced(first, mentions, language).some(isFigure)
    ? mentions.filter(mention => mention !== first)
    : mentions;
}

/** These subjects are also parts of others: "a cat with big eyes" has no eye standing beside it. */
const ALSO_PARTS = ['eye', 'hand', 'portrait', 'feather', 'leaf', 'dress', 'shoe'];

const isPart = isOneOf(ALSO_PARTS);

function dropOwnParts(mentions: IdeaMention[], language: Language): IdeaMention[] {
  const ordered = orderHeadFirst(mentions, language);
  const whole = ordered.findIndex(mention => isFigure(mention) && !isPart(mention));
  if (whole < 0) return mentions;
  // The hand in "a hand holding a rose" is no part of the rose.
  const link = ordered.slice(0, whole).findLastIndex(is('on', 'with'));
  return mentions.map(mention =>
    isPart(mention) && ordered.indexOf(mention) > link ? markAsFiller(mention) : mention,
  );
}
