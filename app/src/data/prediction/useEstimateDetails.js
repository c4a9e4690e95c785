import {
  TREND_DAY_COUNT,
  addCalendarDays,
  buildEstimateTrend,
  explainFinishEstimate,
} from '@ridgepace/shared';
import {useCallback, useMemo} from 'react';
import {useAllActivities} from '../activities/useActivities.js';
import {useRuntime} from '../contexts.js';
import {useAsyncValue} from '../useAsyncValue.js';
import {useToday} from '../useClock.js';
import {loadRaceActivities} from './loadRaceActivities.js';
import {useModelInputs} from './useModelInputs.js';

/** Loads the activities that count for a race on `date`. Returns the state of `useAsyncValue`. */
export function useTrainingBefore(date) {
  const {database} = useRuntime();
  return useAsyncValue(useCallback(() => loadRaceActivities(database, [{date}]), [database, date]));
}

/** `explanation` is the result of `explainFinishEstimate`, or null until every activity is loaded. */
export function useEstimateExplanation(race) {
  const {isLoading, error, reloadActivities} = useAllActivities();
  const inputs = useModelInputs(race);
  const isReady = !isLoading && !error;
  const explanation = useMemo(
    () => (isReady ? {race: inputs.race, ...explainFinishEstimate(inputs)} : null),
    [inputs, isReady],
  );
  return {explanation, error, reloadActivities};
}

/** `trend` is the result of `buildEstimateTrend`. Its older weeks are incomplete while `isLoading`. */
export function useEstimateTrend(race) {
  const {isLoading, error} = useTrainingBefore(addCalendarDays(useToday(), -TREND_DAY_COUNT));
  const inputs = useModelInputs(race);
  return {trend: useMemo(() => buildEstimateTrend(inputs), [inputs]), isLoading, error};
}

/** Returns `setRunConfirmed(activity, isConfirmed)`. It flags every copy, for phones with fewer sources. */
export function useRunConfirmation() {
  const {database} = useRuntime();
  return ({members}, isConfirmed) =>
    database.runTransaction(transaction => {
      for (const {id} of members) transaction.saveRecord('activityFlag', {id, isConfirmed});
    });
}
