import { distance, type Point } from '../common/geometry';

/** A small child's double tap is about twice as slow as the systems' own 300 ms. */
export const DOUBLE_TAP_MS = 600;
const SAME_SPOT_POINTS = 40;

export type Tap = Point & { buttonId: string; atMs: number };

const follows = (tap: Tap, earlier: Tap) =>
  tap.atMs - earlier.atMs < DOUBLE_TAP_MS && distance(tap, earlier) < SAME_SPOT_POINTS;

/** Drops the second half of a double tap, whichever button is under the finger by then. */
export class DoubleTapGuard {
  private last?: { accepted: Tap; seen: Tap };

  isRepeat(tap: Tap) {
    if (!this.last) return false;
    const { accepted, seen } = this.last;
    // Drumming on Next still moves on, but drumming never presses a button that has just appeared.
    return follows(tap, tap.buttonId === accepted.buttonId ? accepted : seen);
  }

  /** Notes the tap, and says whether it counts. */
  accept(tap: Tap) {
    if (this.last && this.isRepeat(tap)) {
      this.last.seen = tap;
      return false;
    }
    this.last = { accepted: tap, seen: tap };
    return true;
  }
}
