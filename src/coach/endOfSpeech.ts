/** How far, on the microphone's scale of 0 to 1, a voice rises above the quietest level so far. */
const VOICE_ABOVE_ROOM = 0.2;
/** Children stop to think in mid-sentence, so this is longer than a voice assistant's pause. */
const CLOSING_SILENCE_MS = 1500;
const LONGEST_WAIT_FOR_VOICE_MS = 6000;
/** A recorder reports silence while it starts, which would make any room seem loud. */
const WARM_UP_MS = 300;

/** Gives a function that takes each microphone level, and says whether the speaker has finished. */
export function createEndOfSpeechDetector() {
  let roomLevel = Infinity;
  let lastVoiceMs: number | undefined;

  return (level: number, elapsedMs: number) => {
    if (elapsedMs < WARM_UP_MS) return false;
    roomLevel = Math.min(roomLevel, level);
    if (level >= roomLevel + VOICE_ABOVE_ROOM) lastVoiceMs = elapsedMs;
    if (lastVoiceMs === undefined) return elapsedMs >= LONGEST_WAIT_FOR_VOICE_MS;
    return elapsedMs - lastVoiceMs >= CLOSING_SILENCE_MS;
  };
}
