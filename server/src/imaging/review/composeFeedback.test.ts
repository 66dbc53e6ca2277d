import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LEVELS, type Level } from '../../../../common/levels';
import { composeFeedback, type Findings } from './composeFeedback';

const PLAIN: Findings = { colours: [], isColouredIn: false, isShaded: false };

const anyFindings = fc.record<Findings>({
  colours: fc.subarray(['red', 'green', 'blue']),
  lines: fc.constantFrom('bold', 'light', undefined),
  placing: fc.constantFrom('full', 'small', 'centred', undefined),
  isColouredIn: fc.boolean(),
  isShaded: fc.boolean(),
  title: fc.constantFrom('A fox', undefined),
  figureColour: fc.constantFrom('red', undefined),
  goodParts: fc.subarray(['body', 'tail', 'ears'].map(name => ({ name, isBig: true }))),
  difference: fc.constantFrom<Findings['difference']>(
    undefined,
    { kind: 'none' },
    { kind: 'wider' },
    { kind: 'part', name: 'eyes', change: 'missing' },
  ),
});
const anyLevel = fc.constantFrom(...LEVELS);

const compose = (findings: Partial<Findings>, level: Level = 'kid', lastFeedback?: string) =>
  composeFeedback({ ...PLAIN, ...findings }, { level, language: 'en', lastFeedback });

test('a child hears what they drew, one part and its colour', () => {
  const goodParts = ['body', 'tail'].map(name => ({ name, isBig: true }));
  expect(compose({ title: 'A fox', goodParts, figureColour: 'orange' })).toBe(
    'A fox! You drew a lovely big tail. And you coloured it orange!',
  );
});

test('a small tail is not called big', () => {
  expect(compose({ goodParts: [{ name: 'tail', isBig: false }] })).not.toContain('big');
});

test('a part with no sentence of its own is named after a colon', () => {
  expect(compose({ goodParts: [{ name: 'mane', isBig: false }] })).toContain(': the mane.');
});

test('a title goes through as text', () => {
  expect(compose({ title: '{{part}} $& <b>' })).toContain('{{part}} $& <b>!');
});

test('a child hears no advice', () => {
  const property = fc.property(anyFindings, findings => {
    expect(compose(findings)).not.toMatch(/try|check|guide/i);
  });
  fc.assert(property, { seed: 1 });
});

test('no sentence is said twice', () => {
  const property = fc.property(anyFindings, anyLevel, (findings, level) => {
    const sentences = compose(findings, level).split(/(?<=[.!]) /);
    expect(new Set(sentences).size).toBe(sentences.length);
  });
  fc.assert(property, { seed: 1 });
});

test('two drawings in a row do not get the same words', () => {
  const property = fc.property(anyFindings, anyLevel, (findings, level) => {
    const first = compose(findings, level);
    expect(compose(findings, level, first)).not.toBe(first);
  });
  fc.assert(property, { seed: 1 });
});
