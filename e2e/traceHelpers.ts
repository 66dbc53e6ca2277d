import { expect, type Locator, type Page } from '@playwright/test';
import { distance, interpolatePoint, scalePoint, type Point } from '../common/geometry';
import { homographyBetween, project } from '../common/paper/homography';
import { rectangle } from '../common/paper/quad';
import { parsePath } from '../common/path';
import { getSheetCorners, SHEET_WIDTH_MM, type Desk } from '../dev/preview/desk';
import { openHome, openLessonInAr, tap } from './phone';

const A4_HEIGHT_MM = 297;
const SLIDE_STEPS = 12;

/** Opens a lesson at its second step, so that the first step's lines show whole. */
export async function openTrace(page: Page) {
  await openHome(page);
  await openLessonInAr(page, 'Kid', /^Fish/);
  await tap(page, 'Next');
  await tap(page, 'Pause');
}

export async function readBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not showing`);
  return box;
}

export const readFrame = (page: Page) => readBox(page.getByTestId('guide'));

/** The points of the first step's first line, where they now show on the page. */
export async function readLine(page: Page): Promise<Point[]> {
  const frame = await readFrame(page);
  const path = await page.getByTestId('finished lines').first().getAttribute('d');
  const points = parsePath(`M${path?.split('M')[1]}`);
  return points.map(({ x, y }) => ({ x: x + frame.x, y: y + frame.y }));
}

/** Two far-apart points of that line. */
export async function readLandmarks(page: Page) {
  const line = await readLine(page);
  return [line[0], line[Math.floor(line.length / 2)]];
}

export const measureWorstGap = (a: Point[], b: Point[]) =>
  Math.max(...a.map((point, i) => distance(point, b[i])));

export const expectLandmarksAt = (page: Page, expected: Point[]) =>
  expect.poll(async () => measureWorstGap(await readLandmarks(page), expected)).toBeLessThan(1);

/** Where points of the page lie on the desk's sheet, in millimetres, at any magnification. */
export async function locateOnSheet(page: Page, desk: Desk, points: Point[]) {
  const picture = await readBox(page.locator('canvas'));
  const heightMm = desk.paper === 'square' ? SHEET_WIDTH_MM : A4_HEIGHT_MM;
  const toSheet = homographyBetween(getSheetCorners(desk), rectangle(SHEET_WIDTH_MM, heightMm));
  return points.map(({ x, y }) =>
    project(toSheet, scalePoint({ x: x - picture.x, y: y - picture.y }, 1 / picture.width)),
  );
}

export const readLandmarksMm = async (page: Page, desk: Desk) =>
  locateOnSheet(page, desk, await readLandmarks(page));

/** Real touches. A finger's place in the list is its id. */
export async function openTouchscreen(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', fingers: Point[]) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map((finger, id) => ({ ...finger, id })),
    });
  return {
    land: (fingers: Point[]) => send('touchStart', fingers),
    lift: () => send('touchEnd', []),
    async slide(from: Point[], to: Point[], afterEachStep?: (fingers: Point[]) => Promise<void>) {
      for (let step = 1; step <= SLIDE_STEPS; step++) {
        const fingers = from.map((start, i) => interpolatePoint(start, to[i], step / SLIDE_STEPS));
        await send('touchMove', fingers);
        await afterEachStep?.(fingers);
      }
    },
  };
}

export async function drag(page: Page) {
  const touchscreen = await openTouchscreen(page);
  await touchscreen.land([{ x: 200, y: 300 }]);
  await touchscreen.slide([{ x: 200, y: 300 }], [{ x: 215, y: 330 }]);
  await touchscreen.lift();
  await page.evaluate(
    () => new Promise(drawn => requestAnimationFrame(() => requestAnimationFrame(drawn))),
  );
}
