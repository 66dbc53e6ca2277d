import { CANVAS, getAllStrokes } from '../../../common/guide';
import { LEVELS, type Level } from '../../../common/levels';
import {
  findOccluders,
  findVisibleLines,
} from '../../../server/src/sketchbook/strokes/hiddenLines';
import { measureExtent, type Sketch } from '../../../server/src/sketchbook/format/sketch';
import { buildSteps } from '../../../server/src/sketchbook/steps/buildSteps';
import { isValidGuide } from '../../../server/src/sketchbook/steps/validGuide';
import { loadSubject } from '../../../server/src/sketchbook/library/subjects';
import { loadTexts, translateStep } from '../../../server/src/language/text/texts';

const MOST_TODDLER_STROKES = 14;
const LEAST_MARGIN = 35;

export const buildSubjectSteps = (level: Level, id: string) =>
  buildSteps(loadSubject(id, level), {
    level,
    getSentence: key => translateStep('en', key),
  });

/** What is wrong with a subject's files, in words. Empty when nothing is. */
export function findSubjectFaults(id: string): string[] {
  const [full, simple] = [loadSubject(id, 'adult'), loadSubject(id, 'toddler')];
  const toddlerStrokes = getAllStrokes({ steps: buildSubjectSteps('toddler', id) }).length;
  const faults = [
    ...[full, simple].flatMap(sketch => [
      ...findSketchFaults(sketch),
      !hasMargin(sketch) && `comes within ${LEAST_MARGIN} of the canvas's edge`,
    ]),
    ...LEVELS.map(
      level =>
        !isValidGuide({ title: id, steps: buildSubjectSteps(level, id) }, level) &&
        `is no valid ${level} guide: too few strokes, or one off the canvas`,
    ),
    (full.steps.length < 4 || full.steps.length > 6) && 'needs four to six steps',
    !full.shapes.some(shape => shape.role === 'construction') && 'has no construction shapes',
    !full.shapes.some(shape => shape.shade && shape.shade !== 'cast') && 'has no shape to shade',
    toddlerStrokes > MOST_TODDLER_STROKES && `gives a toddler ${toddlerStrokes} strokes`,
  ];
  return [...new Set(faults.filter(fault => fault !== false))];
}

/** What is wrong with any sketch: a subject, a setting or a thing to wear. */
export function findSketchFaults({ shapes, steps }: Sketch): string[] {
  const sentences = loadTexts('en', 'steps');
  const parts = loadTexts('en', 'parts');
  const covers = findOccluders(shapes);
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
