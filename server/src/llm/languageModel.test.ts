import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { CANNED_ANSWER, CANNED_GUIDE } from '../../../dev/cannedReplies';
import { neverAnswers, startFakeServer } from '../../../dev/fakeServer';
import { testBackend } from '../../../dev/testing/backend';
import { readConfig } from '../config';
import { connectLanguageModel } from './languageModel';

const CHAT = '/chat/completions';

let model: Awaited<ReturnType<typeof startFakeServer>>;
let post: Awaited<ReturnType<typeof testBackend>>['post'];

beforeEach(async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => {});
  model = await startFakeServer({});
  ({ post } = await testBackend({
    languageModel: connectLanguageModel(readConfig({ LLM_URL: model.url })),
    tracer: async () => ({ steps: CANNED_GUIDE.steps, jpegBase64: 'AAAA' }),
    reviewer: async () => ({ feedback: 'Bold lines!', scanBase64: 'AAAA' }),
  }));
});
afterEach(() => {
  model.stop();
  vi.restoreAllMocks();
});

/** The model gives these in turn. */
function modelSays(...answers: (object | string)[]) {
  model.replies[CHAT] = async () => {
    const answer = answers.shift();
    const content = typeof answer === 'string' ? answer : JSON.stringify(answer);
    return { body: { choices: [{ message: { content } }] } };
  };
}

function modelIsSlow() {
  model.replies[CHAT] = neverAnswers;
  const soon = AbortSignal.timeout(50);
  vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(soon);
}

describe('a question', () => {
  const ask = async (more = {}) =>
    (await post('/coach', { text: 'how big is the tail?', guide: CANNED_GUIDE, ...more })).reply;

  test("gets the model's answer", async () => {
    modelSays({ reply: 'Big and fluffy!' });
    expect(await ask()).toBe('Big and fluffy!');
  });

  test('goes to the model as data, with the measured facts', async () => {
    modelSays({ reply: 'Big!' });
    await ask();
    const [
      {
        messages: [system, user],
      },
    ] = model.bodiesSentTo(CHAT);
    expect(system.content).not.toContain('how big');
    expect(JSON.parse(user.content[0].text)).toMatchObject({
      question: 'how big is the tail?',
      measuredAnswer: CANNED_ANSWER,
    });
  });

  test.each([
    ['invalid', { answer: 7 }],
    ['cut short', '{"reply": "Big an'],
    ['unsafe', { reply: 'Add some blood.' }],
    ['about buying', { reply: 'Buy more minutes! It is only $2.' }],
    ['prying', { reply: 'What is your name?' }],
  ])("gets the measured answer when the model's is %s", async (_, answer) => {
    modelSays(answer);
    expect(await ask()).toBe(CANNED_ANSWER);
  });

  test('gets the measured answer when the model is slow', async () => {
    modelIsSlow();
    expect(await ask()).toBe(CANNED_ANSWER);
  });

  test('from a child gets only the short sentences', async () => {
    modelSays({ reply: `It is big. It is ${'very '.repeat(20)}big.` });
    expect(await ask()).toBe('It is big.');
  });
});

describe('an idea that the sketchbook lacks', () => {
  const part = (path: string) => ({
    name: 'body',
    instruction: 'Draw a box.',
    path,
    fill: 'white',
    layer: 1,
  });
  const parts = ['M10 60 H90 V70 H10Z', 'M10 30 H90 V50 H10Z', 'M80 40 H95 V65 H80Z'].map(part);
  const plan = {
    safeForChildren: true,
    subject: 'none',
    setting: 'none',
    title: 'A stapler',
    parts,
  };
  const draw = (level = 'kid') => post('/guide', { prompt: 'a stapler', level });

  test.each(['toddler', 'adult'])(
    "is drawn from the model's parts for the %s level",
    async level => {
      modelSays(plan);
      expect(await draw(level)).toMatchObject({ status: 200, title: 'A stapler' });
    },
  );

  test('can be given a sketchbook subject', async () => {
    modelSays({ ...plan, subject: 'crocodile' });
    expect(await draw()).toMatchObject({
      title: 'A crocodile',
      note: expect.stringContaining('closest'),
    });
  });

  test('is retried once', async () => {
    modelSays({ ...plan, parts: [part('not a path')] }, plan);
    expect(await draw()).toMatchObject({ status: 200 });
  });

  test('gets 502 after two invalid plans', async () => {
    modelSays('{"safe', { ...plan, parts: [part('M0 0 L1e99 5')] }, plan);
    expect(await draw()).toMatchObject({ status: 502 });
  });

  test('gets 502 when the one deadline passes', async () => {
    modelIsSlow();
    expect(await draw()).toMatchObject({ status: 502 });
  });

  test('is refused when the model finds it unsafe', async () => {
    modelSays({ ...plan, safeForChildren: false });
    expect(await draw()).toMatchObject({ error: 'unsafe' });
  });

  test('is refused, not retried, when the model declines', async () => {
    modelSays('I cannot draw that.', plan);
    expect(await draw()).toMatchObject({ error: 'unsafe' });
  });

  test('never tells a child to buy', async () => {
    modelSays({ ...plan, parts: parts.map(each => ({ ...each, instruction: 'Buy a pencil.' })) });
    expect((await draw()).steps[0].instruction).toBe('Now draw the new lines.');
  });
});

describe('the vision model', () => {
  test('names a photo', async () => {
    modelSays({ safeForChildren: true, title: 'A teapot' });
    expect(await post('/guide', { imageBase64: 'AAAA' })).toMatchObject({ title: 'A teapot' });
  });

  test.each([
    ['a title', { safeForChildren: false, title: 'A thing' }],
    ['no title', { safeForChildren: false }],
    ['too long a title', { safeForChildren: false, title: 'long '.repeat(40) }],
    ['its reply cut short', '{"safeForChildren": false, "title": "A th'],
  ])('refuses a photo that it finds unsafe, with %s', async (_, answer) => {
    modelSays(answer);
    expect(await post('/guide', { imageBase64: 'AAAA' })).toMatchObject({ error: 'unsafe' });
  });

  test.each([
    ['in prose', { body: { choices: [{ message: { content: 'I cannot help with that.' } }] } }],
    ['in the refusal field', { body: { choices: [{ message: { refusal: 'No.' } }] } }],
    [
      'by its finish reason',
      { body: { choices: [{ message: {}, finish_reason: 'content_filter' }] } },
    ],
    ['with an error', { status: 400, body: { error: { code: 'content_filter' } } }],
  ])('refuses a photo that it declines %s', async (_, reply) => {
    model.replies[CHAT] = reply;
    expect(await post('/guide', { imageBase64: 'AAAA' })).toMatchObject({ error: 'unsafe' });
  });

  test('does not hold a photo back when it is down', async () => {
    model.replies[CHAT] = { status: 500, body: {} };
    expect(await post('/guide', { imageBase64: 'AAAA' })).toMatchObject({ status: 200 });
  });

  test('describes a drawing, through the child filter', async () => {
    modelSays({ feedback: 'What a fluffy tail! Upgrade to see more.' });
    expect(await post('/review', { imageBase64: 'AAAA' })).toMatchObject({
      feedback: 'What a fluffy tail!',
    });
  });
});
