import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { startFakeServer } from '../../dev/fakeServer';
import { testBackend } from '../../dev/testing/backend';
import { spawnBackend } from '../../dev/testing/spawnBackend';
import { closeWithin } from './serve';

test('finishes the request in hand on SIGTERM, then exits', async () => {
  const model = await startFakeServer({});
  const backend = await spawnBackend('server/src/main.ts', { LLM_URL: model.url });
  const exit = once(backend.process, 'exit');
  model.replies['/chat/completions'] = async () => {
    backend.process.kill('SIGTERM');
    await setTimeout(300);
    return { body: { choices: [{ message: { content: '{"reply": "Still here."}' } }] } };
  };

  const answer = await backend.client.coach({
    sessionId: 'one',
    text: 'hello',
    level: 'kid',
    language: 'en',
    turns: [],
  });

  expect(answer.reply).toBeTruthy();
  expect(await exit).toEqual([0, null]);
  model.stop();
});

test('a half-sent upload is cut off at the deadline', async () => {
  const { app } = await testBackend();
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const upload = request(`${url}/review`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'content-length': 1000 },
  });
  const failure = once(upload, 'error');
  upload.write('{"imageBase64": "');
  await once(app.server, 'request');

  await closeWithin(app, 50);

  expect(await failure).toMatchObject([{ code: 'ECONNRESET' }]);
});
