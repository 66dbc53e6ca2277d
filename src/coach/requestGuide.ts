import type { GuideRequest } from '../../common/api';
import type { Backend } from '../../services/backend';
import type { Photo } from '../../services/photo';
import { createGuideRecord, type GuideDraft } from '../../services/storage/guides';

export type GuideOptions = Pick<GuideRequest, 'prompt' | 'level' | 'language'> & {
  photo?: Photo;
  attempt?: number;
};

/** A request for the coach, from an idea or a photo. */
export const requestGuide =
  ({ prompt, photo, level, language, attempt = 0 }: GuideOptions) =>
  async (backend: Backend, signal: AbortSignal): Promise<GuideDraft> => {
    const reply = await backend.guide(
      { prompt, imageBase64: photo?.base64, level, language, attempt },
      signal,
    );
    const guide = createGuideRecord(reply, {
      source: photo ? 'photo' : 'voice',
      lessonId: reply.lessonId,
      prompt,
      level,
      language,
    });
    return { guide, photo, note: reply.note, alternative: reply.alternative };
  };
