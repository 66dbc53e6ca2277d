import { setPriority } from 'node:os';
import { fileURLToPath } from 'node:url';
import { range } from 'es-toolkit';
import workerpool from 'workerpool';
import { LIMITS } from '../../../common/api';
import { Failure } from '../Failure';
import { createJobQueue } from './createJobQueue';

type Jobs = Record<string, (...args: never[]) => unknown>;

type WorkerOptions = { args?: string[]; longestQueue: number; processCount?: number };

/** A Unix nice value. It lets the routes' process go first on a busy machine. */
const WORKER_PRIORITY = 10;

/** Called by a worker script, once its models are loaded. */
export function registerJobs(jobs: Jobs) {
  setPriority(WORKER_PRIORITY);
  workerpool.worker({ ...jobs, ready: () => true });
}

/**
 * Runs a worker script's jobs in child processes, one at a time in each. That keeps heavy work off the
 * event loop, and a crash in native code away from the server.
 */
export function createWorker<Offered extends Jobs>(
  script: URL,
  { args = [], longestQueue, processCount = 1 }: WorkerOptions,
) {
  const enqueue = createJobQueue(longestQueue, processCount);
  const pool = workerpool.pool(fileURLToPath(script), {
    workerType: 'process',
    maxWorkers: processCount,
    forkArgs: args,
    forkOpts: { execArgv: ['--import', 'tsx'], serialization: 'advanced' },
  });

  async function execute(name: string, jobArgs: unknown[]) {
    const attempt = () => pool.exec(name, jobArgs).timeout(LIMITS.requestMs);
    try {
      // The pool only finds that its process has died when a job fails. The next starts a new one.
      return await attempt().catch(error => (hasDied(error) ? attempt() : Promise.reject(error)));
    } catch (error) {
      throw restoreFailure(error);
    }
  }

  function run<Name extends keyof Offered & string>(
    name: Name,
    jobArgs: Parameters<Offered[Name]>,
    clientLeft?: AbortSignal,
  ): Promise<Awaited<ReturnType<Offered[Name]>>> {
    return enqueue(() => execute(name, jobArgs), clientLeft);
  }

  async function waitUntilReady() {
    await Promise.all(range(processCount).map(() => pool.exec('ready')));
  }

  return { run, waitUntilReady };
}

const hasDied = (error: unknown) => error instanceof workerpool.TerminateError;

/** An error keeps its fields between processes, but loses its class. */
const wasFailure = (error: unknown): error is Pick<Failure, 'code' | 'textKey'> =>
  error instanceof Error && 'code' in error && 'textKey' in error;

function restoreFailure(cause: unknown) {
  if (hasDied(cause) || cause instanceof workerpool.Promise.TimeoutError)
    return new Failure('busy', 'errors:busy', { cause });
  return wasFailure(cause) ? new Failure(cause.code, cause.textKey, { cause }) : cause;
}
