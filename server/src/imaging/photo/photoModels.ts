import { loadCutOut, type CutOut } from './cutOut';
import { loadDetector, type Detect } from './detector';

export type PhotoModels = { cutOut: CutOut; detect: Detect };

const BLACK_PIXEL = { data: new Uint8Array(3), width: 1, height: 1 };

export async function loadPhotoModels(cutOutPath: string): Promise<PhotoModels> {
  const cutOut = await loadCutOut(cutOutPath);
  const detect = await loadDetector();
  // A first run is a second slower while WebAssembly compiles, so no user's photo takes it.
  await cutOut(BLACK_PIXEL);
  await detect(BLACK_PIXEL);
  return { cutOut, detect };
}
