import { expect, test, type Page } from '@playwright/test';
import { distance, getCentre } from '../common/geometry';
import { getSheetCorners, SHEET_WIDTH_MM, type Desk } from '../dev/preview/desk';
import { expectText, setPanel, tap } from './phone';
import {
  drag,
  measureWorstGap,
  openTrace,
  readBox,
  readFrame,
  readLandmarks,
  readLandmarksMm,
} from './traceHelpers';

const TICK_MS = 50;
/** The clock can only be stopped at a time that is still to come, even on a slow machine. */
const STOP_CLOCK_AHEAD_MS = 60_000;

async function lockOn(page: Page, desk: Desk) {
  await setPanel(page, desk);
  await drag(page);
  await tap(page, 'Lock');
  await expectText(page, 'Following your paper');
}

const stopClock = async (page: Page) =>
  page.clock.pauseAt((await page.evaluate(() => Date.now())) + STOP_CLOCK_AHEAD_MS);

/** In small steps, so that React renders in between as it would in real time. */
async function passTime(page: Page, ms: number) {
  for (let passed = 0; passed < ms; passed += TICK_MS) await page.clock.runFor(TICK_MS);
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openTrace(page);
});

const BUMP = { bumpMm: 14, turnDegrees: 9 };

for (const paper of ['white', 'yellow', 'halfColoured'] as const) {
  test(`a second after a bump, the guide is back within 1 mm on ${paper} paper`, async ({
    page,
  }) => {
    const desk: Desk = { scene: 'tilted', paper };
    await lockOn(page, desk);
    const before = await readLandmarksMm(page, desk);
    await stopClock(page);

    await setPanel(page, BUMP);
    await passTime(page, 1000);

    const after = await readLandmarksMm(page, { ...desk, ...BUMP });
    expect(measureWorstGap(before, after)).toBeLessThan(1);
  });
}

test('the guide turns with a drawing that is turned nearly upside down', async ({ page }) => {
  const desk: Desk = { scene: 'pencilled' };
  await lockOn(page, desk);
  const before = await readLandmarksMm(page, desk);
  await stopClock(page);
  await passTime(page, 300);

  await setPanel(page, { turnDegrees: 165 });
  await passTime(page, 1000);

  const after = await readLandmarksMm(page, { ...desk, turnDegrees: 165 });
  expect(measureWorstGap(before, after)).toBeLessThan(1);
});

test('the guide does not move at all while a hand passes over the paper', async ({ page }) => {
  await lockOn(page, { scene: 'pencilled' });
  const before = await readLandmarks(page);
  await stopClock(page);

  for (let handPercent = 10; handPercent <= 100; handPercent += 10) {
    await setPanel(page, { handPercent });
    await passTime(page, 500);
    expect(await readLandmarks(page)).toEqual(before);
  }
});

test('guide and paper stay within 1 px of each other at every magnification', async ({ page }) => {
  const desk: Desk = { scene: 'flat' };
  await lockOn(page, desk);
  const before = await readLandmarksMm(page, desk);
  const frame = await readFrame(page);
  const [topLeft, topRight] = getSheetCorners(desk);
  const pixelsPerMm = (distance(topLeft, topRight) * frame.width) / SHEET_WIDTH_MM;

  for (const factor of [2, 3, 4]) {
    await tap(page, /^Magnify/);
    const readPictureWidth = async () => (await readBox(page.locator('canvas'))).width;
    await expect.poll(readPictureWidth).toBeCloseTo(frame.width * factor);

    const gapMm = measureWorstGap(before, await readLandmarksMm(page, desk));
    expect(gapMm * pixelsPerMm * factor).toBeLessThan(1);
  }
});

test('the magnified view moves to where the next step starts', async ({ page }) => {
  await lockOn(page, { scene: 'flat' });
  for (let taps = 0; taps < 3; taps++) await tap(page, /^Magnify/);
  await tap(page, 'Next');
  await tap(page, 'Pause');

  const frame = await readFrame(page);
  const start = getCentre(await readBox(page.getByTestId('start ring')));
  expect(Math.abs(start.x - getCentre(frame).x)).toBeLessThan(frame.width / 2);
  expect(Math.abs(start.y - getCentre(frame).y)).toBeLessThan(frame.height / 2);
});

test('without frames, "Line up again" still puts the guide back', async ({ page }) => {
  const desk: Desk = { scene: 'tilted' };
  await setPanel(page, { ...desk, cameraFault: 'noFrames' });
  await tap(page, 'Lock');
  await expectText(page, 'Not following');
  const before = await readLandmarksMm(page, desk);

  await setPanel(page, BUMP);
  await tap(page, 'Line up again');

  const measureGapMm = async () =>
    measureWorstGap(before, await readLandmarksMm(page, { ...desk, ...BUMP }));
  await expect.poll(measureGapMm).toBeLessThan(1);
});
