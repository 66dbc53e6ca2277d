import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { env, InferenceSession, Tensor } from 'onnxruntime-web';
import { clamp } from '../../../../common/geometry';
import sharp from 'sharp';
import type { RgbImage } from '../raster/readImage';
import type { Plane } from '../raster/plane';

const MOST_THREADS = 4;
/** How likely each place is to show the subject, 0 to 1, on a grid stretched over the photo. */
export type CutOut = (image: RgbImage) => Promise<Plane>;

/** U²-Net was trained on squares of this side, with ImageNet's colour statistics. */
const SIDE = 320;
const MEAN = [0.485, 0.456, 0.406];
const DEVIATION = [0.229, 0.224, 0.225];
const EXPOSURE = { dim: 0.25, good: 0.4, lowestGamma: 0.45 };

export async function loadCutOut(modelPath: string): Promise<CutOut> {
  // One core stays free for quick requests.
  env.wasm.numThreads = clamp(availableParallelism() - 1, 1, MOST_THREADS);
  const session = await InferenceSession.create(await readFile(modelPath));
  const [input, output] = [session.inputNames[0], session.outputNames[0]];

  const cutOut: CutOut = async image => {
    const results = await session.run({ [input]: await tensorOf(image) }, [output]);
    return { data: results[output].data as Float32Array, width: SIDE, height: SIDE };
  };
  // The first run is a second slower while WebAssembly compiles, so no user's photo takes it.
  await cutOut({ data: new Uint8Array(3), width: 1, height: 1 });
  return cutOut;
}

async function tensorOf({ data, width, height }: RgbImage) {
  const pixels = await sharp(data, { raw: { width, height, channels: 3 } })
    .resize(SIDE, SIDE, { fit: 'fill' })
    .raw()
    .toBuffer();
  const brightest = pixels.reduce((a, b) => Math.max(a, b), 1);
  const gamma = gammaFor(pixels.reduce((a, b) => a + b, 0) / pixels.length / brightest);
  const channels = new Float32Array(pixels.length);
  pixels.forEach((value, i) => {
    const [pixel, channel] = [Math.floor(i / 3), i % 3];
    const exposed = (value / brightest) ** gamma;
    channels[channel * SIDE ** 2 + pixel] = (exposed - MEAN[channel]) / DEVIATION[channel];
  });
  return new Tensor('float32', channels, [1, 3, SIDE, SIDE]);
}

/** Brightens a dim photo, in which the model would miss the subject's shaded side. */
function gammaFor(exposure: number) {
  if (exposure >= EXPOSURE.dim) return 1;
  return Math.max(EXPOSURE.lowestGamma, Math.log(EXPOSURE.good) / Math.log(exposure));
}
