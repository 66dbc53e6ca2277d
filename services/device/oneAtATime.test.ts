import { oneAtATime } from './oneAtATime';

test('a job waits for the one before it', async () => {
  const inTurn = oneAtATime();
  const finished: string[] = [];

  await Promise.all([
    inTurn(() => new Promise(resolve => setTimeout(resolve)).then(() => finished.push('slow'))),
    inTurn(async () => finished.push('quick')),
  ]);

  expect(finished).toEqual(['slow', 'quick']);
});

test('a failure reaches only the caller whose job failed', async () => {
  const inTurn = oneAtATime();

  const failing = inTurn(() => Promise.reject(new Error('No speaker')));
  const next = inTurn(async () => 'played');

  await expect(failing).rejects.toThrow('No speaker');
  await expect(next).resolves.toBe('played');
});
