import { createSpeaker, STALLED_MS, START_WITHIN_MS, TAIL_MS } from './speaker';

jest.useFakeTimers();

async function startPlaying(startPlayer = async () => 'started') {
  const player = {
    startPlayer,
    stopPlayer: jest.fn(async () => 'stopped'),
    setSubscriptionDuration: jest.fn(),
    addPlayBackListener: jest.fn(),
    removePlayBackListener: jest.fn(),
    addPlaybackEndListener: jest.fn(),
    removePlaybackEndListener: jest.fn(),
  };
  const file = { path: 'speech.wav', write: jest.fn(), remove: jest.fn() };
  const interruption = new AbortController();
  const onDone = jest.fn();
  const onError = jest.fn();
  createSpeaker(player, file).play(new Uint8Array(), interruption.signal).then(onDone, onError);
  await jest.advanceTimersByTimeAsync(0);

  const [reportPosition] = player.addPlayBackListener.mock.calls[0];
  const [reportEnd] = player.addPlaybackEndListener.mock.calls[0];
  return { player, file, interruption, onDone, onError, reportPosition, reportEnd };
}

test('a sound plays on for as long as its position moves', async () => {
  const { onDone, reportPosition } = await startPlaying();
  for (let second = 1; second <= 10; second++) {
    reportPosition({ currentPosition: second * 1000 });
    await jest.advanceTimersByTimeAsync(1000);
  }
  expect(onDone).not.toHaveBeenCalled();
});

test('a sound whose position stands still is over', async () => {
  const { onDone, reportPosition } = await startPlaying();
  for (let report = 0; report < 3; report++) {
    reportPosition({ currentPosition: 500 });
    await jest.advanceTimersByTimeAsync(STALLED_MS / 3);
  }
  expect(onDone).toHaveBeenCalled();
});

test('the player is stopped a moment after the reported end, and no sooner', async () => {
  const { player, reportEnd } = await startPlaying();
  reportEnd();
  await jest.advanceTimersByTimeAsync(TAIL_MS - 1);
  expect(player.stopPlayer).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(player.stopPlayer).toHaveBeenCalled();
});

test('a sound that never starts fails', async () => {
  const { onError } = await startPlaying(() => new Promise(() => {}));
  await jest.advanceTimersByTimeAsync(START_WITHIN_MS);
  expect(onError).toHaveBeenCalledWith(new Error('The sound did not start'));
});

test('an interrupted sound leaves no file behind', async () => {
  const { file, interruption } = await startPlaying();
  interruption.abort();
  await jest.advanceTimersByTimeAsync(0);
  expect(file.remove).toHaveBeenCalled();
});
