import {listMembers} from '../activities/mergeActivities.js';
import {addCalendarDays, countCalendarDays, getWeekStartDate} from '../core/index.js';
import {listPlanEmphases} from './emphases.js';
import {generateTrainingPlan} from './generateTrainingPlan.js';
import {selectPlanRaces} from './planInputs.js';
import {findSpacingConflict, getSlotKey} from './planSessions.js';
import {findRecentBreak} from './recentBreak.js';
import {getDiscipline, isKeySession} from './sessionKinds.js';
import {classifyTrainingGap, computeResumedLoad} from './startingPoint.js';
import {summarizeHistory} from './summarizeHistory.js';

// Activities of these sources do not sync, so each phone has only those that it imported itself.
export const IMPORT_SOURCES = ['strava', 'health'];
const SOURCE_EVIDENCE_SESSION_COUNT = 10;

/** The import sources through which the runner's recent workouts reached the plan, on any phone. */
export function listPlanSources({plan, sessions}) {
  const activityIds = sessions
    .filter(session => session.done && session.activityId)
    .slice(-SOURCE_EVIDENCE_SESSION_COUNT)
    .map(session => session.activityId);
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

const getRole = session =>
  isKeySession(session) ? `key:${session.kind === 'long'}` : getDiscipline(session);

/** Drops each new session that a kept one replaces, or that would be too close to a kept one. */
function omitReplacedSessions(newSessions, {sessions, keptSessions, fromDate}) {
  // The first of a week's two hard runs does not replace the second.
  const isLastOfWeek = kept =>
    !sessions.some(
      other =>
        other.plannedDate >= fromDate &&
        getRole(other) === getRole(kept) &&
        getWeekStartDate(other.plannedDate) === getWeekStartDate(kept.plannedDate),
    );
  const keptSlots = new Set(keptSessions.map(getSlotKey));
  const omitted = new Set(newSessions.filter(session => keptSlots.has(getSlotKey(session))));
  const replaced = new Set();
  for (const kept of keptSessions.filter(
    session => session.plannedDate >= fromDate || (isKeySession(session) && isLastOfWeek(session)),
  )) {
    const getOffset = session => Math.abs(countCalendarDays(kept.plannedDate, session.date));
    const [counterpart] = newSessions
      .filter(
        session =>
          getRole(session) === getRole(kept) && getOffset(session) < 7 && !replaced.has(session),
      )
      .filter(session => getWeekStartDate(session.date) === getWeekStartDate(kept.plannedDate))
      .sort((left, right) => getOffset(left) - getOffset(right));
    replaced.add(counterpart);
  }
  return newSessions.filter(
    session =>
      !omitted.has(session) &&
      !replaced.has(session) &&
      !findSpacingConflict(session, session.date, keptSessions),
  );
}

/**
 * Generates the sessions from `today` for `settings`: `{format, targetRaceId, availableDays, longRunDay}`.
 * `plan` and its `sessions` are omitted for a new plan. Returns `{basis, sessions}`.
 */
export function revisePlan({
  plan,
  sessions = [],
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
      sessions: reason === 'historyUpdated' && !basis.missedDayCount ? [] : sessions,
      resumeAfterDate: selectResumeAfterDate({plan, reason, today, recentBreak}),
      phaseStartDate,
      missedDayCount,
    },
  });
  const earliestDate = addCalendarDays(getWeekStartDate(today), -1);
  const keptSessions = sessions.filter(
    ({isEdited, done, date, plannedDate}) =>
      isEdited && (date >= today || plannedDate >= today || (done && date >= earliestDate)),
  );
  return {
    sessions: omitReplacedSessions(newSessions, {sessions, keptSessions, fromDate: today}),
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
