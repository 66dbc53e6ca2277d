import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { trainClassifier } from './classifier';

const toFeatures = (word: string) => new Map([[word, 1]]);

const classify = trainClassifier([
  { label: 'small', sentences: [toFeatures('only')] },
  { label: 'large', sentences: range(500).map(at => toFeatures(`word ${at}`)) },
]);

test('the last of many examples is learnt', () => {
  expect(classify(toFeatures('word 499'), new Map())[0].label).toBe('large');
});

test('a label with one example is learnt beside a label with many', () => {
  expect(classify(toFeatures('only'), new Map())[0]).toEqual({
    label: 'small',
    chance: expect.closeTo(1, 1),
  });
});
