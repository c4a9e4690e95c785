import {promisify} from 'node:util';
import express from 'express';
import {ApiError} from '../ApiError.js';
import {parseInput} from '../parseInput.js';
import {verifyAccessToken} from '../services/accessTokens.js';
import {createUserQueue} from './createUserQueue.js';
import {createRateLimiter, getClientIp} from './rateLimits.js';

const DEFAULT_BODY_LIMIT = '64kb';

const createAuthenticator = (context, endpoint) => async (request, response, next) => {
  const accessToken = request.get('authorization')?.match(/^Bearer (.+)$/)?.[1];
  const identity = await verifyAccessToken(context, accessToken);
  if (endpoint.access === 'confirmedUser' && !identity.isEmailConfirmed) {
    throw new ApiError(403, 'emailUnconfirmed', 'The endpoint requires a confirmed email address.');
  }
  response.locals.identity = identity;
  next();
};

function createResponder(context, {endpoint, handleRequest}) {
  const runForUser = createUserQueue();
  // A compressed body would cost the server a thousand times what it costs the client.
  const readBody = promisify(
    express.json({limit: endpoint.bodyLimit ?? DEFAULT_BODY_LIMIT, inflate: false}),
  );

  return async (request, response) => {
    const {identity} = response.locals;
    const parsePart = name => endpoint[name] && parseInput(endpoint[name], request[name], name);
    async function runHandler() {
      if (endpoint.body) await readBody(request, response);
      return handleRequest({
        context,
        ...identity,
        clientIp: getClientIp(request),
        params: parsePart('params'),
        query: parsePart('query'),
        body: parsePart('body'),
      });
    }

    const result = await (identity ? runForUser(identity.userId, runHandler) : runHandler());
    response.set('Cache-Control', 'no-store');
    if (endpoint.isRedirect) response.redirect(result);
    else response.json(result ?? {});
  };
}

/**
 * Mounts `routes`, each `{endpoint, handleRequest}`. `handleRequest({context, userId, sessionId,
 * clientIp, params, query, body})` returns the JSON response or, when `endpoint.isRedirect` is set,
 * the URL to redirect to. A body is read only after the access and rate checks have passed.
 */
export function mountRoutes(app, context, routes) {
  for (const route of routes) {
    const {endpoint} = route;
    app[endpoint.method.toLowerCase()](
      endpoint.path,
      endpoint.access === 'public' ? [] : [createAuthenticator(context, endpoint)],
      createRateLimiter(context, endpoint),
      createResponder(context, route),
    );
  }
}
