import {
  ALL_WEEKDAYS,
  addCalendarDays,
  addTickedActivities,
  assessPlanReadiness,
  countCalendarDays,
  pairDoneSessions,
  summarizePlanWeeks,
} from '@ridgepace/shared';
import {useCallback, useMemo} from 'react';
import {useActivities} from '../activities/useActivities.js';
import {useRuntime} from '../contexts.js';
import {LOADED_DAY_COUNT} from '../storage/openUserDatabase.js';
import {useAsyncValue} from '../useAsyncValue.js';
import {useRecords} from '../useRecords.js';

// A race further from the last session lies beyond the weeks planned so far.
const MAX_DAYS_FROM_END_TO_RACE = 21;

/** The `weeks` of `plan`. `listDays(week)` gives seven `{date, planSessions, races, activities}`. */
export function usePlanCalendar({plan, planSessions, today}) {
  const {database} = useRuntime();
  const activities = useActivities();
  const races = useRecords('race');
  const hasUnloadedWeeks = countCalendarDays(plan.startDate, today) > LOADED_DAY_COUNT;
  useAsyncValue(
    useCallback(
      () => hasUnloadedWeeks && database.loadAllRecords('planSession'),
      [database, hasUnloadedWeeks],
    ),
  );

  return useMemo(() => {
    const {startDate: fromDate, basis, format} = plan;
    const race = races.find(({id}) => id === basis?.race?.id) ?? null;
    const {activitiesBySessionId, unplannedActivities} = pairDoneSessions({
      planSessions,
      activities,
      fromDate,
    });
    const weeks = summarizePlanWeeks({
      planSessions,
      activities: addTickedActivities({planSessions, activities, fromDate}),
      fromDate,
      toDate:
        race && countCalendarDays(basis.endDate, race.date) <= MAX_DAYS_FROM_END_TO_RACE
          ? race.date
          : today,
    });
    return {
      race,
      weeks,
      activitiesBySessionId,
      readiness:
        race && format !== 'strength'
          ? assessPlanReadiness({race, baseline: basis.baseline, weeks, today})
          : null,
      listDays: week =>
        ALL_WEEKDAYS.map(weekday => {
          const date = addCalendarDays(week.weekStartDate, weekday);
          const isOnDate = item => item.date === date;
          return {
            date,
            planSessions: week.planSessions.filter(isOnDate),
            races: races.filter(isOnDate),
            activities: unplannedActivities.filter(isOnDate),
          };
        }),
    };
  }, [plan, planSessions, activities, races, today]);
}
