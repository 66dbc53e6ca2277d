import { memoize, sumBy, uniqBy } from 'es-toolkit';
import type { Language } from '../../../../common/languages';
import type { TextFiles } from '../text/TextKey';
import { loadTexts, lookUp } from '../text/texts';
import { splitList } from '../words/words';
import { buildListPattern, normaliseText } from './listPattern';
import { restoreSpelling } from './restoreSpelling';

/** A list of safety.json, or `subject` for anything that the sketchbook draws. */
export type WordClass = keyof TextFiles['safety']['words'] | 'subject';

type Match = { wordClass: string; words: string; start: number; end: number };

/** The sketchbook's words for these subjects add to the `person` list. */
const PEOPLE = ['baby', 'boy', 'girl', 'man', 'woman', 'grandma', 'grandpa', 'policeOfficer'];
/** Like a `harmless` one, a phrase of these classes hides the words inside it: "water gun" has no gun. */
const HIDING_CLASSES = ['play', 'my', 'wish'];
/** A stray English word of these classes must not excuse another language: "ich bin" has no bin in it. */
const EXCUSING_CLASSES = ['subject', 'thing', 'play', 'drawing', 'treat', 'kindness'];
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

const getPatterns = memoize((language: Language) =>
  Object.entries(listEntriesByClass(language)).map(([wordClass, entries]) => ({
    wordClass,
    pattern: buildListPattern(entries, language),
  })),
);

function hides(outer: Match, inner: Match) {
  if (outer === inner || outer.start > inner.start || outer.end < inner.end) return false;
  if (outer.wordClass === 'harmless') return true;
  return HIDING_CLASSES.includes(outer.wordClass) && outer.words !== inner.words;
}

function findMatches(sentence: string, language: Language): Match[] {
  const text = normaliseText(restoreSpelling(sentence), language);
  const matches: Match[] = [];
  for (const { wordClass, pattern } of getPatterns(language)) {
    // `matchAll` would copy the whole pattern for every sentence.
    for (let found = pattern.exec(text); found?.[0]; found = pattern.exec(text)) {
      matches.push({ wordClass, words: found[0], start: found.index, end: pattern.lastIndex });
    }
    pattern.lastIndex = 0;
  }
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
  if (isEnglish) return matches;
  return matches.filter(
    match => countForeignWords(match) > 0 && !EXCUSING_CLASSES.includes(match.wordClass),
  );
}

/** The listed words of one sentence with their classes, in its own language and in English. */
export function classifyWords(sentence: string, language: Language): Match[] {
  const matches = findMatches(sentence, language);
  return language === 'en' ? matches : [...matches, ...findEnglishMatches(sentence, matches)];
}
