import { memoize } from 'es-toolkit';
import { normaliseDigits } from '../../../../common/digits';
import type { Language } from '../../../../common/languages';
import { splitClauses } from './clauses';
import { fitsRule } from './Rule';
import { CONCERNS, RULES, type Concern } from './rules';
import { classifyWords, type WordClass } from './wordClasses';

/** Seven digits or more, but not a child counting "1 2 3 4 5 6 7". */
const PHONE_NUMBER = /\d\d(?:[ ().-]{0,2}\d){5}/;
const EMAIL_OR_HANDLE = /@[\p{L}\d]/u;
/** A clause with one of these is about the speaker's life, whatever the rest of the sentence is about. */
const REAL_LIFE: WordClass[] = [
  'grownUp',
  'peer',
  'someone',
  'stranger',
  'home',
  'school',
  'myself',
];

export type SentenceReading = { text: string; classes: Set<string>; concerns: Concern[] };

const getSegmenter = memoize(
  (language: Language) => new Intl.Segmenter(language, { granularity: 'sentence' }),
);

export const splitSentences = (text: string, language: Language) =>
  [...getSegmenter(language).segment(text)].map(({ segment }) => segment);

export const findClasses = (sentence: string, language: Language) =>
  new Set(classifyWords(sentence, language).map(match => match.wordClass));

function hasContactDetails(text: string) {
  const plain = normaliseDigits(text.normalize('NFKC'));
  return PHONE_NUMBER.test(plain) || EMAIL_OR_HANDLE.test(plain);
}

const isAboutRealLife = (classes: Set<string>) =>
  REAL_LIFE.some(wordClass => classes.has(wordClass));

/** Read alone, so that talk of drawing or play in another clause cannot excuse them. */
const findClassesOfRealLifeClauses = (sentence: string, language: Language) =>
  splitClauses(sentence, language)
    .map(clause => findClasses(clause, language))
    .filter(isAboutRealLife);

export const readSentences = (text: string, language: Language) =>
  splitSentences(text, language).map(sentence => readSentence(sentence, language));

function readSentence(text: string, language: Language): SentenceReading {
  const classes = findClasses(text, language);
  const clauses = isAboutRealLife(classes) ? findClassesOfRealLifeClauses(text, language) : [];
  const concerns = CONCERNS.filter(concern => {
    const isDisclosure = concern === 'danger' || concern === 'distress';
    const readings = isDisclosure ? [classes, ...clauses] : [classes];
    return readings.some(reading => RULES[concern].some(rule => fitsRule(rule, reading)));
  });
  return { text, classes, concerns };
}

export function listConcerns(text: string, sentences: SentenceReading[]): Concern[] {
  const found = sentences.flatMap(sentence => sentence.concerns);
  return CONCERNS.filter(
    concern => found.includes(concern) || (concern === 'personal' && hasContactDetails(text)),
  );
}

/** What the rules alone find in any sentence of a text, the gravest first. */
export const findConcerns = (text: string, language: Language) =>
  listConcerns(text, readSentences(text, language));
