import type { Database, SqlJsStatic } from 'sql.js';
import { type SqliteFile, type SqlValue, DATABASE_FILE } from '../../services/Services';
import type { Disk } from './Disk';

/** Real SQLite, whose file lies on a stand-in disk. */
export function createSqlite(disk: Disk, sqlJs: SqlJsStatic): () => SqliteFile {
  let open: Database | undefined;
  let isFlushDue = false;

  // The app's transactions are synchronous, so a microtask never falls inside one.
  function flush() {
    isFlushDue = false;
    if (!open) return;
    disk.put(DATABASE_FILE, open.export());
    // Exporting reopens the connection.
    open.run('PRAGMA foreign_keys = ON');
  }

  return () => {
    const db = (open ??= new sqlJs.Database(
      disk.contents.get(DATABASE_FILE) as Uint8Array | undefined,
    ));
    return {
      execute(sql, values) {
        if (/^(INSERT|UPDATE|DELETE|CREATE|ALTER)/.test(sql)) {
          disk.refuseIfFull();
          if (!isFlushDue) void Promise.resolve().then(flush);
          isFlushDue = true;
        }
        return queryRows(db, sql, values);
      },
      close() {
        db.close();
        open = undefined;
      },
    };
  };
}

function queryRows(db: Database, sql: string, values?: SqlValue[]) {
  const statement = db.prepare(sql, values);
  try {
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}
