import PQueue from 'p-queue';
import { Failure } from '../Failure';

/** Runs so many jobs at a time. A job whose client leaves while it waits gives up its place. */
export function createJobQueue(longestQueue: number, concurrency: number) {
  const queue = new PQueue({ concurrency });

  return async function enqueue<Result>(job: () => Promise<Result>, clientLeft?: AbortSignal) {
    clientLeft?.throwIfAborted();
    if (queue.size >= longestQueue) throw new Failure('busy');

    const waiting = new AbortController();
    const stopWaiting = () => waiting.abort();
    clientLeft?.addEventListener('abort', stopWaiting);

    function start() {
      // A worker cannot be interrupted, so a job that has started keeps its turn to the end.
      clientLeft?.removeEventListener('abort', stopWaiting);
      return job();
    }
    return queue.add(start, { signal: waiting.signal });
  };
}

/** Whether a job failed only because its client had left. */
export const wasDropped = (error: unknown) => error instanceof Error && error.name === 'AbortError';
