import { waitFor, screen } from '@testing-library/react-native';
import { CUED_GUIDE } from '../../dev/cannedReplies';
import { neverAnswers } from '../../dev/fakeServer';
import { launch } from '../../dev/testing/app/launch';
import {
  button,
  expectText,
  setAppState,
  startDrawing,
  startLesson,
  tap,
  answerGrownUpCheck,
  askForGuide,
  askQuestion,
  hold,
  layOut,
  pause,
} from '../../dev/testing/app/user';
import spanish from '../../i18n/es/app.json';

async function startWithReply(reply: object, options?: Parameters<typeof launch>[0]) {
  const app = await launch(options);
  app.server.replies['/coach'] = { body: { reply: 'Very well.', kind: 'answer', ...reply } };
  await startDrawing();
  return app;
}

test('reads the step aloud and fetches the next one ahead', async () => {
  const app = await launch();
  await startDrawing();
  await waitFor(() =>
    expect(app.server.bodiesSentTo('/speak')).toMatchObject([
      { text: 'Draw the head.' },
      { text: 'Add an ear.' },
    ]),
  );
  await waitFor(() => expect(app.spokenWords()).toEqual(['Draw the head.']));
});

test.each([
  ['on leaving', () => tap('Go back')],
  ['in the background', () => setAppState('background')],
])('speech stops %s', async (_, interrupt) => {
  const app = await launch({ phone: { speechMs: 60_000 } });
  await startDrawing();
  await waitFor(() => expect(app.state.playing).toBe(1));
  await interrupt();
  await waitFor(() => expect(app.state.playing).toBe(0));
});

test('the screen stays awake only while drawing', async () => {
  const app = await launch();
  await startDrawing();
  expect(app.state.isAwake).toBe(true);
  await tap('Go back');
  expect(app.state.isAwake).toBe(false);
});

test('a killed app offers the same step again', async () => {
  const app = await launch();
  await startDrawing();
  await tap('Next');
  await app.killAndRestart();
  await tap(/^Carry on drawing/);
  await expectText('Add an ear.');
});

test('opening the unfinished lesson again carries on at its step', async () => {
  await launch();
  await startLesson(/^Fish/);
  for (const name of ['Next', 'Go back', 'Go back', /^Fish/, 'Start on paper']) await tap(name);
  await expectText(/^Step 2 of/);
});

test('without a voice, the steps go on in text', async () => {
  const app = await launch();
  app.server.replies['/speak'] = {
    status: 503,
    body: { error: 'not_ready', message: 'Not ready.' },
  };
  await startDrawing();
  await expectText('Not ready.');
  await tap('Next');
  await expectText('Add an ear.');
});

test('saying "next" turns the step', async () => {
  const app = await launch();
  app.server.replies['/coach'] = { body: { reply: 'On we go!', kind: 'answer', action: 'next' } };
  await startDrawing();
  await askQuestion('next');
  await expectText('Step 2 of 4');
});

test('a network that drops mid-question keeps the step and offers another try', async () => {
  const app = await launch();
  app.server.replies['/coach'] = neverAnswers;
  await startDrawing();
  await askQuestion('how big?');
  await waitFor(() => expect(app.server.bodiesSentTo('/coach')).toHaveLength(1));

  app.server.dropConnections();

  expect(await button('Try again')).toBeOnTheScreen();
  await expectText('Step 1 of 4');
});

test('on a full disk the drawing goes on, and the user is told', async () => {
  const app = await launch();
  await startDrawing();
  app.disk.isFull = true;
  await tap('Next');
  await expectText('Step 2 of 4');
  await expectText(/I couldn't save that/);
});

test('after a change of language, a saved guide is read in its own', async () => {
  const app = await launch();
  await startDrawing();
  for (const name of ['Go back', 'Go back', 'Settings', /^Language/]) await tap(name);
  await tap('Español', 'radio');
  await tap(spanish.common.goBack);
  app.state.played = [];

  await tap(new RegExp(`^${spanish.home.carryOn}`));

  await waitFor(() =>
    expect(app.spoken()).toMatchObject([{ text: 'Draw the head.', language: 'en' }]),
  );
});

test('at zero minutes the coach says nothing', async () => {
  const app = await launch({ seconds: 0 });
  await startLesson(/^Fish/);
  await tap('Next');
  await pause(300);
  expect(app.server.bodiesSentTo('/speak')).toEqual([]);
});

test("a Kid guide on an adult's profile shows no Buy", async () => {
  await launch({ profile: { level: 'adult' }, seconds: 0 });
  await tap('Inspiration');
  await tap('Kid', 'tab');
  for (const name of [/^Fish/, 'Start on paper']) await tap(name);
  await expectText('Ask a grown-up to check Settings');
  expect(screen.queryByText('Buy minutes')).toBeNull();
});

test.each([
  ['kid', 'Adult'],
  ['adult', 'Kid'],
] as const)(
  'on the %s profile, a question about the %s guide is asked as a kid',
  async (level, guideLevel) => {
    const app = await launch({ profile: { level } });
    await askForGuide();
    await tap(guideLevel, 'tab');
    await expectText(`4 steps · ${guideLevel}`);
    await tap('Start on paper');
    await askQuestion('how big?');
    await waitFor(() =>
      expect(app.server.bodiesSentTo('/coach')).toMatchObject([{ level: 'kid' }]),
    );
  },
);

test('nothing is spoken behind the camera-denied screen', async () => {
  const app = await launch({ phone: { permissions: { camera: 'denied', microphone: 'granted' } } });
  await startDrawing('AR trace');
  await pause(300);
  expect(app.spokenWords()).toEqual([]);
});

test('after a purchase the coach reads the step again', async () => {
  const app = await launch({ profile: { level: 'adult' }, seconds: 0 });
  await startLesson(/^Egg/);
  await tap('Buy minutes');
  await answerGrownUpCheck();
  await tap(/^30 minutes/, 'radio');
  await tap('Buy for $2.99');
  await waitFor(() => expect(app.spokenWords()).not.toEqual([]));
});

test('a voice that keeps failing is reported once', async () => {
  const app = await launch();
  app.server.replies['/speak'] = {
    status: 503,
    body: { error: 'not_ready', message: 'Not ready.' },
  };
  await startDrawing();
  for (const name of ['Close', 'Next']) await tap(name);
  await waitFor(() => expect(app.state.loggedErrors).toHaveLength(2));
  expect(screen.queryByText('Not ready.')).toBeNull();
});

test.each(['unsure', 'caring', 'refusal'])('a reply of the kind %s costs nothing', async kind => {
  const app = await startWithReply({ kind });
  await hold('Hold to ask', 2100);
  await waitFor(() => expect(app.spokenWords()).toContain('Very well.'));
  expect(app.rows('sessions')[0].secondsUsed).toBeLessThan(2);
});

test('the part that an answer speaks of lights up', async () => {
  await startWithReply({ parts: ['tail'] });
  await layOut();
  await askQuestion('how big is the tail?');
  expect(await screen.findByTestId('lit lines')).toBeOnTheScreen();
});

test('starting over waits for a yes', async () => {
  const app = await startWithReply({ action: 'restart' });
  await tap('Next');
  await askQuestion('start over');
  await button('Yes');
  expect(app.rows('sessions')).toMatchObject([{ currentStep: 1 }]);
  await tap('Yes');
  await expectText('Step 1 of 4');
});

test('making it easier draws the same idea a level lower', async () => {
  const app = await startWithReply({ action: 'easier' });
  await askQuestion('make it easier');
  await tap('Yes');
  await waitFor(() =>
    expect(app.rows('guides')).toMatchObject([{ level: 'kid' }, { level: 'toddler' }]),
  );
});

test('"slower" is remembered', async () => {
  const app = await startWithReply({ action: 'slower' });
  await askQuestion('slow down');
  await waitFor(() => expect(app.rows('profile')).toMatchObject([{ pace: 0.7 }]));
});

test('after its last line the picture colours itself in', async () => {
  const app = await launch({ profile: { pace: 100, keepsGoing: false } });
  app.server.replies['/guide'] = { body: CUED_GUIDE };
  await startDrawing();
  await layOut();
  for (let step = 1; step < 4; step++) await tap('Next');
  await expectText(/Now colour it in/);
  expect(screen.getByTestId('colouring')).toBeOnTheScreen();
});
