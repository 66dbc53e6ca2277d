import type { FastifyInstance } from 'fastify';
import { guideRequest } from '../../../../common/api';
import type { ReadyModels } from '../../models/Models';
import { abortWhenClientLeaves } from '../abortWhenClientLeaves';
import { createIdeaGuide } from './ideaGuide';
import { createPhotoGuide } from './photoGuide';

export function guideRoute(app: FastifyInstance, models: ReadyModels) {
  app.post('/guide', async ({ body }, reply) => {
    const request = guideRequest.parse(body);
    const { prompt = '', imageBase64 } = request;
    return imageBase64
      ? createPhotoGuide({ ...request, imageBase64 }, models(), abortWhenClientLeaves(reply))
      : createIdeaGuide(prompt, request, models());
  });
}
