import { measureBounds, type Box, type Point } from '../../../../common/geometry';
import { getNewStrokes, type Guide } from '../../../../common/guide';
import { parsePartKey } from '../../../../common/parts';
import { parsePath } from '../../../../common/path';

/** A named part of the picture, as its outlines. A second figure's tail is `tail.2`. */
export type Part = { key: string; name: string; lines: Point[][]; box: Box; steps: number[] };

const SLACK = 6;
/** Enough to measure any part. It bounds the work that one question can cause. */
const MOST_LINES = 60;

export const areaOf = (box: Box) => (box.width + 1) * (box.height + 1);

export const encloses = (outer: Box, inner: Box) =>
  inner.x >= outer.x - SLACK &&
  inner.y >= outer.y - SLACK &&
  inner.x + inner.width <= outer.x + outer.width + SLACK &&
  inner.y + inner.height <= outer.y + outer.height + SLACK;

export const largest = <Thing extends { box: Box }>(things: Thing[]): Thing | undefined =>
  things.toSorted((a, b) => areaOf(b.box) - areaOf(a.box)).at(0);

/** The parts in the order that they are first drawn. */
export function partsOf(guide: Guide): Part[] {
  const outlines = guide.steps.flatMap((step, index) =>
    getNewStrokes(step)
      .filter(({ role = 'line' }) => role === 'line')
      .map(({ d, part = 'outline' }) => ({ key: part, step: index, line: parsePath(d) })),
  );
  return [...new Set(outlines.map(outline => outline.key))].map(key => {
    const own = outlines.filter(outline => outline.key === key).slice(0, MOST_LINES);
    return partOf(
      key,
      own.map(({ line }) => line),
      own.map(({ step }) => step),
    );
  });
}

const partOf = (key: string, lines: Point[][], steps: number[]): Part => ({
  key,
  name: parsePartKey(key).name,
  lines,
  box: measureBounds(lines.flat()),
  steps,
});

/** A part's separate shapes (each ear), leaving out the lines inside them. */
export function piecesOf({ lines }: Part) {
  const pieces = lines.map(line => ({ line, box: measureBounds(line) }));
  return pieces.filter(
    piece =>
      !pieces.some(
        other => areaOf(other.box) > areaOf(piece.box) && encloses(other.box, piece.box),
      ),
  );
}
