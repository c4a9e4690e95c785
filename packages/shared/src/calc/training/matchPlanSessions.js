import {listMembers} from '../activities/mergeActivities.js';
import {addCalendarDays, countCalendarDays, getLocalDate, getLocalTimeMs} from '../core/index.js';
import {getDiscipline, isOpenSession, isRunSession} from './planSessionKinds.js';
import {getVolumeWeight} from './summarizeWeeks.js';

const MIN_SAME_DAY_RATIO = 0.5;
const MAX_OTHER_DAY_DEVIATION = Math.log(1.25);
const MAX_DAYS_LATE = 2;
const COST_PER_DAY = 0.35;

const getDayKey = (date, item) => `${date}:${getDiscipline(item)}`;
const listMemberIds = activity => listMembers(activity).map(member => member.id);

/**
 * Pairs done `planSessions` with the grouped `activities` since `fromDate`. A session that was ticked by
 * hand, or whose activity is only on another phone, takes an activity of its own day.
 * Returns `{activitiesBySessionId, unplannedActivities}`; each activity has its local `date`.
 */
export function pairDoneSessions({planSessions, activities, fromDate}) {
  const fromMs = getLocalTimeMs(fromDate);
  const unpaired = new Set(
    activities
      .filter(activity => Date.parse(activity.startAt) >= fromMs)
      .map(activity => ({...activity, date: getLocalDate(activity.startAt)})),
  );
  const activitiesById = new Map(
    [...unpaired].flatMap(activity => listMemberIds(activity).map(id => [id, activity])),
  );
  const activitiesBySessionId = new Map();
  function pairSessions(findActivity) {
    for (const planSession of planSessions) {
      const activity =
        planSession.done && !activitiesBySessionId.has(planSession.id) && findActivity(planSession);
      if (unpaired.delete(activity)) activitiesBySessionId.set(planSession.id, activity);
    }
  }
  pairSessions(planSession => activitiesById.get(planSession.activityId));
  const activitiesByDay = new Map(
    [...unpaired].map(activity => [getDayKey(activity.date, activity), activity]),
  );
  pairSessions(planSession => activitiesByDay.get(getDayKey(planSession.date, planSession)));
  return {activitiesBySessionId, unplannedActivities: [...unpaired]};
}

/** `activities`, plus one activity as planned for each done session that has no recording on this phone. */
export function addTickedActivities({planSessions, activities, fromDate}) {
  const {activitiesBySessionId} = pairDoneSessions({planSessions, activities, fromDate});
  const tickedActivities = planSessions
    .filter(planSession => planSession.done && !activitiesBySessionId.has(planSession.id))
    .map(planSession => ({
      id: planSession.id,
      source: 'manual',
      kind: getDiscipline(planSession),
      startAt: new Date(
        getLocalTimeMs(planSession.date, isRunSession(planSession) ? '08:00' : '20:00'),
      ).toISOString(),
      distanceM: planSession.targetDistanceM ?? 0,
      movingTimeS: planSession.targetDurationS ?? 0,
      elevGainM: planSession.targetElevGainM ?? 0,
      elevLossM: planSession.targetElevGainM ?? 0,
      isUnmeasured: true,
    }));
  return [...activities, ...tickedActivities];
}

/** Lower is a closer match; Infinity is no match. */
function computeMatchCost(planSession, activity, today) {
  if (getDiscipline(planSession) !== getDiscipline(activity)) return Infinity;
  const daysLate = countCalendarDays(planSession.date, activity.date);
  // An extra run on a rest day must not tick tomorrow's workout, but a long run may be done a day early.
  const minDaysLate = planSession.date < today || planSession.kind === 'long' ? -1 : 0;
  if (daysLate < minDaysLate) return Infinity;

  const weight = isRunSession(planSession) ? getVolumeWeight(activity) : 1;
  const ratios = [
    (weight * activity.movingTimeS) / planSession.targetDurationS,
    (weight * activity.distanceM) / planSession.targetDistanceM,
  ].filter(Number.isFinite);
  const deviation = Math.min(...ratios.map(ratio => Math.abs(Math.log(ratio))));
  const isMatch =
    daysLate === 0
      ? Math.max(...ratios) >= MIN_SAME_DAY_RATIO
      : deviation <= MAX_OTHER_DAY_DEVIATION;
  return isMatch ? deviation + COST_PER_DAY * Math.abs(daysLate) : Infinity;
}

/** `{sessionId, activityId}` for each open session that an activity without a session completes. */
export function matchActivitiesToPlanSessions({planSessions, activities, fromDate, today}) {
  const linkedIds = new Set(planSessions.map(planSession => planSession.activityId));
  const freeActivities = pairDoneSessions({
    planSessions,
    activities,
    fromDate,
  }).unplannedActivities.filter(activity => !listMemberIds(activity).some(id => linkedIds.has(id)));
  const openSessions = planSessions.filter(
    planSession =>
      isOpenSession(planSession) &&
      !planSession.activityId &&
      countCalendarDays(today, planSession.date) <= 1,
  );
  const used = new Set();
  return freeActivities
    .flatMap(activity => {
      const [firstDate, lastDate] = [-MAX_DAYS_LATE, 1].map(offset =>
        addCalendarDays(activity.date, offset),
      );
      return openSessions
        .filter(({date}) => date >= firstDate && date <= lastDate)
        .map(planSession => ({
          planSession,
          activity,
          cost: computeMatchCost(planSession, activity, today),
        }))
        .filter(({cost}) => cost < Infinity);
    })
    .sort((left, right) => left.cost - right.cost)
    .filter(
      ({planSession, activity}) =>
        !used.has(planSession) && !used.has(activity) && used.add(planSession).add(activity),
    )
    .map(({planSession, activity}) => ({sessionId: planSession.id, activityId: activity.id}));
}
