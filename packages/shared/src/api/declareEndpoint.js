import {z} from 'zod';

/** A whole number in a path or query string. */
export const urlIntegerSchema = z.coerce.number().int().min(0);

/**
 * Declares an HTTP endpoint. `params`, `query`, `body` and `response` are zod schemas.
 * `access` is 'user' (bearer token required), 'confirmedUser' (also a confirmed email address) or
 * 'public'. `rateLimit` names a server policy.
 */
export function declareEndpoint(definition) {
  return {access: 'user', rateLimit: 'general', response: z.object({}), ...definition};
}

export function buildEndpointPath(endpoint, params) {
  return endpoint.path.replace(/:(\w+)/g, (match, name) => encodeURIComponent(params[name]));
}

/**
 * A record of at most `maxKeyCount` keys. zod checks an array's `.max` before its elements, but
 * validates every entry of a record first, so a request schema never uses a bare `z.record`.
 */
export function createBoundedRecordSchema(keySchema, valueSchema, maxKeyCount) {
  return z
    .custom(
      value => typeof value !== 'object' || Object.keys(value ?? {}).length <= maxKeyCount,
      `Too big: expected an object with at most ${maxKeyCount} keys`,
    )
    .pipe(z.record(keySchema, valueSchema));
}
