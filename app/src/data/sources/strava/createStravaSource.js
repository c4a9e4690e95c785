import {stravaEndpoints} from '@ridgepace/shared';
import {subscribeToAppLinks} from '../../../lib/subscribeToAppLinks.js';
import {createImportScheduler} from '../createImportScheduler.js';
import {createSourceRepository} from '../createSourceRepository.js';
import {createStravaTrackCache} from './createStravaTrackCache.js';
import {importStravaActivities} from './importStravaActivities.js';

export function createStravaSource(runtime) {
  const {api, database, services} = runtime;
  const {clock, linking} = services;
  const repository = createSourceRepository(database, 'strava');
  const listedIdStorage = database.createScopedStorage('stravaListing');
  const trackCache = createStravaTrackCache(runtime);
  // The parameters of the link that ended an authorization, until the server has answered for them.
  let pendingCallback = null;

  async function completeAuthorization() {
    const {ticket, error: callbackErrorCode = null} = pendingCallback;
    // The system can deliver a link again, and any web page can open one.
    if (repository.getState().isAuthorizing) {
      let connectionErrorCode = callbackErrorCode;
      try {
        if (ticket) await api.callEndpoint(stravaEndpoints.createLink, {body: {ticket}});
      } catch (error) {
        services.logger.logError('strava:connect', error);
        connectionErrorCode = error.code;
        if (error.code === 'network') {
          await repository.updateState({connectionErrorCode});
          throw error;
        }
      }
      await repository.updateState({isAuthorizing: false, connectionErrorCode});
    }
    pendingCallback = null;
  }

  async function removeImportedData(stateFields) {
    await repository.resetSource(stateFields);
    await listedIdStorage.removeAllValues();
  }

  /** Copies the server's link state. Another athlete, or none, removes what was imported. */
  async function refreshLink() {
    const state = repository.getState();
    const link = await api.callEndpoint(stravaEndpoints.getLink, {
      query: {revision: state.revision},
    });
    const {status, athleteId, authorizationId} = link;
    if (state.athleteId && state.athleteId !== athleteId) {
      await removeImportedData({isAuthorizing: repository.getState().isAuthorizing});
    }
    const isNewAuthorization = authorizationId && authorizationId !== state.authorizationId;
    await repository.updateState({
      status,
      athleteId,
      authorizationId,
      ...(isNewAuthorization && {listing: null, fullListingMs: null, connectionErrorCode: null}),
    });
    return link;
  }

  async function runImport(options) {
    if (pendingCallback) {
      options.reportStart();
      await completeAuthorization();
    }
    const link = await refreshLink();
    await trackCache.pruneExpiredTracks();
    if (link.status !== 'connected') return;
    try {
      await importStravaActivities({api, clock, repository, listedIdStorage, ...options}, link);
    } catch (error) {
      if (error.code !== 'stravaLinkExpired') throw error;
      await refreshLink();
    }
  }

  const scheduler = createImportScheduler({services, runImport});

  return {
    scheduler,
    getState: repository.getState,
    isAvailable: () => repository.getState().status !== 'unavailable',
    loadTrack: trackCache.loadTrack,

    subscribeToCallbacks: () =>
      subscribeToAppLinks(linking, 'strava', parameters => {
        pendingCallback = parameters;
        scheduler.requestImport();
      }),

    /** Opens Strava's consent page. `isAuthorizing` is stored, because the system may end the app meanwhile. */
    async connectSource() {
      const {authorizationUrl} = await api.callEndpoint(stravaEndpoints.startAuthorization);
      await repository.updateState({isAuthorizing: true, connectionErrorCode: null});
      await linking.openUrl(authorizationUrl);
    },

    disconnectSource: () =>
      scheduler.interruptImports(async () => {
        await api.callEndpoint(stravaEndpoints.deleteLink);
        await removeImportedData();
      }),
  };
}
