import express from 'express';
import {ApiError} from '../ApiError.js';
import {verifyAccessToken} from '../services/accessTokens.js';
import {createRateLimiter, getClientIp} from './rateLimits.js';

const DEFAULT_BODY_LIMIT = '64kb';

function parseRequestPart(schema, value, partName) {
  if (!schema) return undefined;
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new ApiError(400, 'invalidRequest', `The request ${partName} is invalid.`, {
    fields: result.error.issues
      .slice(0, 20)
      .map(({path, message}) => ({path: path.join('.'), message})),
  });
}

/**
 * Mounts `routes`, each `{endpoint, handleRequest}`. `handleRequest({context, userId, sessionId,
 * clientIp, params, query, body})` returns the JSON response or, when `endpoint.isRedirect` is set,
 * the URL to redirect to.
 */
export function mountRoutes(app, context, routes) {
  async function authenticateRequest(request, response, next) {
    const accessToken = request.get('authorization')?.match(/^Bearer (.+)$/)?.[1];
    response.locals.identity = await verifyAccessToken(context, accessToken);
    next();
  }

  for (const {endpoint, handleRequest} of routes) {
    app[endpoint.method.toLowerCase()](
      endpoint.path,
      endpoint.access === 'public' ? [] : [authenticateRequest],
      createRateLimiter(context, endpoint),
      express.json({limit: endpoint.bodyLimit ?? DEFAULT_BODY_LIMIT}),
      async (request, response) => {
        const result = await handleRequest({
          context,
          ...response.locals.identity,
          clientIp: getClientIp(request),
          params: parseRequestPart(endpoint.params, request.params, 'path'),
          query: parseRequestPart(endpoint.query, request.query, 'query'),
          body: parseRequestPart(endpoint.body, request.body, 'body'),
        });
        response.set('Cache-Control', 'no-store');
        if (endpoint.isRedirect) response.redirect(result);
        else response.json(result ?? {});
      },
    );
  }
}
