import type { Entitlement } from '../../services/billing';
import type { Database } from '../../services/storage/Database';
import { readSession, updateSession } from '../../services/storage/sessions';
import { readWallet, saveWallet } from '../../services/storage/wallet';
import { credit, spend, upToDate } from './balance';

const currentWallet = (db: Database) => upToDate(readWallet(db), Date.now());

/** The one place where minutes are spent and added. */
export class Meter {
  private uncountedMs = 0;

  constructor(private readonly db: Database) {}

  /** Spends whole seconds, and carries the rest over to the next call. */
  count(ms: number, sessionId?: string) {
    const { db } = this;
    const seconds = Math.floor((this.uncountedMs + ms) / 1000);
    this.uncountedMs += ms - seconds * 1000;
    if (seconds === 0) return;

    db.transaction(() => {
      saveWallet(db, spend(currentWallet(db), seconds));
      if (sessionId)
        updateSession(db, sessionId, {
          secondsUsed: readSession(db, sessionId).secondsUsed + seconds,
        });
    });
  }

  /** Stores a refill or an ending that is due, so that turning the clock back cannot undo it. */
  settle() {
    const stored = readWallet(this.db);
    const current = upToDate(stored, Date.now());
    if (current !== stored) saveWallet(this.db, current);
  }

  credit = (entitlements: Entitlement[]) => {
    const credited = entitlements.reduce(
      (wallet, each) => credit(wallet, each, Date.now()),
      currentWallet(this.db),
    );
    saveWallet(this.db, credited);
  };
}
