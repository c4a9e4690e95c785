import {listMembers} from '../activities/mergeActivities.js';
import {addCalendarDays, countCalendarDays, getWeekStartDate} from '../core/index.js';
import {listPlanEmphases} from './emphases.js';
import {generateTrainingPlan} from './generateTrainingPlan.js';
import {selectPlanRaces} from './planInputs.js';
import {findSpacingConflict, getSlotKey} from './planSessions.js';
import {findRecentBreak} from './recentBreak.js';
import {getDiscipline, isKeySession} from './planSessionKinds.js';
import {classifyTrainingGap, computeResumedLoad} from './startingPoint.js';
import {summarizeHistory} from './summarizeHistory.js';

// Activities of these sources do not sync, so each phone has only those that it imported itself.
export const IMPORT_SOURCES = ['strava', 'health'];
const SOURCE_EVIDENCE_SESSION_COUNT = 10;

/** The import sources through which the runner's recent workouts reached the plan, on any phone. */
export function listPlanSources({plan, planSessions}) {
  const activityIds = planSessions
    .filter(planSession => planSession.done && planSession.activityId)
    .slice(-SOURCE_EVIDENCE_SESSION_COUNT)
    .map(planSession => planSession.activityId);
  return IMPORT_SOURCES.filter(
    source =>
      plan.basis?.sources.includes(source) || activityIds.some(id => id.startsWith(`${source}:`)),
  );
}

const listActivitySources = activities =>
  IMPORT_SOURCES.filter(source =>
    activities.some(activity => listMembers(activity).some(member => member.source === source)),
  );

/** The 28-day mean counts a break as weeks without volume, so the load that it resumed at is a minimum. */
function raiseToResumedLoad(baseline, {recentBreak, activities, planRaces}) {
  if (!recentBreak) return baseline;
  const {startDate, gapClass} = recentBreak;
  const before = summarizeHistory({activities, startDate, ...planRaces}).baseline;
  const load = computeResumedLoad(before, gapClass);
  return load.weekM > baseline.weekM ? {...baseline, ...load} : baseline;
}

function selectBaseline({basis, activities, planRaces, fromDate, missedDayCount, recentBreak}) {
  const isRestart = classifyTrainingGap(missedDayCount) === 'restart';
  const startDate = addCalendarDays(fromDate, isRestart ? 0 : -missedDayCount);
  const {baseline, recentActivities} = summarizeHistory({activities, startDate, ...planRaces});
  const presentSources = listActivitySources(activities);
  const lacksSource = basis?.sources.some(source => !presentSources.includes(source));
  if (lacksSource && !isRestart && basis.baseline.weekM > baseline.weekM) {
    // The race pace belongs to the earlier target.
    const {race, ...paces} = basis.baseline.paces;
    return {baseline: {...basis.baseline, paces, isAssumed: true}, sources: basis.sources};
  }
  return {
    baseline: raiseToResumedLoad(baseline, {recentBreak, activities, planRaces}),
    sources: listActivitySources(recentActivities),
  };
}

/** A runner who has fallen behind or had a long break does not continue from a week before that. */
function selectResumeAfterDate({plan, reason, today, recentBreak}) {
  if (reason === 'behindPlan') return addCalendarDays(today, -14);
  return recentBreak?.gapClass === 'reduce' ? recentBreak.startDate : plan.startDate;
}

const getRole = planSession =>
  isKeySession(planSession) ? `key:${planSession.kind === 'long'}` : getDiscipline(planSession);

/** Drops each new session that a kept one replaces, or that would be too close to a kept one. */
function omitReplacedSessions(newSessions, {planSessions, keptSessions, fromDate}) {
  // The first of a week's two hard runs does not replace the second.
  const isLastOfWeek = kept =>
    !planSessions.some(
      other =>
        other.plannedDate >= fromDate &&
        getRole(other) === getRole(kept) &&
        getWeekStartDate(other.plannedDate) === getWeekStartDate(kept.plannedDate),
    );
  const keptSlots = new Set(keptSessions.map(getSlotKey));
  const omitted = new Set(
    newSessions.filter(planSession => keptSlots.has(getSlotKey(planSession))),
  );
  const replaced = new Set();
  for (const kept of keptSessions.filter(
    planSession =>
      planSession.plannedDate >= fromDate ||
      (isKeySession(planSession) && isLastOfWeek(planSession)),
  )) {
    const getOffset = planSession =>
      Math.abs(countCalendarDays(kept.plannedDate, planSession.date));
    const [counterpart] = newSessions
      .filter(
        planSession =>
          getRole(planSession) === getRole(kept) &&
          getOffset(planSession) < 7 &&
          !replaced.has(planSession),
      )
      .filter(
        planSession => getWeekStartDate(planSession.date) === getWeekStartDate(kept.plannedDate),
      )
      .sort((left, right) => getOffset(left) - getOffset(right));
    replaced.add(counterpart);
  }
  return newSessions.filter(
    planSession =>
      !omitted.has(planSession) &&
      !replaced.has(planSession) &&
      !findSpacingConflict(planSession, planSession.date, keptSessions),
  );
}

/**
 * Generates the sessions from `today` for `settings`: `{format, targetRaceId, availableDays, longRunDay}`.
 * `plan` and its `planSessions` are omitted for a new plan. Returns `{basis, planSessions}`.
 */
export function revisePlan({
  plan,
  planSessions = [],
  settings,
  activities,
  races,
  results,
  today,
  reason,
  missedDayCount = 0,
  age,
  traits,
}) {
  const {format, targetRaceId, availableDays, longRunDay} = settings;
  const basis = plan?.basis;
  const planRaces = selectPlanRaces({targetRaceId, races, results, fromDate: today});
  const recentBreak =
    plan && missedDayCount === 0 ? findRecentBreak({plan, activities, today}) : null;
  const {baseline, sources} = selectBaseline({
    basis,
    recentBreak,
    activities,
    planRaces,
    fromDate: today,
    missedDayCount,
  });
  const phaseStartDate =
    basis && basis.race?.id === planRaces.race?.id ? basis.phaseStartDate : today;
  const newSessions = generateTrainingPlan({
    ...planRaces,
    activities,
    format,
    startDate: today,
    availableDays,
    longRunDay,
    age,
    traits,
    baseline,
    previous: plan && {
      // Sessions planned from an incomplete history are no starting point.
      planSessions: reason === 'historyUpdated' && !basis.missedDayCount ? [] : planSessions,
      resumeAfterDate: selectResumeAfterDate({plan, reason, today, recentBreak}),
      phaseStartDate,
      missedDayCount,
    },
  });
  const earliestDate = addCalendarDays(getWeekStartDate(today), -1);
  const keptSessions = planSessions.filter(
    ({isEdited, done, date, plannedDate}) =>
      isEdited && (date >= today || plannedDate >= today || (done && date >= earliestDate)),
  );
  return {
    planSessions: omitReplacedSessions(newSessions, {planSessions, keptSessions, fromDate: today}),
    basis: {
      reason,
      ...planRaces,
      baseline,
      sources,
      emphases: listPlanEmphases({race: planRaces.race, traits, format}),
      missedDayCount,
      phaseStartDate,
      endDate: newSessions.at(-1)?.date ?? today,
    },
  };
}
