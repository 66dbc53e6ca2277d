import type { Level } from '../../common/levels';
import { createEmitter } from '../../services/createEmitter';
import { sleep } from '../../services/waitForAbort';
import { timeCue, type TimelineCue, type TimelineStep } from './timeline';

export type PlayerState = {
  stepIndex: number;
  cueIndex: number;
  /** A step is introduced, then goes cue by cue, and is then done. */
  phase: 'introduction' | 'cue' | 'done';
  /** An interrupted player goes on by itself once a question is answered. A paused one waits. */
  status: 'playing' | 'paused' | 'interrupted';
};

export type PlayerOutputs = {
  /** Resolves when the words have been said, or at once when there is no voice. */
  speak(text: string): Promise<unknown>;
  prefetchSpeech(text: string): void;
  stopSpeaking(): void;
  movePencil(from: number, to: number, durationMs: number): void;
  onStepChange(stepIndex: number): void;
  onGuideDone(): void;
  getPreferences(): { level: Level; pace: number; keepsGoing: boolean };
};

/** Long enough to see where the step sits on the page, and to read it when there is no voice. */
const SHORTEST_INTRODUCTION_MS = 2500;
const BETWEEN_STEPS_MS = 2000;
const AFTER_ANSWER_MS = 4000;

/** Talks through a step's cues one by one, waiting after each while the learner draws it. */
export class CuePlayer {
  private readonly changes = createEmitter<PlayerState>();
  private playback = new AbortController();
  private state: PlayerState;
  readonly subscribe = this.changes.subscribe;
  readonly getState = () => this.state;

  constructor(
    private readonly steps: TimelineStep[],
    stepIndex: number,
    private readonly outputs: PlayerOutputs,
  ) {
    this.state = { stepIndex, cueIndex: 0, phase: 'introduction', status: 'paused' };
  }

  /** Says the step, then goes on from the cue at hand. */
  start = () => void this.play({ phase: 'introduction' });
  playCue = (cueIndex: number) => void this.play({ phase: 'cue', cueIndex });
  resume = () => void this.play({});

  playStep = (stepIndex: number) => {
    if (stepIndex !== this.state.stepIndex) this.outputs.onStepChange(stepIndex);
    void this.play({ stepIndex, cueIndex: 0, phase: 'introduction' });
  };

  pause = () => {
    if (this.state.status === 'playing') this.outputs.stopSpeaking();
    this.halt('paused');
  };

  interrupt = () => {
    if (this.state.status !== 'paused') this.halt('interrupted');
  };

  endInterruption = async () => {
    if (this.state.status !== 'interrupted') return;
    const signal = this.renewPlayback();
    await sleep(AFTER_ANSWER_MS, signal);
    if (!signal.aborted) this.resume();
  };

  private async play(from: Partial<PlayerState>) {
    // A photo that is traced as it is has no steps.
    if (this.steps.length === 0) return;
    const signal = this.renewPlayback();
    this.update({ ...from, status: 'playing' });
    const { stepIndex, cueIndex, phase } = this.state;
    const { introduction, cues } = this.steps[stepIndex];

    if (phase === 'introduction' && introduction) await this.introduce(introduction, signal);
    const firstCue = phase === 'done' ? cues.length : cueIndex;
    for (let index = firstCue; index < cues.length && !signal.aborted; index++) {
      this.update({ phase: 'cue', cueIndex: index });
      await this.demonstrate(cues[index], signal);
    }
    if (!signal.aborted) await this.finishStep(signal);
  }

  private async introduce(introduction: string, signal: AbortSignal) {
    const { stepIndex, cueIndex } = this.state;
    const { start } = this.steps[stepIndex].cues[cueIndex];
    this.outputs.movePencil(start, start, 0);
    const speech = this.outputs.speak(introduction);
    this.prefetchFrom(cueIndex);
    await Promise.all([speech, sleep(SHORTEST_INTRODUCTION_MS, signal)]);
  }

  private async demonstrate(cue: TimelineCue, signal: AbortSignal) {
    const { level, pace } = this.outputs.getPreferences();
    const { demonstrationMs, learnerMs } = timeCue(cue, level, pace);
    this.outputs.movePencil(cue.start, cue.end, demonstrationMs);
    const speech = this.outputs.speak(cue.text);
    this.prefetchFrom(this.state.cueIndex + 1);
    await Promise.all([speech, sleep(demonstrationMs, signal)]);
    await sleep(learnerMs, signal);
  }

  private async finishStep(signal: AbortSignal) {
    const { stepIndex } = this.state;
    const isLast = stepIndex === this.steps.length - 1;
    const goesOn = !isLast && this.outputs.getPreferences().keepsGoing;
    this.update({ phase: 'done', status: goesOn ? 'playing' : 'paused' });
    if (isLast) this.outputs.onGuideDone();
    if (!goesOn) return;
    await sleep(BETWEEN_STEPS_MS, signal);
    if (!signal.aborted) this.playStep(stepIndex + 1);
  }

  /** Fetches both things that may be said next: a cue of this step, and the next step's opening. */
  private prefetchFrom(cueIndex: number) {
    const cue = this.steps[this.state.stepIndex].cues.at(cueIndex);
    const nextStep = this.steps.at(this.state.stepIndex + 1);
    if (cue) this.outputs.prefetchSpeech(cue.text);
    if (nextStep) this.outputs.prefetchSpeech(nextStep.introduction ?? nextStep.cues[0].text);
  }

  /** The cue at hand is left whole, so that the learner can draw it meanwhile. */
  private halt(status: PlayerState['status']) {
    this.playback.abort();
    const { stepIndex, cueIndex, phase } = this.state;
    if (phase === 'cue') {
      const { end } = this.steps[stepIndex].cues[cueIndex];
      this.outputs.movePencil(end, end, 0);
    }
    this.update({ status });
  }

  private renewPlayback() {
    this.playback.abort();
    this.playback = new AbortController();
    return this.playback.signal;
  }

  private update(changes: Partial<PlayerState>) {
    this.state = { ...this.state, ...changes };
    this.changes.notify(this.state);
  }
}
