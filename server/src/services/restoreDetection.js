import {runTransaction} from '../database.js';
import * as repository from '../repositories/restoreMarker.js';

/**
 * A backup holds the sessions and links that have been revoked since, and nothing tells which those
 * are, so after a restore all of them end. Runs before the server listens.
 */
export async function revokeRestoredCredentials({pool, logger}) {
  const isRestored = await runTransaction(pool, async client => {
    if (await repository.lockAndCheckMarker(client)) return false;
    await repository.deleteCredentials(client);
    await repository.replaceMarker(client);
    return true;
  });
  if (isRestored) logger.warn('database restore detected; every session and link is revoked');
}
