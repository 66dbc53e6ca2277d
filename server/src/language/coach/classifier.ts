import { maxBy, range, sum, uniq, windowed } from 'es-toolkit';

/** Runs of this many letters let "blending" match "blend", and Turkish "kalemim" match "kalem". */
const LETTER_RUNS = [3, 4];
/** Beside a single word, which weighs 1. */
const WORD_PAIR_WEIGHT = 0.7;
/** The share of a label's score that comes from its nearest example. The rest is from their average. */
const NEAREST_EXAMPLE_SHARE = 0.5;

type Sentence = string[];
type Vector = Map<string, number>;

export type Examples<Label> = { label: Label; sentences: Sentence[] };

/**
 * Labels a sentence by the examples that it is most like, by the cosine of their TF-IDF vectors.
 * The score runs from 0, for nothing in common, to at most 1.
 */
export function trainClassifier<Label>(classes: Examples<Label>[]) {
  const featuresByClass = classes.map(({ sentences }) => sentences.map(extractFeatures));
  const classCounts = new Map<string, number>();
  for (const examples of featuresByClass) {
    for (const feature of uniq(examples.flatMap(example => [...example.keys()]))) {
      classCounts.set(feature, (classCounts.get(feature) ?? 0) + 1);
    }
  }

  /** A feature that few labels share counts for more. One never seen counts most, and matches none. */
  function weighByRarity(features: Vector) {
    const getRarity = (feature: string) =>
      Math.log(1 + classes.length / (classCounts.get(feature) ?? 1));
    return normalise(scale(features, getRarity));
  }

  const vectorsByClass = featuresByClass.map(examples => examples.map(weighByRarity));
  const classOfExample = vectorsByClass.flatMap((vectors, at) => vectors.map(() => at));
  const compareWithExamples = indexVectors(vectorsByClass.flat());
  const compareWithAverages = indexVectors(vectorsByClass.map(average));

  return (sentence: Sentence) => {
    const vector = weighByRarity(extractFeatures(sentence));
    const nearest = classes.map(() => 0);
    compareWithExamples(vector).forEach((cosine, example) => {
      const at = classOfExample[example];
      nearest[at] = Math.max(nearest[at], cosine);
    });
    const guesses = compareWithAverages(vector).map((cosine, at) => ({
      label: classes[at].label,
      score: NEAREST_EXAMPLE_SHARE * nearest[at] + (1 - NEAREST_EXAMPLE_SHARE) * cosine,
    }));
    return maxBy(guesses, guess => guess.score);
  };
}

function extractFeatures(words: Sentence): Vector {
  const features: Vector = new Map();
  for (const word of words) {
    features.set(`word ${word}`, 1);
    const runs = listLetterRuns(word);
    // Together a word's runs weigh as much as the word, however long it is.
    for (const run of runs) features.set(`run ${run}`, 1 / Math.sqrt(runs.length));
  }
  for (const pair of windowed(['', ...words], 2)) {
    features.set(`pair ${pair.join(' ')}`, WORD_PAIR_WEIGHT);
  }
  return features;
}

function listLetterRuns(word: string) {
  // This splits a Korean syllable into its letters, which an ending may change one by one.
  const letters = ` ${word.normalize('NFD')} `;
  return LETTER_RUNS.flatMap(length =>
    range(Math.max(0, letters.length - length + 1)).map(at => letters.slice(at, at + length)),
  );
}

function scale(vector: Vector, getFactor: (feature: string) => number) {
  const scaled: Vector = new Map();
  vector.forEach((weight, feature) => scaled.set(feature, weight * getFactor(feature)));
  return scaled;
}

function normalise(vector: Vector) {
  const length = Math.sqrt(sum([...vector.values()].map(weight => weight ** 2)));
  return scale(vector, () => 1 / length);
}

function average(vectors: Vector[]) {
  const total: Vector = new Map();
  for (const vector of vectors) {
    vector.forEach((weight, feature) => total.set(feature, (total.get(feature) ?? 0) + weight));
  }
  return normalise(total);
}

/** An inverted index, so that a query only visits the vectors that share a feature with it. */
function indexVectors(vectors: Vector[]) {
  const entriesByFeature = new Map<string, { at: number; weight: number }[]>();
  for (const [at, vector] of vectors.entries()) {
    vector.forEach((weight, feature) => {
      const entries = entriesByFeature.get(feature) ?? [];
      entries.push({ at, weight });
      entriesByFeature.set(feature, entries);
    });
  }

  const count = vectors.length;
  return (query: Vector) => {
    const cosines = new Array<number>(count).fill(0);
    query.forEach((queryWeight, feature) => {
      for (const { at, weight } of entriesByFeature.get(feature) ?? []) {
        cosines[at] += weight * queryWeight;
      }
    });
    return cosines;
  };
}
