// Gives a week's easy runs the distance and gain that its long and hard runs leave.
import {HOUR_S, sumBy} from '../core/index.js';
import {getDayRestriction} from './dayRules.js';
import {addStrides, buildEasyRun} from './easyWorkouts.js';
import {hasHills} from './hillAccess.js';
import {MAX_PACED_GAIN_M_PER_KM, floorMetres} from './paces.js';
import {countEasyDaysAfter, isLoadPhase} from './planSessionKinds.js';

const LONGER_RUN_WEIGHT = 1.75;
const MAX_RECOVERY_RUN_S = HOUR_S;
// Steepness relative to the week's long run or hill workout, whichever is flatter.
const MAX_EASY_STEEPNESS_RATIO = 0.8;
// Steepness relative to the week's easy runs.
const RECOVERY_STEEPNESS_RATIO = 0.3;

export const sumDistances = runs => sumBy(runs, run => run.targetDistanceM);
export const sumGains = runs => sumBy(runs, run => run.targetElevGainM ?? 0);

/** Shares `totalM` among `slots` by weight, as `valueM`; what a slot's `maxM` refuses goes to the others. */
function distributeMetres(slots, totalM) {
  let remainingM = Math.max(0, totalM);
  let remainingWeight = sumBy(slots, slot => slot.weight);
  return [...slots]
    .sort((left, right) => left.maxM / left.weight - right.maxM / right.weight)
    .map(slot => {
      const valueM = floorMetres(Math.min(slot.maxM, (remainingM * slot.weight) / remainingWeight));
      remainingM -= valueM;
      remainingWeight -= slot.weight;
      return {...slot, valueM};
    });
}

/** The relative length of an easy run on `day`: shorter next to a key run. */
function getEasyRunWeight(keyRuns, day) {
  const findRun = offset => keyRuns.find(run => run.day === day + offset);
  if (findRun(1)?.kind === 'long' || findRun(-1)?.workout === 'longDay') return 0.55;
  if (findRun(-1)) return 0.75;
  return findRun(-2)?.workout === 'downhill' ? 0.85 : 1;
}

/** `{day, distanceM, isRecovery}` for each run day that has no key run. */
function listEasySlots({paces}, plan, keyRuns) {
  const {week, targets, runDays, getMaxRunM} = plan;
  const longRun = keyRuns.find(run => run.kind === 'long');
  const slots = runDays
    .filter(day => keyRuns.every(run => run.day !== day))
    .map(day => ({
      day,
      weight: day === plan.longerRunDay ? LONGER_RUN_WEIGHT : getEasyRunWeight(keyRuns, day),
      maxM: Math.min(getMaxRunM(day), longRun?.targetDistanceM ?? Infinity),
    }));
  return distributeMetres(slots, targets.weekM - sumDistances(keyRuns))
    .filter(({valueM}) => valueM > 0)
    .map(({day, valueM}) => ({
      day,
      distanceM: valueM,
      isRecovery:
        isLoadPhase(week.phase) &&
        (valueM / 1000) * paces.easy <= MAX_RECOVERY_RUN_S &&
        keyRuns.some(key => key.day === day - 1),
    }));
}

/** The gain of each of `slots`, by day. */
function distributeGain({targets}, keyRuns, slots) {
  const maxGrade = Math.min(
    targets.gainMPerKm / 1000,
    ...keyRuns
      .filter(({kind}) => kind !== 'intervals')
      .map(run => (MAX_EASY_STEEPNESS_RATIO * run.targetElevGainM) / run.targetDistanceM),
  );
  const gainM = Math.max(0, targets.weekGainM - sumGains(keyRuns));
  const recoveryGrade = Math.min(
    MAX_PACED_GAIN_M_PER_KM / 1000,
    RECOVERY_STEEPNESS_RATIO * Math.min(maxGrade, gainM / sumBy(slots, slot => slot.distanceM)),
  );
  const gainSlots = slots.map(({day, distanceM, isRecovery}) => ({
    day,
    weight: distanceM,
    maxM: distanceM * (isRecovery ? recoveryGrade : maxGrade),
  }));
  return new Map(distributeMetres(gainSlots, gainM).map(({day, valueM}) => [day, valueM]));
}

export function buildEasyRuns(context, plan, keyRuns) {
  const slots = listEasySlots(context, plan, keyRuns);
  const gainsM =
    context.raceGainMPerKm && hasHills(context) && distributeGain(plan, keyRuns, slots);
  return slots.map(({day, distanceM, isRecovery}) => ({
    day,
    ...buildEasyRun({
      workout: isRecovery ? 'recovery' : 'easy',
      distanceM,
      gainMPerKm: gainsM ? (1000 * gainsM.get(day)) / distanceM : null,
      maxDurationS: plan.getMaxRunS(day),
      paces: context.paces,
    }),
  }));
}

export function addWeeklyStrides(context, {week, firstFreshDay}, runs) {
  const fastRunCount = runs.filter(run => run.steps.length > 1).length;
  if (fastRunCount > 1 || !(isLoadPhase(week.phase) || week.phase === 'taper')) return runs;
  const isFresh = day =>
    (day < context.startDay || day >= firstFreshDay) &&
    runs.every(run => run.day >= day || day - run.day > countEasyDaysAfter(run));
  const stridesRun = runs.find(
    ({kind, day}) =>
      kind === 'easy' &&
      getDayRestriction(context, day) === null &&
      isFresh(day) &&
      !runs.some(({workout}) => workout === 'downhill'),
  );
  return runs.map(run => (run === stridesRun ? addStrides(run, context.paces) : run));
}
