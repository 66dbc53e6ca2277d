import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { io, tensor4d } from '@tensorflow/tfjs-core';
import type * as HumanLibrary from '@vladmandic/human';
import sharp from 'sharp';
import type { Box, Point } from '../../../../common/geometry';
import type { RgbImage } from '../raster/readImage';

/** MediaPipe's 478 landmarks, which `portrait/landmarks.ts` names. Scores run from 0 to 1. */
export type DetectedFace = { landmarks: Point[]; score: number };
export type DetectedObject = { label: HumanLibrary.ObjectType; box: Box; score: number };

/** In the photo's own pixels. */
export type Detections = { faces: DetectedFace[]; objects: DetectedObject[] };
export type Detect = (image: RgbImage) => Promise<Detections>;

/** The models stretch their input to a square, so the photo is first padded to one of this side. */
const INPUT_SIDE_PX = 512;
const PADDING_COLOUR = 'grey';
/** Weaker finds are not reported. `identifySubject` decides which of the rest to trust. */
const MIN_SCORE = 0.2;
const MAX_FACES = 3;

// The package's entry for Node needs native TensorFlow, which downloads a binary when installed.
// Its WebAssembly build lies beside that entry, but is missing from the package's exports.
const HUMAN_ENTRY = import.meta.resolve('@vladmandic/human');
const HUMAN_WASM_BUILD = new URL('human.node-wasm.js', HUMAN_ENTRY);
const WASM_FOLDER = new URL('.', import.meta.resolve('@tensorflow/tfjs-backend-wasm'));

const OFF = { enabled: false };
/** Only the models that say where things are. None that guesses age, gender, mood or identity. */
const CONFIG: Partial<HumanLibrary.Config> = {
  backend: 'wasm',
  wasmPath: fileURLToPath(WASM_FOLDER),
  modelBasePath: new URL('../models/', HUMAN_ENTRY).href,
  // The library is made for video, and would otherwise answer with the last photo's results.
  cacheSensitivity: 0,
  face: {
    detector: { maxDetected: MAX_FACES, minConfidence: MIN_SCORE },
    mesh: { enabled: true },
    iris: { enabled: true },
    description: OFF,
    emotion: OFF,
  },
  object: { enabled: true, minConfidence: MIN_SCORE },
  body: OFF,
  hand: OFF,
  gesture: OFF,
  filter: OFF,
};

export async function loadDetector(): Promise<Detect> {
  const { Human }: typeof HumanLibrary = await import(HUMAN_WASM_BUILD.href);
  io.registerLoadRouter(url => io.http(String(url), { fetchFunc: fetchFile }));
  const human = new Human(CONFIG);
  await human.load();

  return async image => {
    const input = await createInputTensor(image);
    try {
      const { face, object, error } = await human.detect(input);
      if (error) throw new Error(error);
      const side = Math.max(image.width, image.height);
      return {
        faces: face.map(found => scaleFace(found, side)),
        objects: object.map(found => scaleObject(found, side)),
      };
    } finally {
      input.dispose();
    }
  };
}

/** TensorFlow loads models with `fetch`, which in Node cannot read a `file:` address. */
const fetchFile: typeof fetch = async url => new Response(await readFile(new URL(String(url))));

async function createInputTensor({ data, width, height }: RgbImage) {
  const pixels = await sharp(data, { raw: { width, height, channels: 3 } })
    .resize(INPUT_SIDE_PX, INPUT_SIDE_PX, {
      fit: 'contain',
      position: 'left top',
      background: PADDING_COLOUR,
    })
    .raw()
    .toBuffer();
  return tensor4d(new Float32Array(pixels), [1, INPUT_SIDE_PX, INPUT_SIDE_PX, 3]);
}

const scaleFace = (
  { meshRaw, boxScore, faceScore }: HumanLibrary.FaceResult,
  side: number,
): DetectedFace => ({
  landmarks: meshRaw.map(([x, y]) => ({ x: x * side, y: y * side })),
  score: Math.min(boxScore, faceScore),
});

function scaleObject({ label, score, boxRaw }: HumanLibrary.ObjectResult, side: number) {
  const [x, y, width, height] = boxRaw.map(share => share * side);
  return { label, score, box: { x, y, width, height } };
}
