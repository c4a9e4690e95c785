import {sumBy} from '../core/math.js';
import {STRENGTH_WARM_UP_S} from '../training/strengthWorkouts.js';
import {getActiveS} from './stopwatch.js';

const SIDE_SWITCH_S = 5;

function listSetPhases(exercise, exerciseIndex, setIndex) {
  const work = {kind: 'work', durationS: exercise.workS};
  const workPhases = exercise.isPerSide
    ? [
        {...work, side: 'left'},
        {kind: 'switch', durationS: SIDE_SWITCH_S},
        {...work, side: 'right'},
      ]
    : [work];
  return [...workPhases, {kind: 'rest', durationS: exercise.restS}].map(phase => ({
    ...phase,
    exerciseIndex,
    setIndex,
  }));
}

/** The timed phases in order: `{kind, durationS, endS}`, and `exerciseIndex`, `setIndex` and `side` where they apply. */
function listStrengthPhases(exercises) {
  const setPhases = exercises.flatMap((exercise, exerciseIndex) =>
    Array.from({length: exercise.sets}, (_, setIndex) =>
      listSetPhases(exercise, exerciseIndex, setIndex),
    ).flat(),
  );
  let endS = 0;
  // No rest follows the last set.
  return [{kind: 'warmUp', durationS: STRENGTH_WARM_UP_S}, ...setPhases.slice(0, -1)]
    .filter(phase => phase.durationS > 0)
    .map(phase => ({...phase, endS: (endS += phase.durationS)}));
}

/** The end of the last phase, without listing every set. */
export function measureStrengthS(exercises) {
  const measureSetS = exercise => sumBy(listSetPhases(exercise), phase => phase.durationS);
  const setsS = sumBy(exercises, exercise => exercise.sets * measureSetS(exercise));
  return STRENGTH_WARM_UP_S + setsS - (exercises.at(-1)?.restS ?? 0);
}

/**
 * Where `workout`, a stopwatch with `exercises` and `skippedMs`, is at `nowMs`. `phase` is null when it
 * is complete. `activeS` is the time spent, which stops at the end of the last phase.
 */
export function locateStrengthPhase(workout, nowMs) {
  const phases = listStrengthPhases(workout.exercises);
  const totalMs = phases.at(-1).endS * 1000;
  const activeMs = Math.round(getActiveS(workout, nowMs) * 1000);
  const positionMs = Math.min(totalMs, activeMs + workout.skippedMs);
  const [phase = null, ...laterPhases] = phases.filter(({endS}) => endS * 1000 > positionMs);
  return {
    phase,
    laterPhases,
    phaseRemainingMs: phase ? phase.endS * 1000 - positionMs : 0,
    remainingS: (totalMs - positionMs) / 1000,
    fraction: positionMs / totalMs,
    activeS: (positionMs - workout.skippedMs) / 1000,
  };
}
