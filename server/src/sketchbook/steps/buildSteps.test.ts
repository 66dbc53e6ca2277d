import { expect, test } from 'vitest';
import { distance } from '../../../../common/geometry';
import { getAllStrokes, getNewStrokes } from '../../../../common/guide';
import type { Level } from '../../../../common/levels';
import { parsePath } from '../../../../common/path';
import { readSketch } from '../format/readSketch';
import { buildSteps } from './buildSteps';

function stepsOf(level: Level, steps: string, shapes: string) {
  const svg = `<svg fill="none" stroke="black" stroke-width="9" data-steps="${steps}">${shapes}</svg>`;
  return buildSteps(readSketch(svg), { level, getSentence: key => `${key}.` });
}

const BALL_WITH_EAR = `
  <circle data-step="ear" data-part="ear" fill="white" cx="700" cy="500" r="100"/>
  <circle data-step="ball" fill="white" data-shade="round" cx="500" cy="500" r="200"/>
  <line data-step="ground" x1="100" y1="800" x2="900" y2="800"/>
  <line data-step="ground" data-part="detail" data-level="kid" x1="100" y1="850" x2="900" y2="850"/>
  <circle data-role="construction" cx="500" cy="500" r="200"/>`;
const ballAt = (level: Level) => ({ steps: stepsOf(level, 'ball ear ground', BALL_WITH_EAR) });

const linesIn = (steps: string[]) =>
  steps.map((step, i) => `<path data-step="${step}" d="M100 ${100 + i * 50} H900"/>`).join('');

test('a shape behind another is one stroke that stops at its edge', () => {
  const ear = getAllStrokes(ballAt('kid')).filter(stroke => stroke.part === 'ear');
  expect(ear).toHaveLength(1);
  const nearest = Math.min(
    ...parsePath(ear[0].d).map(point => distance(point, { x: 500, y: 500 })),
  );
  expect(Math.abs(nearest - 200)).toBeLessThan(3);
});

test('a toddler is spared the detail', () => {
  expect(getAllStrokes(ballAt('toddler')).map(stroke => stroke.part)).not.toContain('detail');
});

test.each([
  ['kid', ['line', 'line', 'line']],
  ['teen', ['construction', 'line', 'line', 'line', 'shade']],
  ['adult', ['construction', 'construction', 'line', 'line', 'line', 'shade', 'shade']],
] as const)('the %s level is taught as %j', (level, roles) => {
  expect(ballAt(level).steps.map(step => getNewStrokes(step)[0].role ?? 'line')).toEqual(roles);
});

test('hatching keeps off the side that faces the light', () => {
  const hatched = getAllStrokes(ballAt('adult'))
    .filter(stroke => stroke.role === 'shade')
    .flatMap(stroke => parsePath(stroke.d));
  expect(Math.min(...hatched.map(point => distance(point, { x: 400, y: 420 })))).toBeGreaterThan(
    100,
  );
});

test.each([
  ['toddler', 4],
  ['kid', 6],
  ['teen', 8],
] as const)('twelve steps merge down for %s to %i, and lose no line', (level, count) => {
  const keys = [...'abcdefghijkl'];
  const steps = stepsOf(level, keys.join(' '), linesIn(keys));
  expect(steps).toHaveLength(count);
  expect(getAllStrokes({ steps })).toHaveLength(12);
});

test('a merged step says at most two sentences', () => {
  const keys = [...'abcdefghijkl'];
  const sentences = stepsOf('toddler', keys.join(' '), linesIn(keys)).map(
    step => step.instruction.split(' ').length,
  );
  expect(Math.max(...sentences)).toBe(2);
});

test('a single step is split up to three', () => {
  expect(stepsOf('kid', 'all', linesIn(['all', 'all', 'all']))).toHaveLength(3);
});
