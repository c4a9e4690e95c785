import {useStore} from 'zustand';
import {useRuntime} from './contexts.js';

/** The loaded records of `type`, in no defined order. The array changes only when one of them does. */
export function useRecords(type) {
  const {database} = useRuntime();
  return useStore(database.store, () => database.listRecords(type));
}

/** Returns null when the record does not exist, for example after another device deleted it. */
export function useRecord(type, id) {
  const {database} = useRuntime();
  return useStore(database.store, () => database.getRecord(type, id));
}

export function useLocalValue(name) {
  const {database} = useRuntime();
  return useStore(database.store, () => database.getLocalValue(name));
}
