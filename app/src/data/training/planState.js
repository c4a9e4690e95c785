import {
  addTickedActivities,
  getLocalDate,
  selectActivePlan,
  selectPlanSessions,
} from '@ridgepace/shared';
import {listActivities} from '../activities/listActivities.js';

const viewsByDatabase = new WeakMap();

/** `{plan, sessions}` of the active plan; `plan` is null without one. The object is referentially stable. */
export function getActivePlan(database) {
  const planRecords = database.listRecords('trainingPlan');
  const sessionRecords = database.listRecords('planSession');
  const cached = viewsByDatabase.get(database);
  if (cached?.planRecords === planRecords && cached.sessionRecords === sessionRecords)
    return cached.view;

  const plan = selectActivePlan(planRecords);
  const view = {plan, sessions: plan ? selectPlanSessions(plan, sessionRecords) : []};
  viewsByDatabase.set(database, {planRecords, sessionRecords, view});
  return view;
}

/** The input of the shared revision functions, from the loaded records. */
export function readPlanState({database, services}, activities = listActivities(database)) {
  const {plan, sessions} = getActivePlan(database);
  return {
    plan,
    sessions,
    activities: plan
      ? addTickedActivities({sessions, activities, fromDate: plan.startDate})
      : activities,
    races: database.listRecords('race'),
    results: database.listRecords('raceResult'),
    today: getLocalDate(services.clock.getNowMs()),
  };
}
