import { buildDrawing } from '../../language/teaching/buildDrawing';
import type { Sketch } from '../format/sketch';

/** For callers that do not give a language yet. */
export const buildSteps = (sketch: Sketch, options: Omit<Parameters<typeof buildDrawing>[1], 'language'>) =>
  buildDrawing(sketch, { ...options, language: 'en' }).steps;
