import { describe, expect, test } from 'vitest';
import type { Box } from '../../../../common/geometry';
import texts from '../../../text/en/photo.json';
import { subjects } from '../../sketchbook/library/subjects';
import type { DetectedFace, DetectedObject } from './detector';
import { findPersonFace, identifySubject } from './identifySubject';

const SUBJECT = { x: 0, y: 0, width: 400, height: 400 };
const MIDDLE = { x: 80, y: 80, width: 160, height: 160 };

const createObject = (label: DetectedObject['label'], score: number, box: Box = SUBJECT) => ({
  label,
  score,
  box,
});
const createFace = (score: number, size = 100): DetectedFace => ({
  score,
  landmarks: [
    { x: 100, y: 100 },
    { x: 100 + size, y: 100 + size },
  ],
});

describe('a face', () => {
  const findFace = (faces: DetectedFace[], objects: DetectedObject[]) =>
    findPersonFace({ faces, objects }, SUBJECT);

  test("on a person is a person's", () => {
    expect(findFace([createFace(0.7)], [createObject('person', 0.6)])).toBeDefined();
  });

  test("on a dog is not a person's, however clear", () => {
    expect(findFace([createFace(0.99)], [createObject('dog', 0.35)])).toBeUndefined();
  });

  test("on a cat in someone's arms is not a person's", () => {
    expect(
      findFace([createFace(0.9)], [createObject('person', 0.8), createObject('cat', 0.4, MIDDLE)]),
    ).toBeUndefined();
  });

  test("on nobody, like a toy's, is not a person's", () => {
    expect(findFace([createFace(0.8)], [])).toBeUndefined();
  });

  test('that is tiny beside the subject makes no portrait', () => {
    expect(findFace([createFace(0.9, 20)], [createObject('person', 0.8)])).toBeUndefined();
  });

  test('that is the biggest in a group is the one drawn', () => {
    const biggest = createFace(0.8, 150);

    expect(findFace([createFace(0.9), biggest], [createObject('person', 0.8)])).toBe(
      biggest.landmarks,
    );
  });
});

describe('a subject', () => {
  const identify = (...objects: DetectedObject[]) =>
    identifySubject({ faces: [], objects }, SUBJECT);

  test('is named when the detector is sure', () => {
    expect(identify(createObject('motorcycle', 0.6)).subject).toBe('motorbike');
  });

  test('is not named on a guess', () => {
    expect(identify(createObject('banana', 0.4)).subject).toBeUndefined();
  });

  test('that is an animal is named when a second look is sure too', () => {
    expect(identify({ ...createObject('dog', 0.6), secondScore: 0.6 }).subject).toBe('dog');
  });

  test.each([
    ['is unsure', 0.4],
    ['finds none', undefined],
  ])('that is an animal gets no name when a second look %s', (_, secondScore) => {
    expect(identify({ ...createObject('dog', 0.9), secondScore })).toEqual({ kind: 'animal' });
  });

  test('is not named after a small thing in front of it', () => {
    expect(identify(createObject('cup', 0.9, MIDDLE)).subject).toBeUndefined();
  });

  test('that is called a bear may be a woolly dog, and gets no name', () => {
    expect(identify(createObject('bear', 0.7))).toEqual({ kind: 'animal' });
  });

  test('is taken for a person even on a guess', () => {
    expect(identify(createObject('person', 0.35)).kind).toBe('person');
  });

  test('that is a group of people is taken for a person', () => {
    expect(identify(createObject('person', 0.7, MIDDLE)).kind).toBe('person');
  });

  test.each([0.35, 0.8])('that scores %d as a bird is one, and so gets no muzzle', score => {
    expect(identify(createObject('bird', score)).kind).toBe('bird');
  });
});

test('the sketchbook has a drawing of everything that a guide can be named after', () => {
  expect(subjects.ids).toEqual(expect.arrayContaining(Object.keys(texts.titles)));
});
