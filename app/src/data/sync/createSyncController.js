import {createStore} from 'zustand/vanilla';
import {CodedError, MINUTE_MS} from '@ridgepace/shared';
import {createSerialQueue} from '../../lib/createSerialQueue.js';
import {syncDatabase} from './syncDatabase.js';
import {createBackoff} from '../../lib/createBackoff.js';

const EDIT_DEBOUNCE_MS = 1000;
const POLL_INTERVAL_MS = 5 * MINUTE_MS;
const RETRY_DELAYS = {firstDelayMs: 2000, maxDelayMs: POLL_INTERVAL_MS};
// The start of the last complete sync. Its end can be days later if the app was suspended.
export const LAST_SYNC_NAME = 'lastSyncMs';

/**
 * Syncs at launch, after each edit, on return to the foreground and periodically. `store.status` is
 * 'syncing', 'synced', 'failed' or 'emailUnconfirmed'.
 */
export function createSyncController({api, database, session, services}) {
  const canSync = () => session.store.getState().user?.isEmailConfirmed;
  const store = createStore(() => ({
    status: canSync() ? 'syncing' : 'emailUnconfirmed',
    error: null,
  }));
  const enqueueTask = createSerialQueue();
  const backoff = createBackoff(RETRY_DELAYS);
  let unsubscribeFunctions = [];
  let timer;
  let isStopped = false;

  function scheduleSync(delayMs) {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(syncNow, delayMs);
  }

  async function runSync() {
    if (isStopped) return;
    clearTimeout(timer);
    timer = null;
    if (!canSync()) return store.setState({status: 'emailUnconfirmed'});
    const startMs = services.clock.getNowMs();
    store.setState({status: 'syncing'});
    try {
      const statuses = await syncDatabase({api, database});
      await database.setLocalValue(LAST_SYNC_NAME, startMs);
      if (statuses.has('rejected')) {
        const error = new CodedError('changeRejected', 'The server rejected a pushed change.');
        services.logger.logError('sync:push', error);
      }
      if (statuses.has('storageFull')) {
        throw new CodedError('accountStorageFull', 'A change has the status "storageFull".');
      }
      backoff.resetDelay();
      store.setState({status: 'synced', error: null});
      if (!timer) scheduleSync(POLL_INTERVAL_MS);
    } catch (error) {
      services.logger.logError('sync:run', error);
      store.setState({status: 'failed', error});
      scheduleSync(backoff.takeDelayMs());
    }
  }

  /** Never rejects; the outcome is in `store`. */
  const syncNow = () => enqueueTask(runSync);

  return {
    store,
    syncNow,
    countUnsyncedChanges: async () => (await database.loadAllRecords('outbox')).length,
    handleForeground: syncNow,
    start() {
      unsubscribeFunctions = [
        database.store.subscribe(({records}, {records: previousRecords}) => {
          if (records.outbox === previousRecords.outbox) return;
          const hasNewEdit = [...records.outbox.values()].some(
            entry => entry !== previousRecords.outbox.get(entry.id),
          );
          if (hasNewEdit) scheduleSync(EDIT_DEBOUNCE_MS);
        }),
        session.store.subscribe(({user}, previous) => {
          if (user?.isEmailConfirmed && !previous.user?.isEmailConfirmed) syncNow();
        }),
      ];
      scheduleSync(0);
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    },
  };
}
