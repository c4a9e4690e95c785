import {useStore} from 'zustand';
import {useRuntime} from '../contexts.js';
import {
  getCheckpointPartition,
  getFinishCutoff,
  getNutritionSettings,
  listCheckpoints,
} from './racePlanRecords.js';

function useRaceValue(selectValue, raceId) {
  const {database} = useRuntime();
  return useStore(database.store, () => selectValue(database, raceId));
}

export const useCheckpoints = raceId => useRaceValue(listCheckpoints, raceId);
export const useCheckpointPartition = raceId => useRaceValue(getCheckpointPartition, raceId);
export const useFinishCutoff = raceId => useRaceValue(getFinishCutoff, raceId);
export const useNutritionSettings = raceId => useRaceValue(getNutritionSettings, raceId);
