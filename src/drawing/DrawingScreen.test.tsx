import { waitFor } from '@testing-library/react-native';
import { neverAnswers } from '../../dev/fakeServer';
import { launch } from '../../dev/testing/app/launch';
import {
  button,
  expectText,
  setAppState,
  startDrawing,
  startLesson,
  tap,
  typeAndSend,
} from '../../dev/testing/app/user';
import spanish from '../../i18n/es/app.json';

async function ask(question: string) {
  await tap('Type');
  await typeAndSend('Your question', question);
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
  app.server.replies['/coach'] = { body: { reply: 'On we go!', action: 'next' } };
  await startDrawing();
  await ask('next');
  await expectText('Step 2 of 4');
});

test('a network that drops mid-question keeps the step and offers another try', async () => {
  const app = await launch();
  app.server.replies['/coach'] = neverAnswers;
  await startDrawing();
  await ask('how big?');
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
