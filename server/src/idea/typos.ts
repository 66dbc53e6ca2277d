import { distance } from 'fastest-levenshtein';
import type { Language } from '../../../common/languages';
import { perLanguage } from '../text/texts';
import { entriesOf, wordsOf } from '../words/words';
import { subjectTextsOf } from './vocabulary';

const spellingsIn = perLanguage(language =>
  Object.entries(subjectTextsOf(language)).flatMap(([id, { words, titles }]) => {
    const titleNoun = titles[0].split(' ').length <= 2 ? titles[0].split(' ') : [];
    return [...entriesOf(words).filter(entry => !entry.includes('*')), ...titleNoun].map(entry => ({
      id,
      spelling: wordsOf(entry, language)
        .map(word => word.plain)
        .join(''),
    }));
  }),
);

/** The subject that a misspelt word means, when only one comes close. */
export function subjectMisspeltAs(typed: string, language: Language): string | undefined {
  const close = spellingsIn(language).filter(({ spelling }) => isSlipOf(spelling, typed));
  const [id, ...others] = new Set(close.map(subject => subject.id));
  return others.length === 0 ? id : undefined;
}

/** One changed letter makes a short word another word (sheep, sheet), so those get less room. */
function isSlipOf(spelling: string, typed: string) {
  if (spelling[0] !== typed[0] || typed.length < 4) return false;
  const edits = distance(spelling, typed);
  if (spelling.length >= 8 && typed.length >= 7) return edits <= 2;
  if (spelling.length >= 6 && typed.length >= 6 && edits === 1) return true;
  return singleLetters(spelling) === singleLetters(typed) || isSwapOf(spelling, typed);
}

const singleLetters = (word: string) => word.replace(/([^aeiou])\1+|(.)\2{2,}/g, '$1$2');

const isSwapOf = (spelling: string, typed: string) =>
  [...typed].some(
    (letter, i) =>
      i > 0 && typed.slice(0, i - 1) + letter + typed[i - 1] + typed.slice(i + 1) === spelling,
  );
