import { waitFor } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';
import { type Content, Disk } from '../dev/standIns/Disk';
import { createSqlite } from '../dev/standIns/sqlJs';
import { launch } from '../dev/testing/app/launch';
import { expectText, tap } from '../dev/testing/app/user';
import { DATABASE_FILE } from '../services/Services';

/** A documents folder as release 1.0.0 wrote it. */
const FOLDER = 'dev/testing/version1';

function launchOnVersion1() {
  const files = new Map<string, Content>([
    [DATABASE_FILE, readFileSync(`${FOLDER}/${DATABASE_FILE}`)],
  ]);
  for (const path of readdirSync(FOLDER, { recursive: true, encoding: 'utf8' })) {
    if (path.endsWith('.jpg')) files.set(path, readFileSync(`${FOLDER}/${path}`, 'base64'));
  }
  return launch({ files });
}

async function readVersion1Rows(table: string) {
  const disk = new Disk(new Map([[DATABASE_FILE, readFileSync(`${FOLDER}/${DATABASE_FILE}`)]]));
  return createSqlite(disk, await initSqlJs())().execute(`SELECT * FROM ${table}`);
}

test.each([
  'profile',
  'guides',
  'guideSteps',
  'sessions',
  'chatTurns',
  'artworks',

  'creditedPurchases',
])('every row of %s comes through whole', async table => {
  const rows = await readVersion1Rows(table);
  const app = await launchOnVersion1();
  expect(rows).not.toEqual([]);
  expect(app.rows(table)).toMatchObject(rows);
});

test('an overlay keeps its placement and its sheet', async () => {
  const [{ sheet, ...placement }] = await readVersion1Rows('arOverlays');
  const app = await launchOnVersion1();
  expect(app.rows('arOverlays')).toMatchObject([{ ...placement, plane: sheet }]);
});

test('both pictures are still there', async () => {
  const app = await launchOnVersion1();
  expect([...app.disk.pathsIn('artworks'), ...app.disk.pathsIn('photos')]).toHaveLength(2);
});

test('the plan and the packs keep their minutes', async () => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-06-01'));
  await launchOnVersion1();
  await expectText('639 min');
  clock.mockRestore();
});

test('an artwork opens with its feedback', async () => {
  await launchOnVersion1();
  for (const name of [/^Museum/, /^A fox in the snow/]) await tap(name);
  await expectText('I can see this part: the tail.');
});

test('an unfinished guide, which has no cues, plays on from its step', async () => {
  const app = await launchOnVersion1();
  await tap(/^Carry on drawing/);
  await waitFor(() => expect(app.spokenWords()).toEqual(['Draw the body.']));
});
