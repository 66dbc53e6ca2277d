import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { Point } from '../../../common/geometry';

type Name = string | RegExp;

export const button = (name: Name, role = 'button') => screen.findByRole(role, { name });

export const expectText = async (text: Name) =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

export async function tap(name: Name, role?: string) {
  const found = await button(name, role);
  await act(async () => fireEvent.press(found));
}

export const hold = async (name: Name, duration = 700) =>
  userEvent.longPress(await button(name), { duration });

export async function typeAndSend(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  fireEvent.changeText(field, text);
  await act(async () => fireEvent(field, 'submitEditing'));
}

export async function askForGuide(idea = 'a fox in the snow') {
  await tap('Type it instead');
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
