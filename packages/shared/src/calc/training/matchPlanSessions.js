import {listMembers} from '../activities/mergeActivities.js';
import {addCalendarDays, countCalendarDays, getLocalDate, getLocalTimeMs} from '../core/index.js';
import {getDiscipline, isLongDay, isOpenSession, isRunSession} from './planSessionKinds.js';
import {getVolumeWeight} from './summarizeWeeks.js';

const MIN_SAME_DAY_RATIO = 0.5;
const MAX_OTHER_DAY_DEVIATION = Math.log(1.25);
const MAX_DAYS_LATE = 2;
const COST_PER_DAY = 0.35;

const listMemberIds = activity => listMembers(activity).map(member => member.id);

/** The sizes of `activity` relative to the duration and the distance of `planSession`. */
function listSizeRatios(planSession, activity) {
  const isWeighted = isRunSession(planSession) && !isLongDay(planSession);
  const weight = isWeighted ? getVolumeWeight(activity) : 1;
  return [
    (weight * activity.movingTimeS) / planSession.targetDurationS,
    (weight * activity.distanceM) / planSession.targetDistanceM,
  ].filter(Number.isFinite);
}

const measureDeviation = (planSession, activity) =>
  Math.min(...listSizeRatios(planSession, activity).map(ratio => Math.abs(Math.log(ratio))));

/** Whether `activity` is enough to be the workout `planSession`. */
export const coversPlanSession = (activity, planSession) =>
  getDiscipline(activity) === getDiscipline(planSession) &&
  Math.max(...listSizeRatios(planSession, activity)) >= MIN_SAME_DAY_RATIO;

/**
 * Pairs done `planSessions` with the grouped `activities` since `fromDate`. A session that was ticked by
 * hand, or whose activity is only on another phone, takes an activity of its own day that covers it.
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
  pairSessions(
    planSession =>
      [...unpaired]
        .filter(
          activity =>
            activity.date === planSession.date && coversPlanSession(activity, planSession),
        )
        .sort(
          (left, right) =>
            measureDeviation(planSession, left) - measureDeviation(planSession, right),
        )[0],
  );
  return {activitiesBySessionId, unplannedActivities: [...unpaired]};
}

/** `planSessions` as activities. Their start is nominal, so each is marked as separate from its neighbours. */
export function convertToActivities(planSessions, activities) {
  const idsByDate = new Map();
  const addIds = (date, ids) => idsByDate.set(date, [...(idsByDate.get(date) ?? []), ...ids]);
  for (const {id, date} of planSessions) addIds(date, [id]);
  const [firstDate] = [...idsByDate.keys()].sort();
  const marginDate = firstDate && addCalendarDays(firstDate, -1);
  for (const activity of activities) {
    if (activity.startAt >= marginDate)
      addIds(getLocalDate(activity.startAt), listMemberIds(activity));
  }
  return planSessions.map(planSession => ({
    id: planSession.id,
    source: 'manual',
    kind: getDiscipline(planSession),
    startAt: new Date(getLocalTimeMs(planSession.date, '08:00')).toISOString(),
    distanceM: planSession.targetDistanceM ?? 0,
    movingTimeS: planSession.targetDurationS ?? 0,
    elevGainM: planSession.targetElevGainM ?? 0,
    elevLossM: planSession.targetElevGainM ?? 0,
    isUnmeasured: true,
    separateIds: idsByDate.get(planSession.date),
  }));
}

/** GPS misses climbing on stairs or a treadmill, so it counts as planned as far as the elapsed time reached. */
function addIndoorClimbing(activity, planSession) {
  const {kind, steps, targetDistanceM, targetDurationS, targetElevGainM} = planSession;
  const elapsedS = Math.min(targetDurationS, activity.elapsedTimeS ?? activity.movingTimeS);
  // A long run climbs in its last step.
  const climbS = kind === 'long' ? steps.at(-1).durationS : targetDurationS;
  const gainM = (1 - (targetDurationS - elapsedS) / climbS) * targetElevGainM;
  if (!(gainM > activity.elevGainM)) return activity;
  return {
    ...activity,
    distanceM: Math.max(activity.distanceM, (targetDistanceM * elapsedS) / targetDurationS),
    movingTimeS: Math.max(activity.movingTimeS, elapsedS),
    elevGainM: gainM,
  };
}

const isHikedLongDay = ({kind}, planSession) => kind === 'hike' && isLongDay(planSession);

/** The run or hike `activity` as the training that `planSession` made of it. */
function creditActivity({members, ...activity}, planSession) {
  const {venue, targetDistanceM, targetDurationS, targetElevGainM} = planSession;
  if (isHikedLongDay(activity, planSession)) activity.kind = 'trail';
  if (!activity.isIndoor) return venue ? addIndoorClimbing(activity, planSession) : activity;
  const share = Math.min(1, activity.movingTimeS / targetDurationS);
  return {
    ...activity,
    distanceM: activity.distanceM || share * targetDistanceM,
    elevGainM: activity.elevGainM || (venue ? share * targetElevGainM : 0),
  };
}

/**
 * `activities`, plus one activity as planned for each done session that has no recording on this phone.
 * A hike that was a long day counts as a trail run, and what GPS could not measure as planned.
 */
export function addTickedActivities({planSessions, activities, fromDate}) {
  const {activitiesBySessionId} = pairDoneSessions({planSessions, activities, fromDate});
  const doneSessions = planSessions.filter(({done}) => done);
  const replacements = new Map();
  for (const planSession of doneSessions.filter(isRunSession)) {
    const activity = activitiesBySessionId.get(planSession.id);
    if (
      activity &&
      (activity.isIndoor || planSession.venue || isHikedLongDay(activity, planSession))
    )
      replacements.set(activity.id, creditActivity(activity, planSession));
  }
  const unrecordedSessions = doneSessions.filter(({id}) => !activitiesBySessionId.has(id));
  return [
    ...activities.map(activity => replacements.get(activity.id) ?? activity),
    ...convertToActivities(unrecordedSessions, activities),
  ];
}

/** Lower is a closer match; Infinity is no match. */
function computeMatchCost(planSession, activity, today) {
  if (getDiscipline(planSession) !== getDiscipline(activity)) return Infinity;
  const daysLate = countCalendarDays(planSession.date, activity.date);
  // An extra run on a rest day must not tick tomorrow's workout, but a long run may be done a day early.
  const minDaysLate = planSession.date < today || planSession.kind === 'long' ? -1 : 0;
  if (daysLate < minDaysLate) return Infinity;

  const deviation = measureDeviation(planSession, activity);
  const isMatch =
    daysLate === 0
      ? coversPlanSession(activity, planSession)
      : deviation <= MAX_OTHER_DAY_DEVIATION;
  return isMatch ? deviation + COST_PER_DAY * Math.abs(daysLate) : Infinity;
}

/** `{sessionId, activityId}` for each open session that an activity without a session completes. */
export function matchActivitiesToPlanSessions({planSessions, activities, fromDate, today}) {
  // An activity whose tick the runner undid stays linked, so that it is not matched again.
  const linkedIds = new Set(
    planSessions.flatMap(({activityId, rejectedActivityIds = []}) => [
      activityId,
      ...rejectedActivityIds,
    ]),
  );
  const freeActivities = pairDoneSessions({
    planSessions,
    activities,
    fromDate,
  }).unplannedActivities.filter(activity => !listMemberIds(activity).some(id => linkedIds.has(id)));
  const openSessions = planSessions.filter(
    planSession => isOpenSession(planSession) && countCalendarDays(today, planSession.date) <= 1,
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
