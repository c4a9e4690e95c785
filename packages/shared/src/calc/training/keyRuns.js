// Chooses a week's long and hard runs. `state` describes the runs planned before the week.
import {
  MIN_DAYS_TO_RACE,
  countDaysToTaperedRace,
  getDayRestriction,
  isAbsentDay,
  isEasyOnlyDay,
} from './dayRules.js';
import {MIN_SPACING_DAYS, countEasyDaysAfter, isLoadPhase} from './planSessionKinds.js';
import {isLongUltra} from './raceRules.js';
import {isTrainingDay} from './weekSchedule.js';

export const LOW_VOLUME_WEEK_M = 30_000;
export const MIN_BACK_TO_BACK_WEEK_M = 60_000;
const MIN_BACK_TO_BACK_RACE_M = 50_000;
// From this race distance the long run is the week's second hard day.
const MIN_SINGLE_HARD_RUN_RACE_M = 80_000;
const BACK_TO_BACK_INTERVAL_DAYS = 21;
const MIN_DOWNHILL_INTERVAL_DAYS = 14;
const DOWNHILL_INTERVAL_DAYS = 21;
const LONG_WORKOUTS_BY_EMPHASIS = {
  fastStart: 'pacingLong',
  fuelling: 'fuellingLong',
  stops: 'aidStationLong',
  heat: 'heatLong',
};

// A day before the start keeps its key run, so that the run does not move to a later day of that week.
const allowsKeyRun = (context, state, day) =>
  (day < context.startDay || day >= state.nextKeyDay) && getDayRestriction(context, day) === null;

/** Whether `day` takes its share of the week's volume although its run is dropped, so that the others keep their size. */
export const isPlaceholderDay = (context, week, day) =>
  day < context.startDay ||
  isAbsentDay(context, day) ||
  (Boolean(week.trainingRace) &&
    (day % 7 === context.layout.longRunDay || !isTrainingDay(context, day)));

/** The two days of a back-to-back pair, or null when the week must not have one. */
export function findBackToBackDays(context, state, week) {
  const firstDay = week.firstDay + context.layout.pairStartDay;
  const days = [firstDay, firstDay + 1];
  const isAllowed =
    week.phase === 'specific' &&
    context.race.distanceM >= MIN_BACK_TO_BACK_RACE_M &&
    !week.longDay &&
    !week.isInterrupted &&
    firstDay - state.lastLongDay > 8 &&
    firstDay - state.lastBackToBackDay >= BACK_TO_BACK_INTERVAL_DAYS &&
    countDaysToTaperedRace(context, days[1]) > BACK_TO_BACK_INTERVAL_DAYS &&
    days.every(day => isTrainingDay(context, day) && allowsKeyRun(context, state, day));
  return isAllowed ? days : null;
}

/** With fewer than three runs none can stay under the long run's share of the week, so all are equal. */
export function findLongRunDays(context, state, week, runCount) {
  const day = week.firstDay + context.layout.longRunDay;
  const isAllowed =
    runCount >= 3 &&
    countDaysToTaperedRace(context, day) >= MIN_DAYS_TO_RACE.long &&
    (isPlaceholderDay(context, week, day) ||
      (day >= state.nextKeyDay && !isEasyOnlyDay(context, day)));
  return isAllowed ? [day] : [];
}

export function selectLongWorkout(context, week) {
  const {race, isMountain, emphases, layout} = context;
  const isRestricted = getDayRestriction(context, week.firstDay + layout.longRunDay) !== null;
  if (!['build', 'specific'].includes(week.phase) || isRestricted) return 'long';
  const isRoadRace = race.type === 'road' && !isMountain;
  if (isRoadRace && race.distanceM >= 15_000 && week.hasShorterLongRun) return 'racePaceLong';
  const emphasisWorkout = emphases.map(code => LONG_WORKOUTS_BY_EMPHASIS[code]).find(Boolean);
  if (emphasisWorkout) return emphasisWorkout;
  const isRehearsal =
    week.phase === 'specific' && race.distanceM >= 30_000 && !week.hasShorterLongRun;
  if (isRehearsal) return 'fuellingLong';
  return isMountain ? 'mountainLong' : 'long';
}

function isDownhillDue(context, state, week, day) {
  const {isMountain, emphases, layout} = context;
  const isEmphasised = emphases.includes('descending');
  // Long days and back-to-backs take most of an ultra's race-specific weeks.
  const isFrequent = isEmphasised || (week.phase === 'specific' && isLongUltra(context.race));
  const intervalDays = isFrequent ? MIN_DOWNHILL_INTERVAL_DAYS : DOWNHILL_INTERVAL_DAYS;
  return (
    isMountain &&
    isLoadPhase(week.phase) &&
    (week.phase !== 'base' || isEmphasised) &&
    day - state.lastDownhillDay >= intervalDays &&
    countDaysToTaperedRace(context, day) >= MIN_DAYS_TO_RACE.downhill &&
    (layout.longRunDay - (day % 7) + 7) % 7 > countEasyDaysAfter({workout: 'downhill'})
  );
}

/** The week's main and second hard workout. */
function orderHardWorkouts({race, isMountain, emphases}, state, {phase}) {
  if (!isMountain) {
    const workouts = race?.distanceM <= 12_000 ? ['speed', 'tempo'] : ['tempo', 'speed'];
    const isFixed = phase === 'taper' || (phase === 'specific' && isLongUltra(race));
    return !isFixed && state.lastMainWorkout === workouts[0] ? workouts.reverse() : workouts;
  }
  const isEmphasised = emphases.includes('climbing');
  if (phase === 'taper') return ['hillRepeats', 'tempo'];
  const isLongClimbWeek =
    phase === 'specific' || (phase === 'build' && state.lastMainWorkout !== 'longClimbs');
  if (isLongClimbWeek) return ['longClimbs', isEmphasised ? 'hillRepeats' : 'tempo'];
  const isTempoWeek =
    !isEmphasised && ['hillRepeats', 'longClimbs'].includes(state.lastMainWorkout);
  return isTempoWeek ? ['tempo', 'hillRepeats'] : ['hillRepeats', 'tempo'];
}

/** Up to two `{day, workouts}`, main one first. `workouts` lists alternatives in order of preference. */
export function listHardSlots(context, state, {week, runDays, longRunDays, longDayS}) {
  const {layout, emphases, isMountain} = context;
  const easyDayCount = countEasyDaysAfter({kind: 'long', workout: longDayS ? 'longDay' : 'long'});
  if (week.phase === 'recovery' || week.phase === 'raceRecovery' || runDays.length < 3) return [];
  const days = layout.hardDays
    .map(weekday => week.firstDay + weekday)
    .filter(
      day =>
        runDays.includes(day) &&
        countDaysToTaperedRace(context, day) >= MIN_DAYS_TO_RACE.hard &&
        allowsKeyRun(context, state, day) &&
        longRunDays.every(
          longRunDay => longRunDay - day >= MIN_SPACING_DAYS || day - longRunDay > easyDayCount,
        ),
    );
  const shortestWorkouts = isMountain ? ['hillRepeats', 'speed'] : ['speed'];
  const slots = orderHardWorkouts(context, state, week)
    .slice(0, days.length)
    .map((workout, index) => ({day: days[index], workouts: [workout, ...shortestWorkouts]}));
  const hasBigWeekend = longRunDays.length > 1 || Boolean(longDayS);
  if (slots.length > 0 && !hasBigWeekend && isDownhillDue(context, state, week, days[0])) {
    return [{day: days[0], workouts: ['downhill', ...slots[0].workouts]}];
  }
  const isSingle =
    week.phase === 'base' ||
    Boolean(longDayS || week.trainingRace) ||
    runDays.length < 6 ||
    emphases.includes('underTraining') ||
    context.race?.distanceM >= MIN_SINGLE_HARD_RUN_RACE_M;
  return slots.slice(0, isSingle ? 1 : 2);
}
