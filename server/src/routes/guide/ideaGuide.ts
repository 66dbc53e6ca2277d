import type { GuideReply, GuideRequest } from '../../../../common/api';
import { Failure } from '../../Failure';
import { createPlainReading, readIdea } from '../../language/idea/readIdea';
import type { Models } from '../../models/Models';
import { findConcerns } from '../../language/safety/concerns';
import { pickFavourite, listSuggestions } from '../../language/idea/favourites';
import { createModelGuide } from './modelGuide';
import { createSketchbookGuide } from './sketchbookGuide';
import { retryIfInvalid } from './retryIfInvalid';

/** Both of the model's tries end in time for the app to hear of it. */
const MODEL_DEADLINE_MS = 18_000;

export async function createIdeaGuide(
  prompt: string,
  request: GuideRequest,
  { languageModel }: Models,
): Promise<GuideReply> {
  const { language } = request;
  const { atRisk, unsafe } = findConcerns(prompt, language);
  if (atRisk) throw new Failure('unsafe', 'safety:caring');
  if (unsafe)
    throw new Failure('unsafe', 'errors:unsafe', { suggestions: listSuggestions(language) });

  const read = readIdea(prompt, language);
  const reading =
    read.kind === 'surprise' ? createPlainReading(pickFavourite(request.attempt)) : read;
  if (reading.kind === 'scene')
    return retryIfInvalid(request, asked => createSketchbookGuide(reading, asked));

  if (!languageModel)
    throw new Failure('unknown_idea', 'errors:unknown_idea', {
      suggestions: listSuggestions(language),
    });
  const deadline = AbortSignal.timeout(MODEL_DEADLINE_MS);
  return retryIfInvalid(request, asked => createModelGuide(prompt, asked, languageModel, deadline));
}
