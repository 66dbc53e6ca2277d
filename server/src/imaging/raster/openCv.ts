import { createRequire } from 'node:module';
import type * as OpenCv from '@techstark/opencv-js';

export type { Mat } from '@techstark/opencv-js';

// The module has a `then` that resolves to itself, so awaiting it never ends. Vitest awaits
// what it imports, hence `require`.
export const cv: typeof OpenCv = createRequire(import.meta.url)('@techstark/opencv-js');

if (!cv.Mat) {
  await new Promise<void>(resolve => Object.assign(cv, { onRuntimeInitialized: resolve }));
}

/** Hands a Mat to the surrounding `withMats`, and gives it back for use. */
export type Own = <Owned extends { delete(): void }>(owned: Owned) => Owned;

/**
 * Runs synchronous work, then frees every Mat that it passed to `own`. Mats live in WebAssembly
 * memory, which is not garbage collected.
 */
export function withMats<Result>(work: (own: Own) => Result): Result {
  const mats: { delete(): void }[] = [];
  try {
    return work(mat => {
      mats.push(mat);
      return mat;
    });
  } finally {
    for (const mat of mats) mat.delete();
  }
}
