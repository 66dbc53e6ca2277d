import { LIMITS, type SpeakRequest } from '../../common/api';
import type { Language } from '../../common/languages';
import type { Backend } from '../../services/backend';
import { readMonotonicMs } from '../../services/clock';
import { CoachError } from '../../services/CoachError';
import { createEmitter } from '../../services/createEmitter';
import { waitForAbort } from '../../services/waitForAbort';
import type { CoachAudio } from './CoachAudio';
import { createEndOfSpeechDetector } from './endOfSpeech';

export type CoachState = 'idle' | 'listening' | 'thinking' | 'speaking';
export type SendRequest<Reply> = (backend: Backend, signal: AbortSignal) => Promise<Reply>;

const LONGEST_RECORDING_MS = (LIMITS.audioSeconds - 1) * 1000;

/**
 * One screen's coach. It does one thing at a time: each new turn interrupts the last, and an
 * interrupted turn gives nothing. `charge` is told of every millisecond that counts.
 */
export class Coach {
  private readonly changes = createEmitter();
  private turn = new AbortController();
  private recording = new AbortController();
  private state: CoachState = 'idle';
  private stopsAtSilence = false;
  /** Listening is charged with the request that follows it, since a failed request is free. */
  private listenedMs = 0;
  readonly subscribe = this.changes.subscribe;
  readonly getState = () => this.state;

  constructor(
    private readonly audio: CoachAudio,
    private readonly backend: Backend,
    private readonly charge: (ms: number) => void,
  ) {}

  stop = () => {
    this.turn.abort();
    this.recording.abort();
    this.listenedMs = 0;
    this.enter('idle');
  };

  /** Records until it is told to finish, and gives the words heard. */
  listen(language: Language, onLevel: (level: number) => void) {
    return this.takeTurn('listening', async (signal, elapsedMs) => {
      this.stopsAtSilence = false;
      const hasFinished = createEndOfSpeechDetector();
      const audio = await this.record(level => {
        onLevel(level);
        if (this.stopsAtSilence && hasFinished(level, elapsedMs())) this.finishListening();
      });
      if (signal.aborted) return undefined;

      this.enter('thinking');
      const { text } = await this.backend.transcribe(audio, language, signal);
      if (text.trim() === '') throw new CoachError('nothingHeard');
      this.listenedMs = elapsedMs();
      return text.trim();
    });
  }

  finishListening = () => this.recording.abort();

  finishListeningAtSilence = () => {
    this.stopsAtSilence = true;
  };

  request<Reply>(send: SendRequest<Reply>, costsNoMinutes?: (reply: Reply) => boolean) {
    const { listenedMs } = this;
    return this.takeTurn('thinking', async (signal, elapsedMs) => {
      const reply = await send(this.backend, signal);
      if (!signal.aborted && !costsNoMinutes?.(reply)) this.charge(listenedMs + elapsedMs());
      return reply;
    });
  }

  /** Gives true once all is said. Only the time that the speech plays is charged. */
  say(speech: SpeakRequest, { costsNoMinutes = false } = {}) {
    return this.takeTurn('speaking', async (signal, elapsedMs) => {
      const wav = await this.audio.fetchSpeech(speech);
      if (signal.aborted) return undefined;
      const waitedMs = elapsedMs();
      // The speaker may settle late in a suspended app, and that time is not the coach's.
      await Promise.race([this.audio.play(wav, signal), waitForAbort(signal)]);
      if (!costsNoMinutes) this.charge(elapsedMs() - waitedMs);
      return true;
    });
  }

  private async record(onLevel: (level: number) => void) {
    this.recording = new AbortController();
    const limit = setTimeout(this.finishListening, LONGEST_RECORDING_MS);
    try {
      return await this.audio.record(this.recording.signal, onLevel);
    } catch (error) {
      throw new CoachError('microphone', error);
    } finally {
      clearTimeout(limit);
    }
  }

  private async takeTurn<Result>(
    state: CoachState,
    act: (signal: AbortSignal, elapsedMs: () => number) => Promise<Result>,
  ) {
    this.stop();
    this.turn = new AbortController();
    const { signal } = this.turn;
    const startedAt = readMonotonicMs();
    this.enter(state);
    try {
      const result = await act(signal, () => readMonotonicMs() - startedAt);
      return signal.aborted ? undefined : result;
    } catch (error) {
      if (signal.aborted) return undefined;
      throw CoachError.from(error);
    } finally {
      if (!signal.aborted) this.enter('idle');
    }
  }

  private enter(state: CoachState) {
    this.state = state;
    this.changes.notify();
  }
}
