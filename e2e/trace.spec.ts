import { expect, test } from '@playwright/test';
import { getCentre, measureBounds, type Point } from '../common/geometry';
import { control, expectText, setPanel, tap } from './phone';
import {
  drag,
  expectLandmarksAt,
  locateOnSheet,
  openTouchscreen,
  openTrace,
  readBox,
  readLandmarks,
  readLine,
} from './traceHelpers';

const LONGER_THAN_A_PINCH_TAKES_TO_LAND_MS = 500;

function measureAspect(points: Point[]) {
  const { width, height } = measureBounds(points);
  return width / height;
}

test.beforeEach(({ page }) => openTrace(page));

for (const plane of ['in the camera frame', 'on a tilted sheet']) {
  test(`the guide stays within 1 px of two fingers ${plane}`, async ({ page }) => {
    if (plane === 'on a tilted sheet') {
      await setPanel(page, { scene: 'tilted' });
      await tap(page, 'Fit to paper');
      await control(page, 'Fill the page').waitFor();
    }
    const from = await readLandmarks(page);
    const to = [
      { x: from[0].x - 18, y: from[0].y + 35 },
      { x: from[1].x + 25, y: from[1].y - 30 },
    ];

    const touchscreen = await openTouchscreen(page);
    await touchscreen.land(from);
    await touchscreen.slide(from, to, fingers => expectLandmarksAt(page, fingers));
    await touchscreen.lift();

    await expectLandmarksAt(page, to);
  });
}

test('a drag beside a resting thumb is only a drag', async ({ page }) => {
  const before = await readLandmarks(page);
  const thumb = { x: 30, y: 420 };
  const touchscreen = await openTouchscreen(page);
  await touchscreen.land([thumb]);
  await page.waitForTimeout(LONGER_THAN_A_PINCH_TAKES_TO_LAND_MS);

  await touchscreen.land([thumb, { x: 250, y: 250 }]);
  await touchscreen.slide([thumb, { x: 250, y: 250 }], [thumb, { x: 210, y: 310 }]);

  const dragged = before.map(({ x, y }) => ({ x: x - 40, y: y + 60 }));
  await expectLandmarksAt(page, dragged);
});

test('Lock works while a palm rests on the guide', async ({ page }) => {
  const palm = { x: 300, y: 400 };
  const lock = getCentre(await readBox(control(page, 'Lock')));
  const touchscreen = await openTouchscreen(page);
  await touchscreen.land([palm]);
  await touchscreen.land([palm, lock]);
  await touchscreen.lift();
  await expect(control(page, 'Unlock')).toBeVisible();
});

test('a guide keeps its shape within 2% on a tilted square pad', async ({ page }) => {
  const desk = { scene: 'tilted', paper: 'square' } as const;
  const trueAspect = measureAspect(await readLine(page));
  await setPanel(page, desk);
  await tap(page, 'Fit to paper');

  const measureStretch = async () =>
    Math.abs(measureAspect(await locateOnSheet(page, desk, await readLine(page))) / trueAspect - 1);
  await expect.poll(measureStretch).toBeLessThan(0.02);
});

test('neither a touch nor Next moves a locked guide', async ({ page }) => {
  await drag(page);
  await tap(page, 'Lock');
  const before = await readLandmarks(page);
  await drag(page);
  await tap(page, 'Next');
  await expectText(page, /^Step 3 of/);
  await expectLandmarksAt(page, before);
});

test('placement, lock and step survive a reload', async ({ page }) => {
  await drag(page);
  await tap(page, 'Lock');
  const before = await readLandmarks(page);

  await page.reload();
  await tap(page, /^Carry on/);

  await expectText(page, /^Step 2 of/);
  await expect(control(page, 'Unlock')).toBeVisible();
  await expectLandmarksAt(page, before);
});
