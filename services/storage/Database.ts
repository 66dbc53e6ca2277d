import { createEmitter } from '../createEmitter';
import type { SqliteFile, SqlValue } from '../Services';

export type Table =
  | 'profile'
  | 'guides'
  | 'guideSteps'
  | 'sessions'
  | 'chatTurns'
  | 'artworks'
  | 'minuteBalance'
  | 'creditedPurchases'
  | 'arOverlays';

/** Objects and arrays are stored as JSON. */
type Row = Record<string, SqlValue | boolean | object | undefined>;

function toSqlValue(value: Row[string]): SqlValue {
  if (value === undefined || value === null) return null;
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'object' ? JSON.stringify(value) : value;
}

export const parseJsonColumn = (json: string | null) =>
  json === null ? undefined : JSON.parse(json);

/** SQLite's own words for SQLITE_CORRUPT and SQLITE_NOTADB. The library passes on no error code. */
export const isDamageError = (error: unknown) =>
  error instanceof Error && /malformed|not a database/.test(error.message);

const quoteColumns = (row: Row) => Object.keys(row).map(column => `"${column}"`);

/**
 * The open database. Its calls are synchronous: the rows are small, and so no write can be in
 * flight when the app is erased. Column names come from our own code; values are always bound.
 */
export class Database {
  private readonly changes = createEmitter();
  private readonly versions = new Map<Table, number>();
  private isClosed = false;

  readonly subscribe = this.changes.subscribe;

  constructor(private readonly file: SqliteFile) {}

  /** Grows with each write to the table. */
  getVersion = (table: Table) => this.versions.get(table) ?? 0;

  all<Found>(sql: string, ...values: SqlValue[]) {
    // A late reply must not land in the database that has taken this one's place.
    if (this.isClosed) throw new Error('The database is closed');
    return this.file.execute(sql, values) as Found[];
  }

  first<Found>(sql: string, ...values: SqlValue[]): Found | undefined {
    return this.all<Found>(sql, ...values)[0];
  }

  only<Found>(sql: string, ...values: SqlValue[]): Found {
    const found = this.first<Found>(sql, ...values);
    if (!found) throw new Error(`No row for: ${sql}`);
    return found;
  }

  write(table: Table, sql: string, ...values: SqlValue[]) {
    this.all(sql, ...values);
    this.versions.set(table, this.getVersion(table) + 1);
    this.changes.notify();
  }

  /** Inserts the row, or updates the one that has its key. */
  put(table: Table, row: Row) {
    const columns = quoteColumns(row);
    const sql = `INSERT INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})
      ON CONFLICT DO UPDATE SET ${columns.map(column => `${column} = excluded.${column}`)}`;
    this.write(table, sql, ...Object.values(row).map(toSqlValue));
  }

  transaction<Result>(work: () => Result): Result {
    this.all('SAVEPOINT work');
    try {
      const result = work();
      this.all('RELEASE work');
      return result;
    } catch (error) {
      this.rollBack(error);
      throw error;
    }
  }

  /** On a full disk SQLite may have rolled back already, and this failure must not hide the first. */
  private rollBack(firstError: unknown) {
    try {
      this.all('ROLLBACK TO work');
      this.all('RELEASE work');
    } catch (error) {
      throw new Error(`${firstError}, and then no rollback`, { cause: error });
    }
  }

  close() {
    this.isClosed = true;
  }
}
