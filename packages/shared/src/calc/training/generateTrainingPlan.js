import {
  addCalendarDays,
  classifyTerrain,
  countCalendarDays,
  getWeekStartDate,
} from '../core/index.js';
import {listPlanEmphases} from './emphases.js';
import {planRuns} from './planRuns.js';
import {planStrength} from './planStrength.js';
import {getDiscipline} from './planSessionKinds.js';
import {deriveStartingPoint} from './startingPoint.js';
import {isMeasuredRun, summarizeHistory} from './summarizeHistory.js';
import {ALL_WEEKDAYS, buildWeekLayout} from './weekLayout.js';
import {scheduleWeeks} from './weekSchedule.js';

const MIN_GROWTH_DAYS = 28;
// Below this m/km the plan prescribes no gain.
const MIN_PRESCRIBED_GAIN_M_PER_KM = 10;

function createContext({
  race,
  activities,
  format,
  startDate,
  availableDays = ALL_WEEKDAYS,
  longRunDay,
  age,
  traits,
  otherRaces = [],
  baseline: givenBaseline,
  previous,
}) {
  const firstDate = getWeekStartDate(startDate);
  const getDay = date => countCalendarDays(firstDate, date.slice(0, 10));
  const addDay = item => ({...item, day: getDay(item.date)});
  const history = summarizeHistory({activities, startDate, race, otherRaces});
  const baseline = givenBaseline ?? history.baseline;
  const start = deriveStartingPoint({baseline, activities, startDate, otherRaces, previous});
  const startDay = getDay(startDate);
  const raceDay = race ? getDay(race.date) : Infinity;
  const raceGainMPerKm = race ? (race.elevGainM * 1000) / race.distanceM : 0;
  const recentRuns = history.recentActivities.filter(isMeasuredRun).map(addDay);
  if (baseline.isAssumed)
    recentRuns.push({day: startDay - 1, distanceM: start.longRunM, isAssumed: true});

  return {
    firstDate,
    startDay,
    race,
    raceDay,
    raceGainMPerKm: raceGainMPerKm >= MIN_PRESCRIBED_GAIN_M_PER_KM ? raceGainMPerKm : 0,
    isMountain: Boolean(race) && classifyTerrain(race) === 'mountain',
    otherRaces: otherRaces.map(addDay),
    hasRuns: format !== 'strength',
    layout: buildWeekLayout(availableDays, longRunDay),
    age,
    emphases: listPlanEmphases({race, traits, format}),
    paces: baseline.paces,
    start,
    recentRuns,
    doneSessions: start.doneSessions.map(addDay),
    allowsGrowth: raceDay - startDay >= MIN_GROWTH_DAYS,
    lastEasyDay: start.isReturning ? startDay + 6 : -Infinity,
    elapsedWeekCount: Math.max(0, -Math.floor(getDay(previous?.phaseStartDate ?? startDate) / 7)),
  };
}

/**
 * The sessions from `startDate` until the day before `race`, or for 12 weeks without one, in date
 * order. Weeks run from Monday to Sunday. Optional inputs:
 * - `availableDays`, `longRunDay`: weekday indexes, where 0 is Monday.
 * - `age` in years, and `traits`: `{climbingRatio, descendingRatio, limiter}`.
 * - `otherRaces`: `{date, distanceM}` of recent and coming races, which get rest around them.
 * - `baseline`: replaces the one that `summarizeHistory` derives from `activities`. With `isAssumed`,
 *   its long run counts as a recent run although `activities` lacks it.
 * - `previous`: `{planSessions, resumeAfterDate, phaseStartDate, missedDayCount}` of a plan being revised.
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
  const runs = context.hasRuns ? planRuns(context, weeks) : [];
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
