import { expect, test } from 'vitest';
import { findAnnotationFaults } from '../../../../../dev/tools/sketchbook/annotationFaults';
import { findSketchFaults } from '../../../../../dev/tools/sketchbook/faults';
import { MOODS } from '../idea';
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

test.each(MOODS)('%s has both kinds of eye and both views of a mouth', mood => {
  const needed = ['eye', 'bigEye', 'mouth.front', 'mouth.side'].map(kind => `${mood}.${kind}`);
  expect(pieces.files).toEqual(expect.arrayContaining(needed));
});
