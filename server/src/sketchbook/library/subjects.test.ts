import { describe, expect, test } from 'vitest';
import { findAnnotationFaults } from '../../../../dev/tools/sketchbook/annotationFaults';
import { findDrawingFaults } from '../../../../dev/tools/sketchbook/faults';
import { SKETCH_FILES } from '../../../../dev/tools/sketchbook/files';
import { getSubjectTexts } from '../../language/idea/vocabulary';
import { subjects } from './subjects';

describe.each(SKETCH_FILES)('$folder $name', file => {
  test('is a sound drawing', () => {
    expect(findDrawingFaults(file)).toEqual([]);
  });

  test('gives its movements, facts and colours', () => {
    expect(findAnnotationFaults(file)).toEqual([]);
  });
});

test('every subject has its words, and all words have their subject', () => {
  expect(Object.keys(getSubjectTexts('en')).sort()).toEqual(subjects.ids.toSorted());
});
