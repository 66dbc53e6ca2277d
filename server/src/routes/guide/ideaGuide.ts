import type { GuideReply, GuideRequest } from '../../../../common/api';
import type { Language } from '../../../../common/languages';
import { MAX_STEPS } from '../../../../common/levels';
import { Failure } from '../../Failure';
import { chooseLesson } from '../../language/idea/chooseLesson';
import { listSuggestions, pickFavourite } from '../../language/idea/favourites';
import { listNearChoices, namesFamousCharacter } from '../../language/idea/nearChoices';
import { createPlainReading, readIdea, type Reading } from '../../language/idea/readIdea';
import { screenIdea } from '../../language/safety/screenUserText';
import { buildLessonGuide } from '../../language/teaching/lessonGuide';
import type { Models } from '../../models/Models';
import { createModelGuide } from './modelGuide';
import { retryIfInvalid } from './retryIfInvalid';
import { createSketchbookGuide } from './sketchbookGuide';

/** Both of the model's tries end in time for the app to hear of it. */
const MODEL_DEADLINE_MS = 18_000;

export async function createIdeaGuide(
  prompt: string,
  request: GuideRequest,
  { languageModel }: Models,
): Promise<GuideReply> {
  const { level, language, attempt } = request;
  const reading = readIdea(prompt, language);
  refuseIfUnsafe(prompt, reading, language);

  const lesson = chooseLesson(prompt, reading, request);
  if (lesson)
    return { ...buildLessonGuide(lesson.lessonId, language, MAX_STEPS[level]), ...lesson };

  if (reading.kind !== 'unknown') {
    const scene = reading.kind === 'scene' ? reading : createPlainReading(pickFavourite(attempt));
    return retryIfInvalid(request, asked => createSketchbookGuide(scene, asked));
  }

  // A model would try to draw a character that belongs to someone else.
  if (!languageModel || namesFamousCharacter(prompt, language)) {
    const suggestions = listNearChoices(prompt, language);
    throw new Failure('unknown_idea', 'errors:unknown_idea', { suggestions });
  }
  const deadline = AbortSignal.timeout(MODEL_DEADLINE_MS);
  return retryIfInvalid(request, asked => createModelGuide(prompt, asked, languageModel, deadline));
}

function refuseIfUnsafe(prompt: string, reading: Reading, language: Language) {
  const verdict = screenIdea(prompt, language, reading);
  if (!verdict) return;
  const { kind, textKey } = verdict;
  const suggestions = kind === 'refusal' ? listSuggestions(language) : undefined;
  throw new Failure(kind === 'unsure' ? 'unknown_idea' : 'unsafe', textKey, { kind, suggestions });
}
