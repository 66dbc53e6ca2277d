import type { FastifyInstance } from 'fastify';
import { coachRequest, LIMITS, type CoachReply } from '../../../common/api';
import { answerRemark } from '../language/coach/answerRemark';
import { screenRemark } from '../language/safety/screenUserText';
import { translate } from '../language/text/texts';
import { askModelForAnswer } from '../llm/modelAnswer';
import type { ReadyModels } from '../models/Models';

export function coachRoute(app: FastifyInstance, models: ReadyModels) {
  app.post('/coach', { bodyLimit: LIMITS.questionBytes }, async ({ body }): Promise<CoachReply> => {
    const request = coachRequest.parse(body);
    const verdict = screenRemark(request.text, request);
    if (verdict) return { reply: translate(request.language, verdict.textKey), kind: verdict.kind };

    const ownAnswer = answerRemark(request);
    const { languageModel } = models();
    // Commands, like safety, are never left to a model.
    if (ownAnswer.action || !languageModel) return ownAnswer;

    const reply = await askModelForAnswer(request, ownAnswer.reply, languageModel);
    return reply ? { ...ownAnswer, reply, kind: 'answer' } : ownAnswer;
  });
}
