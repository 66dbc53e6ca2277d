import { difference } from 'es-toolkit';
import type { Language } from '../../../../common/languages';
import { extractFeatures, type Features } from '../classifier/features';
import { tokenise } from '../words/words';
import type { SentenceReading } from './findConcerns';

/** Beside a word's strength of 1. Chosen on examples that were left out of training. */
const STRENGTH = { wordClass: 0.9, classPair: 0.4, hint: 0.9 };
/** These settle a sentence by themselves. If the classifier saw them, it would learn nothing of the other words. */
const DECISIVE_CLASSES = [
  'danger',
  'distress',
  'unsafe',
  'weapon',
  'drug',
  'sexual',
  'undress',
  'harmless',
];
const SHARED_PREFIX = 'shared ';

/** Classes mean the same in every language, so each language learns them from all. */
export const isSharedFeature = (feature: string) => feature.startsWith(SHARED_PREFIX);

/** The words of some sentences, their classes, each pair of classes, and whether they hold a hint. */
export function extractHarmFeatures(sentences: SentenceReading[], language: Language): Features {
  const words = sentences.flatMap(({ text }) => tokenise(text, language));
  const features = extractFeatures(words.map(word => word.plain));
  const addShared = (name: string, strength: number) =>
    features.set(SHARED_PREFIX + name, strength);

  for (const { classes, concerns } of sentences) {
    const sorted = difference([...classes], DECISIVE_CLASSES).sort();
    for (const [at, wordClass] of sorted.entries()) {
      addShared(`class ${wordClass}`, STRENGTH.wordClass);
      for (const other of sorted.slice(at + 1))
        addShared(`classes ${wordClass} ${other}`, STRENGTH.classPair);
    }
    if (concerns.includes('hint')) addShared('hint', STRENGTH.hint);
  }
  return features;
}
