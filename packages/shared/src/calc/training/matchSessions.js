import {listMembers} from '../activities/mergeActivities.js';
import {addCalendarDays, countCalendarDays, getLocalDate, getLocalTimeMs} from '../core/index.js';
import {getDiscipline, isOpenSession, isRunSession} from './sessionKinds.js';
import {getVolumeWeight} from './summarizeWeeks.js';

const MIN_SAME_DAY_RATIO = 0.5;
const MAX_OTHER_DAY_DEVIATION = Math.log(1.25);
const MAX_DAYS_LATE = 2;
const COST_PER_DAY = 0.35;

const getDayKey = (date, item) => `${date}:${getDiscipline(item)}`;
const listMemberIds = activity => listMembers(activity).map(member => member.id);

/**
 * Pairs done `sessions` with the grouped `activities` since `fromDate`. A session that was ticked by
 * hand, or whose activity is only on another phone, takes an activity of its own day.
 * Returns `{activitiesBySessionId, unplannedActivities}`; each activity has its local `date`.
 */
export function pairDoneSessions({sessions, activities, fromDate}) {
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
    for (const session of sessions) {
      const activity =
        session.done && !activitiesBySessionId.has(session.id) && findActivity(session);
      if (unpaired.delete(activity)) activitiesBySessionId.set(session.id, activity);
    }
  }
  pairSessions(session => activitiesById.get(session.activityId));
  const activitiesByDay = new Map(
    [...unpaired].map(activity => [getDayKey(activity.date, activity), activity]),
  );
  pairSessions(session => activitiesByDay.get(getDayKey(session.date, session)));
  return {activitiesBySessionId, unplannedActivities: [...unpaired]};
}

/** `activities`, plus one activity as planned for each done session that has no recording on this phone. */
export function addTickedActivities({sessions, activities, fromDate}) {
  const {activitiesBySessionId} = pairDoneSessions({sessions, activities, fromDate});
  const tickedActivities = sessions
    .filter(session => session.done && !activitiesBySessionId.has(session.id))
    .map(session => ({
      id: session.id,
      source: 'manual',
      kind: getDiscipline(session),
      startAt: new Date(
        getLocalTimeMs(session.date, isRunSession(session) ? '08:00' : '20:00'),
      ).toISOString(),
      distanceM: session.targetDistanceM ?? 0,
      movingTimeS: session.targetDurationS ?? 0,
      elevGainM: session.targetElevGainM ?? 0,
      elevLossM: session.targetElevGainM ?? 0,
      isUnmeasured: true,
    }));
  return [...activities, ...tickedActivities];
}

/** Lower is a closer match; Infinity is no match. */
function computeMatchCost(session, activity, today) {
  if (getDiscipline(session) !== getDiscipline(activity)) return Infinity;
  const daysLate = countCalendarDays(session.date, activity.date);
  // An extra run on a rest day must not tick tomorrow's workout, but a long run may be done a day early.
  const minDaysLate = session.date < today || session.kind === 'long' ? -1 : 0;
  if (daysLate < minDaysLate) return Infinity;

  const weight = isRunSession(session) ? getVolumeWeight(activity) : 1;
  const ratios = [
    (weight * activity.movingTimeS) / session.targetDurationS,
    (weight * activity.distanceM) / session.targetDistanceM,
  ].filter(Number.isFinite);
  const deviation = Math.min(...ratios.map(ratio => Math.abs(Math.log(ratio))));
  const isMatch =
    daysLate === 0
      ? Math.max(...ratios) >= MIN_SAME_DAY_RATIO
      : deviation <= MAX_OTHER_DAY_DEVIATION;
  return isMatch ? deviation + COST_PER_DAY * Math.abs(daysLate) : Infinity;
}

/** `{sessionId, activityId}` for each open session that an activity without a session completes. */
export function matchActivitiesToSessions({sessions, activities, fromDate, today}) {
  const linkedIds = new Set(sessions.map(session => session.activityId));
  const freeActivities = pairDoneSessions({
    sessions,
    activities,
    fromDate,
  }).unplannedActivities.filter(activity => !listMemberIds(activity).some(id => linkedIds.has(id)));
  const openSessions = sessions.filter(
    session =>
      isOpenSession(session) && !session.activityId && countCalendarDays(today, session.date) <= 1,
  );
  const used = new Set();
  return freeActivities
    .flatMap(activity => {
      const [firstDate, lastDate] = [-MAX_DAYS_LATE, 1].map(offset =>
        addCalendarDays(activity.date, offset),
      );
      return openSessions
        .filter(({date}) => date >= firstDate && date <= lastDate)
        .map(session => ({session, activity, cost: computeMatchCost(session, activity, today)}))
        .filter(({cost}) => cost < Infinity);
    })
    .sort((left, right) => left.cost - right.cost)
    .filter(
      ({session, activity}) =>
        !used.has(session) && !used.has(activity) && used.add(session).add(activity),
    )
    .map(({session, activity}) => ({sessionId: session.id, activityId: activity.id}));
}
