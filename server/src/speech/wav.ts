import wavEncoder from '@audio/encode-wav';
import type { Sound } from './Sound';

/** 16-bit mono WAV, which every phone plays. */
export async function encodeWav({ samples, sampleRate }: Sound): Promise<Buffer> {
  const encoder = await wavEncoder({ sampleRate, bitDepth: 16 });
  encoder.encode([samples]);
  return Buffer.from(encoder.flush());
}
