import { edgesOf } from './edges';
import { houghLines } from './houghLines';
import { likelyOutlines } from './outlines';
import type { Pixels } from './pixels';
import { orderFromTopLeft, mapQuad, type Quad } from './quad';
import { refit } from './refit';
import { rimScore } from './rim';
import { isSheetShaped } from './sheetShape';
import { smallCopyOf } from './smallCopy';
import { tracksOf } from './tracks';

/** The long edge, in pixels, of the still that the phone hands to the finder. */
export const STILL_EDGE = 640;

/**
 * The corners of the sheet of paper in a picture. A wrong outline is worse than none, so there is
 * none when a corner is out of view or the sheet does not stand out from the desk.
 */
export function findSheet(pixels: Pixels): Quad | undefined {
  const [best] = roughOutlinesIn(pixels)
    .flatMap(rough => refit(rough, pixels) ?? [])
    .filter(({ quad }) => isSheetShaped(quad, pixels))
    .map(({ quad, straightness }) => ({ quad, score: straightness ** 2 * rimScore(quad, pixels) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);
  return best && orderFromTopLeft(best.quad);
}

/** Searches a small copy, and gives what it finds in the full picture's coordinates. */
function roughOutlinesIn(pixels: Pixels): Quad[] {
  const small = smallCopyOf(pixels);
  const lines = houghLines(edgesOf(small), small);
  return likelyOutlines(tracksOf(lines, small), small).map(outline =>
    mapQuad(outline, ({ x, y }) => ({
      x: (x * pixels.width) / small.width,
      y: (y * pixels.height) / small.height,
    })),
  );
}
