import { expect, test } from '@playwright/test';
import { control, expectText, hold, openHome, setPanel, stepToTheEnd, tap } from './phone';

test.beforeEach(({ page }) => openHome(page));

test('a spoken idea is talked through, reviewed and hung', async ({ page }) => {
  const firstSpeech = page.waitForResponse('**/speak');
  await hold(page, 'Talk');
  await expectText(page, '6 steps · Kid');
  await tap(page, 'Start on paper');
  expect((await firstSpeech).headers()['content-type']).toBe('audio/wav');

  await hold(page, 'Hold to ask');
  await expectText(page, /as tall as the head/);

  await stepToTheEnd(page);
  await tap(page, 'Finished');
  await tap(page, 'Take the photo');
  await expectText(page, /^A fox in the snow! /);
  await tap(page, 'Hang it');

  await expect(control(page, /^A fox in the snow/)).toBeVisible();
});

test('a photo becomes a guide', async ({ page }) => {
  await expect
    .poll(async () => (await (await page.request.get('/backend/health')).json()).models.tracer)
    .toBe(true);
  for (const name of ['Show a photo', 'Take a photo', 'Take the photo']) await tap(page, name);
  await expect(page.getByRole('heading', { name: 'Your photo' })).toBeVisible({ timeout: 25_000 });
});

test('an idea that cannot be drawn offers others that can', async ({ page }) => {
  await setPanel(page, { idea: 'a stapler' });
  await hold(page, 'Talk');
  await page.getByRole('dialog').getByRole('button', { name: /^An? / }).first().click();
  await expect(control(page, 'Start on paper')).toBeVisible();
});

test('with the crayons on, a tap leaves a dot and presses nothing', async ({ page }) => {
  await tap(page, 'Crayons', 'switch');
  await control(page, 'Settings').click({ force: true });
  await expect(page.getByTestId('crayon mark')).toHaveCount(1);
  await expectText(page, 'What shall we draw today?');
});

test('Arabic lays out right to left as soon as it is chosen', async ({ page }) => {
  await tap(page, 'Settings');
  await tap(page, /^Language/);
  await tap(page, 'العربية', 'radio');
  await expect.poll(async () => (await page.getByRole('switch').boundingBox())?.x).toBe(16);
});

test("the preview's panel takes the app offline", async ({ page }) => {
  await page.goto('/');
  await page.getByLabel('Offline').check();
  await expect(page.frameLocator('iframe').getByText(/You're offline/)).toBeVisible();
});
