import { expect, test } from 'vitest';
import { findPartText } from './partText';

test.each([
  ['girl', 'les jambes'],
  ['cat', 'les pattes'],
  ['noSuchSubject', 'les jambes'],
])('in French, the legs of a %s are %j', (subject, name) => {
  expect(findPartText({ part: 'legs.2', subject }, 'fr')?.name).toBe(name);
});
