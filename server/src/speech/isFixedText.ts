import { memoize } from 'es-toolkit';
import type { Language } from '../../../common/languages';
import type { TextFiles } from '../language/text/TextKey';
import { loadTexts } from '../language/text/texts';

const SPOKEN_FILES: (keyof TextFiles)[] = [
  'coach',
  'cues',
  'errors',
  'guide',
  'lessons',
  'parts',
  'photo',
  'remarks',
  'review',
  'safety',
  'scenes',
  'steps',
  'subjects',
];
/** Under this key, a table lists what users say and not what the coach does. */
const WORD_LIST_KEY = 'words';
const SLOT_OR_SENTENCE_END = /\{\{\w+\}\}|\p{Sentence_Terminal}/u;

/**
 * Whether a text is nothing but phrases of our own tables, one after another. A phrase is a
 * sentence, a name, or the piece of a sentence between its slots. That covers cues and answers,
 * however they were put together, and leaves out what a user or a language model has worded.
 */
export function isFixedText(text: string, language: Language): boolean {
  const phrases = loadPhrases(language);
  const letters = keepLetters(text, language);

  const phraseStarts = [0];
  for (let end = 1; end <= letters.length; end++) {
    const endsPhrase = phraseStarts.some(start => phrases.has(letters.slice(start, end)));
    if (endsPhrase) phraseStarts.push(end);
  }
  return phraseStarts.includes(letters.length);
}

const loadPhrases = memoize((language: Language) => {
  const texts = SPOKEN_FILES.flatMap(file => listSpokenTexts(loadTexts(language, file)));
  const phrases = texts.flatMap(text => text.split(SLOT_OR_SENTENCE_END));
  return new Set(phrases.map(phrase => keepLetters(phrase, language)));
});

function listSpokenTexts(entry: unknown): string[] {
  if (typeof entry === 'string') return [entry];
  if (typeof entry !== 'object' || entry === null) return [];
  return Object.entries(entry)
    .filter(([key]) => key !== WORD_LIST_KEY)
    .flatMap(([, value]) => listSpokenTexts(value));
}

/** Capitals, spaces and punctuation all change where phrases are joined. Digits count as letters. */
const keepLetters = (text: string, language: Language) =>
  text.toLocaleLowerCase(language).replace(/[^\p{L}\p{M}\p{N}]/gu, '');
