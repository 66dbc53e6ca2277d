import { del, entries, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { Disk, type Content } from '../standIns/Disk';
import { createSqlite } from '../standIns/sqlJs';

const disk = new Disk(new Map(await entries<string, Content>()), (path, content) =>
  content ? set(path, content) : del(path),
);

export const { files } = disk;
export const openSqlite = createSqlite(disk, await initSqlJs({ locateFile: () => wasmUrl }));
