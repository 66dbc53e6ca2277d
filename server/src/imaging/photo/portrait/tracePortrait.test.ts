import { expect, test } from 'vitest';
import { getCentre, type Point } from '../../../../../common/geometry';
import { parsePath } from '../../../../../common/path';
import {
  FUR,
  listPartLines,
  measureStrokes,
  traceScene,
} from '../../../../../dev/testing/photoScenes';
import { createPortrait } from '../../../../../dev/testing/portraitScene';
import { isValidGuide } from '../../../sketchbook/steps/validGuide';

const toddler = await traceScene(createPortrait(), 'toddler');
const kid = await traceScene(createPortrait(), 'kid');
const teen = await traceScene(createPortrait(), 'teen');

test("an adult's portrait is a valid guide", async () => {
  expect(isValidGuide(await traceScene(createPortrait(), 'adult'), 'adult')).toBe(true);
});

test.each(['head', 'hair', 'eyes', 'eyebrows', 'nose', 'mouth'])(
  'even a toddler draws the %s',
  part => {
    expect(listPartLines(toddler.strokes, part)).not.toEqual([]);
  },
);

test('a toddler hears at most eight words a step', () => {
  const wordCounts = toddler.steps.map(({ instruction }) => instruction.split(' ').length);

  expect(Math.max(...wordCounts)).toBeLessThanOrEqual(8);
});

test('a teen starts with the head and its placement lines', () => {
  const labels = teen.steps[0].cues?.map(({ text }) => text.split(',')[0]);

  expect(labels).toEqual(['The head', 'The middle', 'The eyes', 'The nose', 'The mouth']);
});

test('the eyes sit on their placement line', () => {
  const [, , eyeLine] = teen.steps[0].strokes;
  const line = measureStrokes([eyeLine]);
  const eyes = measureStrokes(listPartLines(teen.strokes, 'eyes'));

  expect(Math.abs(getCentre(line).y - getCentre(eyes).y)).toBeLessThan(5);
});

test('a crease on the skin is not drawn', async () => {
  const marks =
    '<path d="M150 185 Q148 220 165 245" fill="none" stroke="#6b4530" stroke-width="3"/>';

  const { strokes } = await traceScene(createPortrait({ marks }));

  expect(listPartLines(strokes, 'innerLines')).toEqual([]);
});

test('dark hair is hatched', () => {
  expect(teen.strokes).toContainEqual(expect.objectContaining({ part: 'hair', role: 'shade' }));
});

test('a bald head gets no hair', async () => {
  const { strokes } = await traceScene(createPortrait({ hair: '' }), 'teen');

  expect(listPartLines(strokes, 'hair')).toEqual([]);
});

test('shade on the crown of a bald head is not drawn as a cap', async () => {
  const marks = '<path d="M166 97 A70 95 0 0 1 234 97 Z" fill="#2a1a10"/>';

  const { strokes } = await traceScene(createPortrait({ skin: '#8a5a3c', hair: '', marks }));

  expect(listPartLines(strokes, 'hair')).toEqual([]);
});

test('round hair is not closed into a circle across the face', async () => {
  const { strokes } = await traceScene(
    createPortrait({ hair: '<circle cx="200" cy="120" r="105"/>' }),
  );

  const isOnFace = ({ x, y }: Point) => Math.abs(x - 500) < 50 && y > 500;
  const hair = listPartLines(strokes, 'hair').flatMap(({ d }) => parsePath(d));
  expect(hair.filter(isOnFace)).toEqual([]);
});

test('dark skin is not hatched as shadow', async () => {
  const { strokes } = await traceScene(createPortrait({ skin: '#5a3825' }), 'teen');

  expect(strokes).not.toContainEqual(expect.objectContaining({ part: 'face', role: 'shade' }));
});

test.each(['glasses', 'beard'])('a bare face gets no %s', part => {
  expect(listPartLines(kid.strokes, part)).toEqual([]);
});

test('a bar across the top of the nose gives glasses', async () => {
  const { strokes } = await traceScene(
    createPortrait({ marks: '<rect x="185" y="163" width="30" height="4"/>' }),
  );

  expect(listPartLines(strokes, 'glasses')).not.toEqual([]);
});

test('a dark, rough chin gives a beard', async () => {
  const marks = `<clipPath id="chin"><ellipse cx="200" cy="256" rx="40" ry="19"/></clipPath>
    <g clip-path="url(#chin)"><rect width="400" height="400" fill="#201510"/>${FUR}${FUR}</g>`;

  const { strokes } = await traceScene(createPortrait({ marks }));

  expect(listPartLines(strokes, 'beard')).not.toEqual([]);
});

test('a face that the cut-out misses is still drawn', async () => {
  const { strokes } = await traceScene({ ...createPortrait(), subject: '' }, 'teen');

  expect(listPartLines(strokes, 'head')).not.toEqual([]);
});

test('the same photo gives the same guide', async () => {
  expect(await traceScene(createPortrait(), 'kid')).toEqual(kid);
});

test('a face in profile is not drawn as a portrait', async () => {
  const scene = createPortrait();
  const faces = scene.faces?.map(face => ({
    ...face,
    landmarks: face.landmarks.map(({ x, y }) => ({ x: 100 + x / 4, y })),
  }));

  expect((await traceScene({ ...scene, faces })).subject).toBeUndefined();
});
