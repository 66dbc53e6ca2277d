import type { Guide } from '../../../../common/guide';
import { isChildLevel, type Learner } from '../../../../common/levels';
import type { Sketch } from '../../sketchbook/format/sketch';
import { listFills } from '../../sketchbook/steps/fills';
import { listPartFacts } from '../../sketchbook/steps/partFacts';
import { planStages } from '../../sketchbook/steps/planStages';
import type { Stage } from '../../sketchbook/steps/stages';
import { selectShapes } from '../../sketchbook/strokes/drawMarks';
import type { Form } from '../../sketchbook/strokes/inflate';
import { translateStep } from '../text/texts';
import { wordStages, type Wording } from './wordStages';

export type Drawing = Omit<Guide, 'title'>;

type Options = Learner & {
  /** Words a step by its key. Without it, every step is one of `steps.json`. */
  getSentence?: Wording['getSentence'];
  getTone?: Form['getTone'];
};

/** All of a guide but its title: the steps with their cues, the colours and the facts of each part. */
export function buildDrawing(sketch: Sketch, options: Options): Drawing {
  const { level, language, getTone, getSentence = step => translateStep(language, step) } = options;
  return wordDrawing(sketch, planStages(sketch, level, getTone), { level, language, getSentence });
}

export function wordDrawing(sketch: Sketch, stages: Stage[], wording: Wording): Drawing {
  const shapes = selectShapes(sketch, wording.level);
  return {
    steps: wordStages(stages, wording),
    fills: isChildLevel(wording.level) ? listFills(shapes) : undefined,
    parts: listPartFacts(shapes),
  };
}
