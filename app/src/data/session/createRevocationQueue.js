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

  /** Resolves to the stored tokens after `updateTokens`, if that is given. */
  const loadTokens = updateTokens =>
    enqueueUpdate(() =>
      runWithErrorCode('secureStorageUnavailable', async () => {
        const stored = JSON.parse(await secureStorage.readSecret(SECRET_NAME)) ?? [];
        if (!updateTokens) return stored;
        const tokens = updateTokens(stored);
        if (tokens.length > 0) await secureStorage.writeSecret(JSON.stringify(tokens), SECRET_NAME);
        else await secureStorage.deleteSecret(SECRET_NAME);
        return tokens;
      }),
    );

  async function sendRevocation(refreshToken) {
    await sendRequest(authEndpoints.signOut, {body: {refreshToken}}).catch(error => {
      // A malformed token opens no session.
      if (error.status !== 400) throw error;
    });
    await loadTokens(tokens => tokens.filter(token => token !== refreshToken));
  }

  const flushRevocations = () =>
    enqueueFlush(async () => {
      clearTimeout(retryTimer);
      try {
        for (const refreshToken of await loadTokens()) await sendRevocation(refreshToken);
        backoff.resetDelay();
      } catch (error) {
        logger.logError('session:revoke', error);
        if (!isStopped) retryTimer = setTimeout(flushRevocations, backoff.takeDelayMs());
      }
    });

  return {
    flushRevocations,

    /** Does not wait for the network. */
    async addRevocation(refreshToken) {
      try {
        await loadTokens(tokens => [...tokens, refreshToken]);
        flushRevocations();
      } catch (error) {
        logger.logError('session:storeRevocation', error);
        sendRevocation(refreshToken).catch(logger.createErrorHandler('session:revoke'));
      }
    },

    stopRetrying() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
