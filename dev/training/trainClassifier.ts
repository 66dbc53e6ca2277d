import { sortBy } from 'es-toolkit';
import { normalise, softmax, WEIGHT_STEP } from '../../server/src/language/classifier/classify';
import type { Features } from '../../server/src/language/classifier/features';
import type { StoredClassifier } from '../../server/src/language/classifier/trainedFiles';
import { createChance } from '../testing/desk/chance';

// These were chosen on sentences that were left out of training.
const PASSES = 6;

/** Each pass hides this share of an example's features, so that no one word decides alone. */
const DROPOUT = 0.35;
/** Keeps the first step of a rare feature from being huge. */
const FIRST_SQUARED_ERROR = 0.1;
/** A label whose chance is off by less than this is left alone, which keeps most weights at zero. */
const SMALLEST_ERROR = 0.01;
/** Lighter weights change few answers, and are left out to keep the files small. */
const SMALLEST_WEIGHT = 0.4;
const SEED = 1;

export type Example = { label: string; features: Features };
/** For each feature, how much it speaks for each label. */
export type Model = { labels: string[]; features: Map<string, FeatureWeights> };

type FeatureWeights = { weights: Float32Array; squaredErrors: number };
type Evidence = { feature: FeatureWeights; strength: number }[];

/** Multinomial logistic regression, trained with AdaGrad. The same examples give the same model. */
export function trainClassifier(
  labels: string[],
  examples: Iterable<Example>,
  learningRate: number,
): Model {
  const model: Model = { labels, features: new Map() };
  const chance = createChance(SEED);
  const prepared = Array.from(examples, ({ label, features }) => ({
    label: labels.indexOf(label),
    evidence: addFeatures(model, features),
    position: chance.between(0, 1),
  }));
  const shuffled = sortBy(prepared, ['position']);

  for (let pass = 0; pass < PASSES; pass++) {
    for (const { label, evidence, position } of shuffled) {
      const kept = evidence
        .filter(() => !chance.happens(DROPOUT))
        .map(({ feature, strength }) => ({ feature, strength: strength / (1 - DROPOUT) }));
      const progress = (pass + position) / PASSES;
      learn(model, kept, label, learningRate * (1 - progress));
    }
  }
  return model;
}

function addFeatures({ labels, features }: Model, ofExample: Features): Evidence {
  return [...normalise(ofExample)].map(([name, strength]) => {
    const feature = features.get(name) ?? {
      weights: new Float32Array(labels.length),
      squaredErrors: FIRST_SQUARED_ERROR,
    };
    features.set(name, feature);
    return { feature, strength };
  });
}

function learn({ labels }: Model, evidence: Evidence, rightLabel: number, rate: number) {
  const totals = labels.map(() => 0);
  for (const { feature, strength } of evidence) {
    for (let label = 0; label < labels.length; label++)
      totals[label] += strength * feature.weights[label];
  }
  const chances = softmax(totals);
  const errors = chances
    .map((chance, label) => ({ label, error: Number(label === rightLabel) - chance }))
    .filter(({ error }) => Math.abs(error) >= SMALLEST_ERROR);

  for (const { feature, strength } of evidence) {
    feature.squaredErrors += ((1 - chances[rightLabel]) * strength) ** 2;
    const step = (rate * strength) / Math.sqrt(feature.squaredErrors);
    for (const { label, error } of errors) feature.weights[label] += step * error;
  }
}

export function packModel({ labels, features }: Model): StoredClassifier {
  const packed: StoredClassifier = {
    labels,
    features: [],
    rowStarts: [0],
    labelIndexes: [],
    weights: [],
  };
  // Features that are in order compress better.
  for (const [name, { weights }] of sortBy([...features], [([feature]) => feature])) {
    const heavy = [...weights.entries()].filter(
      ([, weight]) => Math.abs(weight) >= SMALLEST_WEIGHT,
    );
    if (heavy.length === 0) continue;
    for (const [label, weight] of heavy) {
      packed.labelIndexes.push(label);
      packed.weights.push(Math.round(weight / WEIGHT_STEP));
    }
    packed.features.push(name);
    packed.rowStarts.push(packed.weights.length);
  }
  return packed;
}
