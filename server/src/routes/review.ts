import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import { LIMITS, reviewRequest, type ReviewReply } from '../../../common/api';
import { buildSystemPrompt } from '../llm/systemPrompt';
import type { ReadyModels } from '../models/Models';
import { screenModelText } from '../language/safety/screenModelText';
import { translate } from '../language/text/texts';
import { abortWhenClientLeaves } from './abortWhenClientLeaves';

const DEADLINE_MS = 14_000;

const TASK = `The picture is the learner's finished drawing. In two or three sentences, say what you really see in it and one thing that is done well.
Praise the work, not the person. Give no score. Name only what is in the picture, and use other words than lastFeedback.
Tell only a teenager or an adult what differs from the guide, as it was measured. Never tell a child that something is missing.`;
const description = z.object({ feedback: z.string().max(LIMITS.coachText) });

export function reviewRoute(app: FastifyInstance, models: ReadyModels) {
  app.post('/review', async ({ body }, reply): Promise<ReviewReply> => {
    const request = reviewRequest.parse(body);
    const deadline = AbortSignal.timeout(DEADLINE_MS);
    const { reviewer, languageModel } = models();

    const measured = await reviewer(request, abortWhenClientLeaves(reply));
    if (!measured) return { feedback: translate(request.language, 'errors:no_subject') };

    const seen = await languageModel?.({
      instructions: `${buildSystemPrompt(request)}\n${TASK}`,
      facts: {
        guideTitle: request.guide?.title,
        measured: measured.feedback,
        lastFeedback: request.lastFeedback,
      },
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
