import { expect, test } from 'vitest';
import { buildModelSketch } from './modelSketch';

const build = (path: string) =>
  buildModelSketch([{ name: 'body', instruction: 'Draw it.', path, fill: 'white', layer: 0 }]);

test('a plain shape makes a sketch', () => {
  expect(build('M0 0 H500 V500 H0Z')).toBeDefined();
});

test.each([
  ['broken path data', 'not a path'],
  ['a point far off the canvas', 'M0 0 L9e9 5'],
  ['too many curves', `M0 0 ${'c1 1 2 1 3 0'.repeat(90)}`],
  ['too many separate lines', `M0 0 ${'h5 m5 5'.repeat(40)}`],
  ['a scribble that is very long once it fills the canvas', `M0 0 ${'L9 9 L0 1'.repeat(20)}`],
])('%s makes none', (_, path) => {
  expect(build(path)).toBeUndefined();
});
