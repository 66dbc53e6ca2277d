import * as z from 'zod';
import type { GuideReply } from '../../../common/api';
import { Failure } from '../http/Failure';
import { coachManner } from '../llm/coachManner';
import type { LanguageModel } from '../llm/languageModel';
import type { Models, PhotoRequest } from '../models/Models';
import { fitToSay } from '../safety/fitToSay';
import { say } from '../text/texts';
import { validInTwoTries } from './validInTwoTries';

const DEADLINE_MS = 17_000;

const TASK = `Give a title of two to five words that names the main thing in the photo. Name no real person.
Set safeForChildren to false if the photo is sexual, gory or hateful, or shows drugs or harm to people.`;
const verdict = z.object({ safeForChildren: z.boolean(), title: z.string().max(80) });

export function photoGuide(
  request: PhotoRequest,
  { tracer, languageModel }: Models,
): Promise<GuideReply> {
  if (!tracer) throw new Failure('not_ready');
  const deadline = AbortSignal.timeout(DEADLINE_MS);

  async function screenAndName(jpegBase64: string, ask: LanguageModel) {
    const seen = await ask({
      instructions: `${coachManner(request)}\n${TASK}`,
      facts: {},
      jpegBase64,
      answer: verdict,
      deadline,
    });
    if (seen && !seen.safeForChildren) throw new Failure('unsafe', 'errors:imageUnsafe');
    return seen && fitToSay(seen.title, request);
  }

  return validInTwoTries(request, async asked => {
    const traced = await tracer(asked);
    if (!traced) throw new Failure('no_subject');
    const name = languageModel && (await screenAndName(traced.jpegBase64, languageModel));
    return { title: name ?? say(request.language, 'photo:title'), steps: traced.steps };
  });
}
