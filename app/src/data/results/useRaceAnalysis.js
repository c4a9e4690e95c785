import {useCallback, useMemo} from 'react';
import {analyzeRace, computeCalibrationEffect} from '@ridgepace/shared';
import {useRuntime} from '../contexts.js';
import {useModelInputs} from '../prediction/useModelInputs.js';
import {useCourse} from '../races/useCourse.js';
import {useAsyncValue} from '../useAsyncValue.js';
import {useDatabaseValue} from '../useDatabaseValue.js';
import {useRecord} from '../useRecords.js';
import {getAnalysisInputs} from './analysisInputs.js';
import {getSplitsRequest, loadRaceHistory, loadRaceSplits} from './loadRaceSplits.js';
import {useStartPlan} from './useStartPlan.js';

function useRaceSplits(race, result, isLocalOnly) {
  const runtime = useRuntime();
  const request = useDatabaseValue(database => getSplitsRequest(database, race, result));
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

/** The `race` and `result` records of `raceId`. Each is null when it does not exist. */
export function useRaceWithResult(raceId) {
  return {race: useRecord('race', raceId), result: useRecord('raceResult', raceId)};
}

/**
 * `analysis` lacks the recording until `splitsStatus` is 'measured'. Besides the statuses of
 * `loadRaceSplits` there are 'loading' and 'failed'. With `isLocalOnly` no track is downloaded.
 */
export function useRaceAnalysis(race, result, {isLocalOnly = false} = {}) {
  const {value, error, reloadValue} = useRaceSplits(race, result, isLocalOnly);
  const {course} = useCourse(race);
  const calibrationEffect = useCalibrationEffect(race);
  const startPlan = useStartPlan(race);
  const inputs = useDatabaseValue(database => getAnalysisInputs(database, race.id));

  const analysis = useMemo(() => {
    const {nextRace, after} = calibrationEffect;
    return analyzeRace({
      ...inputs,
      race,
      result,
      course,
      startPlan,
      splits: value?.splits,
      nextRace: after.nextEstimatedS && {race: nextRace, estimatedS: after.nextEstimatedS},
    });
  }, [inputs, race, result, course, startPlan, value, calibrationEffect]);

  return {
    analysis,
    startPlan,
    calibrationEffect,
    splitsStatus: value?.status ?? (error ? 'failed' : 'loading'),
    splitsError: error,
    reloadSplits: reloadValue,
  };
}
