import fc from 'fast-check';
import { A4, PORTRAIT } from '../../dev/testing/desk/scenes';
import { pickRandomView } from '../../dev/testing/desk/camera';
import { createChance } from '../../dev/testing/desk/chance';
import { distance } from '../geometry';
import { homographyBetween, invert, project } from './homography';

const view = fc.nat().map(seed => pickRandomView(createChance(seed), A4, PORTRAIT, 0.2));

test('takes each corner of one quad to the same corner of another', () => {
  const property = fc.property(view, view, (from, to) => {
    const map = homographyBetween(from, to);
    from.forEach((corner, i) => expect(distance(project(map, corner), to[i])).toBeCloseTo(0));
  });
  fc.assert(property, { seed: 1 });
});

test('the inverse brings a point back', () => {
  const point = { x: 240, y: 300 };
  const property = fc.property(view, view, (from, to) => {
    const map = homographyBetween(from, to);
    expect(distance(project(invert(map), project(map, point)), point)).toBeCloseTo(0);
  });
  fc.assert(property, { seed: 1 });
});
