import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { LIMITS } from '../../common/api';
import { coachRoute } from './routes/coach';
import { guideRoute } from './routes/guide/route';
import { Failure } from './Failure';
import { replyWithFailure } from './routes/replyWithFailure';
import type { ReadyModels } from './models/Models';
import { pageRoutes } from './routes/pages';
import { reviewRoute } from './routes/review';
import type { Config } from './config';
import { speakRoute } from './routes/speak';
import { subjectRoutes } from './routes/subjects';
import { transcribeRoute } from './routes/transcribe';

/** It takes half the time of the default level, for replies that are a twentieth larger. */
const GZIP_LEVEL = 4;
/** A child's guide is smaller than this, and a stream would cost it more than the compression. */
const MOST_BYTES_GZIPPED_AT_ONCE = 131_072;

export async function buildApp(models: ReadyModels, config: Config) {
  const app = Fastify({
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 2 * LIMITS.requestMs,
    trustProxy: config.TRUST_PROXY,
  });
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: MOST_BYTES_GZIPPED_AT_ONCE,
    zlibOptions: { level: GZIP_LEVEL },
  });
  await app.register(rateLimit, { max: config.RATE_LIMIT_PER_MINUTE, timeWindow: '1 minute' });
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
    subjectRoutes,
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
