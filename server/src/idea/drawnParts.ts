import type { Language } from '../../../common/languages';
import { partTextsOf } from '../coach/readQuestion';
import { subjectAt } from '../sketchbook/subjects';
import { phraseBook } from '../words/phraseBook';
import type { IdeaMention } from './vocabulary';

/** Nothing is left out of "a rabbit with long ears", since the rabbit is drawn with its ears. */
export function withoutDrawnParts(mentions: IdeaMention[], subject: string, language: Language) {
  const drawn = new Set(subjectAt('kid', subject).shapes.map(shape => shape.part));
  const parts = Object.entries(partTextsOf(language)).filter(([id]) => drawn.has(id));
  const partsIn = phraseBook(
    language,
    parts.map(([id, { words }]) => [words, id]),
  );
  return mentions.filter(({ words }) => {
    const said = words.map(word => word.exact).join(' ');
    return partsIn(said).some(({ meanings }) => meanings.length === 0);
  });
}
