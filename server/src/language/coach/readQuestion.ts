import { memoize } from 'es-toolkit';
import { type Language } from '../../../../common/languages';
import { getSubjectTexts } from '../idea/vocabulary';
import { loadTexts } from '../text/texts';
import { getGrammar } from '../words/grammar';
import { isUnknownWord, createPhraseMatcher } from '../words/phraseMatcher';

/** When a question has words of several, the earliest wins: "where do I start" is about starting. */
const TOPICS = [
  'mistake',
  'hard',
  'shade',
  'colour',
  'start',
  'progress',
  'count',
  'size',
  'shape',
  'place',
  'how',
  'repeat',
  'back',
  'next',
  'thanks',
] as const;
type Topic = (typeof TOPICS)[number];

export type Question = {
  topic?: Topic;
  /** For each part named, the parts that its word can mean ("trunk" is two). */
  parts: string[][];
  subjects: string[];
  saysIt: boolean;
  hasUnknownWords: boolean;
};

type Meaning = { kind: 'topic' | 'part' | 'subject' | 'it' | 'filler'; id: string };
type Listing = [string, Meaning];

export const getPartTexts = (language: Language) => loadTexts(language, 'parts');

const questionBookFor = memoize((language: Language) => {
  const { words } = loadTexts(language, 'coach');
  const listings = (kind: Meaning['kind'], texts: Record<string, { words: string }>) =>
    Object.entries(texts).map(([id, text]): Listing => [text.words, { kind, id }]);
  return createPhraseMatcher(language, [
    ...TOPICS.map((id): Listing => [words[id], { kind: 'topic', id }]),
    ...listings('part', getPartTexts(language)),
    ...listings('subject', getSubjectTexts(language)),
    [words.it, { kind: 'it', id: 'it' }],
    [getGrammar(language).fillers, { kind: 'filler', id: 'filler' }],
    [getGrammar(language).and, { kind: 'filler', id: 'filler' }],
  ]);
});

export function readQuestion(text: string, language: Language): Question {
  const mentions = questionBookFor(language)(text);
  const named = (kind: Meaning['kind']) =>
    mentions
      .map(({ meanings }) => meanings.filter(meaning => meaning.kind === kind).map(({ id }) => id))
      .filter(ids => ids.length > 0);
  return {
    topic: TOPICS.find(topic => named('topic').flat().includes(topic)),
    parts: named('part'),
    subjects: named('subject').flat(),
    saysIt: named('it').length > 0,
    hasUnknownWords: mentions.some(isUnknownWord),
  };
}
