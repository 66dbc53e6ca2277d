import type { Backend } from '../../services/backend';
import { CoachError } from '../../services/CoachError';
import { waitForAbort } from '../../services/waitForAbort';
import { Coach } from './Coach';
import { CoachAudio } from './CoachAudio';

const [FETCH_MS, PLAY_MS, STOP_MS] = [500, 3000, 50];
const wait = (ms: number) => new Promise(resolve => setTimeout(resolve, ms));
const speech = (text: string) => ({ text, language: 'en' as const, rate: 1 });

function setUp() {
  const sounds: string[] = [];
  const charge = jest.fn();
  const backend = {
    speak: jest.fn(({ text }) => wait(FETCH_MS).then(() => Buffer.from(text))),
    transcribe: () => wait(FETCH_MS).then(() => ({ text: 'a cat' })),
  } as unknown as Backend;
  const audio = new CoachAudio({
    backend,
    microphone: {
      async record(until) {
        sounds.push('record');
        await waitForAbort(until);
        return new Uint8Array(1);
      },
    },
    speaker: {
      async play(wav, signal) {
        sounds.push(`start ${wav}`);
        await Promise.race([wait(PLAY_MS), waitForAbort(signal).then(() => wait(STOP_MS))]);
        sounds.push(`end ${wav}`);
      },
    },
  });
  return { coach: new Coach(audio, backend, charge), audio, sounds, charge };
}

const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);
beforeEach(() => jest.useFakeTimers());

async function talkFor(ms: number, coach: Coach) {
  const heard = coach.listen('en', () => {}).catch(error => error);
  await pass(ms);
  coach.finishListening();
  await pass(FETCH_MS);
  return heard;
}

test('charges speech only for the time that it plays', async () => {
  const { coach, charge } = setUp();
  void coach.say(speech('one'));
  await pass(FETCH_MS + 1200);
  coach.stop();
  await pass(10_000);
  expect(charge.mock.calls).toEqual([[1200]]);
});

test('speech that was fetched ahead plays at once', async () => {
  const { coach, audio, sounds } = setUp();
  void audio.fetchSpeech(speech('next'));
  await pass(FETCH_MS);
  void coach.say(speech('next'));
  await pass(0);
  expect(sounds).toEqual(['start next']);
});

test('quick steps neither overlap nor play a stale voice', async () => {
  const { coach, sounds } = setUp();
  void coach.say(speech('one'));
  await pass(1000);
  void coach.say(speech('two'));
  await pass(100);
  void coach.say(speech('three'));
  await pass(10_000);
  expect(sounds).toEqual(['start one', 'end one', 'start three', 'end three']);
});

test('asking interrupts the coach before the microphone opens', async () => {
  const { coach, sounds } = setUp();
  void coach.say(speech('one'));
  await pass(1000);
  await talkFor(1000, coach);
  expect(sounds).toEqual(['start one', 'end one', 'record']);
});

test('charges listening and thinking together once there is an answer', async () => {
  const { coach, charge } = setUp();
  await talkFor(2000, coach);
  void coach.request(() => wait(300));
  await pass(300);
  expect(charge.mock.calls).toEqual([[2000 + FETCH_MS + 300]]);
});

test('a request that fails costs nothing, listening included', async () => {
  const { coach, charge } = setUp();
  await talkFor(2000, coach);
  await expect(coach.request(() => Promise.reject(new CoachError('slow')))).rejects.toThrow('slow');
  expect(charge).not.toHaveBeenCalled();
});

test('a free reply costs nothing, listening included', async () => {
  const { coach, charge } = setUp();
  await talkFor(2000, coach);
  void coach.request(
    () => wait(300),
    () => true,
  );
  await pass(300);
  expect(charge).not.toHaveBeenCalled();
});

test("stops listening by itself before the backend's limit", async () => {
  const { coach } = setUp();
  const heard = coach.listen('en', () => {});
  await pass(29_000);
  expect(await heard).toBe('a cat');
});
