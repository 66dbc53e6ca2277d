import { memoize } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import { speakRequest } from '../../../common/api';
import { Failure } from '../Failure';
import type { ReadyModels } from '../models/Models';
import { createCachedVoice } from '../speech/createCachedVoice';
import { abortWhenClientLeaves } from './abortWhenClientLeaves';

const EMOJI_AND_CONTROLS = /\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Cc}|\uFE0F/gu;

export function speakRoute(app: FastifyInstance, models: ReadyModels) {
  // Each voice has its own cache, so that one which loads later is not answered for by another.
  const getCachedVoice = memoize(createCachedVoice);

  app.post('/speak', { compress: false }, async (request, reply) => {
    const asked = speakRequest.parse(request.body);
    // The voice stumbles on emoji, and throws when there is nothing to say.
    const text = asked.text.replace(EMOJI_AND_CONTROLS, ' ').trim();
    if (!/[\p{L}\p{N}]/u.test(text)) throw new Failure('malformed');

    const { voice } = models();
    if (!voice) throw new Failure('not_ready');
    const speak = getCachedVoice(voice);
    const wav = await speak({ ...asked, text }, abortWhenClientLeaves(reply));
    return reply.type('audio/wav').send(wav);
  });
}
