import { LANGUAGES } from '../../../../common/languages';
import { loadTexts, translate } from '../../language/text/texts';
import type { GuidePart } from './guideParts';

const CLOSING_PUNCTUATION = /[\s\p{Sentence_Terminal}]+$/u;

/** The title, ready to go in a sentence. "Your photo" does not say what was drawn, so it has none. */
export function pickTitle(title: string) {
  const isPlaceholder = LANGUAGES.some(language => title === translate(language, 'photo:title'));
  return isPlaceholder ? undefined : title.replace(CLOSING_PUNCTUATION, '');
}

/**
 * A guide without facts may come from a photo, which calls any dark patch "spots". Of its parts,
 * only the unmistakable ones are named: those that have a sentence of their own.
 */
export function canNamePart({ name, belongsTo }: Pick<GuidePart, 'name' | 'belongsTo'>) {
  const names = belongsTo === 'unknown' ? loadTexts('en', 'review').part : loadTexts('en', 'parts');
  return Object.hasOwn(names, name);
}
