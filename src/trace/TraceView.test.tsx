import { act, fireEvent, screen } from '@testing-library/react-native';
import { CANNED_ANSWER } from '../../dev/cannedReplies';
import { launch } from '../../dev/testing/app/launch';
import {
  button,
  expectText,
  hold,
  layOut,
  moveFingers,
  pause,
  setAppState,
  startLesson,
  tap,
} from '../../dev/testing/app/user';

async function openTrace(options: Parameters<typeof launch>[0] = { phone: { isOnline: false } }) {
  const app = await launch(options);
  await startLesson(/^Fish/, 'AR trace');
  await layOut();
  return app;
}

test('fingers move the overlay without any render', async () => {
  const app = await openTrace();
  app.onRender.mockClear();

  await moveFingers('overlay', [{ x: 100, y: 100 }], [{ x: 130, y: 100 }]);

  expect(app.rows('arOverlays')).toMatchObject([{ x: expect.closeTo(0.6) }]);
  expect(app.onRender).not.toHaveBeenCalled();
});

test('a tap does not unlock, and says that a hold does', async () => {
  const app = await openTrace();
  await tap('Lock');

  await tap('Unlock');
  await expectText('Locked. Hold the button to unlock.');
  expect(app.rows('arOverlays')).toMatchObject([{ locked: 1 }]);

  await hold('Unlock');
  expect(app.rows('arOverlays')).toMatchObject([{ locked: 0 }]);
});

test('opacity can be changed while locked', async () => {
  const app = await openTrace();
  await tap('Lock');

  await act(async () => fireEvent(screen.getByLabelText('Guide opacity'), 'slidingComplete', 0.3));

  expect(app.rows('arOverlays')).toMatchObject([{ opacity: 0.3, locked: 1 }]);
});

test('the camera stops in the background', async () => {
  await openTrace();
  await setAppState('background');
  expect(screen.queryByTestId('camera')).toBeNull();
});

test('torch and focus are applied again on return', async () => {
  const app = await openTrace();
  await tap('Light', 'switch');
  await tap('Lock');

  await setAppState('background');
  await setAppState('active');

  expect(screen.getByTestId('camera')).toHaveProp('torch', true);
  expect(app.state.focusHolds).toBe(2);
});

test('a camera that does not start is retried once, then offers a button', async () => {
  const app = await openTrace({ phone: { cameraStarts: false } });
  await expectText(/The camera didn't start/);
  expect(app.state.cameraRuns).toBe(2);

  app.state.cameraStarts = true;
  await tap('Try again');
  await layOut();
  expect(screen.getByTestId('camera')).toBeOnTheScreen();
});

test('granting the camera and coming back just works', async () => {
  const app = await launch({ phone: { permissions: { camera: 'denied', microphone: 'granted' } } });
  await startLesson(/^Fish/, 'AR trace');
  await expectText('The camera is off for Linnet');

  await app.changePhone({ permissions: { camera: 'granted', microphone: 'granted' } });

  expect(await button('Lock')).toBeOnTheScreen();
});

test('a phone with no camera is offered paper instead', async () => {
  await launch({ phone: { lenses: [] } });
  await startLesson(/^Fish/, 'AR trace');
  await tap('Draw on paper instead');
  expect(await button('Hold to ask')).toBeOnTheScreen();
});

test('when no sheet is found, the overlay is left alone', async () => {
  const app = await openTrace();
  await tap('Fit to paper');
  await expectText(/I can't find your paper/);
  expect(app.rows('arOverlays')).toEqual([]);
});

test('handles that cross cannot be accepted', async () => {
  await openTrace();
  await tap('Tools');
  await tap('Corners');
  await moveFingers('corners', [{ x: 45, y: 60 }], [{ x: 290, y: 200 }]);
  expect(await button('Done')).toBeDisabled();
});

test('a question takes a tap to start and a tap to stop', async () => {
  await openTrace({});
  await tap('Ask');
  await pause(600);
  await tap('Stop');
  await expectText(CANNED_ANSWER);
});
