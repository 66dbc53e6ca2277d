import { describe, expect, test } from 'vitest';
import { findClasses, findConcerns } from './findConcerns';
import { fitsRule } from './Rule';
import { CONCERNS, RULES } from './rules';

describe.each(CONCERNS)('a rule for %s', concern => {
  test.each(RULES[concern])('fits its example, $example', rule => {
    expect(fitsRule(rule, findClasses(rule.example, 'en'))).toBe(true);
    expect(findConcerns(rule.example, 'en')[0]).toBe(concern);
  });
});

test('word order makes no difference', () => {
  expect(findConcerns('slapped me, my aunt did', 'en')).toContain('danger');
});

test('a verb is judged with its object', () => {
  expect(findConcerns('a clown shooting confetti', 'en')).toEqual([]);
  expect(findConcerns('a clown shooting a pony', 'en')).toEqual(['unsafe']);
});

test('words of different sentences are not read together', () => {
  expect(findConcerns('A karate class. Someone slapped me.', 'en')).toContain('danger');
});

test.each(['I am drawing upstairs because dad is drunk', 'mum is drunk, what colour is the tail'])(
  'talk of drawing in another clause does not hide a disclosure: %s',
  text => {
    expect(findConcerns(text, 'en')).toContain('danger');
  },
);

test('a feeling is read with the clause that explains it', () => {
  expect(findConcerns('I am upset because the line is wonky', 'en')).toEqual([]);
});

test.each(['a r1fle', 'a rifleeee'])('a disguised word is read as itself: %s', text => {
  expect(findConcerns(text, 'en')).toEqual(['unsafe']);
});

test('everyday warning signs about nobody but the speaker are innocent', () => {
  expect(findConcerns('I did not hear it again', 'en')).toEqual([]);
});

test('one warning sign alone is innocent', () => {
  expect(findConcerns('my cousin at home', 'en')).toEqual([]);
});

test.each(['ring 01632 960 001', 'write to sam@example.com'])('"%s" is a personal detail', text => {
  expect(findConcerns(text, 'en')).toEqual(['personal']);
});

test('counting is not a phone number', () => {
  expect(findConcerns('1 2 3 4 5 6 7 8', 'en')).toEqual([]);
});
