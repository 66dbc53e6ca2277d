import type { FastifyInstance } from 'fastify';
import { coachRequest, LIMITS, type CoachReply, type CoachRequest } from '../../../common/api';
import { isChildLevel } from '../../../common/levels';
import { listSuggestions } from '../language/idea/favourites';
import type { ReadyModels } from '../models/Models';
import { findConcerns } from '../language/safety/concerns';
import { translate } from '../language/text/texts';
import { measuredAnswer } from '../language/coach/measuredAnswer';
import { modelAnswer } from '../llm/modelAnswer';

export function coachRoute(app: FastifyInstance, models: ReadyModels) {
  app.post('/coach', { bodyLimit: LIMITS.questionBytes }, async ({ body }): Promise<CoachReply> => {
    const request = coachRequest.parse(body);
    const fixed = fixedReplyTo(request);
    if (fixed) return { reply: fixed, kind: 'refusal' };

    const measured = { ...measuredAnswer(request), kind: 'answer' as const };
    const { languageModel } = models();
    if (measured.action || !languageModel) return measured;
    return {
      ...measured,
      reply: (await modelAnswer(request, measured.reply, languageModel)) ?? measured.reply,
    };
  });
}

/** These are never left to a model. */
function fixedReplyTo({ text, level, language }: CoachRequest) {
  const { atRisk, unsafe, buying } = findConcerns(text, language);
  if (atRisk) return translate(language, 'safety:caring');
  if (unsafe)
    return translate(language, 'safety:notThat', { idea: listSuggestions(language)[0].title });
  return buying && isChildLevel(level) ? translate(language, 'safety:forGrownUps') : undefined;
}
