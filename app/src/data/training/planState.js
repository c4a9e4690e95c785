import {
  addTickedActivities,
  getLocalDate,
  selectActivePlan,
  selectPlanSessions,
} from '@ridgepace/shared';
import {listActivities} from '../activities/listActivities.js';
import {memoizeByRecords} from '../recordChanges.js';

/** `{plan, planSessions}` of the active plan; `plan` is null without one. The object is referentially stable. */
export const getActivePlan = memoizeByRecords(['trainingPlan', 'planSession'], database => {
  const plan = selectActivePlan(database.listRecords('trainingPlan'));
  return {
    plan,
    planSessions: plan ? selectPlanSessions(plan, database.listRecords('planSession')) : [],
  };
});

/** The input of the shared revision functions, from the loaded records. */
export function readPlanState({database, services}, activities = listActivities(database)) {
  const {plan, planSessions} = getActivePlan(database);
  return {
    plan,
    planSessions,
    activities: plan
      ? addTickedActivities({planSessions, activities, fromDate: plan.startDate})
      : activities,
    races: database.listRecords('race'),
    results: database.listRecords('raceResult'),
    today: getLocalDate(services.clock.getNowMs()),
  };
}
