import type * as z from 'zod';
import {
  coachReply,
  failureReply,
  guideReply,
  LIMITS,
  reviewReply,
  transcribeReply,
  type CoachRequest,
  type GuideRequest,
  type ReviewRequest,
  type SpeakRequest,
} from '../common/api';
import type { Language } from '../common/languages';
import { CoachError } from './CoachError';

export type Backend = ReturnType<typeof connectBackend>;

type Call = { path: string; language: Language; body: object; signal?: AbortSignal };

const jsonAs =
  <Reply>(schema: z.ZodType<Reply>) =>
  async (response: Response) =>
    schema.parse(await response.json());

async function wav(response: Response) {
  if (!response.headers.get('content-type')?.startsWith('audio/'))
    throw new CoachError('unexpected');
  return new Uint8Array(await response.arrayBuffer());
}

/** Every call ends within the timeout, and fails only with a `Problem`. */
export function connectBackend(url: string) {
  async function post<Reply>(
    { path, language, body, signal }: Call,
    read: (response: Response) => Promise<Reply>,
  ) {
    const request = new AbortController();
    const abort = () => request.abort();
    const timer = setTimeout(abort, LIMITS.requestMs);
    signal?.addEventListener('abort', abort);

    const isAudio = body instanceof Uint8Array;
    let response: Response | undefined;
    try {
      response = await fetch(url + path, {
        method: 'POST',
        headers: {
          'Accept-Language': language,
          'Content-Type': isAudio ? 'application/octet-stream' : 'application/json',
        },
        body: isAudio ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body),
        signal: request.signal,
      });
      if (!response.ok) throw new CoachError(await jsonAs(failureReply)(response));
      return await read(response);
    } catch (error) {
      if (request.signal.aborted) throw new CoachError('slow');
      throw response ? CoachError.from(error) : new CoachError('unreachable');
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
  }

  const route =
    <Request extends { language: Language }, Reply>(
      path: string,
      read: (response: Response) => Promise<Reply>,
    ) =>
    (body: Request, signal?: AbortSignal) =>
      post({ path, language: body.language, body, signal }, read);

  return {
    guide: route<GuideRequest, z.infer<typeof guideReply>>('/guide', jsonAs(guideReply)),
    coach: route<CoachRequest, z.infer<typeof coachReply>>('/coach', jsonAs(coachReply)),
    review: route<ReviewRequest, z.infer<typeof reviewReply>>('/review', jsonAs(reviewReply)),
    speak: route<SpeakRequest, Uint8Array<ArrayBuffer>>('/speak', wav),
    transcribe: (audio: Uint8Array, language: Language, signal?: AbortSignal) =>
      post(
        { path: `/transcribe?language=${language}`, language, body: audio, signal },
        jsonAs(transcribeReply),
      ),
    pageUrl: (page: 'privacy' | 'terms', language: Language) =>
      `${url}/${page}?language=${language}`,
  };
}
