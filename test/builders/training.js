import {addCalendarDays, getLocalTimeMs} from '@ridgepace/shared';
import {buildActivity} from './records.js';

const PLAN_ID = 'plan-1';
const REVISION_KEY = '1.test';

export function buildPlanSettings(fields) {
  return {
    format: 'full',
    targetRaceId: null,
    availableDays: [0, 1, 2, 3, 4, 5, 6],
    longRunDay: 5,
    ...fields,
  };
}

/**
 * Seed records of an active plan that holds exactly `planSessions`. Each needs a `date` and may set any
 * other session field; the ids default to `planSession-1`, `planSession-2` and so on.
 */
export function buildPlanRecords(planSessions, planFields) {
  const [startDate] = planSessions.map(planSession => planSession.date).sort();
  const plan = {
    id: PLAN_ID,
    number: 1,
    startDate,
    status: 'active',
    revisions: [{key: REVISION_KEY, fromDate: startDate}],
    ...buildPlanSettings(planFields),
  };
  return [
    {type: 'trainingPlan', fields: plan},
    ...planSessions.map(({kind = 'easy', ...fields}, index) => ({
      type: 'planSession',
      fields: {
        id: `session-${index + 1}`,
        planId: PLAN_ID,
        revisionKey: REVISION_KEY,
        kind,
        workout: kind,
        phase: 'base',
        targetDurationS: 1800,
        ...(kind !== 'strength' && {
          targetDistanceM: 5000,
          steps: [{kind: 'run', distanceM: 5000}],
        }),
        ...fields,
      },
    })),
  ];
}

/** A run at local noon on `date`. `paceS` is seconds per effort km. */
export function buildRunOn(date, distanceM, {paceS = 360, gainMPerKm = 0, ...fields} = {}) {
  const elevGainM = (gainMPerKm * distanceM) / 1000;
  return buildActivity({
    startAt: new Date(getLocalTimeMs(date, '12:00')).toISOString(),
    distanceM,
    elevGainM,
    elevLossM: elevGainM,
    movingTimeS: Math.round((distanceM / 1000 + elevGainM / 80) * paceS),
    ...fields,
  });
}

/** The 28 days before `startDate`, repeating `dailyKm`, which has one entry for each of seven days. */
export function buildTrainingHistory(startDate, dailyKm, options) {
  return Array.from({length: 28}, (_, index) => index)
    .filter(index => dailyKm[index % 7] > 0)
    .map(index =>
      buildRunOn(addCalendarDays(startDate, index - 28), dailyKm[index % 7] * 1000, options),
    );
}
