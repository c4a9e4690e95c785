import {useDatabaseValue} from './useDatabaseValue.js';

/** The loaded records of `type`, in no defined order. The array changes only when one of them does. */
export const useRecords = type => useDatabaseValue(database => database.listRecords(type));

/** Returns null when the record does not exist, for example after another device deleted it. */
export const useRecord = (type, id) => useDatabaseValue(database => database.getRecord(type, id));

export const useLocalValue = name => useDatabaseValue(database => database.getLocalValue(name));
