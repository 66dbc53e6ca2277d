'worklet';

import type { Size } from '../geometry';

/**
 * A picture's bytes, in rows from the top. Colour comes first, in RGB or BGR order as the phone
 * chooses, so whatever reads it treats red and blue alike.
 */
export type Pixels = {
  data: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
  channels: 3 | 4;
  /** Given when rows may end in padding, as a camera's do. */
  bytesPerRow?: number;
};

export const getBytesPerRow = (pixels: Pixels) =>
  pixels.bytesPerRow ?? pixels.width * pixels.channels;

export const getLongEdge = ({ width, height }: Size) => Math.max(width, height);
