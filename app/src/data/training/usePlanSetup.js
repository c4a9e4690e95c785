import {useMemo} from 'react';
import {MIN_AVAILABLE_DAY_COUNT, summarizePlanWeeks} from '@ridgepace/shared';
import {useRuntime} from '../contexts.js';
import {hasCompleteHistory} from './adaptPlan.js';
import {buildRevision} from './planRevisions.js';
import {assessRaceReadiness} from './raceReadiness.js';
import {usePlanState} from './useTraining.js';

/** The races that a plan can lead to, soonest first. */
export function useTargetRaces() {
  const {races, results, today} = usePlanState();
  return races.filter(race => race.date > today && !results.some(result => result.id === race.id));
}

/** What saving these settings would plan: `{weeks, baseline, readiness}`, or null if they are invalid. */
export function usePlanPreview({format, targetRaceId, availableDays, longRunDay, hillAccess}) {
  const runtime = useRuntime();
  const state = usePlanState();

  return useMemo(() => {
    if (availableDays.length < MIN_AVAILABLE_DAY_COUNT) return null;
    const {planSessions, basis} = buildRevision(runtime.database, state, {
      settings: {format, targetRaceId, availableDays, longRunDay, hillAccess},
      isHistoryComplete: hasCompleteHistory(runtime, state),
    });
    const {race, baseline} = basis;
    return {
      weeks: summarizePlanWeeks({planSessions, fromDate: state.today}),
      baseline,
      readiness:
        race && assessRaceReadiness(runtime, {...state, plan: {basis, format}, planSessions}, race),
    };
  }, [runtime, state, format, targetRaceId, availableDays, longRunDay, hillAccess]);
}
