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
  subjectsReply,
} from '../common/api';
import type { Language } from '../common/languages';
import type { Level } from '../common/levels';
import { CoachError } from './CoachError';

export type Backend = ReturnType<typeof connectBackend>;

type Call = { path: string; language: Language; body?: object; signal?: AbortSignal };

const parseJson =
  <Reply>(schema: z.ZodType<Reply>) =>
  async (response: Response) =>
    schema.parse(await response.json());

async function readWav(response: Response) {
  if (!response.headers.get('content-type')?.startsWith('audio/'))
    throw new CoachError('unexpected');
  return new Uint8Array(await response.arrayBuffer());
}

/** Every call ends within the timeout, and fails only with a `Problem`. */
export function connectBackend(url: string) {
  async function call<Reply>(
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
        method: body ? 'POST' : 'GET',
        headers: {
          'Accept-Language': language,
          'Content-Type': isAudio ? 'application/octet-stream' : 'application/json',
        },
        body: isAudio ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body),
        signal: request.signal,
      });
      if (!response.ok) throw new CoachError(await parseJson(failureReply)(response));
      return await read(response);
    } catch (error) {
      if (request.signal.aborted) throw new CoachError('slow', error);
      throw response ? CoachError.from(error) : new CoachError('unreachable', error);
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
      call({ path, language: body.language, body, signal }, read);

  return {
    guide: route<GuideRequest, z.infer<typeof guideReply>>('/guide', parseJson(guideReply)),
    coach: route<CoachRequest, z.infer<typeof coachReply>>('/coach', parseJson(coachReply)),
    review: route<ReviewRequest, z.infer<typeof reviewReply>>('/review', parseJson(reviewReply)),
    speak: route<SpeakRequest, Uint8Array<ArrayBuffer>>('/speak', readWav),
    transcribe: (audio: Uint8Array, language: Language, signal?: AbortSignal) =>
      call(
        { path: `/transcribe?language=${language}`, language, body: audio, signal },
        parseJson(transcribeReply),
      ),
    subjects: (language: Language) =>
      call({ path: `/subjects?language=${language}`, language }, parseJson(subjectsReply)),
    pictureUrl: (subjectId: string, level: Level) =>
      `${url}/subjects/${encodeURIComponent(subjectId)}.png?level=${level}`,
    pageUrl: (page: 'privacy' | 'terms', language: Language) =>
      `${url}/${page}?language=${language}`,
  };
}
