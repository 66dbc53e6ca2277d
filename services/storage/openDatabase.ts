import { pickLanguage } from '../../common/languages';
import { DATABASE_FILE, type Services } from '../Services';
import { Database, isDamageError } from './Database';
import { deleteUnreachablePhotos } from './guides';
import { IMAGE_FOLDERS } from './images';
import { migrate } from './migrations';
import { createProfile, hasProfile } from './profile';
import { restoreArtworks } from './restoreArtworks';
import { type Wallet, createWelcomeWallet, readWallet, saveWallet } from './wallet';
import { ERASE_NOTE, WALLET_COPY, readWalletFile, writeWalletFile } from './walletFiles';

export type StorageServices = Pick<
  Services,
  'files' | 'logError' | 'openSqlite' | 'phone' | 'photos'
>;
export type OpenDatabase = { db: Database; wasRepaired: boolean };

const DAMAGED_FILE = 'damaged.sqlite';

/** Opens the database, first finishing any erase that a killed app left half done. */
export async function openDatabase(services: StorageServices): Promise<OpenDatabase> {
  const carriedWallet = await readWalletFile(services, ERASE_NOTE);
  if (carriedWallet) return eraseDatabase(services, carriedWallet);
  try {
    return await prepareDatabase(services);
  } catch (error) {
    if (!isDamageError(error)) throw error;
    services.logError('opening the database', error);
    return repairDatabase(services);
  }
}

/** Deletes all but the minutes. It goes on when the note cannot be written, since deleting makes room. */
export async function eraseDatabase(services: StorageServices, wallet: Wallet) {
  await writeWalletFile(services, ERASE_NOTE, wallet);
  services.openSqlite().close();
  await Promise.all([DATABASE_FILE, DAMAGED_FILE, ...IMAGE_FOLDERS].map(services.files.remove));
  return prepareDatabase(services, wallet);
}

/** Sets the damaged file aside and starts afresh, keeping the minutes and the pictures. */
export async function repairDatabase(services: StorageServices): Promise<OpenDatabase> {
  const wallet = salvageWallet(services);
  services.openSqlite().close();
  await services.files.move(DATABASE_FILE, DAMAGED_FILE);
  const { db } = await prepareDatabase(services, wallet);
  return { db, wasRepaired: true };
}

function salvageWallet({ openSqlite, logError }: StorageServices) {
  try {
    return readWallet(new Database(openSqlite()));
  } catch (error) {
    logError('reading the minutes from a damaged database', error);
    return undefined;
  }
}

async function prepareDatabase(
  services: StorageServices,
  carriedWallet?: Wallet,
): Promise<OpenDatabase> {
  const { files, logError, openSqlite, phone } = services;
  const db = new Database(openSqlite());
  db.all('PRAGMA foreign_keys = ON');
  migrate(db);

  const isNew = !hasProfile(db);
  if (isNew) {
    const wallet =
      carriedWallet ?? (await readWalletFile(services, WALLET_COPY)) ?? createWelcomeWallet();
    db.transaction(() => {
      createProfile(db, pickLanguage(phone.languageTags));
      saveWallet(db, wallet);
    });
  }
  await files.remove(ERASE_NOTE);

  const [restoredCount] = await Promise.all([
    restoreArtworks(db, services),
    files.clearTemporary(),
    deleteUnreachablePhotos(db, files).catch(error => logError('deleting old photos', error)),
  ]);
  return { db, wasRepaired: isNew && restoredCount > 0 };
}
