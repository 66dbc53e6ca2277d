import { type ReviewRequest, type SpeakRequest, type PhotoRequest } from '../../../common/api';
import type { Step } from '../../../common/guide';
import type { Language } from '../../../common/languages';
import type { LanguageModel } from '../llm/languageModel';
import type { Sound } from '../speech/Sound';

/** What the routes are built from. A model that is still loading, or not set, is absent. */
export type Models = {
  /** Gives empty text when nobody spoke. */
  recogniser?: (audio: Uint8Array, language: Language) => Promise<string>;
  voice?: (request: SpeakRequest) => Promise<Sound>;
  /** Gives nothing when the photo has no clear subject. */
  tracer?: (request: PhotoRequest) => Promise<{ steps: Step[]; jpegBase64: string } | undefined>;
  /** Gives nothing when the photo shows no drawing. */
  reviewer: (
    request: ReviewRequest,
  ) => Promise<{ feedback: string; scanBase64: string } | undefined>;
  languageModel?: LanguageModel;
};

/** The models that are ready at this moment. */
export type ReadyModels = () => Models;
