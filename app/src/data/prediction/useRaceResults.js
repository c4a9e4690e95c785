import {useCallback} from 'react';
import {useStore} from 'zustand';
import {loadAllActivities} from '../activities/listActivities.js';
import {useRuntime} from '../contexts.js';
import {useAsyncValue} from '../useAsyncValue.js';
import {listRaceResults} from './raceResults.js';

export function useRaceResults() {
  const {database} = useRuntime();
  const results = useStore(database.store, () => listRaceResults(database));
  // A result without a saved prediction calibrates from activities that launch may not have loaded.
  const needsHistory = results.some(result => !result.prediction);
  useAsyncValue(
    useCallback(() => needsHistory && loadAllActivities(database), [database, needsHistory]),
  );
  return results;
}
