import {
  addTickedActivities,
  getLocalDate,
  isExcusedSession,
  selectActivePlan,
  selectPlanSessions,
} from '@ridgepace/shared';
import {memoizeByRecords} from '../recordChanges.js';
import {listTrainingActivities} from '../results/trainingActivities.js';

export const PLAN_TYPES = ['trainingPlan', 'planSession', 'absence'];
export const STATE_TYPES = [
  ...PLAN_TYPES,
  'activity',
  'activityFlag',
  'race',
  'racePriority',
  'raceResult',
];

/** `{plan, planSessions}` of the active plan; `plan` is null without one. The object is referentially stable. */
export const getActivePlan = memoizeByRecords(PLAN_TYPES, database => {
  const plan = selectActivePlan(database.listRecords('trainingPlan'));
  const absences = database.listRecords('absence');
  const planSessions = plan ? selectPlanSessions(plan, database.listRecords('planSession')) : [];
  return {
    plan,
    planSessions: planSessions.filter(planSession => !isExcusedSession(planSession, absences)),
  };
});

/** The races in date order, each with the `priority` that the runner chose, if any. */
const listSeasonRaces = memoizeByRecords(['race', 'racePriority'], database =>
  database
    .listRecords('race')
    .map(race => ({...race, priority: database.getRecord('racePriority', race.id)?.priority}))
    .sort((left, right) => left.date.localeCompare(right.date)),
);

/** The input of the shared revision functions on `today`, from the loaded records. It is referentially stable. */
export const getPlanState = memoizeByRecords(STATE_TYPES, (database, today) => {
  const {plan, planSessions} = getActivePlan(database);
  const activities = listTrainingActivities(database);
  return {
    plan,
    planSessions,
    activities: plan
      ? addTickedActivities({planSessions, activities, fromDate: plan.startDate})
      : activities,
    races: listSeasonRaces(database),
    results: database.listRecords('raceResult'),
    absences: database.listRecords('absence'),
    today,
  };
});

export const readPlanState = ({database, services}) =>
  getPlanState(database, getLocalDate(services.clock.getNowMs()));
