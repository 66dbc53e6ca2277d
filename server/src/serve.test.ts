import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { startFakeServer } from '../../dev/fakeServer';
import { spawnBackend } from '../../dev/testing/spawnBackend';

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

  expect(answer).toEqual({ reply: 'Still here.' });
  expect(await exit).toEqual([0, null]);
  model.stop();
});
