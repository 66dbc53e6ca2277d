import { parseBuffer } from 'music-metadata';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { speakWithEspeak } from '../../../dev/models/espeak';
import { SILERO_FILE } from '../../../dev/models/packagedModels';
import { testBackend } from '../../../dev/testing/backend';
import { encodeWav } from '../speech/wav';
import { createTranscriber } from '../speech/transcriber';

// Decoding and the speech gate are real. Whisper is scripted to say what it was handed.
const { app } = await testBackend({
  recogniser: createTranscriber(
    SILERO_FILE,
    (samples, language) => `${Math.round(samples.length / 16_000)} s of ${language}`,
  ),
});

const transcribe = async (payload: Buffer) =>
  (await app.inject({ method: 'POST', url: '/transcribe?language=pt-BR', payload })).json();

const speech = await speakWithEspeak({
  text: 'Please draw a fox in the snow',
  language: 'en',
  rate: 1,
});
const silence = (seconds: number) =>
  encodeWav({ samples: new Float32Array(seconds * 8000), sampleRate: 8000 });

test('speech reaches the recogniser at its rate, with a plain language code', async () => {
  const { duration = 0 } = (await parseBuffer(speech)).format;
  expect(await transcribe(speech)).toEqual({ text: `${Math.round(duration)} s of pt` });
});

test.each(['phone.m4a', 'chromium.webm'])('reads a recording like %s', async name => {
  const recording = readFileSync(`dev/testing/recordings/${name}`);
  expect(await transcribe(recording)).toEqual({ text: '2 s of pt' });
});

test('silence gives empty text', async () => {
  expect(await transcribe(await silence(2))).toEqual({ text: '' });
});

test.each([
  ['no audio', Buffer.alloc(0), 'malformed'],
  ['a header alone', (await silence(2)).subarray(0, 44), 'malformed'],
  ['a header cut short', (await silence(2)).subarray(0, 20), 'malformed'],
  ['text', Buffer.from('this is no recording at all'), 'malformed'],
  ['thousands of channels', (await silence(2)).fill(0x8b, 23, 24), 'malformed'],
  ['half a minute', await silence(30), 'too_large'],
  ['ten times the byte limit', Buffer.alloc(60_000_000), 'too_large'],
])('refuses %s', async (_, audio, error) => {
  expect(await transcribe(audio)).toMatchObject({ error });
});
