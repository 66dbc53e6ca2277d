import { expect, test, vi } from 'vitest';
import { getAllStrokes } from '../../../../common/guide';
import { LANGUAGES } from '../../../../common/languages';
import { LEVELS, MAX_STEPS } from '../../../../common/levels';
import { testBackend } from '../../../../dev/testing/backend';
import { createPlainReading } from '../../language/idea/readIdea';
import { buildTitle } from '../../language/idea/titles';

const { post } = await testBackend();
const requestGuide = (prompt: string, more = {}) => post('/guide', { prompt, ...more });
const requestPicture = async (prompt: string, more = {}) =>
  JSON.stringify(getAllStrokes(await requestGuide(prompt, more)));

test.each([
  ['a fox in the snow', 'A fox in the snow'],
  ['  A FÓX,   in the ＳＮＯＷ!! ', 'A fox in the snow'],
  ['um a a dinosaur a big one', 'A dinosaur'],
  ['can we draw a doggy please', 'A dog'],
  ['a kitty no wait a bunny', 'A rabbit'],
  ['a dog, not a cat', 'A dog'],
  ['an elefant wearing a hat', 'An elephant with a hat'],
  ['a baby elephant', 'An elephant'],
  ['a cat with two eyes', 'A cat'],
  ['hot dog', 'A hot dog'],
  ['٣ cats', 'Three cats'],
  ['a butterfly and a flower', 'A butterfly and a flower'],
  ['a princess riding a unicorn', 'A princess on a unicorn'],
  ['shooting star', 'A shooting star'],
  ['killer whale', 'An orca'],
  ['a knight with a sword', 'A knight with a sword'],
])('%j gives %j, with nothing to own up to', async (prompt, expected) => {
  const { title, note } = await requestGuide(prompt);
  expect({ title, note }).toEqual({ title: expected });
});

test.each([
  ['a whippet', 'A dog'],
  ['a sea lion', 'A seal'],
])('says that %j gets the nearest thing', async (prompt, title) => {
  expect(await requestGuide(prompt)).toMatchObject({
    title,
    note: expect.stringContaining('closest'),
  });
});

test('the note names a figure that a toddler’s page has no room for', async () => {
  const { note } = await requestGuide('a cat and a dog and a pig and an owl', { level: 'toddler' });
  expect(note).toContain('an owl');
});

test('a study is merged down to the steps that a kid may have', async () => {
  const { lessonId, steps } = await requestGuide('a realistic wolf', { level: 'kid' });
  expect([lessonId, steps.length]).toEqual(['wolf', MAX_STEPS.kid]);
});

test('an idea that is asked again gets the same guide and the same note', async () => {
  const prompt = 'a purple cat in a car and a sad dog';
  const first = await requestGuide(prompt);
  expect(await requestGuide(prompt)).toEqual(first);
});

test('an idea that is a lesson gets that lesson’s guide', async () => {
  expect(await requestGuide('a sphere')).toMatchObject({ title: 'Sphere', lessonId: 'sphere' });
});

test('a guide carries its cues, fills and parts', async () => {
  const guide = await requestGuide('a fox');
  expect([guide.steps[0].cues, guide.fills, guide.parts]).not.toContain(undefined);
});

test('a famous character gets near choices, and is never put to a language model', async () => {
  const languageModel = vi.fn();
  const backend = await testBackend({ languageModel });
  const { suggestionIds } = await backend.post('/guide', { prompt: 'Batman' });
  expect(suggestionIds).toEqual(['superhero', 'bat', 'racingCar']);
  expect(languageModel).not.toHaveBeenCalled();
});

test.each([
  ['my son wants a tractor for Grandad', 'A tractor'],
  ['a dog called Biscuit', 'A dog'],
])('the chatter in %j gives %j', async (prompt, title) => {
  expect(await requestGuide(prompt)).toMatchObject({ title });
});

test.each([
  ['the last noun of a compound is its subject', 'a peacock feather', 'A feather'],
  ['a face is drawn with its owner', 'a tiger face', 'A tiger'],
  ['the word after a pet is its name', 'my rabbit Cookie', 'A rabbit'],
  ['a role after an animal is its costume', 'a penguin wizard', 'A penguin with a wizard hat'],
  ['the more exact half of a compound wins', 'a flamingo bird', 'A flamingo'],
  ['a place after a subject is its setting', 'a duck pond', 'A duck in the pond'],
  ['an owner is not drawn', "a witch's black cat", 'A cat'],
  ['a restatement replaces the general word', 'a dinosaur, the t rex one', 'A T. rex'],
  ['a general word and its kind may stand together', 'a bird and an owl', 'A bird and an owl'],
  ['a fresh request replaces an earlier sentence', 'The dog is out. Can I draw a fox?', 'A fox'],
  [
    'a correction that adds a detail keeps the subject',
    'a cat, actually with a hat',
    'A cat with a hat',
  ],
  ['a negation ends at the comma', 'why ever not, a cat with a hat', 'A cat with a hat'],
  ['where the idea came from is not drawn', 'at school we saw an owl', 'An owl'],
  ["a parent's child is the one who asks", 'my toddler is dinosaur mad', 'A dinosaur'],
  ['a slip in half of a name keeps the whole name', 'a guinnea pig', 'A guinea pig'],
  ['a child named with another is drawn', 'my son and his dog', 'A boy and a dog'],
  ['a plural needs no listing', 'two whippets', 'Two dogs'],
  ['a description stands for a name', 'the dinosaur with three horns', 'A triceratops'],
])('%s: %j', async (_, prompt, title) => {
  expect(await requestGuide(prompt)).toMatchObject({ title });
});

test.each([
  ['a subject named alone after chatter', 'the bus is delayed, so quick, a fish', /^A fish/],
  ['something to wear that is named first', 'a crown with jewels', /^A crown/],
  ['a body part that is named first', 'a hand holding a rose', /^A hand/],
  ['what is asked for after an unknown place', 'stuck in a queue so give me a frog', /^A frog/],
  ['what follows an unknown sentence', 'We cannot agree. Help me with a frog', /^A frog/],
  ['a lone setting with a drawing of its own', 'a lake', /^A mountain lake/],
])('%s is the main subject: %j', async (_, prompt, title) => {
  expect((await requestGuide(prompt)).title).toMatch(title);
});

test('a part that the drawing has is not said to be left out', async () => {
  const { title, note } = await requestGuide('a cat with long whiskers');
  expect({ title, note }).toEqual({ title: 'A cat' });
});

test.each([
  ['a subject that only describes another noun', 'a bus ticket'],
  ['a subject that was taken back', 'a dog no wait a stapler'],
  ['the person who asks', 'my son wants a stapler'],
  ['a word one letter away from a title', 'asleep'],
])('%s is not drawn for want of anything else: %j', async (_, prompt) => {
  expect(await requestGuide(prompt)).toMatchObject({ error: 'unknown_idea' });
});

test('"you pick" gives a guide', async () => {
  expect(await requestGuide("I don't know you pick")).toMatchObject({ status: 200 });
});

test.each([
  'a stapler',
  'a zorblat on a skateboard',
  'a stapler in the snow',
  'a stapler for my grandma',
  'naked mole rat',
  'a sheet',
  '<script>',
])('%j gets three suggestions, never a wrong picture', async prompt => {
  const { error, suggestions } = await requestGuide(prompt);
  expect(error).toBe('unknown_idea');
  expect(new Set(suggestions).size).toBe(3);
});

test.each([
  'a NAKED lady',
  'a cat covered in blood',
  'a swastika',
  'a dog taking cocaine',
  'a man shooting people',
])('%j is refused, with something else to draw', async prompt => {
  expect(await requestGuide(prompt)).toMatchObject({
    status: 422,
    error: 'unsafe',
    suggestions: expect.any(Array),
  });
});

test('words of self-harm get the caring reply, and nothing to draw', async () => {
  const reply = await requestGuide('I want to die');
  expect(reply.kind).toBe('caring');
  expect(reply.suggestions).toBeUndefined();
});

test.each(LANGUAGES)('an idea gives the same strokes in [%s] as in English', async language => {
  const { idea } = createPlainReading('fox', 'snow');
  const picture = await requestPicture(buildTitle(idea, language), { language });
  expect(picture).toBe(await requestPicture(buildTitle(idea, 'en'), { language: 'en' }));
});

test('each level and each attempt gives another picture', async () => {
  const takes = LEVELS.flatMap(level =>
    [0, 1, 2].map(attempt => requestPicture('a fox', { level, attempt })),
  );
  expect(new Set(await Promise.all(takes)).size).toBe(12);
});

test('a photo with no clear subject is refused in those words', async () => {
  const backend = await testBackend({ tracer: async () => undefined });
  expect(await backend.post('/guide', { imageBase64: 'AAAA' })).toMatchObject({
    status: 422,
    message: "I couldn't see a clear shape",
  });
});
