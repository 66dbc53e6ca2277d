import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export type Reply = { status?: number; body: object | string };
/** A function may wait before it answers. */
export type Replies = Record<string, Reply | (() => Promise<Reply>)>;

/** A server on loopback that gives canned replies by path, and notes what it was asked. */
export async function startFakeServer(replies: Replies) {
  const requests: { path: string; body: string }[] = [];

  const server = createServer(async (request, response) => {
    const [path] = (request.url ?? '').split('?');
    requests.push({ path, body: await text(request).catch(() => '') });
    const reply = replies[path];
    const { status = 200, body } = typeof reply === 'function' ? await reply() : reply;
    const isAudio = Buffer.isBuffer(body);
    response.writeHead(status, { 'content-type': isAudio ? 'audio/wav' : 'application/json' });
    response.end(isAudio || typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    replies,
    bodiesSentTo: (path: string) =>
      requests.filter(request => request.path === path).map(request => JSON.parse(request.body)),
    dropConnections: () => server.closeAllConnections(),
    stop: () => server.close().closeAllConnections(),
  };
}

export const neverAnswers = () => new Promise<Reply>(() => {});
