import {
  MINUTE_MS,
  RACE_LINK_PERIODS,
  getRaceStartMs,
  raceLinkEndpoints,
  wrapError,
} from '@ridgepace/shared';
import {createStore} from 'zustand/vanilla';
import {createSerialQueue} from '../../lib/createSerialQueue.js';
import {subscribeToRecords} from '../recordChanges.js';
import {getOutboxEntry} from '../storage/editOperations.js';
import {getSyncProgress} from '../sync/syncProgress.js';
import {PUBLISHED_RECORD_TYPES, buildPublication} from './buildPublication.js';
import {getLinkState, updateLinkState} from './raceLinkState.js';
import {startRaceDaySync} from './startRaceDaySync.js';

const REFRESH_INTERVAL_MS = 4 * MINUTE_MS;

/**
 * Creates and revokes race links, and publishes each linked race's plan after a sync, so that it includes
 * the edits of every phone. `store.isOutdated` is true while that has failed.
 */
export function createRaceLinkController(runtime) {
  const {api, database, services, sync} = runtime;
  const {clock, logger} = services;
  const store = createStore(() => ({isOutdated: false}));
  const enqueueTask = createSerialQueue();
  let stopFunctions = [];
  let nextRefreshMs = -Infinity;

  const requireRefresh = () => void (nextRefreshMs = -Infinity);
  const findSource = raceId =>
    getLinkState(database).races.find(race => race.raceId === raceId)?.source;

  async function callAndStoreRaces(endpoint, options) {
    const {races} = await api.callEndpoint(endpoint, options);
    await updateLinkState(database, () => ({races}));
  }

  /** Resolves to the request body, or to null if the race is gone or, unless `isComplete`, unchanged. */
  async function buildBody(raceId, {isComplete}) {
    const revision = getSyncProgress(database).cursor;
    const stored = findSource(raceId);
    const publication = await buildPublication(runtime, raceId, stored);
    if (!publication || (!isComplete && publication.source.digest === stored?.digest)) return null;
    const {source, buildCourse, ...content} = publication;
    const hasCourse = isComplete || source.courseKey !== stored?.courseKey;
    return {
      ...content,
      source: {...source, revision},
      course: hasCourse ? buildCourse() : undefined,
    };
  }

  async function sendRevocations() {
    for (const linkId of getLinkState(database).revokedIds)
      await callAndStoreRaces(raceLinkEndpoints.revokeRaceLink, {params: {linkId}});
  }

  async function publishPlans() {
    await callAndStoreRaces(raceLinkEndpoints.listRaceLinks);
    for (const {raceId} of getLinkState(database).races) {
      const body = await buildBody(raceId, {isComplete: false});
      if (body)
        await callAndStoreRaces(raceLinkEndpoints.publishRacePlan, {params: {raceId}, body});
    }
  }

  function mayHaveLinks() {
    const isNear = race =>
      Math.abs(getRaceStartMs(race) - clock.getNowMs()) <= RACE_LINK_PERIODS.beforeStartMs;
    return getLinkState(database).races.length > 0 || database.listRecords('race').some(isNear);
  }

  async function runRefresh({isForced = false} = {}) {
    if (stopFunctions.length === 0) return;
    const {status} = sync.store.getState();
    try {
      await sendRevocations();
      const isDue = isForced || (clock.getUptimeMs() >= nextRefreshMs && mayHaveLinks());
      if (!isDue || status === 'emailUnconfirmed') return;
      if (status === 'failed') return store.setState({isOutdated: true});
      nextRefreshMs = clock.getUptimeMs() + REFRESH_INTERVAL_MS;
      await publishPlans();
      store.setState({isOutdated: false});
    } catch (error) {
      logger.logError('raceLinks:refresh', error);
      requireRefresh();
      store.setState({isOutdated: true});
    }
  }

  async function requestLink(raceId, role) {
    const body = {raceId, role, ...(await buildBody(raceId, {isComplete: true}))};
    const {races, linkId, url} = await api
      .callEndpoint(raceLinkEndpoints.createRaceLink, {body})
      .catch(error => {
        throw error.code === 'network' ? wrapError('raceLinkNeedsSignal', error) : error;
      });
    await updateLinkState(database, ({urlsById}) => ({
      races,
      urlsById: {...urlsById, [linkId]: url},
    }));
    return url;
  }

  /** Never rejects. */
  async function refreshLinks() {
    await sync.syncNow();
    await enqueueTask(() => runRefresh({isForced: true}));
  }

  return {
    store,
    refreshLinks,
    handleForeground: requireRefresh,

    /** Resolves to the new link's URL. It needs the network. */
    async createLink(raceId, role) {
      await sync.syncNow();
      return enqueueTask(() => requestLink(raceId, role));
    },

    /** Without a signal the revocation is stored, and each later sync attempt sends it. */
    async revokeLink(linkId) {
      await updateLinkState(database, ({revokedIds}) => ({revokedIds: [...revokedIds, linkId]}));
      await refreshLinks();
    },

    /** The links that were revoked, or whose race was deleted, without the server knowing yet. */
    listEndedLinkIds() {
      const {races, revokedIds} = getLinkState(database);
      return races.flatMap(({raceId, links}) => {
        const isDeleted = getOutboxEntry(database, 'race', raceId)?.isDeletion;
        return links.map(link => link.id).filter(id => isDeleted || revokedIds.includes(id));
      });
    },

    start() {
      stopFunctions = [
        subscribeToRecords(database, PUBLISHED_RECORD_TYPES, requireRefresh),
        sync.store.subscribe(({status}) => status !== 'syncing' && enqueueTask(runRefresh)),
        startRaceDaySync(runtime),
      ];
    },
    stop() {
      for (const stopFunction of stopFunctions.splice(0)) stopFunction();
      return enqueueTask(() => {});
    },
  };
}
