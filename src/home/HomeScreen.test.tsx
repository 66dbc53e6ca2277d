import { screen, waitFor } from '@testing-library/react-native';
import { CANNED_GUIDE } from '../../dev/cannedReplies';
import { launch } from '../../dev/testing/app/launch';
import {
  askForGuide,
  button,
  expectText,
  hold,
  tap,
  doubleTap,
  startDrawing,
  startLesson,
} from '../../dev/testing/app/user';
import { describeError } from '../../services/logError';

test('refusing the permissions in Setup leads to a Home with a text field in place of Talk', async () => {
  await launch({ profile: { setupDone: false }, phone: { answerToPrompts: 'denied' } });
  for (let page = 0; page < 4; page++) await tap('Continue');

  expect(await button('Open phone settings')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your idea')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Talk' })).toBeNull();
});

test('silence is explained', async () => {
  const app = await launch();
  app.server.replies['/transcribe'] = { body: { text: '' } };
  await hold('Talk');
  await expectText(/I didn't hear any words/);
});

test('a suggestion for an unknown idea can be tapped', async () => {
  const app = await launch();
  app.server.replies['/guide'] = {
    status: 422,
    body: {
      error: 'unknown_idea',
      message: 'Not yet.',
      suggestions: ['A cat'],
      suggestionIds: ['cat'],
    },
  };
  await askForGuide('a stapler');
  await expectText('Not yet.');

  app.server.replies['/guide'] = { body: CANNED_GUIDE };
  await tap('A cat');

  await button('Start on paper');
  expect(app.server.bodiesSentTo('/guide')[1]).toMatchObject({ prompt: 'A cat' });
});

test('nonsense from the backend keeps the typed idea and offers another try', async () => {
  const app = await launch();
  app.server.replies['/guide'] = { body: '<html>' };
  await askForGuide('a cat');
  expect(await button('Try again')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your idea')).toHaveDisplayValue('a cat');
});

test('an idea past the limit is refused before it is sent', async () => {
  const app = await launch();
  await askForGuide('cat '.repeat(200));
  await expectText(/a lot of words/);
  expect(app.server.bodiesSentTo('/guide')).toEqual([]);
});

test('the suggestions are read aloud', async () => {
  const app = await launch();
  app.server.replies['/guide'] = {
    status: 422,
    body: { error: 'unknown_idea', message: 'Not yet.', suggestions: ['A cat', 'A dog'] },
  };
  await askForGuide('a stapler');
  await waitFor(() => expect(app.spokenWords()).toEqual(['Not yet. A cat? A dog?']));
});

test('a caring reply offers nothing to draw', async () => {
  const app = await launch();
  app.server.replies['/guide'] = {
    status: 422,
    body: { error: 'unsafe', kind: 'caring', message: 'You matter.' },
  };
  await askForGuide('I feel alone');
  await expectText('You matter.');
  expect(screen.getAllByRole('button').map(each => each.props.accessibilityLabel)).toEqual([
    'Close',
  ]);
});

test('a quick tap on Talk goes on listening', async () => {
  await launch();
  await doubleTap('Talk', 'Talk');
  await expectText("I'm listening…");
});

test('tapping the bird reads the prompt aloud', async () => {
  const app = await launch();
  await tap('Read this to me');
  await waitFor(() =>
    expect(app.spokenWords()).toEqual([expect.stringMatching(/^What shall we draw/)]),
  );
});

test('offline with the microphone denied, typing is not promised', async () => {
  await launch({
    phone: { isOnline: false, permissions: { camera: 'granted', microphone: 'denied' } },
  });
  await expectText(/You're offline/);
  expect(screen.queryByText(/You can still type/)).toBeNull();
});

test('starting another drawing keeps the unfinished one', async () => {
  await launch();
  await startLesson(/^Fish/);
  for (const name of [
    'Next',
    'Go back',
    'Go back',
    /^Owl/,
    'Start on paper',
    'Go back',
    'Go back',
    'Go back',
  ])
    await tap(name);
  await tap('Carry on drawing, Fish');
  await expectText(/^Step 2 of/);
});

test('putting a drawing away can be undone', async () => {
  await launch();
  await startDrawing();
  for (const name of ['Go back', 'Go back', 'Put this drawing away', 'Undo']) await tap(name);
  expect(await button(/^Carry on drawing/)).toBeOnTheScreen();
});

test('a failed request is logged with its cause', async () => {
  const app = await launch();
  app.server.stop();
  await askForGuide();
  await button('Try again');
  expect(describeError(app.state.loggedErrors[0].error)).toMatch(/unreachable, caused by/);
});
