import { sum } from 'es-toolkit';
import { measureLength } from '../../../../common/geometry';
import { getAllStrokes, type Guide, type Stroke } from '../../../../common/guide';
import { measureShare } from '../../../../common/statistics';
import { parsePath } from '../../../../common/path';
import { align, NINE_WAYS } from './align';
import { dashesAlong, dashesOfDrawing, gaugeOf, type Dash, type Gauge } from './dashes';
import type { Marks } from './marks';

const GUIDE_DASHES = 4000;
// Distances are shares of the drawing's diagonal.
const NEAR = 0.022;
const ON_LINE = 0.011;
/** A learner may put a whole part a little off its place. */
const PART_SHIFT = 0.012;

const LEAST_OF_GUIDE = 0.7;
const LEAST_OF_DRAWING = 0.6;
const LEAST_OF_PART = 0.85;
const LEAST_OF_HATCHING = 0.5;
/** A scribble runs every way, so it fits the guide's lines turned crosswise too. */
const LEAST_OVER_CHANCE = 0.25;

export type Match = {
  /** The keys of the parts that are plainly there, largest first. */
  parts: string[];
  /** The drawing's width for its height, over the guide's. */
  stretch: number;
  /** Whether the guide's hatching was drawn, which may be too sparse to measure as tone. */
  isHatched: boolean;
};

/** How the drawing compares with the guide. Nothing unless it is, overall, the same picture. */
export function matchGuide(marks: Marks, guide: Guide): Match | undefined {
  const strokes = dashedStrokesOf(getAllStrokes(guide));
  const outlines = strokes.filter(({ role = 'line' }) => role === 'line');
  const { size, dashes: drawn } = dashesOfDrawing(marks);
  const toDrawing = gaugeOf(drawn, size);
  if (dashesOf(outlines).length === 0) return undefined;
  const fit = align(dashesOf(outlines), drawn, toDrawing);
  if (!fit) return undefined;

  const shareNear = (dashes: Dash[], gauge: Gauge) =>
    measureShare(dashes, dash => gauge(dash) <= NEAR * fit.span);
  const placed = fit.place(dashesOf(outlines));
  const ofGuide = shareNear(placed, toDrawing);
  const byChance = shareNear(placed.map(crosswise), toDrawing);
  if (ofGuide < Math.max(LEAST_OF_GUIDE, byChance + LEAST_OVER_CHANCE)) return undefined;
  const ofDrawing = shareNear(drawn, gaugeOf(fit.place(dashesOf(strokes)), size));
  if (ofDrawing < LEAST_OF_DRAWING) return undefined;

  const parts = [...new Set(outlines.flatMap(stroke => stroke.part ?? []))]
    .map(key => ({ key, dashes: fit.place(dashesOf(outlines.filter(({ part }) => part === key))) }))
    .filter(({ dashes }) => isDrawn(dashes, toDrawing, fit.span))
    .sort((a, b) => b.dashes.length - a.dashes.length);
  const hatching = fit.place(dashesOf(strokes.filter(({ role }) => role === 'shade')));
  return {
    parts: parts.map(({ key }) => key),
    stretch: fit.stretch,
    isHatched:
      measureShare(hatching, dash => toDrawing(dash) <= ON_LINE * fit.span) >= LEAST_OF_HATCHING,
  };
}

/** The same number of dashes for any guide, so that a huge one costs no more. */
function dashedStrokesOf(strokes: Stroke[]) {
  const lines = strokes.map(stroke => parsePath(stroke.d));
  const gap = Math.max(1, sum(lines.map(measureLength)) / GUIDE_DASHES);
  return strokes.map((stroke, i) => ({ ...stroke, dashes: dashesAlong(lines[i], gap) }));
}

const dashesOf = (strokes: { dashes: Dash[] }[]) => strokes.flatMap(stroke => stroke.dashes);

const crosswise = (dash: Dash) => ({ ...dash, angle: dash.angle + Math.PI / 2 });

function isDrawn(part: Dash[], toDrawing: Gauge, span: number) {
  const shift = PART_SHIFT * span;
  return NINE_WAYS.some(way => {
    const isOnLine = ({ x, y, angle }: Dash) =>
      toDrawing({ x: x + way.x * shift, y: y + way.y * shift, angle }) <= ON_LINE * span;
    return measureShare(part, isOnLine) >= LEAST_OF_PART;
  });
}
