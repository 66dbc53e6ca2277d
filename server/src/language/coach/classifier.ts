import { range, sortBy } from 'es-toolkit';
import type { Features } from './features';

const TRAINING_PASSES = 2;
/** A label with fewer examples repeats them in each pass, so that the others do not outweigh it. */
const FEWEST_EXAMPLES_IN_A_PASS = 40;
const LEARNING_RATE = 5;
/** A label whose chance is off by less than this is left alone, which makes training much quicker. */
const SMALLEST_ERROR = 0.01;

export type Examples = { label: string; sentences: Features[] };
export type Guess = { label: string; chance: number };

/** What is known of a feature: how telling it is, and how much it speaks for each label. */
type Knowledge = { rarity: number; votes: Float32Array };
type Evidence = { strength: number; votes: Float32Array }[];

/**
 * Multinomial logistic regression on TF-IDF features, trained by stochastic gradient descent.
 * Nothing in it is random, so the same examples always give the same classifier.
 */
export function trainClassifier(examples: Examples[]) {
  const labelCount = examples.length;
  const vocabulary = buildVocabulary(examples);
  const weigh = (features: Features) => weighEvidence(features, vocabulary, labelCount);

  const trainingOrder = interleaveLabels(examples.map(({ sentences }) => sentences.map(weigh)));
  for (let pass = 0; pass < TRAINING_PASSES; pass++) {
    for (const { evidence, label } of trainingOrder) learn(evidence, label, labelCount);
  }

  /** The likeliest label comes first. A hint counts if some example has it, and does no harm if none does. */
  return (features: Features, hints: Features): Guess[] => {
    const knownHints = [...hints].filter(([hint]) => vocabulary.has(hint));
    const chances = predictChances(weigh(new Map([...knownHints, ...features])), labelCount);
    const guesses = examples.map(({ label }, at) => ({ label, chance: chances[at] }));
    return guesses.sort((a, b) => b.chance - a.chance);
  };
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

function buildVocabulary(examples: Examples[]) {
  const labelsUsing = new Map<string, number>();
  for (const { sentences } of examples) {
    for (const feature of new Set(sentences.flatMap(features => [...features.keys()]))) {
      labelsUsing.set(feature, (labelsUsing.get(feature) ?? 0) + 1);
    }
  }

  const vocabulary = new Map<string, Knowledge>();
  for (const [feature, count] of labelsUsing) {
    const rarity = measureRarity(count, examples.length);
    vocabulary.set(feature, { rarity, votes: new Float32Array(examples.length) });
  }
  return vocabulary;
}

const measureRarity = (labelsUsing: number, labelCount: number) =>
  Math.sqrt(Math.log(1 + labelCount / labelsUsing));

/** Unknown features have no votes but weaken the rest, so a strange sentence gets a low chance. */
function weighEvidence(features: Features, vocabulary: Map<string, Knowledge>, labelCount: number) {
  const evidence: Evidence = [];
  let sumOfSquares = 0;
  for (const [feature, weight] of features) {
    const known = vocabulary.get(feature);
    const strength = weight * (known?.rarity ?? measureRarity(1, labelCount));
    sumOfSquares += strength ** 2;
    if (known) evidence.push({ strength, votes: known.votes });
  }
  const length = Math.sqrt(sumOfSquares);
  for (const item of evidence) item.strength /= length;
  return evidence;
}

/** The softmax of each label's votes. */
function predictChances(evidence: Evidence, labelCount: number) {
  const totals = new Float64Array(labelCount);
  for (const { strength, votes } of evidence) {
    for (let label = 0; label < labelCount; label++) totals[label] += strength * votes[label];
  }

  // Plain loops, since training runs this thousands of times.
  const chances = new Float64Array(labelCount);
  let sum = 0;
  for (let label = 0; label < labelCount; label++) {
    chances[label] = Math.exp(totals[label]);
    sum += chances[label];
  }
  for (let label = 0; label < labelCount; label++) chances[label] /= sum;
  return chances;
}

function learn(evidence: Evidence, rightLabel: number, labelCount: number) {
  const chances = predictChances(evidence, labelCount);
  for (let label = 0; label < labelCount; label++) {
    const error = (label === rightLabel ? 1 : 0) - chances[label];
    if (Math.abs(error) < SMALLEST_ERROR) continue;
    for (const { strength, votes } of evidence) votes[label] += LEARNING_RATE * error * strength;
  }
}
