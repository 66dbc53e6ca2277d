import { compact, sumBy, uniq } from 'es-toolkit';
import { CANVAS } from '../../../common/guide';
import { LEVELS, type Level } from '../../../common/levels';
import {
  findOccluders,
  findVisibleLines,
} from '../../../server/src/sketchbook/strokes/hiddenLines';
import { drawMarks } from '../../../server/src/sketchbook/strokes/drawMarks';
import { measureExtent, type Sketch } from '../../../server/src/sketchbook/format/sketch';
import { isValidGuide } from '../../../server/src/sketchbook/steps/validGuide';
import { loadSubject } from '../../../server/src/sketchbook/library/subjects';
import { buildDrawing } from '../../../server/src/language/teaching/buildDrawing';
import { loadTexts } from '../../../server/src/language/text/texts';
import { getSentences, isToddlerTwin, openFile, teachFile, type SketchFile } from './files';

/** Counted before any line is cut into pieces. */
const MOST_TODDLER_LINES = 14;
const STEP_COUNT = { least: 4, most: 6 };
/** In canvas units. */
const LEAST_MARGIN = 35;

export const buildSubjectSteps = (level: Level, id: string) =>
  buildDrawing(loadSubject(id, level), { level, language: 'en' }).steps;

export const countToddlerLines = (sketch: Sketch) =>
  sumBy(drawMarks(sketch, 'toddler').marks, mark => mark.lines.length);

/** What is wrong with a file's shapes and steps, in words. Empty when nothing is. */
export function findDrawingFaults(file: SketchFile): string[] {
  const subjectFaults = file.folder === 'subjects' ? findSubjectFaults(file) : [];
  return uniq(compact([...findSketchFaults(openFile(file), getSentences(file)), ...subjectFaults]));
}

function findSubjectFaults(file: SketchFile) {
  const sketch = openFile(file);
  const marginFault = !hasMargin(sketch) && `comes within ${LEAST_MARGIN} of the canvas's edge`;
  if (isToddlerTwin(file)) return [marginFault];

  const { steps, shapes } = sketch;
  const toddlerLines = countToddlerLines(openFile(file, 'toddler'));
  return [
    marginFault,
    ...LEVELS.map(
      level =>
        !isValidGuide({ title: file.name, ...teachFile(file, level) }, level) &&
        `is no valid ${level} guide: too few strokes, or one off the canvas`,
    ),
    (steps.length < STEP_COUNT.least || steps.length > STEP_COUNT.most) &&
      'needs four to six steps',
    !shapes.some(shape => shape.role === 'construction') && 'has no construction shapes',
    !shapes.some(shape => shape.shade && shape.shade !== 'cast') && 'has no shape to shade',
    toddlerLines > MOST_TODDLER_LINES && `gives a toddler ${toddlerLines} lines`,
  ];
}

/** What is wrong with any sketch: a subject, a setting or a thing to wear. */
export function findSketchFaults(
  { shapes, steps }: Sketch,
  sentences: Record<string, string> = loadTexts('en', 'steps'),
): string[] {
  const parts = loadTexts('en', 'parts');
  const covers = findOccluders(shapes, 0);
  const shapeFaults = shapes.flatMap((shape, depth) => {
    if (shape.role !== 'line' || shape.width === 0) return [];
    const { part = '(none)', step, points } = shape;
    return [
      !(part in parts) && `part ${part} has no text`,
      !steps.includes(step) && `a shape of ${part} is in no step of data-steps`,
      findVisibleLines(shape, covers[depth]).length === 0 &&
        `the shape of ${part} from ${Math.round(points[0].x)},${Math.round(points[0].y)} is wholly hidden`,
    ];
  });
  const stepFaults = steps.flatMap((step, index) => [
    !(step in sentences) && `step ${step} has no text`,
    steps.indexOf(step) !== index && `step ${step} is listed twice`,
    !shapes.some(shape => shape.step === step) && `step ${step} draws nothing`,
  ]);
  return [...shapeFaults, ...stepFaults].filter(fault => fault !== false);
}

function hasMargin(sketch: Sketch) {
  const { x, y, width, height } = measureExtent(sketch);
  return Math.min(x, y, CANVAS - x - width, CANVAS - y - height) >= LEAST_MARGIN;
}
