import type { Step } from '../../../common/guide';
import { MAX_STEPS, MIN_STEPS, type Level } from '../../../common/levels';
import type { Form } from './inflate';
import { inkOf, strokeOf, type Ink } from './ink';
import { extentOf, type Sketch } from './sketch';
import { mergeDownTo, splitUpTo, stagesOf, wordStages, type Stage } from './stages';

const CORNER_MARK = 60;

type Teaching = {
  level: Level;
  /** Words the sketch's own steps, and the general ones in `steps.json`. */
  sentenceOf: (key: string) => string;
  toneAt?: Form['toneAt'];
};

/** The steps in which a level learns a sketch: construction, then lines, then shading. */
export function teach(sketch: Sketch, { level, sentenceOf, toneAt }: Teaching): Step[] {
  const ink = inkOf(sketch, level, toneAt);
  const opening = level === 'adult' ? adultOpening(sketch, ink) : stagesOf(ink, ['construct']);
  const closing = level === 'adult' ? adultClosing(ink) : stagesOf(ink, ['shade']);
  const room = MAX_STEPS[level] - opening.length - closing.length;
  const lines = mergeDownTo(room, splitUpTo(MIN_STEPS, stagesOf(ink, sketch.steps)));
  return wordStages([...opening, ...lines, ...closing], sentenceOf);
}

function adultOpening(sketch: Sketch, ink: Ink): Stage[] {
  return [
    { keys: ['placeIt'], strokes: cornerMarksAround(sketch) },
    ...stagesOf(ink, ['construct']).map(stage => ({ ...stage, keys: ['constructAndCheck'] })),
  ];
}

function adultClosing(ink: Ink): Stage[] {
  const strokes = stagesOf(ink, ['deepenShade', 'castShadow']).flatMap(stage => stage.strokes);
  const key = ink.has('castShadow') ? 'deepenAndCast' : 'deepenShade';
  return [...stagesOf(ink, ['shade']), ...stagesOf(new Map([[key, strokes]]), [key])];
}

function cornerMarksAround(sketch: Sketch) {
  const box = extentOf(sketch);
  const corner = (x: number, y: number, inwardX: number, inwardY: number) =>
    strokeOf(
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
