/**
 * A picture's bytes, in rows from the top. Colour comes first, in RGB or BGR order as the phone
 * chooses, so whatever reads it treats red and blue alike.
 */
export type Pixels = {
  data: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
  channels: 3 | 4;
};
