import {useDatabaseValue} from '../useDatabaseValue.js';
import {
  getCheckpointPartition,
  getFinishCutoff,
  getNutritionSettings,
  getPlanRecord,
  listCheckpoints,
  listPastFinishers,
} from './racePlanRecords.js';

const useRaceValue = (selectValue, raceId) =>
  useDatabaseValue(database => selectValue(database, raceId));

export const useCheckpoints = raceId => useRaceValue(listCheckpoints, raceId);
export const useCheckpointPartition = raceId => useRaceValue(getCheckpointPartition, raceId);
export const usePastFinishers = raceId => useRaceValue(listPastFinishers, raceId);
export const usePlanRecord = raceId => useRaceValue(getPlanRecord, raceId);
export const useFinishCutoff = raceId => useRaceValue(getFinishCutoff, raceId);
export const useNutritionSettings = raceId => useRaceValue(getNutritionSettings, raceId);
