import type { GuideReply, GuideRequest } from '../../../common/api';
import { Failure } from '../http/Failure';
import { plainReadingOf, readIdea } from '../idea/readIdea';
import type { Models } from '../models/Models';
import { concernsIn } from '../safety/concerns';
import { favourite, suggestionsIn } from './favourites';
import { modelGuide } from './modelGuide';
import { sketchbookGuide } from './sketchbookGuide';
import { validInTwoTries } from './validInTwoTries';

/** Both of the model's tries end in time for the app to hear of it. */
const MODEL_DEADLINE_MS = 18_000;

export async function ideaGuide(
  prompt: string,
  request: GuideRequest,
  { languageModel }: Models,
): Promise<GuideReply> {
  const { language } = request;
  const { atRisk, unsafe } = concernsIn(prompt, language);
  if (atRisk) throw new Failure('unsafe', 'safety:caring');
  if (unsafe) throw new Failure('unsafe', 'errors:unsafe', suggestionsIn(language));

  const read = readIdea(prompt, language);
  const reading = read === 'anything' ? plainReadingOf(favourite(request.attempt)) : read;
  if (reading) return validInTwoTries(request, asked => sketchbookGuide(reading, asked));

  if (!languageModel)
    throw new Failure('unknown_idea', 'errors:unknown_idea', suggestionsIn(language));
  const deadline = AbortSignal.timeout(MODEL_DEADLINE_MS);
  return validInTwoTries(request, asked => modelGuide(prompt, asked, languageModel, deadline));
}
