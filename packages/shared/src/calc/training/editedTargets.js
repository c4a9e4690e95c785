// Workouts whose duration and gain the runner sets.
import {HOUR_S, clampNumber, computeEffortKm, sumBy} from '../core/index.js';
import {measureStrengthS} from '../live/strengthTimeline.js';
import {listClimbingSteps} from './hillAccess.js';
import {
  DEFAULT_PACES,
  MAX_PACED_GAIN_M_PER_KM,
  computeDistanceAtPaceM,
  floorMetres,
  getEffortPaceS,
} from './paces.js';
import {buildStrengthWorkout} from './strengthWorkouts.js';

export const WORKOUT_LIMITS = {
  minDurationS: 10 * 60,
  maxDurationS: 16 * HOUR_S,
  maxGainM: 8000,
  maxGainMPerHour: 1200,
};

const MIN_DISTANCE_SHARE = 0.25;
const SET_OFFSETS = [0, -1, 1, -2, 2];

/** Adds or removes the sets that bring the workout nearest to `durationS`. */
function resizeStrength({exercises}, durationS) {
  const options = SET_OFFSETS.map(offset => {
    const resized = (exercises ?? []).map(item => ({
      ...item,
      sets: Math.max(1, item.sets + offset),
    }));
    return {exercises: resized, targetDurationS: measureStrengthS(resized)};
  });
  const getErrorS = option => Math.abs(option.targetDurationS - durationS);
  return options.reduce((best, option) => (getErrorS(option) < getErrorS(best) ? option : best));
}

/** The distance that `effortKm` leaves beside `elevGainM`. */
function estimateDistanceM(effortKm, elevGainM) {
  const distanceKm = effortKm - computeEffortKm({distanceM: 0, elevGainM});
  return floorMetres(1000 * Math.max(MIN_DISTANCE_SHARE * effortKm, distanceKm));
}

const measureRepeatsS = steps =>
  sumBy(steps, step =>
    step.steps ? step.repeatCount * sumBy(step.steps, part => part.durationS ?? 0) : 0,
  );

/** A longer workout gains only easy running; a shorter one also loses repeats. */
function resizeSteps(run, resized) {
  if (run.venue && run.kind === 'long') return listClimbingSteps(resized);
  const steps = run.steps ?? [];
  const ratio = resized.targetDurationS / run.targetDurationS;
  const repeatRatio = steps.every(step => step.steps) ? ratio : Math.min(1, ratio);
  const countedSteps = steps.map(step =>
    step.steps
      ? {...step, repeatCount: clampNumber(Math.round(step.repeatCount * repeatRatio), 1, 50)}
      : step,
  );
  const timeRatio = Math.max(
    MIN_DISTANCE_SHARE * ratio,
    (resized.targetDurationS - measureRepeatsS(countedSteps)) /
      (run.targetDurationS - measureRepeatsS(steps)),
  );
  const speedRatio = resized.targetDistanceM / run.targetDistanceM / ratio;
  const stepGainM = sumBy(steps, step => step.elevGainM ?? 0);
  const repeatGainM = repeatRatio * (run.targetElevGainM - stepGainM);
  const gainRatio = Math.max(0, resized.targetElevGainM - repeatGainM) / stepGainM;
  const isSteep =
    1000 * resized.targetElevGainM > MAX_PACED_GAIN_M_PER_KM * resized.targetDistanceM;
  return countedSteps.map(({durationS, distanceM, elevGainM, paceSPerKm, ...step}) => ({
    ...step,
    ...(durationS && {durationS: 60 * Math.max(1, Math.round((durationS * timeRatio) / 60))}),
    ...(distanceM && {distanceM: Math.round(distanceM * timeRatio * speedRatio)}),
    ...(elevGainM && {elevGainM: floorMetres(elevGainM * gainRatio)}),
    ...(paceSPerKm && !isSteep && {paceSPerKm}),
  }));
}

/** `record` with the targets and steps that its edits give. `prescribed` then holds the plan's targets. */
export function applyTargetEdits(record) {
  const {editedDurationS, editedElevGainM, targetDistanceM, targetDurationS, targetElevGainM} =
    record;
  if (editedDurationS == null && editedElevGainM == null) return record;
  const durationS = editedDurationS ?? targetDurationS;
  const edited = {...record, prescribed: {targetDistanceM, targetDurationS, targetElevGainM}};
  if (record.kind === 'strength') return {...edited, ...resizeStrength(record, durationS)};
  const effortKm = computeEffortKm({distanceM: targetDistanceM, elevGainM: targetElevGainM});
  const gainM = editedElevGainM ?? targetElevGainM;
  const targets = {
    targetDistanceM: estimateDistanceM((effortKm * durationS) / targetDurationS, gainM),
    targetDurationS: durationS,
    targetElevGainM: gainM,
  };
  return {...edited, ...targets, steps: resizeSteps(record, targets)};
}

/** The prescription of a workout that the runner adds. A run is prescribed by time. */
export function buildOwnWorkout({kind, durationS, elevGainM = null, paces = DEFAULT_PACES}) {
  if (kind === 'strength') {
    const workout = buildStrengthWorkout(kind, {weekIndex: 0, isReduced: false, workoutCounts: {}});
    return {...workout, ...resizeStrength(workout, durationS)};
  }
  return {
    kind,
    workout: kind,
    targetDistanceM: Math.min(
      estimateDistanceM(durationS / getEffortPaceS(paces), elevGainM),
      floorMetres(computeDistanceAtPaceM(durationS, paces.easy)),
    ),
    targetDurationS: durationS,
    targetElevGainM: elevGainM,
    // The runner structures a hard workout.
    steps: kind === 'easy' || kind === 'long' ? [{kind: 'run', durationS}] : [],
  };
}
