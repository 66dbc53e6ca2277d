import { expect, test } from 'vitest';
import UNSUITABLE_SCENES from '../../../sketchbook/tables/unsuitable.json' with { type: 'json' };
import { readIdea } from '../idea/readIdea';
import { isUnsuitableScene } from './isUnsuitableScene';
import { screenIdea } from './screenUserText';

function isUnsuitable(text: string) {
  const reading = readIdea(text, 'en');
  return reading.kind === 'scene' && isUnsuitableScene(reading.idea);
}

test.each(UNSUITABLE_SCENES)('a row fits its example, $example', ({ example }) => {
  expect(isUnsuitable(example)).toBe(true);
});

test.each([
  'a frog marrying a pig',
  'a girl walking a dog',
  'a car crashing into a tree',
  'a parrot in a cage',
  'a boy and a duck in the bath',
])('the same deed suits others: %s', text => {
  expect(isUnsuitable(text)).toBe(false);
});

test('someone who is only photographed counts as shown', () => {
  expect(isUnsuitable('a man taking a photo of a girl in the bath')).toBe(true);
});

test('an unsuitable scene is refused, though each of its words is harmless', () => {
  const verdict = screenIdea('a helicopter crashing into a castle', 'en');
  expect(verdict?.kind).toBe('refusal');
});
