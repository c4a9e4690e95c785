import {ApiError, createInternalError} from '../ApiError.js';

export function rejectUnknownRoute() {
  throw new ApiError(404, 'notFound', 'No route matches the request method and path.');
}

function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.type === 'entity.too.large') {
    return new ApiError(413, 'bodyTooLarge', `The request body exceeds ${error.limit} bytes.`);
  }
  // The body parser's own message quotes the body, so it is neither sent nor logged.
  if (error.expose || error instanceof URIError) {
    return new ApiError(400, 'invalidRequest', 'The request cannot be parsed.');
  }
  return createInternalError();
}

export function createErrorHandler(logger) {
  return (error, request, response, next) => {
    if (response.headersSent) return next(error);
    const {status, code, message, details} = convertToApiError(error);
    if (status === 500) logger.error({err: error, requestId: request.id}, 'request failed');
    if (details.retryAfterS) response.set('Retry-After', details.retryAfterS);
    response.status(status).json({error: {code, message, details}});
  };
}
