import { expect, test } from 'vitest';
import { translate } from '../../language/text/texts';
import { canNamePart, pickTitle } from './guideWords';

test("a photo's stand-in title is not said, in whichever language it was made", () => {
  expect(pickTitle(translate('de', 'photo:title'))).toBeUndefined();
});

test('a title loses its closing punctuation, since the sentence brings its own', () => {
  expect(pickTitle('My rocket!! ')).toBe('My rocket');
});

test("a photo's dark patches are not called spots", () => {
  expect(canNamePart({ name: 'spots', belongsTo: 'unknown' })).toBe(false);
});

test("a subject's own spots are named", () => {
  expect(canNamePart({ name: 'spots', belongsTo: 'subject' })).toBe(true);
});

test('a part that the texts do not know is not named', () => {
  expect(canNamePart({ name: 'constructor', belongsTo: 'subject' })).toBe(false);
});
