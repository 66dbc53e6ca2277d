import { uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import { findLines, reportScene, sketchScene } from '../../../../../dev/testing/scenes';
import { parseScene } from '../../../../../dev/tools/scenes/notation';
import { composeScene } from '../composeScene';

const listPaints = (scene: string, part: string) =>
  uniq(findLines(sketchScene(scene), part).flatMap(shape => shape.colour ?? []));

test('the main paint takes the colour that was asked for', () => {
  expect(listPaints('cat+blue', 'head')).toEqual(['blue']);
});

test('the other paints stay', () => {
  expect(listPaints('dragon+blue', 'wings')).toEqual(listPaints('dragon', 'wings'));
});

test('a darker tone stays darker', () => {
  expect(listPaints('dinosaur+pink', 'legs')).toContain('darkPink');
});

test('a second colour takes the second largest paint', () => {
  expect(listPaints('house+blue+purple', 'roof')).toEqual(['purple']);
});

test('a person keeps their skin', () => {
  expect(listPaints('baby+green', 'head')).toEqual(listPaints('baby', 'head'));
});

test('a colour for an accessory leaves its wearer alone', () => {
  expect(listPaints('cat+hat+green:hat', 'hat')).toContain('green');
  expect(listPaints('cat+hat+green:hat', 'head')).toEqual(['orange']);
});

test("the coach's facts change with the paint", () => {
  const [stripe] = findLines(sketchScene('cat+blue'), 'stripes');
  expect(stripe.facts?.colour).toBe('darkBlue');
});

test('a colour that has nothing to go on is left out', () => {
  expect(reportScene('cat+green:eyes').figures[0].colours).toEqual([]);
});

test('a pencil drawing lacks no colour', () => {
  const idea = parseScene('cat+green:eyes');
  expect(composeScene(idea, 'teen', 0).drawn).toEqual(idea);
});
