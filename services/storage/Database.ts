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

type Row = Record<string, SqlValue | boolean>;

const toSqlValues = (row: Row) =>
  Object.values(row).map(value => (typeof value === 'boolean' ? Number(value) : value));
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
    this.write(table, sql, ...toSqlValues(row));
  }

  transaction<Result>(work: () => Result): Result {
    this.all('SAVEPOINT work');
    try {
      const result = work();
      this.all('RELEASE work');
      return result;
    } catch (error) {
      this.all('ROLLBACK TO work');
      this.all('RELEASE work');
      throw error;
    }
  }

  close() {
    this.isClosed = true;
  }
}
