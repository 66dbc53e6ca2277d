import { clamp } from '../../../../common/geometry';
import { dilate, resizePlane } from '../raster/filters';
import { threshold } from '../raster/plane';
import { quantiles } from '../../../../common/statistics';
import type { RgbImage } from '../raster/readImage';
import { FAINTEST_MARK, type Marks } from './marks';
import { depthOf, maskOf, patchesOf, touchesBorder } from './masks';

/** A faint drawing is deepened until its darker marks are this dark, within a limit. */
const DEEPEN = { quantile: 0.9, darkness: 0.5, mostGamma: 2.2 };
const WIDEST_SLIVER = 20;

/** The scan made ready to hang: faint pencil deepened, and slivers of desk wiped from its sides. */
export function finish(scan: RgbImage, marks: Marks): RgbImage {
  const gamma = gammaFor(marks);
  const deepened = Uint8Array.from({ length: 256 }, (_, level) => 255 * (level / 255) ** gamma);
  const slivers = resizePlane(sliversOf(marks), scan).data;
  const data = new Uint8Array(scan.data.length);
  for (let i = 0; i < data.length; i++) {
    data[i] = slivers[Math.floor(i / 3)] > 0 ? 255 : deepened[scan.data[i]];
  }
  return { ...scan, data };
}

function gammaFor({ darkness, pixels }: Marks) {
  const [darker] = quantiles(
    pixels.map(pixel => darkness.data[pixel]),
    DEEPEN.quantile,
  );
  return clamp(Math.log(1 - DEEPEN.darkness) / Math.log(1 - darker), 1, DEEPEN.mostGamma);
}

function sliversOf({ darkness }: Marks) {
  const slivers = patchesOf(threshold(darkness, FAINTEST_MARK)).filter(
    patch =>
      patch.every(pixel => depthOf(darkness, pixel) <= WIDEST_SLIVER) &&
      touchesBorder(darkness, patch),
  );
  return dilate(maskOf(darkness, slivers), 1);
}
