import { expect, test } from 'vitest';
import { findSubjectFaults } from '../../../../dev/tools/sketchbook/faults';
import { getSubjectTexts } from '../../language/idea/vocabulary';
import { subjects } from './subjects';

test.each(subjects.ids)('%s has no fault', id => {
  expect(findSubjectFaults(id)).toEqual([]);
});

test('every subject has its words, and all words have their subject', () => {
  expect(Object.keys(getSubjectTexts('en')).sort()).toEqual(subjects.ids.toSorted());
});
