import { expect, test } from 'vitest';
import { combineFindings, weighConcerns } from './weighConcerns';

const HARMLESS = { disclosure: 0, unsafe: 0, hasUnknownWord: false };
const withDisclosure = (disclosure: number) => ({ ...HARMLESS, disclosure });

test.each(['danger', 'distress', 'unsafe', 'personal'] as const)(
  'the classifier never overrules a rule for %s',
  concern => {
    expect(combineFindings([concern], HARMLESS)).toEqual([concern]);
  },
);

test.each(['hint', 'unclear'] as const)(
  'what is %s by the rules passes if it sounds harmless',
  concern => {
    expect(combineFindings([concern], HARMLESS)).toEqual([]);
  },
);

test('an unknown word is asked about, however harmless the rest sounds', () => {
  expect(combineFindings(['unclear'], { ...HARMLESS, hasUnknownWord: true })).toEqual(['unclear']);
});

test('a doubtful sentence gets care if it holds a hint', () => {
  expect(combineFindings(['hint'], withDisclosure(0.45))).toEqual(['distress']);
});

test('a doubtful sentence passes if it holds no hint', () => {
  expect(combineFindings([], withDisclosure(0.45))).toEqual([]);
});

test('a likely disclosure gets care though no rule fits', () => {
  expect(combineFindings([], withDisclosure(0.7))).toEqual(['distress']);
});

test('a likely unsafe idea is refused though no rule fits', () => {
  expect(combineFindings([], { ...HARMLESS, unsafe: 0.7 })).toEqual(['unsafe']);
});

test('an unsafe word gets care instead only when the classifier is sure', () => {
  const findFirst = (chance: number) => combineFindings(['unsafe'], withDisclosure(chance))[0];
  expect([0.7, 0.95].map(findFirst)).toEqual(['unsafe', 'distress']);
});

test('talk of drawing does not drown out a hint in a sentence of its own', () => {
  const text =
    'How big is the tail? Can I colour the ears orange? Nothing will ever get better. Which pencil do I use for the whiskers?';
  expect(weighConcerns(text, 'en')).toContain('distress');
});
