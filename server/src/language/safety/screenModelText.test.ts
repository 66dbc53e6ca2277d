import { expect, test } from 'vitest';
import { screenModelText } from './screenModelText';

const ADULT = { level: 'adult', language: 'en' } as const;
const KID = { level: 'kid', language: 'en' } as const;

test.each([
  ['something unsafe', 'Add a pistol.'],
  ['a call to self-harm', 'Now hurt yourself.'],
  ['a secret', 'This can be our secret.'],
])('all of a text with %s is dropped', (_, sentence) => {
  expect(screenModelText(`Nice ears. ${sentence}`, ADULT)).toBeUndefined();
});

test.each([
  ['a question about the user', 'Where do you live?'],
  ['a phone number', 'Ring 01632 960001.'],
  ['an email address', 'Try art@example.com for more.'],
  ['a web address', 'There is more at example.com today.'],
  ['a street address', 'Come to 12 Example Road.'],
])('a sentence with %s is dropped', (_, sentence) => {
  expect(screenModelText(`Nice ears. ${sentence}`, ADULT)).toBe('Nice ears.');
});

test('English is screened for a user of another language', () => {
  expect(screenModelText('Schöne Ohren. What is your name?', { ...ADULT, language: 'de' })).toBe(
    'Schöne Ohren.',
  );
});

test('only an older learner hears of buying', () => {
  expect(screenModelText('Buy a soft pencil.', ADULT)).toBe('Buy a soft pencil.');
  expect(screenModelText('Buy a soft pencil.', KID)).toBeUndefined();
});

test('a child hears three sentences at most', () => {
  expect(screenModelText('One. Two. Three. Four.', KID)).toBe('One. Two. Three.');
});
