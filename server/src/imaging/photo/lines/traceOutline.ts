import { measureLength } from '../../../../../common/geometry';
import { clipToRegion, type Region } from '../../../sketchbook/strokes/regions';
import type { Polyline } from '../../raster/lines';
import type { CloseUp } from '../closeUp';

/** A shorter touch on the photo's border does not open the outline, and a shorter piece is dropped. */
const MIN_STRETCH_PX = 80;

const isLong = (line: Polyline) => measureLength(line) >= MIN_STRETCH_PX;

/** The subject's edge, left open where it only follows the photo's border, and then its gaps. */
export function traceOutline({ rings: [outer, ...gaps], isInPhoto }: CloseUp): Polyline[] {
  const onBorder = new Set(
    clipToRegion(outer, point => !isInPhoto(point))
      .filter(isLong)
      .flat(),
  );
  const pieces = clipRing(outer, point => !onBorder.has(point)).filter(isLong);
  return pieces.length > 0 ? [...pieces, ...gaps] : [outer, ...gaps];
}

/** Like `clipToRegion`, but a stretch that passes the ring's start stays in one piece. */
export function clipRing(ring: Polyline, region: Region): Polyline[] {
  const start = ring.findIndex(point => !region(point));
  if (start < 0) return [ring];
  return clipToRegion([...ring.slice(start), ...ring.slice(1, start + 1)], region);
}
