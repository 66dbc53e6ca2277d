import type { FastifyInstance } from 'fastify';
import { coachRequest, LIMITS, type CoachReply, type CoachRequest } from '../../../common/api';
import { isChildLevel } from '../../../common/levels';
import { suggestionsIn } from '../guide/favourites';
import type { ReadyModels } from '../models/Models';
import { concernsIn } from '../safety/concerns';
import { say } from '../text/texts';
import { measuredAnswer } from './measuredAnswer';
import { modelAnswer } from './modelAnswer';

export function coachRoute(app: FastifyInstance, models: ReadyModels) {
  app.post('/coach', { bodyLimit: LIMITS.questionBytes }, async ({ body }): Promise<CoachReply> => {
    const request = coachRequest.parse(body);
    const fixed = fixedReplyTo(request);
    if (fixed) return { reply: fixed };

    const measured = measuredAnswer(request);
    const { languageModel } = models();
    if (measured.action || !languageModel) return measured;
    return { reply: (await modelAnswer(request, measured.reply, languageModel)) ?? measured.reply };
  });
}

/** These are never left to a model. */
function fixedReplyTo({ text, level, language }: CoachRequest) {
  const { atRisk, unsafe, buying } = concernsIn(text, language);
  if (atRisk) return say(language, 'safety:caring');
  if (unsafe) return say(language, 'safety:notThat', { idea: suggestionsIn(language)[0] });
  return buying && isChildLevel(level) ? say(language, 'safety:forGrownUps') : undefined;
}
