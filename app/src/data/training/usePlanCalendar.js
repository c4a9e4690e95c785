import {
  ALL_WEEKDAYS,
  addCalendarDays,
  countCalendarDays,
  findAbsence,
  pairDoneSessions,
  summarizePlanWeeks,
} from '@ridgepace/shared';
import {useCallback, useMemo} from 'react';
import {useActivities} from '../activities/useActivities.js';
import {useRuntime} from '../contexts.js';
import {LOADED_DAY_COUNT} from '../storage/openUserDatabase.js';
import {useAsyncValue} from '../useAsyncValue.js';
import {isWithinPlan} from './raceReadiness.js';
import {usePlanState} from './useTraining.js';

/** The `weeks` of `plan`. `listDays(week)` gives seven `{date, planSessions, races, activities, absence}`. */
export function usePlanCalendar(plan) {
  const {database} = useRuntime();
  const activities = useActivities();
  const state = usePlanState();
  const {today} = state;
  const hasUnloadedWeeks = countCalendarDays(plan.startDate, today) > LOADED_DAY_COUNT;
  useAsyncValue(
    useCallback(
      () => hasUnloadedWeeks && database.loadAllRecords('planSession'),
      [database, hasUnloadedWeeks],
    ),
  );

  return useMemo(() => {
    const {startDate: fromDate, basis} = plan;
    const {planSessions, races, absences} = state;
    const race = races.find(({id}) => id === basis?.race?.id) ?? null;
    const {activitiesBySessionId, unplannedActivities} = pairDoneSessions({
      planSessions,
      activities,
      fromDate,
    });
    const weeks = summarizePlanWeeks({
      planSessions,
      activities: state.activities,
      fromDate,
      // The race's record is ahead of the basis until the plan has been revised.
      toDate: race && isWithinPlan(basis, basis.race) ? basis.race.date : today,
    });
    return {
      race,
      weeks,
      activitiesBySessionId,
      listDays: week =>
        ALL_WEEKDAYS.map(weekday => {
          const date = addCalendarDays(week.weekStartDate, weekday);
          const isOnDate = item => item.date === date;
          return {
            date,
            planSessions: week.planSessions.filter(isOnDate),
            races: races.filter(isOnDate),
            activities: unplannedActivities.filter(isOnDate),
            absence: findAbsence(absences, date),
          };
        }),
    };
  }, [plan, state, activities, today]);
}
