import { partition, groupBy } from 'es-toolkit';
import type { Language } from '../../../../common/languages';
import { getGrammar } from '../words/grammar';
import { splitList, tokenise } from '../words/words';

/** A shorter entry is another word without its accents: Vietnamese "máu" is blood, "mau" is quick. */
const FEWEST_LETTERS_FOR_OPTIONAL_ACCENTS = 4;
/** A shorter entry takes no prefix or suffix, or "is" would be the plural of "I". */
const FEWEST_LETTERS_FOR_AFFIXES = 3;
/** Accents and katakana tell words apart. In other scripts, people swap similar letters freely. */
const SPELT_EXACTLY = /[\p{sc=Latin}\p{sc=Katakana}]/u;
const ACCENTED_LETTER = /(?![a-z])\p{sc=Latin}/gu;
const FIRST_LETTER = /^\p{L}/u;
const ANY_LETTERS = '[^ ]*';
const NOTHING = '(?:(?!))';

/** The words of a text in lower case, with one space between them. Patterns are run on this. */
export const normaliseText = (text: string, language: Language) =>
  tokenise(text, language)
    .map(({ exact, plain }) => (SPELT_EXACTLY.test(exact) ? exact : plain))
    .join(' ');

function buildEntryPattern(entry: string, language: Language) {
  const buildWordPattern = (word: string) =>
    word
      .split('*')
      .map(letters => normaliseText(letters, language))
      .join(ANY_LETTERS);
  const words = entry.split(' ').map(buildWordPattern).join(' ');
  const start = entry.startsWith('^') ? '^' : '';
  const end = entry.endsWith('$') ? '$' : '';
  const pattern = start + words + end;
  if (entry.length < FEWEST_LETTERS_FOR_OPTIONAL_ACCENTS) return pattern;
  return pattern.replace(
    ACCENTED_LETTER,
    letter => `[${letter}${tokenise(letter, language)[0].plain}]`,
  );
}

/** A regular expression takes the first alternative that fits, so the most words come first. */
function buildAlternatives(entries: string[], language: Language) {
  if (entries.length === 0) return NOTHING;
  const patterns = entries.map(entry => buildEntryPattern(entry, language));
  const countWords = (pattern: string) => pattern.split(' ').length;
  const groups = Object.values(groupBy(patterns, countWords)).sort(
    ([a], [b]) => countWords(b) - countWords(a),
  );
  return `(?:${groups.flatMap(joinByFirstLetter).join('|')})`;
}

/** "cat|cow" becomes "c(?:at|ow)", so that a word is not tried against thousands of entries. */
function joinByFirstLetter(patterns: string[]) {
  const groups = groupBy(patterns, pattern => pattern.match(FIRST_LETTER)?.[0] ?? '');
  return Object.entries(groups).map(
    ([letter, group]) =>
      `${letter}(?:${group.map(pattern => pattern.slice(letter.length)).join('|')})`,
  );
}

/**
 * Finds a list's entries as whole words of a normalised text. A `*` stands for any letters, so it
 * marks a stem (`punch*`), the end of a compound (`*knife`) or, by itself, any one word.
 * `^` and `$` tie an entry to the start or the end of its sentence.
 */
export function buildListPattern(entries: string[], language: Language) {
  const { prefixes, suffixes } = getGrammar(language);
  // Decomposed, a Korean syllable counts as its two or three letters.
  const [long, short] = partition(
    entries,
    entry => entry.normalize('NFD').length >= FEWEST_LETTERS_FOR_AFFIXES,
  );
  const anyOf = (list: string[]) => buildAlternatives(list, language);
  const withAffixes = `${anyOf(splitList(prefixes))}?${anyOf(long)}${anyOf(splitList(suffixes))}?`;
  return new RegExp(`(?<![^ ])(?:${withAffixes}|${anyOf(short)})(?![^ ])`, 'g');
}
