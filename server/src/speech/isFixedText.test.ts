import { expect, test } from 'vitest';
import { LANGUAGES } from '../../../common/languages';
import { translate } from '../language/text/texts';
import { isFixedText } from './isFixedText';

test.each(LANGUAGES)('a label and sentences from the tables are ours in %s', language => {
  const label = translate(language, 'parts:head.name').toLocaleUpperCase(language);
  expect(isFixedText(`${label}: ${translate(language, 'errors:busy')}`, language)).toBe(true);
});

test.each(LANGUAGES)('a sentence whose slots hold our names is ours in %s', language => {
  const text = translate(language, 'guide:beside', {
    first: translate(language, 'parts:head.name'),
    second: translate(language, 'parts:tail.name'),
  });
  expect(isFixedText(text, language)).toBe(true);
});

test('our words in a new order are not ours', () => {
  expect(isFixedText('Please try a little moment.', 'en')).toBe(false);
});

test.each(['Biscuit', '0123 456'])('our sentence with "%s" in it is not ours', added => {
  const text = translate('en', 'guide:beside', { first: 'the head', second: added });
  expect(isFixedText(text, 'en')).toBe(false);
});

test('a list of what users say is not ours', () => {
  expect(isFixedText(translate('en', 'subjects:cat.words'), 'en')).toBe(false);
});
