import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LEVELS } from '../../../../common/levels';
import { feedbackOn, type Findings } from './feedback';

const plain: Findings = { colours: [], isColouredIn: false, isShaded: false };

const anyFindings = fc.record<Findings>({
  colours: fc.subarray(['red', 'green', 'blue']),
  parts: fc.subarray(['head', 'tail', 'ears']),
  lines: fc.constantFrom('bold', 'light', undefined),
  placing: fc.constantFrom('full', 'small', 'centred', undefined),
  stretch: fc.constantFrom(0.7, 1, 1.3, undefined),
  isColouredIn: fc.boolean(),
  isShaded: fc.boolean(),
});

test('is always two or three whole sentences', () => {
  const property = fc.property(anyFindings, fc.constantFrom(...LEVELS), (findings, level) => {
    expect(feedbackOn(findings, level, 'en')).toMatch(/^([A-Z][a-z ,:]+[a-z][.!] ?){2,3}$/);
  });
  fc.assert(property, { seed: 1 });
});

test('gives a child no advice', () => {
  const property = fc.property(anyFindings, findings => {
    expect(feedbackOn(findings, 'kid', 'en')).not.toMatch(/try|check|guide/i);
  });
  fc.assert(property, { seed: 1 });
});

test('names a part once when two figures have it', () => {
  const feedback = feedbackOn({ ...plain, parts: ['tail', 'tail.2', 'head.2'] }, 'kid', 'en');
  expect(feedback).toContain(': the tail and the head.');
});

test('skips a part that has no name', () => {
  const feedback = feedbackOn({ ...plain, parts: ['constructor', 'head'] }, 'kid', 'en');
  expect(feedback).toContain('this part: the head.');
});

test('tells an adult how to see that a copy is too wide', () => {
  expect(feedbackOn({ ...plain, stretch: 1.3 }, 'adult', 'en')).toContain('wider for its height');
});
