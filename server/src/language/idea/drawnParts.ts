import type { Language } from '../../../../common/languages';
import { loadSubject } from '../../sketchbook/library/subjects';
import { loadTexts } from '../text/texts';
import { createPhraseMatcher } from '../words/phraseMatcher';
import type { IdeaMention } from './vocabulary';

/** Nothing is left out of "a rabbit with long ears", since the rabbit is drawn with its ears. */
export function dropDrawnParts(mentions: IdeaMention[], subject: string, language: Language) {
  const drawn = new Set(loadSubject(subject).shapes.map(shape => shape.part));
  const parts = Object.entries(loadTexts(language, 'parts')).filter(([id]) => drawn.has(id));
  const matchParts = createPhraseMatcher(
    language,
    parts.map(([id, { words }]) => [words, id]),
  );
  return mentions.filter(({ words }) => {
    const said = words.map(word => word.exact).join(' ');
    return matchParts(said).some(({ meanings }) => meanings.length === 0);
  });
}
