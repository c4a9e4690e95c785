import {useEffect, useMemo, useState} from 'react';
import {
  addCalendarDays,
  getWeekStartDate,
  listFinishHistory,
  replayCalibration,
  summarizeWeeks,
} from '@ridgepace/shared';
import {useActivities} from '../activities/useActivities.js';
import {useRuntime} from '../contexts.js';
import {useModelInputs} from '../prediction/useModelInputs.js';
import {useRaceResults} from '../prediction/useRaceResults.js';
import {useTrainingActivities} from '../results/useTrainingActivities.js';
import {useToday} from '../useClock.js';
import {useDatabaseValue} from '../useDatabaseValue.js';
import {useRecords} from '../useRecords.js';
import {listGoals} from './listGoals.js';
import {downloadTracks, loadTerrainAbility} from './loadRunnerTraits.js';

export function useCalibration() {
  const inputs = useModelInputs(null);
  return useMemo(() => replayCalibration(inputs), [inputs]);
}

/** See `listFinishHistory`. */
export function useFinishHistory(maxCount) {
  const inputs = useModelInputs(null);
  return useMemo(() => listFinishHistory(inputs, maxCount), [inputs, maxCount]);
}

/** Totals of the last `weekCount` local weeks, ending with the current one. */
export function useRecentWeeks(weekCount) {
  const activities = useTrainingActivities();
  const today = useToday();
  return useMemo(() => {
    const fromDate = addCalendarDays(getWeekStartDate(today), -7 * (weekCount - 1));
    return summarizeWeeks({activities, fromDate, toDate: today});
  }, [activities, today, weekCount]);
}

/** `ability` is null until the first load. It reloads only while `isEnabled`, and keeps its value meanwhile. */
export function useTerrainAbility(isEnabled) {
  const runtime = useRuntime();
  const results = useRaceResults();
  const activities = useActivities();
  const cachedTracks = useRecords('cachedTrack');
  const [ability, setAbility] = useState(null);
  useEffect(() => {
    let isCurrent = true;
    if (isEnabled) loadTerrainAbility(runtime).then(loaded => isCurrent && setAbility(loaded));
    return () => {
      isCurrent = false;
    };
  }, [runtime, results, activities, cachedTracks, isEnabled]);
  return {ability, downloadRuns: () => downloadTracks(runtime, ability.remoteRuns)};
}

export function useGoals() {
  const today = useToday();
  return useDatabaseValue(database => listGoals(database, today));
}

/** Calls the memoised `listener(goals)` once for each batch of newly unlocked goals. */
export function useGoalUnlocks(listener) {
  const {goals} = useRuntime();
  useEffect(() => goals.store.subscribe(state => listener(state.unlockedGoals)), [goals, listener]);
}
