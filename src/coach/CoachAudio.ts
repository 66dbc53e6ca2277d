import type { SpeakRequest } from '../../common/api';
import type { Services } from '../../services/Services';

type Wav = Uint8Array<ArrayBuffer>;

/** Enough for a step's cues, the next step and an answer. They are kept in memory only. */
const SPEECHES_KEPT = 12;

/** The one owner of the microphone and the speaker, so that no two sounds ever overlap. */
export class CoachAudio {
  private queue: Promise<unknown> = Promise.resolve();
  private readonly speeches = new Map<string, Promise<Wav>>();

  constructor(private readonly services: Pick<Services, 'backend' | 'microphone' | 'speaker'>) {}

  record(until: AbortSignal, onLevel: (level: number) => void) {
    return this.enqueue(() => this.services.microphone.record(until, onLevel));
  }

  play(wav: Wav, signal: AbortSignal) {
    return this.enqueue(async () =>
      signal.aborted ? undefined : this.services.speaker.play(wav, signal),
    );
  }

  /** Calling this ahead of time takes the wait out of saying the same words later. */
  fetchSpeech(speech: SpeakRequest): Promise<Wav> {
    const key = `${speech.language} ${speech.rate} ${speech.text}`;
    const wav = this.speeches.get(key) ?? this.services.backend.speak(speech);
    // A failure is forgotten, so that the next try asks again. Whoever awaits the speech reports it.
    wav.catch(() => this.speeches.delete(key));

    this.speeches.delete(key);
    this.speeches.set(key, wav);
    const [oldest] = this.speeches.keys();
    if (this.speeches.size > SPEECHES_KEPT) this.speeches.delete(oldest);
    return wav;
  }

  private enqueue<Result>(task: () => Promise<Result>) {
    const result = this.queue.then(task, task);
    this.queue = result;
    return result;
  }
}
