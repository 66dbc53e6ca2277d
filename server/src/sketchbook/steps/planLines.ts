import { uniq, without } from 'es-toolkit';
import type { Movement } from '../format/movements';
import type { Shape } from '../format/sketch';
import { classifyLine } from '../strokes/classifyLine';
import type { Stretch } from '../strokes/cutPieces';
import type { Mark } from '../strokes/drawMarks';
import { fitsForm, runsItsWay } from '../strokes/fitsMovement';
import { LineIndex } from '../strokes/LineIndex';
import { getEnd, isClosed, rotateRing } from '../strokes/lineTraits';
import { splitLine } from '../strokes/splitLine';
import { createOutlines, pickNextOutline, sortOutlines, type Outline } from './orderOutlines';

/** `fitting` is the stated movement, if the line has that form in one direction or the other. */
type CheckedStretch = Stretch & { fitting?: Movement };

/** `movement` is true of the points in their order. It is the stated one wherever that fits. */
type DirectedStretch = Stretch & { movement: Movement };

/** One go of the pencil. It `continues` when it starts where the one before it stopped. */
export type PencilLine = DirectedStretch & { shape: Shape; isInside: boolean; continues: boolean };

/** The lines of the given steps, in the order and the direction that a hand draws them. */
export function planLines(marks: Mark[], steps: string[]): PencilLine[] {
  const outlines = createOutlines(marks.filter(({ shape }) => shape.role === 'line'));
  const drawn = new LineIndex();
  const lines: PencilLine[] = [];

  for (const step of uniq(steps)) {
    let waiting = sortOutlines(outlines.filter(({ shape }) => shape.step === step));
    while (waiting.length > 0) {
      const outline = pickNextOutline(waiting, drawn);
      const traced = outline.runs.flatMap(run => traceRun(run, outline, drawn));
      for (const line of traced) drawn.add(line.points);
      lines.push(...traced);
      waiting = without(waiting, outline);
    }
  }
  return lines;
}

function traceRun(run: Stretch[], { shape, isInside }: Outline, drawn: LineIndex): PencilLine[] {
  const directed = chooseDirection(run.map(checkForm), drawn).flatMap(chooseMovements);
  const stretches = startOnDrawnLine(directed, drawn);
  return stretches.map((stretch, index) => {
    const continues = index > 0 && endsAtStartOf(stretches[index - 1], stretch);
    return { shape, isInside, continues, ...stretch };
  });
}

const endsAtStartOf = (earlier: Stretch, later: Stretch) =>
  isClosed([getEnd(earlier.points), later.points[0]]);

const reverseStretch = (stretch: CheckedStretch): CheckedStretch => ({
  ...stretch,
  points: stretch.points.toReversed(),
});

const checkForm = ({ points, part, stated }: Stretch): CheckedStretch => ({
  points,
  part,
  stated,
  fitting: stated && fitsForm(points, stated) ? stated : undefined,
});

const fitsStated = ({ points, fitting }: CheckedStretch) =>
  fitting !== undefined && runsItsWay(points, fitting);

/** The way that makes the file's words true. Where either does, the way that starts on a drawn line. */
function chooseDirection(run: CheckedStretch[], drawn: LineIndex): CheckedStretch[] {
  if (run[0].stated === 'dot') return run;
  const reversed = run.map(reverseStretch).reverse();
  const gain = reversed.filter(fitsStated).length - run.filter(fitsStated).length;
  if (gain !== 0) return gain > 0 ? reversed : run;
  return [run, reversed].find(([first]) => drawn.touches(first.points[0])) ?? run;
}

/** Geometry takes over where the file is silent, or where a scene has made its words false. */
function chooseMovements(stretch: CheckedStretch): DirectedStretch[] {
  const { part, stated, fitting } = stretch;
  const directed = [stretch, reverseStretch(stretch)].find(fitsStated);
  if (directed && fitting) return [{ points: directed.points, part, stated, movement: fitting }];
  return splitLine(stretch.points).map(points => ({
    points,
    part,
    stated,
    movement: classifyLine(points),
  }));
}

/** A closed outline can start anywhere, so it starts where it meets the drawing. */
function startOnDrawnLine(run: DirectedStretch[], drawn: LineIndex): DirectedStretch[] {
  const [first] = run;
  if (first.movement === 'dot' || !endsAtStartOf(run[run.length - 1], first)) return run;
  if (run.length === 1) {
    const meeting = first.points.findIndex(point => drawn.touches(point));
    return meeting < 0 ? run : [{ ...first, points: rotateRing(first.points, meeting) }];
  }
  const meeting = run.findIndex(({ points }) => drawn.touches(points[0]));
  return meeting < 0 ? run : [...run.slice(meeting), ...run.slice(0, meeting)];
}
