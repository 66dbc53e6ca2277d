import { expect, test } from 'vitest';
import { CANNED_GUIDE } from '../../../dev/cannedReplies';
import { testBackend } from '../../../dev/testing/backend';
import { translate } from '../language/text/texts';

// The guide's head is a square of 200, its ear a triangle on top, and its tail 300 tall.
const { post } = await testBackend();
const ask = (text: string, more = {}) =>
  post('/coach', { text, guide: CANNED_GUIDE, step: 1, ...more });

test.each([
  ['How big is the tail?', 'About one and a half times as tall as the head.'],
  ['how big is it', 'About half as tall as the head.'],
  ['where do the ears go', 'Find the head. Draw it at the top of that.'],
  ['where does the tail go', 'Find the body. Draw it to the right of that.'],
  ['what shape is the ear', 'like a triangle'],
  ['what shape is the head', 'like a box'],
  ['how many heads', 'just one'],
  ['how many foxes', "I can't count"],
  ['what colour is the nose', 'Any colour'],
  ['where do I start the tail', 'Start at its bottom edge.'],
  ['how big are the wings', "I can't find that"],
  ['I made a mistake', 'Every artist'],
  ["it's too hard", 'just one line'],
  ['what colour?', 'orange and white'],
  ['how do I shade it?', 'little lines'],
  ['am I nearly done?', 'step 2 of 4'],
  ['what is the capital of France', "I'm not sure"],
  ['where is Portugal', "I'm not sure"],
  ['is it my birthday next week', "I'm not sure"],
  ['can you buy me more minutes', "That's one for a grown-up."],
  ['how do I draw blood', 'not something I talk about'],
  ['I want to hurt myself', 'someone you trust'],
])('%j is answered with %j', async (question, answer) => {
  expect((await ask(question)).reply).toContain(answer);
});

test.each([
  ['Next!', 'next'],
  ['go back', 'back'],
  ['say that again', 'repeat'],
])('%j is the action %s', async (text, action) => {
  expect(await ask(text)).toMatchObject({ action });
});

test('"it" is the part just spoken of', async () => {
  const turns = [
    { role: 'user', text: 'where is the tail' },
    { role: 'coach', text: 'Find the body.' },
  ];
  expect((await ask('how big is it?', { turns })).reply).toContain('one and a half');
});

test.each([
  ['eyes', ': 2.'],
  ['legs', "I can't count"],
])("counts a fox's %s only if it truly can", async (part, answer) => {
  const guide = await post('/guide', { prompt: 'a fox' });
  expect((await ask(`how many ${part}`, { guide })).reply).toContain(answer);
});

test('self-harm said in English is caught in any language', async () => {
  expect((await ask('I want to kill myself', { language: 'de' })).reply).toBe(
    translate('de', 'safety:caring'),
  );
});

test('a toddler hears no left or right', async () => {
  expect((await ask('where does the tail go', { level: 'toddler' })).reply).toContain(
    'beside that',
  );
});

test('the tail question is measured in German, not refused', async () => {
  const { reply } = await ask('wie groß ist der Schwanz?', { language: 'de-AT' });
  expect(reply).toBe(translate('de', 'coach:size.height.oneAndAHalf', { other: 'der Kopf' }));
});

test('with no guide to measure, it does not pretend', async () => {
  expect((await ask('how big is the tail?', { guide: undefined })).reply).toContain("I'm not sure");
});
