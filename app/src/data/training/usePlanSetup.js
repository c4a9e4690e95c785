import {useMemo} from 'react';
import {MIN_AVAILABLE_DAY_COUNT, assessPlanReadiness, summarizePlanWeeks} from '@ridgepace/shared';
import {useActivities} from '../activities/useActivities.js';
import {useRuntime} from '../contexts.js';
import {useToday} from '../useClock.js';
import {useRecords} from '../useRecords.js';
import {buildRevision} from './planRevisions.js';
import {readPlanState} from './planState.js';

/** The races that a plan can lead to, soonest first. */
export function useTargetRaces() {
  const today = useToday();
  const results = useRecords('raceResult');
  return useRecords('race')
    .filter(race => race.date > today && !results.some(result => result.id === race.id))
    .sort((left, right) => left.date.localeCompare(right.date));
}

/** What saving these settings would plan: `{weeks, baseline, readiness}`, or null if they are invalid. */
export function usePlanPreview({format, targetRaceId, availableDays, longRunDay}) {
  const runtime = useRuntime();
  const activities = useActivities();

  return useMemo(() => {
    if (availableDays.length < MIN_AVAILABLE_DAY_COUNT) return null;
    const state = readPlanState(runtime, activities);
    const settings = {format, targetRaceId, availableDays, longRunDay};
    const {planSessions, basis} = buildRevision(runtime.database, state, {settings});
    const {race, baseline} = basis;
    const weeks = summarizePlanWeeks({planSessions, fromDate: state.today});
    const hasReadiness = race && format !== 'strength';
    return {
      weeks,
      baseline,
      readiness: hasReadiness
        ? assessPlanReadiness({race, baseline, weeks, today: state.today})
        : null,
    };
  }, [runtime, activities, format, targetRaceId, availableDays, longRunDay]);
}
