import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { Point } from '../../../common/geometry';

type Name = string | RegExp;

export const button = (name: Name, role = 'button') => screen.findByRole(role, { name });

export const expectText = async (text: Name) =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

const FAR_APART = 100;
let spot = { absoluteX: 0, absoluteY: 0 };

/** Nothing is laid out under Jest, so each tap is given a spot of its own. */
function moveFinger() {
  spot = { absoluteX: spot.absoluteX + FAR_APART, absoluteY: 0 };
}

async function press(name: Name, role?: string, holdMs = 0) {
  const found = await screen.findByRole(role ?? 'button', { name, disabled: false });
  const send = (event: string) => act(async () => fireEvent(found, event, { nativeEvent: spot }));
  await send('buttonPressIn');
  if (holdMs > 0) await pause(holdMs);
  await send('buttonPressOut');
  await send('buttonPress');
}

export function tap(name: Name, role?: string) {
  moveFinger();
  return press(name, role);
}

export function hold(name: Name, ms = 700) {
  moveFinger();
  return press(name, 'button', ms);
}

/** Two taps on one spot with no time between. The second lands on what is there by then. */
export async function doubleTap(first: Name, second: Name) {
  const { now } = performance;
  const frozenMs = now();
  performance.now = () => frozenMs;
  await tap(first);
  await press(second);
  performance.now = now;
}

export async function askQuestion(question: string) {
  await tap('Type');
  await typeAndSend('Your question', question);
}

export async function typeAndSend(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  fireEvent.changeText(field, text);
  await act(async () => fireEvent(field, 'submitEditing'));
}

export async function askForGuide(idea = 'a fox in the snow') {
  await tap('Type it');
  await typeAndSend('Your idea', idea);
}

export async function startDrawing(how: 'Start on paper' | 'AR trace' = 'Start on paper') {
  await askForGuide();
  await tap(how);
}

export async function startLesson(
  lesson: RegExp,
  how: 'Start on paper' | 'AR trace' = 'Start on paper',
) {
  for (const name of ['Inspiration', lesson, how]) await tap(name);
}

export async function finishDrawing() {
  while (screen.queryByRole('button', { name: 'Next' })) await tap('Next');
  await tap('Finished');
}

/** Nothing is laid out under Jest, so this gives the camera and the canvas their room. */
export async function layOut() {
  const nativeEvent = { layout: { width: 300, height: 400 } };
  for (const view of await screen.findAllByTestId('fitted'))
    await act(async () => fireEvent(view, 'layout', { nativeEvent }));
}

export async function takePhoto() {
  await layOut();
  await tap('Take the photo');
}

export async function answerGrownUpCheck({ wrongly = false } = {}) {
  const [a, b] = (await screen.findByText(/×/)).props.children.match(/\d+/g);
  await typeAndSend('Type the answer', String(a * b + Number(wrongly)));
}

/** Lands fingers on a gesture, moves them, and lifts them. */
export async function moveFingers(gesture: string, from: Point[], to: Point[]) {
  const { onTouchesDown, onTouchesMove, onTouchesUp } = getByGestureTestId(gesture).config;
  const toTouchEvent = (points: Point[]) => {
    const touches = points.map((point, id) => ({ ...point, id }));
    return { changedTouches: touches, allTouches: touches };
  };
  await act(async () => {
    onTouchesDown(toTouchEvent(from));
    onTouchesMove(toTouchEvent(to));
    onTouchesUp(toTouchEvent(to));
  });
}

export const setAppState = (state: AppStateStatus) =>
  act(async () => {
    AppState.currentState = state;
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
  });

export const pause = (ms: number) => act(() => new Promise(resolve => setTimeout(resolve, ms)));
