import {useStore} from 'zustand';
import {useLocalValue} from '../useRecords.js';
import {useRuntime} from '../contexts.js';
import {LAST_SYNC_NAME} from './createSyncController.js';

/** `isRestoring` is true during an account's first sync on this phone. */
export function useSyncStatus() {
  const {sync, database} = useRuntime();
  const {status, error} = useStore(sync.store);
  const unsyncedCount = useStore(database.store, state => state.records.outbox.size);
  const unreadableCount = useStore(
    database.store,
    state => state.unreadableKeys.length + state.records.deferredChange.size,
  );
  const lastSyncMs = useLocalValue(LAST_SYNC_NAME);
  const isRestoring = status === 'syncing' && lastSyncMs === null && error === null;
  return {
    status,
    error,
    unsyncedCount,
    unreadableCount,
    lastSyncMs,
    isRestoring,
    syncNow: sync.syncNow,
  };
}
