import type { FastifyInstance } from 'fastify';
import { LIMITS, transcribeQuery } from '../../../common/api';
import { Failure } from '../Failure';
import type { ReadyModels } from '../models/Models';
import { abortWhenClientLeaves } from './abortWhenClientLeaves';

export function transcribeRoute(app: FastifyInstance, models: ReadyModels) {
  // Recorders label their files in many ways, so the bytes decide the format.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.post<{ Body?: Buffer }>(
    '/transcribe',
    { bodyLimit: LIMITS.audioBytes },
    async (request, reply) => {
      const { language } = transcribeQuery.parse(request.query);
      if (!request.body?.length) throw new Failure('malformed', 'errors:audioShort');
      const { recogniser } = models();
      if (!recogniser) throw new Failure('not_ready', 'errors:cannotListen');
      return { text: await recogniser(request.body, language, abortWhenClientLeaves(reply)) };
    },
  );
}
