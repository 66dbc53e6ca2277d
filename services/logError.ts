/** Records a caught failure. `action` is a fixed phrase, such as "listing the lenses". */
export type LogError = (action: string, error: unknown) => void;

/** A parser's message quotes what it was given, and that may be the user's words or picture. */
const PARSER_ERRORS = ['SyntaxError', 'ZodError'];

/** An error and its chain of causes, on one line. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return `a thrown ${typeof error}`;
  const own = PARSER_ERRORS.includes(error.name) ? error.name : `${error.name}: ${error.message}`;
  return error.cause ? `${own}, caused by ${describeError(error.cause)}` : own;
}

/** Writes to the phone's own log. Nothing is sent anywhere. */
export const logToConsole: LogError = (action, error) =>
  console.warn(`Failed while ${action}: ${describeError(error)}`);
