import { range, sum } from 'es-toolkit';
import { expect, test } from 'vitest';
import { LANGUAGES } from '../../../../common/languages';
import { hashExamples } from '../../../../dev/training/examples';
import { packModel, trainClassifier } from '../../../../dev/training/trainClassifier';
import { classify } from './classify';
import { extractFeatures } from './features';
import { indexFeatures, loadTrained } from './trainedFiles';

const toFeatures = (text: string) => extractFeatures(text.split(' '));
const examples = range(20).flatMap(() => [
  { label: 'blend', features: toFeatures('how to blend') },
  { label: 'erase', features: toFeatures('how to erase') },
]);
const train = () => packModel(trainClassifier(['blend', 'erase'], examples, 1));
const classifyText = (text: string) => classify(indexFeatures(train()), toFeatures(text));

test('another form of a word that was learnt counts for its label', () => {
  expect(classifyText('blending').blend).toBeGreaterThan(0.6);
});

test('the chances make one', () => {
  expect(sum(Object.values(classifyText('erase')))).toBeCloseTo(1);
});

test('unknown words make the classifier less sure', () => {
  expect(classifyText('quick quirky yaks erase').erase).toBeLessThan(classifyText('erase').erase);
});

test('the same examples give the same classifier', () => {
  expect(train()).toEqual(train());
});

test.each(LANGUAGES)('[%s] was trained on its present examples (npm run train)', language => {
  expect(loadTrained(language).fingerprint).toBe(hashExamples(language));
});
