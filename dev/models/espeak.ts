import loadEspeak from '@echogarden/espeak-ng-emscripten';
import { sumBy } from 'es-toolkit';
import type { SpeakRequest } from '../../common/api';
import { encodeWav } from '../../server/src/speech/wav';

const WORDS_PER_MINUTE = 155;
const LOUDEST_SAMPLE = 0x8000;

const espeak = new (await loadEspeak()).eSpeakNGWorker();

/** Real but robotic speech, for machines that cannot fetch the voice. eSpeak is GPL: never ship it. */
export function speakWithEspeak({ text, language, rate }: SpeakRequest) {
  const chunks: Int16Array[] = [];
  espeak.set_voice(language);
  espeak.set_rate(Math.round(WORDS_PER_MINUTE * rate));
  espeak.synthesize(text, chunk => {
    if (chunk) chunks.push(chunk);
  });
  return encodeWav({ samples: joinChunks(chunks), sampleRate: espeak.get_samplerate() });
}

function joinChunks(chunks: Int16Array[]) {
  const samples = new Float32Array(sumBy(chunks, chunk => chunk.length));
  let at = 0;
  for (const chunk of chunks) {
    for (const sample of chunk) samples[at++] = sample / LOUDEST_SAMPLE;
  }
  return samples;
}
