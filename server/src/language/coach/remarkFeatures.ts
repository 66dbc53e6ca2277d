import { extractFeatures, type Features } from '../classifier/features';
import { canName, type NameKind, type Phrase } from './names';

/** The first that fits is used: "orange" is a colour. */
const PLACEHOLDERS: [NameKind, string][] = [
  ['colour', '{{colour}}'],
  ['shape', '{{shape}}'],
  ['part', '{{thing}}'],
  ['subject', '{{thing}}'],
  ['term', '{{term}}'],
];
/** Which thing is named matters this much, beside the fact that one is. Chosen on unseen remarks. */
const NAME_STRENGTH = 0.6;

/** A name counts as its kind, and also as itself, since "my hand hurts" is not about the picture. */
export function extractRemarkFeatures(phrases: Phrase[]): Features {
  const asSaid = [...extractFeatures(phrases.flatMap(spellOut))];
  return new Map([
    ...asSaid.map(([feature, strength]) => [feature, strength * NAME_STRENGTH] as const),
    ...extractFeatures(phrases.flatMap(replaceName)),
  ]);
}

const spellOut = (phrase: Phrase) => phrase.words.map(word => word.plain);

function replaceName(phrase: Phrase) {
  const placeholder = PLACEHOLDERS.find(([kind]) => canName(kind, phrase))?.[1];
  return placeholder && !canName('everyday', phrase) ? [placeholder] : spellOut(phrase);
}
