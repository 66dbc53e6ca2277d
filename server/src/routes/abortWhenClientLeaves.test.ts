import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import Fastify from 'fastify';
import { expect, onTestFinished, test, vi } from 'vitest';
import { abortWhenClientLeaves } from './abortWhenClientLeaves';

async function post(handle: (clientLeft: AbortSignal) => Promise<unknown>, signal?: AbortSignal) {
  const app = Fastify({ forceCloseConnections: true });
  app.post('/', (_request, reply) => handle(abortWhenClientLeaves(reply)));
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());
  return fetch(url, { method: 'POST', body: 'hello', signal });
}

test('the signal aborts when the client hangs up', async () => {
  const client = new AbortController();
  const onAbort = vi.fn();
  const response = post(async clientLeft => {
    client.abort();
    await once(clientLeft, 'abort').then(onAbort);
  }, client.signal);

  await expect(response).rejects.toThrow();
  await vi.waitFor(() => expect(onAbort).toHaveBeenCalled());
});

test('the signal stays quiet while the client waits', async () => {
  const response = await post(async clientLeft => {
    await setImmediate();
    return { aborted: clientLeft.aborted };
  });
  expect(await response.json()).toEqual({ aborted: false });
});
