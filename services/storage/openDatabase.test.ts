import initSqlJs from 'sql.js';
import { CUED_GUIDE } from '../../dev/cannedReplies';
import { Disk, type Content } from '../../dev/standIns/Disk';
import { createSqlite } from '../../dev/standIns/sqlJs';
import { PHOTO } from '../../dev/testing/app/testCamera';
import { testPhone } from '../../dev/testing/app/testPhone';
import { DATABASE_FILE } from '../Services';
import { saveArtwork, listArtworks, deleteArtwork } from './artworks';
import { createGuideRecord, readGuide, saveGuide } from './guides';
import { openDatabase, eraseDatabase } from './openDatabase';
import { readProfile } from './profile';
import { openSession, listUnfinishedSessions } from './sessions';
import { readWallet, saveWallet } from './wallet';
import { WALLET_COPY, writeWalletFile } from './walletFiles';

/** `moments` holds the disk as it stood after each write: where a killed app would have left it. */
async function openOnDisk(contents?: Map<string, Content>, languageTags = ['en']) {
  const moments: Map<string, Content>[] = [];
  const disk: Disk = new Disk(contents, () => moments.push(new Map(disk.contents)));
  const { services } = await testPhone();
  const storage = {
    ...services,
    files: disk.files,
    openSqlite: createSqlite(disk, await initSqlJs()),
    phone: { ...services.phone, languageTags },
  };
  return { ...(await openDatabase(storage)), disk, storage, moments };
}

async function startDrawing() {
  const app = await openOnDisk();
  const guide = createGuideRecord(CUED_GUIDE, {
    source: 'voice',
    prompt: "Robert'); DROP TABLE guides;--",
    level: 'kid',
    language: 'en',
  });
  await saveGuide(app.db, app.disk.files, guide, PHOTO);
  const session = openSession(app.db, guide.id, 'paper');
  const hang = () =>
    saveArtwork(app.db, app.disk.files, {
      photo: PHOTO,
      session,
      showsScan: true,
      display: 'tape',
    });
  return { ...app, guide, hang };
}

test("a new profile takes the first of the phone's languages that we speak", async () => {
  const { db } = await openOnDisk(undefined, ['zh-CN', 'pt-BR']);
  expect(readProfile(db)).toMatchObject({ language: 'pt', setupDone: false });
});

test('a guide opens whole after a restart', async () => {
  const { disk, guide } = await startDrawing();
  expect(readGuide((await openOnDisk(disk.contents)).db, guide.id)).toEqual({
    ...guide,
    sourcePhotoPath: `photos/${guide.id}.jpg`,
  });
});

test('an artwork whose row cannot be written leaves no file', async () => {
  const { db, disk, hang } = await startDrawing();
  db.close();
  await expect(hang()).rejects.toThrow();
  expect(disk.pathsIn('artworks')).toEqual([]);
});

test('killed at any write of hanging, the drawing hangs after the restart', async () => {
  const { hang, moments } = await startDrawing();
  moments.length = 0;
  await hang();

  expect(moments.length).toBeGreaterThan(1);
  for (const moment of moments) {
    const { db, disk } = await openOnDisk(moment);
    const paths = listArtworks(db, 9).map(artwork => artwork.imagePath);
    expect(disk.pathsIn('artworks')).toEqual(paths);
    expect(paths).toHaveLength(1);
  }
});

test('killed at any write of an erase, all is erased and the minutes are as they were', async () => {
  const { db, storage, hang, moments } = await startDrawing();
  const wallet = { ...readWallet(db), packSeconds: 1234, creditedPurchaseIds: ['first'] };
  saveWallet(db, wallet);
  await hang();
  moments.length = 0;
  await eraseDatabase(storage, wallet);

  expect(moments.length).toBeGreaterThan(3);
  // Until the note is whole, the erase has not begun.
  for (const moment of moments.slice(1)) {
    const restarted = await openOnDisk(moment);
    expect(readWallet(restarted.db)).toEqual(wallet);
    expect(restarted.db.all('SELECT id FROM guides')).toEqual([]);
    expect([...restarted.disk.contents.keys()]).toEqual(['linnet.sqlite']);
  }
});

test('an erase whose note was cut short erases nothing', async () => {
  const { disk } = await startDrawing();
  disk.put('erasing.json', '{"plan":"no');
  expect(listUnfinishedSessions((await openOnDisk(disk.contents)).db)).toHaveLength(1);
});

test('an erase works on a full disk, and keeps the minutes', async () => {
  const { db, disk, storage } = await startDrawing();
  const wallet = { ...readWallet(db), packSeconds: 1234 };
  disk.isFull = true;
  const erased = await eraseDatabase(storage, wallet);
  expect(listUnfinishedSessions(erased.db)).toEqual([]);
  expect(readWallet(erased.db)).toEqual(wallet);
});

describe.each<[string, (file: Uint8Array) => Uint8Array]>([
  ['empty', () => new Uint8Array()],
  ['overwritten', file => file.map(() => 7)],
  ['cut short', file => file.slice(0, file.length / 2)],
])('with a database that is %s', (_, damage) => {
  async function reopenDamaged() {
    const { db, disk, storage, hang } = await startDrawing();
    await hang();
    await writeWalletFile(storage, WALLET_COPY, { ...readWallet(db), packSeconds: 1234 });
    disk.put(DATABASE_FILE, damage(disk.get(DATABASE_FILE) as Uint8Array));
    return openOnDisk(disk.contents);
  }

  test('the pictures hang again', async () => {
    const { db, disk } = await reopenDamaged();
    expect(listArtworks(db, 9)).toMatchObject([{ imagePath: disk.pathsIn('artworks')[0] }]);
  });

  test('no source photo is deleted', async () => {
    expect((await reopenDamaged()).disk.pathsIn('photos')).toHaveLength(1);
  });

  test('the minutes come back from their copy', async () => {
    expect(readWallet((await reopenDamaged()).db).packSeconds).toBe(1234);
  });

  test('the repair is reported', async () => {
    expect((await reopenDamaged()).wasRepaired).toBe(true);
  });
});

test('a damaged file is set aside', async () => {
  const damaged = new Uint8Array(4096).fill(7);
  const { disk } = await openOnDisk(new Map([[DATABASE_FILE, damaged]]));
  expect(disk.get('damaged.sqlite')).toEqual(damaged);
});

test('deleting an artwork deletes its source photo', async () => {
  const { db, disk, hang } = await startDrawing();
  await hang();
  await deleteArtwork(db, disk.files, listArtworks(db, 1)[0]);
  expect(disk.pathsIn('photos')).toEqual([]);
});

test('a source photo stays while its guide is being drawn again', async () => {
  const { db, disk, guide, hang } = await startDrawing();
  await hang();
  openSession(db, guide.id, 'paper');
  await deleteArtwork(db, disk.files, listArtworks(db, 1)[0]);
  expect(disk.pathsIn('photos')).toHaveLength(1);
});
