import {
  addCalendarDays,
  getLocalDate,
  getWeekStartDate,
  matchActivitiesToPlanSessions,
  revisePlan,
} from '@ridgepace/shared';

const PAST_WEEK_COUNT = 2;
const PLAN_ID = 'plan-1';
const REVISION_KEY = '1.seed';
// The seed activities fall on Tuesday to Sunday, with the long run on Saturday.
const SETTINGS = {
  format: 'full',
  targetRaceId: 'seed-target-race',
  availableDays: [1, 2, 3, 4, 5, 6],
  longRunDay: 5,
};

/** A plan in its third week. The activities in `records` complete its past runs. */
export function createTrainingPlanSeed({nowMs, records}) {
  const [activities, races, results] = ['activity', 'race', 'raceResult'].map(type =>
    records.filter(record => record.type === type).map(record => record.fields),
  );
  const today = getLocalDate(nowMs);
  const startDate = addCalendarDays(getWeekStartDate(today), -7 * PAST_WEEK_COUNT);
  const {basis, planSessions} = revisePlan({
    plan: null,
    planSessions: [],
    activities: activities.filter(activity => getLocalDate(activity.startAt) < startDate),
    races,
    results,
    today: startDate,
    settings: SETTINGS,
    cause: 'created',
  });
  const matches = matchActivitiesToPlanSessions({
    planSessions,
    activities,
    fromDate: startDate,
    today,
  });
  return [
    {
      type: 'trainingPlan',
      fields: {
        id: PLAN_ID,
        number: 1,
        status: 'active',
        startDate,
        ...SETTINGS,
        basis,
        revisions: [{key: REVISION_KEY, fromDate: startDate}],
      },
    },
    ...planSessions.map(planSession => {
      const activityId =
        matches.find(match => match.sessionId === planSession.id)?.activityId ?? null;
      const isTicked = planSession.kind === 'strength' && planSession.date < today;
      return {
        type: 'planSession',
        fields: {
          ...planSession,
          ...((activityId || isTicked) && {activityId, done: true, isEdited: true}),
          id: `${PLAN_ID}:${REVISION_KEY}:${planSession.id}`,
          planId: PLAN_ID,
          revisionKey: REVISION_KEY,
        },
      };
    }),
  ];
}
