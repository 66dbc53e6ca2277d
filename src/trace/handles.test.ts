import { rectangle, type Quad } from '../../common/paper/quad';
import { dragNearestCorner } from './handles';

test('a corner can be dragged out of view', () => {
  const [corner] = dragNearestCorner(rectangle(1, 1), { x: 0.25, y: 0.1 }, { x: 0, y: 0.1 });
  expect(corner).toEqual({ x: -0.25, y: 0 });
});

test('a corner that is out of view is picked up at the edge of the frame', () => {
  const [, b, c, d] = rectangle(0.4, 1);
  const corners: Quad = [{ x: -0.5, y: 0 }, b, c, d];
  expect(dragNearestCorner(corners, { x: 0, y: 0 }, { x: 0.25, y: 0 })[0].x).toBe(-0.25);
});
