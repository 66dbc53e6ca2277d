import type { Language } from '../../../common/languages';
import type english from '../../text/en/grammar.json';
import { perLanguage, textsOf } from '../text/texts';
import { entriesOf, wordsOf, type Word } from './words';

export const grammarOf = (language: Language) => textsOf<typeof english>(language, 'grammar');

/** In the order of English, where "on" comes before its noun and the main subject first. */
export const headFirst = <Item>(said: Item[], language: Language) =>
  grammarOf(language).mainSubjectComesLast ? said.toReversed() : said;

const affixesOf = perLanguage(language => {
  const plain = (list: string) => [
    '',
    ...entriesOf(list).map(affix => wordsOf(affix, language)[0].plain),
  ];
  return {
    prefixes: plain(grammarOf(language).prefixes),
    suffixes: plain(grammarOf(language).suffixes),
  };
});

/** The word itself, then the word without what its language glues on: الـ, -를, -ler. */
export function formsOf(word: Word, language: Language): Word[] {
  const { prefixes, suffixes } = affixesOf(language);
  return prefixes
    .filter(prefix => word.plain.startsWith(prefix))
    .flatMap(prefix =>
      suffixes
        .filter(suffix => word.plain.endsWith(suffix))
        .map(suffix => {
          const cut = (text: string) => text.slice(prefix.length, text.length - suffix.length);
          return { ...word, exact: cut(word.exact), plain: cut(word.plain) };
        }),
    )
    .filter(form => form.plain !== '');
}
