import { range } from 'es-toolkit';
import { createEndOfSpeechDetector } from './endOfSpeech';

/** When listening ends, given the microphone's level at each moment. */
function findEndMs(getLevel: (ms: number) => number) {
  const hasFinished = createEndOfSpeechDetector();
  return range(0, 20_000, 100).find(ms => hasFinished(getLevel(ms), ms));
}

test('listening ends a second and a half after the voice', () => {
  expect(findEndMs(ms => (ms >= 1000 && ms <= 3000 ? 0.7 : 0.1))).toBe(4500);
});

test('a pause for thought does not end it', () => {
  expect(findEndMs(ms => (ms === 1000 || ms === 2200 ? 0.7 : 0.1))).toBe(3700);
});

test("a noisy room is not taken for a voice, even after the recorder's silent start", () => {
  expect(findEndMs(ms => (ms < 200 ? 0 : 0.5))).toBe(6000);
});
