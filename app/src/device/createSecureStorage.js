const SERVICE = 'com.ridgepace.app.session';

/** Holds one secret string in the iOS Keychain or the Android Keystore. */
export function createSecureStorage({keychain}) {
  return {
    async readSecret() {
      const credentials = await keychain.getGenericPassword({service: SERVICE});
      return credentials ? credentials.password : null;
    },
    async writeSecret(secret) {
      // Live sharing refreshes tokens while the phone is locked, so access must not need an unlock.
      const result = await keychain.setGenericPassword('session', secret, {
        service: SERVICE,
        accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) throw new Error(`setGenericPassword returned false for service "${SERVICE}".`);
    },
    deleteSecret: () => keychain.resetGenericPassword({service: SERVICE}),
  };
}
