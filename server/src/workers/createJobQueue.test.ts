import { EventEmitter, once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createJobQueue, wasDropped } from './createJobQueue';

/** A queue with room for one job, behind one that runs until `finishFirst` is called. */
function createBusyQueue(firstClientLeft?: AbortSignal) {
  const enqueue = createJobQueue(1, 1);
  const events = new EventEmitter();
  void enqueue(() => once(events, 'finish'), firstClientLeft);
  return { enqueue, finishFirst: () => events.emit('finish') };
}

test('a job past the longest queue is turned away', async () => {
  const { enqueue } = createBusyQueue();
  void enqueue(async () => 'waits');
  await expect(enqueue(async () => 'too many')).rejects.toMatchObject({ code: 'busy' });
});

test('a job whose client leaves gives its place to the next', async () => {
  const { enqueue, finishFirst } = createBusyQueue();
  const client = new AbortController();
  const abandoned = enqueue(async () => 'abandoned', client.signal);
  client.abort();

  const live = enqueue(async () => 'live');
  finishFirst();

  await expect(abandoned).rejects.toSatisfy(wasDropped);
  expect(await live).toBe('live');
});

test('a job whose client has already left never runs', async () => {
  const enqueue = createJobQueue(1, 1);
  await expect(enqueue(async () => 'ran', AbortSignal.abort())).rejects.toSatisfy(wasDropped);
});

test('a running job keeps its turn when its client leaves', async () => {
  const client = new AbortController();
  const { enqueue } = createBusyQueue(client.signal);
  const next = vi.fn(async () => 'next');
  void enqueue(next);

  client.abort();
  await setImmediate();

  expect(next).not.toHaveBeenCalled();
});
