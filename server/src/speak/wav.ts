import wavefile from 'wavefile';
import { clamp } from '../../../common/geometry';
import type { Sound } from '../models/Models';

/** 16-bit mono WAV, which every phone plays. */
export function wavOf({ samples, sampleRate }: Sound): Buffer {
  const wav = new wavefile.WaveFile();
  wav.fromScratch(
    1,
    sampleRate,
    '16',
    new Int16Array(samples.map(sample => clamp(sample, -1, 1) * 0x7fff)),
  );
  return Buffer.from(wav.toBuffer());
}
