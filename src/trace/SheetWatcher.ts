import { delay, isEqual, withTimeout } from 'es-toolkit';
import type { Quad } from '../../common/paper/quad';
import { createTracker, type SheetTracker } from '../../common/paper/trackSheet';
import type { CameraControls } from '../../services/camera';
import { createEmitter } from '../../services/createEmitter';
import type { LogError } from '../../services/logError';
import type { OverlayStore } from './OverlayStore';

export const BETWEEN_LOOKS_MS = 130;
export const FRAME_TIMEOUT_MS = 3000;
export const STILL_TIMEOUT_MS = 4000;
/** About two seconds, so that the sign does not flicker as a hand passes. */
export const UNSURE_LOOKS_UNTIL_LOST = 12;

export type WatchStatus = 'starting' | 'following' | 'lost' | 'noFrames';

/** Looks for the paper through one run of the camera, and tells the overlay where it is. */
export class SheetWatcher {
  private readonly changes = createEmitter();
  private status: WatchStatus = 'starting';
  readonly subscribe = this.changes.subscribe;
  readonly getStatus = () => this.status;

  constructor(
    private readonly camera: Pick<CameraControls, 'trackSheet' | 'findSheetInStill'> | undefined,
    private readonly store: OverlayStore,
    private readonly logError: LogError,
  ) {}

  /** Follows the paper until the signal aborts or the frames fail. */
  async follow(signal: AbortSignal) {
    const { lens, paper, isTied } = this.store.getState().overlay;
    let tracker = createTracker(lens, isTied ? paper : null);
    while (!signal.aborted) {
      const paperBefore = this.store.getState().overlay.paper;
      const seen = await this.look(tracker);
      if (signal.aborted) return;
      if (!seen) return this.tie();
      // A look that began before the user changed things says nothing about them.
      if (this.store.getState().overlay.paper === paperBefore) this.report(seen);
      await delay(BETWEEN_LOOKS_MS);
      tracker = this.keepOrRestart(seen);
    }
  }

  /** One search, in a frame or else in a still. Rejects when the camera gives neither. */
  async findSheet(): Promise<Quad | undefined> {
    const { lens } = this.store.getState().overlay;
    const seen = await this.look(createTracker(lens, null));
    if (seen) return seen.candidate?.corners;
    return withTimeout(async () => this.camera?.findSheetInStill(), STILL_TIMEOUT_MS);
  }

  /** Notes where the paper lies, if that is not known, so that the guide can be lined up later. */
  async tie() {
    const isTied = () => this.store.getState().overlay.isTied;
    if (isTied()) return;
    const corners = await this.findSheet().catch(error =>
      this.logError('noting where the paper lies', error),
    );
    if (corners && !isTied()) this.store.seePaper(corners);
  }

  private report({ corners, unsureLooks }: SheetTracker) {
    if (corners && unsureLooks === 0) {
      this.store.seePaper(corners);
      this.setStatus('following');
    } else if (unsureLooks >= UNSURE_LOOKS_UNTIL_LOST) {
      this.setStatus('lost');
    }
  }

  /** The user may have tied the guide to another outline, or placed it anew while it was lost. */
  private keepOrRestart(tracker: SheetTracker) {
    const { lens, paper, isTied } = this.store.getState().overlay;
    if (isTied) return isEqual(paper, tracker.corners) ? tracker : createTracker(lens, paper);
    const hasLostSheet = tracker.corners !== null && tracker.unsureLooks > 0;
    return hasLostSheet ? createTracker(lens, null) : tracker;
  }

  private async look(tracker: SheetTracker) {
    if (this.status === 'noFrames') return undefined;
    try {
      return await withTimeout(async () => this.camera?.trackSheet(tracker), FRAME_TIMEOUT_MS);
    } catch (error) {
      this.logError('reading a camera frame', error);
      this.setStatus('noFrames');
      return undefined;
    }
  }

  private setStatus(status: WatchStatus) {
    this.status = status;
    this.changes.notify();
  }
}
