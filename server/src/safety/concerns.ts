import type { Language } from '../../../common/languages';
import type english from '../../text/en/safety.json';
import { perLanguage, textsOf } from '../text/texts';
import { phraseBook } from '../words/phraseBook';

/** `allowed` holds harmless phrases ("killer whale") that swallow the worrying word inside them. */
const LISTS = ['selfHarm', 'unsafe', 'buying', 'personal', 'allowed'] as const;

const safetyBookFor = perLanguage(language => {
  const { words } = textsOf<typeof english>(language, 'safety');
  return phraseBook(
    language,
    LISTS.map(list => [words[list], list]),
  );
});

export function concernsIn(text: string, language: Language) {
  const found = safetyBookFor(language)(text).flatMap(mention => mention.meanings);
  return {
    selfHarm: found.includes('selfHarm'),
    unsafe: found.includes('unsafe'),
    buying: found.includes('buying'),
    personal: found.includes('personal'),
  };
}
