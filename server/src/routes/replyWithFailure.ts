import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { FAILURE_STATUS, type FailureReply } from '../../../common/api';
import { parseLanguage, type Language } from '../../../common/languages';
import { translate } from '../language/text/texts';
import { Failure } from '../Failure';
import { wasDropped } from '../workers/createJobQueue';

const MOST_DETAILS = 5;

const withLanguage = z.object({ language: z.string() });

export function replyWithFailure(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const { code, textKey, suggestions, kind } = toFailure(error);
  const hasClientLeft = wasDropped(error) || error.code === 'ERR_STREAM_PREMATURE_CLOSE';
  if (code === 'internal' && !hasClientLeft) logWithoutMessage(error, request);

  const failure: FailureReply = {
    error: code,
    message: translate(getRequestLanguage(request), textKey),
    suggestions: suggestions?.map(({ title }) => title),
    suggestionIds: suggestions?.map(({ id }) => id),
    kind,
    details:
      error instanceof z.ZodError
        ? error.issues
            .slice(0, MOST_DETAILS)
            .map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`)
        : undefined,
  };
  return reply.status(FAILURE_STATUS[code]).send(failure);
}

function toFailure(error: FastifyError | Failure | z.ZodError): Failure {
  if (error instanceof Failure) return error;
  if (error instanceof z.ZodError) {
    const tooLong = error.issues.find(
      issue => issue.code === 'too_big' && issue.origin === 'string',
    );
    if (!tooLong) return new Failure('malformed');
    return new Failure(
      'too_large',
      tooLong.path[0] === 'imageBase64' ? undefined : 'errors:textLong',
    );
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new Failure('too_large');
  if (statusCode === 429) return new Failure('too_many_requests');
  return new Failure(statusCode < 500 ? 'malformed' : 'internal');
}

/** The header serves a request that is refused before its body is read. */
function getRequestLanguage({ body, query, headers }: FastifyRequest): Language {
  const tag =
    withLanguage.safeParse(body).data?.language ??
    withLanguage.safeParse(query).data?.language ??
    headers['accept-language']?.split(/[,;]/)[0];
  return parseLanguage(tag ?? '') ?? 'en';
}

/** An error's message can quote the user's words, so only its kind and its frames are logged. */
function logWithoutMessage(error: Error, request: FastifyRequest) {
  const frames = error.stack?.replace(error.message, '');
  console.error(`${request.routeOptions.url} failed with ${frames}`);
}
