import {MINUTE_MS} from '@ridgepace/shared';
import {createSerialQueue} from '../../lib/createSerialQueue.js';
import {getProfile} from '../profile/getProfile.js';
import {subscribeToRecords} from '../recordChanges.js';
import {cancelQueuedUploads, findPendingUpload, sendUpload} from './rankingUploads.js';
import {createBackoff} from '../../lib/createBackoff.js';

const RETRY_DELAYS = {firstDelayMs: MINUTE_MS, maxDelayMs: 15 * MINUTE_MS};
const WATCHED_TYPES = ['profile', 'race', 'raceResult', 'rankingEntry', 'rankingUpload'];

/** Keeps the community times of this phone equal to its results. Sends nothing while opted out. */
export function createRankingController(runtime) {
  const {database, services, sync} = runtime;
  const backoff = createBackoff(RETRY_DELAYS);
  const enqueueTask = createSerialQueue();
  let unsubscribe = null;
  let retryTimer;

  const findNextUpload = () =>
    unsubscribe && getProfile(database).rankingOptIn && findPendingUpload(database);

  async function sendPendingUploads() {
    // Syncing first reveals a time that another phone has already uploaded.
    if (findNextUpload()) await sync.syncNow();
    for (let upload = findNextUpload(); upload; upload = findNextUpload()) {
      await sendUpload(runtime, upload);
    }
  }

  /** Never rejects; a failure schedules a retry. */
  async function reconcileUploads() {
    try {
      if (getProfile(database).rankingOptIn) await enqueueTask(sendPendingUploads);
      else await cancelQueuedUploads(database);
      backoff.resetDelay();
    } catch (error) {
      services.logger.logError('ranking:upload', error);
      clearTimeout(retryTimer);
      if (unsubscribe) retryTimer = setTimeout(reconcileUploads, backoff.takeDelayMs());
    }
  }

  return {
    reconcileUploads,
    handleForeground: reconcileUploads,
    start() {
      unsubscribe = subscribeToRecords(database, WATCHED_TYPES, reconcileUploads);
      reconcileUploads();
    },
    stop() {
      unsubscribe?.();
      unsubscribe = null;
      clearTimeout(retryTimer);
    },
  };
}
