import { distance, lengthOf } from '../../../common/geometry';
import { runsWithin } from '../drawing/regions';
import { contoursOf, maskInside } from './contours';
import type { Detail } from './detail';
import { depthIn, grown } from '../pictures/filters';
import { Footprint } from './Footprint';
import { reachingTo } from './joining';
import { endOf, longestFirst, type Line } from '../pictures/lines';
import { penworkIn } from './penwork';
import { maskAbove, planeOf, type Plane } from '../pictures/plane';
import { smoothed } from './smoothing';
import { sumOf } from '../../../common/statistics';
import type { Tracing } from './tracing';

/** Someone has already chosen a drawing's lines, so more are kept, and followed more closely. */
const FAITHFULNESS = 1.7;
const OPENING_LINES = 3;
const LONE_WEIGHT = 4;
/** Lines this near were meant to meet. */
const NEAR = 12;
const LEAST_LONGEST_LINE = 150;
/** A simple drawing has most of its ink in this many lines. */
const SIMPLE_LINES = 55;
const MOST_OF_THE_INK = 0.85;
/** An intricate one is still worth tracing if it has so many lines of this length. */
const BOLD = { lines: 20, length: 100 };

/** A line drawing as the centre lines of its own strokes. Writing and scribble give nothing. */
export function traceDrawing(marks: Plane, detail: Detail): Tracing | undefined {
  const { strokes, dots } = penworkIn(marks);
  if (!isDrawable(strokes)) return undefined;

  const ink = grown(marks, NEAR / 2);
  const figure = maskInside([contoursOf(ink)[0].points], ink);
  const usualCount = Math.min(strokes.length, detail.mostLines * FAITHFULNESS);
  const count = Math.ceil(usualCount * detail.amount ** (1 / FAITHFULNESS));
  const ranked = holdMostInk(count, strokes)
    ? mostTellingFirst(strokes)
    : outlineFirst(figure, strokes);

  const lines: Line[] = [];
  for (const line of longestFirst(ranked.slice(0, count))) {
    lines.push(smoothed(reachingTo(lines, line, NEAR), detail.tolerance / FAITHFULNESS));
  }
  return {
    source: 'drawing',
    outline: lines.slice(0, OPENING_LINES),
    innerLines: lines.slice(OPENING_LINES),
    // The highest dots are the likeliest to be eyes.
    spots: dots.toSorted((a, b) => a[0].y - b[0].y).slice(0, detail.mostSpots),
    details: [],
    mask: planeOf(ink, pixel => Math.max(ink.data[pixel], figure.data[pixel])),
  };
}

function holdMostInk(count: number, strokes: Line[]) {
  const lengths = strokes.map(lengthOf);
  return sumOf(lengths.slice(0, count)) >= MOST_OF_THE_INK * sumOf(lengths);
}

function isDrawable(strokes: Line[]) {
  const countOver = (least: number) => strokes.filter(line => lengthOf(line) >= least).length;
  if (countOver(LEAST_LONGEST_LINE) === 0) return false;
  return holdMostInk(SIMPLE_LINES, strokes) || countOver(BOLD.length) >= BOLD.lines;
}

/** A short stroke on its own, such as a smile, says more than one that hangs off another. */
function mostTellingFirst(strokes: Line[]) {
  const touches = (line: Line, other: Line) =>
    [line[0], endOf(line)].some(end => other.some(point => distance(end, point) < NEAR));
  const isAlone = (line: Line) => !strokes.some(other => other !== line && touches(line, other));
  return strokes
    .map(line => ({ line, worth: lengthOf(line) * (isAlone(line) ? LONE_WEIGHT : 1) }))
    .sort((a, b) => b.worth - a.worth)
    .map(({ line }) => line);
}

/** Leaving out many strokes would break the figure up, so one line goes round the whole of it. */
function outlineFirst(figure: Plane, strokes: Line[]) {
  const outline = contoursOf(maskAbove(depthIn(figure), NEAR / 3))[0].points;
  const taken = new Footprint();
  taken.add(outline, NEAR - 2);
  const others = strokes
    .flatMap(line => runsWithin(line, point => !taken.covers(point)))
    .filter(line => lengthOf(line) > NEAR);
  return [outline, ...mostTellingFirst([outline, ...others]).filter(line => line !== outline)];
}
