import { memoize } from 'es-toolkit';
import { type Language } from '../../../../common/languages';
import { loadTexts } from '../text/texts';
import { getGrammar } from '../words/grammar';
import { isUnknownWord, createPhraseMatcher, type Mention } from '../words/phraseMatcher';

type SubjectTexts = Record<
  string,
  { titles: string[]; words: string; near?: string; dual?: string }
>;

const GRAMMAR_KINDS = [
  'two',
  'three',
  'many',
  'and',
  'on',
  'with',
  'correction',
  'negation',
  'wants',
  'forWhom',
  'named',
  'surprise',
  'undrawable',
  'fillers',
] as const;

/** `near` is a subject that stands in for a relative of its own, as a dog does for a poodle. */
export type Kind =
  (typeof GRAMMAR_KINDS)[number] | 'subject' | 'dual' | 'near' | 'setting' | 'accessory';
export type Meaning = { kind: Kind; id: string };
export type IdeaMention = Mention<Meaning>;

export const getSubjectTexts = (language: Language): SubjectTexts =>
  loadTexts(language, 'subjects');

export const getIdeaMatcher = memoize((language: Language) => {
  const { settings, accessories } = loadTexts(language, 'scenes');
  const subjects = Object.entries(getSubjectTexts(language));
  const listed = (kind: Kind, id: string, list?: string): [string | undefined, Meaning] => [
    list,
    { kind, id },
  ];

  return createPhraseMatcher(language, [
    ...subjects.map(([id, { words }]) => listed('subject', id, words)),
    ...subjects.map(([id, { near }]) => listed('near', id, near)),
    // An Arabic dual is the subject and its count in one word.
    ...subjects.flatMap(([id, { dual }]) => [
      listed('subject', id, dual),
      listed('dual', id, dual),
    ]),
    ...Object.entries(settings).map(([id, { words }]) => listed('setting', id, words)),
    ...Object.entries(accessories).map(([id, { words }]) => listed('accessory', id, words)),
    ...GRAMMAR_KINDS.map(kind => listed(kind, kind, getGrammar(language)[kind])),
  ]);
});

/** What a mention names, as the first of these kinds that it can be. */
export const getId = (mention: IdeaMention | undefined, ...kinds: Kind[]) =>
  kinds.flatMap(kind => mention?.meanings.filter(each => each.kind === kind) ?? []).at(0)?.id;

export const is =
  (...kinds: Kind[]) =>
  (mention?: IdeaMention) =>
    getId(mention, ...kinds) !== undefined;

/** The same words, taken to mean just this. */
export const markAs = (kind: Kind, id: string, mention: IdeaMention): IdeaMention => ({
  ...mention,
  meanings: [{ kind, id }],
});

export const markAsFiller = (mention: IdeaMention) => markAs('fillers', 'fillers', mention);

export const isSubject = is('subject', 'near');
export const getSubjectId = (mention: IdeaMention) => getId(mention, 'subject', 'near');
/** A subject that cannot also be worn or be the setting. */
export const isFigure = (mention: IdeaMention) =>
  isSubject(mention) && !is('accessory', 'setting')(mention);
export const isDrawable = is('subject', 'near', 'setting', 'accessory');
/** A listed noun, whether or not the sketchbook has it. */
export const isThing = is('subject', 'near', 'undrawable');
/** It carries meaning, and nothing in the sketchbook shows it. */
export const isUnknown = (mention: IdeaMention) =>
  isUnknownWord(mention) || (is('undrawable')(mention) && !isDrawable(mention));
