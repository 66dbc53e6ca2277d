import { expect, test } from 'vitest';
import type { Colour } from '../../../../common/paper/colour';
import { nameColour } from './colours';

test.each<[string, Colour]>([
  ['red', [210, 39, 48]],
  ['orange', [238, 130, 34]],
  ['yellow', [236, 213, 53]],
  ['green', [60, 156, 72]],
  ['blue', [42, 98, 196]],
  ['purple', [122, 59, 166]],
  ['pink', [234, 140, 180]],
  ['brown', [124, 76, 40]],
])('names %s crayon', (name, colour) => {
  expect(nameColour(colour)).toBe(name);
});

test.each<[string, Colour]>([
  ['pencil', [90, 88, 84]],
  ['a shadow under a lamp', [195, 185, 145]],
  ['a hue between green and blue', [30, 190, 185]],
])('gives %s no name', (_, colour) => {
  expect(nameColour(colour)).toBeUndefined();
});
