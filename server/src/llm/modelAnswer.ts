import * as z from 'zod';
import { LIMITS, type CoachRequest } from '../../../common/api';
import { describePlace, describeSize } from '../language/coach/describeMeasures';
import { readPicture, type Picture } from '../language/coach/picture';
import { screenModelText } from '../language/safety/screenModelText';
import { filterTurnsForModel } from '../language/safety/screenUserText';
import type { LanguageModel } from './languageModel';
import { buildSystemPrompt } from './systemPrompt';

/** Longer than this, the coach's own answer serves a waiting child better. */
const DEADLINE_MS = 8_000;
const MOST_PARTS = 20;

const TASK = `Answer the question in at most three sentences. Speak only of drawing.
You are a computer. You cannot see the learner's page or change the step.
The facts come from the guide: never contradict them, and say so when you do not know.`;
const answer = z.object({ reply: z.string().max(LIMITS.coachText) });

/** Nothing when the model fails, is slow, or says nothing that is fit to pass on. */
export async function askModelForAnswer(
  request: CoachRequest,
  measuredAnswer: string,
  ask: LanguageModel,
) {
  const picture = readPicture(request);
  const said = await ask({
    instructions: `${buildSystemPrompt(request)}\n${TASK}`,
    facts: {
      question: request.text,
      earlierTurns: filterTurnsForModel(request),
      measuredAnswer,
      guide: picture && listFacts(picture),
    },
    answer,
    deadline: AbortSignal.timeout(DEADLINE_MS),
  });
  return said && screenModelText(said.reply, request);
}

function listFacts(picture: Picture) {
  const { guide, step, cue, parts } = picture;
  return {
    title: guide.title,
    steps: guide.steps.map(({ instruction }) => instruction),
    currentStep: step + 1,
    currentLine: cue,
    parts: parts.slice(0, MOST_PARTS).map(part => {
      const { name, subject, shape, count, colour, within, lines } = part;
      const measured =
        lines.length > 0 ? [describeSize(part, picture), describePlace(part, picture)] : [];
      return { name, subject, shape, count, colour, within, step: part.step + 1, measured };
    }),
  };
}
