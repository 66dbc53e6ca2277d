import { describe, expect, test } from 'vitest';
import type { CoachRequest } from '../../../../common/api';
import { askCoach, CAT_AND_DOG } from '../../../../dev/testing/coachFixtures';

const after = (...texts: string[]): Partial<CoachRequest> => ({
  turns: texts.map(text => ({ role: 'user', text })),
});

describe('stated facts', () => {
  test.each([
    ['which shape is his head', 'Square, like a box.'],
    ['which shape are the ears', 'Two of them. Pointy, like triangles.'],
    ['how many legs has she got', 'Four! One, two, three, four.'],
    ['what colour is the tail', 'In our picture: black. Or pick your own!'],
    ['what colour is the dog', 'In our picture: brown. Or pick your own!'],
  ])('%j is answered with %j', (text, reply) => {
    expect(askCoach(text).reply).toBe(reply);
  });

  test('an adult is not counted aloud to', () => {
    expect(askCoach('how many legs are there', { level: 'adult' }).reply).toBe('Four of them.');
  });

  test('a pencil picture is not said to have a colour', () => {
    expect(askCoach('what colour is the dog', { level: 'adult' }).reply).toMatch(
      /^You could try.*brown/,
    );
  });

  test('an uncoloured figure does not take the colour of its nose', () => {
    const parts = [
      { key: 'head', subject: 'fox' },
      { key: 'nose', subject: 'fox', colour: 'black' },
    ];
    expect(askCoach('what colour', { guide: { ...CAT_AND_DOG, parts } }).reply).toContain('orange');
  });

  test('a count that the drawing does not state is not guessed', () => {
    expect(askCoach('how many noses').kind).toBe('unsure');
  });

  test('a shape that the drawing does not state gives way to its cue', () => {
    expect(askCoach('which shape is the nose').reply).toBe('A little nose.');
  });
});

describe('measured facts', () => {
  test.each([
    ['how big are the ears', 'About half as tall as the head.'],
    ['where do the ears go', 'On top of the head.'],
    ['where does the nose go', 'On the head, low down.'],
    ['where does the tail go', 'To the right of the body.'],
    ['where is the dog', 'Put it on the right of your page.'],
    ['where do I start the ears', 'Start on its left. Then follow the line slowly.'],
  ])('%j is answered with %j', (text, reply) => {
    expect(askCoach(text).reply).toBe(reply);
  });

  test('an outline that is taught as two lines is measured whole', () => {
    expect(askCoach('how big is the tail').reply).toContain('one and a half times as tall');
  });

  test("a part inside another's outline is not measured, and not denied", () => {
    expect(askCoach('how long are the legs').reply).toContain('a bigger outline: the body');
  });

  test('pieces that lie in different places are shown, not described', () => {
    const steps = CAT_AND_DOG.steps.map(step => ({
      ...step,
      strokes: step.strokes.map(stroke =>
        stroke.part === 'nose' ? { ...stroke, part: 'ears' } : stroke,
      ),
    }));
    const { reply } = askCoach('where do the ears go', { guide: { ...CAT_AND_DOG, steps } });
    expect(reply).toBe("Look, I've lit up the place.");
  });

  test('a toddler hears no left or right', () => {
    expect(askCoach('where does the tail go', { level: 'toddler' }).reply).toBe(
      'Next to the body.',
    );
  });
});

test.each([
  ['is her body bigger than her head', 'Yes. Bigger than the head.'],
  ['are the ears bigger than the body', 'No. Smaller than the body.'],
  ['is the nose smaller than the head', 'Yes.'],
  ['is the tail taller than the head', 'Yes.'],
  ['is the tail wider than the head', 'No.'],
  ["is the dog's head the same size as the cat's head", 'Yes.'],
  ['is it bigger than the head', 'No.'],
  ['is that an ear', 'Yes.'],
  ['is that the nose', "No. Here's our line. One ear."],
  ['are the ears pointy', 'Yes.'],
  ['is the head round', 'No. Square'],
  ['is the tail black', 'Yes.'],
  ['is the tail green', 'No.'],
  ['is the body under the head', 'Yes.'],
  ['is the body above the head', 'No. Below'],
  ['does it have a tail', 'Yes.'],
  ['does it have wings', 'No.'],
  ['does the dog have a tail', 'No.'],
  ['does it have six legs', 'No. Four!'],
  ['are we almost finished', "No. We're on step 2 of 4."],
])('the yes-or-no question %j starts with %j', (text, start) => {
  expect(askCoach(text).reply.slice(0, start.length)).toBe(start);
});

describe('which part is meant', () => {
  test.each([
    ["how big are the dog's ears", ['ears.2']],
    ['how big are the ears of the dog', ['ears.2']],
    ['which shape is the dog', ['head.2']],
    ['how big is it', ['ears']],
    ['mummy where does the tail go', ['tail']],
    ['where on the page is the tail', ['tail']],
    ['I have the head, so where does the tail go', ['tail']],
  ])('%j lights up %j', (text, parts) => {
    expect(askCoach(text).parts).toEqual(parts);
  });

  test('with no figure named, it is the one being drawn', () => {
    expect(askCoach('how big are the ears', { step: 3 }).parts).toEqual(['ears.2']);
  });

  test('a part that was not named is named in the answer', () => {
    expect(askCoach('how big is it').reply).toMatch(/^The ears\? /);
  });

  test('"it" is the part just spoken of', () => {
    expect(askCoach('how big is it', after('where is the tail')).parts).toEqual(['tail']);
  });

  test('"it" is the line at hand again once the talk has moved on', () => {
    expect(askCoach('how big is it', after('where is the tail', 'next')).parts).toEqual(['ears']);
  });

  test('a bare name asks the last question again', () => {
    expect(askCoach('and the ears?', after('what colour is the tail')).reply).toContain('pink');
  });
});

test.each([
  ['which bit am I drawing', 'Right now: the nose. A little nose.'],
  ['when do we draw the tail', 'That comes in step 3.'],
  ['will this take long', "You set the pace. We're on step 2 of 4."],
  ['what comes after this', "Here's what comes after this. Step 3."],
])('on the third cue, %j is answered with %j', (text, reply) => {
  expect(askCoach(text, { cue: 2 }).reply).toBe(reply);
});

describe('a guide with no facts', () => {
  const guide = { ...CAT_AND_DOG, parts: undefined };

  test('is still measured', () => {
    expect(askCoach('where do the ears go', { guide }).reply).toBe('On top of the head.');
  });

  test('denies no part', () => {
    expect(askCoach('does it have legs', { guide }).kind).toBe('unsure');
  });

  test("does not pass off one figure's part as the other's", () => {
    expect(askCoach("how big are the dog's ears", { guide }).kind).toBe('unsure');
  });

  test("gives no name to a photo's lines", () => {
    const steps = guide.steps.map(step => ({
      ...step,
      strokes: step.strokes.map(stroke => ({ ...stroke, part: 'spots' })),
    }));
    const { reply } = askCoach('which bit am I drawing', { guide: { ...guide, steps } });
    expect(reply).not.toContain('spots');
  });
});
