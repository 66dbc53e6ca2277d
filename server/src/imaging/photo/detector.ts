import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { io, tensor4d } from '@tensorflow/tfjs-core';
import type * as HumanLibrary from '@vladmandic/human';
import sharp from 'sharp';
import { measureOverlap, type Box, type Point, type Size } from '../../../../common/geometry';
import type { RgbImage } from '../raster/readImage';
import { needsSecondLook } from './identifySubject';

/** MediaPipe's 478 landmarks, which `portrait/landmarks.ts` names. Scores run from 0 to 1. */
export type DetectedFace = { landmarks: Point[]; score: number };
export type DetectedObject = {
  label: HumanLibrary.ObjectType;
  box: Box;
  score: number;
  /** Set when a second look, from further off, finds the same kind of thing in the same place. */
  secondScore?: number;
};

/** In the photo's own pixels. */
export type Detections = { faces: DetectedFace[]; objects: DetectedObject[] };
export type Detect = (image: RgbImage) => Promise<Detections>;

type Look = { marginPx: number; findsFaces: boolean };

/** The photo is padded to a square of this side, which is what the largest of the models takes. */
const INPUT_SIDE_PX = 512;
/** The object model learnt from whole scenes. It knows a close-up better with this much room round it. */
const SECOND_LOOK_MARGIN_PX = 96;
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

  async function look(image: RgbImage, { marginPx, findsFaces }: Look): Promise<Detections> {
    const input = await createInputTensor(image, marginPx);
    try {
      const { face, object, error } = await human.detect(input, { face: { enabled: findsFaces } });
      if (error) throw new Error(error);
      const square = locateInput(image, marginPx);
      return {
        faces: face.map(found => scaleFace(found, square)),
        objects: object.map(found => scaleObject(found, square)),
      };
    } finally {
      input.dispose();
    }
  }

  return async image => {
    const first = await look(image, { marginPx: 0, findsFaces: true });
    if (!first.objects.some(needsSecondLook)) return first;
    const second = await look(image, { marginPx: SECOND_LOOK_MARGIN_PX, findsFaces: false });
    return { ...first, objects: first.objects.map(found => addSecondScore(found, second.objects)) };
  };
}

/** The second look's finds come best first. */
export function addSecondScore(
  found: DetectedObject,
  secondLook: DetectedObject[],
): DetectedObject {
  const again = secondLook.find(
    ({ label, box }) => label === found.label && measureOverlap(box, found.box) > 0,
  );
  return { ...found, secondScore: again?.score };
}

/** TensorFlow loads models with `fetch`, which in Node cannot read a `file:` address. */
const fetchFile: typeof fetch = async url => new Response(await readFile(new URL(String(url))));

async function createInputTensor({ data, width, height }: RgbImage, marginPx: number) {
  const side = INPUT_SIDE_PX - 2 * marginPx;
  const margins = { top: marginPx, right: marginPx, bottom: marginPx, left: marginPx };
  const pixels = await sharp(data, { raw: { width, height, channels: 3 } })
    .resize(side, side, { fit: 'contain', position: 'left top', background: PADDING_COLOUR })
    .extend({ ...margins, background: PADDING_COLOUR })
    .raw()
    .toBuffer();
  return tensor4d(new Float32Array(pixels), [1, INPUT_SIDE_PX, INPUT_SIDE_PX, 3]);
}

/** The square that the models see, in the photo's own pixels. */
function locateInput({ width, height }: Size, marginPx: number): Box {
  const scale = Math.max(width, height) / (INPUT_SIDE_PX - 2 * marginPx);
  const side = INPUT_SIDE_PX * scale;
  return { x: -marginPx * scale, y: -marginPx * scale, width: side, height: side };
}

/** The models give places as shares of their square. */
const scalePlace = (x: number, y: number, square: Box): Point => ({
  x: square.x + x * square.width,
  y: square.y + y * square.height,
});

const scaleFace = (
  { meshRaw, boxScore, faceScore }: HumanLibrary.FaceResult,
  square: Box,
): DetectedFace => ({
  landmarks: meshRaw.map(([x, y]) => scalePlace(x, y, square)),
  score: Math.min(boxScore, faceScore),
});

function scaleObject({ label, score, boxRaw }: HumanLibrary.ObjectResult, square: Box) {
  const [x, y, width, height] = boxRaw;
  const size = { width: width * square.width, height: height * square.height };
  return { label, score, box: { ...scalePlace(x, y, square), ...size } };
}
