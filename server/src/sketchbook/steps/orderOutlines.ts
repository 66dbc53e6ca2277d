import { groupBy, sortBy, sumBy, uniq } from 'es-toolkit';
import { measureLength } from '../../../../common/geometry';
import { cutPieces, type Stretch } from '../strokes/cutPieces';
import type { Mark } from '../strokes/drawMarks';
import { LineIndex } from '../strokes/LineIndex';
import { getEnd, isClosed } from '../strokes/lineTraits';
import { createRegion } from '../strokes/regions';

/** A step's main shape is its first with this share of the longest one's length. */
const MAIN_SHAPE_SHARE = 0.75;
/** A line is inside an outline when it is so at these shares of its way. Its ends may lie on it. */
const INSIDE_PROBES = [0.25, 0.5, 0.75];

/** A shape's visible lines, each cut into its stretches. `isInside` marks a detail on its part. */
export type Outline = Mark & { runs: Stretch[][]; isInside: boolean };

export function createOutlines(marks: Mark[]): Outline[] {
  const cut = marks.map(mark => ({ ...mark, runs: mark.lines.map(line => cutPieces(mark.shape, line)) }));
  const areas = cut.flatMap(({ shape, runs }) => {
    const ofOtherParts = runs.flat().filter(stretch => stretch.part !== shape.part);
    return [shape, ...ofOtherParts].map(({ part = '', points }) => ({ shape, part, contains: createRegion(points) }));
  });
  const areasByPart = groupBy(areas, area => area.part);

  function liesInsideItsPart({ shape, lines: [line] }: Mark) {
    const probes = INSIDE_PROBES.map(share => line[Math.floor(line.length * share)]);
    return areasByPart[shape.part ?? ''].some(area => area.shape !== shape && probes.every(area.contains));
  }
  return cut.map(mark => {
    const { label } = mark.shape;
    return { ...mark, isInside: label ? label === 'inside' : liesInsideItsPart(mark) };
  });
}

/**
 * The order in which a hand draws one step: the main part first, each part before the details on
 * it, and no line before the one that it ends on.
 */
export function orderOutlines(outlines: Outline[], drawn: LineIndex): Outline[] {
  const lengths = outlines.map(({ lines, shape }) => Math.min(measureLength(shape.points), sumBy(lines, measureLength)));
  const longest = Math.max(...lengths);
  const main = outlines[lengths.findIndex(length => length >= longest * MAIN_SHAPE_SHARE)];
  const parts = uniq([main, ...outlines].map(({ shape }) => shape.part));
  const preferred = sortBy(outlines, [
    ({ shape }) => parts.indexOf(shape.part),
    ({ isInside }) => Number(isInside),
    outline => Number(outline !== main),
  ]);
  return sortBy(putSupportsFirst(preferred, drawn), [({ shape }) => shape.turn ?? 0]);
}

function putSupportsFirst(outlines: Outline[], drawn: LineIndex): Outline[] {
  let waiting = outlines.map(outline => {
    const ends = outline.lines.flatMap(line => (isClosed(line) ? [] : [line[0], getEnd(line)]));
    return { outline, ink: new LineIndex(outline.lines), looseEnds: ends.filter(end => !drawn.touches(end)) };
  });
  type Entry = (typeof waiting)[number];

  function restsOn({ outline, looseEnds }: Entry, other: Entry) {
    if (outline === other.outline || other.outline.isInside) return false;
    const isDetailOfOther = outline.isInside && outline.shape.part === other.outline.shape.part;
    return isDetailOfOther || looseEnds.some(end => other.ink.touches(end));
  }
  const mustWait = (entry: Entry) => waiting.some(other => restsOn(entry, other) && !restsOn(other, entry));

  const ordered: Outline[] = [];
  while (waiting.length > 0) {
    const next = waiting.find(entry => !mustWait(entry)) ?? waiting[0];
    ordered.push(next.outline);
    waiting = waiting.filter(entry => entry !== next);
  }
  return ordered;
}
