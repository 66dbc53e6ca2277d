import type { GuideRequest } from '../../common/api';
import type { Backend } from '../../services/backend';
import type { Photo } from '../../services/photo';
import { newGuideRecord, type GuideRecord } from '../../services/storage/guides';

/** One version of a guide, as Guide Preview shows it. */
export type Take = { guide: GuideRecord; photo?: Photo; note?: string };

type Order = Pick<GuideRequest, 'prompt' | 'level' | 'language'> & {
  photo?: Photo;
  attempt?: number;
};

/** A request for the coach, from an idea or a photo. */
export const takeFor =
  ({ prompt, photo, level, language, attempt = 0 }: Order) =>
  async (backend: Backend, signal: AbortSignal): Promise<Take> => {
    const reply = await backend.guide(
      { prompt, imageBase64: photo?.base64, level, language, attempt },
      signal,
    );
    const guide = newGuideRecord(reply, {
      source: photo ? 'photo' : 'voice',
      prompt,
      level,
      language,
    });
    return { guide, photo, note: reply.note };
  };
