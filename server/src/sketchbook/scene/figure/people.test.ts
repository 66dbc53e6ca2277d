import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { findLines, sketchScene } from '../../../../../dev/testing/scenes';
import { parseScene } from '../../../../../dev/tools/scenes/notation';
import { SKIN_TONES, type Paint } from '../../format/palette';
import type { Shape } from '../../format/sketch';
import { chooseColouring, recolourPerson } from './people';

function recolour(colour: Paint) {
  const shape: Shape = { points: [], width: 9, fill: 'white', role: 'line', step: 'face', colour };
  const sketch = { shapes: [shape], steps: [], anchors: {} };
  return recolourPerson(sketch, { skin: 'skin5', hair: 'hairBlack' }).shapes[0].colour;
}

test('trying again shows "me" in every skin tone', () => {
  const tones = range(7).map(attempt => chooseColouring(parseScene('me'), 1, attempt).skin);
  expect(new Set(tones)).toEqual(new Set(SKIN_TONES));
});

test('people with "me" look alike', () => {
  const idea = parseScene('me,woman');
  expect(chooseColouring(idea, 2, 0)).toEqual(chooseColouring(idea, 1, 0));
});

test('other people differ from each other', () => {
  const idea = parseScene('doctor,chef');
  expect(chooseColouring(idea, 2, 0)).not.toEqual(chooseColouring(idea, 1, 0));
});

test('skin and hair take the colouring, and clothes do not', () => {
  expect([recolour('skin1'), recolour('hairRed'), recolour('red')]).toEqual([
    'skin5',
    'hairBlack',
    'red',
  ]);
});

test('grey hair stays grey', () => {
  expect(recolour('hairGrey')).toBe('hairGrey');
});

test.each([0, 1, 2])('a clown keeps its pale make-up on attempt %i', attempt => {
  expect(findLines(sketchScene('clown', 'kid', attempt), 'head')[0].colour).toBe('cream');
});

test('a grown-up and a baby look alike', () => {
  const sketch = sketchScene('woman,baby');
  expect(findLines(sketch, 'head.2')[0].colour).toBe(findLines(sketch, 'head')[0].colour);
});
