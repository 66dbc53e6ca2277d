import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { LIMITS } from '../../common/api';
import { coachRoute } from './coach/route';
import { guideRoute } from './guide/route';
import { Failure } from './http/Failure';
import { replyWithFailure } from './http/replyWithFailure';
import type { ReadyModels } from './models/Models';
import { pageRoutes } from './pages/route';
import { reviewRoute } from './review/route';
import type { Settings } from './settings';
import { speakRoute } from './speak/route';
import { transcribeRoute } from './transcribe/route';

export async function buildApp(models: ReadyModels, settings: Settings) {
  const app = Fastify({
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 2 * LIMITS.requestMs,
    trustProxy: settings.TRUST_PROXY,
  });
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(rateLimit, { max: settings.RATE_LIMIT_PER_MINUTE, timeWindow: '1 minute' });
  app.setErrorHandler(replyWithFailure);
  app.setNotFoundHandler(() => {
    throw new Failure('not_found');
  });

  for (const route of [
    guideRoute,
    transcribeRoute,
    coachRoute,
    speakRoute,
    reviewRoute,
    pageRoutes,
  ]) {
    app.register(async scope => route(scope, models));
  }
  app.get('/health', { config: { rateLimit: false } }, () => {
    const { recogniser, voice, tracer, languageModel } = models();
    return {
      models: {
        recogniser: Boolean(recogniser),
        voice: Boolean(voice),
        tracer: Boolean(tracer),
        languageModel: Boolean(languageModel),
      },
    };
  });
  return app;
}
