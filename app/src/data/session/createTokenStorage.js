import {runWithErrorCode} from '@ridgepace/shared';

// The server refuses these, which ends the session once the phone is online.
const MISSING_TOKENS = {accessToken: null, refreshToken: ''};

const callSecureStorage = operation => runWithErrorCode('secureStorageUnavailable', operation);

/** The `{accessToken, refreshToken}` of `userId` in the keychain. */
export function createTokenStorage(secureStorage, userId) {
  return {
    readTokens: () =>
      callSecureStorage(async () => {
        // The keychain is not backed up or restored with the app's data, so the two can disagree.
        const stored = JSON.parse(await secureStorage.readSecret());
        return stored?.userId === userId ? stored.tokens : MISSING_TOKENS;
      }),
    writeTokens: tokens =>
      callSecureStorage(() => secureStorage.writeSecret(JSON.stringify({userId, tokens}))),
    deleteTokens: () => callSecureStorage(() => secureStorage.deleteSecret()),
  };
}
