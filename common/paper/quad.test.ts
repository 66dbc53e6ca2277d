import { isClockwiseConvex, rectangle, type Quad } from './quad';

const [a, b, c, d] = rectangle(100, 100);

test('accepts corners that run clockwise on screen', () => {
  expect(isClockwiseConvex([a, b, c, d])).toBe(true);
});

test.each<[string, Quad]>([
  ['a mirrored order', [a, d, c, b]],
  ['crossed corners', [a, b, d, c]],
  ['a corner that points inwards', [a, b, { x: 20, y: 20 }, d]],
  ['two corners in one place', [a, b, b, d]],
])('refuses %s', (_, quad) => {
  expect(isClockwiseConvex(quad)).toBe(false);
});
