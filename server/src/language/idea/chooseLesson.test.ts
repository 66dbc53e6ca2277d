import { expect, test } from 'vitest';
import type { Level } from '../../../../common/levels';
import { chooseLesson } from './chooseLesson';
import { readIdea } from './readIdea';

const choose = (text: string, level: Level, attempt = 0) =>
  chooseLesson(text, readIdea(text, 'en'), { level, language: 'en', attempt });

test.each<[string, string, Level, string]>([
  ['what only a lesson draws reaches it at any level', 'teach me a sphere', 'kid', 'sphere'],
  ['an older learner gets the study of a subject', 'a light house', 'adult', 'lighthouse'],
  ['a plural with no number gets the study of one', 'lighthouses', 'adult', 'lighthouse'],
  ['the learner’s own level comes first', 'a cuppa', 'adult', 'cupAndSaucer'],
  ['a style takes a child to a study', 'a lifelike lighthouse', 'kid', 'lighthouse'],
  ['a style chooses among a subject’s drawings', 'an eye, anime style', 'adult', 'mangaEye'],
])('%s: %j', (_, text, level, lessonId) => {
  expect(choose(text, level)).toEqual({ lessonId });
});

test.each<[string, string, Level]>([
  ['a child who names a subject', 'a lighthouse', 'kid'],
  ['a kid who happens to use a study’s words', 'a bird on a branch', 'kid'],
  ['a toddler, whatever the style', 'a lifelike lighthouse', 'toddler'],
  ['someone who asks for cute', 'a cute lighthouse', 'adult'],

  ['an idea with a number', 'two lighthouses', 'adult'],
  ['an idea with a mood', 'a sad wolf', 'teen'],
  ['an idea with a setting', 'a wolf in the snow', 'teen'],
  ['an idea with more in it than the lesson', 'a seal with a sphere', 'teen'],
])('the sketchbook serves %s: %j', (_, text, level) => {
  expect(choose(text, level)).toBeUndefined();
});

test('"Try again" moves on from the last study to the sketchbook', () => {
  expect(choose('a lighthouse', 'adult', 1)).toBeUndefined();
});

test('another level’s manga study does not come unasked', () => {
  const offered = [0, 1, 2].map(attempt => choose('an eye', 'adult', attempt)?.lessonId);
  expect(offered).not.toContain('mangaEye');
});

test('a study that stands in for something else says so', () => {
  expect(choose('a coyote', 'teen')?.note).toContain('closest');
});

test('a lesson in another style than was asked for says so', () => {
  expect(choose('a manga sphere', 'teen')?.note).toContain('manga');
});
