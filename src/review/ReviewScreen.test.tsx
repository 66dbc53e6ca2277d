import { screen } from '@testing-library/react-native';
import { CANNED_FEEDBACK, cannedReplies } from '../../dev/cannedReplies';
import { neverAnswers } from '../../dev/fakeServer';
import { launch } from '../../dev/testing/app/launch';
import { PHOTO } from '../../dev/testing/app/testCamera';
import {
  button,
  expectText,
  finishDrawing,
  startLesson,
  takePhoto,
  tap,
  setAppState,
  startDrawing,
} from '../../dev/testing/app/user';
import { artworkRow } from '../../dev/testing/artworkRow';
import { waitForAbort } from '../../services/waitForAbort';

async function photographLesson() {
  await startLesson(/^Fish/);
  await finishDrawing();
  await takePhoto();
}

test('offline, a drawing can still be hung, without feedback', async () => {
  const app = await launch({ phone: { isOnline: false } });
  await photographLesson();
  await expectText(/You can still hang it/);
  await tap('Hang it');
  expect(app.rows('artworks')).toMatchObject([{ feedback: '' }]);
});

test('a blank page can be hung anyway', async () => {
  const app = await launch();
  app.server.replies['/review'] = { body: { feedback: "I couldn't see a clear shape" } };
  await photographLesson();
  await tap('Hang it anyway');
  expect(app.rows('artworks')).toHaveLength(1);
});

test('"Hang it" while the coach is still looking waits for the feedback and the scan', async () => {
  const app = await launch();
  const answer = new AbortController();
  app.server.replies['/review'] = () =>
    waitForAbort(answer.signal).then(() => ({
      body: { feedback: CANNED_FEEDBACK, scanBase64: 'c2Nhbg==' },
    }));
  await photographLesson();
  for (const name of ['Hang it', 'Hang it']) await tap(name);
  answer.abort();

  await expectText('1 drawing');
  expect(app.rows('artworks')).toMatchObject([
    { feedback: CANNED_FEEDBACK, scan: expect.any(String) },
  ]);
});

test('leaving before the drawing is hung asks first', async () => {
  await launch({ phone: { isOnline: false } });
  await photographLesson();
  await tap('Go back');
  await expectText('Leave without hanging it?');
  await tap('Discard the photo');
  expect(await button('Finished')).toBeOnTheScreen();
});

test('after a failed write, the same drawing can be hung again', async () => {
  const app = await launch();
  await photographLesson();
  await expectText(CANNED_FEEDBACK);
  app.disk.isFull = true;
  await tap('Hang it');
  await expectText(/I couldn't save that/);

  app.disk.isFull = false;
  await tap('Hang it');

  expect(app.rows('artworks')).toMatchObject([{ feedback: CANNED_FEEDBACK }]);
});

test('a rotated drawing hangs that way up', async () => {
  const app = await launch({ phone: { isOnline: false } });
  await photographLesson();
  await tap('Rotate');
  await tap('Hang it');
  expect(app.rows('artworks')).toMatchObject([{ width: 1024, height: 768 }]);
});

test('a lesson gets its tick once hung', async () => {
  await launch();
  await photographLesson();
  await expectText(CANNED_FEEDBACK);
  for (const name of ['Hang it', 'Go back', 'Inspiration']) await tap(name);
  expect(await button(/^Fish/)).toHaveAccessibleName(/In your Museum/);
});

test('the original photo is kept beside the scan', async () => {
  const app = await launch();
  await photographLesson();
  await tap('Hang it');
  await expectText('1 drawing');
  expect(app.disk.pathsIn('artworks').map(path => app.disk.get(path))).toEqual([PHOTO.base64]);
});

test('the original can be chosen before hanging', async () => {
  const app = await launch();
  await photographLesson();
  await tap('Original photo', 'tab');
  await tap('Hang it');
  expect(app.rows('artworks')).toMatchObject([{ showsScan: 0 }]);
});

test('the photo survives a call, and the coach can look again', async () => {
  const app = await launch();
  app.server.replies['/review'] = neverAnswers;
  await photographLesson();
  await setAppState('background');
  await setAppState('active');
  Object.assign(app.server.replies, cannedReplies());
  await tap('Try again');
  await expectText(CANNED_FEEDBACK);
});

test('Skip can be undone', async () => {
  await launch();
  await startDrawing();
  await finishDrawing();
  for (const name of ['Skip', 'Undo', /^Carry on drawing/]) await tap(name);
  await expectText('Step 4 of 4');
});

test("the coach is told the last drawing's feedback", async () => {
  const app = await launch({ stored: db => db.put('artworks', artworkRow(1)) });
  await photographLesson();
  await expectText(CANNED_FEEDBACK);
  expect(app.server.bodiesSentTo('/review')).toMatchObject([
    { lastFeedback: artworkRow(1).feedback },
  ]);
});

test('an adult can lay the guide over the scan', async () => {
  const app = await launch({ profile: { level: 'adult' } });
  app.server.replies['/review'] = {
    body: { feedback: 'Good.', scanBase64: 'c2Nhbg==', guideTransform: [0.5, 0, 0, 0.5, 10, 20] },
  };
  await startDrawing();
  await finishDrawing();
  await takePhoto();
  await tap('Compare with the guide');
  expect(screen.getByTestId('guide over scan').props.matrix).toEqual([0.5, 0, 0, 0.5, 10, 20]);
});
