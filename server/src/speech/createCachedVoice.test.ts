import { expect, test, vi } from 'vitest';
import type { SpeakRequest } from '../../../common/api';
import { translate } from '../language/text/texts';
import { createCachedVoice } from './createCachedVoice';

const OURS = { text: translate('en', 'errors:busy'), language: 'en', rate: 1 } as const;
const WAV_BYTES = 244;

function setUp(mostBytes?: number) {
  const voice = vi.fn(async (_request: SpeakRequest, clientLeft?: AbortSignal) => {
    clientLeft?.throwIfAborted();
    return Buffer.alloc(WAV_BYTES);
  });
  return { voice, speak: createCachedVoice(voice, mostBytes) };
}

test("anyone else's words are never kept", async () => {
  const { voice, speak } = setUp();
  const theirs = { ...OURS, text: 'My rabbit is called Biscuit.' };
  await speak(theirs);
  await speak(theirs);
  expect(voice).toHaveBeenCalledTimes(2);
});

test('each speed has its own speech', async () => {
  const { voice, speak } = setUp();
  await speak(OURS);
  await speak({ ...OURS, rate: 0.8 });
  expect(voice).toHaveBeenCalledTimes(2);
});

test('clients that ask at once share one job', async () => {
  const { voice, speak } = setUp();
  await Promise.all([speak(OURS), speak(OURS)]);
  expect(voice).toHaveBeenCalledOnce();
});

test('a client is still answered when the one whose job it shares has left', async () => {
  const { speak } = setUp();
  const outcomes = await Promise.allSettled([speak(OURS, AbortSignal.abort()), speak(OURS)]);
  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

test('the oldest speech goes when the cache is full', async () => {
  const { voice, speak } = setUp(2 * WAV_BYTES);
  for (const rate of [0.8, 0.9, 1, 0.9, 0.8]) await speak({ ...OURS, rate });
  expect(voice.mock.calls.map(([{ rate }]) => rate)).toEqual([0.8, 0.9, 1, 0.8]);
});
