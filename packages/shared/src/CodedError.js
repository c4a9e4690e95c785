/** An anticipated failure, with a stable string `code` that callers map to a message. `details` is JSON. */
export class CodedError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'CodedError';
    this.code = code;
    this.details = details;
  }
}

/** A CodedError with `code` and the message of `cause`, which it keeps. */
export const wrapError = (code, cause, details) =>
  Object.assign(new CodedError(code, cause?.message ?? String(cause), details), {cause});

/** Awaits `operation()`, and rethrows its failure as a CodedError with `code`. */
export async function runWithErrorCode(code, operation) {
  try {
    return await operation();
  } catch (error) {
    throw wrapError(code, error);
  }
}
