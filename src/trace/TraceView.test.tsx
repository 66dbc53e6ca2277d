import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { CANNED_ANSWER } from '../../dev/cannedReplies';
import { launch } from '../../dev/testing/app/launch';
import {
  button,
  expectText,
  layOut,
  moveFingers,
  pause,
  setAppState,
  startLesson,
  takePhoto,
  tap,
} from '../../dev/testing/app/user';
import { SCALE } from './placement';

async function openTrace(options: Parameters<typeof launch>[0] = { phone: { isOnline: false } }) {
  const app = await launch(options);
  await startLesson(/^Fish/, 'AR trace');
  await layOut();
  return app;
}

test('fingers move the overlay without any render', async () => {
  const app = await openTrace();
  await tap('Pause');
  const { onTouchesDown, onTouchesMove } = getByGestureTestId('overlay').config;
  app.onRender.mockClear();

  await act(async () => {
    onTouchesDown({ changedTouches: [{ id: 0, x: 100, y: 100 }] });
    onTouchesMove({ allTouches: [{ id: 0, x: 130, y: 100 }] });
  });

  expect(app.onRender).not.toHaveBeenCalled();
});

test('Undo takes back a drag', async () => {
  const app = await openTrace();
  await moveFingers('overlay', [{ x: 100, y: 100 }], [{ x: 130, y: 100 }]);
  expect(app.rows('arOverlays')).toMatchObject([{ x: expect.closeTo(0.6) }]);

  await tap('Undo');

  expect(app.rows('arOverlays')).toMatchObject([{ x: 0.5 }]);
});

test('past the largest size, the first move back already shrinks the guide', async () => {
  const app = await openTrace();
  const { onTouchesDown, onTouchesMove, onTouchesUp } = getByGestureTestId('overlay').config;
  const spreadBy = (points: number) => {
    const touches = [0, 1].map(id => ({ id, x: 50 + id * points, y: 200 }));
    return { changedTouches: touches, allTouches: touches };
  };

  await act(async () => {
    onTouchesDown(spreadBy(20));
    onTouchesMove(spreadBy(200));
    onTouchesMove(spreadBy(180));
    onTouchesUp(spreadBy(180));
  });

  expect(app.rows('arOverlays')).toMatchObject([{ scale: expect.closeTo(0.9 * SCALE.max) }]);
});

test('a slight turn settles on upright with a tick', async () => {
  const app = await openTrace();
  const tick = jest.spyOn(app.services.phone, 'hapticTick');
  const thumb = { x: 100, y: 200 };

  await moveFingers('overlay', [thumb, { x: 200, y: 200 }], [thumb, { x: 220, y: 205 }]);

  expect(app.rows('arOverlays')).toMatchObject([{ rotation: 0 }]);
  expect(tick).toHaveBeenCalledTimes(1);
});

test('the back arrow does not leave a locked trace', async () => {
  await openTrace();
  await tap('Lock');
  await tap('Go back');
  await expectText('Hold Unlock first, then go back.');
});

test('a hidden guide says that it is hidden', async () => {
  await openTrace();
  await tap('Hide the guide');
  await expectText('The guide is hidden');
});

test('finished lines can be hidden', async () => {
  await openTrace();
  await tap('Next');
  expect(screen.queryAllByTestId('finished lines')).not.toEqual([]);

  await tap('Tools');
  await tap('Show finished lines', 'switch');
  await tap('Close');

  expect(screen.queryAllByTestId('finished lines')).toEqual([]);
});

test('the gestures are taught until the first lock', async () => {
  const app = await openTrace({ profile: { hasSeenTraceGestures: false } });
  await expectText(/^(Drag|Pinch|Twist) to/);
  await tap('Lock');
  expect(app.rows('profile')).toMatchObject([{ hasSeenTraceGestures: 1 }]);
});

test('an unreachable backend is mentioned only once', async () => {
  const app = await launch();
  app.server.stop();
  await startLesson(/^Fish/, 'AR trace');
  await tap('Close');

  await tap('Next');
  await pause(500);

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

test('a photo with no guide is traced as it is, with no step controls', async () => {
  await launch({ phone: { isOnline: false } });
  await tap('Show a photo');
  await tap(/^Take a photo/);
  await takePhoto();
  await tap(/^Trace/);
  await button('Finished');
  await layOut();

  expect(screen.getByTestId('traced photo')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test('a tap does not unlock, and says that a hold does', async () => {
  const app = await openTrace();
  await tap('Lock');

  await tap('Unlock');
  await expectText('Locked. Hold the button to unlock.');
  expect(app.rows('arOverlays')).toMatchObject([{ locked: 1 }]);

  const unlock = await button('Unlock');
  await act(async () => fireEvent(unlock, 'buttonLongPress', { nativeEvent: {} }));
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

test('a question takes a tap to start and a tap to stop', async () => {
  await openTrace({});
  await tap('Ask');
  await pause(600);
  await tap('Stop');
  await expectText(CANNED_ANSWER);
});
