import type { FastifyInstance } from 'fastify';
import { guideRequest } from '../../../common/api';
import type { ReadyModels } from '../models/Models';
import { ideaGuide } from './ideaGuide';
import { photoGuide } from './photoGuide';

export function guideRoute(app: FastifyInstance, models: ReadyModels) {
  app.post('/guide', async ({ body }) => {
    const request = guideRequest.parse(body);
    const { prompt = '', imageBase64 } = request;
    return imageBase64
      ? photoGuide({ ...request, imageBase64 }, models())
      : ideaGuide(prompt, request, models());
  });
}
