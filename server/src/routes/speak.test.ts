import { parseBuffer } from 'music-metadata';
import { expect, test, vi } from 'vitest';
import { speakWithEspeak } from '../../../dev/models/espeak';
import { testBackend } from '../../../dev/testing/backend';
import { translate } from '../language/text/texts';

const voice = vi.fn(async request => speakWithEspeak(request));
const { app } = await testBackend({ voice });
const speak = (text: string) =>
  app.inject({ method: 'POST', url: '/speak', payload: { text, language: 'en', rate: 1 } });

test('gives 16-bit mono WAV', async () => {
  const { format } = await parseBuffer((await speak('Draw a circle.')).rawPayload);
  expect(format).toMatchObject({ container: 'WAVE', bitsPerSample: 16, numberOfChannels: 1 });
  expect(format.duration).toBeGreaterThan(0.5);
});

test('keeps emoji from the voice', async () => {
  await speak('Well done! 🎉');
  expect(voice.mock.lastCall?.[0].text).toBe('Well done!');
});

test('refuses text with nothing to say', async () => {
  expect((await speak('🎉')).statusCode).toBe(400);
});

test('one of our own sentences is synthesised once', async () => {
  voice.mockClear();
  await speak(translate('en', 'errors:busy'));
  await speak(translate('en', 'errors:busy'));
  expect(voice).toHaveBeenCalledOnce();
});
