import { expect, test } from 'vitest';
import { measurePart, reportScene, sketchScene } from '../../../../../../dev/testing/scenes';

const isHanging = (scene: string) => reportScene(scene).figures[0].relation === 'hangFrom';

test('nobody hangs from a host with no room under it', () => {
  expect(isHanging('monkey+hangFrom,rock')).toBe(false);
});

test.each(['cat', 'snake', 'pear+happy'])('%s has no arm, and is never hung by its head', guest => {
  expect(isHanging(`${guest}+hangFrom,helicopter`)).toBe(false);
});

test('one with short arms holds no rope, which would end by its neck', () => {
  expect(isHanging('meerkat+hangFrom,helicopter')).toBe(false);
});

test('nobody holds a rope that would all but touch the head', () => {
  expect(isHanging('koala+hangFrom,helicopter')).toBe(false);
});

test('a thing with no face is tied on by its top', () => {
  expect(isHanging('pear+hangFrom,helicopter')).toBe(true);
});

test('a rope comes down beside the head of one who holds it', () => {
  const sketch = sketchScene('girl+hangFrom,helicopter');
  expect(measurePart(sketch, 'ropes').right).toBeLessThan(measurePart(sketch, 'head').left);
});

test('a bat hangs upside down by its own pose', () => {
  const sketch = sketchScene('bat+hangFrom,cave');
  expect(measurePart(sketch, 'eyes').top).toBeGreaterThan(measurePart(sketch, 'mouth').top);
});
