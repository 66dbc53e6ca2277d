import { screen } from '@testing-library/react-native';
import { CANNED_GUIDE } from '../../dev/cannedReplies';
import { launch } from '../../dev/testing/app/launch';
import { askForGuide, button, expectText, hold, tap } from '../../dev/testing/app/user';

test('refusing the permissions in Setup leads to a Home with a text field in place of Talk', async () => {
  await launch({ profile: { setupDone: false }, phone: { answerToPrompts: 'denied' } });
  for (let page = 0; page < 3; page++) await tap('Continue');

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
    body: { error: 'unknown_idea', message: 'Not yet.', suggestions: ['A cat'] },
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
