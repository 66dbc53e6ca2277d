import { sum, sumBy } from 'es-toolkit';
import type { Features } from './features';

/** Weights are stored as whole numbers, in steps of this size. */
export const WEIGHT_STEP = 0.05;

/** A logistic regression. Its weights lie in flat arrays, since twenty languages share the memory. */
export type Classifier = {
  labels: string[];
  /** The row of each feature. */
  rows: Map<string, number>;
  /** Where each row starts in `labelIndexes` and `weights`, and then where the last one ends. */
  rowStarts: number[];
  labelIndexes: number[];
  weights: number[];
};

/** From 0 to 1 for each label. Together they make 1. */
export type Chances = Record<string, number>;

export function classify(classifier: Classifier, features: Features): Chances {
  const { labels, rows, rowStarts, labelIndexes, weights } = classifier;
  const totals = labels.map(() => 0);
  for (const [feature, strength] of normalise(features)) {
    const row = rows.get(feature);
    if (row === undefined) continue;
    for (let at = rowStarts[row]; at < rowStarts[row + 1]; at++)
      totals[labelIndexes[at]] += strength * weights[at] * WEIGHT_STEP;
  }
  const chances = softmax(totals);
  return Object.fromEntries(labels.map((label, at) => [label, chances[at]]));
}

/** Unknown features speak for no label but weaken the rest, so a strange sentence gets a low chance. */
export function normalise(features: Features): Features {
  const length = Math.sqrt(sumBy([...features.values()], strength => strength ** 2));
  return new Map([...features].map(([feature, strength]) => [feature, strength / length]));
}

export function softmax(totals: number[]) {
  const powers = totals.map(Math.exp);
  const sumOfPowers = sum(powers);
  return powers.map(power => power / sumOfPowers);
}
