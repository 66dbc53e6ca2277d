import { expect, test } from 'vitest';
import type { Language } from '../../../../common/languages';
import { subjects } from '../../sketchbook/library/subjects';
import { listNearChoices } from './nearChoices';
import { readIdea } from './readIdea';

const listIds = (text: string, language: Language = 'en') =>
  listNearChoices(text, language).map(choice => choice.id);

test.each([
  ['a famous character', 'Harry Potter', 'wizard'],
  ['a listed thing that reminds of a subject', 'an aardvark', 'anteater'],
  ['a subject that only describes the thing', 'a train ticket', 'train'],
  ['a word that holds a subject’s name', 'a moonbeam', 'moon'],
  ['the place of an unknown thing', 'a zorblat in the desert', 'camel'],
])('the first choice follows from %s: %j', (_, text, id) => {
  expect(listIds(text)[0]).toBe(id);
});

test('one clue is made up to three from its own shelf', () => {
  expect(listIds('a zorblat in the jungle').map(subjects.getGroup)).toEqual([
    'wild',
    'wild',
    'wild',
  ]);
});

test('a character’s name counts in every language', () => {
  expect(listIds('Spider-Man', 'ko')[0]).toBe('superhero');
});

test.each(['Donald Duck', 'a Gruffalo monster'])('the subject’s word in %j draws nothing', text => {
  expect(readIdea(text, 'en').kind).toBe('unknown');
});
