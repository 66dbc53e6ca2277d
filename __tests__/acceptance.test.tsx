import { screen, waitFor, within } from '@testing-library/react-native';
import { CANNED_ANSWER, CANNED_FEEDBACK } from '../dev/cannedReplies';
import { artworkRow } from '../dev/testing/artworkRow';
import { launch } from '../dev/testing/app/launch';
import {
  answerGrownUpCheck,
  button,
  expectText,
  finishDrawing,
  hold,
  layOut,
  moveFingers,
  startDrawing,
  startLesson,
  takePhoto,
  tap,
} from '../dev/testing/app/user';
import spanish from '../i18n/es/app.json';

test('1. Setup in Spanish leads to a Spanish Home with an empty Museum', async () => {
  const app = await launch({
    profile: { setupDone: false, level: 'adult' },
    phone: { permissions: { camera: 'unasked', microphone: 'unasked' } },
  });

  await tap('Continue');
  await tap('Español', 'radio');
  await tap(spanish.common.continue);
  await tap(new RegExp(`^${spanish.levels.kid},`), 'radio');
  await tap(spanish.common.continue);
  await tap(spanish.common.continue);

  await expectText(spanish.home.question);
  await expectText(spanish.museum.empty);
  expect(app.rows('profile')).toMatchObject([{ language: 'es', level: 'kid' }]);
  expect(app.state.permissions).toEqual({ camera: 'granted', microphone: 'granted' });
});

test('2. Holding Talk and saying an idea leads to its guide', async () => {
  const app = await launch();

  await hold('Talk');

  await expectText('A fox in the snow');
  await expectText('4 steps · Kid');
  await expectText('“a fox in the snow”');
  expect(app.server.bodiesSentTo('/guide')).toMatchObject([
    { prompt: 'a fox in the snow', level: 'kid' },
  ]);
});

test('3. A question at step 2 is answered by voice, stored, and paid for', async () => {
  const app = await launch();
  await startDrawing();
  await tap('Next');
  app.server.replies['/transcribe'] = { body: { text: 'how big is the tail?' } };
  const [{ packSeconds }] = app.rows('minuteBalance');

  await hold('Hold to ask', 1100);

  await waitFor(() => expect(app.spokenWords()).toContain(CANNED_ANSWER));
  expect(app.server.bodiesSentTo('/coach')).toMatchObject([{ step: 1 }]);
  expect(app.rows('chatTurns')).toMatchObject([
    { role: 'user', text: 'how big is the tail?' },
    { role: 'coach', text: CANNED_ANSWER },
  ]);
  expect(app.rows('minuteBalance')[0].packSeconds).toBeLessThan(packSeconds);
});

test('4. A finished drawing gets spoken feedback and hangs first, in tape', async () => {
  const app = await launch({ stored: db => db.put('artworks', artworkRow(0)) });
  await startDrawing();
  await finishDrawing();

  await takePhoto();
  await waitFor(() => expect(app.spokenWords()).toContain(CANNED_FEEDBACK));
  await tap('Tape', 'radio');
  await tap('Hang it');

  const [first] = await screen.findAllByRole('button', {
    name: /^(A fox in the snow|Your drawing),/,
  });
  expect(first).toHaveAccessibleName(/^A fox in the snow/);
  expect(within(first).getByTestId('tape', { hidden: true })).toBeOnTheScreen();
});

test('5. An adult with no minutes buys a pack and is back at the same step', async () => {
  const app = await launch({ profile: { level: 'adult' }, seconds: 0 });
  await startLesson(/^Egg/);
  await tap('Next');

  await tap('Buy minutes');
  await answerGrownUpCheck();
  const [paused] = app.rows('sessions');
  await tap(/^30 minutes/, 'radio');
  await tap('Buy for $2.99');

  await expectText(/^Step 2 of/);
  await expectText('30 min');
  expect(paused.state).toBe('paused_purchase');
  expect(app.rows('sessions')).toEqual([{ ...paused, state: 'active' }]);
});

test('6. A kid with no minutes sees no price and no buy button', async () => {
  await launch({ seconds: 0 });
  async function expectOnlyTheNeutralLine() {
    await expectText('Ask a grown-up to check Settings');
    expect(screen.queryAllByText(/buy|price|\$/i, { hidden: true })).toEqual([]);
  }

  await startLesson(/^Fish/);
  await expectOnlyTheNeutralLine();
  await tap('AR trace');
  await expectOnlyTheNeutralLine();
  await finishDrawing();
  await takePhoto();
  await expectOnlyTheNeutralLine();
});

test.each([/^Minutes/, 'Privacy'])(
  '7. Three wrong answers close the grown-up check, and %s does not open',
  async gated => {
    const app = await launch();
    await tap('Settings');

    await tap(gated);
    for (let miss = 0; miss < 3; miss++) await answerGrownUpCheck({ wrongly: true });

    expect(screen.queryByText(/×/)).toBeNull();
    await expectText('Default level');
    expect(app.state.openedLinks).toEqual([]);
  },
);

test('8. A scaled and locked overlay keeps its place and shows the next step', async () => {
  const app = await launch();
  await startDrawing('AR trace');
  await layOut();

  await moveFingers(
    'overlay',
    [
      { x: 115, y: 200 },
      { x: 185, y: 200 },
    ],
    [
      { x: 100, y: 200 },
      { x: 200, y: 200 },
    ],
  );
  await tap('Lock');
  await tap('Next');

  expect(app.rows('arOverlays')).toMatchObject([{ scale: expect.closeTo(1), locked: 1 }]);
  // The ear, on a canvas that is now 300 points wide and centred in the frame, in tenths.
  await waitFor(() =>
    expect(screen.getByTestId('cue path').parent?.parent).toHaveAnimatedProps({
      d: 'M960e-1 1100e-1L1110e-1 800e-1L1260e-1 1100e-1',
    }),
  );
});

test('9. Offline, a lesson works in AR while Talk shows the notice', async () => {
  await launch({ phone: { isOnline: false } });
  await expectText(/You're offline/);
  expect(await button('Talk')).toBeDisabled();

  await startLesson(/^Rocket/, 'AR trace');
  await layOut();
  await tap('Next');

  await expectText(/^Step 2 of/);
  expect(screen.getByTestId('camera')).toBeOnTheScreen();
  expect(screen.getAllByTestId('new lines')).not.toEqual([]);
});

test('10. Erasing everything leads to Setup, with no artwork or chat left', async () => {
  const app = await launch({
    stored: db => [0, 1, 2].forEach(day => db.put('artworks', artworkRow(day))),
  });
  await startDrawing();
  await hold('Hold to ask');
  await expectText(CANNED_ANSWER);

  for (const name of [
    'Go back',
    'Go back',
    'Settings',
    'Erase everything',
    'Yes, erase everything',
  ])
    await tap(name);
  await answerGrownUpCheck();

  await expectText("Hello! I'm Linnet.");
  expect([...app.rows('artworks'), ...app.rows('chatTurns')]).toEqual([]);
  for (let page = 0; page < 4; page++) await tap('Continue');
  await expectText('Your first drawing will hang here');
});

test('11. With the camera denied, Review Capture explains and links to the system settings', async () => {
  const app = await launch({ phone: { permissions: { camera: 'denied', microphone: 'granted' } } });
  await startDrawing();

  await finishDrawing();

  await expectText('I need the camera to see your drawing and hang it in the Museum.');
  await tap('Open phone settings');
  expect(app.state.openedLinks).toEqual(['system settings']);
});
