// What races, absences and a recent break allow on each day. A `day` counts days from `firstDate`.
import {clampNumber, countCalendarDays} from '../core/index.js';
import {isHardSession, isKeySession, isLongDay, isRunSession} from './planSessionKinds.js';
import {classifyTrainingGap, getRacePriority, getRecoveryDays} from './raceRules.js';

export const EASY_DAYS_AFTER_BREAK = 7;
/** The fewest days from a workout to an A race. */
export const MIN_DAYS_TO_RACE = {hard: 3, long: 6, strength: 8, downhill: 15, longDay: 21};

// In ascending order. 'noHard' allows a plain long run and strength; 'easy' allows only easy runs.
const RESTRICTIONS = ['noHard', 'easy', 'rest'];
export const DAYS_BEFORE_RACE = {
  A: {rest: 1, easy: 2, noHard: 2},
  B: {rest: 1, easy: 6, noHard: 8},
  C: {rest: 0, easy: 2, noHard: 2},
};
const MIN_EASY_DAYS_AFTER_ILLNESS = 2;
// The longest run by the number of days left until a race.
const MAX_MINUTES_BEFORE_RACE = [0, 20, 35, 50, 60, 70, 90];

/** Joins absences that touch. Each span is `{firstDay, lastDay, gapClass}`. */
function joinAbsences(absences) {
  const spans = [];
  for (const {firstDay, lastDay} of [...absences].sort(
    (left, right) => left.firstDay - right.firstDay,
  )) {
    const span = spans.at(-1);
    if (firstDay <= span?.lastDay + 1) span.lastDay = Math.max(span.lastDay, lastDay);
    else spans.push({firstDay, lastDay});
  }
  return spans.map(span => ({
    ...span,
    gapClass: classifyTrainingGap(span.lastDay - span.firstDay + 1),
  }));
}

function listRacePeriods({day, distanceM, priority}) {
  const {restDays, easyDays} = getRecoveryDays(distanceM);
  return RESTRICTIONS.map(restriction => ({
    restriction,
    firstDay: day - DAYS_BEFORE_RACE[priority][restriction],
    lastDay: day + (restriction === 'rest' ? restDays : easyDays),
  }));
}

const extendSpan = ({firstDay, lastDay}, restriction, dayCount) => ({
  restriction,
  firstDay,
  lastDay: lastDay + dayCount,
});

/** The easy days after an illness are as many as it lasted, within limits. */
function describeIllness(span) {
  const dayCount = span.lastDay - span.firstDay + 1;
  return extendSpan(
    span,
    'easy',
    clampNumber(dayCount, MIN_EASY_DAYS_AFTER_ILLNESS, EASY_DAYS_AFTER_BREAK),
  );
}

/** The first parameter is a plan's basis, or the same inputs of the generator. */
export function createCalendar({race, otherRaces = [], absences = [], trainingBreak}, firstDate) {
  const getDay = date => countCalendarDays(firstDate, date.slice(0, 10));
  const raceDay = race ? getDay(race.date) : Infinity;
  const races = otherRaces
    .map(other => ({...other, day: getDay(other.date), priority: getRacePriority(other)}))
    .sort((left, right) => left.day - right.day);
  const spans = absences.map(({fromDate, toDate, reason}) => ({
    reason,
    firstDay: getDay(fromDate),
    lastDay: getDay(toDate),
  }));
  const absenceSpans = joinAbsences(spans);
  const interruptions = [
    ...absenceSpans.map(span => extendSpan(span, 'rest', 0)),
    ...joinAbsences(spans.filter(({reason}) => reason === 'ill')).map(describeIllness),
  ];
  const longAbsences = absenceSpans.filter(({gapClass}) => gapClass !== 'none');
  const periods = [
    ...races.flatMap(listRacePeriods),
    ...interruptions,
    ...longAbsences.map(span => extendSpan(span, 'noHard', EASY_DAYS_AFTER_BREAK)),
  ];
  if (trainingBreak) {
    const lastDay = getDay(trainingBreak.easyUntilDate);
    periods.push({restriction: 'noHard', firstDay: -Infinity, lastDay});
  }
  const getRank = period => RESTRICTIONS.indexOf(period.restriction);
  return {
    getDay,
    raceDay,
    otherRaces: races,
    taperedRaces: [
      ...races.filter(({priority, day}) => priority === 'A' && day < raceDay),
      ...(race ? [{...race, day: raceDay}] : []),
    ],
    absenceSpans,
    longAbsences,
    interruptions,
    periods: periods.sort((left, right) => getRank(right) - getRank(left)),
  };
}

const findSpan = (spans, firstDay, lastDay = firstDay) =>
  spans.find(span => span.firstDay <= lastDay && span.lastDay >= firstDay);

/** One of RESTRICTIONS, or null. */
export const getDayRestriction = ({periods}, day) => findSpan(periods, day)?.restriction ?? null;

export const isEasyOnlyDay = (calendar, day) =>
  ['easy', 'rest'].includes(getDayRestriction(calendar, day));

export const isAbsentDay = ({absenceSpans}, day) => Boolean(findSpan(absenceSpans, day));

/** Whether the week from `firstDay` loses workouts to an absence or to the days after an illness. */
export const isInterruptedWeek = ({interruptions}, firstDay) =>
  Boolean(findSpan(interruptions, firstDay, firstDay + 6));

/** The absence of a week or more that overlaps the week from `firstDay`, or undefined. */
export const findLongAbsence = ({longAbsences}, firstDay) =>
  findSpan(longAbsences, firstDay, firstDay + 6);

/** The first A race on or after `day`, or undefined. */
export const findTaperedRace = ({taperedRaces}, day) => taperedRaces.find(race => race.day >= day);

/** Negative after the target. */
export const countDaysToTaperedRace = (calendar, day) =>
  (findTaperedRace(calendar, day)?.day ?? calendar.raceDay) - day;

/** The longest run on `day` that leaves the runner fresh for the next race. */
export function getPreRaceLimitS({raceDay, otherRaces}, day) {
  const nextRace = otherRaces.find(
    race => race.day > day && (race.priority !== 'C' || race.day - day === 1),
  );
  const dayCount = Math.min(raceDay, nextRace?.day ?? Infinity) - day;
  return (MAX_MINUTES_BEFORE_RACE[dayCount] ?? Infinity) * 60;
}

function getMinDaysToRace(planSession) {
  if (isLongDay(planSession)) return MIN_DAYS_TO_RACE.longDay;
  if (planSession.workout === 'downhill') return MIN_DAYS_TO_RACE.downhill;
  return MIN_DAYS_TO_RACE[isHardSession(planSession) ? 'hard' : planSession.kind] ?? 1;
}

/** Why the plan's `basis` does not allow `planSession` on `date`: 'restDay', 'easyDays', 'beforeRace' or null. */
export function findDateConflict(planSession, date, basis) {
  const calendar = createCalendar(basis ?? {}, date);
  const restriction = getDayRestriction(calendar, 0);
  if (restriction === 'rest' || calendar.raceDay <= 0) return 'restDay';
  const isRun = isRunSession(planSession);
  const isTooHard =
    restriction === 'easy'
      ? !isRun || isKeySession(planSession)
      : isKeySession(planSession) && planSession.workout !== 'long';
  if (restriction && (isTooHard || planSession.workout === 'strides')) return 'easyDays';
  const isTooLate =
    countDaysToTaperedRace(calendar, 0) < getMinDaysToRace(planSession) ||
    (isRun && planSession.targetDurationS > getPreRaceLimitS(calendar, 0));
  return isTooLate ? 'beforeRace' : null;
}
