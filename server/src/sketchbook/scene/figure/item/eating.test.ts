import { expect, test } from 'vitest';
import { measureSubject } from '../../../../../../dev/testing/measureSubject';
import { listParts, measurePart, sketchScene } from '../../../../../../dev/testing/scenes';
import { getRight } from '../../geometry/measure';

test.each(['girl', 'man', 'monkey'])('a %s lifts the food to the mouth', eater => {
  const sketch = sketchScene(`${eater}+eat:carrot`);
  const [carrot, mouth] = [measureSubject(sketch, 'carrot'), measurePart(sketch, 'mouth')];
  expect(getRight(carrot)).toBeGreaterThan(mouth.left);
  expect(carrot.y).toBeLessThan(mouth.bottom);
});

test('the hand that lifts the food lies over it', () => {
  const { shapes } = sketchScene('girl+eat:pizza');
  const hand = shapes.findLastIndex(shape => shape.part === 'hands');
  expect(hand).toBeGreaterThan(shapes.findLastIndex(shape => shape.subject === 'pizza'));
});

test('a hand that cannot reach the mouth keeps the food', () => {
  const sketch = sketchScene('doctor+eat:iceCream');
  expect(getRight(measureSubject(sketch, 'iceCream'))).toBeLessThan(
    measurePart(sketch, 'mouth').left,
  );
});

test('a cake is eaten by the slice, without its candles', () => {
  expect(listParts(sketchScene('bear+eat:cake'))).not.toContain('candles.2');
});

test('a cake that is only held stays whole', () => {
  expect(listParts(sketchScene('girl+hold:cake'))).toContain('candles.2');
});
