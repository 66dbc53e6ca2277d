import type { FastifyInstance } from 'fastify';
import { speakRequest } from '../../../common/api';
import { Failure } from '../Failure';
import type { ReadyModels } from '../models/Models';
import { encodeWav } from '../speech/wav';

const EMOJI_AND_CONTROLS = /\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Cc}|\uFE0F/gu;

export function speakRoute(app: FastifyInstance, models: ReadyModels) {
  app.post('/speak', { compress: false }, async (request, reply) => {
    const asked = speakRequest.parse(request.body);
    // The voice stumbles on emoji, and throws when there is nothing to say.
    const text = asked.text.replace(EMOJI_AND_CONTROLS, ' ').trim();
    if (!/[\p{L}\p{N}]/u.test(text)) throw new Failure('malformed');

    const { voice } = models();
    if (!voice) throw new Failure('not_ready');
    const wav = await encodeWav(await voice({ ...asked, text }));
    return reply.type('audio/wav').send(wav);
  });
}
