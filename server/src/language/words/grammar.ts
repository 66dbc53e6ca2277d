import { memoize } from 'es-toolkit';
import { type Language } from '../../../../common/languages';
import { loadTexts } from '../text/texts';
import { splitList, tokenise, type Word } from './words';

export const getGrammar = (language: Language) => loadTexts(language, 'grammar');

/** In the order of English, where "on" comes before its noun and the main subject first. */
export const orderHeadFirst = <Item>(said: Item[], language: Language) =>
  getGrammar(language).mainSubjectComesLast ? said.toReversed() : said;

const getAffixes = memoize((language: Language) => {
  const plain = (list: string) => [
    '',
    ...splitList(list).map(affix => tokenise(affix, language)[0].plain),
  ];
  return {
    prefixes: plain(getGrammar(language).prefixes),
    suffixes: plain(getGrammar(language).suffixes),
  };
});

/** The word itself, then the word without what its language glues on: الـ, -를, -ler. */
export function listWordForms(word: Word, language: Language): Word[] {
  const { prefixes, suffixes } = getAffixes(language);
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
