import { range } from 'es-toolkit';

/** Runs of this many letters let "blending" match "blend", and Turkish "kalemim" match "kalem". */
const RUN_LENGTHS = [3, 4];
/** Chosen on English remarks that were not among the examples. */
const WEIGHTS = {
  word: 1,
  firstWord: 0.7,
  lastWord: 0.5,
  letterRun: 0.35,
  neighbours: 0.7,
  oneWordApart: 0.4,
};

/** What the classifier sees of a sentence, each with its weight. */
export type Features = Map<string, number>;

const isPlaceholder = (word: string) => word.startsWith('{{');

/** Words, pairs of words and runs of letters. In Japanese each character counts as a word. */
export function extractFeatures(words: string[]): Features {
  const features: Features = new Map([
    // This one learns how common each label is.
    ['any sentence', WEIGHTS.word],
    // The first word often tells a question from a statement. In Turkish or Japanese, the last does.
    [`first ${words[0]}`, WEIGHTS.firstWord],
    [`last ${words.at(-1)}`, WEIGHTS.lastWord],
  ]);
  for (const [at, word] of words.entries()) {
    features.set(`word ${word}`, WEIGHTS.word);
    // Pairs one word apart let "how big" match "how very big".
    if (at >= 2) features.set(`pair ${words[at - 2]} ${word}`, WEIGHTS.oneWordApart);
    if (at >= 1) features.set(`pair ${words[at - 1]} ${word}`, WEIGHTS.neighbours);
    for (const run of listLetterRuns(word)) features.set(`run ${run}`, WEIGHTS.letterRun);
  }
  return features;
}

function listLetterRuns(word: string) {
  if (isPlaceholder(word)) return [];
  // This splits a Korean syllable into its letters, which an ending may change one by one.
  const letters = ` ${word.normalize('NFD')} `;
  return RUN_LENGTHS.flatMap(length =>
    range(Math.max(0, letters.length - length + 1)).map(at => letters.slice(at, at + length)),
  );
}
