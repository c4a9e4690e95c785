import {useMemo} from 'react';
import {useRuntime} from '../contexts.js';
import {buildStartPlan, getStoredStartPlan, replaceStartPlan} from '../passages/startPlans.js';
import {useFinishCutoff} from '../racePlan/useRacePlanRecords.js';
import {useRaceSchedules} from '../racePlan/useRaceSchedules.js';
import {useDatabaseValue} from '../useDatabaseValue.js';

/** The `startPlan` fields for the plan as it stands now, or null when `race` is. */
function useCurrentPlan(race) {
  const {profile, checkpoints, times, schedules} = useRaceSchedules(race);
  const finishCutoff = useFinishCutoff(race?.id);
  const estimatedS = times.finishEstimate?.estimatedS ?? null;
  const predictedS = times.prediction?.predictedS ?? null;
  return useMemo(
    () =>
      race &&
      buildStartPlan({
        race,
        checkpoints,
        finishCutoff,
        estimatedS,
        predictedS,
        profile: schedules?.profile ?? profile,
        target: schedules?.target ?? null,
      }),
    [race, profile, checkpoints, finishCutoff, schedules, estimatedS, predictedS],
  );
}

/** See `loadStartPlan`. */
export function useStartPlan(race) {
  const storedPlan = useDatabaseValue(database => getStoredStartPlan(database, race));
  const currentPlan = useCurrentPlan(storedPlan ? null : race);
  return storedPlan ?? currentPlan;
}

/** `{currentTargetS, replacePlan}`: today's target, and the action that makes it the one at the start. */
export function usePlanReplacement(race) {
  const runtime = useRuntime();
  return {
    currentTargetS: useCurrentPlan(race).schedule.targetS,
    replacePlan: () => replaceStartPlan(runtime, race.id),
  };
}
