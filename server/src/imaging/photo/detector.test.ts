import { describe, expect, test, vi } from 'vitest';
import { renderPhoto, WALL } from '../../../../dev/testing/photoScenes';
import { createPortrait } from '../../../../dev/testing/portraitScene';
import { addSecondScore, loadDetector, type DetectedObject } from './detector';
import { EYES } from './portrait/landmarks';

const FEATURES = `<g fill="white"><ellipse cx="170" cy="166" rx="14" ry="7"/><ellipse cx="230" cy="166" rx="14" ry="7"/></g>
  <circle cx="170" cy="166" r="6"/><circle cx="230" cy="166" r="6"/>
  <path d="M150 150 Q168 141 188 148 M250 150 Q232 141 212 148" fill="none" stroke="#321" stroke-width="5"/>
  <path d="M185 208 Q200 218 215 208" fill="none" stroke="#8a5a3c" stroke-width="4"/>
  <ellipse cx="200" cy="238" rx="24" ry="8" fill="#a8483f"/>`;

const download = vi.spyOn(globalThis, 'fetch');
const detect = await loadDetector();
const portrait = await renderPhoto(createPortrait({ marks: FEATURES }).shows);

test('loading the models downloads nothing', () => {
  expect(download).not.toHaveBeenCalled();
});

test("an eye's landmark lies on the eye, in a photo that is not square", async () => {
  const height = 320;
  const upperPart = {
    ...portrait,
    height,
    data: portrait.data.subarray(0, portrait.width * height * 3),
  };

  const { faces } = await detect(upperPart);

  const leftEye = faces[0].landmarks[EYES[0].irisCentre];
  expect(Math.hypot(leftEye.x - 170, leftEye.y - 166)).toBeLessThan(6);
});

test("one photo's face is not reported for the next", async () => {
  await detect(portrait);

  expect((await detect(await renderPhoto(WALL))).faces).toEqual([]);
});

describe('a second look', () => {
  const box = { x: 0, y: 0, width: 100, height: 100 };
  const dog: DetectedObject = { label: 'dog', score: 0.6, box };

  test('gives its score to the same animal in the same place', () => {
    expect(addSecondScore(dog, [{ ...dog, score: 0.8 }]).secondScore).toBe(0.8);
  });

  test('gives none when it sees another kind of animal', () => {
    expect(addSecondScore(dog, [{ ...dog, label: 'sheep' }]).secondScore).toBeUndefined();
  });

  test('gives none when it sees that kind somewhere else', () => {
    expect(addSecondScore(dog, [{ ...dog, box: { ...box, x: 300 } }]).secondScore).toBeUndefined();
  });
});
