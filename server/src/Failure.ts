import type { FailureCode, ReplyKind, SubjectChoice } from '../../common/api';
import type { TextKey } from './language/text/TextKey';

type Details = { suggestions?: SubjectChoice[]; kind?: ReplyKind; cause?: unknown };

/** A refusal with a reason that the user can be told. The error handler words it in their language. */
export class Failure extends Error {
  readonly suggestions?: SubjectChoice[];
  readonly kind?: ReplyKind;

  constructor(
    readonly code: FailureCode,
    readonly textKey: TextKey = `errors:${code}`,
    { suggestions, kind, cause }: Details = {},
  ) {
    super(code, { cause });
    this.suggestions = suggestions;
    this.kind = kind;
  }
}
