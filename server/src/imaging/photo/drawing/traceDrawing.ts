import { orderBy, sortBy, sumBy, without } from 'es-toolkit';
import { distance, measureLength } from '../../../../../common/geometry';
import { clipToRegion } from '../../../sketchbook/strokes/regions';
import { dilate, distanceTransform } from '../../raster/filters';
import { getLastPoint, sortLongestFirst, type Polyline } from '../../raster/lines';
import { threshold, type Plane } from '../../raster/plane';
import { blockIn } from '../construction';
import type { Detail } from '../detail';
import { fillPolygons, findContours } from '../lines/contours';
import { extendToMeet } from '../lines/joining';
import { OccupancyGrid } from '../lines/OccupancyGrid';
import { smoothLine } from '../lines/smoothing';
import { uniteMasks } from '../masks';
import { sortIntoSteps } from '../sortIntoSteps';
import type { Tracing } from '../tracing';
import type { PageMarks } from './paper';
import { vectoriseMarks } from './vectoriseMarks';

/** Someone has already chosen a drawing's lines, so this many times more are kept, and as much more closely. */
const FIDELITY_FACTOR = 1.7;
const FIRST_STEP_LINES = 3;
/** A stroke on its own, such as a smile, counts as this many times longer than one that hangs off another. */
const LONE_STROKE_WEIGHT = 4;
/** Lines this near were meant to meet. */
const MEETING_GAP_PX = 12;
/** Writing has no line this long. */
const MIN_LONGEST_LINE_PX = 150;
/** A simple drawing has this share of its length in this many lines. */
const MOST_OF_LENGTH_SHARE = 0.85;
const SIMPLE_DRAWING_LINES = 55;
/** An intricate one is still worth tracing if it has so many lines of this length. */
const INTRICATE_DRAWING = { minLines: 20, minLengthPx: 100 };
/** A line round the whole figure lies this far inside its thickened marks, and replaces strokes this near. */
const OUTLINE_PX = { inset: 4, clearance: 10 };

/** A line drawing as the centre lines of its own strokes. Writing and scribble give nothing. */
export function traceDrawing({ marks, frame }: PageMarks, detail: Detail): Tracing | undefined {
  const { strokes, dots } = vectoriseMarks(marks);
  if (!isDrawable(strokes)) return undefined;

  const thickened = dilate(marks, MEETING_GAP_PX / 2);
  const figure = fillPolygons([findContours(thickened)[0].points], thickened);
  const lines: Polyline[] = [];
  for (const stroke of sortLongestFirst(chooseStrokes(strokes, figure, detail))) {
    const extended = extendToMeet(stroke, lines, MEETING_GAP_PX);
    lines.push(smoothLine(extended, detail.tolerancePx / FIDELITY_FACTOR));
  }
  const { shapes, steps } = sortIntoSteps(
    {
      source: 'drawing',
      outline: lines.slice(0, FIRST_STEP_LINES),
      innerLines: lines.slice(FIRST_STEP_LINES),
      // The highest dots are the likeliest to be eyes.
      spots: sortBy(dots, [([top]) => top.y]).slice(0, detail.maxSpots),
      face: [],
    },
    detail.level,
  );
  const construction = blockIn(uniteMasks(thickened, figure), detail.level);
  return { shapes: [...construction, ...shapes], steps, frame };
}

function isDrawable(strokes: Polyline[]) {
  const countLongerThan = (length: number) =>
    strokes.filter(line => measureLength(line) >= length).length;
  if (countLongerThan(MIN_LONGEST_LINE_PX) === 0) return false;
  return (
    holdMostOfLength(strokes, SIMPLE_DRAWING_LINES) ||
    countLongerThan(INTRICATE_DRAWING.minLengthPx) >= INTRICATE_DRAWING.minLines
  );
}

/** Whether the first `count` strokes are most of the drawing. */
const holdMostOfLength = (strokes: Polyline[], count: number) =>
  sumBy(strokes.slice(0, count), measureLength) >=
  MOST_OF_LENGTH_SHARE * sumBy(strokes, measureLength);

function chooseStrokes(strokes: Polyline[], figure: Plane, { maxLines, lineFactor }: Detail) {
  const usualCount = Math.min(strokes.length, maxLines * FIDELITY_FACTOR);
  // The root makes another attempt change a drawing less than it changes a photo.
  const count = Math.ceil(usualCount * lineFactor ** (1 / FIDELITY_FACTOR));
  const ranked = holdMostOfLength(strokes, count)
    ? rankStrokes(strokes)
    : rankAfterOutline(strokes, figure);
  return ranked.slice(0, count);
}

function rankStrokes(strokes: Polyline[]) {
  const scored = strokes.map(line => {
    const isAlone = without(strokes, line).every(other => !endsOn(line, other));
    return { line, score: measureLength(line) * (isAlone ? LONE_STROKE_WEIGHT : 1) };
  });
  return orderBy(scored, ['score'], ['desc']).map(({ line }) => line);
}

const endsOn = (line: Polyline, other: Polyline) =>
  [line[0], getLastPoint(line)].some(end =>
    other.some(point => distance(end, point) < MEETING_GAP_PX),
  );

/** Leaving out many strokes would break the figure up, so one line first goes round the whole of it. */
function rankAfterOutline(strokes: Polyline[], figure: Plane) {
  const [{ points: outline }] = findContours(
    threshold(distanceTransform(figure), OUTLINE_PX.inset),
  );
  const taken = new OccupancyGrid();
  taken.add(outline, OUTLINE_PX.clearance);
  const others = strokes
    .flatMap(line => clipToRegion(line, point => !taken.covers(point)))
    .filter(line => measureLength(line) > MEETING_GAP_PX);
  return [outline, ...without(rankStrokes([outline, ...others]), outline)];
}
