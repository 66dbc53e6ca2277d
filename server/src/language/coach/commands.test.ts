import { expect, test } from 'vitest';
import { askCoach } from '../../../../dev/testing/coachFixtures';

test.each([
  ['Okay, next one please!', 'next'],
  ['Can we move on?', 'next'],
  ['could you go back a step', 'back'],
  ['say it again Linnet', 'repeat'],
  ['hang on, hang on', 'pause'],
  ['right, carry on', 'resume'],
  ['a bit slower please', 'slower'],
  ['speed up a little', 'faster'],
  ["let's start from scratch", 'restart'],
  ['can you make it simpler', 'easier'],
])('%j is the action %s', (text, action) => {
  expect(askCoach(text).action).toBe(action);
});

test('the pace can be changed in looser words', () => {
  expect(askCoach("whoa, that's much too fast, I can't keep up with you").action).toBe('slower');
});

test.each([
  "I'm not done with it",
  "please don't move on",
  'not the next one',
  "don't go back",
  'is this her back?',
  'are the ears done?',
  'Finished?',
  'what shall I work on next?',
  'the next one looks hard',
  'go back to the zoo',
])('%j does not turn the page', text => {
  expect(['next', 'back']).not.toContain(askCoach(text).action);
});

test.each([
  "don't slow down",
  "I don't want to start over",
  'cheetahs are very fast',
  'my granny is visiting again',
])('%j changes nothing', text => {
  expect(askCoach(text).action).toBeUndefined();
});

test('someone who is not done yet is waited for', () => {
  expect(askCoach("I'm not done").action).toBe('pause');
});

test.each(['start again', 'something easier'])('%j is answered with a question', text => {
  expect(askCoach(text).reply).toMatch(/\?$/);
});

test('there is no going back from the first step', () => {
  expect(askCoach('go back', { step: 0 }).action).toBeUndefined();
});
