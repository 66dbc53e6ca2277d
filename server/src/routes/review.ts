import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import { LIMITS, reviewRequest, type ReviewReply } from '../../../common/api';
import { buildSystemPrompt } from '../llm/systemPrompt';
import type { ReadyModels } from '../models/Models';
import { screenModelText } from '../language/safety/screenModelText';
import { translate } from '../language/text/texts';

const DEADLINE_MS = 14_000;

const TASK = `The picture is the learner's finished drawing. In two or three sentences, say what you really see in it and one thing that is done well.
Praise the work, not the person. Give no score, and never say that something is missing. Offer one thing to try only to a teenager or an adult.`;
const description = z.object({ feedback: z.string().max(LIMITS.coachText) });

export function reviewRoute(app: FastifyInstance, models: ReadyModels) {
  app.post('/review', async ({ body }): Promise<ReviewReply> => {
    const request = reviewRequest.parse(body);
    const deadline = AbortSignal.timeout(DEADLINE_MS);
    const { reviewer, languageModel } = models();

    const measured = await reviewer(request);
    if (!measured) return { feedback: translate(request.language, 'errors:no_subject') };

    const seen = await languageModel?.({
      instructions: `${buildSystemPrompt(request)}\n${TASK}`,
      facts: { guideTitle: request.guide?.title, measured: measured.feedback },
      jpegBase64: measured.scanBase64,
      answer: description,
      deadline,
    });
    return {
      ...measured,
      feedback: (seen && screenModelText(seen.feedback, request)) ?? measured.feedback,
    };
  });
}
