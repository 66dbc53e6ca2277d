import sherpa from 'sherpa-onnx-node';
import { LIMITS } from '../../../common/api';
import type { Language } from '../../../common/languages';
import { readAudio, SAMPLE_RATE } from './readAudio';

export type Recognise = (samples: Float32Array, language: Language) => string;

const WINDOW_SAMPLES = 512;
const LEAST_SPEECH_PROBABILITY = 0.5;
/** Short enough for a word such as "cat". */
const SHORTEST_SPEECH_SECONDS = 0.1;

/** Whisper invents words on silence, so Silero first checks that somebody speaks. */
export function createTranscriber(sileroPath: string, recognise: Recognise) {
  const sileroVad = {
    model: sileroPath,
    threshold: LEAST_SPEECH_PROBABILITY,
    minSpeechDuration: SHORTEST_SPEECH_SECONDS,
    windowSize: WINDOW_SAMPLES,
  };
  const detector = new sherpa.Vad({ sileroVad, sampleRate: SAMPLE_RATE }, LIMITS.audioSeconds + 1);

  function hasSpeech(samples: Float32Array) {
    detector.reset();
    for (let start = 0; start + WINDOW_SAMPLES <= samples.length; start += WINDOW_SAMPLES) {
      detector.acceptWaveform(samples.subarray(start, start + WINDOW_SAMPLES));
      if (detector.isDetected()) return true;
    }
    return false;
  }

  return async (audio: Uint8Array, language: Language) => {
    const samples = await readAudio(audio);
    return hasSpeech(samples) ? recognise(samples, language).trim() : '';
  };
}
