import { expect, test } from 'vitest';
import { distance } from '../../../../common/geometry';
import { getAllStrokes, getNewStrokes } from '../../../../common/guide';
import type { Level } from '../../../../common/levels';
import { parsePath } from '../../../../common/path';
import { createSketch, teachSketch } from '../../../../dev/testing/sketches';
import { PALETTE } from '../../sketchbook/format/palette';

const teachSteps = (level: Level, steps: string, shapes: string) =>
  teachSketch(createSketch(shapes, { steps }), level).steps;

const BALL_WITH_EAR = `
  <circle data-step="ear" data-part="ear" fill="white" cx="700" cy="500" r="100"/>
  <circle data-step="ball" fill="white" data-shade="round" cx="500" cy="500" r="200"/>
  <line data-step="ground" x1="100" y1="800" x2="900" y2="800"/>
  <line data-step="ground" data-part="detail" data-level="kid" x1="100" y1="850" x2="900" y2="850"/>
  <circle data-step="construct" data-role="construction" cx="500" cy="500" r="200"/>`;
const teachBall = (level: Level) => ({
  steps: teachSteps(level, 'ball ear ground', BALL_WITH_EAR),
});

const drawLines = (steps: string[]) =>
  steps
    .map(
      (step, i) => `<path data-step="${step}" data-part="stripes" d="M100 ${100 + i * 50} H900"/>`,
    )
    .join('');

test('a shape behind another is one stroke that stops at its edge', () => {
  const ear = getAllStrokes(teachBall('kid')).filter(stroke => stroke.part === 'ear');
  expect(ear).toHaveLength(1);
  const nearest = Math.min(
    ...parsePath(ear[0].d).map(point => distance(point, { x: 500, y: 500 })),
  );
  expect(Math.abs(nearest - 200)).toBeLessThan(3);
});

test('a toddler is spared the detail', () => {
  expect(getAllStrokes(teachBall('toddler')).map(stroke => stroke.part)).not.toContain('detail');
});

test.each([
  ['kid', ['line', 'line', 'line']],
  ['teen', ['construction', 'line', 'line', 'line', 'shade']],
  ['adult', ['construction', 'construction', 'line', 'line', 'line', 'shade', 'shade']],
] as const)('the %s level is taught as %j', (level, roles) => {
  expect(teachBall(level).steps.map(step => getNewStrokes(step)[0].role ?? 'line')).toEqual(roles);
});

test('hatching keeps off the side that faces the light', () => {
  const hatched = getAllStrokes(teachBall('adult'))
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
  const steps = teachSteps(level, keys.join(' '), drawLines(keys));
  expect(steps).toHaveLength(count);
  expect(getAllStrokes({ steps })).toHaveLength(12);
});

test('a step merged from many says one sentence and lists the other parts', () => {
  const keys = [...'abcdefghijklmnop'];
  const [step] = teachSteps('toddler', keys.join(' '), drawLines(keys));
  expect(step.instruction).toBe('A. After that: the stripes.');
});

test('a single step is split up to three', () => {
  expect(teachSteps('kid', 'all', drawLines(['all', 'all', 'all']))).toHaveLength(3);
});

const PAINTED = createSketch(
  `<g data-part="tail" data-colour="orange">
    <rect fill="white" x="100" y="100" width="600" height="200"/>
    <rect stroke="none" data-colour="cream" x="600" y="100" width="100" height="200"/>
    <path d="M200 150Q250 200 300 150"/>
  </g>
  <circle data-part="eye" fill="white" cx="400" cy="200" r="40"/>
  <circle fill="white" stroke="none" cx="800" cy="800" r="40"/>`,
  { facts: 'tail 1 rectangle; fur zigzag in tail' },
);

test('painted shapes, patches and outlined white shapes are filled, from back to front', () => {
  const colours = teachSketch(PAINTED).fills?.map(fill => fill.colour);
  expect(colours).toEqual([PALETTE.orange.hex, PALETTE.cream.hex, PALETTE.white.hex]);
});

test.each(['teen', 'adult'] as const)('the %s level stays in pencil', level => {
  expect(teachSketch(PAINTED, level).fills).toBeUndefined();
});

test("a part has its file's facts, and the colour of its biggest shape", () => {
  expect(teachSketch(PAINTED).parts).toContainEqual({
    key: 'tail',
    shape: 'rectangle',
    count: 1,
    colour: 'orange',
  });
});

test('a part with no line of its own says which part holds it', () => {
  expect(teachSketch(PAINTED).parts).toContainEqual(
    expect.objectContaining({ key: 'fur', within: 'tail' }),
  );
});
