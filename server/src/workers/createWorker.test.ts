import { expect, test } from 'vitest';
import type { ProbeJobs } from '../../../dev/testing/probeWorker';
import { Failure } from '../Failure';
import { wasDropped } from './createJobQueue';
import { createWorker } from './createWorker';

const SCRIPT = new URL('../../../dev/testing/probeWorker.ts', import.meta.url);
const worker = createWorker<ProbeJobs>(SCRIPT, { longestQueue: 2 });

test('the next job works after the process is killed', async () => {
  const killed = await worker.run('pid', []);
  process.kill(killed, 'SIGKILL');
  expect(await worker.run('pid', [])).not.toBe(killed);
});

test('a refusal arrives as one', async () => {
  await expect(worker.run('refuse', [])).rejects.toBeInstanceOf(Failure);
});

test('a job whose client has left is dropped', async () => {
  await expect(worker.run('pid', [], AbortSignal.abort())).rejects.toSatisfy(wasDropped);
});

test('jobs that come together are shared among the processes', async () => {
  const pair = createWorker<ProbeJobs>(SCRIPT, { longestQueue: 2, processCount: 2 });
  const [first, second] = await Promise.all([pair.run('pid', []), pair.run('pid', [])]);
  expect(first).not.toBe(second);
});
