import {useContext} from 'react';
import {useStore} from 'zustand';
import {LINK_VERIFICATION_LIFETIME_MS} from '@ridgepace/shared';
import {ApplicationContext, useRuntime, useSessionState} from '../contexts.js';
import {useSyncStatus} from '../sync/useSyncStatus.js';
import {useNowMs} from '../useClock.js';
import {useDatabaseValue} from '../useDatabaseValue.js';
import {useLocalValue} from '../useRecords.js';
import {exportAccountData} from './exportAccountData.js';

const DISMISSED_SOURCE_NAME = 'dismissedTransferSourceId';
const RUNNER_DATA_TYPES = ['race', 'activity', 'trainingPlan', 'mentalEntry'];

export const useAccountActions = () => useContext(ApplicationContext).account;

/** Whether a password can be set without the current one. */
export function useIsLinkVerified() {
  const {linkVerifiedAtMs} = useSessionState();
  const nowMs = useNowMs();
  return linkVerifiedAtMs !== null && nowMs - linkVerifiedAtMs < LINK_VERIFICATION_LIFETIME_MS;
}

export function useRecordTransfer() {
  const {store, transferRecords, eraseRecords} = useContext(ApplicationContext).storedAccounts;
  return {...useStore(store), transferRecords, eraseRecords};
}

/** Whether the signed-in account has hidden the notice about the current `transferSource`. */
export function useTransferDismissal() {
  const {database} = useRuntime();
  const sourceId = useRecordTransfer().transferSource?.id;
  return {
    isDismissed: useLocalValue(DISMISSED_SOURCE_NAME) === sourceId,
    setIsDismissed: isDismissed =>
      database.setLocalValue(DISMISSED_SOURCE_NAME, isDismissed ? sourceId : null),
  };
}

export const useHasRunnerData = () =>
  useDatabaseValue(database =>
    RUNNER_DATA_TYPES.some(type => database.listRecords(type).length > 0),
  );

/** The state of an account's first sync on this phone. `error` stays set during a retry. */
export function useRestoreStatus() {
  const {status, error, lastSyncMs, isRestoring, syncNow} = useSyncStatus();
  return {
    isRestoring,
    error: lastSyncMs === null ? error : null,
    isRetrying: status === 'syncing',
    retryRestore: () => syncNow(),
  };
}

export function useAccountData() {
  const runtime = useRuntime();
  return {
    exportData: onProgress => exportAccountData(runtime, onProgress),
    /** Tries to send what is unsynced, and resolves to the number of changes that remain. */
    async flushChanges() {
      if ((await runtime.sync.countUnsyncedChanges()) > 0) await runtime.sync.syncNow();
      return runtime.sync.countUnsyncedChanges();
    },
  };
}
