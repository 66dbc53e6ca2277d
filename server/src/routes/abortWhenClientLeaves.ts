import type { FastifyReply } from 'fastify';

/**
 * A signal that aborts if the connection closes before the reply is sent.
 * Fastify's own `request.signal` will not do: it also aborts once a POST's body has been read.
 */
export function abortWhenClientLeaves({ raw: response }: FastifyReply): AbortSignal {
  if (response.destroyed) return AbortSignal.abort();

  const controller = new AbortController();
  response.once('close', () => {
    if (!response.writableEnded) controller.abort();
  });
  return controller.signal;
}
