import {useDatabaseValue} from '../useDatabaseValue.js';
import {
  getCheckpointPartition,
  getFinishCutoff,
  getNutritionSettings,
  listCheckpoints,
} from './racePlanRecords.js';

const useRaceValue = (selectValue, raceId) =>
  useDatabaseValue(database => selectValue(database, raceId));

export const useCheckpoints = raceId => useRaceValue(listCheckpoints, raceId);
export const useCheckpointPartition = raceId => useRaceValue(getCheckpointPartition, raceId);
export const useFinishCutoff = raceId => useRaceValue(getFinishCutoff, raceId);
export const useNutritionSettings = raceId => useRaceValue(getNutritionSettings, raceId);
