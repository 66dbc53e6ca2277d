import { sum } from 'es-toolkit';
import { distance, measureLength } from '../../../../common/geometry';
import { clipToRegion } from '../../sketchbook/strokes/regions';
import { contoursOf, maskInside } from './contours';
import type { Detail } from './detail';
import { distanceTransform, dilate } from '../raster/filters';
import { Footprint } from './Footprint';
import { reachingTo } from './joining';
import { getLastPoint, longestFirst, type Polyline } from '../raster/lines';
import { penworkIn } from './penwork';
import { threshold, createPlane, type Plane } from '../raster/plane';
import { smoothed } from './smoothing';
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

  const ink = dilate(marks, NEAR / 2);
  const figure = maskInside([contoursOf(ink)[0].points], ink);
  const usualCount = Math.min(strokes.length, detail.mostLines * FAITHFULNESS);
  const count = Math.ceil(usualCount * detail.amount ** (1 / FAITHFULNESS));
  const ranked = holdMostInk(count, strokes)
    ? mostTellingFirst(strokes)
    : outlineFirst(figure, strokes);

  const lines: Polyline[] = [];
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
    mask: createPlane(ink, pixel => Math.max(ink.data[pixel], figure.data[pixel])),
  };
}

function holdMostInk(count: number, strokes: Polyline[]) {
  const lengths = strokes.map(measureLength);
  return sum(lengths.slice(0, count)) >= MOST_OF_THE_INK * sum(lengths);
}

function isDrawable(strokes: Polyline[]) {
  const countOver = (least: number) => strokes.filter(line => measureLength(line) >= least).length;
  if (countOver(LEAST_LONGEST_LINE) === 0) return false;
  return holdMostInk(SIMPLE_LINES, strokes) || countOver(BOLD.length) >= BOLD.lines;
}

/** A short stroke on its own, such as a smile, says more than one that hangs off another. */
function mostTellingFirst(strokes: Polyline[]) {
  const touches = (line: Polyline, other: Polyline) =>
    [line[0], getLastPoint(line)].some(end => other.some(point => distance(end, point) < NEAR));
  const isAlone = (line: Polyline) =>
    !strokes.some(other => other !== line && touches(line, other));
  return strokes
    .map(line => ({ line, worth: measureLength(line) * (isAlone(line) ? LONE_WEIGHT : 1) }))
    .sort((a, b) => b.worth - a.worth)
    .map(({ line }) => line);
}

/** Leaving out many strokes would break the figure up, so one line goes round the whole of it. */
function outlineFirst(figure: Plane, strokes: Polyline[]) {
  const outline = contoursOf(threshold(distanceTransform(figure), NEAR / 3))[0].points;
  const taken = new Footprint();
  taken.add(outline, NEAR - 2);
  const others = strokes
    .flatMap(line => clipToRegion(line, point => !taken.covers(point)))
    .filter(line => measureLength(line) > NEAR);
  return [outline, ...mostTellingFirst([outline, ...others]).filter(line => line !== outline)];
}
