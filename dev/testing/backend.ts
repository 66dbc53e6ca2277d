import { buildApp } from '../../server/src/app';
import type { Models } from '../../server/src/models/Models';
import { startReviewer } from '../../server/src/models/startModels';
import { readConfig } from '../../server/src/config';

/** Started only by the tests that ask for a review. */
let reviewer: Models['reviewer'] | undefined;

/** The real routes, called without a socket. Bodies default to an English-speaking kid. */
export async function testBackend(
  models: Partial<Models> = {},
  environment: Record<string, string> = {},
) {
  const ready: Models = { reviewer: request => (reviewer ??= startReviewer())(request), ...models };
  const app = await buildApp(
    () => ready,
    readConfig({ RATE_LIMIT_PER_MINUTE: '100000', ...environment }),
  );

  async function post(url: string, body: object) {
    const response = await app.inject({
      method: 'POST',
      url,
      payload: { level: 'kid', language: 'en', sessionId: 'one', ...body },
    });
    return { status: response.statusCode, ...response.json() };
  }
  return { app, post };
}
