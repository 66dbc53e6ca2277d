import initSqlJs from 'sql.js';
import { CANNED_GUIDE } from '../../dev/cannedReplies';
import { Disk, type Content } from '../../dev/standIns/Disk';
import { sqliteOn } from '../../dev/standIns/sqlJs';
import { PHOTO, testPhone } from '../../dev/testing/app/testPhone';
import { hangArtwork, newestArtworks } from './artworks';
import { newGuideRecord, readGuide, saveGuide } from './guides';
import { openDatabase, orderErase } from './openDatabase';
import { readProfile } from './profile';
import { openSession, unfinishedSession } from './sessions';
import { readWallet, saveWallet } from './wallet';

/** `moments` holds the disk as it stood after each write: where a killed app would have left it. */
async function startOn(contents?: Map<string, Content>, languageTags = ['en']) {
  const moments: Map<string, Content>[] = [];
  const disk: Disk = new Disk(contents, () => moments.push(new Map(disk.contents)));
  const phone = { ...(await testPhone()).services.phone, languageTags };
  const storage = { files: disk.files, openSqlite: sqliteOn(disk, await initSqlJs()), phone };
  return { db: await openDatabase(storage), disk, storage, moments };
}

async function startDrawing() {
  const app = await startOn();
  const guide = newGuideRecord(CANNED_GUIDE, {
    source: 'voice',
    prompt: "Robert'); DROP TABLE guides;--",
    level: 'kid',
    language: 'en',
  });
  await saveGuide(app.db, app.disk.files, guide);
  const session = openSession(app.db, guide.id, 'paper');
  const hang = () =>
    hangArtwork(app.db, app.disk.files, { picture: PHOTO, session, feedback: '', display: 'tape' });
  return { ...app, guide, hang };
}

test("a new profile takes the first of the phone's languages that we speak", async () => {
  const { db } = await startOn(undefined, ['zh-CN', 'pt-BR']);
  expect(readProfile(db)).toMatchObject({ language: 'pt', setupDone: false });
});

test('a guide opens whole after a restart', async () => {
  const { disk, guide } = await startDrawing();
  expect(readGuide((await startOn(disk.contents)).db, guide.id)).toEqual(guide);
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
    const { db, disk } = await startOn(moment);
    const paths = newestArtworks(db, 9).map(artwork => artwork.imagePath);
    expect(disk.pathsIn('artworks')).toEqual(paths);
    expect(paths).toHaveLength(unfinishedSession(db) ? 0 : 1);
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
    const restarted = await startOn(moment);
    expect(readWallet(restarted.db)).toEqual(wallet);
    expect(restarted.db.all('SELECT id FROM guides')).toEqual([]);
    expect([...restarted.disk.contents.keys()]).toEqual(['linnet.sqlite']);
  }
});

test('an erase whose note was cut short erases nothing', async () => {
  const { disk } = await startDrawing();
  disk.put('erasing.json', '{"plan":"no');
  expect(unfinishedSession((await startOn(disk.contents)).db)).toBeDefined();
});
