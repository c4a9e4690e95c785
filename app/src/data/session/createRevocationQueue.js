import {MINUTE_MS, authEndpoints, runWithErrorCode} from '@ridgepace/shared';
import {createBackoff} from '../../lib/createBackoff.js';
import {createSerialQueue} from '../../lib/createSerialQueue.js';

const SECRET_NAME = 'revocations';
const RETRY_DELAYS = {firstDelayMs: 2000, maxDelayMs: MINUTE_MS};

/**
 * Ends sign-ins on the server, which also ends their follow links. A refresh token stays in the keychain
 * until the server has confirmed that. No method rejects.
 */
export function createRevocationQueue({logger, secureStorage}, sendRequest) {
  const enqueueUpdate = createSerialQueue();
  const enqueueFlush = createSerialQueue();
  const backoff = createBackoff(RETRY_DELAYS);
  let retryTimer;
  let isStopped = false;

  /** Resolves to the stored revocations after `updateRevocations`, if that is given. */
  const loadRevocations = updateRevocations =>
    enqueueUpdate(() =>
      runWithErrorCode('secureStorageUnavailable', async () => {
        const stored = JSON.parse(await secureStorage.readSecret(SECRET_NAME)) ?? [];
        if (!updateRevocations) return stored;
        const revocations = updateRevocations(stored);
        if (revocations.length > 0)
          await secureStorage.writeSecret(JSON.stringify(revocations), SECRET_NAME);
        else await secureStorage.deleteSecret(SECRET_NAME);
        return revocations;
      }),
    );

  async function sendRevocation(revocation) {
    await sendRequest(authEndpoints.signOut, {body: revocation}).catch(error => {
      // A malformed token opens no session.
      if (error.status !== 400) throw error;
    });
    await loadRevocations(revocations =>
      revocations.filter(({refreshToken}) => refreshToken !== revocation.refreshToken),
    );
  }

  const flushRevocations = () =>
    enqueueFlush(async () => {
      clearTimeout(retryTimer);
      try {
        for (const revocation of await loadRevocations()) await sendRevocation(revocation);
        backoff.resetDelay();
      } catch (error) {
        logger.logError('session:revoke', error);
        if (!isStopped) retryTimer = setTimeout(flushRevocations, backoff.takeDelayMs());
      }
    });

  return {
    flushRevocations,

    /** `revokedLinkIds` are race links that end too. Does not wait for the network. */
    async addRevocation(refreshToken, revokedLinkIds) {
      const revocation = {refreshToken, revokedLinkIds};
      try {
        await loadRevocations(revocations => [...revocations, revocation]);
        flushRevocations();
      } catch (error) {
        logger.logError('session:storeRevocation', error);
        sendRevocation(revocation).catch(logger.createErrorHandler('session:revoke'));
      }
    },

    stopRetrying() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
