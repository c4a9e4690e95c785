import {createStore} from 'zustand/vanilla';
import {CodedError} from '@ridgepace/shared';
import {createHttpClient} from '../api/createHttpClient.js';
import {createSerialQueue} from '../../lib/createSerialQueue.js';
import {createJsonStorage} from '../storage/createJsonStorage.js';
import {createAuthenticatedClient, createSessionEndedError} from './createAuthenticatedClient.js';
import {createRevocationQueue} from './createRevocationQueue.js';
import {createTokenStorage} from './createTokenStorage.js';

const STORAGE_KEY = 'session';

// The persisted part of the state.
const EMPTY_SESSION = {
  user: null,
  needsOnboarding: false,
  // When the session last redeemed a sign-in link, by the phone's clock.
  linkVerifiedAtMs: null,
  // `{reason: 'expired', email}` or `{reason: 'deleted', userId}`.
  endedSession: null,
};

/**
 * The signed-in account and its API access. `store.status` is 'loading', 'signedOut' or 'signedIn'.
 * `store.isRefused` holds once the server has ended a session that a recording keeps open.
 */
export function createSession(services) {
  const {config, logger, secureStorage} = services;
  const storage = createJsonStorage(services, 'device/');
  const sendRequest = createHttpClient(config);
  const enqueueTask = createSerialQueue();
  const store = createStore(() => ({status: 'loading', isRefused: false, ...EMPTY_SESSION}));
  const revocations = createRevocationQueue(services, sendRequest);
  const deferrals = new Set();
  let client = null;

  const publishState = state =>
    store.setState({...state, status: state.user ? 'signedIn' : 'signedOut'});

  async function saveState(changes) {
    const {status, isRefused, ...state} = {...store.getState(), ...changes};
    await storage.writeValues({[STORAGE_KEY]: state});
    return state;
  }

  function requireClient() {
    if (!client) throw createSessionEndedError();
    return client;
  }

  function requireNoDeferral() {
    if (deferrals.size > 0) {
      throw new CodedError('signOutDeferred', 'The session cannot end during a recording.');
    }
  }

  async function closeSession(reason, revokedLinkIds) {
    if (!client) return;
    const {id: userId, email} = store.getState().user;
    const endedSession = {expired: {reason, email}, deleted: {reason, userId}}[reason] ?? null;
    const state = {...EMPTY_SESSION, endedSession};
    // A full disk refuses a write, but not a removal.
    await saveState(state).catch(error => {
      logger.logError('session:save', error);
      return storage.removeValues([STORAGE_KEY]);
    });
    const revokeToken = refreshToken => revocations.addRevocation(refreshToken, revokedLinkIds);
    await client.discardTokens(reason === 'signedOut' ? revokeToken : undefined);
    client = null;
    publishState({...state, isRefused: false});
  }

  const closeRefusedSession = () =>
    enqueueTask(async () => {
      if (!store.getState().isRefused || deferrals.size > 0) return;
      await closeSession('expired');
    });

  function openClient(userId, tokens) {
    client = createAuthenticatedClient({
      sendRequest,
      tokenStorage: createTokenStorage(secureStorage, userId),
      tokens,
      logger,
      onRefusal() {
        store.setState({isRefused: true});
        closeRefusedSession();
      },
    });
  }

  return {
    store,
    revocations,
    api: {
      callEndpoint: async (endpoint, options) =>
        endpoint.access === 'public'
          ? sendRequest(endpoint, options)
          : requireClient().callEndpoint(endpoint, options),
    },
    /** The token may have expired. Both methods reject with the code 'sessionEnded' after a refusal. */
    getAccessToken: async () => requireClient().getAccessToken(),
    refreshAccessToken: async () => requireClient().refreshAccessToken(),

    /** Reads neither the keychain nor the network, so a failure of either cannot sign the user out. */
    restoreSession: () =>
      enqueueTask(async () => {
        if (store.getState().status !== 'loading') return;
        const state = {...EMPTY_SESSION, ...(await storage.readValue(STORAGE_KEY))};
        if (state.user) openClient(state.user.id, null);
        publishState(state);
      }),

    beginSession: ({
      user,
      accessToken,
      refreshToken,
      needsOnboarding = false,
      linkVerifiedAtMs = null,
    }) =>
      enqueueTask(async () => {
        const tokens = {accessToken, refreshToken};
        if (client && user.id !== store.getState().user.id) requireNoDeferral();
        await client?.discardTokens(revocations.addRevocation);
        await createTokenStorage(secureStorage, user.id).writeTokens(tokens);
        const state = await saveState({...EMPTY_SESSION, user, needsOnboarding, linkVerifiedAtMs});
        openClient(user.id, tokens);
        publishState({...state, isRefused: false});
      }),

    /** Ignores `changes` when `userId` is no longer signed in. */
    updateSession: (userId, changes) =>
      enqueueTask(async () => {
        if (store.getState().user?.id === userId) publishState(await saveState(changes));
      }),

    /** Corrects the reason of the last session's end, if that session belonged to the erased account. */
    reportErasure: ({id: userId, email, isDeleted}) =>
      enqueueTask(async () => {
        if (store.getState().endedSession?.email !== email) return;
        const endedSession = isDeleted ? {reason: 'deleted', userId} : null;
        publishState(await saveState({endedSession}));
      }),

    /** Removes the last trace of an ended session from the phone. */
    removeStoredSession: () =>
      enqueueTask(async () => {
        if (!client) await storage.removeValues([STORAGE_KEY]);
      }),

    requireNoDeferral,

    /** `reason` is 'signedOut' or 'deleted'. Rejects with the code 'signOutDeferred' during a recording. */
    endSession: (reason, revokedLinkIds) =>
      enqueueTask(() => {
        requireNoDeferral();
        return closeSession(reason, revokedLinkIds);
      }),

    /** Keeps the user signed in, even after a refused refresh, until the returned function is called. */
    deferSignOut() {
      function releaseDeferral() {
        deferrals.delete(releaseDeferral);
        closeRefusedSession();
      }
      deferrals.add(releaseDeferral);
      return releaseDeferral;
    },
  };
}
