import { aimZoom } from './magnifier';

test('the view centres on lines that fit in it', () => {
  expect(aimZoom(3, { x: 0.4, y: 0.5 }, { x: 0.45, y: 0.5 })).toEqual({
    x: 0.4,
    y: 0.5,
    factor: 3,
  });
});

test('the view keeps the start of a line that is too long for it', () => {
  const { x } = aimZoom(4, { x: 0.5, y: 0.5 }, { x: 0.2, y: 0.5 });
  expect(x - 0.2).toBeLessThan(1 / 8);
});

test('the view never goes past the edge of the frame', () => {
  expect(aimZoom(2, { x: 0, y: 0.5 }, { x: 0, y: 0.5 }).x).toBe(1 / 4);
});
