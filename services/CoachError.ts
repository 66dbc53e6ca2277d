import type { FailureReply } from '../common/api';

type CoachErrorKind =
  'slow' | 'unreachable' | 'unexpected' | 'tooShort' | 'nothingHeard' | 'microphone';

const REFUSALS = ['malformed', 'too_large', 'unknown_idea', 'unsafe', 'no_subject'];

/** The one shape in which a turn with the coach fails. */
export class CoachError extends Error {
  /** Either a cause that the app words itself, or the backend's own words. */
  constructor(readonly reason: CoachErrorKind | FailureReply) {
    super(typeof reason === 'string' ? reason : reason.error);
  }

  static from(error: unknown) {
    return error instanceof CoachError ? error : new CoachError('unexpected');
  }

  /** The backend's words, when sending the same request again would not help. */
  get refusal() {
    const { reason } = this;
    return typeof reason !== 'string' && REFUSALS.includes(reason.error)
      ? reason.message
      : undefined;
  }
}
