/** Keeps only the name and the stack frames, because a message may quote customer data. */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`Thrown value of type ${typeof error}`);
  }
  const redactedError = new Error(error.name);
  redactedError.stack = error.stack?.replace(error.message, '');
  return redactedError;
}
