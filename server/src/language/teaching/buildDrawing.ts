import type { Guide } from '../../../../common/guide';
import type { Learner } from '../../../../common/levels';
import type { Sketch } from '../../sketchbook/format/sketch';
import { buildSteps } from '../../sketchbook/steps/buildSteps';
import type { Form } from '../../sketchbook/strokes/inflate';
import { translateStep } from '../text/texts';

export type Drawing = Omit<Guide, 'title'>;

type Options = Learner & { getSentence?: (step: string) => string; getTone?: Form['getTone'] };

export function buildDrawing(sketch: Sketch, options: Options): Drawing {
  const { language, getSentence = step => translateStep(language, step) } = options;
  return { steps: buildSteps(sketch, { ...options, getSentence }) };
}
