import * as z from 'zod';
import { LIMITS, type CoachRequest } from '../../../common/api';
import { buildSystemPrompt } from './systemPrompt';
import type { LanguageModel } from './languageModel';
import { screenModelText } from '../language/safety/screenModelText';
import { describePart, MEASURES } from '../language/coach/describePart';
import { atStep } from '../language/coach/measuredAnswer';
import { partsOf } from '../language/coach/parts';

/** Longer than this, the measured answer serves a waiting child better. */
const DEADLINE_MS = 8_000;
const MOST_PARTS = 20;

const TASK = `Answer the question in at most three sentences. Speak only of drawing.
The facts are measured from the guide: never contradict them, and say so when you do not know.`;
const answer = z.object({ reply: z.string().max(LIMITS.coachText) });

/** Nothing when the model fails, is slow, or says nothing that is fit to pass on. */
export async function modelAnswer(
  request: CoachRequest,
  measuredAnswer: string,
  ask: LanguageModel,
) {
  const said = await ask({
    instructions: `${buildSystemPrompt(request)}\n${TASK}`,
    facts: {
      question: request.text,
      earlierTurns: request.turns,
      measuredAnswer,
      guide: factsOfGuide(request),
    },
    answer,
    deadline: AbortSignal.timeout(DEADLINE_MS),
  });
  return said && screenModelText(said.reply, request);
}

function factsOfGuide(request: CoachRequest) {
  const drawing = atStep(request);
  if (!drawing) return undefined;
  const { guide, step } = drawing;
  const parts = partsOf(guide).slice(0, MOST_PARTS);
  return {
    title: guide.title,
    steps: guide.steps.map(({ instruction }) => instruction),
    currentStep: step + 1,
    parts: parts.map(part => ({
      name: part.key,
      step: part.steps[0] + 1,
      measured: MEASURES.map(measure => describePart(measure, part, parts, request)).join(' '),
    })),
  };
}
