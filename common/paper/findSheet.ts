'worklet';

import { downscale, type SmallImage } from './downscale';
import { detectEdges, type PageKind } from './edges';
import { findHoughLines } from './houghLines';
import { pickBest } from './lists';
import { trimMat } from './mat';
import { proposeOutlines } from './outlines';
import type { Pixels } from './pixels';
import { listSides, mapQuad, measureQuadArea, orderFromTopLeft, type Quad } from './quad';
import { refit } from './refit';
import { scoreRim } from './rim';
import { sampleSide } from './rimSamples';
import { spansTwoSheets } from './secondSheet';
import { isSheetShaped } from './sheetShape';
import { listSideCandidates } from './sideCandidates';

/** The long edge of the pictures that the finder is tuned on. */
export const SEARCH_EDGE_PX = 640;

/** A share of the picture's long edge. */
const ROUGH_OUTLINE_ERROR = 0.02;
/** Colour says less about a coloured page, so more of its edge must be seen to be straight. */
const MIN_STRAIGHTNESS: Record<PageKind, number> = { white: 0.5, coloured: 0.7 };
/** A coloured page is taken instead of a white one when its area is this many times as large. */
const MIN_GROWTH = 1.1;
/** A score grows with size, which favours a mat. Among scores this close, the smallest wins. */
const RIVAL_SCORE_SHARE = 0.85;

/** Searches the small image, and gives what it finds in the full picture's pixels. */
function findRoughOutlines(small: SmallImage, pixels: Pixels, kind: PageKind): Quad[] {
  const lines = findHoughLines(detectEdges(small, kind), small);
  return proposeOutlines(listSideCandidates(lines, small), small).map(outline =>
    mapQuad(outline, ({ x, y }) => ({
      x: (x * pixels.width) / small.width,
      y: (y * pixels.height) / small.height,
    })),
  );
}

function findPage(small: SmallImage, pixels: Pixels, kind: PageKind) {
  const pages = findRoughOutlines(small, pixels, kind)
    .flatMap(rough => refit(rough, pixels, kind, ROUGH_OUTLINE_ERROR) ?? [])
    .flatMap(fit => trimMat(fit, pixels, kind) ?? [])
    .filter(fit => fit.straightness >= MIN_STRAIGHTNESS[kind] && isSheetShaped(fit.quad, pixels))
    .map(({ quad, straightness }) => {
      const sides = listSides(quad).map(({ from, to }) => sampleSide(from, to, pixels));
      return { quad, sides, straightness, score: straightness ** 2 * scoreRim(sides, kind) };
    })
    .filter(page => page.score > 0);
  if (pages.length === 0) return undefined;

  const bestScore = Math.max(...pages.map(page => page.score));
  const rivals = pages.filter(page => page.score >= bestScore * RIVAL_SCORE_SHARE);
  return pickBest(rivals, page => -measureQuadArea(page.quad));
}

function findAnyPage(pixels: Pixels) {
  const small = downscale(pixels);
  const white = findPage(small, pixels, 'white');
  // A side that runs on past a corner may mean that this is only the bare part of the page.
  const isWhole = white?.sides.every(side => !side.runsOnBefore && !side.runsOnAfter);
  if (isWhole) return white;

  const coloured = findPage(small, pixels, 'coloured');
  if (!white || !coloured) return white ?? coloured;
  return measureQuadArea(coloured.quad) > measureQuadArea(white.quad) * MIN_GROWTH
    ? coloured
    : white;
}

/**
 * The corners of the sheet of paper in a picture, in pixels. A wrong outline is worse than none, so
 * there is none when a corner is out of view or the sheet does not stand out from what it lies on.
 */
export function findSheet(pixels: Pixels): Quad | undefined {
  const page = findAnyPage(pixels);
  if (!page || spansTwoSheets(page.sides, pixels)) return undefined;
  return orderFromTopLeft(page.quad);
}
