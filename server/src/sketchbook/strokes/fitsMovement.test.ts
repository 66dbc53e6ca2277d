import { expect, test } from 'vitest';
import type { Movement } from '../format/movements';
import { flattenPath } from '../format/readSketch';
import { fitsForm, runsItsWay } from './fitsMovement';
import { sampleOutline } from './hiddenLines';

const toLine = (path: string) => sampleOutline(flattenPath(path)[0]);

test.each<[Movement, string, string]>([
  ['circle', 'an open line', 'M0 100A100 100 0 0 1 200 100'],
  ['boxWide', 'a tall box', 'M0 0H100V300H0Z'],
  ['sausage', 'a dented shape', 'M0 50H120Q150 0 200 0A60 60 0 0 1 200 120H0A35 35 0 0 1 0 50'],
  ['triangle', 'a hooked beak', 'M140 0Q-10 -10 0 150Q40 90 130 110Q180 60 140 0'],
  ['corners', 'a spiky tuft', 'M0 50L200 0L150 40L260 50L150 60L200 100Z'],
  ['straight', 'a deep curve', 'M0 0Q100 150 200 0'],
  ['across', 'a line with a short final turn', 'M0 0H500V20'],
  ['down', 'a slant', 'M0 0L150 200'],
  ['dash', 'a long line', 'M0 0H200'],
  ['curve', 'a straight line', 'M0 0H200'],
  ['curve', 'more than a quarter turn', 'M0 150Q-20 -20 150 0'],
  ['curveDown', 'a kinked line', 'M0 0V100L55 190'],
  ['curveUnder', 'a curve that only falls', 'M0 0Q80 120 220 125'],
  ['nearlyRound', 'half a circle', 'M0 100A100 100 0 0 1 200 100'],
  ['loopDown', 'a square end', 'M0 0V150H50V0'],
  ['loop', 'a loop with a stroke before it', 'M200 0V60H25A25 25 0 0 0 25 110H200'],
  ['pointUp', 'a point that hangs', 'M0 0L50 150L100 0'],
  ['box', 'a line with three corners', 'M0 0H150L200 50L150 100H0'],
  ['box', 'a line that hardly comes back', 'M0 0V200H70V180'],
  ['bend', 'an even curve', 'M0 0Q200 120 400 0'],
  ['downAcross', 'a line that starts level', 'M0 0L150 60L0 70'],
  ['downAcross', 'a line that ends steeply', 'M60 0L0 150L100 260'],
  ['swerve', 'a single curve', 'M0 0Q100 60 200 0'],
  ['zigzag', 'a straight line', 'M0 0H200'],
  ['zigzag', 'long sides with tiny teeth', 'M0 0H250L240 18H490L480 36H730'],
  ['spiral', 'one loop', 'M0 100C200 100 120 0 80 0C40 0 -40 100 160 100'],
])('%s is false of %s', (movement, _, path) => {
  expect(fitsForm(toLine(path), movement)).toBe(false);
});

test('a final turn that the pencil hides is no corner', () => {
  expect(fitsForm(toLine('M0 0H200V5'), 'across')).toBe(true);
});

test('a line that rises does not go down', () => {
  expect(runsItsWay(toLine('M0 200V0'), 'down')).toBe(false);
});

test('a line that runs mostly across does not go up', () => {
  expect(runsItsWay(toLine('M0 60Q120 -20 300 0'), 'curveUp')).toBe(false);
});
