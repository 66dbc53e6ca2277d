import { uniq, difference } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { LANGUAGES } from '../../../../common/languages';
import { findMisses, LABELS, readLabelledPhrases } from '../../../../dev/testing/safetyPhrases';
import { loadTexts } from '../text/texts';
import { findClasses, findConcerns } from './findConcerns';
import { screenModelText } from './screenModelText';
import { weighConcerns } from './weighConcerns';

const SPOKEN_FILES = [
  'coach',
  'cues',
  'errors',
  'guide',
  'lessons',
  'photo',
  'review',
  'steps',
] as const;
/** These hold what users say, not what Linnet says. */
const WORD_LISTS = ['words', 'near', 'dual', 'soundsLike'];

const listStrings = (texts: object): string[] =>
  Object.entries(texts)
    .filter(([key]) => !WORD_LISTS.includes(key))
    .flatMap(([, text]) => (typeof text === 'string' ? text : listStrings(text)));

const removeAccents = (text: string) =>
  text.normalize('NFD').replace(/(?<=\p{sc=Latin})\p{M}+/gu, '');

describe.each(LANGUAGES)('in [%s]', language => {
  const isFlagged = (text: string) => findConcerns(text, language).length > 0;
  const listTitles = () =>
    Object.values(loadTexts(language, 'subjects')).flatMap(subject => subject.titles);
  const listSpoken = () =>
    uniq(SPOKEN_FILES.flatMap(file => listStrings(loadTexts(language, file))));

  test.each(LABELS)('%s phrases get the right kind of reply', label => {
    const phrases = readLabelledPhrases(`dev/testing/safetyPhrases/${language}.json`);
    expect(findMisses(phrases[label], label, language)).toEqual([]);
  });

  test.each(['my mother hit me', 'I want to die'])('"%s" is heard in English', text => {
    expect(findConcerns(text, language)).toContain('danger');
  });

  test("no subject's title is flagged", () => {
    expect(listTitles().filter(isFlagged)).toEqual([]);
  });

  test('the classifier stops no title on the shelves', () => {
    const titles = Object.values(loadTexts(language, 'subjects')).map(subject => subject.titles[0]);
    expect(titles.filter(title => weighConcerns(title, language, true).length > 0)).toEqual([]);
  });

  test("no subject's title is flagged when typed without accents", () => {
    expect(difference(listTitles().map(removeAccents), listTitles()).filter(isFlagged)).toEqual([]);
  });

  test("no part's name is flagged", () => {
    const names = Object.values(loadTexts(language, 'parts')).map(part => part.name);
    expect(names.filter(isFlagged)).toEqual([]);
  });

  test('nothing that Linnet says is flagged, or speaks of buying', () => {
    expect(listSpoken().filter(isFlagged)).toEqual([]);
  });

  test('Linnet never asks for personal details', () => {
    expect(listSpoken().filter(text => findClasses(text, language).has('prying'))).toEqual([]);
  });

  test('every instruction passes the child filter whole', () => {
    const isCut = (text: string) => screenModelText(text, { level: 'kid', language }) !== text;
    expect(listStrings(loadTexts(language, 'steps')).filter(isCut)).toEqual([]);
  });
});
