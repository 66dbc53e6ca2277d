import type { Polyline } from '../raster/lines';
import { indexToPoint, type Plane } from '../raster/plane';

/** The lines down the middle of a mask's strokes, each from one end or crossing to the next. */
export function centreLinesOf(mask: Plane): Polyline[] {
  const skeleton = thinned(mask);
  const links = new Map([...skeleton].map(pixel => [pixel, linksOf(pixel, skeleton, mask.width)]));
  const stops = new Set([...skeleton].filter(pixel => links.get(pixel)?.size !== 2));

  function follow(start: number) {
    const path = [start];
    let here = start;
    do {
      const [next] = links.get(here) ?? [];
      if (next === undefined) break;
      links.get(here)?.delete(next);
      links.get(next)?.delete(here);
      path.push(next);
      here = next;
    } while (!stops.has(here));
    return path.map(pixel => indexToPoint(mask, pixel));
  }

  const lines: Polyline[] = [];
  // Whatever is left after the stops is a ring, which may start anywhere.
  for (const start of [...stops, ...skeleton]) {
    while (links.get(start)?.size) lines.push(follow(start));
  }
  return lines;
}

/** Clockwise from the one above. */
const neighboursOf = (pixel: number, width: number) =>
  [-width, 1 - width, 1, width + 1, width, width - 1, -1, -width - 1].map(step => pixel + step);

/** A diagonal neighbour is linked only where no way leads round the corner to it. */
function linksOf(pixel: number, skeleton: Set<number>, width: number) {
  const around = neighboursOf(pixel, width);
  const has = (i: number) => skeleton.has(around[i % 8]);
  return new Set(around.filter((_, i) => has(i) && (i % 2 === 0 || !(has(i - 1) || has(i + 1)))));
}

/** Guo and Hall's thinning, which this build of OpenCV lacks. It peels from each side in turn. */
function thinned({ data, width }: Plane) {
  const pixels = new Set([...data.keys()].filter(pixel => data[pixel] > 0));
  let before;
  do {
    before = pixels.size;
    for (const side of [0, 4]) {
      const peeled = [...pixels].filter(pixel => {
        const around = neighboursOf(pixel, width).map(neighbour => pixels.has(neighbour));
        return canPeel([...around.slice(side), ...around.slice(0, side)]);
      });
      for (const pixel of peeled) pixels.delete(pixel);
    }
  } while (pixels.size < before);
  return pixels;
}

function canPeel([n, ne, e, se, s, sw, w, nw]: boolean[]) {
  const count = (...facts: boolean[]) => facts.filter(Boolean).length;
  const pieces = count(!n && (ne || e), !e && (se || s), !s && (sw || w), !w && (nw || n));
  const sides = Math.min(
    count(nw || n, ne || e, se || s, sw || w),
    count(n || ne, e || se, s || sw, w || nw),
  );
  return pieces === 1 && sides >= 2 && sides <= 3 && !((s || sw || !nw) && w);
}
