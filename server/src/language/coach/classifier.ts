import { range, sortBy, sum } from 'es-toolkit';
import type { Features } from './features';

const TRAINING_PASSES = 2;
/** A label with fewer examples repeats them in each pass, so that the others do not outweigh it. */
const FEWEST_EXAMPLES_IN_A_PASS = 40;
const LEARNING_RATE = 5;
/** A label whose chance is off by less than this is left alone, which makes training much quicker. */
const SMALLEST_ERROR = 0.01;

export type Examples = { label: string; sentences: Features[] };
export type Guess = { label: string; chance: number };

/** Each feature has a row. The numbers lie in flat arrays, since twenty languages share the memory. */
type Classifier = {
  labels: string[];
  rows: Map<string, number>;
  /** For each row, how many labels have its feature among their examples. */
  labelCounts: number[];
  /** Row by row, how much the feature speaks for each label. */
  weights: Float32Array;
};
type Evidence = { row: number; strength: number }[];

/**
 * Multinomial logistic regression on TF-IDF features, trained by stochastic gradient descent.
 * Nothing in it is random, so the same examples always give the same classifier.
 */
export function trainClassifier(examples: Examples[]): Classifier {
  const classifier = createUntrained(examples);
  const trainingOrder = interleaveLabels(
    examples.map(({ sentences }) => sentences.map(features => weighEvidence(classifier, features))),
  );
  for (let pass = 0; pass < TRAINING_PASSES; pass++) {
    for (const { evidence, label } of trainingOrder) learn(classifier, evidence, label);
  }
  return classifier;
}

/** The likeliest label comes first. A hint counts if some example has it, and does no harm if none does. */
export function classify(classifier: Classifier, features: Features, hints: Features): Guess[] {
  const knownHints = [...hints].filter(([hint]) => classifier.rows.has(hint));
  const evidence = weighEvidence(classifier, new Map([...knownHints, ...features]));
  const chances = predictChances(classifier, evidence);
  const guesses = classifier.labels.map((label, at) => ({ label, chance: chances[at] }));
  return guesses.sort((a, b) => b.chance - a.chance);
}

function createUntrained(examples: Examples[]): Classifier {
  const rows = new Map<string, number>();
  const labelCounts: number[] = [];
  for (const { sentences } of examples) {
    for (const feature of new Set(sentences.flatMap(features => [...features.keys()]))) {
      const row = rows.get(feature) ?? rows.size;
      rows.set(feature, row);
      labelCounts[row] = (labelCounts[row] ?? 0) + 1;
    }
  }
  const labels = examples.map(({ label }) => label);
  return { labels, rows, labelCounts, weights: new Float32Array(rows.size * labels.length) };
}

/** Spreads each label's examples evenly over a pass, since what is learnt last counts for most. */
function interleaveLabels(evidenceByLabel: Evidence[][]) {
  const examples = evidenceByLabel.flatMap((sentences, label) => {
    const count = Math.max(sentences.length, FEWEST_EXAMPLES_IN_A_PASS);
    return range(count).map(at => ({
      label,
      evidence: sentences[at % sentences.length],
      position: at / count,
    }));
  });
  return sortBy(examples, ['position']);
}

const measureRarity = (labelsUsing: number, labelCount: number) =>
  Math.sqrt(Math.log(1 + labelCount / labelsUsing));

/** Unknown features speak for no label but weaken the rest, so a strange sentence gets a low chance. */
function weighEvidence({ labels, rows, labelCounts }: Classifier, features: Features) {
  const evidence: Evidence = [];
  let sumOfSquares = 0;
  for (const [feature, weight] of features) {
    const row = rows.get(feature);
    const strength =
      weight * measureRarity(row === undefined ? 1 : labelCounts[row], labels.length);
    sumOfSquares += strength ** 2;
    if (row !== undefined) evidence.push({ row, strength });
  }
  const length = Math.sqrt(sumOfSquares);
  for (const item of evidence) item.strength /= length;
  return evidence;
}

/** The softmax of each label's total. It has plain loops, since training runs it thousands of times. */
function predictChances({ labels, weights }: Classifier, evidence: Evidence) {
  const totals = labels.map(() => 0);
  for (const { row, strength } of evidence) {
    const start = row * labels.length;
    for (let label = 0; label < labels.length; label++)
      totals[label] += strength * weights[start + label];
  }
  const powers = totals.map(Math.exp);
  const sumOfPowers = sum(powers);
  return powers.map(power => power / sumOfPowers);
}

function learn(classifier: Classifier, evidence: Evidence, rightLabel: number) {
  const { labels, weights } = classifier;
  const chances = predictChances(classifier, evidence);
  for (let label = 0; label < labels.length; label++) {
    const error = (label === rightLabel ? 1 : 0) - chances[label];
    if (Math.abs(error) < SMALLEST_ERROR) continue;
    for (const { row, strength } of evidence) {
      weights[row * labels.length + label] += LEARNING_RATE * error * strength;
    }
  }
}
