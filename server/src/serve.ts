import { buildApp } from './app';
import type { ReadyModels } from './models/Models';
import type { Config } from './config';

const IDLE_CHECK_MS = 100;

/** Listens until told to stop, and finishes the requests in hand first. */
export async function serve(models: ReadyModels, config: Config) {
  const app = await buildApp(models, config);
  const address = await app.listen({ host: config.HOST, port: config.PORT });
  console.log(`Linnet's backend is at ${address}`);

  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, async () => {
      // A connection that falls idle only now would otherwise be kept alive for another minute.
      setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS);
      await app.close();
      // Also ends the worker processes and any model download.
      process.exit(0);
    });
  }
}
