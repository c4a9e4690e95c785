// SLOT(account): add sign-up, sign-in, refresh-once on 401, deferSignOut, refreshAccessToken and magic links.
import {createStore} from 'zustand/vanilla';
import {createHttpClient} from '../api/createHttpClient.js';
import {createJsonStorage} from '../storage/createJsonStorage.js';

/** `store.status` is 'loading', 'signedOut' or 'signedIn'. */
export function createSession(services) {
  const storage = createJsonStorage(services.keyValueStorage, 'device/');
  const sendRequest = createHttpClient(services.config);
  const store = createStore(() => ({status: 'loading', user: null, needsOnboarding: false}));
  let tokens = null;

  return {
    store,
    api: {
      callEndpoint: (endpoint, options) =>
        sendRequest(endpoint, {...options, accessToken: tokens?.accessToken}),
    },
    getAccessToken: async () => tokens?.accessToken ?? null,
    async restoreSession() {
      const saved = await storage.readValue('session');
      tokens = saved && JSON.parse(await services.secureStorage.readSecret());
      store.setState({status: saved ? 'signedIn' : 'signedOut', ...saved});
    },
    async beginSession({user, accessToken, refreshToken, needsOnboarding = false}) {
      tokens = {accessToken, refreshToken};
      await services.secureStorage.writeSecret(JSON.stringify(tokens));
      await storage.writeValues({session: {user, needsOnboarding}});
      store.setState({status: 'signedIn', user, needsOnboarding});
    },
  };
}
