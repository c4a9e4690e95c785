import {useContext} from 'react';
import {useStore} from 'zustand';
import {ApplicationContext, useRuntime} from '../contexts.js';
import {exportAccountData} from './exportAccountData.js';

export const useAccountActions = () => useContext(ApplicationContext).account;

export function useRecordTransfer() {
  const {store, transferRecords} = useContext(ApplicationContext).storedAccounts;
  return {...useStore(store), transferRecords};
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
