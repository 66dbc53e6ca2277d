import type { Database } from '../../services/storage/Database';
import { readSession, updateSession } from '../../services/storage/sessions';
import { readWallet, saveWallet } from '../../services/storage/wallet';
import { spend } from './balance';

/** The one place where minutes are spent. */
export class Meter {
  private uncountedMs = 0;

  constructor(private readonly db: Database) {}

  /** Spends whole seconds, and carries the rest over to the next call. */
  count(ms: number, sessionId?: string) {
    const { db } = this;
    const totalMs = this.uncountedMs + ms;
    const seconds = Math.floor(totalMs / 1000);
    this.uncountedMs = totalMs % 1000;
    if (seconds === 0) return;

    db.transaction(() => {
      saveWallet(db, spend(readWallet(db), seconds, Date.now()));
      if (sessionId) {
        const secondsUsed = readSession(db, sessionId).secondsUsed + seconds;
        updateSession(db, sessionId, { secondsUsed });
      }
    });
  }
}
