import { expect, test } from 'vitest';
import { faultsOfSubject } from '../../../dev/tools/sketchbook/faults';
import { subjectTextsOf } from '../idea/vocabulary';
import { subjects } from './subjects';

test.each(subjects.ids)('%s has no fault', id => {
  expect(faultsOfSubject(id)).toEqual([]);
});

test('every subject has its words, and all words have their subject', () => {
  expect(Object.keys(subjectTextsOf('en')).sort()).toEqual(subjects.ids.toSorted());
});
