import { partition } from 'es-toolkit';
import type { Language } from '../../../../common/languages';
import { getGrammar } from '../words/grammar';
import { splitList, tokenise, type Word } from '../words/words';

/** In words up to this many letters an accent tells words apart: Vietnamese "mau" is not "máu". */
const LONGEST_WITH_STRICT_ACCENTS = 4;
/** A shorter entry takes no prefix or suffix, or "is" would be the plural of "I". */
const FEWEST_LETTERS_FOR_AFFIXES = 3;
const ANY_LETTERS = '[^ ]*';

/** Accents are kept only for a text that has some, since many people type none. */
export type Spelling = { language: Language; keepsAccents: boolean };

export const hasAccents = (text: string) => /[a-z]\p{M}/iu.test(text.normalize('NFD'));

function spellWord({ exact, plain }: Word, { language, keepsAccents }: Spelling) {
  // Katakana is kept, because short loanwords turn up by chance inside words in hiragana.
  if (language === 'ja') return exact;
  const isStrict = keepsAccents && exact.length <= LONGEST_WITH_STRICT_ACCENTS;
  return isStrict && /\p{sc=Latin}/u.test(exact) ? exact : plain;
}

/** The words of a text in lower case, with one space between them. Patterns are run on this. */
export const normaliseText = (text: string, spelling: Spelling) =>
  tokenise(text, spelling.language)
    .map(word => spellWord(word, spelling))
    .join(' ');

function buildEntryPattern(entry: string, spelling: Spelling) {
  const buildWordPattern = (word: string) =>
    word
      .split('*')
      .map(letters => normaliseText(letters, spelling))
      .join(ANY_LETTERS);
  return entry.split(' ').map(buildWordPattern).join(' ');
}

/** A regular expression takes the first alternative that fits, so the most words come first. */
function buildAlternatives(entries: string[], spelling: Spelling) {
  if (entries.length === 0) return '(?:(?!))';
  const patterns = entries
    .map(entry => buildEntryPattern(entry, spelling))
    .sort((a, b) => b.split(' ').length - a.split(' ').length);
  return `(?:${patterns.join('|')})`;
}

/**
 * Finds a list's entries as whole words of a normalised text. A `*` stands for any letters, so it
 * marks a stem (`punch*`), the end of a compound (`*gun`) or, by itself, any one word.
 */
export function buildListPattern(entries: string[], spelling: Spelling) {
  const { prefixes, suffixes } = getGrammar(spelling.language);
  const [long, short] = partition(
    entries,
    // Decomposed, a Korean syllable counts as its two or three letters.
    entry => entry.normalize('NFD').length >= FEWEST_LETTERS_FOR_AFFIXES,
  );
  const [prefix, longEntry, suffix, shortEntry] = [
    splitList(prefixes),
    long,
    splitList(suffixes),
    short,
  ].map(list => buildAlternatives(list, spelling));
  return new RegExp(`(?<![^ ])(?:${prefix}?${longEntry}${suffix}?|${shortEntry})(?![^ ])`, 'g');
}
