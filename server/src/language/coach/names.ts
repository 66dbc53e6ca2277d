import { memoize } from 'es-toolkit';
import type { Language } from '../../../../common/languages';
import { loadTexts } from '../text/texts';
import { createPhraseMatcher, type Mention } from '../words/phraseMatcher';

/** An `everyday` word, such as "page" or "me", is a name only if the picture has such a thing. */
export type NameKind =
  'part' | 'subject' | 'colour' | 'shape' | 'term' | 'side' | 'number' | 'it' | 'everyday';
type Name = { kind: NameKind; id: string };

/** A word or phrase of a remark, with all that it can name: "trunk" is two parts. */
export type Phrase = Mention<Name>;

const listNames = (kind: NameKind, table: Record<string, { words: string }>) =>
  Object.entries(table).map(([id, { words }]): [string, Name] => [words, { kind, id }]);

const getNameMatcher = memoize((language: Language) => {
  const { colours, shapes, sides, numbers, words } = loadTexts(language, 'coach');
  return createPhraseMatcher<Name>(language, [
    ...listNames('part', loadTexts(language, 'parts')),
    ...listNames('subject', loadTexts(language, 'subjects')),
    ...listNames('term', loadTexts(language, 'remarks').terms),
    ...listNames('colour', colours),
    ...listNames('shape', shapes),
    ...listNames('side', sides),
    ...listNames('number', numbers),
    [words.it, { kind: 'it', id: 'it' }],
    [words.everyday, { kind: 'everyday', id: 'everyday' }],
  ]);
});

export const splitIntoPhrases = (text: string, language: Language): Phrase[] =>
  getNameMatcher(language)(text);

/** The ids of all that the phrases name of one kind, in the order said. */
export const listNamed = (kind: NameKind, phrases: Phrase[]) =>
  phrases
    .flatMap(phrase => phrase.meanings)
    .filter(name => name.kind === kind)
    .map(name => name.id);

export const canName = (kind: NameKind, phrase: Phrase) =>
  phrase.meanings.some(name => name.kind === kind);

export const namesThing = (phrase: Phrase) =>
  (canName('part', phrase) || canName('subject', phrase)) && !canName('everyday', phrase);

export const isOnlyATerm = (phrase: Phrase) =>
  canName('term', phrase) && phrase.meanings.every(name => name.kind === 'term');
