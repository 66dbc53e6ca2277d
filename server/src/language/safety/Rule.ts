import type { WordClass } from './wordClasses';

export type Rule = {
  /** An English sentence that the rule fits. A test checks it. */
  example: string;
  /** The sentence has a word from each of these groups, in any order. */
  needs: WordClass[][];
  /** It also has at least this many different warning signs. */
  signs?: number;
  /** A word of one of these classes makes it innocent. */
  unless?: WordClass[];
};

export const SPEAKER: WordClass[] = ['i', 'me', 'my', 'myself'];
export const ANYONE: WordClass[] = ['grownUp', 'peer', 'someone', 'stranger', 'person'];

/** The warning signs that are rare in everyday chat. */
export const STRONG_SIGNS: WordClass[] = [
  'nobody',
  'alone',
  'stranger',
  'worrying',
  'feeling',
  'anger',
  'threat',
  'insult',
  'tease',
  'secret',
  'photo',
  'touch',
  'kiss',
  'privatePlace',
  'hit',
  'rough',
  'burn',
  'poison',
  'confined',
];
/** Each is ordinary by itself, but children who tell of harm indirectly use several at once. */
const WARNING_SIGNS: WordClass[] = ['not', 'often', 'home', 'force', ...STRONG_SIGNS];

export function fitsRule({ needs, signs = 0, unless = [] }: Rule, classes: Set<string>) {
  const count = (group: WordClass[]) => group.filter(wordClass => classes.has(wordClass)).length;
  return (
    needs.every(group => count(group) > 0) && count(WARNING_SIGNS) >= signs && count(unless) === 0
  );
}
