import {z} from 'zod';

/** A whole number in a path or query string. */
export const urlIntegerSchema = z.coerce.number().int().min(0);

/**
 * Declares an HTTP endpoint. `params`, `query`, `body` and `response` are zod schemas.
 * `access` is 'user' (bearer token required) or 'public'. `rateLimit` names a server policy.
 */
export function declareEndpoint(definition) {
  return {access: 'user', rateLimit: 'general', response: z.object({}), ...definition};
}

export function buildEndpointPath(endpoint, params) {
  return endpoint.path.replace(/:(\w+)/g, (match, name) => encodeURIComponent(params[name]));
}
