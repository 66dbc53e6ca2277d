import { expect, test } from 'vitest';
import type { ProbeJobs } from '../../../dev/testing/probeWorker';
import { Failure } from '../Failure';
import { createWorker } from './createWorker';

const worker = createWorker<ProbeJobs>(
  new URL('../../../dev/testing/probeWorker.ts', import.meta.url),
  [],
  2,
);

test('the next job works after the process is killed', async () => {
  const killed = await worker.run('pid');
  process.kill(killed, 'SIGKILL');
  expect(await worker.run('pid')).not.toBe(killed);
});

test('a refusal arrives as one', async () => {
  await expect(worker.run('refuse')).rejects.toBeInstanceOf(Failure);
});

test('jobs past the longest queue are turned away', async () => {
  const jobs = await Promise.allSettled([1, 2, 3, 4].map(() => worker.run('pid')));
  expect(jobs.filter(job => job.status === 'rejected')).toMatchObject([
    { reason: { code: 'busy' } },
  ]);
});
