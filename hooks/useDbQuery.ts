import { useMemo, useSyncExternalStore } from 'react';
import { Database, type Table } from '../services/storage/Database';
import { createRequiredContext } from './createRequiredContext';

type Storage = {
  db: Database;
  /** The last database was lost or damaged, and this one was rebuilt from the pictures. */
  wasRepaired: boolean;
  eraseEverything(): Promise<void>;
  repairIfDamaged(error: unknown): void;
};

export const [StorageContext, useStorage] = createRequiredContext<Storage>('storage');

/** Reads from the database, and again after each write to `table`. `read` must be stable. */
export function useDbQuery<Value, Args extends (string | number | undefined)[]>(
  table: Table,
  read: (db: Database, ...args: Args) => Value,
  ...args: Args
): Value {
  const { db } = useStorage();
  const version = useSyncExternalStore(db.subscribe, () => db.getVersion(table));
  // React needs a fixed list of dependencies, so the arguments travel in one string.
  const query = JSON.stringify({ version, args });
  return useMemo(() => read(db, ...JSON.parse(query).args), [db, read, query]);
}
