// Versions of the climbing workouts for a runner who has stairs or a treadmill instead of hills.
import {floorMetres} from './paces.js';

// The most gain in the climbing block of a long run. A long day holds twice as much.
const MAX_BLOCK_GAIN_M = {stairs: 500, treadmill: 750};
const BLOCK_GRADE = 0.15;
const MAX_BLOCK_DISTANCE_SHARE = 0.25;
const MAX_BLOCK_GAIN_M_PER_S = 700 / 3600;
const MAX_HILL_GAIN_M_PER_KM = 150;

export const hasHills = ({hillAccess}) => hillAccess === 'hills';

export const getMaxRunGainM = ({hillAccess}, isLongDay) =>
  (MAX_BLOCK_GAIN_M[hillAccess] ?? Infinity) * (isLongDay ? 2 : 1);

export const getMaxRunGainMPerKm = context =>
  hasHills(context) ? MAX_HILL_GAIN_M_PER_KM : 1000 * BLOCK_GRADE * MAX_BLOCK_DISTANCE_SHARE;

const floorToMinute = durationS => Math.max(60, Math.floor(durationS / 60) * 60);

/** A level run, then all the gain in one timed block of at least `minBlockS`. */
export function listClimbingSteps({targetDurationS, targetElevGainM}, minBlockS = 0) {
  if (!targetElevGainM) return [{kind: 'run', durationS: floorToMinute(targetDurationS)}];
  const blockS = floorToMinute(
    Math.min(targetDurationS - 60, Math.max(targetElevGainM / MAX_BLOCK_GAIN_M_PER_S, minBlockS)),
  );
  return [
    {kind: 'run', durationS: floorToMinute(targetDurationS - blockS)},
    {kind: 'walk', durationS: blockS, elevGainM: targetElevGainM},
  ];
}

/** The time that the level part of `run` leaves for its climbing, if `run` is prescribed by distance. */
function measureSpareS({steps, targetDistanceM, targetDurationS, targetElevGainM}, paces) {
  const levelM = floorMetres(targetDistanceM - targetElevGainM / BLOCK_GRADE);
  return steps[0].distanceM === undefined ? 0 : targetDurationS - (levelM / 1000) * paces.easy;
}

/** Gives a `run` with gain its `venue` and timed steps, because GPS measures no distance there. */
export function applyHillAccess(context, run) {
  if (hasHills(context) || !run.targetElevGainM) return run;
  const {paces, hillAccess} = context;
  const convertStep = ({distanceM, ...step}) =>
    distanceM ? {...step, durationS: floorToMinute((distanceM / 1000) * paces.easy)} : step;
  const steps =
    run.kind === 'hills'
      ? run.steps.map(convertStep)
      : listClimbingSteps(run, measureSpareS(run, paces));
  return {...run, venue: hillAccess, steps};
}
