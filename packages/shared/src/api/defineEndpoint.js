import {z} from 'zod';

/**
 * Declares an HTTP endpoint. `params`, `query`, `body` and `response` are zod schemas.
 * `access` is 'user' (bearer token required) or 'public'. `rateLimit` names a server policy.
 */
export function defineEndpoint(definition) {
  return {access: 'user', rateLimit: 'general', response: z.object({}), ...definition};
}

export function buildEndpointPath(endpoint, params) {
  return endpoint.path.replace(/:(\w+)/g, (match, name) => encodeURIComponent(params[name]));
}
