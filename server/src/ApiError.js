import {CodedError} from '@ridgepace/shared';

/** A failure that the error middleware sends to the client with HTTP `status`. */
export class ApiError extends CodedError {
  constructor(status, code, message, details) {
    super(code, message, details);
    this.name = 'ApiError';
    this.status = status;
  }

  /** Keeps `cause` for the log. It is never sent to the client. */
  withCause(cause) {
    this.cause = cause;
    return this;
  }
}

/** Replaces an unexpected error, whose own message must not reach the client. */
export const createInternalError = () =>
  new ApiError(500, 'internalError', 'The server failed to handle the request.');
