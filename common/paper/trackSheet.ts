'worklet';

import { areEdgesInPlace, measureEdgeOffsets, type EdgeOffsets } from './edgeCheck';
import { findSheet } from './findSheet';
import { correlateInk, INK_ROWS, readInkMap, readInkRow, type InkMap } from './inkMap';
import { isSceneStill, takeThumbnail } from './motion';
import type { Pixels } from './pixels';
import { scaleQuad, type Quad } from './quad';
import { matchSheet } from './sameSheet';
import type { LensName } from './sheetAspect';

/** A still scene that shows no sheet is searched again only after this many looks. */
const LOOKS_BETWEEN_SEARCHES = 10;

/** Where the sheet lay in one frame, and just where its edge showed. */
type Sighting = { corners: Quad; edges: EdgeOffsets };

/** Plain data, since it crosses to the camera's thread and back. Corners are in frame widths. */
export type SheetTracker = {
  lens: LensName;
  /** Where the sheet last lay for certain. Each corner keeps its place in the list through a turn. */
  corners: Quad | null;
  edges: EdgeOffsets | null;
  ink: InkMap | null;
  /** What the last look's search found. It counts only if this look sees it in the same place. */
  candidate: Sighting | null;
  thumbnail: number[] | null;
  looks: number;
  /** How many looks in a row have not seen the sheet at `corners`. */
  unsureLooks: number;
  looksUntilSearch: number;
};

export const createTracker = (lens: LensName, corners: Quad | null): SheetTracker => ({
  lens,
  corners,
  edges: null,
  ink: null,
  candidate: null,
  thumbnail: null,
  looks: 0,
  unsureLooks: 0,
  looksUntilSearch: 0,
});

/** As `findSheet`, but in frame widths. */
export function findSheetInFrame(pixels: Pixels) {
  const found = findSheet(pixels);
  return found && scaleQuad(found, 1 / pixels.width);
}

const toPixels = (corners: Quad, pixels: Pixels) => scaleQuad(corners, pixels.width);

const recordSighting = (corners: Quad, pixels: Pixels): Sighting => ({
  corners,
  edges: measureEdgeOffsets(toPixels(corners, pixels), pixels),
});

const isStillThere = ({ corners, edges }: Sighting, pixels: Pixels) =>
  areEdgesInPlace(edges, recordSighting(corners, pixels).edges);

/** The drawing grows, so each look reads one row of it again. */
function refreshInk({ ink, looks }: SheetTracker, corners: Quad, pixels: Pixels) {
  const quad = toPixels(corners, pixels);
  if (!ink) return readInkMap(quad, pixels);
  return ink.map((cells, row) =>
    row === looks % INK_ROWS ? readInkRow(quad, row, pixels) : cells,
  );
}

function orderCorners({ corners: last, ink, lens }: SheetTracker, found: Quad, pixels: Pixels) {
  if (!last) return found;
  const frame = { width: 1, height: pixels.height / pixels.width };
  const matchInk = (order: Quad) =>
    ink ? correlateInk(ink, readInkMap(toPixels(order, pixels), pixels)) : 0;
  return matchSheet(found, last, { frame, lens }, matchInk);
}

function search(tracker: SheetTracker, pixels: Pixels): Sighting | null {
  const found = findSheetInFrame(pixels);
  const corners = found && orderCorners(tracker, found, pixels);
  return corners ? recordSighting(corners, pixels) : null;
}

/**
 * One look at the desk. It is quick while the sheet lies where it did. Otherwise it waits for the
 * scene to be still, searches, and believes the result only when the next look agrees.
 */
export function trackSheet(before: SheetTracker, pixels: Pixels): SheetTracker {
  const { corners, edges, candidate } = before;
  const thumbnail = takeThumbnail(pixels);
  const next = { ...before, thumbnail, candidate: null, looks: before.looks + 1 };
  const sure = { ...next, unsureLooks: 0, looksUntilSearch: 0 };
  const unsure = { ...next, unsureLooks: before.unsureLooks + 1, looksUntilSearch: 0 };

  if (corners && edges && isStillThere({ corners, edges }, pixels)) {
    if (before.unsureLooks === 0) return { ...sure, ink: refreshInk(before, corners, pixels) };
    // It may have come back to the same place the other way up.
    return { ...sure, ...recordSighting(orderCorners(before, corners, pixels) ?? corners, pixels) };
  }
  if (candidate && isStillThere(candidate, pixels)) return { ...sure, ...candidate };
  if (before.thumbnail && !isSceneStill(before.thumbnail, thumbnail)) return unsure;
  if (before.looksUntilSearch > 0) {
    return { ...unsure, looksUntilSearch: before.looksUntilSearch - 1 };
  }
  const found = search(before, pixels);
  if (!found) return { ...unsure, looksUntilSearch: LOOKS_BETWEEN_SEARCHES };
  return { ...unsure, candidate: found };
}
