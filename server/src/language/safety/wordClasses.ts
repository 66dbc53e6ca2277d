import { memoize, sumBy, uniqBy } from 'es-toolkit';
import type { Language } from '../../../../common/languages';
import type { TextFiles } from '../text/TextKey';
import { loadTexts, lookUp } from '../text/texts';
import { splitList } from '../words/words';
import { buildListPattern, hasAccents, normaliseText, type Spelling } from './listPattern';

/** A list of safety.json, or `subject` for anything that the sketchbook draws. */
export type WordClass = keyof TextFiles['safety']['words'] | 'subject';

type Match = { wordClass: string; words: string; start: number; end: number };

/** The sketchbook's words for these subjects add to the `person` list. */
const PEOPLE = ['baby', 'boy', 'girl', 'man', 'woman', 'grandma', 'grandpa', 'policeOfficer'];
/** A phrase of these classes hides the listed words inside it, so "water gun" holds no gun. */
const HIDING_CLASSES = ['harmless', 'play', 'subject', 'my', 'wish'];
/** Names as short as き or くも turn up by chance inside other Japanese words. */
const SHORT_HIRAGANA = /^\p{sc=Hiragana}{1,2}$/u;
/** With this many words that only the English lists know, a sentence is taken to be English. */
const FEWEST_WORDS_OF_ENGLISH = 2;

function listEntriesByClass(language: Language): Record<string, string[]> {
  const { words } = loadTexts(language, 'safety');
  const subjects = loadTexts(language, 'subjects');
  const listNames = (ids: string[]) =>
    ids
      .flatMap(id => splitList(lookUp(subjects, id).words))
      .filter(name => !SHORT_HIRAGANA.test(name));
  return {
    ...Object.fromEntries(Object.entries(words).map(([name, list]) => [name, splitList(list)])),
    person: [...splitList(words.person), ...listNames(PEOPLE)],
    subject: listNames(Object.keys(subjects)),
  };
}

const getPatterns = memoize(
  (spelling: Spelling) =>
    Object.entries(listEntriesByClass(spelling.language)).map(([wordClass, entries]) => ({
      wordClass,
      pattern: buildListPattern(entries, spelling),
    })),
  { getCacheKey: ({ language, keepsAccents }) => `${language} ${keepsAccents}` },
);

const hides = (outer: Match, inner: Match) =>
  HIDING_CLASSES.includes(outer.wordClass) &&
  outer.words.length > inner.words.length &&
  outer.start <= inner.start &&
  inner.end <= outer.end;

function findMatches(sentence: string, language: Language): Match[] {
  const spelling = { language, keepsAccents: hasAccents(sentence) };
  const text = normaliseText(sentence, spelling);
  const matches = getPatterns(spelling).flatMap(({ wordClass, pattern }) =>
    [...text.matchAll(pattern)].map(({ 0: words, index }) => ({
      wordClass,
      words,
      start: index,
      end: index + words.length,
    })),
  );
  return matches.filter(match => !matches.some(other => hides(other, match)));
}

/** A word that the user's own lists know, such as German "die", is English only among English words. */
function findEnglishMatches(sentence: string, ownMatches: Match[]) {
  const ownWords = new Set(ownMatches.flatMap(match => match.words.split(' ')));
  const countForeignWords = (match: Match) =>
    match.words.split(' ').filter(word => !ownWords.has(word)).length;

  const matches = findMatches(sentence, 'en');
  const phrases = uniqBy(matches, match => match.words);
  const isEnglish = sumBy(phrases, countForeignWords) >= FEWEST_WORDS_OF_ENGLISH;
  return isEnglish ? matches : matches.filter(match => countForeignWords(match) > 0);
}

/** The listed words of one sentence with their classes, in its own language and in English. */
export function classifyWords(sentence: string, language: Language): Match[] {
  const matches = findMatches(sentence, language);
  return language === 'en' ? matches : [...matches, ...findEnglishMatches(sentence, matches)];
}
