import type { SheetTracker } from '../../common/paper/trackSheet';
import { getSheetCorners } from '../../dev/preview/desk';
import { FIRST_OVERLAY, OverlayStore } from './OverlayStore';
import {
  BETWEEN_LOOKS_MS,
  FRAME_TIMEOUT_MS,
  SheetWatcher,
  STILL_TIMEOUT_MS,
  UNSURE_LOOKS_UNTIL_LOST,
} from './SheetWatcher';

const SHEET = getSheetCorners({ scene: 'flat' });

const stall = () => new Promise<never>(() => {});
const seeSheet = async (tracker: SheetTracker): Promise<SheetTracker> => ({
  ...tracker,
  corners: SHEET,
  unsureLooks: 0,
});
const seeNothing = async (tracker: SheetTracker) => ({
  ...tracker,
  unsureLooks: tracker.unsureLooks + 1,
});
const waitForLooks = (count: number) => jest.advanceTimersByTimeAsync(count * BETWEEN_LOOKS_MS);

function setUp() {
  const camera = { trackSheet: jest.fn(seeSheet), findSheetInStill: jest.fn(async () => SHEET) };
  const store = new OverlayStore(FIRST_OVERLAY, () => {});
  const logError = jest.fn();
  const watcher = new SheetWatcher(camera, store, logError);
  const following = new AbortController();
  const follow = () => void watcher.follow(following.signal);
  return { camera, store, logError, watcher, follow, following };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a moment of doubt does not change the sign, and a long one does', async () => {
  const { camera, watcher, follow } = setUp();
  follow();
  camera.trackSheet.mockImplementation(seeNothing);

  await waitForLooks(UNSURE_LOOKS_UNTIL_LOST - 1);
  expect(watcher.getStatus()).toBe('following');
  await waitForLooks(1);
  expect(watcher.getStatus()).toBe('lost');
});

test('a guide that is locked again while its sheet is lost looks for any sheet', async () => {
  const { camera, store, follow } = setUp();
  follow();
  camera.trackSheet.mockImplementation(seeNothing);
  await waitForLooks(2);

  store.lock();
  await waitForLooks(1);

  expect(camera.trackSheet).toHaveBeenLastCalledWith(expect.objectContaining({ corners: null }));
});

test('no still is taken while frames come', async () => {
  const { camera, watcher, follow } = setUp();
  follow();
  await watcher.findSheet();
  await waitForLooks(5);
  expect(camera.findSheetInStill).not.toHaveBeenCalled();
});

test('it stops looking when told to', async () => {
  const { camera, follow, following } = setUp();
  follow();
  following.abort();
  await waitForLooks(5);
  expect(camera.trackSheet).toHaveBeenCalledTimes(1);
});

test('when frames fail, the cause is logged and one still ties the guide to the paper', async () => {
  const { camera, store, logError, follow } = setUp();
  const cause = new Error('Cannot read the frame');
  camera.trackSheet.mockRejectedValue(cause);
  follow();
  await waitForLooks(5);

  expect(logError.mock.calls).toEqual([['reading a camera frame', cause]]);
  expect(store.getState().overlay).toMatchObject({ paper: SHEET, isTied: true });
});

test('a search times out when neither a frame nor a still comes', async () => {
  const { camera, watcher } = setUp();
  camera.trackSheet.mockImplementation(stall);
  camera.findSheetInStill.mockImplementation(stall);

  const failure = expect(watcher.findSheet()).rejects.toThrow('timed out');
  await jest.advanceTimersByTimeAsync(FRAME_TIMEOUT_MS + STILL_TIMEOUT_MS);
  await failure;
});
