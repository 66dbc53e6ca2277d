import { setPriority } from 'node:os';
import { fileURLToPath } from 'node:url';
import workerpool from 'workerpool';
import { LIMITS } from '../../../common/api';
import { Failure } from '../Failure';

type Jobs = Record<string, (...args: never[]) => unknown>;

const BELOW_THE_ROUTES = 10;

/** Called by a worker script, once its models are loaded. */
export function registerJobs(jobs: Jobs) {
  setPriority(BELOW_THE_ROUTES);
  workerpool.worker({ ...jobs, ready: () => true });
}

/**
 * Runs a worker script's jobs one at a time in a child process. That keeps heavy work off the
 * event loop, and a crash in native code away from the server.
 */
export function createWorker<Offered extends Jobs>(
  script: URL,
  args: string[],
  longestQueue: number,
) {
  const pool = workerpool.pool(fileURLToPath(script), {
    workerType: 'process',
    maxWorkers: 1,
    forkArgs: args,
    forkOpts: { execArgv: ['--import', 'tsx'], serialization: 'advanced' },
  });

  async function run<Name extends keyof Offered & string>(
    name: Name,
    ...jobArgs: Parameters<Offered[Name]>
  ): Promise<Awaited<ReturnType<Offered[Name]>>> {
    if (pool.stats().pendingTasks >= longestQueue) throw new Failure('busy');
    const attempt = () => pool.exec(name, jobArgs).timeout(LIMITS.requestMs);
    try {
      // The pool only finds that its process has died when a job fails. The next starts a new one.
      return await attempt().catch(error => (hasDied(error) ? attempt() : Promise.reject(error)));
    } catch (error) {
      throw asFailure(error);
    }
  }

  return { run, ready: async () => void (await pool.exec('ready')) };
}

const hasDied = (error: unknown) => error instanceof workerpool.TerminateError;

/** An error keeps its fields between processes, but loses its class. */
function asFailure(error: unknown) {
  if (hasDied(error) || error instanceof workerpool.Promise.TimeoutError)
    return new Failure('busy');
  const { code, textKey } = error as Partial<Failure>;
  return code && textKey ? new Failure(code, textKey) : error;
}
