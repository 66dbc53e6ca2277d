import { BACKEND_PORT } from './ports';

/** The dev backend runs on the computer whose Metro served the app's script. */
export function findBackendUrl(scriptUrl: string) {
  if (!scriptUrl.startsWith('http')) {
    throw new Error(
      'This debug build did not load from Metro, so it cannot find the backend. ' +
        "Run `npm run dev` on a computer on the phone's network, then reload the app.",
    );
  }
  return `http://${new URL(scriptUrl).hostname}:${BACKEND_PORT}`;
}
