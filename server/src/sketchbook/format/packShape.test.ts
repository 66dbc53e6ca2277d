import { expect, test } from 'vitest';
import { packShape, unpackShape } from './packShape';
import { readSketch } from './readSketch';

test('a packed shape unpacks exactly as it was', () => {
  const [shape] = readSketch(`<svg fill="white" stroke="black" stroke-width="9">
    <ellipse data-part="head" cx="500.123" cy="300" rx="90" ry="70"/></svg>`).shapes;

  expect(unpackShape(packShape(shape))).toEqual(shape);
});
