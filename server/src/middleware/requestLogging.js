import {randomUUID} from 'node:crypto';
import {pinoHttp} from 'pino-http';

// The route pattern replaces the URL, whose path and query may hold tokens, ids or a race key.
const describeRequest = (request, response, {responseTime}) => ({
  method: request.method,
  route: request.route?.path,
  status: response.statusCode,
  durationMs: responseTime,
});

/** Logs one line per request, without URL, headers, body, user id or IP address. */
export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    customAttributeKeys: {reqId: 'requestId'},
    genReqId(request, response) {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, error, fields) =>
      describeRequest(request, response, fields),
  });
}
