import { expect, test } from 'vitest';
import { pickIntent } from './pickIntent';

const pickFrom = (chances: Record<string, number>) =>
  pickIntent(Object.entries(chances).map(([label, chance]) => ({ label, chance })));

test('a likely guess is taken', () => {
  expect(pickFrom({ proud: 0.7, dislike: 0.1 })).toBe('proud');
});

test('an unlikely guess is not taken', () => {
  expect(pickFrom({ proud: 0.3, dislike: 0.25 })).toBeUndefined();
});

test('intents with similar replies add their chances together', () => {
  expect(pickFrom({ addOwn: 0.4, ownWay: 0.3 })).toBe('addOwn');
});
