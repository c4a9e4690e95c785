const getService = (name = 'session') => `com.ridgepace.app.${name}`;

/** Holds secret strings, by an optional `name`, in the iOS Keychain or the Android Keystore. */
export function createSecureStorage({keychain}) {
  return {
    async readSecret(name) {
      const credentials = await keychain.getGenericPassword({service: getService(name)});
      return credentials ? credentials.password : null;
    },
    async writeSecret(secret, name) {
      const service = getService(name);
      // Live sharing refreshes tokens while the phone is locked, so access must not need an unlock.
      const result = await keychain.setGenericPassword('session', secret, {
        service,
        accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) throw new Error(`setGenericPassword returned false for service "${service}".`);
    },
    deleteSecret: name => keychain.resetGenericPassword({service: getService(name)}),
  };
}
