import type { FailureCode } from '../../../common/api';

/** A refusal with a cause that the user can be told. The error handler words it in their language. */
export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    /** A `file:key` in `server/text`. */
    readonly textKey: `${string}:${string}` = `errors:${code}`,
    readonly suggestions?: string[],
  ) {
    super(code);
  }
}
