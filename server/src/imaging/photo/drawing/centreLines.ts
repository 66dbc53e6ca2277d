import type { Polyline } from '../../raster/lines';
import { indexToPoint, type Plane } from '../../raster/plane';

const NEIGHBOUR_COUNT = 8;

/** The lines down the middle of a mask's strokes, each from one end or crossing to the next. */
export function traceCentreLines(mask: Plane): Polyline[] {
  const skeleton = skeletonise(mask);
  const links = new Map(
    [...skeleton].map(pixel => [pixel, findLinks(pixel, skeleton, mask.width)]),
  );
  const endsAndCrossings = new Set([...skeleton].filter(pixel => links.get(pixel)?.size !== 2));

  /** Removes each link that it follows, so that no line is traced twice. */
  function followLinks(start: number) {
    const path = [start];
    let here = start;
    do {
      const [next] = links.get(here) ?? [];
      if (next === undefined) break;
      links.get(here)?.delete(next);
      links.get(next)?.delete(here);
      path.push(next);
      here = next;
    } while (!endsAndCrossings.has(here));
    return path.map(pixel => indexToPoint(mask, pixel));
  }

  const lines: Polyline[] = [];
  // Whatever is left after the ends and crossings is a ring, which may start anywhere.
  for (const start of [...endsAndCrossings, ...skeleton]) {
    while (links.get(start)?.size) lines.push(followLinks(start));
  }
  return lines;
}

/** Clockwise from the one above, so the diagonal ones have odd places. */
const listNeighbours = (pixel: number, width: number) =>
  [-width, 1 - width, 1, width + 1, width, width - 1, -1, -width - 1].map(step => pixel + step);

/** A diagonal neighbour is linked only where no way leads round the corner to it. */
function findLinks(pixel: number, skeleton: Set<number>, width: number) {
  const neighbours = listNeighbours(pixel, width);
  const isSet = (place: number) => skeleton.has(neighbours[place % NEIGHBOUR_COUNT]);
  const isShortcut = (place: number) => place % 2 === 1 && (isSet(place - 1) || isSet(place + 1));
  return new Set(neighbours.filter((_, place) => isSet(place) && !isShortcut(place)));
}

/** Guo and Hall's thinning (1989), which this build of OpenCV lacks. */
function skeletonise({ data, width }: Plane) {
  const pixels = new Set([...data.keys()].filter(pixel => data[pixel] > 0));
  let sizeBefore;
  do {
    sizeBefore = pixels.size;
    // The second pass turns each neighbourhood half way round, and so thins from the other side.
    for (const turn of [0, NEIGHBOUR_COUNT / 2]) {
      const removable = [...pixels].filter(pixel => {
        const around = listNeighbours(pixel, width).map(neighbour => pixels.has(neighbour));
        return canRemove([...around.slice(turn), ...around.slice(0, turn)]);
      });
      for (const pixel of removable) pixels.delete(pixel);
    }
  } while (pixels.size < sizeBefore);
  return pixels;
}

const countTrue = (...facts: boolean[]) => facts.filter(Boolean).length;

/** The paper's three conditions. The neighbours are named by the compass. */
function canRemove([n, ne, e, se, s, sw, w, nw]: boolean[]) {
  const groups = countTrue(!n && (ne || e), !e && (se || s), !s && (sw || w), !w && (nw || n));
  const occupiedSides = Math.min(
    countTrue(nw || n, ne || e, se || s, sw || w),
    countTrue(n || ne, e || se, s || sw, w || nw),
  );
  const keepsLineWhole = groups === 1;
  const isEdgeButNoEnd = occupiedSides === 2 || occupiedSides === 3;
  const belongsToOtherPass = w && (s || sw || !nw);
  return keepsLineWhole && isEdgeButNoEnd && !belongsToOtherPass;
}
