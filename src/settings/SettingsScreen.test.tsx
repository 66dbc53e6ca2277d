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

  await expectText("Hello! I'm Linnet.");
  expect(isOnDisk('my secret')).toBe(false);
});
