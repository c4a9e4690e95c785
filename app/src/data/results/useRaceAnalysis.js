import {useCallback, useMemo} from 'react';
import {addTickedActivities, analyzeRace, computeCalibrationEffect} from '@ridgepace/shared';
import {getActivity} from '../activities/listActivities.js';
import {useActivities} from '../activities/useActivities.js';
import {useRuntime} from '../contexts.js';
import {useModelInputs} from '../prediction/useModelInputs.js';
import {useRaceResults} from '../prediction/useRaceResults.js';
import {useRaceTimes} from '../prediction/useRaceTimes.js';
import {useCheckpoints, useNutritionSettings} from '../racePlan/useRacePlanRecords.js';
import {getActivePlan} from '../training/planState.js';
import {useAsyncValue} from '../useAsyncValue.js';
import {useDatabaseValue} from '../useDatabaseValue.js';
import {useRecord} from '../useRecords.js';
import {loadRaceHistory, loadRaceSplits} from './loadRaceSplits.js';

function useRaceSplits(race, result, isLocalOnly) {
  const runtime = useRuntime();
  const activity = useDatabaseValue(database => getActivity(database, result.activityId));
  // The linked activity is part of the request, so that importing or editing it reloads the splits.
  const request = useMemo(() => ({race, result, activity}), [race, result, activity]);
  return useAsyncValue(
    useCallback(async () => {
      await loadRaceHistory(runtime, request.race);
      return loadRaceSplits(runtime, request.race, request.result, {isLocalOnly});
    }, [runtime, request, isLocalOnly]),
  );
}

function useCalibrationEffect(race) {
  const inputs = useModelInputs(race);
  return useMemo(() => computeCalibrationEffect(inputs), [inputs]);
}

/** The activities, and the workouts that were marked done without a recording. */
function useTrainingActivities() {
  const activities = useActivities();
  const {plan, planSessions} = useDatabaseValue(getActivePlan);
  return useMemo(
    () =>
      plan ? addTickedActivities({planSessions, activities, fromDate: plan.startDate}) : activities,
    [plan, planSessions, activities],
  );
}

/** The `race` and `result` records of `raceId`. Each is null when it does not exist. */
export function useRaceWithResult(raceId) {
  return {race: useRecord('race', raceId), result: useRecord('raceResult', raceId)};
}

/**
 * `analysis` has totals only until `splitsStatus` is 'measured'. Besides the statuses of
 * `loadRaceSplits` there are 'loading' and 'failed'. With `isLocalOnly` no track is downloaded.
 */
export function useRaceAnalysis(race, result, {isLocalOnly = false} = {}) {
  const {value, error, reloadValue} = useRaceSplits(race, result, isLocalOnly);
  const calibrationEffect = useCalibrationEffect(race);
  const times = useRaceTimes(race);
  const activities = useTrainingActivities();
  const results = useRaceResults();
  const checkpoints = useCheckpoints(race.id);
  const nutritionSettings = useNutritionSettings(race.id);

  const analysis = useMemo(() => {
    const {nextRace, after} = calibrationEffect;
    return analyzeRace({
      race,
      result,
      course: value?.course,
      splits: value?.splits,
      times,
      activities,
      results,
      checkpoints,
      nutritionSettings,
      nextRace: after.nextEstimatedS && {race: nextRace, estimatedS: after.nextEstimatedS},
    });
  }, [
    race,
    result,
    value,
    times,
    activities,
    results,
    checkpoints,
    nutritionSettings,
    calibrationEffect,
  ]);

  return {
    analysis,
    calibrationEffect,
    splitsStatus: value?.status ?? (error ? 'failed' : 'loading'),
    splitsError: error,
    reloadSplits: reloadValue,
  };
}
