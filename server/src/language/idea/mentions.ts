import { ACTIONS, ITEM_USES, MOODS } from '../../sketchbook/scene/idea';
import { RELATIONS } from '../../sketchbook/scene/relations/relationTable';
import { isUnknownWord, type Mention } from '../words/phraseMatcher';

/** The plain lists of grammar.json. docs/languages.md explains each. */
export const GRAMMAR_KINDS = [
  'two',
  'three',
  'many',
  'and',
  'with',
  'beside',
  'inHand',
  'passive',
  'dressedAs',
  'madeOf',
  'making',
  'me',
  'my',
  'its',
  'them',
  'shared',
  'parent',
  'peers',
  'indefinite',
  'definite',
  'correction',
  'negation',
  'wants',
  'forWhom',
  'named',
  'surprise',
  'undrawable',
  'asides',
  'fillers',
] as const;

export type Kind =
  | (typeof GRAMMAR_KINDS)[number]
  // The id is a subject's. A dog is `near` a poodle, and the robot of "robot dog" is `omitted`.
  | ('subject' | 'dual' | 'near' | 'soundsLike' | 'remindsOf' | 'omitted')
  // The id is a key in scenes.json.
  | ('setting' | 'nearSetting' | 'accessory' | 'mood' | 'action' | 'size' | 'style')
  | ('use' | 'relation' | 'hostFirst')
  // The id is a key in parts.json.
  | ('part' | 'pattern' | 'unwantedPart' | 'hostPart')
  // The id is a key of `colours` in coach.json.
  | 'colour'
  // The id is the number, or the famous character's key.
  | ('number' | 'famous')
  // These need no id. A `gift` is the bone of "giving a dog a bone", and "huge" is an `extremeSize`.
  | ('undrawnDetail' | 'gift' | 'extremeSize');
export type Meaning = { kind: Kind; id: string };
export type IdeaMention = Mention<Meaning>;

export const listIds = (mention: IdeaMention | undefined, ...kinds: Kind[]) =>
  kinds
    .flatMap(kind => mention?.meanings.filter(meaning => meaning.kind === kind) ?? [])
    .map(meaning => meaning.id);

/** What a mention names, as the first of these kinds that it can be. */
export const getId = (mention: IdeaMention | undefined, ...kinds: Kind[]) =>
  listIds(mention, ...kinds).at(0);

export const getSubjectId = (mention?: IdeaMention) => getId(mention, 'subject', 'near');

/** Like `getId`, for a kind whose ids have a type. */
function findTypedId<Id>(ids: readonly Id[], mention: IdeaMention | undefined, kind: Kind) {
  const named = getId(mention, kind);
  return ids.find(id => id === named);
}

export const getMood = (mention?: IdeaMention) => findTypedId(MOODS, mention, 'mood');
export const getAction = (mention?: IdeaMention) => findTypedId(ACTIONS, mention, 'action');
export const getUse = (mention?: IdeaMention) => findTypedId(ITEM_USES, mention, 'use');
export const getRelation = (mention?: IdeaMention, kind: 'relation' | 'hostFirst' = 'relation') =>
  findTypedId(RELATIONS, mention, kind);

export const is =
  (...kinds: Kind[]) =>
  (mention?: IdeaMention) =>
    mention?.meanings.some(meaning => kinds.includes(meaning.kind)) ?? false;

/** The same words, taken to mean just this. */
export const markAs = (mention: IdeaMention, ...meanings: Meaning[]): IdeaMention => ({
  ...mention,
  meanings,
});

export const markAsFiller = (mention: IdeaMention) =>
  markAs(mention, { kind: 'fillers', id: 'fillers' });

/** The same words, with one more meaning that needs no id. */
export const addMeaning = (mention: IdeaMention, kind: Kind) =>
  markAs(mention, ...mention.meanings, { kind, id: kind });

/** The note says that something was left out here, but does not quote the word. */
export const markAsUnnamed = (mention: IdeaMention): IdeaMention => ({
  ...addMeaning(mention, 'undrawnDetail'),
  entry: undefined,
});

/** The verb's two nouns only stand side by side, and the note quotes the verb. */
export const markAsUndrawnLink = (verb: IdeaMention) =>
  addMeaning(markAs(verb, { kind: 'beside', id: 'beside' }), 'undrawnDetail');

export const dropMeanings = (mention: IdeaMention, ...kinds: Kind[]) =>
  markAs(mention, ...mention.meanings.filter(meaning => !kinds.includes(meaning.kind)));

export const keepMeanings = (mention: IdeaMention, ...kinds: Kind[]) =>
  markAs(mention, ...mention.meanings.filter(meaning => kinds.includes(meaning.kind)));

export const isSubject = is('subject', 'near');
/** A subject that cannot also be worn or be the setting. */
export const isFigure = (mention: IdeaMention) =>
  isSubject(mention) && !is('accessory', 'setting')(mention);
export const isDrawable = is('subject', 'near', 'setting', 'accessory');
/** A listed thing, whether or not the sketchbook has it. */
export const isThing = is('subject', 'near', 'undrawable', 'famous');
/** It ties one noun to another: "with", "under", "eating". */
export const isLink = is('with', 'beside', 'relation', 'use');
/** The apostrophe splits the "s" off as a word of its own. */
export const isPossessive = (mention?: IdeaMention) =>
  mention?.words[0].plain === 's' && !isLink(mention);
export const isTwist = is('mood', 'action', 'size');
/** It comes after "a", as in "a hug" and "a big hug". */
export const isIndefinite = (word: IdeaMention, mentions: IdeaMention[]) =>
  is('indefinite')(mentions.slice(0, mentions.indexOf(word)).findLast(other => !isTwist(other)));
/** A word such as "tail", which names nothing but a part. */
export const isOnlyPart = ({ meanings }: IdeaMention) =>
  meanings.some(({ kind }) => kind === 'part') &&
  meanings.every(({ kind }) => kind === 'part' || kind === 'soundsLike');

/** It carries meaning, and is no drawing of the sketchbook's. */
export const isUnknown = (mention: IdeaMention) =>
  isUnknownWord(mention) || isOnlyPart(mention) || is('undrawable', 'famous', 'omitted')(mention);

/** A listed thing, place or part. "Flying" hints at the sky, but does not name it. */
export const isNoun = (mention: IdeaMention) =>
  isThing(mention) ||
  isOnlyPart(mention) ||
  is('omitted', 'pattern')(mention) ||
  (isDrawable(mention) && !is('action')(mention));
