import { fileURLToPath } from 'node:url';
import workerpool from 'workerpool';
import { loadCutOut, type CutOut } from './cutOut';
import type { Detect } from './detector';

export type PhotoModels = { cutOut: CutOut; detect: Detect };

const DETECTOR_SCRIPT = fileURLToPath(new URL('detectorThread.js', import.meta.url));

/** The detector runs beside the cut-out, on a thread that keeps the process alive until `stop`. */
export async function startPhotoModels(cutOutPath: string) {
  const thread = workerpool.pool(DETECTOR_SCRIPT, {
    workerType: 'thread',
    minWorkers: 1,
    maxWorkers: 1,
  });
  const models: PhotoModels = {
    cutOut: await loadCutOut(cutOutPath),
    detect: async image => thread.exec('detect', [image]),
  };
  return { models, stop: async () => thread.terminate() };
}
