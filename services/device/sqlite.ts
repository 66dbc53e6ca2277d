import { open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import { type SqliteFile, DATABASE_FILE } from '../Services';

// `open` throws for a database that is already open.
let connection: NitroSQLiteConnection | undefined;

/** Keeps SQLite's default journal: a write-ahead log would outlive an erase, with its contents. */
export function openSqlite(): SqliteFile {
  const db = (connection ??= open({ name: DATABASE_FILE }));
  return {
    execute: (sql, values) => db.execute(sql, values).rows._array,
    close() {
      db.close();
      connection = undefined;
    },
  };
}
