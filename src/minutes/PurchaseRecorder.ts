import { isEqual } from 'es-toolkit';
import type { Entitlements } from '../../services/billing';
import { createEmitter } from '../../services/createEmitter';
import type { LogError } from '../../services/logError';
import type { Database } from '../../services/storage/Database';
import { timestamp } from '../../services/storage/newRow';
import { readWallet, saveWallet } from '../../services/storage/wallet';
import { credit } from './balance';

/** The one place where minutes are added. It holds on to a report that a full disk refuses. */
export class PurchaseRecorder {
  private unsaved: Entitlements[] = [];
  private readonly changes = createEmitter();

  readonly subscribe = this.changes.subscribe;

  constructor(
    private readonly db: Database,
    private readonly logError: LogError,
  ) {}

  hasUnsaved = () => this.unsaved.length > 0;

  /** Returns whether the report was saved. */
  record = (entitlements: Entitlements) => {
    this.unsaved.push(entitlements);
    return this.save();
  };

  /** Returns whether every report so far is saved. */
  save = () => {
    try {
      const wallet = readWallet(this.db);
      const credited = this.unsaved.reduce(credit, wallet);
      // A report with nothing new in it needs no room on the disk.
      if (!isEqual(credited, wallet)) saveWallet(this.db, { ...credited, syncedAt: timestamp() });
      this.unsaved = [];
    } catch (error) {
      this.logError('saving a purchase', error);
    }
    this.changes.notify();
    return !this.hasUnsaved();
  };
}
