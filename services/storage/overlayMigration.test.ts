import { rectangle } from '../../common/paper/quad';
import { testPhone } from '../../dev/testing/app/testPhone';
import { Database } from './Database';
import { OVERLAY_CHANGES } from './overlayMigration';
import { readOverlay } from './overlays';

const PLACEMENT = { x: 0.4, y: 0.6, scale: 0.8, rotation: 0.2, mirrored: true };
const LOOK = { opacity: 0.5, locked: true, lineColour: 'pink', lens: 'ultraWide' };
const SHEET = { width: 1, height: 1.4, corners: rectangle(0.8, 1.1) };

async function migrateRow(sheet: typeof SHEET | null) {
  const row = { ...PLACEMENT, ...LOOK, sheet };
  const db = new Database((await testPhone()).services.openSqlite());
  db.all(`CREATE TABLE arOverlays (sessionId PRIMARY KEY, ${Object.keys(row)})`);
  db.put('arOverlays', { sessionId: 'first', ...row });
  for (const statement of OVERLAY_CHANGES) db.all(statement);
  return readOverlay(db, 'first');
}

test('a version 1 overlay that was placed by hand opens as it was', async () => {
  expect(await migrateRow(null)).toMatchObject({
    ...LOOK,
    placement: PLACEMENT,
    plane: null,
    isTied: false,
  });
});

test('a version 1 overlay that was fitted to a sheet is tied to that sheet', async () => {
  expect(await migrateRow(SHEET)).toMatchObject({
    plane: SHEET,
    paper: SHEET.corners,
    isTied: true,
  });
});
