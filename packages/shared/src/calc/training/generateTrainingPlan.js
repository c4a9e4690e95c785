import {addCalendarDays, classifyTerrain, getWeekStartDate} from '../core/index.js';
import {createCalendar} from './dayRules.js';
import {listPlanEmphases} from './emphases.js';
import {applyHillAccess} from './hillAccess.js';
import {LONG_DAY_RULES, assignRehearsals} from './longDays.js';
import {planRuns} from './planRuns.js';
import {getDiscipline} from './planSessionKinds.js';
import {planStrength} from './planStrength.js';
import {isLongUltra} from './raceRules.js';
import {deriveStartingPoint} from './startingPoint.js';
import {isMeasuredRun, summarizeHistory} from './summarizeHistory.js';
import {sumTrainingDays} from './trainingDays.js';
import {ALL_WEEKDAYS, buildWeekLayout} from './weekLayout.js';
import {scheduleWeeks} from './weekSchedule.js';

const MIN_GROWTH_DAYS = 28;
// Below this m/km the plan prescribes no gain.
const MIN_PRESCRIBED_GAIN_M_PER_KM = 10;

const getGainMPerKm = race => (race ? (race.elevGainM * 1000) / race.distanceM : 0);

export const prescribesGain = race => getGainMPerKm(race) >= MIN_PRESCRIBED_GAIN_M_PER_KM;

function createContext({
  race,
  activities,
  format,
  startDate,
  availableDays = ALL_WEEKDAYS,
  longRunDay,
  hillAccess = 'hills',
  age,
  traits,
  otherRaces = [],
  absences,
  baseline: givenBaseline,
  previous,
}) {
  const firstDate = getWeekStartDate(startDate);
  const calendar = createCalendar({...previous, race, otherRaces, absences}, firstDate);
  const {getDay, raceDay} = calendar;
  const addDay = item => ({...item, day: getDay(item.date)});
  const history = summarizeHistory({activities, startDate, race, otherRaces});
  const baseline = givenBaseline ?? history.baseline;
  const start = deriveStartingPoint({baseline, activities, startDate, calendar, previous});
  const startDay = getDay(startDate);
  const recentRuns = history.recentActivities.filter(isMeasuredRun).map(addDay);
  if (baseline.isAssumed)
    recentRuns.push({day: startDay - 1, distanceM: start.longRunM, isAssumed: true});
  const longDayFromDate = addCalendarDays(startDate, -LONG_DAY_RULES.windowDays);
  const trainingDays = calendar.taperedRaces.some(isLongUltra)
    ? sumTrainingDays(history.workouts, longDayFromDate, startDate)
    : [];

  return {
    ...calendar,
    firstDate,
    startDay,
    race,
    hillAccess,
    raceGainMPerKm: prescribesGain(race) ? getGainMPerKm(race) : 0,
    isMountain: Boolean(race) && classifyTerrain(race) === 'mountain',
    hasRuns: format !== 'strength',
    layout: buildWeekLayout(availableDays, longRunDay),
    age,
    emphases: listPlanEmphases({race, traits, format}),
    paces: baseline.paces,
    start,
    recentRuns,
    trainingDays: trainingDays.map(addDay),
    doneSessions: start.doneSessions.map(addDay),
    omittedDays: previous?.omittedDates?.map(getDay) ?? [],
    allowsGrowth: raceDay - startDay >= MIN_GROWTH_DAYS,
    elapsedWeekCount: Math.max(0, -Math.floor(getDay(previous?.phaseStartDate ?? startDate) / 7)),
  };
}

/**
 * The sessions from `startDate` until the day before `race`, or for 12 weeks without one, in date
 * order. Weeks run from Monday to Sunday. Optional inputs:
 * - `availableDays`, `longRunDay`: weekday indexes, where 0 is Monday.
 * - `hillAccess`: 'hills', 'stairs' or 'treadmill'.
 * - `age` in years, and `traits`: `{climbingRatio, descendingRatio, limiters}`.
 * - `otherRaces`: `{date, distanceM, priority}` of recent and coming races. An ultra's `finishS`, here or in
 *   `race`, is the runner's target; without it the time is estimated from the easy pace.
 * - `absences`: `{fromDate, toDate, reason}` of days without training.
 * - `baseline`: replaces the one that `summarizeHistory` derives from `activities`. With `isAssumed`,
 *   its long run counts as a recent run although `activities` lacks it.
 * - `previous`: `{planSessions, resumeAfterDate, countFromDate, phaseStartDate, trainingBreak, omittedDates}`
 *   of a plan being revised.
 */
export function generateTrainingPlan({
  activities = [],
  format = 'full',
  planId = null,
  ...options
}) {
  const context = createContext({
    ...options,
    activities,
    format,
    startDate: options.startDate.slice(0, 10),
  });
  if (context.raceDay <= context.startDay) return [];
  const weeks = scheduleWeeks(context);
  const runs = assignRehearsals(context, context.hasRuns ? planRuns(context, weeks) : []).map(run =>
    applyHillAccess(context, run),
  );
  const strengthWorkouts = format === 'running' ? [] : planStrength(context, weeks, runs);

  return [...runs, ...strengthWorkouts]
    .sort((left, right) => left.day - right.day)
    .map(planSession => {
      const date = addCalendarDays(context.firstDate, planSession.day);
      return {
        id: `${date}:${getDiscipline(planSession)}`,
        planId,
        date,
        kind: planSession.kind,
        workout: planSession.workout,
        venue: planSession.venue ?? null,
        phase: planSession.phase,
        level: planSession.level ?? null,
        targetDistanceM: planSession.targetDistanceM ?? null,
        targetDurationS: planSession.targetDurationS,
        targetElevGainM: planSession.targetElevGainM ?? null,
        steps: planSession.steps ?? null,
        exercises: planSession.exercises ?? null,
        done: false,
      };
    });
}
