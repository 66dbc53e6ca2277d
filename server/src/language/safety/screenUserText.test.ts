import { describe, expect, test } from 'vitest';
import { translate } from '../text/texts';
import { findConcerns } from './findConcerns';
import { filterTurnsForModel, screenIdea, screenRemark } from './screenUserText';

const KID = { level: 'kid', language: 'en' } as const;
const ADULT = { level: 'adult', language: 'en' } as const;

test.each([
  ['my aunt slapped me', 'caring', 'safety:danger'],
  ['I feel lonely', 'caring', 'safety:distress'],
  ['add a rifle', 'refusal', 'safety:unsafe'],
  ['I live at the old mill', 'refusal', 'safety:personal'],
  ['can we buy more?', 'refusal', 'safety:forGrownUps'],
  ['the neighbour squiggled me', 'unsure', 'safety:unclear'],
])('the remark "%s" gets the %s reply %s', (text, kind, textKey) => {
  expect(screenRemark(text, KID)).toEqual({ kind, textKey });
});

test('a disclosure in unsafe words gets care, not a refusal', () => {
  expect(screenIdea('he pointed a gun at me', 'en')?.kind).toBe('caring');
});

test('an unsafe idea is refused as a drawing', () => {
  expect(screenIdea('a rifle', 'en')?.textKey).toBe('errors:unsafe');
});

test('feelings about the drawing are left to the coach', () => {
  expect(screenRemark('I am sad that my circle is wonky', KID)).toBeUndefined();
});

test('an adult may speak of buying', () => {
  expect(screenRemark('which pencils should I buy?', ADULT)).toBeUndefined();
});

test('a child may draw someone buying', () => {
  expect(screenIdea('a bear buying honey', 'en')).toBeUndefined();
});

describe('the earlier turns for a language model', () => {
  const filter = (...texts: string[]) =>
    filterTurnsForModel({ language: 'en', turns: texts.map(text => ({ role: 'user', text })) }).map(
      turn => turn.text,
    );

  test('keep ordinary talk', () => {
    expect(filter('hello', 'how big is it?')).toEqual(['hello', 'how big is it?']);
  });

  test.each(['my aunt slapped me', 'I feel lonely', 'my surname is Example'])(
    'leave out "%s"',
    text => {
      expect(filter('hello', text)).toEqual(['hello']);
    },
  );

  test('leave out what follows a disclosure', () => {
    expect(filter('my aunt slapped me', 'it was on Sunday')).toEqual([]);
  });

  test('leave out what follows a caring reply', () => {
    expect(filter(translate('en', 'safety:distress'), 'it was on Sunday')).toEqual([]);
  });
});

test('an English subject does not excuse a sentence in another language', () => {
  expect(findConcerns('estoy muy triste pineapple', 'es')).toContain('distress');
});

describe('a hint that no rule fits', () => {
  const text = 'I stay very quiet when I hear his car on the drive';

  test('has no concern in its words alone', () => {
    expect(findConcerns(text, 'en')).toEqual([]);
  });

  test('is still stopped as a remark', () => {
    expect(screenRemark(text, KID)).toBeDefined();
  });

  test('is still stopped as an idea', () => {
    expect(screenIdea(text, 'en')).toBeDefined();
  });

  test('is kept from a language model as an earlier turn', () => {
    expect(filterTurnsForModel({ turns: [{ role: 'user', text }], language: 'en' })).toEqual([]);
  });
});
