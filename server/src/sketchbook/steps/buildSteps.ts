import type { Step } from '../../../../common/guide';
import { MAX_STEPS, MIN_STEPS, type Level } from '../../../../common/levels';
import type { Form } from '../strokes/inflate';
import { drawStrokes, toStroke, type StrokesByStep } from '../strokes/drawStrokes';
import { measureExtent, type Sketch } from '../format/sketch';
import { mergeDownTo, splitUpTo, createStages, wordStages, type Stage } from './stages';

const CORNER_MARK = 60;

type StepOptions = {
  level: Level;
  /** Words the sketch's own steps, and the general ones in `steps.json`. */
  getSentence: (key: string) => string;
  getTone?: Form['getTone'];
};

/** The steps in which a level learns a sketch: construction, then lines, then shading. */
export function buildSteps(sketch: Sketch, { level, getSentence, getTone }: StepOptions): Step[] {
  const ink = drawStrokes(sketch, level, getTone);
  const opening =
    level === 'adult' ? planAdultOpening(sketch, ink) : createStages(ink, ['construct']);
  const closing = level === 'adult' ? planAdultClosing(ink) : createStages(ink, ['shade']);
  const room = MAX_STEPS[level] - opening.length - closing.length;
  const lines = mergeDownTo(room, splitUpTo(MIN_STEPS, createStages(ink, sketch.steps)));
  return wordStages([...opening, ...lines, ...closing], getSentence);
}

function planAdultOpening(sketch: Sketch, ink: StrokesByStep): Stage[] {
  return [
    { keys: ['placeIt'], strokes: drawCornerMarks(sketch) },
    ...createStages(ink, ['construct']).map(stage => ({ ...stage, keys: ['constructAndCheck'] })),
  ];
}

function planAdultClosing(ink: StrokesByStep): Stage[] {
  const strokes = createStages(ink, ['deepenShade', 'castShadow']).flatMap(stage => stage.strokes);
  const key = ink.has('castShadow') ? 'deepenAndCast' : 'deepenShade';
  return [...createStages(ink, ['shade']), ...createStages(new Map([[key, strokes]]), [key])];
}

function drawCornerMarks(sketch: Sketch) {
  const box = measureExtent(sketch);
  const corner = (x: number, y: number, inwardX: number, inwardY: number) =>
    toStroke(
      [
        { x: x + inwardX * CORNER_MARK, y },
        { x, y },
        { x, y: y + inwardY * CORNER_MARK },
      ],
      { role: 'construction', width: 0 },
    );
  const [right, bottom] = [box.x + box.width, box.y + box.height];
  return [
    corner(box.x, box.y, 1, 1),
    corner(right, box.y, -1, 1),
    corner(right, bottom, -1, -1),
    corner(box.x, bottom, 1, -1),
  ];
}
