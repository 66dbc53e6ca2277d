import type { FastifyInstance } from 'fastify';
import { buildApp } from './app';
import type { Config } from './config';
import type { ReadyModels } from './models/Models';
import { prepareSketchbook, warmUp } from './warmUp';

const IDLE_CHECK_MS = 100;
/** Under the ten seconds after which Docker kills a process. */
const SHUTDOWN_DEADLINE_MS = 8000;

/** Listens until the process is told to stop. */
export async function serve(models: ReadyModels, config: Config) {
  warmUp();
  const app = await buildApp(models, config);
  const address = await app.listen({ host: config.HOST, port: config.PORT });

  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, async () => {
      await closeWithin(app, SHUTDOWN_DEADLINE_MS);
      // Also ends the worker processes and any model download.
      process.exit(0);
    });
  }
  console.log(`Linnet's backend is at ${address}`);
  await prepareSketchbook();
}

/** Finishes the requests in hand, and cuts off those that are still open at the deadline. */
export async function closeWithin(app: FastifyInstance, deadlineMs: number) {
  // A connection that falls idle only now would otherwise be kept alive for another minute.
  const idleCheck = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS);
  const deadline = setTimeout(() => app.server.closeAllConnections(), deadlineMs);
  await app.close();
  clearInterval(idleCheck);
  clearTimeout(deadline);
}
