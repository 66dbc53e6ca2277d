import { groupBy, sortBy, uniq } from 'es-toolkit';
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
  const cut = marks.map(mark => ({
    ...mark,
    runs: mark.lines.map(line => cutPieces(mark.shape, line)),
  }));
  const areas = cut.flatMap(({ shape, runs }) => {
    const ofOtherParts = runs.flat().filter(stretch => stretch.part !== shape.part);
    return [shape, ...ofOtherParts].map(({ part = '', points }) => ({
      shape,
      part,
      contains: createRegion(points),
    }));
  });
  const areasByPart = groupBy(areas, area => area.part);

  function liesInsideItsPart({ shape, lines: [line] }: Mark) {
    const probes = INSIDE_PROBES.map(share => line[Math.floor(line.length * share)]);
    return areasByPart[shape.part ?? ''].some(
      area => area.shape !== shape && probes.every(area.contains),
    );
  }
  return cut.map(mark => {
    const { label } = mark.shape;
    return {
      ...mark,

      isInside: label ? label === 'inside' : liesInsideItsPart(mark),
    };
  });
}

const measureSolidSize = ({ shape }: Outline) =>
  shape.fill === 'white' ? measureLength(shape.points) : 0;

/** One step's outlines with the main part first, and each part before the details on it. */
export function sortOutlines(outlines: Outline[]): Outline[] {
  const sizes = outlines.map(measureSolidSize);
  const main = outlines[sizes.findIndex(size => size >= Math.max(...sizes) * MAIN_SHAPE_SHARE)];
  const parts = uniq(outlines.map(({ shape }) => shape.part));
  return sortBy(outlines, [
    ({ shape }) => shape.turn ?? 0,
    ({ shape }) => (shape.part === main.shape.part ? -1 : parts.indexOf(shape.part)),
    ({ isInside }) => Number(isInside),
    outline => Number(outline !== main),
  ]);
}

/** The first of the sorted outlines, unless it would hang in the air until a bigger one is drawn. */
export function pickNextOutline(waiting: Outline[], drawn: LineIndex): Outline {
  const inTurn = waiting.filter(({ shape }) => (shape.turn ?? 0) === (waiting[0].shape.turn ?? 0));

  function mustWait({ shape, lines, isInside }: Outline) {
    const supports = inTurn.filter(other => other.shape !== shape && !other.isInside);
    if (isInside) return supports.some(other => other.shape.part === shape.part);
    const ends = lines.flatMap(line => (isClosed(line) ? [] : [line[0], getEnd(line)]));
    if (ends.length === 0 || ends.some(end => drawn.touches(end))) return false;
    const bigger = supports.filter(other => measureSolidSize(other) > measureLength(shape.points));
    const coming = new LineIndex(bigger.flatMap(other => other.lines));
    return ends.some(end => coming.touches(end));
  }
  return inTurn.find(outline => !mustWait(outline)) ?? waiting[0];
}
