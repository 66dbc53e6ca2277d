import loadEspeak from '@echogarden/espeak-ng-emscripten';
import type { SpeakRequest } from '../../common/api';
import type { Sound } from '../../server/src/speech/Sound';

const WORDS_PER_MINUTE = 155;

const espeak = new (await loadEspeak()).eSpeakNGWorker();

/** Real but robotic speech, for machines that cannot fetch the voice. eSpeak is GPL: never ship it. */
export function speakWithEspeak({ text, language, rate }: SpeakRequest): Sound {
  const samples: number[] = [];
  espeak.set_voice(language);
  espeak.set_rate(Math.round(WORDS_PER_MINUTE * rate));
  espeak.synthesize(text, chunk => chunk?.forEach(sample => samples.push(sample / 0x8000)));
  return { samples: Float32Array.from(samples), sampleRate: espeak.get_samplerate() };
}
