import type { Size } from '../common/geometry';

/** An upright JPEG with no metadata, at most `LIMITS.photoEdge` pixels on its long edge. */
export type Photo = Size & { base64: string };

export const toDataUri = (base64: string) => `data:image/jpeg;base64,${base64}`;

export function shrinkToFit(longEdge: number, { width, height }: Size): Size {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
