import type { FailureCode } from '../../common/api';
import type { TextKey } from './language/text/TextKey';

/** A refusal with a cause that the user can be told. The error handler words it in their language. */
export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    readonly textKey: TextKey = `errors:${code}`,
    readonly suggestions?: string[],
  ) {
    super(code);
  }
}
