import type { Language } from '../../../common/languages';
import type english from '../../text/en/safety.json';
import { perLanguage, textsOf } from '../text/texts';
import { phraseBook } from '../words/phraseBook';

/** `allowed` holds harmless phrases ("killer whale") that swallow the worrying word inside them. */
const LISTS = ['atRisk', 'unsafe', 'buying', 'personal', 'allowed'] as const;

const safetyBookFor = perLanguage(language => {
  const { words } = textsOf<typeof english>(language, 'safety');
  return phraseBook(
    language,
    LISTS.map(list => [words[list], list]),
  );
});

export function concernsIn(text: string, language: Language) {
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
