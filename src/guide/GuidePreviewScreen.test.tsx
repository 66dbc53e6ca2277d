import { screen, waitFor } from '@testing-library/react-native';
import { CANNED_GUIDE } from '../../dev/cannedReplies';
import { neverAnswers } from '../../dev/fakeServer';
import { launch } from '../../dev/testing/app/launch';
import { PHOTO } from '../../dev/testing/app/testCamera';
import { askForGuide, button, expectText, tap } from '../../dev/testing/app/user';

test('"Try again" asks for the next attempt at the same idea', async () => {
  const app = await launch();
  await askForGuide('a cat');
  await tap('Try again');
  await waitFor(() =>
    expect(app.server.bodiesSentTo('/guide')[1]).toMatchObject({ prompt: 'a cat', attempt: 1 }),
  );
});

test('a level pill gives the same idea for a sibling, and leaves the profile alone', async () => {
  const app = await launch();
  await askForGuide();
  await tap('Toddler', 'tab');
  await expectText('4 steps · Toddler');
  expect(app.rows('profile')).toMatchObject([{ level: 'kid' }]);
});

test('a lesson has no "Try again"', async () => {
  await launch();
  await tap('Inspiration');
  await tap(/^Owl/);
  await button('Start on paper');
  expect(screen.queryByText('Try again')).toBeNull();
});

test('the photo that a guide came from is a tap away while drawing', async () => {
  const app = await launch();
  for (const name of ['Show a photo', 'Choose a photo', 'Start on paper']) await tap(name);
  expect(await button('Your photo')).toBeOnTheScreen();
  expect(app.server.bodiesSentTo('/guide')).toMatchObject([{ imageBase64: PHOTO.base64 }]);
});

test('looking at a photo can be cancelled', async () => {
  const app = await launch();
  app.server.replies['/guide'] = neverAnswers;
  for (const name of ['Show a photo', 'Choose a photo', 'Cancel']) await tap(name);
  expect(await button('Choose a photo')).toBeEnabled();
});

test('with the camera denied, the photo library still works', async () => {
  await launch({ phone: { permissions: { camera: 'denied', microphone: 'granted' } } });
  await tap('Show a photo');
  expect(await button('Take a photo')).toBeDisabled();
  expect(await button('Choose a photo')).toBeEnabled();
});

test('a note is spoken', async () => {
  const app = await launch();
  app.server.replies['/guide'] = { body: { ...CANNED_GUIDE, note: 'I left out the hat.' } };
  await askForGuide();
  await waitFor(() => expect(app.spokenWords()).toEqual(['I left out the hat.']));
});

test('a photo taken offline is kept for another try', async () => {
  const app = await launch({ phone: { isOnline: false } });
  for (const name of ['Show a photo', 'Choose a photo']) await tap(name);
  await app.changePhone({ isOnline: true });
  await tap('Try again');
  expect(await button('Start on paper')).toBeOnTheScreen();
});

test('at zero minutes a photo can be traced as it is', async () => {
  await launch({ seconds: 0 });
  for (const name of ['Show a photo', 'Choose a photo', 'Trace the photo']) await tap(name);
  expect(await button('Finished')).toBeOnTheScreen();
});

test("the sketchbook's drawing can be taken in place of a photo's", async () => {
  const app = await launch();
  app.server.replies['/guide'] = {
    body: { ...CANNED_GUIDE, alternative: { id: 'dog', title: 'A dog' } },
  };
  for (const name of ['Show a photo', 'Choose a photo', /^Or draw my picture/]) await tap(name);
  await waitFor(() =>
    expect(app.server.bodiesSentTo('/guide')[1]).toEqual({
      prompt: 'A dog',
      level: 'kid',
      language: 'en',
      attempt: 0,
    }),
  );
});
