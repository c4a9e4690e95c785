import {ApiError} from '../ApiError.js';

/**
 * Returns `reserveQuotas(connection, quotas)`, which counts `connection` against each quota until it
 * closes, or throws the `code` of the first that is full. A quota is `{key, fraction, code}`, and
 * holds that fraction of MAX_SOCKET_COUNT.
 */
export function createSocketQuotas({config, logger}) {
  const countsByKey = new Map();

  function addToCounts(keys, increment) {
    for (const key of keys) {
      const count = (countsByKey.get(key) ?? 0) + increment;
      if (count > 0) countsByKey.set(key, count);
      else countsByKey.delete(key);
    }
  }

  return function reserveQuotas(connection, quotas) {
    for (const {key, fraction, code} of quotas) {
      const limit = Math.floor(fraction * config.maxSocketCount);
      if (countsByKey.get(key) >= limit) {
        logger.warn({code, limit}, 'socket limit reached');
        throw new ApiError(503, code, `The limit of ${limit} sockets is reached; retry later.`);
      }
    }
    const keys = quotas.map(quota => quota.key);
    addToCounts(keys, 1);
    connection.on('close', () => addToCounts(keys, -1));
  };
}
