import { expect, test } from 'vitest';
import { askCoach } from '../../../../dev/testing/coachFixtures';

test.each([
  ['do you think mine is good', "can't see your page"],
  ['come and look at what I drew', 'You sound proud'],
  ['I really hate this picture', 'look funny halfway'],
  ['will you draw it for me', "can't hold a pencil"],
  ["there's no more room on my page", 'off the page'],
  ['may I add a crown', 'Yes!'],
  ["I haven't got a grey crayon", 'another colour'],
  ['which pencil do I need', 'Any pencil'],
  ['how can I blend it', 'tiny circles'],
  ['hi there Linnet', 'Hello!'],
  ['are you a person', "I'm a computer"],
])('a child who says %j hears %j', (text, words) => {
  expect(askCoach(text).reply).toContain(words);
});

test.each([
  ['do I erase my guidelines now', 'Yes, if you like'],
  ['which way does the light come from', 'top left'],
  ['what does core shadow mean', 'darkest band'],
  ['how do I cross-hatch', 'second layer'],
])('an adult who says %j hears %j', (text, words) => {
  expect(askCoach(text, { level: 'adult' }).reply).toContain(words);
});

test('the same remark twice does not get the same words', () => {
  const { reply } = askCoach('oops');
  expect(askCoach('oops', { turns: [{ role: 'coach', text: reply }] }).reply).not.toBe(reply);
});

test.each(['what is the capital of Peru', 'where is Norway', 'quarterly invoices reconciled'])(
  '%j is not understood, and help with the line at hand is offered',
  text => {
    expect(askCoach(text)).toEqual({
      kind: 'unsure',
      reply: expect.stringMatching(/One ear\.$/),
      parts: ['ears'],
    });
  },
);

test('a question about a term is not answered about the line at hand', () => {
  expect(askCoach('where does the cast shadow go').parts).toBeUndefined();
});
