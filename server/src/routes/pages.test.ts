import { expect, test } from 'vitest';
import { testBackend } from '../../../dev/testing/backend';

test('the privacy page tells of a language model when one is set', async () => {
  const { app } = await testBackend({ languageModel: async () => undefined });
  expect((await app.inject('/privacy')).body).toContain('language model');
});

test('the privacy page tells of no language model when none is set', async () => {
  const { app } = await testBackend();
  expect((await app.inject('/privacy')).body).not.toContain('language model');
});
