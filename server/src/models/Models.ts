import {
  type ReviewRequest,
  type SpeakRequest,
  type PhotoRequest,
  type ReviewReply,
} from '../../../common/api';
import type { Language } from '../../../common/languages';
import type { TracedPhoto } from '../imaging/photo/tracePhoto';
import type { LanguageModel } from '../llm/languageModel';

/** A call that still waits for its turn when `clientLeft` aborts is dropped. */
type Model<Request, Result> = (request: Request, clientLeft?: AbortSignal) => Promise<Result>;

/** What the routes are built from. A model that is still loading, or not set, is absent. */
export type Models = {
  /** Gives empty text when nobody spoke. */
  recogniser?: (audio: Uint8Array, language: Language, clientLeft?: AbortSignal) => Promise<string>;
  /** Gives WAV. */
  voice?: Model<SpeakRequest, Buffer>;
  /** Gives nothing when the photo has no clear subject. */
  tracer?: Model<PhotoRequest, (TracedPhoto & { jpegBase64: string }) | undefined>;
  /** Gives nothing when the photo shows no drawing. */
  reviewer: Model<ReviewRequest, (ReviewReply & { scanBase64: string }) | undefined>;
  languageModel?: LanguageModel;
};

/** The models that are ready at this moment. */
export type ReadyModels = () => Models;
