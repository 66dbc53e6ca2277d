import { expect, test } from 'vitest';
import { parsePath } from '../../../../common/path';
import { densify } from './regions';
import { simplifyLine } from './simplifyLine';

test.each([
  ['a corner', 'M0 0L100 0 100 100'],
  ['the place where a line doubles back', 'M0 0L100 0 40 0'],
])('of a sampled line, only its ends and %s are kept', (_, path) => {
  const line = parsePath(path);
  expect(simplifyLine(densify(line, 3), 0.3)).toEqual(line);
});
