import { memoize } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import { type Language } from '../../../../common/languages';
import { splitList, tokenise } from '../words/words';
import { getSubjectTexts } from './vocabulary';

/** In letters. One changed letter makes a short word another word (sheep, sheet). */
const SHORTEST_WITH_A_SWAP = 4;
const SHORTEST_WITH_ONE_EDIT = 6;
const SHORTEST_WITH_WRONG_VOWELS = 7;
const MOST_WRONG_VOWELS = 2;

/** In letters. Shorter names turn up by chance inside other words. */
const SHORTEST_INSIDE_A_WORD = 4;
/** The share of its letters in which a word may differ from one that it resembles. */
const MOST_DIFFERENT_SHARE = 0.25;

const listSpellings = memoize((language: Language) =>
  Object.entries(getSubjectTexts(language)).flatMap(([id, { words, titles }]) => {
    // Stems are no spellings, but in languages that list stems the title is the plain noun.
    const entries = splitList(words).map(entry => (entry.includes('*') ? titles[0] : entry));
    return [...new Set(entries)].map(entry => ({
      id,
      spelling: tokenise(entry, language)
        .map(word => word.plain)
        .join(''),
    }));
  }),
);

/** The subject that a misspelt word means, when only one comes close. */
export function findMisspeltSubject(typed: string, language: Language): string | undefined {
  // In Vietnamese, nearly any slip makes another word.
  if (language === 'vi') return undefined;
  const close = listSpellings(language).filter(({ spelling }) => isSlipOf(spelling, typed));
  const [id, ...others] = new Set(close.map(subject => subject.id));
  return others.length === 0 ? id : undefined;
}

/** Subjects whose name begins or ends a word, as in "sawfish" and "moonbeam", or looks like it. */
export function listSimilarlySpelt(typed: string, language: Language) {
  const isSimilar = (spelling: string) =>
    typed.startsWith(spelling) ||
    typed.endsWith(spelling) ||
    distance(spelling, typed) <= typed.length * MOST_DIFFERENT_SHARE;
  return listSpellings(language)
    .filter(({ spelling }) => spelling.length >= SHORTEST_INSIDE_A_WORD && isSimilar(spelling))
    .map(({ id }) => id);
}

function isSlipOf(spelling: string, typed: string) {
  if (spelling[0] !== typed[0] || typed.length < SHORTEST_WITH_A_SWAP) return spelling === typed;
  const edits = distance(spelling, typed);
  if (
    spelling.length >= SHORTEST_WITH_WRONG_VOWELS &&
    edits <= MOST_WRONG_VOWELS &&
    keepConsonants(spelling) === keepConsonants(typed)
  )
    return true;
  if (Math.min(spelling.length, typed.length) >= SHORTEST_WITH_ONE_EDIT && edits === 1) return true;
  return dropDoubledLetters(spelling) === dropDoubledLetters(typed) || isSwapOf(spelling, typed);
}

const dropDoubledLetters = (word: string) => word.replace(/([^aeiou])\1+|(.)\2{2,}/g, '$1$2');

const keepConsonants = (word: string) =>
  dropDoubledLetters(word.replaceAll('ph', 'f').replaceAll('k', 'c')).replace(
    /[aeiouyаеиоуыэюяі]/g,
    '',
  );

const isSwapOf = (spelling: string, typed: string) =>
  [...typed].some(
    (letter, i) =>
      i > 0 && typed.slice(0, i - 1) + letter + typed[i - 1] + typed.slice(i + 1) === spelling,
  );
