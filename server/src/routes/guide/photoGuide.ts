import * as z from 'zod';
import type { GuideReply, PhotoRequest, SubjectChoice } from '../../../../common/api';
import { isChildLevel, type Learner } from '../../../../common/levels';
import { Failure } from '../../Failure';
import { buildSystemPrompt } from '../../llm/systemPrompt';
import type { LanguageModel } from '../../llm/languageModel';
import type { Models } from '../../models/Models';
import { nameSubject } from '../../language/idea/names';
import { screenModelText } from '../../language/safety/screenModelText';
import { translate } from '../../language/text/texts';
import { retryIfInvalid } from './retryIfInvalid';

const DEADLINE_MS = 17_000;

const TASK = `Give a title of two to five words that names the main thing in the photo. Name no real person.
Set safeForChildren to false if the photo is sexual, gory or hateful, or shows drugs or harm to people.`;
const verdict = z.object({ safeForChildren: z.boolean(), title: z.string().max(80) });

export function createPhotoGuide(
  request: PhotoRequest,
  { tracer, languageModel }: Models,
  clientLeft?: AbortSignal,
): Promise<GuideReply> {
  if (!tracer) throw new Failure('not_ready');
  const deadline = AbortSignal.timeout(DEADLINE_MS);

  async function screenAndName(jpegBase64: string, ask: LanguageModel) {
    const seen = await ask({
      instructions: `${buildSystemPrompt(request)}\n${TASK}`,
      facts: {},
      jpegBase64,
      answer: verdict,
      deadline,
      refusal: new Failure('unsafe', 'errors:imageUnsafe', { kind: 'refusal' }),
    });
    return seen && screenModelText(seen.title, request);
  }

  return retryIfInvalid(request, async asked => {
    const traced = await tracer(asked, clientLeft);
    if (!traced) throw new Failure('no_subject');
    const { jpegBase64, subject, ...drawing } = traced;
    const modelTitle = languageModel && (await screenAndName(jpegBase64, languageModel));
    return {
      ...drawing,
      title:
        modelTitle ??
        translate(request.language, subject ? `photo:titles.${subject}` : 'photo:title'),
      alternative: subject && offerSketchbookSubject(subject, request),
    };
  });
}

/** A child may prefer the sketchbook's simpler drawing of the same thing. */
const offerSketchbookSubject = (
  id: string,
  { level, language }: Learner,
): SubjectChoice | undefined =>
  isChildLevel(level) ? { id, title: nameSubject(id, language) } : undefined;
