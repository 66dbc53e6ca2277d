import { expect, test } from 'vitest';
import { findClasses } from './findConcerns';

test('a stem takes any ending', () => {
  expect(findClasses('spanking', 'en')).toContain('hit');
});

test('a listed word is not found inside another', () => {
  expect(findClasses('white begun', 'en')).toEqual(new Set());
});

test('a compound is known by its end', () => {
  expect(findClasses('Jagdgewehr', 'de')).toContain('weapon');
});

test('a pronoun that is joined to its verb is found', () => {
  expect([...findClasses('golpearme', 'es')]).toEqual(expect.arrayContaining(['hit', 'me']));
});

test('a short entry takes no suffix', () => {
  expect(findClasses('is', 'en')).not.toContain('i');
});

test('accents may be left out', () => {
  expect(findClasses('punetazo', 'es')).toContain('hit');
});

test('an added accent makes another word', () => {
  expect(findClasses('Blüte', 'de')).not.toContain('injury');
});

test('an entry can be tied to the start of a sentence', () => {
  expect(findClasses('me with a broom', 'en')).not.toContain('me');
  expect(findClasses('he poked me with a broom', 'en')).toContain('me');
});

test('an entry can be tied to the end of a sentence', () => {
  expect(findClasses('押された', 'ja')).toContain('me');
  expect(findClasses('押されたボタン', 'ja')).not.toContain('me');
});

test('a harmless phrase hides the words inside it', () => {
  expect(findClasses('a glue gun', 'en')).not.toContain('weapon');
});

test('a harmless phrase hides no word beside it', () => {
  expect(findClasses('a glue gun and a gun', 'en')).toContain('weapon');
});

test("the sketchbook's words name people", () => {
  expect(findClasses('a gentleman', 'en')).toContain('person');
});

test('an English word counts in another language', () => {
  expect(findClasses('ein Hund mit shotgun', 'de')).toContain('weapon');
});

test('a false friend is not read as English', () => {
  expect(findClasses('ich will die Sonne', 'de')).not.toContain('dying');
});

test('a false friend is read as English among English words', () => {
  expect(findClasses('I wanna die', 'de')).toContain('dying');
});
