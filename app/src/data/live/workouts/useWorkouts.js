import {useEffect, useRef} from 'react';
import {locateStrengthPhase} from '@ridgepace/shared';
import {useRuntime, useServices} from '../../contexts.js';
import {useNowMs} from '../../useClock.js';
import {useLocalValue} from '../../useRecords.js';
import {STRENGTH_WORKOUT_NAME} from './createStrengthWorkout.js';

export {MIN_WORKOUT_S} from './createRunWorkout.js';

const COUNTDOWN_S = 3;

export const useRunActions = () => useRuntime().workouts.run;
export const useStrengthActions = () => useRuntime().workouts.strength;

/** The strength workout in progress, or null. */
export const useStrengthWorkout = () => useLocalValue(STRENGTH_WORKOUT_NAME);

/** The result of `locateStrengthPhase`, refreshed every `intervalMs`. */
export function useStrengthTimer(workout, intervalMs) {
  // The last tick may be older than a skip or a resume.
  return locateStrengthPhase(workout, Math.max(useNowMs(intervalMs), workout.resumedAtMs));
}

/** Plays a haptic cue in each of a phase's last seconds, and a stronger one when the phase changes. */
export function useStrengthCues({phase, phaseRemainingMs}) {
  const {haptics} = useServices();
  const phaseEndS = phase?.endS ?? null;
  const remainingS = Math.ceil(phaseRemainingMs / 1000);
  const previousEndSRef = useRef(phaseEndS);
  useEffect(() => {
    if (phaseEndS !== previousEndSRef.current) haptics.playCue(phaseEndS ? 'impact' : 'success');
    else if (phaseEndS && remainingS <= COUNTDOWN_S) haptics.playCue('tick');
    previousEndSRef.current = phaseEndS;
  }, [haptics, phaseEndS, remainingS]);
}
