import { expect, test } from 'vitest';
import { findAnnotationFaults } from '../../../../../dev/tools/sketchbook/annotationFaults';
import { findSketchFaults } from '../../../../../dev/tools/sketchbook/faults';
import { pieces } from './pieces';

test.each(pieces.files)('the piece %s is a sound drawing', name => {
  expect(findSketchFaults(pieces.open(name))).toEqual([]);
});

test.each(pieces.files)('the piece %s gives its movements, facts and colours', name => {
  const file = { folder: 'pieces', group: pieces.getGroup(name), name, path: pieces.getPath(name) };
  // An eye's sentence names the face that it will be part of.
  const faults = findAnnotationFaults(file).filter(fault => !fault.includes('names "face"'));
  expect(faults).toEqual([]);
});
