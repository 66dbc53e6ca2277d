import { act, fireEvent } from '@testing-library/react-native';
import { CANNED_FEEDBACK } from '../../dev/cannedReplies';
import { launch } from '../../dev/testing/app/launch';
import {
  button,
  expectText,
  finishDrawing,
  startLesson,
  takePhoto,
  tap,
} from '../../dev/testing/app/user';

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

test('a double tap hangs once, after the coach has looked', async () => {
  const app = await launch();
  await photographLesson();
  const hang = await button('Hang it');
  await act(async () => [hang, hang].forEach(each => fireEvent.press(each)));
  await expectText('1 drawing');
  expect(app.rows('artworks')).toMatchObject([{ feedback: CANNED_FEEDBACK }]);
});

test('leaving before the drawing is hung asks first', async () => {
  await launch({ phone: { isOnline: false } });
  await photographLesson();
  await tap('Go back');
  await expectText('Leave without hanging it?');
  await tap('Go back');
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

test('a lesson gets its tick once drawn', async () => {
  await launch();
  await photographLesson();
  await expectText(CANNED_FEEDBACK);
  for (const name of ['Hang it', 'Go back', 'Inspiration']) await tap(name);
  expect(await button(/^Fish/)).toHaveAccessibleName(/Already drawn/);
});
