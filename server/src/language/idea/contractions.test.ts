import { expect, test } from 'vitest';
import { applyContractions } from './contractions';

test.each([
  ['es', 'un gato detrás de el sol', 'un gato detrás del sol'],
  ['it', "un gatto davanti a l'albero", "un gatto davanti all'albero"],
] as const)('in %s, %j becomes %j', (language, apart, joined) => {
  expect(applyContractions(apart, language)).toBe(joined);
});

test('the start of a longer word is no article', () => {
  expect(applyContractions('un traje de elefante', 'es')).toBe('un traje de elefante');
});
