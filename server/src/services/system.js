import {ApiError} from '../ApiError.js';
import {pingDatabase} from '../repositories/system.js';

export async function checkHealth({pool, logger}) {
  try {
    await pingDatabase(pool);
  } catch (error) {
    logger.warn({err: error}, 'health check failed');
    throw new ApiError(503, 'databaseUnavailable', 'The database does not answer.').withCause(
      error,
    );
  }
  return {status: 'ok'};
}
