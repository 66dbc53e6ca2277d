import { pickLanguage } from '../../common/languages';
import type { Files, Services } from '../Services';
import { Database } from './Database';
import { IMAGE_FOLDERS, removeStrayImages } from './images';
import { migrate } from './migrations';
import { createProfile, hasProfile } from './profile';
import { readWallet, saveWallet, walletSchema, createWelcomeWallet, type Wallet } from './wallet';

/** While this file exists, an erase is under way. It holds all that outlives the erase. */
const ERASE_NOTE = 'erasing.json';

type Storage = Pick<Services, 'files' | 'openSqlite' | 'phone'>;

/** Commits to erasing everything. The next `openDatabase` does it, even after a killed app. */
export const orderErase = (db: Database, files: Files) =>
  files.write(ERASE_NOTE, JSON.stringify(readWallet(db)), 'utf8');

export async function openDatabase({ files, openSqlite, phone }: Storage): Promise<Database> {
  const carriedWallet = parseWallet(await files.readText(ERASE_NOTE));
  if (carriedWallet) {
    openSqlite().destroy();
    await Promise.all(IMAGE_FOLDERS.map(files.remove));
  }

  const db = new Database(openSqlite());
  db.all('PRAGMA foreign_keys = ON');
  migrate(db);
  if (!hasProfile(db)) {
    db.transaction(() => {
      createProfile(db, pickLanguage(phone.languageTags));
      saveWallet(db, carriedWallet ?? createWelcomeWallet());
    });
  }
  await Promise.all([
    files.remove(ERASE_NOTE),
    files.clearTemporary(),
    removeStrayImages(db, files),
  ]);
  return db;
}

/** A note that was cut short means that the erase never began. */
function parseWallet(note: string | undefined): Wallet | undefined {
  try {
    return note ? walletSchema.parse(JSON.parse(note)) : undefined;
  } catch {
    return undefined;
  }
}
