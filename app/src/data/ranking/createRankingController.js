import {createStore} from 'zustand/vanilla';
import {MINUTE_MS} from '@ridgepace/shared';
import {createSerialQueue} from '../../lib/createSerialQueue.js';
import {getProfile} from '../profile/getProfile.js';
import {subscribeToRecords} from '../recordChanges.js';
import {addMissingRankedTimes, verifyOutdatedRankedTimes} from './rankedTimes.js';
import {cancelQueuedUploads, isAddition, listPendingUploads, sendUpload} from './rankingUploads.js';
import {createBackoff} from '../../lib/createBackoff.js';

const RETRY_DELAYS = {firstDelayMs: MINUTE_MS, maxDelayMs: 15 * MINUTE_MS};
const WATCHED_TYPES = ['profile', 'race', 'raceResult', 'rankingEntry', 'rankingUpload'];

/** Keeps the community times of this phone equal to its results. Sends nothing while opted out. */
export function createRankingController(runtime) {
  const {database, services, session, sync} = runtime;
  const store = createStore(() => ({isRateLimited: false}));
  const backoff = createBackoff(RETRY_DELAYS);
  const enqueueTask = createSerialQueue();
  let unsubscribe = null;
  let retryTimer;

  const isActive = () => unsubscribe && getProfile(database).rankingOptIn;
  const listUploads = () =>
    isActive()
      ? listPendingUploads(database, {canSave: session.store.getState().user?.isEmailConfirmed})
      : [];

  /**
   * The sync and the row check reveal what other phones have uploaded. They only cover the uploads that
   * were pending before them; the record change behind any later one queues another call.
   */
  async function sendPendingUploads() {
    if (!isActive()) return;
    await addMissingRankedTimes(database);
    const coveredIds = listUploads().map(upload => upload.id);
    if (coveredIds.length > 0) await sync.syncNow();
    const syncError = sync.store.getState().error;
    await verifyOutdatedRankedTimes(runtime);

    const findNextUpload = () => listUploads().find(upload => coveredIds.includes(upload.id));
    for (let upload = findNextUpload(); upload; upload = findNextUpload()) {
      if (syncError && isAddition(database, upload)) throw syncError;
      await sendUpload(runtime, upload);
    }
  }

  /** Never rejects; a failure schedules a retry. */
  async function reconcileUploads() {
    try {
      if (getProfile(database).rankingOptIn) await enqueueTask(sendPendingUploads);
      else await cancelQueuedUploads(database);
      backoff.resetDelay();
      store.setState({isRateLimited: false});
    } catch (error) {
      services.logger.logError('ranking:upload', error);
      store.setState({isRateLimited: error.code === 'tooManyRequests'});
      clearTimeout(retryTimer);
      if (unsubscribe) retryTimer = setTimeout(reconcileUploads, backoff.takeDelayMs());
    }
  }

  return {
    store,
    reconcileUploads,
    handleForeground: reconcileUploads,
    start() {
      const subscriptions = [
        subscribeToRecords(database, WATCHED_TYPES, reconcileUploads),
        session.store.subscribe(({user}, previous) => {
          if (user?.isEmailConfirmed && !previous.user?.isEmailConfirmed) reconcileUploads();
        }),
      ];
      unsubscribe = () => subscriptions.forEach(removeSubscription => removeSubscription());
      reconcileUploads();
    },
    stop() {
      unsubscribe?.();
      unsubscribe = null;
      clearTimeout(retryTimer);
    },
  };
}
