import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { range } from 'es-toolkit';
import { env, InferenceSession, Tensor } from 'onnxruntime-web';
import sharp from 'sharp';
import { clamp } from '../../../../common/geometry';
import type { Plane } from '../raster/plane';
import type { RgbImage } from '../raster/readImage';
import { pruneModel } from './pruneModel';

/** How likely each place is to show the subject, 0 to 1, on a grid stretched over the photo. */
export type CutOut = (image: RgbImage) => Promise<Plane>;

const MAX_THREADS = 4;
/** U²-Net was trained on squares of this side, with ImageNet's statistics for red, green and blue. */
const SIDE_PX = 320;
const MEAN = [0.485, 0.456, 0.406];
const DEVIATION = [0.229, 0.224, 0.225];
/** This output is enlarged from half size. It traces as well as the finest, for half the work. */
const HALF_SIZE_OUTPUT_INDEX = 2;
/** A photo's exposure is its mean level as a share of its brightest. A dim one is raised to a good one. */
const EXPOSURE = { dim: 0.25, good: 0.4 };
/** A lower gamma would bring up more noise than subject. */
const MIN_GAMMA = 0.45;

export async function loadCutOut(modelPath: string): Promise<CutOut> {
  // One core stays free for quick requests.
  env.wasm.numThreads = clamp(availableParallelism() - 1, 1, MAX_THREADS);
  const model = pruneModel(await readFile(modelPath), HALF_SIZE_OUTPUT_INDEX);
  const session = await InferenceSession.create(model);
  const [inputName] = session.inputNames;
  const [outputName] = session.outputNames;

  return async image => {
    const results = await session.run({ [inputName]: await createInputTensor(image) });
    const { data } = results[outputName];
    if (!(data instanceof Float32Array)) throw new Error('The cut-out model must give float32');
    return { data, width: SIDE_PX, height: SIDE_PX };
  };
}

async function createInputTensor({ data, width, height }: RgbImage) {
  const levels = await sharp(data, { raw: { width, height, channels: 3 } })
    .resize(SIDE_PX, SIDE_PX, { fit: 'fill' })
    .raw()
    .toBuffer();
  const brightest = levels.reduce((max, level) => Math.max(max, level), 1);
  const meanLevel = levels.reduce((sum, level) => sum + level, 0) / levels.length;
  const gamma = chooseGamma(meanLevel / brightest);
  const exposedByLevel = range(brightest + 1).map(level => (level / brightest) ** gamma);

  // The model takes all the red, then all the green, then all the blue.
  const planes = new Float32Array(levels.length);
  for (let index = 0; index < levels.length; index++) {
    const pixel = Math.floor(index / 3);
    const channel = index % 3;
    const exposed = exposedByLevel[levels[index]];
    planes[channel * SIDE_PX ** 2 + pixel] = (exposed - MEAN[channel]) / DEVIATION[channel];
  }
  return new Tensor('float32', planes, [1, 3, SIDE_PX, SIDE_PX]);
}

/** Brightens a dim photo, in which the model would miss the subject's shaded side. */
function chooseGamma(exposure: number) {
  if (exposure >= EXPOSURE.dim) return 1;
  return Math.max(MIN_GAMMA, Math.log(EXPOSURE.good) / Math.log(exposure));
}
