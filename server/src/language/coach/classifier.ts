import { uniq } from 'es-toolkit';
import type { Features } from './features';

/** Each round learns from one example of every label, so a label with few examples is not drowned. */
const TRAINING_ROUNDS = 60;
const LEARNING_RATE = 4;
/** A label whose chance is off by less than this is left alone, which makes training much quicker. */
const SMALLEST_ERROR = 0.005;

export type Examples = { label: string; sentences: Features[] };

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

  const evidenceByLabel = examples.map(({ sentences }) => sentences.map(weigh));
  for (let round = 0; round < TRAINING_ROUNDS; round++) {
    for (const [label, sentences] of evidenceByLabel.entries()) {
      learn(sentences[round % sentences.length], label, labelCount);
    }
  }

  const labels = examples.map(({ label }) => label);
  /** A hint counts if some example has it, and does no harm if none does. */
  return (features: Features, hints: Features) => {
    const knownHints = [...hints].filter(([hint]) => vocabulary.has(hint));
    const chances = predictChances(weigh(new Map([...knownHints, ...features])), labelCount);
    const chance = Math.max(...chances);
    return { label: labels[chances.indexOf(chance)], chance };
  };
}

function buildVocabulary(examples: Examples[]) {
  const labelsUsing = new Map<string, number>();
  for (const { sentences } of examples) {
    for (const feature of uniq(sentences.flatMap(features => [...features.keys()]))) {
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
  const weighed = [...features].map(([feature, weight]) => {
    const known = vocabulary.get(feature);
    const rarity = known?.rarity ?? measureRarity(1, labelCount);
    return { strength: weight * rarity, votes: known?.votes };
  });
  const length = Math.hypot(...weighed.map(({ strength }) => strength));
  return weighed.flatMap(({ strength, votes }) =>
    votes ? { strength: strength / length, votes } : [],
  );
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
