import { expect, test } from 'vitest';
import { cv, withMats } from './openCv';

test('withMats frees its Mats when the work ends', () => {
  const mat = withMats(own => own(new cv.Mat(2, 2, cv.CV_8U)));

  expect(mat.isDeleted()).toBe(true);
});

test('withMats frees its Mats when the work throws', () => {
  const mat = new cv.Mat(2, 2, cv.CV_8U);

  expect(() =>
    withMats(own => {
      own(mat);
      throw new Error('Broken');
    }),
  ).toThrow('Broken');
  expect(mat.isDeleted()).toBe(true);
});
