import { expect, test } from 'vitest';
import { CANNED_GUIDE } from '../../../dev/cannedReplies';
import { testBackend } from '../../../dev/testing/backend';
import { say } from '../text/texts';

// The guide's head is a square of 200, its ear a triangle on top, and its tail 300 tall.
const { post } = await testBackend();
const ask = (text: string, more = {}) =>
  post('/coach', { text, guide: CANNED_GUIDE, step: 1, ...more });

test.each([
  ['How big is the tail?', 'About one and a half times as tall as the head.'],
  ['how big is it', 'About half as tall as the head.'],
  ['where do the ears go', 'Find the head. It goes at the top.'],
  ['where does the tail go', 'Find the body. It goes on the right.'],
  ['what shape is the ear', 'like a triangle'],
  ['what shape is the head', 'like a box'],
  ['how many ears', 'just one'],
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

test('a toddler hears no left or right', async () => {
  expect((await ask('where does the tail go', { level: 'toddler' })).reply).toContain(
    'at the side',
  );
});

test('the tail question is measured in German, not refused', async () => {
  const { reply } = await ask('wie groß ist der Schwanz?', { language: 'de-AT' });
  expect(reply).toBe(say('de', 'coach:size.height.oneAndAHalf', { other: 'der Kopf' }));
});

test('with no guide to measure, it does not pretend', async () => {
  expect((await ask('how big is the tail?', { guide: undefined })).reply).toContain("I'm not sure");
});
