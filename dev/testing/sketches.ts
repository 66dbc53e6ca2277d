import type { Level } from '../../common/levels';
import { buildDrawing } from '../../server/src/language/teaching/buildDrawing';
import { readSketch } from '../../server/src/sketchbook/format/readSketch';
import type { Sketch } from '../../server/src/sketchbook/format/sketch';

/** A sketch of some SVG shapes. Those that name no step are in the step `all`. */
export const createSketch = (shapes: string, { steps = 'all', facts = '' } = {}) =>
  readSketch(`<svg fill="none" stroke="black" stroke-width="9" data-step="all"
    data-steps="${steps}" data-facts="${facts}">${shapes}</svg>`);

/** Its English guide, in which each step's sentence is just its key. */
export const teachSketch = (sketch: Sketch, level: Level = 'kid') =>
  buildDrawing(sketch, { level, language: 'en', getSentence: key => `${key}.` });
