// `state` is `{plan, planSessions, activities, races, results, absences, today}`. Its `activities` include the
// sessions that were ticked without a recording.
import {isSameValue} from '../../schemas/common.js';
import {
  addCalendarDays,
  countCalendarDays,
  getLocalTimeMs,
  getWeekStartDate,
} from '../core/index.js';
import {createCalendar} from './dayRules.js';
import {LONG_DAY_RULES} from './longDays.js';
import {affectsDate, selectPlanAbsences, selectPlanRaces} from './planInputs.js';
import {isLongDay, isOpenSession, isRunSession} from './planSessionKinds.js';
import {RUN_CAP_WINDOW_DAYS} from './runState.js';
import {isMeasuredRun, summarizeHistory} from './summarizeHistory.js';
import {summarizePrescribedWeeks} from './summarizePlanWeeks.js';
import {findAbsence, findTrainingBreak, listTrainingGaps} from './trainingBreaks.js';
import {groupActivitiesFrom, listDatedWorkouts} from './trainingDays.js';
import {CAP_TOLERANCE, MAX_GROWTH_RATIO} from './weekTargets.js';

/** These hold only if `state.activities` is complete. */
export const HISTORY_CAUSES = [
  'missedDays',
  'absenceEnded',
  'behindPlan',
  'missedLongRun',
  'missedStrength',
];

const LOW_WEEK_COUNT = 2;
const LOW_WEEK_SHARE = 0.6;
const MAX_LONG_RUN_JUMP_RATIO = 1.25;
const MIN_MISSED_STRENGTH_DAYS = 14;
const LATE_IMPORT_DAYS = 28;
const LATE_IMPORT_RATIO = 1.25;
const LATE_IMPORT_MIN_M = 4000;
const EXTENSION_NOTICE_DAYS = 7;
// A long run under this share of both its distance and its time is no step towards the next.
const MIN_FULL_RUN_SHARE = 0.85;
// A missed run may still be done on the next day.
const LATE_RUN_DAYS = 2;

/** A field that the earlier version of a basis lacks counts as equal. */
const hasSameFields = (race, known) =>
  race && known
    ? Object.keys(race).every(name => race[name] === (known[name] ?? race[name]))
    : !race && !known;

function findRaceChange({plan, races, results, today}, fromDate) {
  const {basis, targetRaceId} = plan;
  const {race, otherRaces} = selectPlanRaces({targetRaceId, races, results, fromDate, today});
  if (!hasSameFields(race, basis.race)) {
    if (race) return 'targetChanged';
    return otherRaces.some(({id}) => id === targetRaceId) ? 'raceCompleted' : 'targetRemoved';
  }
  const changedRaces = [
    ...otherRaces.filter(other => !basis.otherRaces.some(known => hasSameFields(other, known))),
    ...basis.otherRaces.filter(known => !otherRaces.some(other => hasSameFields(other, known))),
  ];
  if (!changedRaces.some(other => affectsDate(other, today))) return null;
  const isCompleted = otherRaces.some(other => other.hasResult && changedRaces.includes(other));
  return isCompleted ? 'raceCompleted' : 'racesChanged';
}

/**
 * The cause, if the races, absences or hill access differ from those of the latest revision in a way that
 * affects the days from `state.today`; else null.
 */
export function findInputChange(state) {
  const {plan, absences = [], today} = state;
  const {fromDate} = plan.revisions.at(-1);
  const raceChange = findRaceChange(state, fromDate);
  if (raceChange || !plan.basis.cause) return raceChange;
  if (
    !isSameValue(
      selectPlanAbsences(absences, today),
      selectPlanAbsences(plan.basis.absences, today),
    )
  )
    return 'absencesChanged';
  return (plan.hillAccess ?? 'hills') === plan.basis.hillAccess ? null : 'settingsChanged';
}

/** Whether activities that arrived later contradict what the last revision assumed. */
function hasLateImport(state, fromDate) {
  const {plan, activities, today} = state;
  const {reason, baseline, otherRaces, trainingBreak} = plan.basis;
  if (countCalendarDays(fromDate, today) > LATE_IMPORT_DAYS) return false;
  if (trainingBreak) {
    const fromMs = getLocalTimeMs(fromDate);
    const {dayCount = 0, gapClass} =
      findTrainingBreak({
        ...state,
        activities: activities.filter(({startAt}) => Date.parse(startAt) < fromMs),
        today: fromDate,
      }) ?? {};
    return dayCount < trainingBreak.dayCount && gapClass !== trainingBreak.gapClass;
  }
  if (
    plan.format === 'strength' ||
    !['created', 'settingsChanged', 'historyUpdated'].includes(reason)
  )
    return false;
  const {weekM} = summarizeHistory({activities, startDate: fromDate, otherRaces}).baseline;
  return weekM > baseline.weekM * LATE_IMPORT_RATIO + LATE_IMPORT_MIN_M;
}

/** Whether the latest revision does not ease the runner back from the current break. */
function hasUnplannedBreak(state) {
  const current = findTrainingBreak(state);
  const known = state.plan.basis.trainingBreak;
  return (
    current !== null &&
    (current.gapClass !== known?.gapClass ||
      addCalendarDays(current.returnDate, 6) > known.easyUntilDate)
  );
}

/** Whether the latest revision expected a break during an absence, and the runner trained instead. */
function hasTrainedDuringAbsence(state, fromDate) {
  const {basis} = state.plan;
  const {absenceSpans, getDay} = createCalendar(basis, state.today);
  const hasEnded = ({lastDay}) => lastDay >= getDay(fromDate) && lastDay < 0;
  const isExpectedBreak = ({gapClass, firstDay}) =>
    firstDay > getDay(fromDate) ? gapClass !== 'none' : basis.trainingBreak?.returnDate > fromDate;
  const gaps = listTrainingGaps(state, state.plan.format === 'strength' ? 'strength' : 'run');
  const hasGap = ({firstDay, lastDay}) =>
    gaps.some(gap => getDay(gap.startDate) <= lastDay && getDay(gap.returnDate) > firstDay);
  return absenceSpans.some(span => hasEnded(span) && isExpectedBreak(span) && !hasGap(span));
}

/** Whether a coming run is within its cap only because of a run that the runner has missed or cut short. */
function hasMissedStep({planSessions, activities, today}, fromDate) {
  const runs = planSessions
    .filter(run => isRunSession(run) && !run.isOwn && run.phase !== 'runWalk')
    .map(run => ({...run, ...run.prescribed}));
  const pastRuns = runs.filter(
    ({done, kind, date}) => (!done || kind === 'long') && date >= fromDate && date < today,
  );
  if (pastRuns.length === 0) return false;
  const earliestDate = addCalendarDays(today, -LONG_DAY_RULES.windowDays);
  const workouts = groupActivitiesFrom(activities, earliestDate);
  const doneRuns = listDatedWorkouts(workouts, earliestDate, addCalendarDays(today, 1)).map(
    activity => ({
      date: activity.date,
      targetDistanceM: isMeasuredRun(activity) ? activity.distanceM : 0,
      targetDurationS: activity.kind === 'strength' ? 0 : activity.movingTimeS,
    }),
  );
  const isDoneInFull = run =>
    doneRuns.some(
      done =>
        ['targetDistanceM', 'targetDurationS'].some(
          name => done[name] >= MIN_FULL_RUN_SHARE * run[name],
        ) && Math.abs(countCalendarDays(done.date, run.date)) <= LATE_RUN_DAYS,
    );
  const missedRuns = pastRuns.filter(run => !run.done || !isDoneInFull(run));
  const endDate = addCalendarDays(today, RUN_CAP_WINDOW_DAYS);
  const comingRuns = runs.filter(({done, date}) => !done && date >= today && date <= endDate);

  function leadsTo(earlier, run) {
    const ageDays = countCalendarDays(earlier.date, run.date);
    if (ageDays <= 0) return false;
    return isLongDay(run)
      ? ageDays < LONG_DAY_RULES.windowDays &&
          run.targetDurationS <= CAP_TOLERANCE * earlier.targetDurationS + LONG_DAY_RULES.stepS
      : ageDays <= RUN_CAP_WINDOW_DAYS &&
          run.targetDistanceM <= CAP_TOLERANCE * MAX_GROWTH_RATIO * earlier.targetDistanceM;
  }
  const isFinal = (missed, run) =>
    run.date === today || countCalendarDays(missed.date, today) >= LATE_RUN_DAYS;
  return comingRuns.some(
    run =>
      isOpenSession(run) &&
      missedRuns.some(missed => leadsTo(missed, run) && isFinal(missed, run)) &&
      ![...doneRuns, ...comingRuns].some(earlier => leadsTo(earlier, run)),
  );
}

function hasMissedStrength(state, fromDate) {
  const {planSessions, today} = state;
  const gap = listTrainingGaps(state, 'strength').at(-1);
  const workouts = planSessions.filter(planSession => !isRunSession(planSession));
  return (
    countCalendarDays(fromDate, today) >= MIN_MISSED_STRENGTH_DAYS &&
    gap?.isOngoing &&
    gap.dayCount >= MIN_MISSED_STRENGTH_DAYS &&
    workouts.filter(({date}) => date >= gap.startDate && date < today).length > 1 &&
    workouts.some(({date}) => date >= today)
  );
}

/** Whether the runner still trains, but too little for the sessions that come next. */
function isBehindPlan({planSessions, activities, today}, fromDate) {
  if (countCalendarDays(fromDate, today) < 7) return false;
  const listRuns = (firstDate, dayCount) => {
    const endDate = addCalendarDays(firstDate, dayCount);
    return planSessions.filter(
      planSession =>
        isRunSession(planSession) &&
        !planSession.isOwn &&
        planSession.plannedDate >= firstDate &&
        planSession.plannedDate < endDate,
    );
  };
  const firstDate = addCalendarDays(getWeekStartDate(today), -7 * LOW_WEEK_COUNT);
  const lowWeeks = summarizePrescribedWeeks({
    planSessions: listRuns(firstDate, 7 * LOW_WEEK_COUNT),
    activities,
  }).filter(
    week =>
      week.weekStartDate >= getWeekStartDate(fromDate) &&
      week.doneM < LOW_WEEK_SHARE * week.plannedM,
  );
  if (lowWeeks.length === LOW_WEEK_COUNT) return true;
  const {longRunM} = summarizeHistory({activities, startDate: addCalendarDays(today, 1)}).baseline;
  const hasMissedLongRun = listRuns(fromDate, countCalendarDays(fromDate, today)).some(
    run => !isLongDay(run) && run.targetDistanceM > longRunM * MAX_GROWTH_RATIO,
  );
  return (
    hasMissedLongRun &&
    listRuns(today, 7).some(
      run =>
        run.kind === 'long' &&
        !isLongDay(run) &&
        !run.isEdited &&
        run.targetDistanceM > longRunM * MAX_LONG_RUN_JUMP_RATIO,
    )
  );
}

/** Why the plan needs a revision, most important first. */
export function listRevisionCauses(state) {
  const {plan, absences = [], today} = state;
  const {basis, revisions} = plan;
  if (!basis) return [];
  const {fromDate} = revisions.at(-1);
  const isCutShort =
    !basis.race || countCalendarDays(basis.endDate, basis.race.date) > 2 * EXTENSION_NOTICE_DAYS;
  // What the runner did is judged when an absence ends, and a break has its own rules.
  const isPresent = !findAbsence(absences, today);
  const isTraining = isPresent && !findTrainingBreak(state)?.isOngoing;
  return [
    findInputChange(state),
    hasLateImport(state, fromDate) && 'historyUpdated',
    isPresent && hasUnplannedBreak(state) && 'missedDays',
    isTraining && hasTrainedDuringAbsence(state, fromDate) && 'absenceEnded',
    isTraining && isBehindPlan(state, fromDate) && 'behindPlan',
    isTraining && hasMissedStep(state, fromDate) && 'missedLongRun',
    isPresent && hasMissedStrength(state, fromDate) && 'missedStrength',
    isCutShort &&
      countCalendarDays(fromDate, today) >= EXTENSION_NOTICE_DAYS &&
      countCalendarDays(today, basis.endDate) < EXTENSION_NOTICE_DAYS &&
      'extended',
    !basis.cause && 'rulesUpdated',
  ].filter(Boolean);
}
