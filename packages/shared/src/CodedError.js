/** An error with a stable string `code` that callers map to a message. `details` is JSON. */
export class CodedError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'CodedError';
    this.code = code;
    this.details = details;
  }
}

/** Awaits `operation()`, and rethrows its failure as a CodedError with `code`. */
export async function runWithErrorCode(code, operation) {
  try {
    return await operation();
  } catch (error) {
    throw new CodedError(code, error.message);
  }
}
