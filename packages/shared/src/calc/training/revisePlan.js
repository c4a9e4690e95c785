import {listMembers} from '../activities/mergeActivities.js';
import {addCalendarDays, countCalendarDays, getWeekStartDate} from '../core/index.js';
import {EASY_DAYS_AFTER_BREAK} from './dayRules.js';
import {listPlanEmphases} from './emphases.js';
import {generateTrainingPlan} from './generateTrainingPlan.js';
import {isHiddenByShorterRun, omitReplacedSessions} from './omitReplacedSessions.js';
import {selectPlanAbsences, selectPlanRaces} from './planInputs.js';
import {isRunSession} from './planSessionKinds.js';
import {classifyTrainingGap, isLongUltra} from './raceRules.js';
import {getResumeFactor, scaleLoad} from './startingPoint.js';
import {summarizeHistory} from './summarizeHistory.js';
import {findTrainingBreak, listTrainingGaps} from './trainingBreaks.js';

// Activities of these sources do not sync, so each phone has only those that it imported itself.
export const IMPORT_SOURCES = ['strava', 'health'];
const SOURCE_EVIDENCE_SESSION_COUNT = 10;
// After two weeks back, the runner has completed a load week or has really fallen behind.
const MAX_DAYS_SINCE_RETURN = 14;
// While a break lasts, the easy days allow for a return on any of the next days, which spares a daily revision.
const RETURN_MARGIN_DAYS = 2;
// After a target, its peak carries over only to a race of at least this share of its distance.
const MIN_FOLLOWING_RACE_SHARE = 0.5;
// `basis.reason` holds only codes for which version 1.1 has a text.
const REASONS_BY_CAUSE = {
  absencesChanged: 'settingsChanged',
  absenceEnded: 'settingsChanged',
  emphasisChanged: 'settingsChanged',
  rulesUpdated: 'settingsChanged',
  missedLongRun: 'behindPlan',
};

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

/** A break that still lasts may be only activities that this phone lacks, so it needs confirmation. */
function selectTrainingBreak(state, {format, isHistoryComplete}) {
  const {plan, absences} = state;
  const {isOngoing, ...fields} = (plan && findTrainingBreak(state, format)) ?? {};
  if (!fields.startDate) return null;
  const isConfirmed =
    !isOngoing ||
    isHistoryComplete ||
    plan.basis?.trainingBreak?.startDate === fields.startDate ||
    absences.some(({fromDate, toDate}) => fromDate <= state.today && toDate >= fields.startDate);
  const easyDayCount = EASY_DAYS_AFTER_BREAK + (isOngoing ? RETURN_MARGIN_DAYS : 0);
  return isConfirmed
    ? {...fields, easyUntilDate: addCalendarDays(fields.returnDate, easyDayCount - 1)}
    : null;
}

/** The 28-day mean counts a gap as weeks without volume, so the load that it resumed at is a minimum. */
function raiseToResumedLoad(baseline, {gaps, activities, planRaces, today}) {
  const gap = gaps.at(-1);
  const gapClass = gap && classifyTrainingGap(gap.dayCount);
  if (!gap || gapClass === 'restart') return baseline;
  if (countCalendarDays(gap.returnDate, today) >= MAX_DAYS_SINCE_RETURN) return baseline;
  const before = summarizeHistory({activities, startDate: gap.startDate, ...planRaces}).baseline;
  const load = scaleLoad(before, getResumeFactor(gapClass));
  return load.weekM > baseline.weekM ? {...baseline, ...load} : baseline;
}

function selectBaseline({plan, activities, today}, {planRaces, trainingBreak, gaps}) {
  const basis = plan?.basis;
  const isRestart = trainingBreak?.gapClass === 'restart';
  const startDate = trainingBreak && !isRestart ? trainingBreak.startDate : today;
  const {baseline, recentActivities} = summarizeHistory({activities, startDate, ...planRaces});
  const presentSources = listActivitySources(activities);
  const lacksSource = basis?.sources.some(source => !presentSources.includes(source));
  if (lacksSource && !isRestart && basis.baseline.weekM > baseline.weekM) {
    // The race pace belongs to the earlier target.
    const {race, ...paces} = basis.baseline.paces;
    return {baseline: {...basis.baseline, paces, isAssumed: true}, sources: basis.sources};
  }
  return {
    baseline: trainingBreak
      ? baseline
      : raiseToResumedLoad(baseline, {gaps, activities, planRaces, today}),
    sources: listActivitySources(recentActivities),
  };
}

const findLatestDate = dates => dates.sort().at(-1);

/** The `previous` option of `generateTrainingPlan`. */
function describeEarlierPlan({plan, planSessions, races}, {cause, race, gaps, ...fields}) {
  const breaks = gaps.filter(gap => gap.isMissed && !gap.isOngoing);
  const longBreaks = breaks.filter(
    ({dayCount, startDate}) =>
      classifyTrainingGap(dayCount) !== 'repeat' &&
      !(fields.trainingBreak && startDate >= fields.trainingBreak.startDate),
  );
  const earlierTargets = races.filter(
    ({date, distanceM}) =>
      date <= fields.phaseStartDate && !(race?.distanceM >= MIN_FOLLOWING_RACE_SHARE * distanceM),
  );
  const listReturnDates = items => items.map(({returnDate}) => returnDate);
  // Runs planned from an incomplete history are no starting point.
  const isHistoryNew = cause === 'historyUpdated' && !plan.basis.trainingBreak;
  return {
    ...fields,
    planSessions: planSessions.filter(planSession => !(isHistoryNew && isRunSession(planSession))),
    resumeAfterDate: findLatestDate([
      plan.startDate,
      ...listReturnDates(longBreaks),
      ...earlierTargets.map(({date}) => date),
    ]),
    countFromDate: getWeekStartDate(findLatestDate([plan.startDate, ...listReturnDates(breaks)])),
  };
}

/**
 * Generates the sessions from `today` for `settings`: `{format, targetRaceId, availableDays, longRunDay,
 * hillAccess}`. `plan` and its `planSessions` are omitted for a new plan. `isHistoryComplete` says that
 * `activities` lacks no recent workout. `getTargetS(race)` is optional. Returns `{basis, planSessions}`.
 */
export function revisePlan({
  settings,
  cause,
  isHistoryComplete = true,
  age,
  traits,
  getTargetS,
  ...inputs
}) {
  const state = {planSessions: [], absences: [], ...inputs};
  const {plan, planSessions, activities, races, results, absences, today} = state;
  const {format, targetRaceId, availableDays, longRunDay, hillAccess = 'hills'} = settings;
  const planRaces = selectPlanRaces({targetRaceId, races, results, fromDate: today});
  const {race} = planRaces;
  const gaps = plan ? listTrainingGaps(state, 'run') : [];
  const trainingBreak = selectTrainingBreak(state, {format, isHistoryComplete});
  const {baseline, sources} = selectBaseline(state, {planRaces, trainingBreak, gaps});
  const phaseStartDate =
    plan?.basis && plan.basis.race?.id === race?.id ? plan.basis.phaseStartDate : today;

  function addRaceDetails(planRace) {
    if (!planRace || !isLongUltra(planRace) || planRace.date < today) return planRace;
    const record = races.find(({id}) => id === planRace.id);
    return {...record, ...planRace, finishS: getTargetS?.(record)};
  }

  const previous =
    plan && describeEarlierPlan(state, {cause, race, gaps, phaseStartDate, trainingBreak});

  /** Later long runs must not build on one that is left out or hidden, so the plan is then made again without it. */
  function generateSessions(omittedDates) {
    const generated = generateTrainingPlan({
      ...{
        activities,
        absences,
        format,
        availableDays,
        longRunDay,
        hillAccess,
        age,
        traits,
        baseline,
      },
      race: addRaceDetails(race),
      otherRaces: planRaces.otherRaces.map(addRaceDetails),
      startDate: today,
      previous: previous && {...previous, omittedDates},
    });
    const kept = omitReplacedSessions(generated, planSessions, today);
    const longRuns = generated.filter(({kind}) => kind === 'long');
    const hidden = longRuns.filter(run => isHiddenByShorterRun(run, planSessions));
    const omitted = longRuns.filter(run => hidden.includes(run) || !kept.includes(run));
    if (omitted.length === 0) return kept;
    return [
      ...hidden,
      ...generateSessions([...omittedDates, ...omitted.map(({date}) => date)]),
    ].sort((left, right) => countCalendarDays(right.date, left.date));
  }

  const newSessions = generateSessions([]);
  return {
    planSessions: newSessions,
    basis: {
      cause,
      reason: REASONS_BY_CAUSE[cause] ?? cause,
      ...planRaces,
      absences: selectPlanAbsences(absences, today),
      hillAccess,
      baseline,
      sources,
      emphases: listPlanEmphases({race, traits, format}),
      trainingBreak,
      missedDayCount: trainingBreak?.returnDate === today ? (gaps.at(-1)?.dayCount ?? 0) : 0,
      phaseStartDate,
      endDate: newSessions.at(-1)?.date ?? today,
    },
  };
}
