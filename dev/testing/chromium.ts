import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap(folder =>
    ['chromium', 'chromium-browser', 'google-chrome'].map(name => join(folder, name)),
  )
  .find(path => existsSync(path));

/** How Playwright starts the machine's own Chromium. */
export const CHROMIUM = { executablePath: process.env.CHROMIUM_PATH ?? onPath };
