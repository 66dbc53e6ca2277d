import { expect, type Page } from '@playwright/test';
import { DOUBLE_TAP_MS } from '../components/DoubleTapGuard';
import type { Controls } from '../dev/preview/controls';

type Role = 'button' | 'radio' | 'tab' | 'switch';

export const control = (page: Page, name: string | RegExp, role: Role = 'button') =>
  page.getByRole(role, { name, exact: true });

/** Waits after each press, as a person does, so that the next one is no double tap. */
export async function tap(page: Page, name: string | RegExp, role?: Role, holdMs = 0) {
  await control(page, name, role).click({ delay: holdMs });
  await page.waitForTimeout(DOUBLE_TAP_MS);
}

export const hold = (page: Page, name: string) => tap(page, name, 'button', 900);

export const expectText = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

/** Does what the preview's panel would. */
export const setPanel = (page: Page, changes: Partial<Controls>) =>
  page.evaluate(some => {
    localStorage.controls = JSON.stringify({
      ...JSON.parse(localStorage.controls ?? '{}'),
      ...some,
    });
    dispatchEvent(new Event('storage'));
  }, changes);

export async function openHome(page: Page) {
  await page.goto('/phone.html');
  for (const heading of [
    "Hello! I'm Linnet.",
    'Which language shall we speak?',
    'Who is drawing?',
    'May I listen and look?',
  ]) {
    await page.getByText(heading).waitFor();
    await tap(page, 'Continue');
  }
  await expectText(page, 'What shall we draw today?');
}

export async function openLessonInAr(page: Page, level: string, lesson: RegExp) {
  await tap(page, 'Inspiration');
  await tap(page, level, 'tab');
  await tap(page, lesson);
  await tap(page, 'AR trace');
  await tap(page, "I'm ready");
}

export async function stepToTheEnd(page: Page) {
  await control(page, 'Next').waitFor();
  while (await control(page, 'Next').isVisible()) await tap(page, 'Next');
}
