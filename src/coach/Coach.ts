import { LIMITS, type SpeakRequest } from '../../common/api';
import type { Language } from '../../common/languages';
import type { Backend } from '../../services/backend';
import { createEmitter } from '../../services/createEmitter';
import { CoachError } from '../../services/CoachError';
import { waitForAbort } from '../../services/waitForAbort';
import type { CoachAudio } from './CoachAudio';

export type CoachState = 'idle' | 'listening' | 'thinking' | 'speaking';

/** React Native has it, though its types do not. Unlike `Date`, it ignores changes to the clock. */
declare const performance: { now(): number };

const SHORTEST_HOLD_MS = 450;
const LONGEST_HOLD_MS = (LIMITS.audioSeconds - 1) * 1000;

/**
 * One screen's coach. It does one thing at a time: each new turn interrupts the last, and an
 * interrupted turn gives nothing. `charge` is told of every millisecond that counts.
 */
export class Coach {
  private readonly changes = createEmitter();
  private turn = new AbortController();
  private hold = new AbortController();
  private current: CoachState = 'idle';
  /** Listening is charged with the request that follows it, since a failed request is free. */
  private listenedMs = 0;

  readonly subscribe = this.changes.subscribe;
  readonly state = () => this.current;

  constructor(
    private readonly audio: CoachAudio,
    private readonly backend: Backend,
    private readonly charge: (ms: number) => void,
  ) {}

  stop = () => {
    this.turn.abort();
    this.hold.abort();
    this.listenedMs = 0;
    this.enter('idle');
  };

  /** Records until `finishListening`, and gives the words that were heard. */
  listen(language: Language, onLevel: (level: number) => void) {
    return this.takeTurn('listening', async (signal, elapsedMs) => {
      this.hold = new AbortController();
      const limit = setTimeout(this.finishListening, LONGEST_HOLD_MS);
      const recording = this.audio.record(this.hold.signal, onLevel).catch(() => undefined);
      await waitForAbort(this.hold.signal);
      clearTimeout(limit);
      if (elapsedMs() < SHORTEST_HOLD_MS) throw new CoachError('tooShort');

      const audio = await recording;
      if (signal.aborted) return undefined;
      if (!audio) throw new CoachError('microphone');
      this.enter('thinking');
      const { text } = await this.backend.transcribe(audio, language, signal);
      if (text.trim() === '') throw new CoachError('nothingHeard');
      this.listenedMs = elapsedMs();
      return text.trim();
    });
  }

  finishListening = () => this.hold.abort();

  request<Reply>(send: (backend: Backend, signal: AbortSignal) => Promise<Reply>) {
    const { listenedMs } = this;
    return this.takeTurn('thinking', async (signal, elapsedMs) => {
      const reply = await send(this.backend, signal);
      if (!signal.aborted) this.charge(listenedMs + elapsedMs());
      return reply;
    });
  }

  /** Only the time that the speech plays is charged. */
  say(speech: SpeakRequest, { isFree = false } = {}) {
    return this.takeTurn('speaking', async (signal, elapsedMs) => {
      const wav = await this.audio.fetchSpeech(speech);
      if (signal.aborted) return;
      const waitedMs = elapsedMs();
      // The speaker may settle late in a suspended app, and that time is not the coach's.
      await Promise.race([this.audio.play(wav, signal), waitForAbort(signal)]);
      if (!isFree) this.charge(elapsedMs() - waitedMs);
    });
  }

  private async takeTurn<Result>(
    state: CoachState,
    act: (signal: AbortSignal, elapsedMs: () => number) => Promise<Result>,
  ) {
    this.stop();
    this.turn = new AbortController();
    const { signal } = this.turn;
    const startedAt = performance.now();
    this.enter(state);
    try {
      const result = await act(signal, () => performance.now() - startedAt);
      return signal.aborted ? undefined : result;
    } catch (error) {
      if (signal.aborted) return undefined;
      throw CoachError.from(error);
    } finally {
      if (!signal.aborted) this.enter('idle');
    }
  }

  private enter(state: CoachState) {
    this.current = state;
    this.changes.notify();
  }
}
