import { expect, test } from 'vitest';
import type { Movement } from '../format/movements';
import { flattenPath } from '../format/readSketch';
import { classifyLine } from './classifyLine';
import { fitsForm } from './fitsMovement';
import { sampleOutline } from './hiddenLines';
import { splitLine } from './splitLine';

const toLine = (path: string) => sampleOutline(flattenPath(path)[0]);

const EXAMPLES: [Movement, string][] = [
  ['down', 'M0 0V200'],
  ['across', 'M200 0H0'],
  ['slantUp', 'M0 200L200 0'],
  ['dash', 'M0 0V30'],
  ['curveUnder', 'M0 0Q100 60 200 0'],
  ['arch', 'M0 100A100 100 0 0 1 200 100'],
  ['loopDown', 'M0 0V150A30 30 0 0 0 60 150V0'],
  ['pointUp', 'M0 150L50 0L100 150'],
  ['boxDown', 'M0 0V100H200V0'],
  ['downAcross', 'M0 0V150H150'],
  ['swerveDown', 'M0 0C80 80 -80 160 0 240'],
  ['wave', 'M0 0Q40 -40 80 0T160 0T240 0T320 0'],
  ['zigzag', 'M0 0L40 50L80 0L120 50L160 0'],
  ['scallops', 'M0 0Q30 60 60 0Q90 60 120 0Q150 60 180 0'],
  ['battlements', 'M0 0H40V40H80V0H120V40H160V0H200'],
  ['circle', 'M0 0A80 80 0 0 0 0 160A80 80 0 0 0 0 0'],
  ['ovalWide', 'M0 0A160 80 0 0 0 0 160A160 80 0 0 0 0 0'],
  ['boxTall', 'M0 0H100V300H0Z'],
  ['triangle', 'M100 0L200 170H0Z'],
  ['leaf', 'M0 0Q80 100 0 200Q-80 100 0 0'],
];

test.each(EXAMPLES)('%s is told from its line', (movement, path) => {
  expect(classifyLine(toLine(path))).toBe(movement);
});

test.each(EXAMPLES)('%s is true of its own line', (movement, path) => {
  expect(fitsForm(toLine(path), movement)).toBe(true);
});

test('a curve that only falls is not said to dip', () => {
  expect(classifyLine(toLine('M0 0Q80 120 220 125'))).toBe('curveDown');
});

test('a line with no simple form is cut into pieces that have one', () => {
  const tShirt = toLine('M200 0L60 80L110 170L200 130V420H440V130L530 170L580 80L440 0');
  expect(splitLine(tShirt).map(classifyLine)).not.toContain('follow');
});

test('a big circle is not cut', () => {
  expect(splitLine(toLine('M0 0A400 400 0 0 0 0 800A400 400 0 0 0 0 0'))).toHaveLength(1);
});
