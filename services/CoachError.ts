import type { FailureReply } from '../common/api';

type CoachErrorKind = 'slow' | 'unreachable' | 'unexpected' | 'nothingHeard' | 'microphone';

const REFUSALS = ['malformed', 'too_large', 'unknown_idea', 'unsafe', 'no_subject'];

/** The one shape in which a turn with the coach fails. */
export class CoachError extends Error {
  /** The reason is either one that the app words itself, or the backend's own reply. */
  constructor(
    readonly reason: CoachErrorKind | FailureReply,
    cause?: unknown,
  ) {
    super(typeof reason === 'string' ? reason : reason.error, { cause });
  }

  static from(error: unknown) {
    return error instanceof CoachError ? error : new CoachError('unexpected', error);
  }

  /** The backend's reply, when sending the same request again would not help. */
  get refusal() {
    const { reason } = this;
    return typeof reason !== 'string' && REFUSALS.includes(reason.error) ? reason : undefined;
  }
}
