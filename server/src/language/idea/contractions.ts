import type { Language } from '../../../../common/languages';
import { loadTexts } from '../text/texts';
import { splitList } from '../words/words';

/** A name in a slot brings its article, which some languages join to the word before: "de el" is "del". */
export function applyContractions(text: string, language: Language) {
  let contracted = text;
  for (const entry of splitList(loadTexts(language, 'guide').contractions.words)) {
    const [apart, joined] = entry.split('=').map(padWithSpaces);
    contracted = contracted.replaceAll(apart, joined);
  }
  return contracted;
}

const padWithSpaces = (words: string) => (words.endsWith("'") ? ` ${words}` : ` ${words} `);
