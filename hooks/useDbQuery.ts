import { useMemo, useSyncExternalStore } from 'react';
import type { Database, Table } from '../services/storage/Database';
import { createRequiredContext } from './createRequiredContext';

type Storage = { db: Database; eraseEverything(): Promise<void> };

export const [StorageContext, useStorage] = createRequiredContext<Storage>('storage');

/** Reads from the database, and again after each write to `table`. `read` must be stable. */
export function useDbQuery<Value, Args extends (string | number | undefined)[]>(
  table: Table,
  read: (db: Database, ...args: Args) => Value,
  ...args: Args
): Value {
  const { db } = useStorage();
  const version = useSyncExternalStore(db.subscribe, () => db.getVersion(table));
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the version stands for the table's rows
  return useMemo(() => read(db, ...args), [db, read, version, ...args]);
}
