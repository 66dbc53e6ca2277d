import sherpa from 'sherpa-onnx-node';
import { LIMITS } from '../../../common/api';
import type { Language } from '../../../common/languages';
import { readAudio, SAMPLE_RATE } from './readAudio';

export type Recognise = (samples: Float32Array, language: Language) => string;

const WINDOW = 512;

/** Whisper invents words on silence, so Silero first checks that somebody speaks. */
export function createTranscriber(sileroPath: string, recognise: Recognise) {
  const sileroVad = {
    model: sileroPath,
    threshold: 0.5,
    minSpeechDuration: 0.1,
    windowSize: WINDOW,
  };
  const detector = new sherpa.Vad({ sileroVad, sampleRate: SAMPLE_RATE }, LIMITS.audioSeconds + 1);

  function hasSpeech(samples: Float32Array) {
    detector.reset();
    for (let start = 0; start + WINDOW <= samples.length; start += WINDOW) {
      detector.acceptWaveform(samples.subarray(start, start + WINDOW));
      if (detector.isDetected()) return true;
    }
    return false;
  }

  return async (audio: Uint8Array, language: Language) => {
    const samples = await readAudio(audio);
    return hasSpeech(samples) ? recognise(samples, language).trim() : '';
  };
}
