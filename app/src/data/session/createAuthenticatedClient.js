import {CodedError, authEndpoints} from '@ridgepace/shared';

export const createSessionEndedError = () =>
  Object.assign(new CodedError('sessionEnded', 'The session has ended.'), {status: 401});

/**
 * Holds the tokens of one session. Without `tokens` it reads them from `tokenStorage` on first use.
 * `onRefusal` runs when the server refuses the refresh token, and on no other failure.
 */
export function createAuthenticatedClient({sendRequest, tokenStorage, tokens, logger, onRefusal}) {
  let activeRefresh = null;
  let isEnded = false;

  async function loadTokens() {
    if (!tokens) {
      const storedTokens = await tokenStorage.readTokens();
      tokens ??= storedTokens;
    }
    if (isEnded) throw createSessionEndedError();
    return tokens;
  }

  async function requestNewTokens(refreshToken) {
    try {
      return await sendRequest(authEndpoints.refreshSession, {body: {refreshToken}});
    } catch (error) {
      if (error.status !== 401) throw error;
      if (!isEnded) onRefusal();
      isEnded = true;
      throw createSessionEndedError();
    }
  }

  async function rotateTokens() {
    const {refreshToken} = await loadTokens();
    const newTokens = await requestNewTokens(refreshToken);
    if (isEnded) throw createSessionEndedError();
    try {
      await tokenStorage.writeTokens(newTokens);
      tokens = newTokens;
    } catch (error) {
      logger.logError('session:writeTokens', error);
      // The stored refresh token stays valid only while its successor is unused.
      tokens = {accessToken: newTokens.accessToken, refreshToken};
    }
    return tokens.accessToken;
  }

  /** Concurrent callers share one request. */
  function refreshAccessToken() {
    activeRefresh ??= rotateTokens().finally(() => (activeRefresh = null));
    return activeRefresh;
  }

  const getAccessToken = async () => (await loadTokens()).accessToken;

  return {
    getAccessToken,
    refreshAccessToken,
    async callEndpoint(endpoint, options) {
      const accessToken = await getAccessToken();
      try {
        return await sendRequest(endpoint, {...options, accessToken});
      } catch (error) {
        if (error.status !== 401) throw error;
        if (tokens.accessToken === accessToken) await refreshAccessToken();
        return sendRequest(endpoint, {...options, accessToken: await getAccessToken()});
      }
    },

    /** Passes the refresh token to the optional `revokeToken`, then deletes both tokens. Never rejects. */
    async discardTokens(revokeToken) {
      const {refreshToken} = await loadTokens().catch(
        logger.createErrorHandler('session:readTokens', {}),
      );
      isEnded = true;
      if (refreshToken) await revokeToken?.(refreshToken);
      await tokenStorage.deleteTokens().catch(logger.createErrorHandler('session:deleteTokens'));
    },
  };
}
