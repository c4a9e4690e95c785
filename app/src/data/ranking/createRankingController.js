import {MINUTE_MS} from '@ridgepace/shared';
import {createSerialQueue} from '../../lib/createSerialQueue.js';
import {getProfile} from '../profile/getProfile.js';
import {subscribeToRecords} from '../recordChanges.js';
import {cancelQueuedUploads, findPendingUpload, sendUpload} from './rankingUploads.js';

const RETRY_DELAY_MS = MINUTE_MS;
const WATCHED_TYPES = ['profile', 'race', 'raceResult', 'rankingEntry', 'rankingUpload'];

/** Keeps the community times of this phone equal to its results. Sends nothing while opted out. */
export function createRankingController(runtime) {
  const {database, sync} = runtime;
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
    } catch {
      clearTimeout(retryTimer);
      if (unsubscribe) retryTimer = setTimeout(reconcileUploads, RETRY_DELAY_MS);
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
