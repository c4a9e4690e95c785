import {ApiError, createInternalError} from '../ApiError.js';

export function rejectUnknownRoute() {
  throw new ApiError(404, 'notFound', 'No route matches the request method and path.');
}

function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.type === 'entity.too.large') {
    return new ApiError(413, 'bodyTooLarge', `The request body exceeds ${error.limit} bytes.`);
  }
  // The body parser's own message quotes the body, so only its type is sent and logged.
  if (error.expose || error instanceof URIError) {
    const message = `The request cannot be parsed: ${error.type ?? error.name}.`;
    return new ApiError(400, 'invalidRequest', message);
  }
  return createInternalError();
}

export function createErrorHandler(logger) {
  return (error, request, response, next) => {
    if (response.headersSent) return next(error);
    const apiError = convertToApiError(error);
    const {status, code, message, details} = apiError;
    if (status === 500) logger.error({err: error, requestId: request.id}, 'request failed');
    else logger.debug({code, err: apiError.cause, requestId: request.id}, 'request refused');
    if (details.retryAfterS) response.set('Retry-After', details.retryAfterS);
    response.status(status).json({error: {code, message, details}});
  };
}
