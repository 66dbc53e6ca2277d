import { LRUCache } from 'lru-cache';
import type { SpeakRequest } from '../../../common/api';
import { wasDropped } from '../workers/createJobQueue';
import { isFixedText } from './isFixedText';

/** About 36 minutes of 16-bit speech at 44.1 kHz. */
const SPEECH_CACHE_BYTES = 192_000_000;

type Voice = (request: SpeakRequest, clientLeft?: AbortSignal) => Promise<Buffer>;

/** Keeps the speech of our own fixed sentences in memory. It keeps no other. */
export function createCachedVoice(voice: Voice, mostBytes = SPEECH_CACHE_BYTES) {
  const cache = new LRUCache<string, Buffer, () => Promise<Buffer>>({
    maxSize: mostBytes,
    sizeCalculation: wav => wav.length,
    fetchMethod: (_key, _stale, { context: synthesise }) => synthesise(),
    // Otherwise a sentence that is evicted while it is being made would fail its request.
    ignoreFetchAbort: true,
  });

  return async function speak(request: SpeakRequest, clientLeft?: AbortSignal): Promise<Buffer> {
    const { text, language, rate } = request;
    const synthesise = () => voice(request, clientLeft);
    if (!isFixedText(text, language)) return synthesise();

    try {
      return await cache.forceFetch(`${language} ${rate} ${text}`, { context: synthesise });
    } catch (error) {
      // Clients that ask at once share the first one's job. If that one leaves, the rest ask anew.
      if (wasDropped(error) && !clientLeft?.aborted) return speak(request, clientLeft);
      throw error;
    }
  };
}
