import { takeRightWhile, takeWhile } from 'es-toolkit';
import type { Language } from '../../../../common/languages';
import { MAX_FIGURES } from '../../sketchbook/scene/idea';
import { getGrammar } from '../words/grammar';
import { tokenise, type Word } from '../words/words';
import { getClause } from './clauses';
import { matchMentions } from './matchMentions';
import { getId, is, isLink, isNoun, isSubject, type IdeaMention } from './mentions';
import { nameSubject } from './names';
import { KINDS } from './tables';

/** "Lots" is more than a page holds. */
const MANY = MAX_FIGURES + 1;

/** How many are drawn for a plural that has no number. */
const SEVERAL = 2;

/** The number that a word or a run of digits gives. "Some" and "lots" give none. */
export function readExactNumber(mention: IdeaMention | undefined) {
  if (!mention) return undefined;
  const digits = getId(mention, 'number') ?? mention.words[0].plain;
  return /^\d+$/.test(digits) && !isNoun(mention) ? Number(digits) : undefined;
}

export const isCount = (mention: IdeaMention) =>
  is('two', 'three', 'many')(mention) || readExactNumber(mention) !== undefined;

/** How many of a noun are asked for. */
export function readCount(noun: IdeaMention, mentions: IdeaMention[], language: Language) {
  const word = findCountWord(noun, mentions, language);
  const exact = readExactNumber(word);
  if (exact) return exact;
  if (is('many')(word)) return MANY;
  if (is('three')(word)) return 3;
  return is('dual')(noun) || is('two')(word) ? 2 : 1;
}

/** How many of a figure are drawn. "Ducks" are several, although they have no number. */
export function readSceneCount(noun: IdeaMention, mentions: IdeaMention[], language: Language) {
  return isBarePlural(noun, mentions, language) ? SEVERAL : readCount(noun, mentions, language);
}

export const isBarePlural = (noun: IdeaMention, mentions: IdeaMention[], language: Language) =>
  !findCountWord(noun, mentions, language) && isPlural(noun, language);

/** How many of a thing a figure has. "Some apples" are three, but "some cheese" is one piece. */
export function readItemCount(noun: IdeaMention, mentions: IdeaMention[], language: Language) {
  const exact = readExactNumber(findCountWord(noun, mentions, language));
  if (exact) return exact;
  const isSeveral = is('dual')(noun) || isPlural(noun, language);
  return isSeveral ? Math.min(readSceneCount(noun, mentions, language), MAX_FIGURES) : 1;
}

/** Only plurals in "s" are known. Other endings mark a case as often as a number. */
function isPlural(noun: IdeaMention, language: Language) {
  const subject = getId(noun, 'subject');
  const said = joinWords(noun.words);
  if (!subject || !said.endsWith('s') || KINDS.drawnAsSeveral.includes(subject)) return false;
  // The name for just one may end in "s", as "octopus" does.
  if (joinWords(tokenise(nameSubject(subject, language), language)).includes(said)) return false;
  const singulars = [
    said.replace(/s$/, ''),
    said.replace(/e?s$/, ''),
    said.replace(/(ie)?s$/, 'y'),
  ];
  return singulars.some(singular => matchMentions(singular, language).every(is('subject', 'size')));
}

const joinWords = (words: Word[]) => words.map(word => word.exact).join(' ');

export function findCountWord(noun: IdeaMention, mentions: IdeaMention[], language: Language) {
  const clause = getClause(noun, mentions);
  return clause.find(word => isCount(word) && findCountedNoun(word, clause, language) === noun);
}

function findCountedNoun(count: IdeaMention, clause: IdeaMention[], language: Language) {
  const at = clause.indexOf(count);
  const later = takeWhile(clause.slice(at + 1), isWithinReach);
  const next = later.find(isCountable) ?? later.find(is('accessory'));
  if (!getGrammar(language).countMayFollow) return next;

  const previous = takeRightWhile(clause.slice(0, at), isWithinReach).findLast(isCountable);
  if (!previous || !next) return previous ?? next;
  // Japanese says "eyes five monster". An affix on a subject may be the "and" that ends it,
  // and a prefix on the count the Arabic "with" that starts what follows.
  const hasPrefix = count.hasAffix && getGrammar(language).prefixes !== '';
  const followsPart = !isSubject(previous);
  const followsBareSubject = previous === clause[at - 1] && !previous.hasAffix && !hasPrefix;
  return followsPart || followsBareSubject ? previous : next;
}

const isWithinReach = (mention: IdeaMention) =>
  isNoun(mention) ||
  !(isCount(mention) || isLink(mention) || is('and', 'correction', 'wants')(mention));

/** The count passes over "snowy", "winged" and "spotty" on its way to the noun. */
const isCountable = (mention: IdeaMention) =>
  isSubject(mention) || (isNoun(mention) && !is('setting', 'accessory', 'pattern')(mention));
