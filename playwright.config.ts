import { defineConfig } from '@playwright/test';
import { CHROMIUM } from './dev/testing/chromium';

// Ports of their own, so that the tests can run beside `npm run dev`.
const [BACKEND, PREVIEW] = [8797, 5183];
/** An empty folder: no model is downloaded, so the tests need no network. */
const env = { PORT: String(BACKEND), MODELS_DIR: '.cache/no-models' };

export default defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    hasTouch: true,
    launchOptions: CHROMIUM,
  },
  webServer: [
    { command: 'npm run dev:server', url: `http://127.0.0.1:${BACKEND}/health`, env },
    {
      command: `vite build dev/preview -l error && vite preview dev/preview --port ${PREVIEW}`,
      timeout: 180_000,
      url: `http://127.0.0.1:${PREVIEW}`,
      env,
    },
  ],
});
