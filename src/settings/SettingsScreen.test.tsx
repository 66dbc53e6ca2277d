import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CANNED_ANSWER } from '../../dev/cannedReplies';
import { neverAnswers } from '../../dev/fakeServer';
import { launch } from '../../dev/testing/app/launch';
import {
  answerGrownUpCheck,
  askForGuide,
  expectText,
  tap,
  typeAndSend,
} from '../../dev/testing/app/user';
import { artworkRow } from '../../dev/testing/artworkRow';

test('the sample is spoken at the chosen speed', async () => {
  const app = await launch();
  await tap('Settings');
  await act(async () =>
    fireEvent(screen.getByLabelText('Voice speed'), 'slidingComplete', 1.5000001),
  );
  await tap('Hear a sample');
  await waitFor(() => expect(app.spoken()).toMatchObject([{ rate: 1.5 }]));
});

test('a grown-up can open the privacy page', async () => {
  const app = await launch();
  await tap('Settings');
  await tap('Privacy');
  await answerGrownUpCheck();
  expect(app.state.openedLinks).toEqual([`${app.server.url}/privacy?language=en`]);
});

test("an erase, even with a request in flight, leaves the user's words in no file", async () => {
  const app = await launch();
  const isOnDisk = (words: string) =>
    [...app.disk.contents.values()].some(content => Buffer.from(content).includes(words));
  await askForGuide('my secret fox');
  await tap('Start on paper');
  await tap('Type');
  await typeAndSend('Your question', 'my secret question');
  await expectText(CANNED_ANSWER);
  expect(isOnDisk('my secret question')).toBe(true);

  app.server.replies['/speak'] = neverAnswers;
  for (const name of [
    'Go back',
    'Go back',
    'Settings',
    'Hear a sample',
    'Erase everything',
    'Yes, erase everything',
  ])
    await tap(name);
  await answerGrownUpCheck();
  await expectText("Hello! I'm Linnet.");
  expect(isOnDisk('my secret')).toBe(false);
});

test('the voice sample costs nothing', async () => {
  const app = await launch({ phone: { speechMs: 1100 } });
  for (const name of ['Settings', 'Hear a sample']) await tap(name);
  await waitFor(() => expect(app.state).toMatchObject({ played: [expect.anything()], playing: 0 }));
  expect(app.rows('minuteBalance')).toMatchObject([{ packSeconds: 600 }]);
});

test("a child's yes alone erases nothing", async () => {
  const app = await launch({ stored: db => db.put('artworks', artworkRow(0)) });
  for (const name of ['Settings', 'Erase everything', 'Yes, erase everything', 'Close'])
    await tap(name);
  expect(app.rows('artworks')).toHaveLength(1);
});

test("a child's profile becomes an adult's only after the grown-up check", async () => {
  const app = await launch();
  await tap('Settings');
  await tap('Adult', 'tab');
  expect(app.rows('profile')).toMatchObject([{ level: 'kid' }]);
  await answerGrownUpCheck();
  expect(app.rows('profile')).toMatchObject([{ level: 'adult' }]);
});

test('three misses bring a wait before the next check', async () => {
  await launch();
  for (const name of ['Settings', 'Privacy']) await tap(name);
  for (let miss = 0; miss < 3; miss++) await answerGrownUpCheck({ wrongly: true });
  await tap('Privacy');
  await expectText(/wait a little/);
  expect(screen.queryByText(/×/)).toBeNull();
});
