import { expect, test, type Page } from '@playwright/test';
import { interpolatePoint, distance, scalePoint, type Point } from '../common/geometry';
import { homographyBetween, project } from '../common/paper/homography';
import { rectangle } from '../common/paper/quad';
import { parsePath } from '../common/path';
import { getSheetCorners } from '../dev/preview/desk';
import { control, expectText, openHome, openLessonInAr, setPanel, tap } from './phone';

async function frameOf(page: Page) {
  const frame = await page.getByRole('img', { name: 'The guide, over your paper' }).boundingBox();
  if (!frame) throw new Error('The overlay is not showing');
  return frame;
}

/** Two far-apart points of the first step's line, where they now show on the page. */
async function landmarks(page: Page): Promise<Point[]> {
  const frame = await frameOf(page);
  await page.evaluate(
    () => new Promise(drawn => requestAnimationFrame(() => requestAnimationFrame(drawn))),
  );
  const path = await page.getByTestId('finished lines').last().getAttribute('d');
  const line = parsePath(`M${path?.split('M')[1]}`).map(({ x, y }) => ({
    x: x + frame.x,
    y: y + frame.y,
  }));
  return [line[0], line[Math.floor(line.length / 2)]];
}

/** Real touches, which land at `from` and move to `to` in even steps. */
async function slide(
  page: Page,
  from: Point[],
  to: Point[],
  afterEachStep?: (fingers: Point[]) => Promise<void>,
) {
  const devTools = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', fingers: Point[]) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map((finger, id) => ({ ...finger, id })),
    });

  await touch('touchStart', from);
  for (let step = 1; step <= 20; step++) {
    const fingers = from.map((start, finger) => interpolatePoint(start, to[finger], step / 20));
    await touch('touchMove', fingers);
    await afterEachStep?.(fingers);
  }
  await touch('touchEnd', []);
}

async function expectLandmarksAt(page: Page, expected: Point[]) {
  const shown = await landmarks(page);
  expected.forEach((point, i) => expect(distance(point, shown[i])).toBeLessThan(1));
}

const drag = (page: Page) => slide(page, [{ x: 200, y: 300 }], [{ x: 215, y: 330 }]);

async function fitToTiltedSheet(page: Page) {
  await setPanel(page, { scene: 'tilted' });
  await tap(page, 'Fit to paper');
  await control(page, 'Line up again').waitFor();
}

test.beforeEach(async ({ page }) => {
  await openHome(page);
  await openLessonInAr(page, 'Kid', /^Fish/);
  await tap(page, 'Next');
});

for (const surface of ['in the camera frame', 'on a tilted sheet']) {
  test(`the guide stays within 1 px of two fingers ${surface}`, async ({ page }) => {
    if (surface === 'on a tilted sheet') await fitToTiltedSheet(page);
    const [first, second] = await landmarks(page);
    const to = [
      { x: first.x - 18, y: first.y + 35 },
      { x: second.x + 25, y: second.y - 30 },
    ];

    await slide(page, [first, second], to, fingers => expectLandmarksAt(page, fingers));

    await expectLandmarksAt(page, to);
  });
}

test('no touch moves a locked guide', async ({ page }) => {
  await tap(page, 'Lock');
  const before = await landmarks(page);
  await drag(page);
  await expectLandmarksAt(page, before);
});

test('placement, lock and step survive a reload', async ({ page }) => {
  await drag(page);
  await tap(page, 'Lock');
  const before = await landmarks(page);

  await page.reload();
  await tap(page, /^Carry on drawing/);

  await expectText(page, /^Step 2 of/);
  await expect(control(page, 'Unlock')).toBeVisible();
  await expectLandmarksAt(page, before);
});

test('after a bump, "Line up again" puts a locked guide back within 1% of the sheet\'s width', async ({
  page,
}) => {
  async function landmarksOnSheet(scene: 'tilted' | 'bumped') {
    const frame = await frameOf(page);
    const toSheet = homographyBetween(getSheetCorners(scene), rectangle(1, 297 / 210));
    return (await landmarks(page)).map(({ x, y }) =>
      project(toSheet, scalePoint({ x: x - frame.x, y: y - frame.y }, 1 / frame.width)),
    );
  }
  await fitToTiltedSheet(page);
  await drag(page);
  await tap(page, 'Lock');
  const before = await landmarksOnSheet('tilted');

  await setPanel(page, { scene: 'bumped' });
  await tap(page, 'Line up again');

  const worstMiss = async () =>
    Math.max(...(await landmarksOnSheet('bumped')).map((point, i) => distance(point, before[i])));
  await expect.poll(worstMiss).toBeLessThan(0.01);
});
