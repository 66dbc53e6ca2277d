import { measureQuadArea, rectangle } from '../../common/paper/quad';
import { interpolateQuad } from './glide';

test('a sheet keeps its size halfway through a half turn', () => {
  const [a, b, c, d] = rectangle(2, 3);
  expect(measureQuadArea(interpolateQuad([a, b, c, d], [c, d, a, b], 0.5))).toBeCloseTo(6);
});
