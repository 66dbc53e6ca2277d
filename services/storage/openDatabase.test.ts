import initSqlJs from 'sql.js';
import { CANNED_GUIDE } from '../../dev/cannedReplies';
import { Disk, type Content } from '../../dev/standIns/Disk';
import { createSqlite } from '../../dev/standIns/sqlJs';
import { PHOTO, testPhone } from '../../dev/testing/app/testPhone';
import { saveArtwork, listArtworks } from './artworks';
import { createGuideRecord, readGuide, saveGuide } from './guides';
import { openDatabase, orderErase } from './openDatabase';
import { readProfile } from './profile';
import { openSession, findUnfinishedSession } from './sessions';
import { readWallet, saveWallet } from './wallet';

/** `moments` holds the disk as it stood after each write: where a killed app would have left it. */
async function openOnDisk(contents?: Map<string, Content>, languageTags = ['en']) {
  const moments: Map<string, Content>[] = [];
  const disk: Disk = new Disk(contents, () => moments.push(new Map(disk.contents)));
  const phone = { ...(await testPhone()).services.phone, languageTags };
  const storage = { files: disk.files, openSqlite: createSqlite(disk, await initSqlJs()), phone };
  return { db: await openDatabase(storage), disk, storage, moments };
}

async function startDrawing() {
  const app = await openOnDisk();
  const guide = createGuideRecord(CANNED_GUIDE, {
    source: 'voice',
    prompt: "Robert'); DROP TABLE guides;--",
    level: 'kid',
    language: 'en',
  });
  await saveGuide(app.db, app.disk.files, guide);
  const session = openSession(app.db, guide.id, 'paper');
  const hang = () =>
    saveArtwork(app.db, app.disk.files, { picture: PHOTO, session, feedback: '', display: 'tape' });
  return { ...app, guide, hang };
}

test("a new profile takes the first of the phone's languages that we speak", async () => {
  const { db } = await openOnDisk(undefined, ['zh-CN', 'pt-BR']);
  expect(readProfile(db)).toMatchObject({ language: 'pt', setupDone: false });
});

test('a guide opens whole after a restart', async () => {
  const { disk, guide } = await startDrawing();
  expect(readGuide((await openOnDisk(disk.contents)).db, guide.id)).toEqual(guide);
});

test('an artwork whose row cannot be written leaves no file', async () => {
  const { db, disk, hang } = await startDrawing();
  db.close();
  await expect(hang()).rejects.toThrow();
  expect(disk.pathsIn('artworks')).toEqual([]);
});

test('killed at any write of hanging, the drawing is either hung whole or still open', async () => {
  const { hang, moments } = await startDrawing();
  moments.length = 0;
  await hang();

  expect(moments.length).toBeGreaterThan(1);
  for (const moment of moments) {
    const { db, disk } = await openOnDisk(moment);
    const paths = listArtworks(db, 9).map(artwork => artwork.imagePath);
    expect(disk.pathsIn('artworks')).toEqual(paths);
    expect(paths).toHaveLength(findUnfinishedSession(db) ? 0 : 1);
  }
});

test('killed at any write of an erase, all is erased and the minutes are as they were', async () => {
  const { db, disk, storage, hang, moments } = await startDrawing();
  const wallet = { ...readWallet(db), packSeconds: 1234, creditedPurchaseIds: ['first'] };
  saveWallet(db, wallet);
  await hang();
  moments.length = 0;
  await orderErase(db, disk.files);
  await openDatabase(storage);

  expect(moments.length).toBeGreaterThan(3);
  for (const moment of moments) {
    const restarted = await openOnDisk(moment);
    expect(readWallet(restarted.db)).toEqual(wallet);
    expect(restarted.db.all('SELECT id FROM guides')).toEqual([]);
    expect([...restarted.disk.contents.keys()]).toEqual(['linnet.sqlite']);
  }
});

test('an erase whose note was cut short erases nothing', async () => {
  const { disk } = await startDrawing();
  disk.put('erasing.json', '{"plan":"no');
  expect(findUnfinishedSession((await openOnDisk(disk.contents)).db)).toBeDefined();
});
