import { open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import type { SqliteFile } from '../Services';

export const DATABASE_NAME = 'linnet.sqlite';

// `open` throws for a database that is already open.
let connection: NitroSQLiteConnection | undefined;

/** Keeps SQLite's default journal: a write-ahead log would outlive `delete`, with its contents. */
export function openSqlite(): SqliteFile {
  const db = (connection ??= open({ name: DATABASE_NAME }));
  return {
    execute: (sql, values) => db.execute(sql, values).rows._array,
    destroy() {
      db.delete();
      connection = undefined;
    },
  };
}
