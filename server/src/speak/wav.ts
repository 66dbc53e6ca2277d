import wavEncoder from '@audio/encode-wav';
import type { Sound } from '../models/Models';

/** 16-bit mono WAV, which every phone plays. */
export async function wavOf({ samples, sampleRate }: Sound): Promise<Buffer> {
  const encoder = await wavEncoder({ sampleRate, bitDepth: 16 });
  encoder.encode([samples]);
  return Buffer.from(encoder.flush());
}
