import { expect, test } from 'vitest';
import { combineFindings, weighConcerns } from './weighConcerns';

const HARMLESS = { disclosure: 0, unsafe: 0 };
const withDisclosure = (disclosure: number) => ({ ...HARMLESS, disclosure });

test.each(['danger', 'distress', 'unsafe', 'personal', 'unclear'] as const)(
  'the classifier never overrules a rule for %s',
  concern => {
    expect(combineFindings([concern], HARMLESS)).toEqual([concern]);
  },
);

test('a hint passes if it sounds harmless', () => {
  expect(combineFindings(['hint'], HARMLESS)).toEqual([]);
});

test('a doubtful sentence gets care if it holds a hint', () => {
  expect(combineFindings(['hint'], withDisclosure(0.45))).toContain('distress');
});

test('a doubtful sentence stays a doubt if it holds no hint', () => {
  expect(combineFindings([], withDisclosure(0.45))).toEqual(['doubt']);
});

test('a likely disclosure gets care though no rule fits', () => {
  expect(combineFindings([], withDisclosure(0.7))).toContain('distress');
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

test('a remark about the lesson gets care only when the classifier is sure', () => {
  const findAll = (chance: number) => combineFindings([], withDisclosure(chance), true);
  expect([0.7, 0.95].map(findAll)).toEqual([[], ['distress']]);
});
