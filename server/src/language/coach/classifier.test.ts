import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { classify, trainClassifier } from './classifier';

const toFeatures = (word: string) => new Map([[word, 1]]);

const classifier = trainClassifier([
  { label: 'small', sentences: [toFeatures('only')] },
  { label: 'large', sentences: range(500).map(at => toFeatures(`word ${at}`)) },
]);

test('the last of many examples is learnt', () => {
  expect(classify(classifier, toFeatures('word 499'), new Map())[0].label).toBe('large');
});

test('a label with one example is learnt beside a label with many', () => {
  expect(classify(classifier, toFeatures('only'), new Map())[0]).toEqual({
    label: 'small',
    chance: expect.closeTo(1, 1),
  });
});
