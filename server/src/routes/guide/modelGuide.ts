import * as z from 'zod';
import type { GuideReply, GuideRequest } from '../../../../common/api';
import { buildDrawing } from '../../language/teaching/buildDrawing';
import { Failure } from '../../Failure';
import { buildSystemPrompt } from '../../llm/systemPrompt';
import type { LanguageModel } from '../../llm/languageModel';
import { screenModelText } from '../../language/safety/screenModelText';
import { settings } from '../../sketchbook/library/props';
import { subjects } from '../../sketchbook/library/subjects';
import { translate, translateStep } from '../../language/text/texts';
import { listSuggestions } from '../../language/idea/favourites';
import { modelPart, buildModelSketch } from '../../llm/modelSketch';
import { createStandInGuide } from './sketchbookGuide';

const NONE = 'none';

const plan = z.object({
  safeForChildren: z.boolean(),
  subject: z.enum([NONE, ...subjects.ids]),
  setting: z.enum([NONE, ...settings.ids]),
  title: z.string().max(80),
  parts: z.array(modelPart).max(16),
});

const TASK = `Plan a line drawing of the idea.
Set safeForChildren to false if it is sexual, gory or hateful, or is about drugs or harming people.
If one of these subjects shows it well, name it, with a setting if one fits, and give no parts.
Subjects: ${subjects.ids.join(', ')}. Settings: ${settings.ids.join(', ')}.
Otherwise set subject to "${NONE}", give a short title, and draw 4 to 10 parts on a 1000 by 1000 canvas, in the order to teach them, biggest first.
Each part has SVG path data of at most 8 curves, and one sentence that says how to draw it. Draw whole, overlapping shapes: a white fill hides parts on lower layers. Use a black fill only for eyes.`;

/** A guide for an idea that the sketchbook has no words for. Nothing if the model's plan is unusable. */
export async function createModelGuide(
  idea: string,
  request: GuideRequest,
  ask: LanguageModel,
  deadline: AbortSignal,
): Promise<GuideReply | undefined> {
  const { level, language } = request;
  const planned = await ask({
    instructions: `${buildSystemPrompt(request)}\n${TASK}`,
    facts: { idea },
    answer: plan,
    deadline,
    refusal: new Failure('unsafe', 'errors:unsafe', {
      kind: 'refusal',
      suggestions: listSuggestions(language),
    }),
  });
  if (!planned) return undefined;

  if (planned.subject !== NONE) {
    const setting = planned.setting === NONE ? undefined : planned.setting;
    return createStandInGuide({ subject: planned.subject, setting }, request);
  }

  const title = screenModelText(planned.title, request);
  const sketch = buildModelSketch(planned.parts);
  if (!title || !sketch) return undefined;
  const getSentence = (key: string) => {
    const part = planned.parts[sketch.steps.indexOf(key)];
    if (!part) return translateStep(language, key);
    return screenModelText(part.instruction, request) ?? translate(language, 'guide:newLines');
  };
  return { title, ...buildDrawing(sketch, { level, language, getSentence }) };
}
