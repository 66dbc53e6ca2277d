import type { Language } from '../../common/languages';
import type english from '../../i18n/en/app.json';
import { connectBackend, type Backend } from '../../services/backend';
import type { Microphone, Speaker } from '../../services/Services';
import { waitForAbort } from '../../services/waitForAbort';
import { bundled } from './browser';
import { controls, DEFAULTS } from './controls';

const BACKEND_URL = '/backend';
const LEVEL_EVERY_MS = 90;
/** How long the panel's words take to say. */
const PANEL_WORDS_MS = 1500;

const realBackend = connectBackend(BACKEND_URL);

/** The real backend, except that an empty recording stands for the panel's words. */
export const backend: Backend = {
  ...realBackend,
  async transcribe(audio, language, signal) {
    if (audio.length > 0) return realBackend.transcribe(audio, language, signal);
    // In a browser, the navigator keeps the open screen's name in the title.
    return { text: wordsToSay(document.title === 'Drawing' ? 'question' : 'idea', language) };
  },
};

/** Words that are still as prefilled are said in the app's language. */
function wordsToSay(kind: 'idea' | 'question', language: Language) {
  const words = controls()[kind];
  if (language === 'en' || words !== DEFAULTS[kind]) return words;
  const { home, session } = bundled.translations(language) as typeof english;
  return kind === 'idea' ? home.examples.kid.second : session.readyQuestions.size;
}

async function canUseRealMicrophone() {
  if (controls().talking === 'words') return false;
  const { models } = await (await fetch(`${BACKEND_URL}/health`)).json();
  const devices = models.recogniser ? await navigator.mediaDevices.enumerateDevices() : [];
  return devices.some(device => device.kind === 'audioinput');
}

async function reportUntil(until: AbortSignal, report: () => void) {
  const timer = setInterval(report, LEVEL_EVERY_MS);
  await waitForAbort(until);
  clearInterval(timer);
}

export const microphone: Microphone = {
  async record(until, onLevel) {
    if (!(await canUseRealMicrophone())) {
      const silentFrom = performance.now() + PANEL_WORDS_MS;
      await reportUntil(until, () => onLevel(performance.now() < silentFrom ? Math.random() : 0));
      return new Uint8Array();
    }
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const context = new AudioContext();
    const analyser = context.createAnalyser();
    context.createMediaStreamSource(stream).connect(analyser);
    const recorder = new MediaRecorder(stream);
    const recording = new Promise<Blob>(
      resolve => (recorder.ondataavailable = ({ data }) => resolve(data)),
    );

    recorder.start();
    await reportUntil(until, () => {
      const samples = new Float32Array(analyser.fftSize);
      analyser.getFloatTimeDomainData(samples);
      onLevel(Math.min(1, 2 * Math.max(...samples)));
    });
    recorder.stop();
    stream.getTracks().forEach(track => track.stop());
    await context.close();
    return new Uint8Array(await (await recording).arrayBuffer());
  },
};

export const speaker: Speaker = {
  async play(wav, signal) {
    const audio = new Audio(URL.createObjectURL(new Blob([wav], { type: 'audio/wav' })));
    const ended = new Promise(resolve => (audio.onended = resolve));
    await audio.play();
    await Promise.race([ended, waitForAbort(signal)]);
    audio.pause();
    URL.revokeObjectURL(audio.src);
  },
};
