import { memoize } from 'es-toolkit';
import { type Language } from '../../../../common/languages';
import { loadTexts } from '../text/texts';
import { createPhraseMatcher } from '../words/phraseMatcher';

/** `allowed` holds harmless phrases ("killer whale") that swallow the worrying word inside them. */
const LISTS = ['atRisk', 'unsafe', 'buying', 'personal', 'allowed'] as const;

const safetyBookFor = memoize((language: Language) => {
  const { words } = loadTexts(language, 'safety');
  return createPhraseMatcher(
    language,
    LISTS.map(list => [words[list], list]),
  );
});

export function findConcerns(text: string, language: Language) {
  const listsIn = (book: Language) =>
    safetyBookFor(book)(text).flatMap(mention => mention.meanings);
  const found = listsIn(language);
  return {
    // Self-harm, or being hurt. People also say this in English, whatever the app's language.
    atRisk: [...found, ...listsIn('en')].includes('atRisk'),
    unsafe: found.includes('unsafe'),
    buying: found.includes('buying'),
    personal: found.includes('personal'),
  };
}
