// A long day is a run-hike outing, prescribed in hours and gain, that replaces a long run before an ultra.
import {HOUR_S, clampNumber, getRaceStartMs, sumBy} from '../core/index.js';
import {createRaceProfile} from '../course/raceProfile.js';
import {addFatigue, computeFlatKm} from '../prediction/fatigueModel.js';
import {findDarkPeriods} from '../racePlan/darkness.js';
import {MIN_DAYS_TO_RACE, findTaperedRace, getDayRestriction} from './dayRules.js';
import {computeDistanceAtPaceM, computeTerrainPaceS, floorMetres, getEffortPaceS} from './paces.js';
import {isLongDay} from './planSessionKinds.js';
import {isLongUltra} from './raceRules.js';

export const LONG_DAY_RULES = {stepS: 45 * 60, windowDays: 120, maxWeekShare: 0.6};

const INTERVAL_WEEKS = 3;
const MIN_DURATION_S = 2 * HOUR_S;
const ROUNDING_S = 15 * 60;
const MIN_EIGHT_HOUR_RACE_M = 130_000;
// A fast runner does not need most of the race's duration in training.
const MAX_RACE_SHARE = 0.6;
const MIN_PEAK_S = 5 * HOUR_S;
// Walking and eating make a long day slower than a long run on the same ground.
const PACE_RATIO = 1.2;
// Another race this long, this near, is that period's long day.
const LONG_RACE = {minM: 40_000, dayCount: 14};
const MIN_NIGHT_S = 3 * HOUR_S;
// For a race without a start location.
const DEFAULT_DAYLIGHT = {fromHour: 5, toHour: 21};
const DEFAULT_START_TIME = '06:00';

const listUltras = ({race, hasRuns, taperedRaces}) =>
  race && hasRuns ? taperedRaces.filter(isLongUltra) : [];

const getFinalWeekIndex = ({layout}, race) =>
  Math.floor((race.day - MIN_DAYS_TO_RACE.longDay - layout.longRunDay) / 7);

/** The index of the week that should hold each ultra's last long day. */
export const listFinalLongDayWeeks = context =>
  listUltras(context).map(race => getFinalWeekIndex(context, race));

const getFinishS = ({paces}, race) => race.finishS ?? addFatigue(computeFlatKm(race) * paces.easy);

function allowsLongDay(context, week) {
  const day = week.firstDay + context.layout.longRunDay;
  const lastDoneDay = context.doneSessions.findLast(isLongDay)?.day ?? -Infinity;
  return (
    ['build', 'specific'].includes(week.phase) &&
    !week.isInterrupted &&
    day >= context.startDay &&
    week.firstDay / 7 - Math.floor(lastDoneDay / 7) >= INTERVAL_WEEKS &&
    getDayRestriction(context, day) === null &&
    !context.otherRaces.some(
      race => race.distanceM >= LONG_RACE.minM && Math.abs(race.day - day) <= LONG_RACE.dayCount,
    )
  );
}

/** Sets `longDay`, `{goalS, peakS}`, on weeks counted back from each ultra, so that a revision keeps them. */
export function markLongDays(context, weeks) {
  for (const race of listUltras(context)) {
    const maxS = (race.distanceM >= MIN_EIGHT_HOUR_RACE_M ? 8 : 6) * HOUR_S;
    const peakS = clampNumber(MAX_RACE_SHARE * getFinishS(context, race), MIN_PEAK_S, maxS);
    let goalS = peakS;
    let index = Math.min(weeks.length - 1, getFinalWeekIndex(context, race));
    while (index >= 0 && findTaperedRace(context, index * 7) === race) {
      if (allowsLongDay(context, weeks[index])) {
        weeks[index].longDay = {goalS, peakS};
        goalS -= LONG_DAY_RULES.stepS;
        index -= INTERVAL_WEEKS;
      } else {
        index--;
      }
    }
  }
}

/** The longest day that `earlierDays`, each `{day, durationS}`, have prepared the runner for on `day`. */
function getLongDayLimitS(earlierDays, day) {
  let longestS = 0;
  for (const earlier of earlierDays) {
    if (earlier.day < day && day - earlier.day < LONG_DAY_RULES.windowDays)
      longestS = Math.max(longestS, earlier.durationS);
  }
  return longestS + LONG_DAY_RULES.stepS;
}

/** The durations to try for the long day that would replace `longRun` in `week`, longest first. */
export function listLongDayDurations(context, week, trainingDays, longRun) {
  const raceDays = context.otherRaces
    .filter(({day}) => day >= context.startDay)
    .map(race => ({day: race.day, durationS: computeFlatKm(race) * getEffortPaceS(context.paces)}));
  const earlierDays = [...trainingDays, ...raceDays];
  const minCount = Math.ceil(Math.max(MIN_DURATION_S, longRun.targetDurationS) / ROUNDING_S);
  const {goalS, peakS} = week.longDay;
  const maxS = Math.min(
    clampNumber(goalS, (minCount + 1) * ROUNDING_S, peakS),
    getLongDayLimitS(earlierDays, longRun.day),
  );
  const maxCount = Math.floor(maxS / ROUNDING_S);
  return Array.from(
    {length: maxCount - minCount + 1},
    (_, index) => (maxCount - index) * ROUNDING_S,
  );
}

/** Its distance is an estimate. The ground has `gainMPerKm` unless that would exceed `maxGainM`. */
export function buildLongDay({durationS, gainMPerKm, maxGainM, paces}) {
  const measureDistanceM = steepness =>
    computeDistanceAtPaceM(durationS, PACE_RATIO * computeTerrainPaceS(paces, steepness));
  let steepness = gainMPerKm ?? 0;
  while (steepness > 0 && steepness * measureDistanceM(steepness) > 1000 * maxGainM)
    steepness = Math.max(0, steepness - 1);
  const distanceM = measureDistanceM(steepness);
  const gainM = Math.floor((steepness * distanceM) / 1000 / 50) * 50;
  return {
    kind: 'long',
    workout: 'longDay',
    targetDistanceM: floorMetres(distanceM),
    targetDurationS: durationS,
    targetElevGainM: gainMPerKm === null ? null : gainM,
    steps: [{kind: 'run', durationS}],
  };
}

function measureDarknessS(race, finishS) {
  if (race.startLat == null || !race.utcOffsets) {
    const startHour = Number.parseInt(race.startTime ?? DEFAULT_START_TIME, 10);
    const hours = Array.from({length: finishS / HOUR_S}, (_, index) => (startHour + index) % 24);
    const {fromHour, toHour} = DEFAULT_DAYLIGHT;
    return hours.filter(hour => hour < fromHour || hour >= toHour).length * HOUR_S;
  }
  const periods = findDarkPeriods({
    profile: createRaceProfile(race),
    schedule: {getElapsedS: distanceM => (finishS * distanceM) / race.distanceM},
    startMs: getRaceStartMs(race),
    untilS: finishS,
  });
  return sumBy(periods, ({fromS, toS}) => toS - fromS);
}

/** Makes each ultra's last long day among `runs` a rehearsal of food and kit, and the one before it of the night. */
export function assignRehearsals(context, runs) {
  const workouts = new Map();
  for (const race of listUltras(context)) {
    const isForRace = run => isLongDay(run) && findTaperedRace(context, run.day) === race;
    const [lastRun, previousRun] = runs.filter(isForRace).reverse();
    const needsNight =
      lastRun &&
      !context.doneSessions.some(done => isForRace(done) && done.workout.startsWith('night')) &&
      measureDarknessS(race, getFinishS(context, race)) >= MIN_NIGHT_S;
    workouts.set(lastRun, needsNight && !previousRun ? 'nightRehearsalDay' : 'rehearsalDay');
    if (needsNight) workouts.set(previousRun, 'nightDay');
  }
  return runs.map(run => (workouts.has(run) ? {...run, workout: workouts.get(run)} : run));
}
